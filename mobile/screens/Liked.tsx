import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LikedShelf } from '@/components/favorites/LikedShelf';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function Liked(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} header={<ScreenHeader back title={t('favorites.liked.title')} />}>
      <LikedShelf />
    </Screen>
  );
}

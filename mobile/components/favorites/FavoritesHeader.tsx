import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';

interface FavoritesHeaderProps {
  count: number | null;
  /** Null while the user is not selecting. */
  selectedCount: number | null;
  onEndSelection: () => void;
}

export function FavoritesHeader({
  count,
  selectedCount,
  onEndSelection,
}: FavoritesHeaderProps): ReactNode {
  const { t } = useTranslation();

  if (selectedCount !== null) {
    return (
      <ScreenHeader
        title={t('favorites.select.count', { count: selectedCount })}
        trailing={<IconButton icon="close" label={t('common.cancel')} onPress={onEndSelection} />}
      />
    );
  }
  return (
    <ScreenHeader
      title={t('common.tabs.Favorites')}
      trailing={
        count !== null && (
          <Text variant="label" color="faint" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {t('favorites.count', { count })}
          </Text>
        )
      }
    />
  );
}

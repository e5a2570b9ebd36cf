import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** Belongs wherever a Buy button shows. */
export function PartnerNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="faint" center>
      {t('deck.buy.partnerLinks')}
    </Text>
  );
}

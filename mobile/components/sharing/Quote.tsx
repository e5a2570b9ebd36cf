import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function Quote({ note, name }: { note: string; name?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="supporting">
      {name ? <Text variant="label" weight="bold">{`${t('sharing.said', { name })} `}</Text> : null}
      {t('sharing.quote', { note })}
    </Text>
  );
}

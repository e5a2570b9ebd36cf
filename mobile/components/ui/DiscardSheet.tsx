import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  open: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardSheet({ open, onDiscard, onKeep }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      open={open}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

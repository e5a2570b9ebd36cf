import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FormError } from './FormError';
import { SheetFrame } from './SheetFrame';

interface ConfirmSheetProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  disabled?: boolean;
  /** Why the last try failed. */
  error?: unknown;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  busy,
  disabled,
  error,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetFrame
      open={open}
      title={title}
      subtitle={message}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {children}
      <FormError error={error} />
    </SheetFrame>
  );
}

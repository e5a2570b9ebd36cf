import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { signOut } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { sendWaitingChanges } from '@/store/queue/sender';

/** Tries to send what is waiting first, and warns about what could not be. */
export function SignOutButton(look: Pick<ButtonProps, 'variant' | 'compact' | 'icon'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sending, setSending] = useState(false);
  const [unsent, setUnsent] = useState(0);

  async function leave(): Promise<void> {
    setSending(true);
    const left = await dispatch(sendWaitingChanges());
    setSending(false);
    setUnsent(left);
    if (left === 0) dispatch(signOut());
  }

  return (
    <>
      <Button {...look} label={t('account.signOut.action')} busy={sending} onPress={leave} />
      <ConfirmSheet
        open={unsent > 0}
        title={t('account.signOut.unsent', { count: unsent })}
        message={t('account.signOut.warning')}
        confirmLabel={t('account.signOut.anyway')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setUnsent(0)}
      />
    </>
  );
}

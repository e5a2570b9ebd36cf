import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/services/toast';
import { useRevokeInviteMutation } from '@/store/api/invitesApi';

interface RevokeButtonProps {
  token: string;
  onRevoked: () => void;
}

export function RevokeButton({ token, onRevoked }: RevokeButtonProps): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [revokeInvite, { isLoading, error }] = useRevokeInviteMutation();

  async function revoke(): Promise<void> {
    const answer = await revokeInvite(token);
    if (answer.error) return;
    showToast({ message: t('sharing.invite.revoked') });
    onRevoked();
  }

  return (
    <>
      <Button
        compact
        variant="ghost"
        icon="unlink-outline"
        label={t('sharing.invite.revoke')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t('sharing.invite.revokeTitle')}
        message={t('sharing.invite.revokeMessage')}
        confirmLabel={t('sharing.invite.revokeConfirm')}
        busy={isLoading}
        error={error}
        onConfirm={revoke}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

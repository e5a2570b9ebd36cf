import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLeaveInviteMutation } from '@/store/api/invitesApi';

interface LeaveQuestionProps {
  token: string;
  onClose: () => void;
}

export function LeaveQuestion({ token, onClose }: LeaveQuestionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveInvite, { isLoading, error }] = useLeaveInviteMutation();

  async function leave(): Promise<void> {
    const answer = await leaveInvite(token);
    if (!answer.error) navigation.goBack();
  }

  return (
    <ConfirmSheet
      open
      title={t('sharing.list.leaveTitle')}
      message={t('sharing.list.leaveMessage')}
      confirmLabel={t('sharing.list.leaveConfirm')}
      busy={isLoading}
      error={error}
      onConfirm={leave}
      onClose={onClose}
    />
  );
}

import { passwordChangeSchema, type PasswordChange } from '@gift-discovery/domain/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/account/FormSheet';
import { PasswordField } from '@/components/account/PasswordField';
import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { showToast } from '@/services/toast';
import { useChangePasswordMutation } from '@/store/api/accountsApi';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useZodForm(passwordChangeSchema, { password: '', newPassword: '' });
  const { control } = form;

  async function change(values: PasswordChange): Promise<void> {
    await changePassword(values).unwrap();
    showToast({ tone: 'success', message: t('settings.password.changed') });
    onClose();
  }

  const submission = useSubmit(form, change, {
    invalid_credentials: { field: 'password', message: t('account.wrongPassword') },
    weak_password: { field: 'newPassword' },
  });

  return (
    <FormSheet
      title={t('settings.password.title')}
      subtitle={t('settings.password.message')}
      onClose={onClose}
      submitLabel={t('common.save')}
      control={control}
      submission={submission}
    >
      <PasswordField
        control={control}
        name="password"
        label={t('settings.password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        fresh
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

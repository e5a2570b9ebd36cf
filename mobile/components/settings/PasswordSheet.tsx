import { passwordChangeSchema, type PasswordChange } from '@gift-discovery/domain/api/accounts';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/account/PasswordField';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/services/toast';
import { useChangePasswordMutation } from '@/store/api/accountsApi';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useZodForm(passwordChangeSchema, { password: '', newPassword: '' });
  const { control } = form;
  const { isDirty } = useFormState({ control });

  async function change(values: PasswordChange): Promise<void> {
    await changePassword(values).unwrap();
    showToast({ tone: 'success', message: t('settings.password.changed') });
    onClose();
  }

  const { submit, busy, error } = useSubmit(form, change, {
    invalid_credentials: { field: 'password', message: t('account.wrongPassword') },
    weak_password: { field: 'newPassword' },
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      title={t('settings.password.title')}
      subtitle={t('settings.password.message')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={busy} onPress={submit} />}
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
        onSubmitEditing={submit}
      />
      <FormError error={error} />
    </Sheet>
  );
}

import { passwordResetSchema } from '@gift-discovery/domain/api/accounts';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { useZodForm } from '@/hooks/useZodForm';
import { useResetPasswordMutation } from '@/store/api/accountsApi';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SupportRow } from './SupportRow';

interface PasswordResetSheetProps {
  email: string;
  onClose: () => void;
}

export function PasswordResetSheet({ email, onClose }: PasswordResetSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reset] = useResetPasswordMutation();
  const form = useZodForm(passwordResetSchema, { email, code: '', newPassword: '' });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { submit, busy, error } = useSubmit(form, (values) => reset(values).unwrap(), {
    invalid_credentials: { field: 'code', message: t('account.reset.wrongCode') },
    weak_password: { field: 'newPassword' },
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      title={t('account.reset.title')}
      subtitle={t('account.reset.message')}
      onClose={onClose}
      footer={<Button label={t('account.reset.submit')} busy={busy} onPress={submit} />}
    >
      <ListGroup>
        <SupportRow subject={t('account.reset.mailSubject')} />
      </ListGroup>
      <EmailField control={control} name="email" onSubmitEditing={() => form.setFocus('code')} />
      <TextField
        control={control}
        name="code"
        label={t('account.reset.code')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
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

import { passwordResetSchema } from '@gift-discovery/domain/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useResetPasswordMutation } from '@/store/api/accountsApi';

import { EmailField } from './EmailField';
import { FormSheet } from './FormSheet';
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
  const submission = useSubmit(form, (values) => reset(values).unwrap(), {
    invalid_credentials: { field: 'code', message: t('account.reset.wrongCode') },
    weak_password: { field: 'newPassword' },
  });

  return (
    <FormSheet
      title={t('account.reset.title')}
      subtitle={t('account.reset.message')}
      onClose={onClose}
      submitLabel={t('account.reset.submit')}
      control={control}
      submission={submission}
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
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

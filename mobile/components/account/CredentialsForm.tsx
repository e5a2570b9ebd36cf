import { signInSchema, signUpSchema } from '@gift-discovery/domain/api/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useSignInMutation, useSignUpMutation } from '@/store/api/accountsApi';
import { useAppSelector } from '@/store/hooks';
import { selectExpiredEmail } from '@/store/slices/session';

import { EmailField } from './EmailField';
import { EntrySwitch, type Entry } from './EntrySwitch';
import { PasswordField } from './PasswordField';
import { PasswordResetSheet } from './PasswordResetSheet';

/** One form signs in and signs up, so that switching keeps what was typed. */
export function CredentialsForm(): ReactNode {
  const { t } = useTranslation();
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const [entry, setEntry] = useState<Entry>('signIn');
  const [forgetfulEmail, setForgetfulEmail] = useState<string>();
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();
  const isNew = entry === 'signUp';

  const form = useZodForm(isNew ? signUpSchema : signInSchema, {
    email: expiredEmail ?? '',
    password: '',
  });
  const { submit, busy, error } = useSubmit(
    form,
    (credentials) => (isNew ? signUp : signIn)(credentials).unwrap(),
    {
      email_taken: { field: 'email' },
      weak_password: { field: 'password' },
      invalid_credentials: { field: 'password' },
    },
  );

  function switchTo(next: Entry): void {
    form.clearErrors();
    setEntry(next);
  }

  return (
    <>
      {expiredEmail && (
        <Notice
          role="status"
          icon="time-outline"
          tone="amber"
          title={t('errors.codes.token_invalid')}
        />
      )}
      <EntrySwitch value={entry} onChange={switchTo} />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        fresh={isNew}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError error={error} />
      <Button label={t(`account.${entry}.submit`)} busy={busy} onPress={submit} />
      {!isNew && (
        <Button
          compact
          variant="ghost"
          label={t('account.reset.link')}
          onPress={() => setForgetfulEmail(form.getValues('email'))}
        />
      )}
      {forgetfulEmail !== undefined && (
        <PasswordResetSheet email={forgetfulEmail} onClose={() => setForgetfulEmail(undefined)} />
      )}
    </>
  );
}

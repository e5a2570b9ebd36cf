import { reauthSchema } from '@gift-discovery/domain/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useReauthMutation } from '@/store/api/accountsApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reauthEnded, selectIsReauthAsked } from '@/store/slices/session';

import { FormSheet } from './FormSheet';
import { PasswordField } from './PasswordField';

/** Opens when the server wants a recent login. The call that it refused waits, and is then retried. */
export function ReauthSheet(): ReactNode {
  return useAppSelector(selectIsReauthAsked) && <PasswordPrompt />;
}

function PasswordPrompt(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reauth] = useReauthMutation();
  const form = useZodForm(reauthSchema, { password: '' });
  const submission = useSubmit(form, (values) => reauth(values).unwrap(), {
    invalid_credentials: { field: 'password', message: t('account.wrongPassword') },
  });

  return (
    <FormSheet
      title={t('account.reauth.title')}
      subtitle={t('errors.codes.reauth_required')}
      onClose={() => dispatch(reauthEnded({ confirmed: false }))}
      submitLabel={t('account.reauth.submit')}
      control={form.control}
      submission={submission}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

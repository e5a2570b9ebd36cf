import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function EmailField<Values extends FieldValues, Output>(
  field: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('account.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
    />
  );
}

import { limits } from '@gift-discovery/domain/limits';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { space } from '@/theme/metrics';

type PasswordFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** A password that is being chosen, as opposed to recalled. */
  fresh?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  fresh,
  ...field
}: PasswordFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      icon="lock-closed-outline"
      hint={fresh ? t('account.passwordHint', { limit: limits.shortestPassword }) : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          variant="ghost"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ eye: { marginRight: -space.md } });

import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldCaptions {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** What ties a field to its form. */
export interface FormFieldProps<Values extends FieldValues, Output> extends FieldCaptions {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldProps extends FieldCaptions {
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, optional, error, children, style }: FieldProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" weight="medium">
        {label}
        {optional && <Text variant="label" color="faint">{` ${t('common.optional')}`}</Text>}
      </Text>
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="label" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  errorText: { flex: 1 },
});

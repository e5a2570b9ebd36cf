import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { TextField } from './TextField';

interface BudgetFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  minName: FieldPath<Values>;
  maxName: FieldPath<Values>;
}

/** Two amounts as they are typed. `typedBudgetSchema` turns each into cents. */
export function BudgetFields<Values extends FieldValues, Output>({
  control,
  minName,
  maxName,
}: BudgetFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const amount = {
    control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    style: styles.half,
  } as const;
  return (
    <View style={styles.pair}>
      <TextField {...amount} name={minName} label={t('common.budget.min')} />
      <TextField {...amount} name={maxName} label={t('common.budget.max')} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});

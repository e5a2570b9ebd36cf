import { LEAP_YEAR } from '@gift-discovery/domain/birthdays';
import { dayFrom } from '@gift-discovery/domain/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Select, type SelectOption } from '@/components/ui/Select';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/metrics';

interface BirthdayFieldProps {
  /** MM-DD, with either half empty while it is being chosen. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  error?: string;
}

/** A day and a month. The year is not asked: the app has no use for anyone else's age. */
export function BirthdayField({ value, onChange, error }: BirthdayFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [month = '', day = ''] = value?.split('-') ?? [];
  const isHalfChosen = !month || !day;

  function choose(newMonth: string, newDay: string): void {
    onChange(newMonth || newDay ? `${newMonth}-${newDay}` : null);
  }

  return (
    <Field
      optional
      label={t('events.relations.birthday')}
      error={error && isHalfChosen ? t('events.relations.halfBirthday') : error}
    >
      <View style={styles.pair}>
        <View style={styles.day}>
          <Select
            label={t('events.relations.day')}
            options={numbered(t('events.relations.day'), 31, String)}
            value={day}
            invalid={Boolean(error)}
            onChange={(chosen) => choose(month, chosen)}
          />
        </View>
        <View style={styles.month}>
          <Select
            label={t('events.relations.month')}
            options={numbered(t('events.relations.month'), 12, (number) =>
              format.day(dayFrom(LEAP_YEAR, number, 1), 'month'),
            )}
            value={month}
            invalid={Boolean(error)}
            onChange={(chosen) => choose(chosen, day)}
          />
        </View>
      </View>
    </Field>
  );
}

function numbered(
  blankLabel: string,
  count: number,
  labelOf: (number: number) => string,
): SelectOption<string>[] {
  const numbers = Array.from({ length: count }, (_, place) => place + 1);
  return [
    { value: '', label: blankLabel },
    ...numbers.map((number) => ({
      value: String(number).padStart(2, '0'),
      label: labelOf(number),
    })),
  ];
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  day: { flex: 2 },
  month: { flex: 3 },
});

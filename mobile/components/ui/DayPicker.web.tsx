import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { radius, space } from '@/theme/metrics';
import { fonts } from '@/theme/type';
import { useTheme } from '@/theme/useTheme';

import type { DayPickerProps } from './DayPicker';
import { PickerBox } from './PickerBox';

/**
 * The browser's own date field, whose value is already a calendar day. It writes dates in the
 * browser's language and not the app's, so it shows only while it has the focus.
 */
export function DayPicker({
  label,
  value,
  onChange,
  min,
  max = '2999-12-31',
  invalid,
}: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <PickerBox
        icon="calendar-outline"
        choice={value ? format.day(value, 'long') : undefined}
        placeholder={t('common.chooseDate')}
        focused={focused}
        invalid={invalid}
      />
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          position: 'absolute',
          inset: 1,
          width: 'calc(100% - 2px)',
          boxSizing: 'border-box',
          padding: `0 ${space.lg}px`,
          border: 0,
          borderRadius: radius.input,
          outline: 0,
          opacity: focused ? 1 : 0,
          background: colors.well,
          colorScheme: dark ? 'dark' : 'light',
          font: `1rem ${fonts.regular}`,
          color: colors.text,
        }}
      />
    </View>
  );
}

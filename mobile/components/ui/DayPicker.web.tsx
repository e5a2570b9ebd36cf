import { useState, type ReactNode } from 'react';

import { fonts } from '@/theme/type';
import { useTheme } from '@/theme/useTheme';

import type { DayPickerProps } from './DayPicker';
import { InputBox } from './InputBox';

/** The browser's own date field, whose value is already a calendar day. */
export function DayPicker({
  label,
  value,
  onChange,
  min,
  max = '2999-12-31',
  invalid,
}: DayPickerProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused} invalid={invalid}>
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
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: `16px ${fonts.regular}`,
          color: value ? colors.text : colors.faint,
        }}
      />
    </InputBox>
  );
}

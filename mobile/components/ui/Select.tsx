import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { useTheme } from '@/theme/useTheme';

import type { IconName } from './Icon';
import { PickerBox } from './PickerBox';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  icon?: IconName;
  invalid?: boolean;
}

/** The platform's own list of choices. An option's value may be null, for "any" or "none". */
export function Select<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  icon,
  invalid,
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const placeholder = t('common.choose');
  const face = (
    <PickerBox
      icon={icon}
      choice={chosen?.label}
      placeholder={placeholder}
      focused={focused}
      invalid={invalid}
    />
  );

  // The picker turns values into text, and also reports the changes that come from its props.
  function pick(text: string): void {
    const option = options.find((candidate) => String(candidate.value) === text);
    if (option && option !== chosen) onChange(option.value);
  }

  return (
    <View>
      {/* In a browser the picker ignores its children, so it lies unseen over its face. */}
      {Platform.OS === 'web' && face}
      <PickerSelect
        items={options.map((option) => ({ label: option.label, value: String(option.value) }))}
        value={chosen ? String(chosen.value) : ''}
        placeholder={chosen ? {} : { label: placeholder, value: '' }}
        onValueChange={pick}
        darkTheme={dark}
        doneText={t('common.done')}
        fixAndroidTouchableBug
        pickerProps={{
          accessibilityLabel: label,
          onFocus: () => setFocused(true),
          onBlur: () => setFocused(false),
        }}
        touchableWrapperProps={Platform.select({
          ios: {
            role: 'combobox',
            accessibilityLabel: label,
            accessibilityValue: { text: chosen?.label ?? placeholder },
          },
        })}
        style={Platform.OS === 'web' ? unseen : phone}
      >
        {face}
      </PickerSelect>
    </View>
  );
}

const unseen = StyleSheet.create({
  viewContainer: { position: 'absolute', inset: 0 },
  inputWeb: { height: '100%', fontSize: 16, opacity: 0, cursor: 'pointer' },
});
const phone = StyleSheet.create({ chevronContainer: { opacity: 0 } });

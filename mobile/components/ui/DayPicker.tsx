import { dayOf, instantOn, type Day } from '@gift-discovery/domain/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/useTheme';

import { PickerBox } from './PickerBox';
import { Tappable } from './Tappable';

export interface DayPickerProps {
  label: string;
  /** Empty until a day is picked. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  /** Where the picker opens while empty, when today is a poor start. It then opens on the years. */
  startAt?: Day;
  invalid?: boolean;
}

export function DayPicker({
  label,
  value,
  onChange,
  min,
  max,
  startAt,
  invalid,
}: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shownDay = value || (startAt ?? dayOf(new Date()));
  const choice = value ? format.day(value, 'long') : undefined;
  const placeholder = t('common.chooseDate');
  const inline = Platform.OS === 'ios';

  function toggle(): void {
    Keyboard.dismiss();
    // iOS reports no change for the day that it opens on, so that day could not be picked.
    if (inline && !value && !startAt) onChange(shownDay);
    setOpen(!open);
  }

  return (
    <>
      <Tappable
        label={label}
        aria-valuetext={choice ?? placeholder}
        aria-expanded={open}
        onPress={toggle}
      >
        <PickerBox
          icon="calendar-outline"
          choice={choice}
          placeholder={placeholder}
          focused={open}
          invalid={invalid}
        />
      </Tappable>
      {open && (
        <DateTimePicker
          testID="day-picker"
          mode="date"
          display={Platform.select({ ios: startAt ? 'spinner' : 'inline', default: 'default' })}
          startOnYearSelection={startAt !== undefined}
          locale={format.locale}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.brand}
          value={instantOn(shownDay)}
          minimumDate={min ? instantOn(min < shownDay ? min : shownDay, 0) : undefined}
          maximumDate={max ? instantOn(max, 23) : undefined}
          onValueChange={(_event, instant) => {
            setOpen(inline);
            onChange(dayOf(instant));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

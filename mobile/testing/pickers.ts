import { fireEvent, screen } from '@testing-library/react-native';
import PickerSelect from 'react-native-picker-select';

/** Chooses an option of a select, as the platform's list would report it. */
export function choose(field: string, option: string) {
  const picker = screen
    .UNSAFE_getAllByType(PickerSelect)
    .findLast(({ props }) => props.pickerProps.accessibilityLabel === field);
  const item = picker?.props.items.find(({ label }) => label === option);
  if (!item) throw new Error(`"${field}" offers no "${option}"`);
  fireEvent(picker, 'valueChange', item.value);
}

/** Opens a date field, and has the platform's picker answer with that instant. */
export function pickDate(field: string, instant: Date) {
  fireEvent.press(screen.getByRole('button', { name: field }));
  fireEvent(screen.getByTestId('day-picker'), 'valueChange', {}, instant);
}

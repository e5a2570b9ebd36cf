import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DayPicker, type DayPickerProps } from './DayPicker';
import { Field, type FormFieldProps } from './Field';

type DateFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Pick<DayPickerProps, 'min' | 'max' | 'startAt'>;

/** Its value is a calendar day, YYYY-MM-DD, or empty. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  ...range
}: DateFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} optional={optional} error={fieldState.error?.message}>
      <DayPicker
        {...range}
        label={label}
        value={field.value ?? ''}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

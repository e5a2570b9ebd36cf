import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field, type FormFieldProps } from './Field';
import { Select, type SelectProps } from './Select';

type Choice = string | number | null;

type SelectFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Pick<SelectProps<Choice>, 'options' | 'icon'>;

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  icon,
  ...captions
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...captions} error={fieldState.error?.message}>
      <Select<Choice>
        label={captions.label}
        icon={icon}
        options={options}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

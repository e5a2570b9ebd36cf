import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field, type FormFieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'invalid' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  style,
  ...box
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message} style={style}>
      <TextBox
        {...box}
        ref={ref}
        label={label}
        value={value ?? ''}
        invalid={invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

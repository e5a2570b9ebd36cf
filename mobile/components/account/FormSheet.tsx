import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import type { Submission } from '@/hooks/forms/useSubmit';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  subtitle: string;
  submitLabel: string;
  control: Control<Values, unknown, Output>;
  submission: Submission;
  onClose: () => void;
  children: ReactNode;
}

/** An open sheet around a form's fields, with its failure and its button. */
export function FormSheet<Values extends FieldValues, Output>({
  submitLabel,
  control,
  submission: { submit, busy, error },
  children,
  ...sheet
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control });
  return (
    <Sheet
      {...sheet}
      open
      dirty={isDirty}
      footer={<Button label={submitLabel} busy={busy} onPress={submit} />}
    >
      {children}
      <FormError error={error} />
    </Sheet>
  );
}

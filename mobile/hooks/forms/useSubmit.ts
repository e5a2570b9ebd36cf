import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { errorText } from '@/locales/errorText';
import { errorCodeOf, type ApiErrorCode } from '@/store/api/apiError';

/** The refusals that are one field's fault, each with the words for it if the usual ones do not fit. */
type FieldRefusals<Values extends FieldValues> = Partial<
  Record<ApiErrorCode, { field: FieldPath<Values>; message?: string }>
>;

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
}

/** Checks a form, sends it once, and keeps what was typed if that fails. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  refusals: FieldRefusals<Values> = {},
): Submission {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const sending = useRef(false);

  function explain(failure: unknown): void {
    const refusal = refusals[errorCodeOf(failure)];
    if (!refusal) return setError(failure);
    const message = refusal.message ?? errorText(failure);
    form.setError(refusal.field, { message }, { shouldFocus: true });
  }

  async function sendOnce(values: Output): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setError(undefined);
    await send(values).catch(explain);
    sending.current = false;
    setBusy(false);
  }

  return { submit: () => void form.handleSubmit(sendOnce)(), busy, error };
}

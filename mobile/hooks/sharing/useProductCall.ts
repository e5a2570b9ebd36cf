import { useState } from 'react';

import { errorText } from '@/locales/errorText';
import { showToast } from '@/services/toast';
import { errorCodeOf } from '@/store/api/apiError';

interface ProductCall {
  isBusy(productId: string): boolean;
  /** Ignored while another call about that product is under way. A failure shows as a toast. */
  run(productId: string, call: () => Promise<unknown>): void;
}

/** For buttons in a list that need the server's answer. Rows are recycled, so it lives above them. */
export function useProductCall(): ProductCall {
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const isBusy = (productId: string): boolean => busyIds.includes(productId);

  function run(productId: string, call: () => Promise<unknown>): void {
    if (isBusy(productId)) return;
    setBusyIds((ids) => [...ids, productId]);
    call()
      .catch((error: unknown) => {
        if (errorCodeOf(error) === 'cancelled') return;
        showToast({ tone: 'error', message: errorText(error) });
      })
      .finally(() => setBusyIds((ids) => ids.filter((id) => id !== productId)));
  }

  return { isBusy, run };
}

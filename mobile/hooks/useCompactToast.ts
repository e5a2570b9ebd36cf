import { useEffect, useState } from 'react';

import { onToast, TOAST_LIFETIME_MS, type ShownToast } from '@/services/toast';

export interface CompactToast {
  /** It stays once it is no longer shown, so that there is something to fade out. */
  toast: ShownToast | undefined;
  isShown: boolean;
  dismiss: () => void;
}

/** The latest compact toast, which shows until its time is up. */
export function useCompactToast(): CompactToast {
  const [toast, setToast] = useState<ShownToast>();
  const [ended, setEnded] = useState<ShownToast>();
  // In a task of its own, so that the next card never waits for the toast of the last one.
  useEffect(() => onToast((next) => next.compact && setTimeout(() => setToast(next))), []);
  useEffect(() => {
    const timer = toast && setTimeout(() => setEnded(toast), TOAST_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return { toast, isShown: toast !== ended, dismiss: () => setEnded(toast) };
}

import { useEffect, useState } from 'react';

import { onToast, TOAST_LIFETIME_MS, type ShownToast } from '@/services/toast';

export interface CompactToast {
  toast: ShownToast | null;
  dismiss: () => void;
}

/** The latest compact toast, for as long as it should show. */
export function useCompactToast(): CompactToast {
  const [toast, setToast] = useState<ShownToast | null>(null);
  // In a task of its own, so that the next card never waits for the toast of the last one.
  useEffect(() => onToast((next) => next.compact && setTimeout(() => setToast(next))), []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return { toast, dismiss: () => setToast(null) };
}

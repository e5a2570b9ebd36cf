export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  tone?: 'success' | 'error';
  /** Shows in the room that the screen keeps with `CompactToasts`, and not at the top. */
  compact?: boolean;
}

/** Its number tells it from an earlier one with the same words. */
export type ShownToast = Toast & { number: number };

export const TOAST_LIFETIME_MS = 5000;

const listeners = new Set<(toast: ShownToast) => void>();
let shown = 0;

export function showToast(toast: Toast): void {
  const number = ++shown;
  listeners.forEach((listener) => listener({ ...toast, number }));
}

export function onToast(listener: (toast: ShownToast) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

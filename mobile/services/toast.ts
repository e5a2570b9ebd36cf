export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  tone?: 'success' | 'error';
  /** Shows in the room that the screen keeps with `CompactToasts`, and not at the top. */
  compact?: boolean;
}

const listeners = new Set<(toast: Toast) => void>();

/** Shows a message for five seconds. */
export function showToast(toast: Toast): void {
  listeners.forEach((listener) => listener(toast));
}

export function onToast(listener: (toast: Toast) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

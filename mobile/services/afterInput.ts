/** Runs work that a gesture caused. On a phone gestures have their own thread, so that none waits for it. */
export function afterInput(work: () => void): void {
  work();
}

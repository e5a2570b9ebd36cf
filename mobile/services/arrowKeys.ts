export type Arrow = 'left' | 'right' | 'up';

/** Phones give an app no key events; there, screen-reader actions and buttons do the same. */
export function listenToArrows(_onArrow: (arrow: Arrow) => void): () => void {
  return () => undefined;
}

import type { Arrow } from './arrowKeys';

const arrows: Partial<Record<string, Arrow>> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
};

export function listenToArrows(onArrow: (arrow: Arrow) => void): () => void {
  const onKeyDown = (event: KeyboardEvent): void => {
    const arrow = arrows[event.key];
    // Alt+Left is the browser's Back, and a held key would run through cards that nobody saw.
    if (!arrow || event.repeat || event.altKey || event.metaKey || event.ctrlKey) return;
    // An open sheet's fields need the arrows, and the deck behind it is out of reach.
    if (document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    onArrow(arrow);
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}

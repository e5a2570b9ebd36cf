import type { Product } from '@gift-discovery/domain/api/products';
import { reactionKinds } from '@gift-discovery/domain/vocabulary';

import { useSave } from '../favorites/useSave';
import { useBuy } from '../products/useBuy';
import { useDeckReaction } from './useDeckReaction';

export const cardActions = [...reactionKinds, 'save', 'buy'] as const;
export type CardAction = (typeof cardActions)[number];

/** The five things to do with the top card of an event's deck, or of "For me". */
export function useCardActions(
  eventId: string | null,
): (card: Product, action: CardAction) => void {
  const react = useDeckReaction();
  const save = useSave({ eventId });
  const buy = useBuy();
  return (card, action) => {
    if (action === 'save') save(card);
    else if (action === 'buy') buy(card);
    else react(card.id, action);
  };
}

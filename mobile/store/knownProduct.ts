import type { Product } from '@gift-discovery/domain/api/products';
import { createSelector } from '@reduxjs/toolkit';

import type { ListData } from './copies/lists';
import type { RootState } from './createStore';
import { selectWaitingChanges } from './queue/queueSlice';

export function productsIn(list: ListData): Product[] {
  const rows = Array.isArray(list) ? list : [...list.items, ...list.suggestions];
  return rows.flatMap((row) => ('product' in row ? [row.product] : []));
}

/** The device's copy of a product, from the deck, a list or a change that is still to be sent. */
export const selectKnownProduct = createSelector(
  [
    (state: RootState) => state.deck.hands,
    (state: RootState) => state.copies.lists,
    selectWaitingChanges,
    (_state: RootState, id: string) => id,
  ],
  (hands, lists, changes, id): Product | undefined => {
    const card = hands.find(({ cards }) => id in cards)?.cards[id];
    if (card) return card;
    const rows = Object.values(lists).flatMap((copy) => (copy ? productsIn(copy.data) : []));
    const queued = changes.map((change) => ('product' in change ? change.product : undefined));
    return [...rows, ...queued].find((product) => product?.id === id);
  },
);

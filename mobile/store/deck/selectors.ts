import type { Card } from '@gift-discovery/domain/api/deck';
import {
  cardsInSight,
  keptOnRefresh,
  needsNextPage,
  needsRefresh,
} from '@gift-discovery/domain/dealing';

import type { ApiErrorCode } from '../api/apiError';
import { selectFavoritesByProduct } from '../copies/selectors';
import type { RootState } from '../createStore';
import { selectWaitingChanges } from '../queue/queueSlice';
import type { DeckPrefs } from './deckPrefsSlice';
import { departuresKept, type Hand, type Seat } from './hand';

export type DeckStatus = 'cards' | 'loading' | 'empty' | ApiErrorCode;

export const selectDeckPrefs = (state: RootState): DeckPrefs => state.deckPrefs;

export function selectHand(state: RootState, seat: Seat | null | undefined): Hand | undefined {
  return state.deck.hands.find(({ terms }) => terms === seat?.terms);
}

/** The hand that Discover last showed. */
export function selectCurrentHand(state: RootState): Hand | undefined {
  return selectHand(state, state.deck.sitting?.seat);
}

export function topCardOf(hand: Hand | undefined): Card | undefined {
  return hand?.cards[hand.queue[0] ?? ''];
}

export function selectIsTopCardSaved(state: RootState, seat: Seat | null): boolean {
  return selectFavoritesByProduct(state).has(topCardOf(selectHand(state, seat))?.id ?? '');
}

/** A failure shows only once the cards in hand have run out. */
export function selectDeckStatus(state: RootState, seat: Seat | null): DeckStatus {
  const hand = selectHand(state, seat);
  if (hand?.queue.length) return 'cards';
  if (hand?.nextCursor === null) return 'empty';
  const { sitting } = state.deck;
  return (sitting?.seat.terms === seat?.terms && sitting?.failure) || 'loading';
}

export function selectDueDeal(state: RootState): 'refresh' | 'next page' | null {
  const { sitting } = state.deck;
  if (!sitting || sitting.deal || sitting.failure) return null;
  const hand = selectCurrentHand(state);
  if (!hand) return 'refresh';

  const runningLow = needsNextPage(hand.queue) && hand.nextCursor !== null;
  // A refresh is worth most once the server knows the reactions, but the deck never waits for it.
  const serverKnows = !selectWaitingChanges(state).some((change) => 'eventId' in change);
  const worthRefreshing = sitting.stale || needsRefresh(sitting.sinceRefresh);
  if (worthRefreshing && (serverKnows || runningLow)) return 'refresh';
  return runningLow ? 'next page' : null;
}

/** The event that the server will no longer deal for: it was deleted, or access to it ended. */
export function selectLostEventId({ deck: { sitting } }: RootState): string | null {
  const refused = sitting?.failure === 'not_found' || sitting?.failure === 'invite_invalid';
  return refused ? sitting.seat.eventId : null;
}

export const mostCardsInSight = departuresKept + cardsInSight;

/** From front to back: the cards that have just left, the top card, and the one under it. */
export function selectCardsInSight(state: RootState, seat: Seat): Card[] {
  const hand = selectHand(state, seat);
  if (!hand) return [];
  const departed = hand.departed.map(({ productId }) => productId).reverse();
  return [...departed, ...keptOnRefresh(hand.queue)].flatMap((id) => hand.cards[id] ?? []);
}

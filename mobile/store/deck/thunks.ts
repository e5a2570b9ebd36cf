import { keptOnRefresh } from '@gift-discovery/domain/dealing';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

import { errorCodeOf, type ApiError } from '../api/apiError';
import { productsApi } from '../api/productsApi';
import type { AppThunk } from '../createStore';
import type { ReactionRef } from '../queue/changes';
import { react } from '../queue/enqueue';
import { selectSeenProductIds } from '../queue/queueSlice';
import { sendWaitingChanges } from '../queue/sender';
import { dealFailed, dealRequested, handDiscarded, pageDealt } from './deckSlice';
import { selectCurrentHand, selectDueDeal, topCardOf } from './selectors';

/** As many of the longest ids as the query takes. Any others are hidden when the page arrives. */
const mostExcluded = 60;

const { dealCards, forgetPasses } = productsApi.endpoints;

/** Fetches the page that the current seat is due, if any. */
export const dealIfDue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { newId, pictures }) => {
    const state = getState();
    const due = selectDueDeal(state);
    const seat = state.deck.sitting?.seat;
    if (!due || !seat) return;

    const hand = selectCurrentHand(state);
    const refresh = due === 'refresh';
    const kept = keptOnRefresh(hand?.queue ?? []);
    const answered = [...selectSeenProductIds(state, seat.eventId)];
    const position = refresh
      ? { exclude: [...kept, ...answered].slice(0, mostExcluded).join(',') || undefined }
      : { cursor: hand?.nextCursor ?? undefined };

    const dealId = newId();
    dispatch(dealRequested({ id: dealId, refresh, kept, answered }));
    const { data: page, error } = await dispatch(
      dealCards.initiate({ ...seat.query, ...position }, { track: false }),
    );
    if (!page) return void dispatch(dealFailed({ dealId, code: errorCodeOf(error) }));
    dispatch(pageDealt({ dealId, page }));
    pictures.keep(page.items.map(({ imageUrl }) => imageUrl));
  };

/**
 * The one way to react in the deck, for gestures, buttons and keys alike. The caller names the card
 * that the user saw, and nothing happens unless that card is still on top.
 */
export const reactToTopCard =
  (productId: string, kind: ReactionKind): AppThunk<ReactionRef | null> =>
  (dispatch, getState) => {
    const hand = selectCurrentHand(getState());
    const product = topCardOf(hand);
    if (!hand || product?.id !== productId) return null;
    const reaction = dispatch(react({ product, eventId: hand.eventId, kind }));
    const wasQueued = topCardOf(selectCurrentHand(getState())) !== product;
    return wasQueued ? reaction : null;
  };

/** Rejects with the API's error. */
export const showPassedAgain =
  (eventId: string | null): AppThunk<Promise<void>> =>
  async (dispatch) => {
    // A pass that is still on its way would reach the server after the others were forgotten.
    if ((await dispatch(sendWaitingChanges())) > 0) {
      throw { code: 'network', status: null } satisfies ApiError;
    }
    await dispatch(forgetPasses.initiate(eventId, { track: false })).unwrap();
    dispatch(handDiscarded(eventId));
  };

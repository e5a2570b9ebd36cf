import type { DeckPage } from '@gift-discovery/domain/api/deck';
import { withNextPage, withRefresh } from '@gift-discovery/domain/dealing';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api/apiError';
import type { Change } from '../queue/changes';
import { changeRefused, changesQueued } from '../queue/queueSlice';
import { eventLost } from './deckPrefsSlice';
import { emptyHand, withCardBack, withoutCard, withPage, type Hand, type Seat } from './hand';

interface Deal {
  id: string;
  /** A refresh starts the order afresh; otherwise the page follows the cursor. */
  refresh: boolean;
  /** The cards in hand that the request left out. */
  kept: string[];
  /** Cards with a reaction that the server may not have known of when it chose the page. */
  answered: string[];
}

/** The progress of dealing to the current seat. Unlike the hands, it ends with the app. */
interface Sitting {
  seat: Seat;
  deal: Deal | null;
  failure: ApiErrorCode | null;
  /** Something happened out of sight, so that the hand is due a refresh. */
  stale: boolean;
  sinceRefresh: ReactionKind[];
}

interface DeckState {
  /** One for each of the latest contexts, the most recently dealt first. */
  hands: Hand[];
  sitting: Sitting | null;
}

const handsKept = 3;

function follow(hand: Hand, change: Change): Hand {
  if (!('eventId' in change) || change.eventId !== hand.eventId) return hand;
  const { id, productId, eventId, kind } = change;
  return change.type === 'react'
    ? withoutCard(hand, { id, productId, eventId, kind })
    : withCardBack(hand, id);
}

function dealtInto(hand: Hand, deal: Deal, page: DeckPage): Hand {
  const ids = page.items.map(({ id }) => id).filter((id) => !deal.answered.includes(id));
  // The event's first person is no longer who they were, so that no card in hand is sure to fit.
  const held = page.relationship === hand.relationship ? hand.queue : [];
  return withPage(
    hand,
    page,
    deal.refresh ? withRefresh(held, ids, deal.kept) : withNextPage(held, ids),
  );
}

/** The hands are replaced whole, which is many times faster than editing Immer's drafts of them. */
const plainHands = (deck: DeckState): Hand[] => original(deck.hands) ?? deck.hands;

const slice = createSlice({
  name: 'deck',
  initialState: { hands: [], sitting: null } as DeckState,
  reducers: {
    /** Discover is in front on this seat: for the first time, again, or for a retry. */
    seatTaken(deck, { payload: seat }: PayloadAction<Seat>) {
      const deal = deck.sitting?.seat.terms === seat.terms ? deck.sitting.deal : null;
      deck.sitting = { seat, deal, failure: null, stale: !deal?.refresh, sinceRefresh: [] };
    },
    dealRequested({ sitting }, { payload: deal }: PayloadAction<Deal>) {
      if (!sitting) return;
      sitting.deal = deal;
      if (deal.refresh) Object.assign(sitting, { stale: false, sinceRefresh: [] });
    },
    pageDealt(deck, { payload }: PayloadAction<{ dealId: string; page: DeckPage }>) {
      const { sitting } = deck;
      if (sitting?.deal?.id !== payload.dealId) return;
      const { seat, deal } = sitting;
      const hands = plainHands(deck);
      const hand = hands.find(({ terms }) => terms === seat.terms) ?? emptyHand(seat);
      const others = hands.filter(({ eventId }) => eventId !== seat.eventId);
      deck.hands = [dealtInto(hand, deal, payload.page), ...others].slice(0, handsKept);
      sitting.deal = null;
    },
    dealFailed({ sitting }, { payload }: PayloadAction<{ dealId: string; code: ApiErrorCode }>) {
      if (sitting?.deal?.id !== payload.dealId) return;
      // The cursor may be what was refused, so that the next try starts afresh.
      Object.assign(sitting, { deal: null, failure: payload.code, stale: true });
    },
    handDiscarded(deck, { payload: eventId }: PayloadAction<string | null>) {
      deck.hands = plainHands(deck).filter((hand) => hand.eventId !== eventId);
      if (deck.sitting?.seat.eventId !== eventId) return;
      Object.assign(deck.sitting, { deal: null, failure: null });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changesQueued, (deck, { payload: { changes } }) => {
        const reactions = changes.filter((change) => 'eventId' in change);
        if (reactions.length === 0) return;
        deck.hands = plainHands(deck).map((hand) => reactions.reduce(follow, hand));
        const { sitting } = deck;
        for (const { type, eventId, productId, kind } of reactions) {
          if (type !== 'react' || eventId !== sitting?.seat.eventId) continue;
          sitting.deal?.answered.push(productId);
          sitting.sinceRefresh.push(kind);
          sitting.failure = null;
        }
      })
      .addCase(eventLost, (deck, { payload: eventId }) => {
        deck.hands = plainHands(deck).filter((hand) => hand.eventId !== eventId);
        deck.sitting = null;
      })
      .addCase(changeRefused, ({ sitting }, { payload: { change } }) => {
        if (sitting && change.type === 'react') sitting.stale = true;
      }),
});

export const { seatTaken, dealRequested, pageDealt, dealFailed, handDiscarded } = slice.actions;
export const deckReducer = slice.reducer;

import type { Card, DeckPage, DeckQuery } from '@gift-discovery/domain/api/deck';
import { keptOnRefresh } from '@gift-discovery/domain/dealing';
import type { Relationship } from '@gift-discovery/domain/vocabulary';

import type { ReactionRef } from '../queue/changes';

/** Whom the deck is for, and under which filters. */
export interface Seat {
  eventId: string | null;
  query: DeckQuery;
  /** Everything that the cards depend on: a hand dealt under other terms is never shown. */
  terms: string;
}

/** The cards that the device holds for one context. */
export interface Hand extends Pick<Seat, 'eventId' | 'terms'> {
  /** Product ids, the top card first. */
  queue: string[];
  /** The latest first. They finish flying out, and an undo brings the first one back. */
  departed: ReactionRef[];
  cards: Record<string, Card>;
  nextCursor: string | null;
  /** The one that the server applied. */
  relationship: Relationship | null;
}

export const departuresKept = 2;

export function emptyHand({ eventId, terms }: Seat): Hand {
  return {
    eventId,
    terms,
    queue: [],
    departed: [],
    cards: {},
    nextCursor: null,
    relationship: null,
  };
}

/** Drops the cards that nothing points to any more, so that a long sitting takes no more room. */
function pruned(hand: Hand): Hand {
  const held = new Set([...hand.queue, ...hand.departed.map(({ productId }) => productId)]);
  const cards = Object.entries(hand.cards).filter(([id]) => held.has(id));
  return { ...hand, cards: Object.fromEntries(cards) };
}

export function withPage(hand: Hand, page: DeckPage, queue: string[]): Hand {
  // A card that the user may be looking at keeps its words.
  const inSight = keptOnRefresh(hand.queue);
  const dealt = page.items.filter(({ id }) => !inSight.includes(id));
  return pruned({
    ...hand,
    queue,
    departed: hand.departed.filter(({ productId }) => !queue.includes(productId)),
    cards: { ...hand.cards, ...Object.fromEntries(dealt.map((card) => [card.id, card])) },
    nextCursor: page.nextCursor ?? null,
    relationship: page.relationship,
  });
}

/** A card below the top, answered from some list, leaves without a flight. */
export function withoutCard(hand: Hand, departure: ReactionRef): Hand {
  const wasOnTop = hand.queue[0] === departure.productId;
  return pruned({
    ...hand,
    queue: hand.queue.filter((id) => id !== departure.productId),
    departed: wasOnTop ? [departure, ...hand.departed].slice(0, departuresKept) : hand.departed,
  });
}

export function withCardBack(hand: Hand, reactionId: string): Hand {
  const undone = hand.departed.find(({ id }) => id === reactionId);
  if (!undone) return hand;
  return {
    ...hand,
    queue: [undone.productId, ...hand.queue],
    departed: hand.departed.filter((departure) => departure !== undone),
  };
}

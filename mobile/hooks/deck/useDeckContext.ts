import type { DeckQuery } from '@gift-discovery/domain/api/deck';
import type { EventOutline } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import type { Occasion } from '@gift-discovery/domain/occasions';
import { useTranslation } from 'react-i18next';

import type { RelationshipFilter } from '@/store/deck/deckPrefsSlice';
import type { Seat } from '@/store/deck/hand';
import { selectDeckPrefs, selectHand } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectOwner, selectUser } from '@/store/slices/session';
import type { Budget } from '@/utils/widerBudget';

import { useList } from '../useList';

/** The filters in force, wherever they come from. */
interface Filtered {
  seat: Seat;
  occasion: Occasion | null;
  relationship: RelationshipFilter;
  budget: Budget;
}

export interface SelfContext extends Filtered {
  kind: 'self';
}

export interface EventContext extends Filtered {
  kind: 'event';
  event: EventOutline;
  /** Null when the event is the user's own. */
  ownerName: string | null;
  firstPerson: Relation | undefined;
  /** Whether the relationship was chosen in Filters. */
  overridden: boolean;
}

export type DeckContext =
  | SelfContext
  | EventContext
  | { kind: 'no event'; seat: null }
  /** In neither of the user's lists: they are still loading, or the server will refuse the seat. */
  | { kind: 'unknown event'; seat: Seat | null };

/** Whom Discover is finding gifts for, and under which filters. */
export function useDeckContext(): DeckContext {
  const { language } = useTranslation().i18n;
  const owner = useAppSelector(selectOwner);
  const country = useAppSelector((state) => selectUser(state)?.country);
  const { mode, currentEventId, selfFilters, relationships } = useAppSelector(selectDeckPrefs);
  const events = useList('events');
  const memberships = useList('memberships');
  const relations = useList('relations');

  const own = events.data?.find(({ id }) => id === currentEventId);
  const joined = memberships.data?.find(({ event }) => event?.id === currentEventId);
  const event = own ?? joined?.event;
  const chosen = relationships[currentEventId ?? ''];

  const seatFor = (query: DeckQuery, ...alsoDependsOn: unknown[]): Seat => ({
    eventId: query.eventId ?? null,
    query,
    terms: JSON.stringify([owner, language, country, query, ...alsoDependsOn]),
  });
  const eventSeat = seatFor(
    { eventId: currentEventId ?? undefined, relationship: chosen },
    [event?.occasion, event?.budgetMinCents, event?.budgetMaxCents],
    own?.relationIds[0],
  );
  const applied = useAppSelector((state) => selectHand(state, eventSeat)?.relationship);

  if (mode === 'self') {
    const { occasion, ...budget } = selfFilters;
    const query = { occasion: occasion ?? undefined, min: budget.minCents, max: budget.maxCents };
    return { kind: 'self', seat: seatFor(query), occasion, relationship: 'self', budget };
  }
  if (currentEventId === null) return { kind: 'no event', seat: null };
  if (!event) {
    const loading = events.isLoading || memberships.isLoading;
    return { kind: 'unknown event', seat: loading ? null : eventSeat };
  }

  const firstPerson = relations.data?.find(({ id }) => id === own?.relationIds[0]);
  return {
    kind: 'event',
    seat: eventSeat,
    event,
    occasion: event.occasion,
    budget: { minCents: event.budgetMinCents, maxCents: event.budgetMaxCents },
    ownerName: own ? null : (joined?.ownerName ?? null),
    firstPerson,
    relationship: chosen ?? firstPerson?.relationship ?? applied ?? 'any',
    overridden: chosen !== undefined,
  };
}

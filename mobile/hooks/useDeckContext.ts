import type { DeckQuery } from '@gift-discovery/domain/api/deck';
import type { EventOutline } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import { useTranslation } from 'react-i18next';

import type { RelationshipFilter, SelfFilters } from '@/store/deck/deckPrefsSlice';
import type { Seat } from '@/store/deck/hand';
import { selectDeckPrefs, selectHand } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';

import { useList } from './useList';

export interface SelfContext {
  kind: 'self';
  seat: Seat;
  filters: SelfFilters;
}

export interface EventContext {
  kind: 'event';
  seat: Seat;
  event: EventOutline;
  /** Null when the event is the user's own. */
  ownerName: string | null;
  firstPerson: Relation | undefined;
  relationship: RelationshipFilter;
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
    terms: JSON.stringify([language, country, query, ...alsoDependsOn]),
  });
  const eventSeat = seatFor(
    { eventId: currentEventId ?? undefined, relationship: chosen },
    [event?.occasion, event?.budgetMinCents, event?.budgetMaxCents],
    own?.relationIds[0],
  );
  const applied = useAppSelector((state) => selectHand(state, eventSeat)?.relationship);

  if (mode === 'self') {
    const { occasion, minCents: min, maxCents: max } = selfFilters;
    const seat = seatFor({ occasion: occasion ?? undefined, min, max });
    return { kind: 'self', seat, filters: selfFilters };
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
    ownerName: own ? null : (joined?.ownerName ?? null),
    firstPerson,
    relationship: chosen ?? firstPerson?.relationship ?? applied ?? 'any',
    overridden: chosen !== undefined,
  };
}

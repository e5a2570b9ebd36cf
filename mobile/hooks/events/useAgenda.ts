import type { EventOutline, GiftEvent } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import { linkedPeople, splitAtToday } from '@gift-discovery/domain/planning';

import { type LoadedList, useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';

export interface OwnEvent extends GiftEvent {
  people: Relation[];
  suggestionCount: number;
}

export interface JoinedEvent extends EventOutline {
  token: string;
  ownerName: string;
}

export interface Agenda {
  upcoming: OwnEvent[];
  joined: JoinedEvent[];
  past: (OwnEvent | JoinedEvent)[];
}

/** Everything that the Events screen lists. Only the user's own events can hold it up. */
export function useAgenda(): LoadedList<Agenda> {
  const today = useToday();
  const events = useList('events');
  const relations = useList('relations');
  const memberships = useList('memberships');
  const counts = useList('suggestionCounts');

  const own = events.data?.map((event): OwnEvent => ({
    ...event,
    people: linkedPeople(event.relationIds, relations.data ?? []),
    suggestionCount: counts.data?.find(({ eventId }) => eventId === event.id)?.count ?? 0,
  }));
  const joined = (memberships.data ?? []).flatMap(({ event, token, ownerName }): JoinedEvent[] =>
    event ? [{ ...event, token, ownerName }] : [],
  );

  return {
    ...events,
    data: own && {
      upcoming: splitAtToday(own, today).upcoming,
      joined: splitAtToday(joined, today).upcoming,
      past: splitAtToday([...own, ...joined], today).past,
    },
    async refresh() {
      await Promise.all([events, relations, memberships, counts].map((list) => list.refresh()));
    },
  };
}

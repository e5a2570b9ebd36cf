import type * as z from 'zod';

import type { deckQuerySchema } from '@gift-discovery/domain/api/deck';
import type { Relationship } from '@gift-discovery/domain/vocabulary';

import type { EventRow } from '../access/access';
import type { Caller } from '../access/caller';
import { Refusal } from '../http/refusal';
import type { Filters } from './index/filters';

export type Query = z.output<typeof deckQuerySchema>;

/** All that may be shown to the caller. */
export function openTo({ country, adult }: Caller): Filters {
  return { country, adult, minCents: 0, maxCents: Infinity };
}

function chosenRelationship(query: Query, usual: Relationship | null): Relationship | undefined {
  return query.relationship === 'any' ? undefined : (query.relationship ?? usual ?? undefined);
}

export function filtersForMe(caller: Caller, query: Query): Filters {
  const { occasion, min: minCents = 0, max: maxCents = Infinity } = query;
  if (minCents > maxCents) throw new Refusal('invalid_input', 'max: must not be below the minimum');
  const relationship = chosenRelationship(query, 'self');
  return { ...openTo(caller), occasion, relationship, minCents, maxCents };
}

export function filtersForEvent(
  caller: Caller,
  query: Query,
  event: EventRow,
  firstLinked: Relationship | null,
): Filters {
  return {
    ...openTo(caller),
    occasion: event.occasion,
    relationship: chosenRelationship(query, firstLinked),
    minCents: event.budgetMinCents,
    maxCents: event.budgetMaxCents,
  };
}

import { and, countDistinct, desc, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { Suggestion, SuggestionCount } from '@gift-discovery/domain/api/suggestions';

import type { Caller } from '../access/caller';
import { type List, onList } from '../access/list';
import { suitsAge } from '../catalog/adults-only';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { suggestions } from '../db/schema/sharing';
import type { Outline } from '../http/outlines';
import { userName } from './columns';

/** On a join with `products`. Every read of suggestions uses it: for the owner, a surprise does not exist. */
export function visibleTo(caller: Caller): SQL | undefined {
  return and(or(not(suggestions.surprise), ne(suggestions.ownerId, caller.id)), suitsAge(caller));
}

/** Newest first: all of a list's, or those that meet a further condition. */
export function listSuggestions(
  db: Db,
  caller: Caller,
  list: List,
  condition?: SQL,
): Promise<Outline<Omit<Suggestion, 'reservation'>>[]> {
  const { id, productId, note, surprise } = suggestions;
  const mine = sql<boolean>`${suggestions.userId} = ${caller.id}`;
  return db
    .select({ id, productId, name: userName, note, surprise, mine })
    .from(suggestions)
    .innerJoin(users, eq(users.id, suggestions.userId))
    .innerJoin(products, eq(products.id, suggestions.productId))
    .where(and(onList(suggestions, list), visibleTo(caller), condition))
    .orderBy(desc(suggestions.createdAt), suggestions.productId, suggestions.userId);
}

export function countSuggestions(db: Db, caller: Caller): Promise<SuggestionCount[]> {
  return db
    .select({ eventId: suggestions.eventId, count: countDistinct(suggestions.productId) })
    .from(suggestions)
    .innerJoin(products, eq(products.id, suggestions.productId))
    .where(and(eq(suggestions.ownerId, caller.id), visibleTo(caller)))
    .groupBy(suggestions.eventId)
    .orderBy(suggestions.eventId);
}

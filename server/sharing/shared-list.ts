import { eq } from 'drizzle-orm';

import type { Entry, SharedList } from '@gift-discovery/domain/api/invites';
import type { Suggestion } from '@gift-discovery/domain/api/suggestions';

import { requireJoined, requireLink, requireOwnList } from '../access/access';
import type { Caller } from '../access/caller';
import { type List, targetOf } from '../access/list';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { events } from '../db/schema/events';
import { invites } from '../db/schema/sharing';
import type { Outline } from '../http/outlines';
import { notFound } from '../http/refusal';
import { listWishes } from '../wishlist/wishes';
import { eventOutline, userName } from './columns';
import { listIdeas, type UnreservedEntry } from './ideas';
import { reservationMarker } from './reservations';
import { listSuggestions } from './suggestion-lists';

interface SharedOutline extends Omit<SharedList, 'items' | 'suggestions'> {
  items: Outline<Entry>[];
  suggestions: Outline<Suggestion>[];
}

async function listEntries(
  db: Db,
  caller: Caller,
  { ownerId, eventId }: List,
): Promise<UnreservedEntry[]> {
  if (eventId) return listIdeas(db, caller, { ownerId, eventId });
  const unliked = { likedBy: [], likedByAll: false, myLike: null, top: false };
  const wishes = await listWishes(db, caller, ownerId);
  return wishes.map(({ productId, note }) => ({ productId, note, ...unliked }));
}

/** The number of queries does not depend on the size of the list or of the group. */
export async function readSharedList(
  db: Db,
  caller: Caller,
  token: string,
): Promise<SharedOutline> {
  const link = requireJoined(await requireLink(db, caller, token));
  const [[heading], entries, suggestions, mark] = await Promise.all([
    db
      .select({ ownerName: userName, event: eventOutline })
      .from(invites)
      .innerJoin(users, eq(users.id, invites.ownerId))
      .leftJoin(events, eq(events.id, invites.eventId))
      .where(eq(invites.token, token)),
    listEntries(db, caller, link),
    listSuggestions(db, caller, link),
    reservationMarker(db, caller, link),
  ]);
  if (!heading) throw notFound('list');
  return {
    ...heading,
    target: targetOf(link),
    isOwner: link.role === 'owner',
    items: entries.map(mark),
    suggestions: suggestions.map(mark),
  };
}

export async function readOwnIdeas(
  db: Db,
  caller: Caller,
  eventId: string,
): Promise<Outline<Entry>[]> {
  const list = await requireOwnList(db, caller, eventId);
  const entries = await listEntries(db, caller, list);
  return entries.map(await reservationMarker(db, caller, list));
}

export async function readOwnSuggestions(
  db: Db,
  caller: Caller,
  eventId: string | null,
): Promise<Outline<Suggestion>[]> {
  const list = await requireOwnList(db, caller, eventId);
  const suggestions = await listSuggestions(db, caller, list);
  return suggestions.map(await reservationMarker(db, caller, list));
}

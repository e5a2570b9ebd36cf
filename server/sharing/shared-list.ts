import { eq } from 'drizzle-orm';

import type { Entry, SharedList } from '@gift-discovery/domain/api/invites';
import type { Suggestion } from '@gift-discovery/domain/api/suggestions';

import { requireJoined, requireLink, requireOwnList } from '../access/access';
import type { Caller } from '../access/caller';
import { type List, targetOf } from '../access/list';
import type { Viewer } from '../catalog/viewer';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { events } from '../db/schema/events';
import { invites } from '../db/schema/sharing';
import { notFound } from '../http/refusal';
import { listWishes } from '../wishlist/wishes';
import { eventOutline, userName } from './columns';
import { listIdeas, type UnreservedEntry } from './ideas';
import { reservationMarker } from './reservations';
import { listSuggestions } from './suggestion-lists';

async function listEntries(
  db: Db,
  caller: Caller,
  viewer: Viewer,
  { ownerId, eventId }: List,
): Promise<UnreservedEntry[]> {
  if (eventId) return listIdeas(db, caller, viewer, { ownerId, eventId });
  const unliked = { likedBy: [], likedByAll: false, myLike: null, top: false };
  const wishes = await listWishes(db, caller, viewer, ownerId);
  return wishes.map(({ product, note }) => ({ product, note, ...unliked }));
}

/** The number of queries does not depend on the size of the list or of the group. */
export async function readSharedList(
  db: Db,
  caller: Caller,
  viewer: Viewer,
  token: string,
): Promise<SharedList> {
  const link = requireJoined(await requireLink(db, caller, token));
  const [[heading], entries, suggestions, mark] = await Promise.all([
    db
      .select({ ownerName: userName, event: eventOutline })
      .from(invites)
      .innerJoin(users, eq(users.id, invites.ownerId))
      .leftJoin(events, eq(events.id, invites.eventId))
      .where(eq(invites.token, token)),
    listEntries(db, caller, viewer, link),
    listSuggestions(db, caller, viewer, link),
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
  viewer: Viewer,
  eventId: string,
): Promise<Entry[]> {
  const list = await requireOwnList(db, caller, eventId);
  const entries = await listEntries(db, caller, viewer, list);
  return entries.map(await reservationMarker(db, caller, list));
}

export async function readOwnSuggestions(
  db: Db,
  caller: Caller,
  viewer: Viewer,
  eventId: string | null,
): Promise<Suggestion[]> {
  const list = await requireOwnList(db, caller, eventId);
  const suggestions = await listSuggestions(db, caller, viewer, list);
  return suggestions.map(await reservationMarker(db, caller, list));
}

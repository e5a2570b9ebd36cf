import { and, eq, or, sql } from 'drizzle-orm';

import type { Suggestion, SuggestionInput } from '@gift-discovery/domain/api/suggestions';
import { limits } from '@gift-discovery/domain/limits';

import { holdLink, requireJoined, requireMembership, requireProduct } from '../access/access';
import type { Caller } from '../access/caller';
import { type List, onList } from '../access/list';
import { writeAs } from '../access/write-as';
import type { Viewer } from '../catalog/viewer';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { onlyRow } from '../db/only-row';
import { products } from '../db/schema/catalog';
import { reactions } from '../db/schema/lists';
import { suggestions } from '../db/schema/sharing';
import { withProducts } from '../http/outlines';
import { limitReached, notFound, Refusal } from '../http/refusal';
import { storeWish } from '../wishlist/wishes';
import { isListed } from './columns';
import { reservationMarker } from './reservations';
import { listSuggestions, visibleTo } from './suggestion-lists';

type SuggestionRow = typeof suggestions.$inferSelect;

/** Repeating a suggestion must tell the owner nothing about what was, or is now, meant as a surprise. */
function revise(
  row: SuggestionRow,
  { note, surprise = row.surprise }: SuggestionInput,
  now: string,
): Partial<SuggestionRow> {
  if (surprise === row.surprise) return { surprise, note };
  // The owner may have seen it already, and would see it vanish.
  if (surprise) return { surprise: false };
  return { surprise, note: note ?? null, createdAt: now };
}

async function storeSuggestion(
  tx: Db,
  caller: Caller,
  { ownerId, eventId }: List,
  input: SuggestionInput,
  now: string,
): Promise<string> {
  const { productId, note, surprise } = input;
  const isOwn = and(onList(suggestions, { ownerId, eventId }), eq(suggestions.userId, caller.id));
  const own = await tx.select().from(suggestions).where(isOwn).for('update');
  const earlier = own.find((row) => row.productId === productId);
  if (earlier) {
    await tx
      .update(suggestions)
      .set(revise(earlier, input, now))
      .where(eq(suggestions.id, earlier.id));
    return earlier.id;
  }
  if (own.length >= limits.suggestionsPerMember) {
    throw limitReached(limits.suggestionsPerMember, 'suggestions on one list');
  }
  const row = { ownerId, eventId, productId, userId: caller.id, note, surprise, createdAt: now };
  return onlyRow(await tx.insert(suggestions).values(row).returning()).id;
}

export function suggest(
  { db, now }: Context,
  caller: Caller,
  viewer: Viewer,
  input: SuggestionInput,
): Promise<Suggestion> {
  return writeAs(db, caller, async (tx) => {
    const link = requireJoined(await holdLink(tx, caller, input.token));
    if (link.role === 'owner') throw new Refusal('invalid_input', 'This is your own list.');
    if (input.surprise && link.eventId) {
      throw new Refusal('invalid_input', 'surprise: is for wishlists only');
    }
    const product = await requireProduct(tx, caller, input.productId);
    if (await tx.$count(products, and(eq(products.id, product.id), isListed(link, products.id)))) {
      throw new Refusal('already_listed', 'This product is already on the list.');
    }
    const id = await storeSuggestion(tx, caller, link, input, now().toISOString());
    const mark = await reservationMarker(tx, caller, link);
    const stored = await listSuggestions(tx, caller, link, eq(suggestions.id, id));
    return mark(onlyRow(await withProducts(tx, viewer, stored)));
  });
}

/** A suggestion that the caller wrote, or can see on a list of their own. */
async function requireSuggestion(tx: Db, caller: Caller, id: string): Promise<SuggestionRow> {
  const isParty = or(eq(suggestions.ownerId, caller.id), eq(suggestions.userId, caller.id));
  const [found] = await tx
    .select({ row: suggestions })
    .from(suggestions)
    .innerJoin(products, eq(products.id, suggestions.productId))
    .where(and(eq(suggestions.id, id), isParty, visibleTo(caller)));
  if (!found) throw notFound('suggestion');
  return found.row;
}

/** Its author withdraws it, or the list's owner dismisses it. */
export function endSuggestion(db: Db, caller: Caller, id: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    const suggestion = await requireSuggestion(tx, caller, id);
    if (suggestion.ownerId !== caller.id) await requireMembership(tx, caller, suggestion);
    await tx.delete(suggestions).where(eq(suggestions.id, id));
  });
}

/** Puts the product on the list, which answers every friend who suggested it. */
export function acceptSuggestion({ db, now }: Context, caller: Caller, id: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    const { ownerId, eventId, productId } = await requireSuggestion(tx, caller, id);
    if (ownerId !== caller.id) throw notFound('suggestion on a list of yours');
    const accepted = { userId: ownerId, productId, createdAt: now().toISOString() };
    if (eventId) {
      await tx
        .insert(reactions)
        .values({ ...accepted, eventId, kind: 'like', at: accepted.createdAt })
        .onConflictDoUpdate({
          target: [reactions.userId, reactions.eventId, reactions.productId],
          set: { id: sql`excluded.id`, kind: 'like', at: accepted.createdAt },
          setWhere: eq(reactions.kind, 'pass'),
        });
    } else {
      await storeWish(tx, { ...accepted, source: 'manual' });
    }
    const ofProduct = eq(suggestions.productId, productId);
    await tx.delete(suggestions).where(and(onList(suggestions, { ownerId, eventId }), ofProduct));
  });
}

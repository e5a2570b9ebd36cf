import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Favorite, FavoriteInput } from '@gift-discovery/domain/api/favorites';
import { limits } from '@gift-discovery/domain/limits';

import { mayUseEvent, requireOwnRelations, requireProduct } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import { suitsAge } from '../catalog/adults-only';
import type { Viewer } from '../catalog/viewer';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { onlyRow } from '../db/only-row';
import { products } from '../db/schema/catalog';
import { events } from '../db/schema/events';
import { favoritePeople, favorites } from '../db/schema/lists';
import { type Outline, withProducts } from '../http/outlines';
import { limitReached } from '../http/refusal';

const relationIds = sql<string[]>`array(
  select ${favoritePeople.relationId}::text from ${favoritePeople}
  where ${favoritePeople.userId} = ${favorites.userId}
    and ${favoritePeople.productId} = ${favorites.productId}
  order by ${favoritePeople.position}
)`;

/** Newest first: all of them, or the one of a product. */
export function listFavorites(
  db: Db,
  caller: Caller,
  productId?: string,
): Promise<Outline<Favorite>[]> {
  const { note, fromEventId, savedPriceCents, createdAt } = favorites;
  const isWanted = productId === undefined ? undefined : eq(favorites.productId, productId);
  return db
    .select({
      productId: favorites.productId,
      note,
      relationIds,
      fromEventId,
      savedPriceCents,
      createdAt,
    })
    .from(favorites)
    .innerJoin(products, eq(products.id, favorites.productId))
    .where(and(eq(favorites.userId, caller.id), isWanted, suitsAge(caller)))
    .orderBy(desc(createdAt), desc(favorites.productId));
}

async function tagPeople(tx: Db, caller: Caller, productId: string, ids: string[]): Promise<void> {
  await requireOwnRelations(tx, caller, ids);
  await tx
    .delete(favoritePeople)
    .where(and(eq(favoritePeople.userId, caller.id), eq(favoritePeople.productId, productId)));
  const userId = caller.id;
  const tags = ids.map((relationId, position) => ({ userId, productId, relationId, position }));
  if (tags.length > 0) await tx.insert(favoritePeople).values(tags);
}

/** Null otherwise: a Save that waited offline must not be lost because its event is gone. */
function ifStillOpen(caller: Caller, eventId: string): SQL<string | null> {
  return sql`(
    select id from ${events} as shown where id = ${eventId} and ${mayUseEvent(caller.id, eventId)}
    for key share of shown
  )`;
}

/** Fields that are left out keep their values. */
export function saveFavorite(
  { db, now }: Context,
  caller: Caller,
  viewer: Viewer,
  input: FavoriteInput & { productId: string },
): Promise<Favorite> {
  const { productId, note, relationIds, restore } = input;
  const fromEventId = input.fromEventId && ifStillOpen(caller, input.fromEventId);
  return writeAs(db, caller, async (tx) => {
    const { priceCents } = await requireProduct(tx, caller, productId);
    const others = and(eq(favorites.userId, caller.id), ne(favorites.productId, productId));
    if ((await tx.$count(favorites, others)) >= limits.favorites) {
      throw limitReached(limits.favorites, 'favorites');
    }
    const saved = restore ?? { savedPriceCents: priceCents, createdAt: now().toISOString() };
    await tx
      .insert(favorites)
      .values({ userId: caller.id, productId, note, fromEventId, ...saved })
      .onConflictDoUpdate({
        target: [favorites.userId, favorites.productId],
        set: { note: note === undefined ? sql`${favorites.note}` : note },
      });
    if (relationIds) await tagPeople(tx, caller, productId, relationIds);
    return onlyRow(await withProducts(tx, viewer, await listFavorites(tx, caller, productId)));
  });
}

export function removeFavorite(db: Db, caller: Caller, productId: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    await tx
      .delete(favorites)
      .where(and(eq(favorites.userId, caller.id), eq(favorites.productId, productId)));
  });
}

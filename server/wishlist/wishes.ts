import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Wish, WishInput } from '@gift-discovery/domain/api/wishlist';
import { limits } from '@gift-discovery/domain/limits';

import { requireProduct } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import { suitsAge } from '../catalog/adults-only';
import { toProduct } from '../catalog/products';
import type { Viewer } from '../catalog/viewer';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { onlyRow } from '../db/only-row';
import { products } from '../db/schema/catalog';
import { reactions, wishes } from '../db/schema/lists';
import type { Outline } from '../http/outlines';
import { limitReached } from '../http/refusal';

type WishRow = typeof wishes.$inferSelect;
type NewWish = Omit<WishRow, 'note'> & { note?: string | null };

/** Newest first. */
export function listWishes(db: Db, caller: Caller, ownerId = caller.id): Promise<Outline<Wish>[]> {
  const { productId, source, note, createdAt } = wishes;
  return db
    .select({ productId, source, note, createdAt })
    .from(wishes)
    .innerJoin(products, eq(products.id, wishes.productId))
    .where(and(eq(wishes.userId, ownerId), suitsAge(caller)))
    .orderBy(desc(createdAt), desc(wishes.productId));
}

/** Within `writeAs`. A manual wish outranks a Super Like's, and a note left out is kept. */
export async function storeWish(tx: Db, wish: NewWish): Promise<WishRow> {
  const others = and(eq(wishes.userId, wish.userId), ne(wishes.productId, wish.productId));
  if ((await tx.$count(wishes, others)) >= limits.wishes) {
    throw limitReached(limits.wishes, 'wishlist items');
  }
  return onlyRow(
    await tx
      .insert(wishes)
      .values(wish)
      .onConflictDoUpdate({
        target: [wishes.userId, wishes.productId],
        set: {
          source: wish.source === 'manual' ? 'manual' : sql`${wishes.source}`,
          note: wish.note,
        },
      })
      .returning(),
  );
}

export function addWish(
  { db, now }: Context,
  caller: Caller,
  viewer: Viewer,
  input: WishInput & { productId: string },
): Promise<Wish> {
  return writeAs(db, caller, async (tx) => {
    const product = await requireProduct(tx, caller, input.productId);
    const createdAt = now().toISOString();
    const wish = await storeWish(tx, { ...input, userId: caller.id, source: 'manual', createdAt });
    return { ...wish, product: toProduct(product, viewer) };
  });
}

/** Its "For me" Super Like goes too, so that the card can be dealt again. */
export function removeWish(db: Db, caller: Caller, productId: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    await tx
      .delete(wishes)
      .where(and(eq(wishes.userId, caller.id), eq(wishes.productId, productId)));
    await tx
      .delete(reactions)
      .where(
        and(
          eq(reactions.userId, caller.id),
          isNull(reactions.eventId),
          eq(reactions.productId, productId),
          eq(reactions.kind, 'superlike'),
        ),
      );
  });
}

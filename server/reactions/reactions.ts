import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';

import { idSchema, instantSchema, type Page } from '@gift-discovery/domain/api/fields';
import type { Like, Reaction } from '@gift-discovery/domain/api/reactions';

import { requireEventAccess } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import { suitsAge } from '../catalog/adults-only';
import { productColumns, toProduct } from '../catalog/products';
import type { Viewer } from '../catalog/viewer';
import type { Db } from '../db/database';
import { products } from '../db/schema/catalog';
import { reactions, wishes } from '../db/schema/lists';
import { parseInput } from '../http/schemas';

const PAGE_SIZE = 500;
const newestFirst = [desc(reactions.at), desc(reactions.id)];
const cursorSchema = z.object({ cursor: z.tuple([instantSchema, idSchema]) });

/** The caller's own reactions on an event or, with null, in "For me". */
export function inContext(caller: Caller, eventId: string | null): SQL | undefined {
  const onEvent = eventId ? eq(reactions.eventId, eventId) : isNull(reactions.eventId);
  return and(eq(reactions.userId, caller.id), onEvent);
}

function after(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [at, id] = parseInput(cursorSchema, { cursor: cursor.split('_') }).cursor;
  return sql`(${reactions.at}, ${reactions.id}) < (${at}::timestamptz, ${id}::uuid)`;
}

function toPage<Item extends { id: string; at: string }>(items: Item[]): Page<Item> {
  const last = items[PAGE_SIZE - 1];
  return { items, nextCursor: last && `${last.at}_${last.id}` };
}

export async function listReactions(
  db: Db,
  caller: Caller,
  { eventId, cursor }: { eventId?: string; cursor?: string },
): Promise<Page<Reaction>> {
  if (eventId) await requireEventAccess(db, caller, eventId);
  const rows = await db
    .select()
    .from(reactions)
    .where(and(inContext(caller, eventId ?? null), after(cursor)))
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE);
  return toPage(rows);
}

export async function listLikes(
  db: Db,
  caller: Caller,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Like>> {
  const isLike = eq(reactions.kind, 'like');
  const rows = await db
    .select({ id: reactions.id, at: reactions.at, product: productColumns })
    .from(reactions)
    .innerJoin(products, eq(products.id, reactions.productId))
    .where(and(inContext(caller, null), isLike, suitsAge(caller), after(cursor)))
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE);
  return toPage(rows.map((row) => ({ ...row, product: toProduct(row.product, viewer) })));
}

/** Undoing a Super Like takes back the wish that it made, and no other. */
export function undoReaction(db: Db, caller: Caller, id: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    const [undone] = await tx
      .delete(reactions)
      .where(and(eq(reactions.id, id), eq(reactions.userId, caller.id)))
      .returning();
    if (undone?.eventId) {
      // A refusal rolls the deletion back.
      await requireEventAccess(tx, caller, undone.eventId);
    } else if (undone?.kind === 'superlike') {
      const isItsWish = and(eq(wishes.productId, undone.productId), eq(wishes.source, 'superlike'));
      await tx.delete(wishes).where(and(eq(wishes.userId, caller.id), isItsWish));
    }
  });
}

export function forgetPasses(db: Db, caller: Caller, eventId: string | null): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    if (eventId) await requireEventAccess(tx, caller, eventId);
    await tx.delete(reactions).where(and(inContext(caller, eventId), eq(reactions.kind, 'pass')));
  });
}

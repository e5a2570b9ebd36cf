import { and, desc, eq, or, sql, type SQL, type Column } from 'drizzle-orm';

import type {
  GiftToBuy,
  Reservation,
  ReservationInput,
} from '@gift-discovery/domain/api/reservations';

import {
  holdLink,
  membershipToken,
  requireJoined,
  requireOwnList,
  seesSecrets,
} from '../access/access';
import type { Caller } from '../access/caller';
import { type List, type ListInSql, onList } from '../access/list';
import { writeAs } from '../access/write-as';
import { readUser } from '../accounts/profile';
import { suitsAge } from '../catalog/adults-only';
import { productColumns, toProduct } from '../catalog/products';
import type { Viewer } from '../catalog/viewer';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { events } from '../db/schema/events';
import { reservations, suggestions } from '../db/schema/sharing';
import { notFound, Refusal } from '../http/refusal';
import { eventOutline, isListed, userName } from './columns';

type Mark = <Item extends { productId: string }>(
  item: Item,
) => Item & { reservation: Reservation | null };

const { id, bought, productId } = reservations;

function isOffered(list: ListInSql, product: Column): SQL<boolean> {
  return sql`(${isListed(list, product)} or exists (
    select from ${suggestions}
    where ${onList(suggestions, list)} and ${suggestions.productId} = ${product}
  ))`;
}

/** Gives the function that adds to each item of a list its reservation, as the caller may know it. */
export async function reservationMarker(db: Db, caller: Caller, list: List): Promise<Mark> {
  const mine = sql<boolean>`${reservations.userId} = ${caller.id}`;
  const rows = seesSecrets(list, caller)
    ? await db
        .select({ id, name: userName, mine, bought, productId })
        .from(reservations)
        .innerJoin(users, eq(users.id, reservations.userId))
        .where(onList(reservations, list))
    : [];
  const byProduct = new Map(rows.map((row) => [row.productId, row]));
  return (item) => ({ ...item, reservation: byProduct.get(item.productId) ?? null });
}

async function listToReserveOn(tx: Db, caller: Caller, input: ReservationInput): Promise<List> {
  const { token, eventId } = input;
  if (token && !eventId) return requireJoined(await holdLink(tx, caller, token));
  if (eventId && !token) return requireOwnList(tx, caller, eventId);
  throw new Refusal('invalid_input', 'body: needs either a token or an eventId');
}

export function reserve(
  { db, now }: Context,
  caller: Caller,
  input: ReservationInput,
): Promise<Reservation> {
  return writeAs(db, caller, async (tx) => {
    const list = await listToReserveOn(tx, caller, input);
    if (!seesSecrets(list, caller))
      throw new Refusal('invalid_input', 'This is your own wishlist.');

    const isMine = eq(reservations.userId, caller.id);
    // What has left the list can still be marked as bought by its giver.
    const isHeld = sql`exists (
      select from ${reservations}
      where ${onList(reservations, list)} and ${productId} = ${products.id} and ${isMine}
    )`;
    const isReservable = and(or(isOffered(list, products.id), isHeld), suitsAge(caller));
    if (!(await tx.$count(products, and(eq(products.id, input.productId), isReservable)))) {
      throw notFound('product on this list');
    }

    const [held] = await tx
      .insert(reservations)
      .values({
        ownerId: list.ownerId,
        eventId: list.eventId,
        productId: input.productId,
        userId: caller.id,
        bought: input.bought,
        createdAt: now().toISOString(),
      })
      .onConflictDoUpdate({
        target: [reservations.ownerId, reservations.eventId, productId],
        set: { bought: input.bought ?? sql`${bought}` },
        setWhere: isMine,
      })
      .returning({ id, bought });
    if (!held) throw new Refusal('already_reserved', 'Someone else is already getting this.');
    return { ...held, name: await nameOf(tx, caller), mine: true };
  });
}

async function nameOf(db: Db, caller: Caller): Promise<string> {
  return (await readUser(db, caller)).name ?? '';
}

export function release(db: Db, caller: Caller, reservationId: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    const isOwn = and(eq(id, reservationId), eq(reservations.userId, caller.id));
    const [released] = await tx.delete(reservations).where(isOwn).returning({ id });
    if (!released) throw notFound('reservation');
  });
}

/** Once the link has ended, the giver learns nothing more about the list. */
export async function listGiftsToBuy(db: Db, caller: Caller, viewer: Viewer): Promise<GiftToBuy[]> {
  const rows = await db
    .select({
      id,
      bought,
      product: productColumns,
      ownerId: reservations.ownerId,
      ownerName: userName,
      event: eventOutline,
      token: membershipToken(caller.id, reservations),
      offered: isOffered(reservations, productId),
    })
    .from(reservations)
    .innerJoin(products, eq(products.id, productId))
    .innerJoin(users, eq(users.id, reservations.ownerId))
    .leftJoin(events, eq(events.id, reservations.eventId))
    .where(and(eq(reservations.userId, caller.id), suitsAge(caller)))
    .orderBy(desc(reservations.createdAt), id);
  const name = await nameOf(db, caller);

  return rows.map(({ ownerId, offered, ...row }) => {
    const gift = { ...row, name, mine: true, product: toProduct(row.product, viewer) };
    return row.token || ownerId === caller.id
      ? { ...gift, standing: offered ? 'listed' : 'unlisted' }
      : { ...gift, event: null, standing: 'link_ended' };
  });
}

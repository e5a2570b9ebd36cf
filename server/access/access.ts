import { and, eq, getTableColumns, inArray, type Placeholder, sql, type SQL } from 'drizzle-orm';

import { suitsAge } from '../catalog/adults-only';
import { productColumns, type ProductRow } from '../catalog/products';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { events, relations } from '../db/schema/events';
import { invites, members } from '../db/schema/sharing';
import { notFound, Refusal } from '../http/refusal';
import type { Caller } from './caller';
import { type List, type ListInSql, onList } from './list';

// Who may touch what. Rows that only their owner ever sees are found by the caller's id instead.

type Id = string | Placeholder | SQL;

export type EventRow = typeof events.$inferSelect;

export interface LinkAccess extends List {
  token: string;
  role: 'owner' | 'member' | 'visitor';
}

const TOKEN_PATTERN = /^[\w-]+$/;

export class UnknownLink extends Refusal {
  constructor() {
    super('invite_invalid', 'This link is no longer valid.');
  }
}

function endedLink(): Refusal {
  return new Refusal('invite_invalid', 'This link is no longer valid.');
}

/** On a join of `members` and `invites`. */
export const isCurrentMember = sql<boolean>`(not ${members.removed} and not ${invites.revoked})`;

/** True for the event's owner and current members, false for former members, else null. */
export function mayUseEvent(userId: Id, eventId: Id): SQL<boolean | null> {
  return sql`(
    exists (select from ${events} where ${events.id} = ${eventId} and ${events.userId} = ${userId})
    or (
      select bool_or(${isCurrentMember})
      from ${members} join ${invites} on ${invites.token} = ${members.inviteToken}
      where ${members.userId} = ${userId} and ${invites.eventId} = ${eventId}
    )
  )`;
}

export function requireRecentLogin({ settings, now }: Context, caller: Caller): void {
  const seconds = (now().getTime() - Date.parse(caller.authenticatedAt)) / 1000;
  if (seconds >= settings.reauthSeconds) {
    throw new Refusal('reauth_required', 'Enter your password again first.');
  }
}

/** For the event's deck and reactions, which its members share. */
export async function requireEventAccess(
  db: Db,
  caller: Caller,
  eventId: string,
): Promise<EventRow & { isOwner: boolean }> {
  const [row] = await db
    .select({
      event: getTableColumns(events),
      allowed: sql<boolean | null>`${mayUseEvent(caller.id, eventId)}`,
    })
    .from(events)
    .where(eq(events.id, eventId));
  if (row?.allowed) return { ...row.event, isOwner: row.event.userId === caller.id };
  throw row?.allowed === false ? endedLink() : notFound('event');
}

/** The caller's wishlist, or an event that they own. */
export async function requireOwnList(
  db: Db,
  caller: Caller,
  eventId: string | null,
): Promise<List> {
  const isOwn =
    eventId === null ||
    (await db.$count(events, and(eq(events.id, eventId), eq(events.userId, caller.id)))) > 0;
  if (!isOwn) throw notFound('event');
  return { ownerId: caller.id, eventId };
}

/** An active link from which the caller was not removed. A visitor has not joined it yet. */
export async function requireLink(db: Db, caller: Caller, token: string): Promise<LinkAccess> {
  if (!TOKEN_PATTERN.test(token)) throw new UnknownLink();
  const [link] = await db
    .select({
      ownerId: invites.ownerId,
      eventId: invites.eventId,
      revoked: invites.revoked,
      removed: members.removed,
    })
    .from(invites)
    .leftJoin(members, and(eq(members.inviteToken, invites.token), eq(members.userId, caller.id)))
    .where(eq(invites.token, token));
  if (!link) throw new UnknownLink();
  const { ownerId, eventId, revoked, removed } = link;
  if (revoked || removed) throw endedLink();
  const role = ownerId === caller.id ? 'owner' : removed === null ? 'visitor' : 'member';
  return { token, ownerId, eventId, role };
}

/** Like `requireLink`, and until the transaction ends nobody joins, leaves or revokes the link. */
export async function holdLink(tx: Db, caller: Caller, token: string): Promise<LinkAccess> {
  const { ownerId, eventId } = await requireLink(tx, caller, token);
  // Owner, event, link: the order in which a deletion takes them, so that the two cannot deadlock.
  await tx.execute(sql`select from ${users} where ${users.id} = ${ownerId} for key share`);
  if (eventId)
    await tx.execute(sql`select from ${events} where ${events.id} = ${eventId} for key share`);
  await tx.execute(sql`select from ${invites} where ${invites.token} = ${token} for no key update`);
  return requireLink(tx, caller, token);
}

export function requireJoined(link: LinkAccess): LinkAccess {
  if (link.role === 'visitor') throw new Refusal('join_required', 'Join this list first.');
  return link;
}

export async function holdOwnLink(tx: Db, caller: Caller, token: string): Promise<LinkAccess> {
  const link = await holdLink(tx, caller, token);
  if (link.role !== 'owner') throw notFound('link of yours');
  return link;
}

/** The token of the link through which the user now belongs to the list, or null. */
export function membershipToken(userId: Id, list: ListInSql): SQL<string | null> {
  return sql`(
    select ${invites.token}
    from ${members} join ${invites} on ${invites.token} = ${members.inviteToken}
    where ${members.userId} = ${userId} and ${isCurrentMember} and ${onList(invites, list)}
  )`;
}

export async function requireMembership(db: Db, caller: Caller, list: List): Promise<void> {
  const { rows } = await db.execute(sql`select ${membershipToken(caller.id, list)} as token`);
  if (!rows[0]?.token) throw endedLink();
}

/** Withdrawn products count, since lists keep them. */
export async function requireProduct(
  db: Db,
  caller: Caller,
  productId: string,
): Promise<ProductRow> {
  const [product] = await db
    .select(productColumns)
    .from(products)
    .where(and(eq(products.id, productId), suitsAge(caller)));
  if (!product) throw notFound('product');
  return product;
}

export async function requireOwnRelations(db: Db, caller: Caller, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const areOwn = and(eq(relations.userId, caller.id), inArray(relations.id, ids));
  if ((await db.$count(relations, areOwn)) < ids.length) throw notFound('relation');
}

/** A wishlist's owner must learn nothing of reservations and surprises. */
export function seesSecrets(list: List, caller: Caller): boolean {
  return list.eventId !== null || list.ownerId !== caller.id;
}

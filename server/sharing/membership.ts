import { and, desc, eq, not, type SQL } from 'drizzle-orm';

import type { Membership } from '@gift-discovery/domain/api/invites';
import { limits } from '@gift-discovery/domain/limits';

import { holdLink, isCurrentMember } from '../access/access';
import type { Caller } from '../access/caller';
import { onList, targetOf } from '../access/list';
import { writeAs } from '../access/write-as';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { events } from '../db/schema/events';
import { invites, members, reservations } from '../db/schema/sharing';
import { limitReached } from '../http/refusal';
import { recordErasure } from '../privacy/ledger';
import { eventOutline, userName } from './columns';

function stillOn(token: string): SQL | undefined {
  return and(eq(members.inviteToken, token), not(members.removed));
}

/** Most recently joined first. */
export async function listMemberships(db: Db, caller: Caller): Promise<Membership[]> {
  const rows = await db
    .select({
      token: invites.token,
      eventId: invites.eventId,
      ownerName: userName,
      event: eventOutline,
    })
    .from(members)
    .innerJoin(invites, eq(invites.token, members.inviteToken))
    .innerJoin(users, eq(users.id, invites.ownerId))
    .leftJoin(events, eq(events.id, invites.eventId))
    .where(and(eq(members.userId, caller.id), isCurrentMember))
    .orderBy(desc(members.joinedAt), members.id);
  return rows.map((row) => ({ ...row, target: targetOf(row) }));
}

export function joinLink({ db, now }: Context, caller: Caller, token: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    const { role } = await holdLink(tx, caller, token);
    if (role !== 'visitor') return;
    if ((await tx.$count(members, stillOn(token))) >= limits.membersPerLink) {
      throw limitReached(limits.membersPerLink, 'members');
    }
    const joinedAt = now().toISOString();
    await tx.insert(members).values({ inviteToken: token, userId: caller.id, joinedAt });
  });
}

export function leaveLink(context: Context, caller: Caller, token: string): Promise<void> {
  return writeAs(context.db, caller, async (tx) => {
    const { role } = await holdLink(tx, caller, token);
    if (role !== 'member') return;
    await dropMember(tx, token, caller.id, 'departure');
    await recordErasure(context, { kind: 'departure', id: token, userId: caller.id });
  });
}

// The two below check no access, because restoring a backup replays them too.

export async function revokeLink(db: Db, token: string): Promise<void> {
  await db.update(invites).set({ revoked: true }).where(eq(invites.token, token));
}

/** Releases what the member had reserved and not yet bought. A removal bars them from the link. */
export async function dropMember(
  db: Db,
  token: string,
  userId: string,
  how: 'removal' | 'departure',
): Promise<void> {
  const [list] = await db.select().from(invites).where(eq(invites.token, token));
  if (!list) return;
  if (how === 'removal') {
    await db
      .insert(members)
      .values({ inviteToken: token, userId, removed: true })
      .onConflictDoUpdate({
        target: [members.inviteToken, members.userId],
        set: { removed: true },
      });
  } else {
    await db.delete(members).where(and(stillOn(token), eq(members.userId, userId)));
  }
  const isUnbought = and(eq(reservations.userId, userId), not(reservations.bought));
  await db.delete(reservations).where(and(onList(reservations, list), isUnbought));
}

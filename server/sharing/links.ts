import { randomBytes } from 'node:crypto';

import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import type { InviteInput, Link } from '@gift-discovery/domain/api/invites';

import { holdOwnLink, requireOwnList } from '../access/access';
import type { Caller } from '../access/caller';
import { onList, targetOf } from '../access/list';
import { writeAs } from '../access/write-as';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { onlyRow } from '../db/only-row';
import { users } from '../db/schema/accounts';
import { invites, members } from '../db/schema/sharing';
import { notFound, Refusal } from '../http/refusal';
import { recordErasure } from '../privacy/ledger';
import { dropMember, revokeLink } from './membership';

/** 128 bits, in hexadecimal: chat apps trim or format the dashes and underscores of base64url. */
const newToken = (): string => randomBytes(16).toString('hex');

const currentMembers = sql`
  select json_agg(
    json_build_object('id', ${members.id}, 'name', ${users.name}, 'joinedAt', ${members.joinedAt})
    order by ${members.joinedAt}, ${members.id}
  )
  from ${members} join ${users} on ${users.id} = ${members.userId}
  where ${members.inviteToken} = ${invites.token} and not ${members.removed}`;

async function activeLinks(db: Db, origin: string, condition: SQL): Promise<Link[]> {
  const rows = await db
    .select({
      token: invites.token,
      eventId: invites.eventId,
      members: sql<Link['members']>`coalesce((${currentMembers}), '[]')`,
    })
    .from(invites)
    .where(and(not(invites.revoked), condition))
    .orderBy(invites.createdAt, invites.token);
  return rows.map((row) => ({
    ...row,
    url: `${origin}/app/invite/${row.token}`,
    target: targetOf(row),
    members: row.members.map((member) => ({
      ...member,
      joinedAt: new Date(member.joinedAt).toISOString(),
    })),
  }));
}

export function listLinks(db: Db, caller: Caller, origin: string): Promise<Link[]> {
  return activeLinks(db, origin, eq(invites.ownerId, caller.id));
}

/** Gives the list's active link, making one if there is none. */
export function shareList(
  { db, now }: Context,
  caller: Caller,
  origin: string,
  { target, eventId = null }: InviteInput,
): Promise<Link> {
  if (target !== targetOf({ eventId })) {
    throw new Refusal('invalid_input', 'eventId: goes with the target "event", and only with it');
  }
  return writeAs(db, caller, async (tx) => {
    const list = await requireOwnList(tx, caller, eventId);
    await tx
      .insert(invites)
      .values({ ...list, token: newToken(), createdAt: now().toISOString() })
      .onConflictDoNothing();
    return onlyRow(await activeLinks(tx, origin, onList(invites, list)));
  });
}

export function revokeOwnLink(context: Context, caller: Caller, token: string): Promise<void> {
  return writeAs(context.db, caller, async (tx) => {
    await holdOwnLink(tx, caller, token);
    await revokeLink(tx, token);
    await recordErasure(context, { kind: 'link', id: token });
  });
}

export function removeMember(
  context: Context,
  caller: Caller,
  { token, id }: { token: string; id: string },
): Promise<void> {
  return writeAs(context.db, caller, async (tx) => {
    await holdOwnLink(tx, caller, token);
    const [member] = await tx
      .select({ userId: members.userId })
      .from(members)
      .where(and(eq(members.inviteToken, token), eq(members.id, id), not(members.removed)));
    if (!member) throw notFound('member');
    await dropMember(tx, token, member.userId, 'removal');
    await recordErasure(context, { kind: 'removal', id: token, userId: member.userId });
  });
}

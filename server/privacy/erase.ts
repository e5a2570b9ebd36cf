import { and, eq, or, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { events, relations } from '../db/schema/events';
import { favorites, reactions, wishes } from '../db/schema/lists';
import { invites, members, reservations, suggestions } from '../db/schema/sharing';
import { recordErasure } from './ledger';

/** All that a user made, and what others added to their lists. The rest goes by cascade. */
export async function deleteRowsOf(db: Db, userId: string): Promise<void> {
  for (const table of [events, relations, reactions, wishes]) {
    await db.delete(table).where(eq(table.userId, userId));
  }
  await db.delete(invites).where(eq(invites.ownerId, userId));
  for (const table of [suggestions, reservations]) {
    await db.delete(table).where(or(eq(table.userId, userId), eq(table.ownerId, userId)));
  }
  // After suggestions: the order in which deleting a friend's event takes them.
  await db.delete(favorites).where(eq(favorites.userId, userId));
  // A removal is the list owner's decision, which deleting one's data must not lift.
  await db.delete(members).where(and(eq(members.userId, userId), eq(members.removed, false)));
}

/** One at a time: two friends delete each other's rows in opposite orders, and would deadlock. */
function erasing({ db }: Context, erase: (tx: Db) => Promise<void>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('erasure'))`);
    await erase(tx);
  });
}

export function eraseData(context: Context, userId: string): Promise<void> {
  return erasing(context, async (tx) => {
    // First, since every write locks this row: those under way finish, and later ones are refused.
    const [user] = await tx
      .update(users)
      .set({ dataEpoch: sql`${users.dataEpoch} + 1` })
      .where(eq(users.id, userId))
      .returning({ dataEpoch: users.dataEpoch });
    if (!user) return;
    await deleteRowsOf(tx, userId);
    await recordErasure(context, { kind: 'data', id: userId, dataEpoch: user.dataEpoch });
  });
}

export function eraseAccount(context: Context, userId: string): Promise<void> {
  return erasing(context, async (tx) => {
    await tx.delete(users).where(eq(users.id, userId));
    await recordErasure(context, { kind: 'account', id: userId });
  });
}

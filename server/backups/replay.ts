import { and, eq, lt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { events, relations } from '../db/schema/events';
import { invites } from '../db/schema/sharing';
import { deleteRowsOf } from '../privacy/erase';
import type { LedgerEntry } from '../privacy/ledger';
import { dropMember, revokeLink } from '../sharing/membership';

/** Maps each digest that names a stored row to that row's id. */
async function resolveDigests(db: Db, entries: LedgerEntry[]): Promise<Map<string, string>> {
  const digests = entries.flatMap(({ id, userId }) => (userId ? [id, userId] : [id]));
  const ids = new Map<string, string>();
  for (const column of [users.id, events.id, relations.id, invites.token] as PgColumn[]) {
    const digest = sql<string>`encode(sha256(convert_to(${column}::text, 'UTF8')), 'hex')`;
    const rows = await db
      .select({ digest, id: sql<string>`${column}` })
      .from(column.table)
      .where(sql`${digest} = any(${sql.param(digests)})`);
    for (const row of rows) ids.set(row.digest, row.id);
  }
  return ids;
}

async function eraseDataAgain(db: Db, userId: string, dataEpoch: number): Promise<void> {
  const behind = await db
    .update(users)
    .set({ dataEpoch })
    .where(and(eq(users.id, userId), lt(users.dataEpoch, dataEpoch)))
    .returning({ id: users.id });
  if (behind.length > 0) await deleteRowsOf(db, userId);
}

/** Applies deletions and revocations again. One that the data already reflects changes nothing. */
export async function replayLedger(db: Db, entries: LedgerEntry[]): Promise<void> {
  const ids = await resolveDigests(db, entries);
  for (const { kind, dataEpoch = 0, ...hashed } of entries) {
    const id = ids.get(hashed.id);
    const userId = ids.get(hashed.userId ?? '');
    if (!id) continue;
    switch (kind) {
      case 'account':
      case 'event':
      case 'relation': {
        const table = { account: users, event: events, relation: relations }[kind];
        await db.delete(table).where(eq(table.id, id));
        break;
      }
      case 'data':
        await eraseDataAgain(db, id, dataEpoch);
        break;
      case 'link':
        await revokeLink(db, id);
        break;
      case 'removal':
      case 'departure':
        if (userId) await dropMember(db, id, userId, kind);
    }
  }
}

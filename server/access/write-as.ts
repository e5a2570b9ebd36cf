import { and, eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';
import type { Caller } from './caller';

export function staleData(): Refusal {
  return new Refusal('stale_data', 'Your data was deleted after this change was made.');
}

/**
 * Runs a write in a transaction that holds the caller's row. One user's writes thus take turns,
 * which makes limits exact, and none can slip past "Delete my data", which takes the same row.
 */
export function writeAs<Result>(
  db: Db,
  caller: Caller,
  write: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [held] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, caller.id), eq(users.dataEpoch, caller.dataEpoch)))
      .for('no key update');
    if (!held) throw staleData();
    return write(tx);
  });
}

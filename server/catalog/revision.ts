import { sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { catalogRevision } from '../db/schema/catalog';

/** Call this in the transaction that changes products: running servers reload when it commits. */
export async function raiseRevision(db: Db): Promise<void> {
  await db
    .insert(catalogRevision)
    .values({ revision: 1 })
    .onConflictDoUpdate({
      target: catalogRevision.only,
      set: { revision: sql`${catalogRevision.revision} + 1` },
    });
}

export async function readRevision(db: Db): Promise<number> {
  const [row] = await db.select().from(catalogRevision);
  return row?.revision ?? 0;
}

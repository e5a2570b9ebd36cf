import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { dailyJobs } from '../db/schema/jobs';

/** After this long, a job that is not done has failed or lost its process, and is tried again. */
const CLAIM_MS = 2 * 60 * 60 * 1000;

export async function onceADay(
  { db, now }: Context,
  name: string,
  job: () => Promise<unknown>,
): Promise<void> {
  const claimedAt = now().toISOString();
  const today = claimedAt.slice(0, 10);
  const lapsedBefore = new Date(now().getTime() - CLAIM_MS).toISOString();
  const claims = await db
    .insert(dailyJobs)
    .values({ name, claimedAt })
    .onConflictDoUpdate({
      target: dailyJobs.name,
      set: { claimedAt },
      setWhere: sql`${dailyJobs.doneOn} is distinct from ${today} and ${dailyJobs.claimedAt} < ${lapsedBefore}`,
    })
    .returning();
  if (claims.length === 0) return;
  await job();
  await db.update(dailyJobs).set({ doneOn: today }).where(eq(dailyJobs.name, name));
}

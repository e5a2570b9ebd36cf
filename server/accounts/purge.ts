import { millisecondsInWeek } from 'date-fns/constants';
import { and, isNull, lte } from 'drizzle-orm';

import type { Context } from '../context';
import { logins, rateLimits, resetCodes, users } from '../db/schema/accounts';
import { LOGIN_IDLE_MS } from './logins';

/** Deletes lapsed logins, codes and counts, and accounts that never got a profile. */
export async function purgeExpired({ db, now }: Context): Promise<void> {
  const ago = (ms: number): string => new Date(now().getTime() - ms).toISOString();
  await db.delete(logins).where(lte(logins.lastUsedAt, ago(LOGIN_IDLE_MS)));
  await db.delete(resetCodes).where(lte(resetCodes.expiresAt, ago(0)));
  await db.delete(rateLimits).where(lte(rateLimits.resetsAt, ago(0)));
  await db
    .delete(users)
    .where(and(isNull(users.name), lte(users.createdAt, ago(millisecondsInWeek))));
}

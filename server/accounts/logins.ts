import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import type { SignedIn } from '@gift-discovery/domain/api/accounts';

import type { Db } from '../db/database';
import { logins, type users } from '../db/schema/accounts';
import { signToken } from './tokens';

export const LOGIN_IDLE_MS = 90 * millisecondsInDay;

export async function startLogin(
  db: Db,
  user: typeof users.$inferSelect,
  now: Date,
): Promise<SignedIn> {
  const id = randomUUID();
  const at = now.toISOString();
  await db.insert(logins).values({ id, userId: user.id, authenticatedAt: at, lastUsedAt: at });
  return { token: await signToken(db, id), user };
}

export async function renewLogin(db: Db, loginId: string, now: Date): Promise<void> {
  await db.update(logins).set({ authenticatedAt: now.toISOString() }).where(eq(logins.id, loginId));
}

export async function endLogin(db: Db, loginId: string): Promise<void> {
  await db.delete(logins).where(eq(logins.id, loginId));
}

export function hasLapsed(lastUsedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(lastUsedAt) >= LOGIN_IDLE_MS;
}

/** Writes once a day at most, so that reads stay reads. */
export async function noteUse(
  db: Db,
  login: { loginId: string; lastUsedAt: string },
  now: Date,
): Promise<void> {
  if (now.getTime() - Date.parse(login.lastUsedAt) < millisecondsInDay) return;
  await db
    .update(logins)
    .set({ lastUsedAt: now.toISOString() })
    .where(eq(logins.id, login.loginId));
}

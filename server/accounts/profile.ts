import { eq } from 'drizzle-orm';

import { ageOn, MINIMUM_AGE } from '@gift-discovery/domain/age';
import type { Profile } from '@gift-discovery/domain/api/accounts';
import type { Day } from '@gift-discovery/domain/days';

import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';

type UserRow = typeof users.$inferSelect;

/** Sweden writes dates as YYYY-MM-DD. */
const parisCalendar = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Paris' });

/** The day in France and Belgium, wherever the server runs. */
export function dayInParis(instant: Date): Day {
  return parisCalendar.format(instant);
}

function stillThere([user]: UserRow[]): UserRow {
  if (!user) throw new Refusal('token_invalid', 'This account no longer exists.');
  return user;
}

export async function readUser(db: Db, { id }: { id: string }): Promise<UserRow> {
  return stillThere(await db.select().from(users).where(eq(users.id, id)));
}

export async function saveProfile(
  { db, now }: Context,
  userId: string,
  profile: Profile,
): Promise<UserRow> {
  if (ageOn(profile.birthDate, dayInParis(now())) < MINIMUM_AGE) {
    throw new Refusal('too_young', `You must be at least ${MINIMUM_AGE} years old.`);
  }
  return stillThere(await db.update(users).set(profile).where(eq(users.id, userId)).returning());
}

import { eq, sql } from 'drizzle-orm';

import { ADULT_AGE, ageOn } from '@gift-discovery/domain/age';
import type { Country } from '@gift-discovery/domain/vocabulary';

import { hasLapsed, noteUse } from '../accounts/logins';
import { dayInParis } from '../accounts/profile';
import { tokenReader } from '../accounts/tokens';
import type { Context } from '../context';
import { logins, users } from '../db/schema/accounts';
import { together } from '../db/together';

/** Who is asking. `country` and `adult` mean something only where `hasProfile` is true. */
export interface Caller {
  id: string;
  loginId: string;
  hasProfile: boolean;
  country: Country;
  adult: boolean;
  dataEpoch: number;
  authenticatedAt: string;
  lastUsedAt: string;
}

type Identify = (token: string) => Promise<Caller | undefined>;

/** The login's row is read on every request, so that deleting it ends the token at once. */
export async function identifier({ db, now }: Context): Promise<Identify> {
  const readLoginId = await tokenReader(db);
  const findLogins = db
    .select({
      id: users.id,
      loginId: logins.id,
      country: users.country,
      birthDate: users.birthDate,
      dataEpoch: users.dataEpoch,
      authenticatedAt: logins.authenticatedAt,
      lastUsedAt: logins.lastUsedAt,
    })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    // The subquery hides the array's length, so that Postgres keeps one plan for all lengths.
    .where(sql`${logins.id} = any((select ${sql.placeholder('loginIds')}::uuid[])::uuid[])`)
    .prepare('find_logins');

  const findCaller = together(async (loginIds: readonly string[]) => {
    const rows = await findLogins.execute({ loginIds });
    const today = dayInParis(now());
    const callers = new Map<string, Caller>();
    for (const { country, birthDate, ...login } of rows) {
      callers.set(login.loginId, {
        ...login,
        hasProfile: birthDate !== null,
        country: country ?? 'FR',
        adult: birthDate !== null && ageOn(birthDate, today) >= ADULT_AGE,
      });
    }
    return loginIds.map((loginId) => callers.get(loginId));
  });

  return async (token) => {
    const loginId = await readLoginId(token);
    const caller = loginId ? await findCaller(loginId) : undefined;
    if (!caller || hasLapsed(caller.lastUsedAt, now())) return undefined;
    // Outside the shared statement, since this write can wait on a deletion, or fail.
    await noteUse(db, caller, now());
    return caller;
  };
}

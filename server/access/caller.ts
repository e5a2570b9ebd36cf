import { eq, sql } from 'drizzle-orm';

import { ADULT_AGE, ageOn } from '@gift-discovery/domain/age';
import type { Country } from '@gift-discovery/domain/vocabulary';

import { hasLapsed, noteUse } from '../accounts/logins';
import { dayInParis } from '../accounts/profile';
import { tokenReader } from '../accounts/tokens';
import type { Context } from '../context';
import { logins, users } from '../db/schema/accounts';

/** Who is asking. `country` and `adult` mean something only where `hasProfile` is true. */
export interface Caller {
  id: string;
  loginId: string;
  hasProfile: boolean;
  country: Country;
  adult: boolean;
  dataEpoch: number;
  authenticatedAt: string;
}

type Identify = (token: string) => Promise<Caller | undefined>;

/** The login's row is read on every request, so that deleting it ends the token at once. */
export async function identifier(context: Context): Promise<Identify> {
  const readLoginId = await tokenReader(context.db);
  const findLogin = context.db
    .select({
      id: users.id,
      country: users.country,
      birthDate: users.birthDate,
      dataEpoch: users.dataEpoch,
      authenticatedAt: logins.authenticatedAt,
      lastUsedAt: logins.lastUsedAt,
    })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(eq(logins.id, sql.placeholder('loginId')))
    .prepare('find_login');

  return async (token) => {
    const loginId = await readLoginId(token);
    if (!loginId) return undefined;
    const [login] = await findLogin.execute({ loginId });
    const now = context.now();
    if (!login || hasLapsed(login.lastUsedAt, now)) return undefined;
    await noteUse(context.db, { id: loginId, lastUsedAt: login.lastUsedAt }, now);

    const { id, country, birthDate, dataEpoch, authenticatedAt } = login;
    return {
      id,
      loginId,
      hasProfile: birthDate !== null,
      country: country ?? 'FR',
      adult: birthDate !== null && ageOn(birthDate, dayInParis(now)) >= ADULT_AGE,
      dataEpoch,
      authenticatedAt,
    };
  };
}

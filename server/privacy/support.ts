import { eq } from 'drizzle-orm';

import { emailSchema, profileSchema } from '@gift-discovery/domain/api/accounts';
import { idSchema } from '@gift-discovery/domain/api/fields';

import { saveProfile } from '../accounts/profile';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { parseInput } from '../http/schemas';
import { OperatorError } from '../operator-error';

export type Account = typeof users.$inferSelect;
export type Corrections = Partial<
  Record<'email' | 'name' | 'country' | 'gender' | 'birthDate', string>
>;

export async function findAccount(db: Db, emailOrId: string): Promise<Account> {
  const id = idSchema.safeParse(emailOrId).data;
  const match = id
    ? eq(users.id, id)
    : eq(users.email, parseInput(emailSchema, emailOrId, 'email'));
  const [account] = await db.select().from(users).where(match);
  if (!account) throw new OperatorError(`There is no account for ${emailOrId}.`);
  return account;
}

/** The same rules apply as when users edit their own profile. */
export async function correctAccount(
  context: Context,
  account: Account,
  { email, ...profile }: Corrections,
): Promise<void> {
  const correctsProfile = Object.keys(profile).length > 0;
  if (!email && !correctsProfile) throw new OperatorError('Name at least one field to correct.');

  await context.db.transaction(async (db) => {
    if (correctsProfile) {
      const merged = { ...account, gender: account.gender ?? undefined, ...profile };
      await saveProfile({ ...context, db }, account.id, parseInput(profileSchema, merged));
    }
    if (!email) return;
    const address = parseInput(emailSchema, email, 'email');
    if (address !== account.email && (await db.$count(users, eq(users.email, address))) > 0) {
      throw new OperatorError(`Another account has the email ${address}.`);
    }
    await db.update(users).set({ email: address }).where(eq(users.id, account.id));
  });
}

import { and, eq, ne } from 'drizzle-orm';

import type { Credentials, PasswordChange, SignedIn } from '@gift-discovery/domain/api/accounts';

import type { Caller } from '../access/caller';
import { countAttempt, networkOf } from '../access/rate-limits';
import type { Context } from '../context';
import { logins, resetCodes, users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';
import { renewLogin, startLogin } from './logins';
import {
  hashSecret,
  requireRightGuess,
  requireStrongPassword,
  wrongCredentials,
} from './passwords';
import { readUser } from './profile';

export async function signUp(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  requireStrongPassword(password);
  await countAttempt(context, ['signUpByAddress', networkOf(address)]);
  const passwordHash = await hashSecret(password);
  const now = context.now();
  return context.db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, createdAt: now.toISOString() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal('email_taken', 'An account with this email already exists.');
    return startLogin(tx, user, now);
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const [known] = await context.db.select().from(users).where(eq(users.email, email));
  await requireRightGuess(context, { email, address, secret: password }, known?.passwordHash);
  return context.db.transaction(async (tx) => {
    // The password may have changed while it was being checked.
    const [user] = await tx.select().from(users).where(eq(users.email, email)).for('share');
    if (!user || user.passwordHash !== known?.passwordHash) throw wrongCredentials();
    return startLogin(tx, user, context.now());
  });
}

export async function reauthenticate(
  context: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  const { email, passwordHash } = await readUser(context.db, caller);
  await requireRightGuess(context, { email, address, secret: password }, passwordHash);
  await renewLogin(context.db, caller.loginId, context.now());
}

/** Ends the user's other logins. */
export async function changePassword(
  context: Context,
  caller: Caller,
  { password, newPassword }: PasswordChange,
  address: string,
): Promise<void> {
  requireStrongPassword(newPassword);
  await reauthenticate(context, caller, password, address);
  const passwordHash = await hashSecret(newPassword);
  await context.db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, caller.id));
    await tx.delete(resetCodes).where(eq(resetCodes.userId, caller.id));
    await tx.delete(logins).where(and(eq(logins.userId, caller.id), ne(logins.id, caller.loginId)));
  });
}

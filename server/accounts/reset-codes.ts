import { randomInt } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { and, eq, gt } from 'drizzle-orm';

import type { PasswordReset, SignedIn } from '@gift-discovery/domain/api/accounts';

import type { Context } from '../context';
import { logins, resetCodes, users } from '../db/schema/accounts';
import { startLogin } from './logins';
import {
  hashSecret,
  requireRightGuess,
  requireStrongPassword,
  wrongCredentials,
} from './passwords';

/** Without the characters that readers confuse: I, L, O, 0 and 1. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const HOURS_VALID = 2;

function randomGroup(): string {
  return Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** Case, spaces and dashes do not matter. */
const bare = (code: string): string => code.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** Replaces the user's earlier code, if any. */
export async function issueResetCode(
  { db, now }: Context,
  userId: string,
): Promise<{ code: string; expiresAt: string }> {
  const code = Array.from({ length: 3 }, randomGroup).join('-');
  const expiresAt = addHours(now(), HOURS_VALID).toISOString();
  const issued = { codeHash: await hashSecret(bare(code)), expiresAt };
  await db
    .insert(resetCodes)
    .values({ userId, ...issued })
    .onConflictDoUpdate({ target: resetCodes.userId, set: issued });
  return { code, expiresAt };
}

/** Spends the code, ends every login and starts a new one. */
export async function resetPassword(
  context: Context,
  { email, code, newPassword }: PasswordReset,
  address: string,
): Promise<SignedIn> {
  requireStrongPassword(newPassword);
  const [issued] = await context.db
    .select({ userId: resetCodes.userId, codeHash: resetCodes.codeHash })
    .from(resetCodes)
    .innerJoin(users, eq(users.id, resetCodes.userId))
    .where(and(eq(users.email, email), gt(resetCodes.expiresAt, context.now().toISOString())));
  await requireRightGuess(context, { email, address, secret: bare(code) }, issued?.codeHash);
  if (!issued) throw wrongCredentials();

  const { userId, codeHash } = issued;
  const passwordHash = await hashSecret(newPassword);
  return context.db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, userId))
      .returning();
    const [spent] = await tx
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)))
      .returning();
    if (!user || !spent) throw wrongCredentials();
    await tx.delete(logins).where(eq(logins.userId, userId));
    return startLogin(tx, user, context.now());
  });
}

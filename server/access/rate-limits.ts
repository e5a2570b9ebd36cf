import { createHmac } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import { serverSecret } from '../accounts/secrets';
import type { Context } from '../context';
import { onlyRow } from '../db/only-row';
import { rateLimits } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';

const WINDOW_MS = 15 * 60_000;

/** Attempts in one window. */
const allowances = {
  guessByAccountAndAddress: 10,
  guessByAddress: 50,
  guessByAccount: 200,
  signUpByAddress: 20,
  unknownLinkByAddress: 30,
} as const;

export type Counter = [allowance: keyof typeof allowances, ...subject: string[]];

/** One IPv6 subscriber holds a whole /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

async function keyOf({ db }: Context, counter: Counter): Promise<string> {
  const secret = await serverSecret(db, 'rate_limits');
  return createHmac('sha256', secret).update(JSON.stringify(counter)).digest('base64url');
}

/** Counts in the database, so that the limit holds across server processes. */
export async function countAttempt(context: Context, counter: Counter): Promise<void> {
  const now = context.now();
  const nextReset = new Date(now.getTime() + WINDOW_MS).toISOString();
  const isRunning = gt(rateLimits.resetsAt, now.toISOString());
  const tally = await context.db
    .insert(rateLimits)
    .values({ key: await keyOf(context, counter), attempts: 1, resetsAt: nextReset })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        attempts: sql`case when ${isRunning} then ${rateLimits.attempts} + 1 else 1 end`,
        resetsAt: sql`case when ${isRunning} then ${rateLimits.resetsAt} else ${nextReset} end`,
      },
    })
    .returning()
    .then(onlyRow);
  const allowed = Math.ceil(allowances[counter[0]] * context.settings.rateLimitScale);
  if (tally.attempts <= allowed) return;
  const seconds = Math.ceil((Date.parse(tally.resetsAt) - now.getTime()) / 1000);
  throw new Refusal('rate_limited', 'Too many attempts. Try again later.', seconds);
}

export async function forgiveAttempt(context: Context, counter: Counter): Promise<void> {
  await context.db
    .update(rateLimits)
    .set({ attempts: sql`${rateLimits.attempts} - 1` })
    .where(and(eq(rateLimits.key, await keyOf(context, counter)), gt(rateLimits.attempts, 0)));
}

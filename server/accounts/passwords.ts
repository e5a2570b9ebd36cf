import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { countAttempt, type Counter, forgiveAttempt, networkOf } from '../access/rate-limits';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';

const commonPasswords = new Set(dictionary['passwords-common']);

let decoyHash: Promise<string> | undefined;

export interface Guess {
  email: string;
  address: string;
  secret: string;
}

/** Keyboards encode an accented letter in different ways. */
const normalized = (secret: string): string => secret.normalize('NFKC');

/** The library's defaults are Argon2id with OWASP's costs. */
export function hashSecret(secret: string): Promise<string> {
  return hash(normalized(secret));
}

export function requireStrongPassword(password: string): void {
  const isOneCharacterRepeated = new Set(password).size === 1;
  if (isOneCharacterRepeated || commonPasswords.has(normalized(password).toLowerCase())) {
    throw new Refusal('weak_password', 'This password is too common. Choose another.');
  }
}

export function wrongCredentials(): Refusal {
  return new Refusal('invalid_credentials', 'The email, password or code is wrong.');
}

/**
 * Checks a password or a reset code, and takes as long when there is no hash to check against.
 * A guess is counted before it is checked, so that parallel guesses cannot outrun the limit.
 */
export async function requireRightGuess(
  context: Context,
  { email, address, secret }: Guess,
  storedHash: string | undefined,
): Promise<void> {
  const network = networkOf(address);
  // The narrowest comes first: an address that is refused adds nothing to the account's count.
  const counters: Counter[] = [
    ['guessByAccountAndAddress', email, network],
    ['guessByAddress', network],
    ['guessByAccount', email],
  ];
  for (const counter of counters) await countAttempt(context, counter);

  const expected = storedHash ?? (await (decoyHash ??= hashSecret(randomUUID())));
  if (!(await verify(expected, normalized(secret)))) throw wrongCredentials();
  for (const counter of counters) await forgiveAttempt(context, counter);
}

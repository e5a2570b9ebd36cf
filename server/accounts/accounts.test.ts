import { randomUUID } from 'node:crypto';

import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { logins, rateLimits, resetCodes, users } from '../db/schema/accounts';
import { Client } from '../testing/client';
import { useTestServer } from '../testing/server';
import { PASSWORD } from '../testing/test-server';
import { purgeExpired } from './purge';
import { issueResetCode } from './reset-codes';

const server = useTestServer();
const NEW_PASSWORD = 'walnut harbour 12 kite';
const profile = { name: 'Noor', country: 'BE', birthDate: '1990-04-12' };

const newEmail = () => `${randomUUID()}@example.org`;
const signUp = (email: string, password = PASSWORD) =>
  server.client().outcome('POST', '/auth/signup', { email, password });
const signIn = (email: string, password = PASSWORD) =>
  server.client().send('POST', '/auth/signin', { email, password });
const secondDevice = async (email: string) => server.client((await signIn(email)).body.token);

describe('signing up and in', () => {
  test('an email is trimmed and compared without regard to case', async () => {
    expect(await signUp('  Marie@Example.org ')).toBe('ok');
    expect(await signUp('marie@example.ORG')).toBe('email_taken');
    expect((await signIn('MARIE@example.org ')).body.user).toEqual({
      id: expect.any(String),
      email: 'marie@example.org',
      name: null,
      country: null,
      gender: null,
      birthDate: null,
      dataEpoch: 0,
      createdAt: expect.any(String),
    });
  });

  test('an unknown email and a wrong password get the same answer', async () => {
    const { email } = await server.newUser();
    const [unknown, wrong] = [await signIn(newEmail()), await signIn(email, NEW_PASSWORD)];
    expect([unknown.status, unknown.body.code]).toEqual([401, 'invalid_credentials']);
    expect([wrong.status, wrong.body]).toEqual([unknown.status, unknown.body]);
  });

  test.each([
    ['k3#vq9z', 'invalid_input'],
    ['k3#vq9zt', 'ok'],
    ['ab'.repeat(64), 'ok'],
    [`${'ab'.repeat(64)}c`, 'invalid_input'],
    ['Password1', 'weak_password'],
    ['azertyuiop', 'weak_password'],
    ['12345678', 'weak_password'],
    ['        ', 'weak_password'],
  ])('the password "%s" is %s', async (password, outcome) => {
    expect(await signUp(newEmail(), password)).toBe(outcome);
  });

  test('a password is stored as Argon2id, however its accents were typed', async () => {
    const email = newEmail();
    await signUp(email, 'théière en fonte'.normalize('NFD'));
    const [user] = await server.context.db.select().from(users).where(eq(users.email, email));
    expect(user?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect((await signIn(email, 'théière en fonte'.normalize('NFC'))).status).toBe(200);
  });
});

describe('a token', () => {
  test('ends at sign-out, and other devices stay signed in', async () => {
    const user = await server.newUser();
    const other = await secondDevice(user.email);
    expect((await user.send('POST', '/auth/signout')).status).toBe(204);
    expect(await user.outcome('GET', '/me')).toBe('token_invalid');
    expect(await other.outcome('GET', '/me')).toBe('ok');
  });

  test('is refused without its own signature', async () => {
    const [mine, theirs] = [await server.newUser(), await server.newUser()];
    const unsigned = String(theirs.token).replace(/[^.]+$/, '');
    for (const token of [unsigned, unsigned + String(mine.token).split('.')[2], 'nonsense']) {
      expect(await server.client(token).outcome('GET', '/me')).toBe('token_invalid');
    }
  });

  test('lapses after 90 idle days, and not while it is used', async () => {
    const [idle, active] = [await server.newUser(), await server.newUser()];
    server.clock.advance(89 * DAY);
    await active.ok('GET', '/me');
    server.clock.advance(2 * DAY);
    expect(await idle.outcome('GET', '/me')).toBe('token_invalid');
    expect(await active.outcome('GET', '/me')).toBe('ok');
  });
});

describe('the profile', () => {
  test('has a name of 1 to 40 characters, and an undisclosed gender by default', async () => {
    const user = await server.newUser(null);
    for (const name of ['  ', '\u200b', 'n'.repeat(41), 'a\0b']) {
      expect(await user.outcome('PUT', '/me', { ...profile, name })).toBe('invalid_input');
    }
    await user.ok('PUT', '/me', profile);
    expect(await user.ok('GET', '/me')).toMatchObject({ ...profile, gender: 'undisclosed' });
  });

  test('is refused until the thirteenth birthday begins in France', async () => {
    server.clock.set('2029-02-28T22:59:00Z');
    const user = await server.newUser(null);
    const leapling = { ...profile, birthDate: '2016-02-29' };
    expect(await user.outcome('PUT', '/me', leapling)).toBe('too_young');
    server.clock.advance(MINUTE);
    expect(await user.outcome('PUT', '/me', leapling)).toBe('ok');
  });
});

describe('a new password', () => {
  test('needs the old one, and ends the other logins', async () => {
    const user = await server.newUser();
    const other = await secondDevice(user.email);
    const change = (password: string, newPassword: string) =>
      user.outcome('PUT', '/me/password', { password, newPassword });

    expect(await change('not the password', NEW_PASSWORD)).toBe('invalid_credentials');
    expect(await change(PASSWORD, 'password123')).toBe('weak_password');
    expect(await other.outcome('GET', '/me')).toBe('ok');
    expect(await change(PASSWORD, NEW_PASSWORD)).toBe('ok');
    expect(await other.outcome('GET', '/me')).toBe('token_invalid');
    expect(await user.outcome('GET', '/me')).toBe('ok');
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  const reset = (email: string, code: string) =>
    server.client().outcome('POST', '/auth/reset', { email, code, newPassword: NEW_PASSWORD });

  test('can be set once with a reset code, as loosely as people type it', async () => {
    const [user, stranger] = [await server.newUser(), await server.newUser()];
    const { code } = await issueResetCode(server.context, user.id);
    expect(await reset(stranger.email, code)).toBe('invalid_credentials');
    expect(await reset(user.email, 'AAAA-AAAA-AAAA')).toBe('invalid_credentials');

    const typed = code.toLowerCase().replaceAll('-', ' ');
    const outcomes = await Promise.all([reset(user.email, typed), reset(user.email, typed)]);
    expect(outcomes.sort()).toEqual(['invalid_credentials', 'ok']);
    expect(await user.outcome('GET', '/me')).toBe('token_invalid');
    expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('cannot be set with an expired code', async () => {
    const user = await server.newUser();
    const { code, expiresAt } = await issueResetCode(server.context, user.id);
    server.clock.set(expiresAt);
    expect(await reset(user.email, code)).toBe('invalid_credentials');
  });
});

describe('rate limits', () => {
  /** Requests go in turn to two apps that share only the database. */
  async function twoProcesses(rateLimitScale: number) {
    const start = () => server.startPeer({ rateLimitScale });
    const apps = [await start(), await start()] as const;
    let turn = 0;
    return (address: string, token?: string) =>
      new Client(apps[turn++ % 2 ? 0 : 1], token, address);
  }

  test('ten wrong passwords lock one address out of one account for 15 minutes', async () => {
    const from = await twoProcesses(1);
    const { email } = await server.newUser();
    const attempt = (address: string, password: string) =>
      from(address).send('POST', '/auth/signin', { email, password });

    expect((await attempt('192.0.2.1', PASSWORD)).status).toBe(200);
    const guesses = Array.from({ length: 14 }, () => attempt('192.0.2.1', 'a wrong guess'));
    const statuses = (await Promise.all(guesses)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);

    const locked = await attempt('192.0.2.1', PASSWORD);
    expect(locked.body.code).toBe('rate_limited');
    expect(Number(locked.headers['retry-after'])).toBeGreaterThan(0);
    expect((await attempt('192.0.2.2', PASSWORD)).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect((await attempt('192.0.2.1', PASSWORD)).status).toBe(200);
  });

  test('an address alone and an account alone have looser limits', async () => {
    const from = await twoProcesses(0.02);
    const guess = (address: string, email: string) =>
      from(address).outcome('POST', '/auth/signin', { email, password: 'a wrong guess' });

    expect(await guess('2001:db8::1', newEmail())).toBe('invalid_credentials');
    expect(await guess('2001:db8::2', newEmail())).toBe('rate_limited');

    const email = newEmail();
    for (const host of [11, 12, 13, 14]) {
      expect(await guess(`192.0.2.${host}`, email)).toBe('invalid_credentials');
    }
    expect(await guess('192.0.2.15', email)).toBe('rate_limited');
  });

  test('sign-ups are limited per address', async () => {
    const from = await twoProcesses(0.05);
    const register = (address: string) =>
      from(address).outcome('POST', '/auth/signup', { email: newEmail(), password: PASSWORD });
    expect(await register('192.0.2.21')).toBe('ok');
    expect(await register('192.0.2.21')).toBe('rate_limited');
    expect(await register('192.0.2.22')).toBe('ok');
  });

  test('look-ups of unknown links are limited per address, and good links still open', async () => {
    const from = await twoProcesses(0.05);
    const user = await server.newUser();
    const token = await user.share(null);
    const call = (method: 'GET' | 'POST', url: string) =>
      from('192.0.2.31', user.token).outcome(method, url);
    expect(await call('GET', '/invites/unknown')).toBe('invite_invalid');
    expect(await call('POST', '/invites/unknown/join')).toBe('invite_invalid');
    expect(await call('POST', '/invites/unknown/join')).toBe('rate_limited');
    expect(await call('GET', `/invites/${token}`)).toBe('ok');
  });
});

test('the purge takes what has expired, and accounts without a profile after 7 days', async () => {
  const { db } = server.context;
  server.clock.set('2040-01-01T12:00:00Z');
  const [unfinished, finished] = [await server.newUser(null), await server.newUser()];
  await issueResetCode(server.context, finished.id);
  const exists = async ({ id }: { id: string }) => (await db.$count(users, eq(users.id, id))) > 0;

  server.clock.advance(6 * DAY);
  await purgeExpired(server.context);
  expect(await exists(unfinished)).toBe(true);
  expect(await Promise.all([logins, resetCodes, rateLimits].map((t) => db.$count(t)))).toEqual([
    2, 0, 0,
  ]);

  server.clock.advance(DAY);
  await purgeExpired(server.context);
  expect([await exists(unfinished), await exists(finished)]).toEqual([false, true]);
});

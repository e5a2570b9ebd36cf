import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { describe, expect, test } from 'vitest';

import { limits } from '@gift-discovery/domain/limits';

import { freePort } from '../../scripts/support/ports';
import { Client } from '../testing/client';
import { useTestServer } from '../testing/server';

let nextFault: () => Promise<unknown>;
const server = useTestServer({
  prepare: (app) => {
    app.get('/undeclared', () => 'open');
    app.get('/faulty', { config: { admits: 'anyone' } }, () => nextFault());
  },
});
const json = { 'content-type': 'application/json' };

test('a route that declares nothing is closed', async () => {
  expect(await server.client().outcome('GET', '/undeclared')).toBe('token_invalid');
});

describe('a request', () => {
  test.each([
    ['broken JSON', '{"name": ', json, 400, 'invalid_input'],
    ['a poisoned prototype', '{"__proto__": {"name": "Lou"}}', json, 400, 'invalid_input'],
    [
      'a form',
      'name=Lou',
      { 'content-type': 'application/x-www-form-urlencoded' },
      400,
      'invalid_input',
    ],
    ['a nonsense content type', '{}', { 'content-type': '???' }, 400, 'invalid_input'],
    ['too large a body', { name: 'n'.repeat(limits.bodyBytes) }, json, 413, 'too_large'],
    ['a nonsense data epoch', {}, { 'x-data-epoch': 'soon' }, 409, 'stale_data'],
  ])('with %s is refused with a code', async (_what, body, headers, status, code) => {
    const answer = await (await server.newUser()).send('POST', '/relations', body, headers);
    expect(answer).toMatchObject({ status, body: { code, message: expect.any(String) } });
  });

  test.each([
    ['/nowhere', 'not_found'],
    ['/events/not-an-id', 'not_found'],
    ['/events/%E0%A4%A', 'invalid_input'],
    ['/invites/%00', 'invite_invalid'],
    [`/invites/${'a'.repeat(500)}`, 'invite_invalid'],
    ['/likes?cursor=nonsense', 'invalid_input'],
  ])('for %s is refused with a code', async (url, code) => {
    expect(await (await server.newUser()).outcome('GET', url)).toBe(code);
  });

  test('whose fields are all optional needs no body, however it is labelled', async () => {
    const [user, mug] = [await server.newUser(), await server.addProduct()];
    for (const headers of [{}, json, { 'content-type': 'application/x-www-form-urlencoded' }]) {
      expect(await user.outcome('PUT', `/favorites/${mug}`, undefined, headers)).toBe('ok');
    }
  });
});

describe('a fault', () => {
  test('is a 503 when the database cannot be reached', async () => {
    const pool = new pg.Pool({ host: '127.0.0.1', port: await freePort() });
    nextFault = () => drizzle(pool).execute('select 1');
    expect(await server.client().send('GET', '/faulty')).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
      headers: { 'retry-after': '1' },
    });
  });

  test('is a 503 when the connection drops', async () => {
    const dropped = new Error('Connection terminated unexpectedly');
    nextFault = () => Promise.reject(new DrizzleQueryError('select 1', [], dropped));
    expect(await server.client().outcome('GET', '/faulty')).toBe('unavailable');
  });

  test('of ours is a 500 that gives nothing away', async () => {
    nextFault = () => server.context.db.execute('select hidden_column');
    const { status, body } = await server.client().send('GET', '/faulty');
    expect([status, body]).toEqual([
      500,
      { code: 'internal_error', message: 'Something went wrong on our side.' },
    ]);
  });
});

test('answers keep links out of referrers, and insist on https only where there is https', async () => {
  const secure = new Client(await server.startPeer({ publicUrl: 'https://gifts.example' }));
  const [plain, strict] = await Promise.all(
    [server.client(), secure].map(async (client) => (await client.send('GET', '/health')).headers),
  );
  expect(plain).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringMatching(/^default-src 'self';(?!.*upgrade)/),
  });
  expect(plain).not.toHaveProperty('strict-transport-security');
  expect(strict).toHaveProperty('strict-transport-security');
});

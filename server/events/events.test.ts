import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { limits } from '@gift-discovery/domain/limits';

import { events, relations } from '../db/schema/events';
import { reactions } from '../db/schema/lists';
import { invites, reservations, suggestions } from '../db/schema/sharing';
import type { TestUser } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();
const party = {
  title: 'Party',
  occasion: 'birthday',
  date: '2099-03-28',
  budgetMinCents: 3000,
  budgetMaxCents: 6000,
} as const;
const sister = { name: 'Léa', relationship: 'sibling' } as const;
let user: TestUser;

beforeEach(async () => {
  user = await server.newUser();
});

describe('an event', () => {
  test.each([
    [{ title: '  ' }, 'title'],
    [{ title: 't'.repeat(61) }, 'title'],
    [{ title: 'a\0b' }, 'title: must not hold a NUL character'],
    [{ occasion: 'halloween' }, 'occasion: Invalid option: expected one of "birthday"'],
    [{ date: '2099-02-29' }, 'date'],
    [{ date: '2099-03-28T00:00:00Z' }, 'date'],
    [{ date: '2020-01-01' }, 'date: must be today or later'],
    [{ budgetMinCents: -1 }, 'budgetMinCents'],
    [{ budgetMinCents: 10.5 }, 'budgetMinCents'],
    [{ budgetMaxCents: 100_001 }, 'budgetMaxCents'],
    [{ budgetMaxCents: 2999 }, 'budgetMaxCents: must not be below the minimum'],
  ])('with %j is refused, whether new or changed', async (fields, message) => {
    const event = await user.addEvent(party);
    const refusal = { code: 'invalid_input', message: expect.stringContaining(message) };
    expect((await user.send('POST', '/events', { ...party, ...fields })).body).toEqual(refusal);
    expect((await user.send('PATCH', `/events/${event.id}`, fields)).body).toEqual(refusal);
    expect(await user.list('/events')).toEqual([event]);
  });

  test('may be dated a day back, since the device may be behind', async () => {
    server.clock.set('2027-03-01T02:00:00Z');
    user = await server.newUser();
    expect((await user.addEvent({ date: '2027-02-28' })).date).toBe('2027-02-28');
    expect(await user.outcome('POST', '/events', { ...party, date: '2027-02-27' })).toBe(
      'invalid_input',
    );
  });

  test('can still be edited once past, but not moved to another past day', async () => {
    server.clock.set('2027-03-01T12:00:00Z');
    user = await server.newUser();
    const event = await user.addEvent({ date: '2027-03-01', custom: 'Antwerp' });
    server.clock.set('2027-04-01T12:00:00Z');
    const url = `/events/${event.id}`;
    const renamed = { ...event, title: 'Renamed' };
    expect(await user.ok('PATCH', url, { title: 'Renamed', date: event.date })).toEqual(renamed);
    expect(await user.ok('PATCH', url)).toEqual(renamed);
    expect(await user.outcome('PATCH', url, { date: '2027-03-02' })).toBe('invalid_input');
  });

  test("keeps its people in order, takes only the owner's, and loses a deleted one", async () => {
    const people = await Promise.all([1, 2, 3, 4].map(async () => (await user.addRelation()).id));
    const { id } = await user.addEvent({ relationIds: people });
    const linked = async () => (await user.ok('GET', `/events/${id}`)).relationIds;
    expect(await linked()).toEqual(people);
    await user.ok('PATCH', `/events/${id}`, { relationIds: people.reverse() });

    const foreign = { relationIds: [(await (await server.newUser()).addRelation()).id] };
    expect(await user.outcome('PATCH', `/events/${id}`, foreign)).toBe('not_found');
    expect(await user.outcome('POST', '/events', { ...party, ...foreign })).toBe('not_found');
    expect(await user.list('/events')).toHaveLength(1);

    await user.ok('DELETE', `/relations/${people.shift()}`);
    expect(await linked()).toEqual(people);
  });

  test('takes with it its reactions, link, members, suggestions and reservations', async () => {
    const [friend, mug] = [await server.newUser(), await server.addProduct()];
    const { id: eventId } = await user.addEvent();
    const token = await user.share(eventId, friend);
    await friend.suggest(token, mug);
    await friend.reserve(token, mug, true);
    await friend.react(mug, 'like', { eventId });

    await user.ok('DELETE', `/events/${eventId}`);
    for (const table of [reactions, invites, suggestions, reservations]) {
      expect(await server.context.db.$count(table, eq(table.eventId, eventId))).toBe(0);
    }
    expect(await friend.list('/memberships')).toEqual([]);
  });
});

describe('a birthday', () => {
  test.each(['02-30', '13-01', '00-10', '2-3', '1990-04-12'])(
    'on %s is refused',
    async (birthday) => {
      expect((await user.send('POST', '/relations', { ...sister, birthday })).body).toEqual({
        code: 'invalid_input',
        message: 'birthday: must be a day of the year, as MM-DD',
      });
    },
  );

  test('may be 29 February, outlasts other changes, and can be cleared', async () => {
    const url = `/relations/${(await user.addRelation({ birthday: '02-29' })).id}`;
    expect((await user.ok('PATCH', url, { name: 'Lou' })).birthday).toBe('02-29');
    expect(await user.ok('PATCH', url, { birthday: null })).toMatchObject({
      name: 'Lou',
      birthday: null,
    });
  });
});

describe.each([
  { url: '/events', fields: party, table: events, most: limits.events },
  { url: '/relations', fields: sister, table: relations, most: limits.relations },
])('POST $url', ({ url, fields, table, most }) => {
  test("makes no duplicate when retried, and cannot take someone else's id", async () => {
    const body = { ...fields, id: randomUUID() };
    const [first, second] = await Promise.all([
      user.ok('POST', url, body),
      user.ok('POST', url, body),
    ]);
    expect(second).toEqual(first);
    expect(await (await server.newUser()).outcome('POST', url, body)).toBe('not_found');
    expect(await user.list(url)).toEqual([first]);
  });

  test('stops at the limit, also when requests arrive together', async () => {
    await server.context.db
      .insert(table)
      .values(Array(most - 1).fill({ ...fields, userId: user.id }));
    const outcomes = await Promise.all([1, 2, 3].map(() => user.outcome('POST', url, fields)));
    expect(outcomes.sort()).toEqual(['limit_reached', 'limit_reached', 'ok']);
  });
});

import { millisecondsInWeek } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import type { Db } from '../db/database';
import { logins } from '../db/schema/accounts';
import { relations } from '../db/schema/events';
import { suggestions } from '../db/schema/sharing';
import { useTestServer } from '../testing/server';

// The embedded database runs one transaction at a time, so nothing there ever waits for a lock.
describe.runIf(process.env.TEST_DATABASE_URL)('on Postgres', () => {
  const server = useTestServer();

  /** Keeps the locks that `take` takes, until the function that it gives is called. */
  function hold(take: (tx: Db) => Promise<unknown>): Promise<() => void> {
    return new Promise((held, fail) => {
      const holding = server.context.db.transaction(async (tx) => {
        await take(tx);
        await new Promise<void>((release) => {
          onTestFinished(() => release());
          held(release);
        });
      });
      holding.catch(fail);
    });
  }

  async function untilWaiting(requests: number): Promise<void> {
    const waiting = sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(
      async () => (await server.context.db.execute(waiting)).rows.length === requests,
      60_000,
    );
  }

  test.each(['event', 'data', 'account'] as const)(
    "an owner's deletion of their %s waits for a member's write, and both succeed",
    async (what) => {
      const [owner, friend] = [await server.newUser(), await server.newUser()];
      const { id: eventId } = await owner.addEvent();
      const token = await owner.share(eventId, friend);
      const { id } = await friend.suggest(token, await server.addProduct());
      const productId = await server.addProduct();

      const release = await hold((tx) =>
        tx.select().from(suggestions).where(eq(suggestions.id, id)).for('update'),
      );
      const write = friend.outcome('POST', '/suggestions', { token, productId });
      await untilWaiting(1);
      const url = { event: `/events/${eventId}`, data: '/me/data', account: '/me' }[what];
      const deletion = owner.outcome('DELETE', url);
      await untilWaiting(2);
      release();
      expect(await Promise.all([write, deletion])).toEqual(['ok', 'ok']);
    },
  );

  test("two members of each other's events can delete their data at the same moment", async () => {
    const pair = [await server.newUser(), await server.newUser()];
    const productId = await server.addProduct();
    for (const [owner, friend] of [pair, pair.toReversed()]) {
      const { id: eventId } = await owner.addEvent();
      await owner.share(eventId, friend);
      await friend.react(productId, 'like', { eventId });
      await owner.addRelation();
    }

    // Each has then deleted their event with the other's like, and has yet to delete their own like.
    const release = await hold((tx) => tx.select().from(relations).for('update'));
    const deletions = pair.map((user) => user.outcome('DELETE', '/me/data'));
    await untilWaiting(2);
    release();
    expect(await Promise.all(deletions)).toEqual(['ok', 'ok']);
  });

  test('a login that is being deleted holds up nobody who asks at the same moment', async () => {
    const [leaving, other] = [await server.newUser(), await server.newUser()];
    for (const user of [leaving, other]) await user.ok('GET', '/me');
    server.clock.advance(millisecondsInWeek);
    const release = await hold((tx) => tx.delete(logins).where(eq(logins.userId, leaving.id)));

    const heldUp = leaving.outcome('GET', '/me');
    expect(await other.outcome('GET', '/me')).toBe('ok');
    release();
    await heldUp;
    expect(await leaving.outcome('GET', '/me')).toBe('token_invalid');
  });
});

import { setImmediate as settle } from 'node:timers/promises';

import type { SignedIn } from '@gift-discovery/domain/api/accounts';
import type { Product } from '@gift-discovery/domain/api/products';
import { reactionKinds } from '@gift-discovery/domain/vocabulary';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';

import type { ReactionRef } from '@/store/queue/changes';
import { enqueue, react, saving, undoReaction, wish } from '@/store/queue/enqueue';

import { favorites, reactions, wishes } from '../server/db/schema/lists';
import { useTestServer } from '../server/testing/server';
import { fates, FlakyPhone } from './support/flaky-phone';

const server = useTestServer();

/** Each has products of their own, so that a write under the wrong account cannot hide. */
const accounts: { login: SignedIn; products: Product[] }[] = [];

beforeAll(async () => {
  for (const name of ['Camille', 'Pieter']) {
    const user = await server.newUser({ name });
    const ids = await server.addProducts(2);
    accounts.push({
      login: { token: user.token, user: await user.ok('GET', '/me') },
      products: await Promise.all(ids.map((id) => user.ok('GET', `/products/${id}`))),
    });
  }
});

const step = <const Name, Fields>(
  name: Name,
  fields = {} as { [K in keyof Fields]: fc.Arbitrary<Fields[K]> },
) => fc.record(fields).map((values) => ({ name, ...values }));
const product = fc.constantFrom(0, 0, 0, 1);

const steps = fc.oneof(
  { weight: 4, arbitrary: step('swipe', { product, kind: fc.constantFrom(...reactionKinds) }) },
  { weight: 2, arbitrary: step('undo') },
  { weight: 2, arbitrary: step('save', { product, note: fc.constantFrom(undefined, 'M', 'L') }) },
  step('unsave', { product }),
  step('wish', { product }),
  step('unwish', { product }),
  {
    weight: 9,
    arbitrary: step('deliver', { fate: fc.constantFrom('answered', 'answered', ...fates) }),
  },
  {
    weight: 3,
    arbitrary: step('restart', {
      midRequest: fc.boolean(),
      failedReads: fc.constantFrom(0, 0, 1, 2, Infinity),
    }),
  },
  { weight: 2, arbitrary: step('switch account') },
);

/** What the server should end with: each change applied once, in order. Keyed by product. */
class Expected {
  reactions = new Map<string, string>();
  favorites = new Map<string, string | null>();
  wishes = new Map<string, string>();

  react({ id, productId, kind }: ReactionRef) {
    this.reactions.set(productId, `${kind} ${id}`);
    if (kind === 'superlike' && !this.wishes.has(productId)) this.wishes.set(productId, kind);
  }

  undo({ id, productId, kind }: ReactionRef) {
    if (this.reactions.get(productId) !== `${kind} ${id}`) return;
    this.reactions.delete(productId);
    if (kind === 'superlike' && this.wishes.get(productId) === kind) this.wishes.delete(productId);
  }

  unwish(productId: string) {
    this.wishes.delete(productId);
    if (this.reactions.get(productId)?.startsWith('superlike')) this.reactions.delete(productId);
  }
}

/** Empties the tables for the next schedule, and gives what they held. */
async function takeStored() {
  const { db } = server.context;
  const take = async (table, describe) =>
    new Map((await db.delete(table).returning()).map((row) => [row.productId, describe(row)]));
  return {
    reactions: await take(reactions, ({ kind, id }) => `${kind} ${id}`),
    favorites: await take(favorites, ({ note }) => note),
    wishes: await take(wishes, ({ source }) => source),
  };
}

async function play(schedule: (typeof steps extends fc.Arbitrary<infer Step> ? Step : never)[]) {
  const expected = new Expected();
  const tokenOfSubject = new Map(
    accounts.flatMap(({ login, products }) => products.map(({ id }) => [id, login.token])),
  );
  const misdirected: string[] = [];
  const phone = new FlakyPhone(server.client(), ({ path, body, headers }) => {
    const owner = tokenOfSubject.get(body?.productId ?? path.split('/')[2]);
    if (headers.Authorization !== `Bearer ${owner}`) misdirected.push(path);
  });
  let [current, other] = accounts;
  let undoable: ReactionRef[] = [];
  await phone.start();

  for (const next of schedule) {
    await phone.signInAs(current.login);
    const { dispatch } = phone.app.store;
    const item = current.products[next.product];
    switch (next.name) {
      case 'swipe': {
        const reaction = dispatch(react({ product: item, eventId: null, kind: next.kind }));
        tokenOfSubject.set(reaction.id, current.login.token);
        undoable = [reaction];
        expected.react(reaction);
        break;
      }
      case 'undo':
        for (const reaction of undoable.splice(0)) {
          dispatch(undoReaction(reaction));
          expected.undo(reaction);
        }
        break;
      case 'save':
        dispatch(enqueue([saving(item, { note: next.note })]));
        expected.favorites.set(item.id, next.note ?? expected.favorites.get(item.id) ?? null);
        break;
      case 'unsave':
        dispatch(enqueue([{ type: 'unsave', productId: item.id }]));
        expected.favorites.delete(item.id);
        break;
      case 'wish':
        dispatch(wish(item));
        expected.wishes.set(item.id, 'manual');
        break;
      case 'unwish':
        dispatch(enqueue([{ type: 'unwish', productId: item.id }]));
        expected.unwish(item.id);
        break;
      case 'deliver':
        await phone.deliver(next.fate);
        break;
      case 'restart':
        if (next.midRequest) await phone.reachServer();
        await phone.start(next.failedReads);
        // A run that can never read the queue must leave it whole for the next.
        if (next.failedReads === Infinity) await phone.app.flush().then(() => phone.start());
        break;
      case 'switch account':
        [current, other] = [other, current];
        undoable = [];
    }
    await settle();
  }

  for (const { login } of [current, other]) {
    await phone.signInAs(login);
    await phone.drain();
  }
  phone.stop();

  expect(await takeStored()).toEqual({ ...expected });
  expect(misdirected).toEqual([]);
}

test('no accepted change is lost, doubled or sent under another account', async () => {
  // redux-persist logs each write that is refused after a failed read.
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 5, maxLength: 15, size: 'max' }), play),
    {
      numRuns: 1000,
      seed: 20_270_106,
    },
  );
}, 600_000);

import { camille, refusal, Reply, unreachable } from '@/testing/fakeServices';
import { aFavorite, aProduct, lea } from '@/testing/favorites';
import { pass, startStore } from '@/testing/store';

import { selectUnseenNotice } from '../slices/notices';
import { selectExpiredEmail, selectUser, signedIn } from '../slices/session';
import { enqueue, react, saving, undoReaction, wish } from './enqueue';
import { selectSeenProductIds, selectWaitingChanges } from './queueSlice';
import { sendWaitingChanges } from './sender';

const gift = aProduct(1);
const forMe = (kind, product = gift) => react({ product, eventId: null, kind });

test('changes made offline show at once, outlast a restart and are sent in order', async () => {
  const first = await startStore();
  first.services.setOnline(false);
  const like = first.dispatch(forMe('like'));
  first.dispatch(undoReaction(like));
  first.dispatch(enqueue([saving(gift)]));
  expect(first.titles('favorites')).toEqual(['Gift 1']);
  expect(await first.dispatch(sendWaitingChanges())).toBe(3);
  first.stop();

  const second = await startStore({ entries: first.services.entries });
  expect(second.sent()).toEqual([
    'PUT /reactions',
    `DELETE /reactions/${like.id}`,
    'PUT /favorites/gift-1',
  ]);
});

test.each([
  ['no answer', unreachable],
  ['408', new Reply(408)],
  ['429', refusal('rate_limited')],
  ['500', refusal('internal_error')],
  ['a proxy’s page', new Reply(502, '<html>')],
])('a change is retried ever more slowly after %s, and holds up the next', async (_, failure) => {
  const app = await startStore({ routes: { 'PUT /reactions': failure } });
  app.dispatch(forMe('like'));
  app.dispatch(wish(gift));
  await pass(15_000);
  expect(new Set(app.sent())).toEqual(new Set(['PUT /reactions']));
  expect([5, 6]).toContain(app.sent().length);

  delete app.services.routes['PUT /reactions'];
  await pass(60_000);
  expect(app.sent().at(-1)).toBe('PUT /wishlist/gift-1');
});

test('a retry waits as long as the server asks', async () => {
  const routes = { 'PUT /reactions': new Reply(429, '', { 'retry-after': '30' }) };
  const app = await startStore({ routes });
  app.dispatch(forMe('like'));
  await pass(29_000);
  expect(app.sent()).toHaveLength(1);
});

test('a refused change is rolled back with a notice, and the next one goes', async () => {
  const app = await startStore({ routes: { 'PUT /favorites/gift-1': refusal('limit_reached') } });
  app.dispatch(enqueue([saving(gift), saving(aProduct(2))]));
  await pass();
  expect(app.titles('favorites')).toEqual(['Gift 2']);
  expect(selectUnseenNotice(app.getState())).toBe('listFull');
});

test('a person deleted elsewhere costs a favorite its tag, and not its note', async () => {
  const save = ({ body }) => (body.relationIds ? refusal('not_found') : body);
  const app = await startStore({ routes: { 'PUT /favorites/:id': save } });
  app.dispatch(enqueue([saving(gift, { note: 'Blue', relationIds: [lea.id] })]));
  await pass();
  expect(app.services.writes().at(-1).body).toEqual({ note: 'Blue' });
  expect(app.titles('favorites')).toEqual(['Gift 1']);
});

test('an ended login keeps the queue for that user alone', async () => {
  const app = await startStore({ routes: { 'PUT /reactions': refusal('token_invalid') } });
  app.dispatch(forMe('like'));
  await pass(5000);
  expect(selectUser(app.getState())).toBeNull();
  expect(selectExpiredEmail(app.getState())).toBe(camille.email);

  delete app.services.routes['PUT /reactions'];
  app.dispatch(signedIn({ token: 'pieter', user: { ...camille, id: 'pieter' } }));
  await pass(5000);
  app.dispatch(signedIn({ token: 'again', user: camille }));
  await pass();
  const senders = app.services.writes().map(({ headers }) => headers.Authorization);
  expect(senders).toEqual(['Bearer token', 'Bearer again']);
});

test('after a deletion on another device, older changes are refused and the lists cleared', async () => {
  const app = await startStore({ routes: { 'GET /favorites': { items: [aFavorite(2)] } } });
  Object.assign(app.services.routes, {
    'PUT /reactions': refusal('stale_data'),
    'GET /me': { ...camille, dataEpoch: 1 },
    'GET /favorites': { items: [] },
  });
  app.dispatch(forMe('like'));
  await pass();
  expect(app.titles('favorites')).toEqual([]);

  app.dispatch(wish(gift));
  await pass();
  expect(app.services.writes().map(({ headers }) => headers['X-Data-Epoch'])).toEqual(['0', '1']);
});

test('a card counts as seen in its own context, until the server confirms', async () => {
  const app = await startStore();
  app.dispatch(forMe('pass'));
  expect([...selectSeenProductIds(app.getState(), null)]).toEqual(['gift-1']);
  expect(selectSeenProductIds(app.getState(), 'an-event').size).toBe(0);
  await pass();
  expect(selectSeenProductIds(app.getState(), null).size).toBe(0);
});

test('a manual wish outlives an undone Super Like and a Pass, and leaves favorites be', async () => {
  const app = await startStore();
  app.services.setOnline(false);
  app.dispatch(undoReaction(app.dispatch(forMe('superlike', aProduct(2)))));
  const superLike = app.dispatch(forMe('superlike'));
  app.dispatch(wish(gift));
  app.dispatch(undoReaction(superLike));
  app.dispatch(forMe('pass'));
  expect(app.titles('wishlist')).toEqual(['Gift 1']);

  app.dispatch(enqueue([saving(gift)]));
  app.dispatch(enqueue([{ type: 'unwish', productId: gift.id }]));
  expect([app.titles('wishlist'), app.titles('favorites')]).toEqual([[], ['Gift 1']]);
});

test('a failed write to the device is reported, and the change still sent', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await startStore({}, ({ storage }) => ({
    storage: { ...storage, setItem: () => Promise.reject(new Error('The disk is full')) },
  }));
  app.services.setOnline(false);
  app.dispatch(forMe('like'));
  await pass();
  expect(selectUnseenNotice(app.getState())).toBe('storageFailed');
  app.services.setOnline(true);
  await pass();
  expect(app.sent()).toEqual(['PUT /reactions']);
});

test('the fullest queue fits one entry, and refuses more', async () => {
  const app = await startStore();
  app.services.setOnline(false);
  app.dispatch(enqueue(Array.from({ length: 4500 }, (_, place) => saving(aProduct(place)))));
  app.dispatch(forMe('like'));
  await pass();
  expect(selectWaitingChanges(app.getState())).toHaveLength(4500);
  expect(selectUnseenNotice(app.getState())).toBe('queueFull');
  expect(Buffer.byteLength(app.services.entries.get('persist:queue'))).toBeLessThan(1_500_000);
});

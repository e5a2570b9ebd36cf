import { camille, refusal, Reply } from '@/testing/fakeServices';
import { aFavorite, aProduct, lea, leasBirthday } from '@/testing/favorites';
import { pass, startStore } from '@/testing/store';

import { eventsApi } from '../api/eventsApi';
import { invitesApi } from '../api/invitesApi';
import { relationsApi } from '../api/relationsApi';
import { enqueue, react, saving, undoReaction } from '../queue/enqueue';
import { preferencesChanged } from '../slices/preferences';
import { signedIn } from '../slices/session';
import { selectList } from './selectors';

const oneFavorite = () => ({ 'GET /favorites': { items: [aFavorite(1)] } });
const offline = (services) => void services.setOnline(false);
const lastAsked = ({ services }, path) => services.requests.findLast((one) => one.path === path);

/** Has the app ask for its favorites again, and gives the function that answers. */
async function slowRefetch({ services }) {
  let answer;
  services.routes['GET /favorites'] = () => new Promise((resolve) => (answer = resolve));
  services.network.setForeground(true);
  await pass();
  services.routes['GET /favorites'] = { items: [] };
  return (items) => answer({ items });
}

test('lists and their pictures are there after a cold start with no connection', async () => {
  const first = await startStore({ routes: oneFavorite() });
  await pass(1000);
  expect([...first.services.keptPictures]).toEqual([aProduct(1).imageUrl]);

  const second = await startStore({ entries: first.services.entries }, offline);
  expect(second.titles('favorites')).toEqual(['Gift 1']);
});

test('what one account left on the device is not read by another', async () => {
  const first = await startStore({ routes: oneFavorite() });
  await first.flush();
  const user = { ...camille, id: 'pieter' };
  const second = await startStore({ user, entries: first.services.entries }, offline);
  expect(second.titles('favorites')).toBeUndefined();
});

test('an answer for the previous account is dropped', async () => {
  const app = await startStore();
  const answer = await slowRefetch(app);
  app.dispatch(signedIn({ token: 'pieter', user: { ...camille, id: 'pieter' } }));
  await pass();
  answer([aFavorite(1)]);
  await pass();
  expect(app.titles('favorites')).toEqual([]);
});

test('a saved gift never flickers, also when an older answer arrives after the save', async () => {
  const app = await startStore({ routes: oneFavorite() });
  const answer = await slowRefetch(app);
  app.dispatch(enqueue([saving(aProduct(2))]));
  const shown = new Set();
  app.subscribe(() => shown.add(app.titles('favorites').join()));
  await pass();
  answer([aFavorite(1)]);
  await pass(1000);
  expect([...shown]).toEqual(['Gift 2,Gift 1']);
});

test('an unchanged list costs a 304, and a new language asks for it again', async () => {
  const favorites = ({ headers }) =>
    headers['If-None-Match'] === headers['Accept-Language']
      ? new Reply(304)
      : new Reply(
          200,
          { items: [aFavorite(1, { title: headers['Accept-Language'] })] },
          { etag: headers['Accept-Language'] },
        );
  const app = await startStore({ routes: { 'GET /favorites': favorites } });
  const before = selectList(app.getState(), 'favorites');
  app.services.network.setForeground(true);
  await pass();
  expect(lastAsked(app, '/favorites').headers['If-None-Match']).toBe('en');
  expect(selectList(app.getState(), 'favorites')).toBe(before);

  app.dispatch(preferencesChanged({ language: 'nl' }));
  await pass();
  expect(app.titles('favorites')).toEqual(['nl']);
});

test('a list in several pages is read whole', async () => {
  const like = (number) => ({ id: `like-${number}`, product: aProduct(number), at: '' });
  const likes = ({ query }) =>
    query.cursor ? { items: [like(2)] } : { items: [like(1)], nextCursor: 'next' };
  const app = await startStore({ routes: { 'GET /likes': likes } });
  expect(app.titles('likes')).toEqual(['Gift 1', 'Gift 2']);
});

test('a revoked list leaves the device', async () => {
  const shared = { event: null, items: [aFavorite(7)], suggestions: [] };
  const routes = { 'GET /invites/abc': shared, 'GET /memberships': { items: [{ token: 'abc' }] } };
  const app = await startStore({ routes });
  const stored = () => [...app.services.entries.values()].join();
  const query = app.dispatch(invitesApi.endpoints.sharedList.initiate('abc'));
  await pass(1000);
  expect(stored()).toContain('Gift 7');

  routes['GET /invites/abc'] = refusal('invite_invalid');
  query.refetch();
  await pass(1000);
  expect(stored()).not.toContain('Gift 7');
  expect(selectList(app.getState(), 'memberships')).toEqual([]);
});

test('a waiting Like joins a friend’s on the event, and its undo leaves theirs', async () => {
  const { id: eventId } = leasBirthday;
  const idea = { product: aProduct(1), likedBy: ['Hugo'], myLike: null, top: false };
  const app = await startStore({ routes: { 'GET /events/:id/ideas': { items: [idea] } } });
  await app.dispatch(eventsApi.endpoints.ideas.initiate(eventId));
  app.services.setOnline(false);
  const likers = () => selectList(app.getState(), 'ideas', eventId).map(({ likedBy }) => likedBy);

  const like = app.dispatch(react({ product: aProduct(1), eventId, kind: 'like' }));
  app.dispatch(react({ product: aProduct(2), eventId, kind: 'superlike' }));
  expect(likers()).toEqual([['Camille'], ['Hugo', 'Camille']]);
  app.dispatch(undoReaction(like));
  expect(likers()).toEqual([['Camille'], ['Hugo']]);
  expect(app.titles('wishlist')).toEqual([]);
});

test('deleting a relation drops the tag at once and keeps the favorite', async () => {
  const routes = { 'GET /favorites': { items: [aFavorite(1, {}, { relationIds: [lea.id] })] } };
  const app = await startStore({ routes });
  routes['GET /favorites'] = refusal('unavailable');
  await app.dispatch(relationsApi.endpoints.deleteRelation.initiate(lea.id));
  await pass();
  expect(selectList(app.getState(), 'favorites')).toEqual([aFavorite(1)]);
});

test('a push message refreshes the list that it is about, and no other', async () => {
  const app = await startStore();
  app.services.requests.length = 0;
  app.services.push.emit({ about: 'wishlist' });
  await pass();
  expect(app.services.requests.map(({ path }) => path)).toEqual(['/wishlist']);
});

test('the longest lists fit Android’s storage, and every favorite is read back', async () => {
  const wordy = { description: 'é'.repeat(900), buyUrl: `https://shop.test/${'x'.repeat(300)}` };
  const items = Array.from({ length: 2000 }, (_, place) => aFavorite(place, wordy, { note: '🎁' }));
  const routes = {
    'GET /favorites': { items },
    'GET /wishlist': { items },
    'GET /likes': { items },
  };
  const { flush, services } = await startStore({ routes });
  await flush();

  const sizes = [...services.entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_500_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  const next = await startStore({ entries: services.entries }, offline);
  expect(next.titles('favorites')).toHaveLength(2000);
});

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { fakeDeck } from '@/testing/fakeDeck';
import { camille } from '@/testing/fakeServices';
import { aFavorite, aProduct, lea, leasBirthday } from '@/testing/favorites';
import { anEntry, aSharedList, aSuggestion, INVITE_URL, TOKEN } from '@/testing/sharing';
import { pass, startStore } from '@/testing/store';

import { version } from '../../../package.json';
import { eventsApi } from '../api/eventsApi';
import { invitesApi } from '../api/invitesApi';
import { suggestionsApi } from '../api/suggestionsApi';
import { listNames } from '../copies/lists';
import { selectList } from '../copies/selectors';
import { eventChosen, relationshipApplied, selfFiltersApplied } from '../deck/deckPrefsSlice';
import { seatTaken } from '../deck/deckSlice';
import { selectHand, topCardOf } from '../deck/selectors';
import { dealIfDue } from '../deck/thunks';
import { enqueue, reacting, saving, wishing } from '../queue/enqueue';
import { customChosen, hintDismissed, remindersSwitched } from '../slices/calendarPrefsSlice';
import { linkKept, selectPendingToken } from '../slices/pendingLink';
import { preferencesChanged } from '../slices/preferences';
import { selectLogin } from '../slices/session';

const folder = join(__dirname, 'releases');
const read = (file) => JSON.parse(readFileSync(join(folder, file), 'utf8'));

const eventId = leasBirthday.id;
const seat = { eventId, query: { eventId }, terms: 'terms' };
const preferences = { language: 'nl', appearance: 'dark', crashReports: false };
const selfFilters = { occasion: 'christmas', minCents: 2000, maxCents: 5000 };
const at = '2027-01-01T12:00:00.000Z';
const one = (item) => ({ items: [item] });

const serverLists = {
  'GET /events': one(leasBirthday),
  'GET /relations': one(lea),
  'GET /memberships': one({ token: TOKEN, target: 'wishlist', ownerName: 'Pieter', event: null }),
  'GET /invites': one({ token: 'own', url: INVITE_URL, target: 'event', eventId, members: [] }),
  'GET /suggestions/counts': one({ eventId, count: 1 }),
  'GET /reservations': one({
    ...{ id: 'reserved', name: 'Camille', mine: true, bought: false, product: aProduct(1) },
    ...{ token: TOKEN, event: null, ownerName: 'Pieter', standing: 'listed' },
  }),
  'GET /favorites': { items: [aFavorite(2, {}, { note: 'Blue' }), aFavorite(3)] },
  'GET /wishlist': one({ product: aProduct(4), source: 'manual', note: null, createdAt: at }),
  'GET /events/:id/ideas': one(anEntry(5, { likedBy: ['Anne'] })),
  'GET /suggestions': one(aSuggestion(6, 'Anne')),
  'GET /invites/:token': aSharedList(),
  'GET /likes': one({ id: 'liked', product: aProduct(7), at }),
};

/** A device that has every list and preference, and one unsent change of each kind. */
async function fillDevice() {
  jest.setSystemTime(new Date(at));
  const app = await startStore({ routes: { ...fakeDeck(1).routes, ...serverLists } });
  [
    preferencesChanged(preferences),
    selfFiltersApplied(selfFilters),
    eventChosen(eventId),
    relationshipApplied({ eventId, relationship: 'friend' }),
    customChosen({ country: 'FR', custom: 'Antwerp' }),
    hintDismissed('christmas 2027'),
    remindersSwitched(true),
    linkKept({ token: TOKEN, userId: null }),
    seatTaken(seat),
    dealIfDue(),
    eventsApi.endpoints.ideas.initiate(eventId),
    invitesApi.endpoints.invites.initiate(),
    invitesApi.endpoints.sharedList.initiate(TOKEN),
    suggestionsApi.endpoints.suggestions.initiate(eventId),
    suggestionsApi.endpoints.suggestionCounts.initiate(),
  ].forEach(app.dispatch);
  await pass(1000);

  app.services.setOnline(false);
  app.dispatch(
    enqueue([
      reacting('top', { product: aProduct(8), eventId, kind: 'superlike' }),
      { type: 'unreact', id: 'liked', productId: 'gift-7', eventId: null, kind: 'like' },
      saving(aProduct(9), { note: 'Taille 38', relationIds: [lea.id] }),
      { type: 'unsave', productId: 'gift-3' },
      wishing(aProduct(10), { note: 'XL' }),
      { type: 'unwish', productId: 'gift-4' },
    ]),
  );
  await app.flush();
  return Object.fromEntries(app.services.entries);
}

// A released file is never edited. To store something else, raise the version: its file is added.
test('what this version stores is on file, for later versions to open', async () => {
  const stored = await fillDevice();
  const file = `${version}.json`;
  if (!existsSync(join(folder, file)) && !process.env.CI) {
    writeFileSync(join(folder, file), `${JSON.stringify(stored, null, 2)}\n`);
  }
  expect(stored).toEqual(read(file));
});

test.each(readdirSync(folder))('a device left by %s opens whole', async (file) => {
  const entries = new Map(Object.entries(read(file)));
  const app = await startStore({ user: null, entries, routes: { 'GET /me': camille } }, (device) =>
    device.setOnline(false),
  );
  const state = app.getState();

  expect(selectLogin(state)).toMatchObject({ token: 'token', user: { id: camille.id } });
  expect(selectPendingToken(state)).toBe(TOKEN);
  expect(topCardOf(selectHand(state, seat))).toMatchObject({ title: 'Gift 1' });
  expect(state).toMatchObject({
    preferences,
    deckPrefs: {
      mode: 'event',
      currentEventId: eventId,
      selfFilters,
      relationships: { [eventId]: 'friend' },
    },
    calendarPrefs: {
      customs: { FR: 'Antwerp' },
      dismissedHints: ['christmas 2027'],
      remindersOn: true,
    },
  });

  const ids = { ideas: eventId, suggestions: eventId, sharedList: TOKEN };
  expect(listNames.filter((name) => !selectList(state, name, ids[name]))).toEqual([]);
  expect(selectList(state, 'favorites')).toMatchObject([
    { note: 'Taille 38', relationIds: [lea.id] },
    { note: 'Blue' },
  ]);
  expect(app.titles('wishlist')).toEqual(['Gift 10']);
  expect(app.titles('ideas', eventId)).toEqual(['Gift 8', 'Gift 5']);
  expect(app.titles('likes')).toEqual([]);

  app.services.setOnline(true);
  await pass(60_000);
  expect(app.services.writes().map(({ method, path, body }) => [method, path, body])).toEqual([
    [
      'PUT',
      '/reactions',
      { id: 'top', productId: 'gift-8', eventId, kind: 'superlike', at: expect.any(String) },
    ],
    ['DELETE', '/reactions/liked', undefined],
    ['PUT', '/favorites/gift-9', { note: 'Taille 38', relationIds: [lea.id] }],
    ['DELETE', '/favorites/gift-3', undefined],
    ['PUT', '/wishlist/gift-10', { note: 'XL' }],
    ['DELETE', '/wishlist/gift-4', undefined],
  ]);
});

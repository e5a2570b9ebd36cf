import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SaveButton } from '@/components/favorites/SaveButton';
import { SavedForPeople } from '@/components/favorites/SavedForPeople';
import { selectList } from '@/store/copies/selectors';
import { refusal } from '@/testing/fakeServices';
import { aFavorite, aProduct, lea, leasBirthday } from '@/testing/favorites';
import { choose } from '@/testing/pickers';
import { renderApp, renderScreen } from '@/testing/render';
import { press, type } from '@/testing/user';

const teapot = aFavorite(1, { title: 'Théière', priceCents: 3600 }, { savedPriceCents: 4500 });
const fern = aFavorite(
  2,
  { title: 'Fern', priceCents: 9000, occasions: ['housewarming'] },
  { note: 'For the véranda', relationIds: [lea.id], fromEventId: leasBirthday.id },
);
const camera = aFavorite(3, { title: 'Camera', active: false });

const withLists = (more = {}) => ({
  'GET /favorites': { items: [teapot, fern, camera] },
  'GET /wishlist': { items: [{ ...teapot, source: 'manual', note: 'Green' }] },
  'GET /relations': { items: [lea] },
  'GET /events': { items: [leasBirthday] },
  ...more,
});
const open = (more?: object, path = 'favorites') => renderApp({ path, routes: withLists(more) });
const settle = () => act(async () => undefined);
const tap = async (name: string | RegExp) => press(name) ?? settle();
const tiles = () =>
  screen
    .queryAllByRole('button', { name: /^Remove ./ })
    .map(({ props }) => props.accessibilityLabel.slice(7));
const listed = (store, name, id?) => selectList(store.getState(), name, id);
/** The fake server forgets writes, so these tests keep them waiting. */
const goOffline = ({ services }) => act(async () => services.setOnline(false));

test('a tile says what changed, and a withdrawn gift offers similar ideas in place of Buy', async () => {
  await open({ 'GET /products/:id/similar': { items: [aProduct(9)] } });
  expect(screen.getByText('€45.00 when saved')).toBeTruthy();
  expect(screen.getByText('Withdrawn by Boutique A')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Buy.*Camera/ })).toBeNull();
  await tap('Similar ideas to Camera');
  expect(await screen.findByText('Gift 9')).toBeTruthy();
});

test('a gift that is not sold in the user’s country stays, and says so', async () => {
  await open({ 'GET /favorites': { items: [aFavorite(1, { countries: ['BE'] })] } });
  expect(screen.getByText('Not sold in your country')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('search ignores case and accents, works offline, and offers to clear itself', async () => {
  await goOffline(await open());
  type('Search favorites', 'THEIERE');
  await waitFor(() => expect(tiles()).toEqual(['Théière']));
  type('Search favorites', 'veranda orvelle');
  await waitFor(() => expect(tiles()).toEqual(['Fern']));
  type('Search favorites', 'zebra');
  fireEvent.press(await screen.findByText('Clear the search'));
  expect(screen.queryByDisplayValue('zebra')).toBeNull();
  expect(tiles()).toHaveLength(3);
});

test('chips filter by person, and the sheet by occasion and budget', async () => {
  await open();
  fireEvent.press(screen.getByLabelText('Léa'));
  expect(tiles()).toEqual(['Fern']);
  await tap('For me');
  expect(tiles()).toEqual(['Théière']);

  await tap('Sort and filter');
  choose('Occasion', 'Housewarming');
  await tap('Apply');
  await tap('Show all favorites');
  await tap('Sort and filter');
  type('Minimum (€)', '39,90');
  await tap('Highest price');
  await tap('Apply');
  expect(tiles().sort()).toEqual(['Camera', 'Fern']);
});

test('undoing Remove brings back the note, the people, the event, the place and the price', async () => {
  const { store, services } = await open();
  await tap('Remove Fern');
  expect(tiles()).not.toContain('Fern');
  await tap('Undo');
  expect(listed(store, 'favorites')).toEqual([teapot, fern, camera]);
  expect(services.writes().at(-1).body).toEqual({
    note: fern.note,
    relationIds: [lea.id],
    fromEventId: leasBirthday.id,
    restore: { createdAt: fern.createdAt, savedPriceCents: 9000 },
  });
});

test('tagging takes a saved wish off the wishlist, and the undo puts it back with its note', async () => {
  const app = await open();
  await goOffline(app);
  await tap(/^Théière, /);
  await tap('Léa');
  type('Private note', 'Not the red one');
  await tap('Save');
  expect(listed(app.store, 'wishlist')).toEqual([]);
  await tap('Undo');
  expect(listed(app.store, 'wishlist')).toMatchObject([{ source: 'manual', note: 'Green' }]);
  expect(listed(app.store, 'favorites')[0]).toMatchObject({
    note: 'Not the red one',
    relationIds: [],
  });
});

test('a note that is too long is refused and kept, and the last person can be taken off', async () => {
  const { services } = await open();
  await tap(/^Fern, /);
  await tap('Léa');
  type('Private note', 'x'.repeat(281));
  await tap('Save');
  expect(screen.getByText('Use at most 280 characters.')).toBeTruthy();
  type('Private note', '');
  await tap('Save');
  expect(services.writes().map(({ body }) => body)).toEqual([{ note: null, relationIds: [] }]);
});

test.each([
  ['Remove', [], 'favorites', 1, 3],
  ['Add to my wishlist', [], 'wishlist', 2, 1],
  ['For whom', ['Léa', 'Save'], 'wishlist', 0, 1],
])('“%s” acts on several, with one undo', async (action, choices, list, after, before) => {
  const app = await open();
  await goOffline(app);
  fireEvent(screen.getByRole('button', { name: /^Théière, / }), 'longPress');
  for (const name of [/^Fern, /, action, ...choices]) await tap(name);
  expect(listed(app.store, list)).toHaveLength(after);
  await tap('Undo');
  expect(listed(app.store, list)).toHaveLength(before);
});

test('adding several to an event leaves a Super Like that is there already', async () => {
  const idea = { product: teapot.product, likedBy: ['Camille'], myLike: { id: 'mine', top: true } };
  const { services } = await open({ 'GET /events/:id/ideas': { items: [idea] } });
  for (const name of ['Select', 'Select all', 'Add to an event', /^Léa’s birthday/])
    await tap(name);
  expect(services.writes().map(({ body }) => body.productId)).toEqual(['gift-2', 'gift-3']);
});

test('a list that fails to load offers Retry, and an empty one says how to fill it', async () => {
  const { services } = await open({ 'GET /favorites': refusal('internal_error') });
  services.routes['GET /favorites'] = { items: [] };
  await tap('Retry');
  expect(await screen.findByText('No favorites yet')).toBeTruthy();
});

test('a Like is one tap from being saved, wished for or removed', async () => {
  const like = { id: 'like-9', product: aProduct(9), at: fern.createdAt };
  const { services } = await open({ 'GET /likes': { items: [like] } });
  for (const name of ['Liked', 'Save Gift 9', 'Wish for it, Gift 9', 'Remove Gift 9'])
    await tap(name);
  expect(services.writes().map(({ method, path }) => `${method} ${path}`)).toEqual([
    'PUT /favorites/gift-9',
    'PUT /wishlist/gift-9',
    'DELETE /reactions/like-9',
  ]);
  expect(screen.getByText('Nothing liked yet')).toBeTruthy();
});

describe('Save', () => {
  const show = async (product, context) => {
    const app = await renderScreen(() => <SaveButton product={product} context={context} />, {
      routes: withLists({ 'GET /wishlist': { items: [] } }),
    });
    await goOffline(app);
    return app.store;
  };

  test('in “For me” also wishes, until the gift is said to be for someone else', async () => {
    const store = await show(aProduct(9), { eventId: null });
    await tap('Save Gift 9');
    expect(listed(store, 'wishlist')).toMatchObject([{ source: 'manual' }]);
    await tap('For someone else');
    expect(listed(store, 'wishlist')).toEqual([]);
    await tap('Undo');
    expect(listed(store, 'wishlist')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Saved: Gift 9' })).toBeTruthy();
  });

  test('for an event tags its people, and wishes for nothing', async () => {
    const store = await show(aProduct(9), { eventId: leasBirthday.id });
    await tap('Save Gift 9');
    expect(listed(store, 'favorites')[0].relationIds).toEqual([lea.id]);
    expect(listed(store, 'wishlist')).toEqual([]);
  });

  test('a second time changes nothing', async () => {
    const store = await show(fern.product, { eventId: null });
    await tap('Saved: Fern');
    expect([listed(store, 'favorites')[1], listed(store, 'wishlist')]).toEqual([fern, []]);
  });
});

test('an event shows what is saved for its person, within the budget first', async () => {
  const items = [fern, { ...teapot, relationIds: [lea.id] }, camera];
  const { services } = await renderScreen(() => <SavedForPeople event={leasBirthday} />, {
    routes: withLists({ 'GET /favorites': { items } }),
  });
  expect(screen.getByText('Already saved for Léa')).toBeTruthy();
  fireEvent.press(screen.getAllByRole('button', { name: /^Add to ideas/ })[0]);
  await settle();
  expect(services.writes()[0].body).toMatchObject({
    productId: 'gift-1',
    eventId: leasBirthday.id,
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { visitShop } from '@/services/shop';
import { aCard } from '@/testing/fakeDeck';
import { refusal, unreachable } from '@/testing/fakeServices';
import { renderApp } from '@/testing/render';
import { anEntry, aSharedList, aSuggestion, TOKEN } from '@/testing/sharing';
import { press, type } from '@/testing/user';

jest.mock('@/services/shop', () => ({ visitShop: jest.fn(async () => undefined) }));

const READ = `GET /invites/${TOKEN}`;
const byAnne = { id: 'anne', name: 'Anne', mine: false, bought: false };
const favorite = (number, note = null) => ({
  product: aCard(number),
  note,
  relationIds: [],
  savedPriceCents: 3990,
  createdAt: '2027-01-01',
});

async function openList(routes = {}) {
  const { services } = await renderApp({
    path: `invite/${TOKEN}`,
    routes: {
      [READ]: aSharedList(),
      'GET /memberships': {
        items: [{ token: TOKEN, target: 'wishlist', ownerName: 'Pieter', event: null }],
      },
      ...routes,
    },
  });
  await screen.findByText('Gift 1');
  return services;
}

afterEach(() => jest.useRealTimers());

test('a friend searches their favorites and suggests one as a surprise, without its private note', async () => {
  const services = await openList({
    'GET /favorites': { items: [favorite(1), favorite(2, 'private'), favorite(3)] },
    'POST /suggestions': unreachable,
  });
  press('Suggest a product');
  await screen.findByText('Already on the list');
  type('Search favorites', 'gift 2');
  expect(screen.queryByText('Gift 3')).toBeNull();
  press(/^Gift 2/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  type('Note', 'In green');
  fireEvent(screen.getByLabelText('Make it a surprise'), 'valueChange', true);
  press('Send the suggestion');
  await screen.findByText(/can’t reach the server/);

  services.routes['POST /suggestions'] = {};
  press('Send the suggestion');
  await screen.findByText('Suggestion sent');
  expect(services.writes().at(-1).body).toEqual({
    token: TOKEN,
    productId: 'gift-2',
    note: 'In green',
    surprise: true,
  });
});

test('a friend with no favorites picks from ideas, which touches nothing of their own', async () => {
  const services = await openList({ 'GET /products': { items: [aCard(7)] } });
  press('Suggest a product');
  fireEvent.press(await screen.findByRole('button', { name: /^Gift 7/ }));
  press('Send the suggestion');
  await screen.findByText('Suggestion sent');
  expect(services.writes().map(({ path }) => path)).toEqual(['/suggestions']);
});

test('a friend withdraws their own suggestion, and nobody else’s', async () => {
  const annes = [aSuggestion(2, 'Anne'), aSuggestion(3, 'Anne')];
  const mine = aSuggestion(2, 'Camille', { mine: true });
  const services = await openList({ [READ]: aSharedList({ suggestions: [...annes, mine] }) });
  expect(screen.queryByRole('button', { name: 'Withdraw my suggestion: Gift 3' })).toBeNull();

  services.routes[READ] = aSharedList({ suggestions: annes });
  press('Withdraw my suggestion: Gift 2');
  await waitFor(() => expect(screen.getAllByText('Suggested by Anne')).toHaveLength(2));
  expect(services.writes()).toMatchObject([{ method: 'DELETE', path: '/suggestions/Camille-2' }]);
});

test('tapping Buy marks nothing, and coming back asks', async () => {
  const services = await openList();
  press('Buy Gift 1');
  await act(async () => visitShop.mock.lastCall[1]());
  expect(screen.getByText('Did you buy it?')).toBeOnTheScreen();
  expect(services.writes()).toEqual([]);

  press('Yes, I bought it');
  await waitFor(() =>
    expect(services.writes()).toMatchObject([
      { path: '/reservations', body: { token: TOKEN, productId: 'gift-1', bought: true } },
    ]),
  );
});

test('whoever reserves second is told so, and sees who was first', async () => {
  const services = await openList({ 'PUT /reservations': refusal('already_reserved') });
  services.routes[READ] = aSharedList({ items: [anEntry(1, { reservation: byAnne })] });
  press('I’m getting this: Gift 1');
  await screen.findByText('Someone else has just reserved this gift.');
  await screen.findByText('Reserved by Anne');
  expect(screen.queryByRole('button', { name: 'Buy Gift 1' })).toBeNull();
});

test('leaving asks first, then goes back', async () => {
  const services = await openList();
  press('Leave this list');
  press('Leave');
  await screen.findByRole('tab', { name: 'Discover' });
  expect(services.writes()).toMatchObject([{ path: `/invites/${TOKEN}/leave` }]);
});

test('a list is live while in front, rests while hidden or dead, and catches up on return', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const services = await openList({ 'GET /products/:id': aCard(1) });
  const reads = () => services.requests.filter(({ path }) => path === `/invites/${TOKEN}`).length;
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

  services.routes[READ] = aSharedList({ items: [anEntry(1, { reservation: byAnne })] });
  await pass(4500);
  expect(screen.getByText('Reserved by Anne')).toBeOnTheScreen();

  press(/^Gift 1, /);
  await pass(0);
  const readsWhenHidden = reads();
  await pass(20_000);
  expect(reads()).toBe(readsWhenHidden);

  services.routes[READ] = refusal('invite_invalid');
  press('Back');
  await pass(100);
  expect(screen.getByText('This link is no longer valid')).toBeOnTheScreen();
  await pass(20_000);
  expect(reads()).toBe(readsWhenHidden + 1);
});

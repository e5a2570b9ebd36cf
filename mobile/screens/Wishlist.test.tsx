import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { aCard } from '@/testing/fakeDeck';
import { renderApp } from '@/testing/render';
import { aSuggestion, INVITE_URL, leasBirthday, TOKEN } from '@/testing/sharing';
import { press, type } from '@/testing/user';

const wish = { product: aCard(1), source: 'manual', note: null, createdAt: '2027-01-01' };
const members = [{ id: 'hugo', name: 'Hugo', joinedAt: '2027-01-03T12:00:00Z' }];
const link = { token: TOKEN, url: INVITE_URL, target: 'wishlist', eventId: null, members };

async function openWishlist(routes = {}) {
  const { services } = await renderApp({
    path: 'wishlist',
    routes: { 'GET /wishlist': { items: [wish] }, ...routes },
  });
  await screen.findByText('Gift 1');
  return {
    services,
    calls: () => services.writes().map(({ method, path }) => `${method} ${path}`),
  };
}

test('a wish takes a note, and gets it back when its removal is undone', async () => {
  let items = [wish];
  const { services } = await openWishlist({
    'GET /wishlist': () => ({ items }),
    'PUT /wishlist/:id': ({ body }) => (items = [{ ...wish, ...body }])[0],
    'DELETE /wishlist/:id': () => ((items = []), null),
  });
  press('Add a note to Gift 1');
  type('Note for your friends', ' size XL, in blue ');
  press('Save');
  await screen.findByText('“size XL, in blue”');

  press('Remove Gift 1');
  await screen.findByText(/tap Super Like/);
  await screen.findByText('Undo');
  press('Undo');
  await screen.findByText('“size XL, in blue”');
  await waitFor(() =>
    expect(services.writes().at(-1)).toMatchObject({
      method: 'PUT',
      body: { note: 'size XL, in blue' },
    }),
  );
});

test('a product suggested by two friends shows once, and is dismissed for both', async () => {
  const { calls } = await openWishlist({
    'GET /suggestions': {
      items: [aSuggestion(2, 'Hugo'), aSuggestion(2, 'Anne', { note: 'Red!' })],
    },
    'GET /suggestions/counts': {
      items: [
        { eventId: null, count: 1 },
        { eventId: leasBirthday.id, count: 3 },
      ],
    },
  });
  await screen.findByText('Suggested by Hugo and Anne');
  expect(screen.getAllByText('Gift 2')).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Wishlist, 1 new' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Events, 3 new' })).toBeOnTheScreen();

  press('Dismiss: Gift 2');
  await screen.findByText('Suggestion dismissed');
  expect(calls()).toEqual(['DELETE /suggestions/Hugo-2', 'DELETE /suggestions/Anne-2']);
});

test('Share puts the link in the message, and a member is removed after a question', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { calls } = await openWishlist({ 'POST /invites': link });
  press('Share');
  await screen.findByText(INVITE_URL);
  press('Share the link');
  expect(share).toHaveBeenCalledWith({
    message: `Here is my wishlist on Gift Discovery: ${INVITE_URL}`,
  });

  press('Remove Hugo');
  expect(calls()).toEqual(['POST /invites']);
  press('Remove');
  await waitFor(() => expect(calls()).toContain(`DELETE /invites/${TOKEN}/members/hugo`));
});

test('offline, Share says so and the wishes stay', async () => {
  const { services } = await openWishlist();
  await act(async () => services.setOnline(false));
  press('Share');
  await waitFor(() => expect(screen.getAllByText('You’re offline')).toHaveLength(2));
  expect(screen.queryByText('Share your wishlist')).toBeNull();
  expect(screen.getByText('Gift 1')).toBeOnTheScreen();
});

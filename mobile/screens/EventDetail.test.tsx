import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { renderApp } from '@/testing/render';
import { anEntry, aSuggestion, INVITE_URL, leasBirthday, TOKEN } from '@/testing/sharing';
import { press } from '@/testing/user';

const eventId = leasBirthday.id;

async function openEvent(routes = {}) {
  const { services } = await renderApp({
    path: `events/${eventId}`,
    routes: {
      'GET /events': { items: [{ ...leasBirthday, relationIds: ['lea'] }] },
      'GET /relations': { items: [{ id: 'lea', name: 'Léa', relationship: 'sibling' }] },
      'GET /events/:id/ideas': { items: [anEntry(1, { likedBy: ['Hugo'], top: true })] },
      ...routes,
    },
  });
  await screen.findByLabelText('Liked by Hugo');
  return services;
}

test('an idea is liked and unliked from the list, and no wishlist changes', async () => {
  let myLike = null;
  const idea = () =>
    anEntry(1, { top: true, myLike, likedBy: myLike ? ['Hugo', 'Camille'] : ['Hugo'] });
  const services = await openEvent({
    'GET /events/:id/ideas': () => ({ items: [idea()] }),
    'PUT /reactions': ({ body }) => ((myLike = { id: body.id, top: false }), body),
    'DELETE /reactions/:id': () => (myLike = null),
  });
  expect(screen.getByText('For Léa')).toBeOnTheScreen();
  expect(screen.getByText('Top idea')).toBeOnTheScreen();

  press('Like Gift 1');
  await screen.findByLabelText('Liked by you and Hugo');
  await waitFor(() => expect(services.writes()).toHaveLength(1));
  press('Like Gift 1');
  await screen.findByLabelText('Liked by Hugo');
  await waitFor(() =>
    expect(services.writes()).toMatchObject([
      { path: '/reactions', body: { eventId, productId: 'gift-1', kind: 'like' } },
      { method: 'DELETE', path: `/reactions/${services.writes()[0].body.id}` },
    ]),
  );
});

test('the owner keeps a suggestion and reserves an idea', async () => {
  const services = await openEvent({ 'GET /suggestions': { items: [aSuggestion(2, 'Anne')] } });
  await screen.findByText('1 new');
  press('Keep: Gift 2');
  await screen.findByText('Added to the ideas');
  press('I’m getting this: Gift 1');
  await waitFor(() =>
    expect(services.writes()).toMatchObject([
      { path: '/suggestions/Anne-2/accept' },
      { path: '/reservations', body: { eventId, productId: 'gift-1' } },
    ]),
  );
});

test('the shared text names neither the event nor the person it is for', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openEvent({
    'POST /invites': { token: TOKEN, url: INVITE_URL, target: 'event', eventId, members: [] },
  });
  press('Invite');
  await screen.findByText(INVITE_URL);
  press('Share the link');
  expect(share.mock.calls).toEqual([
    [{ message: `Help me choose a gift on Gift Discovery: ${INVITE_URL}` }],
  ]);
});

test('an event that is gone says so', async () => {
  await renderApp({ path: `events/${eventId}` });
  expect(await screen.findByText('This event no longer exists')).toBeOnTheScreen();
});

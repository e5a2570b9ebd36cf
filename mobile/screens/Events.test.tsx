import { anEvent, aRelation } from '@gift-discovery/domain/testing/planning';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { setClock } from '@/testing/clock';
import { refusal } from '@/testing/fakeServices';
import { renderScreen } from '@/testing/render';

import { Events } from './Events';

const button = (name) => screen.findByRole('button', { name });
const listing = (...items) => ({ items });

beforeEach(() => setClock(new Date(2027, 0, 6, 9)));

test('the next event leads, and the others are sorted into upcoming, shared and past', async () => {
  await renderScreen(Events, {
    routes: {
      'GET /events': listing(
        anEvent({ id: 'later', title: 'Later', date: '2027-02-14', relationIds: ['lea'] }),
        anEvent({ id: 'gone', title: 'Gone', date: '2027-01-05' }),
        anEvent({ id: 'now', title: 'Now', date: '2027-01-06' }),
      ),
      'GET /relations': listing(aRelation()),
      'GET /suggestions/counts': listing({ eventId: 'later', count: 2 }),
      'GET /memberships': listing({
        token: 'link',
        target: 'event',
        ownerName: 'Anne',
        event: anEvent({ title: 'Jules', date: '2027-01-07' }),
      }),
    },
  });

  expect(await button(/^Now, Wednesday.*today$/)).toBeOnTheScreen();
  expect(await button('Later, 14 Feb · Léa, in 39 days, 2 suggestions')).toBeOnTheScreen();
  expect(await button('Jules, 7 Jan · organised by Anne, tomorrow')).toBeOnTheScreen();
  expect(await button('Gone, 5 Jan · €30–60')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('heading').map((heading) => within(heading).getByText(/./).props.children),
  ).toEqual(['Events', 'Upcoming', 'Shared with me', 'Past']);
});

test('an event becomes past when midnight comes with the app open', async () => {
  setClock(new Date(2027, 11, 31, 23, 59, 30));
  await renderScreen(Events, {
    routes: { 'GET /events': listing(anEvent({ date: '2027-12-31' })) },
  });
  await button(/^Party.*today$/);

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await button('Party, 31 Dec 2027 · €30–60')).toBeOnTheScreen();
  expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
});

test('a near birthday with no event is hinted at until it is dismissed', async () => {
  await renderScreen(Events, {
    routes: { 'GET /relations': listing(aRelation({ birthday: '01-18' })) },
  });
  await button('Léa’s birthday, 18 January, in 12 days, Plan it');

  fireEvent.press(await button('Dismiss this hint'));
  expect(screen.queryByText('Léa’s birthday')).toBeNull();
});

test('a failed load offers a retry, and no events a prompt to create one', async () => {
  const { services } = await renderScreen(Events, {
    routes: { 'GET /events': refusal('internal_error') },
  });
  const retry = await button('Retry');
  services.routes['GET /events'] = listing();
  fireEvent.press(retry);
  expect(await button('Create an event')).toBeOnTheScreen();
});

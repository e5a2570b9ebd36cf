import { anEvent, aRelation } from '@gift-discovery/domain/testing/planning';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { eventChosen } from '@/store/deck/deckPrefsSlice';
import { fakeDeck } from '@/testing/fakeDeck';
import { refusal, type Routes } from '@/testing/fakeServices';
import { choose } from '@/testing/pickers';
import { renderApp } from '@/testing/render';

const party = anEvent({ date: '2999-01-18', relationIds: ['lea'] });
const jubilee = anEvent({ id: 'jubilee', title: 'Jubilee', date: '2999-02-20' });
const lists = {
  'GET /events': { items: [party] },
  'GET /relations': { items: [aRelation()] },
  'GET /memberships': {
    items: [{ token: 'link', target: 'event', ownerName: 'Anne', event: jubilee }],
  },
};

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

function typeBudget(min: string, max: string) {
  fireEvent.changeText(screen.getByLabelText('Minimum (€)'), min);
  fireEvent.changeText(screen.getByLabelText('Maximum (€)'), max);
}

async function open(cards: number, eventId?: string, routes: Routes = {}) {
  const server = fakeDeck(cards);
  const app = await renderApp({ routes: { ...server.routes, ...lists, ...routes } });
  if (eventId) act(() => void app.store.dispatch(eventChosen(eventId)));
  const dealtFor = (query: object) =>
    waitFor(() => {
      const { exclude: _held, ...filters } = server.asked.at(-1);
      expect(filters).toEqual(query);
    });
  return { ...app, dealtFor };
}

test('each context keeps its own filters', async () => {
  const { dealtFor } = await open(3);
  await dealtFor({ min: '0', max: '100000' });
  await press(/^Filters/);
  expect(screen.getByLabelText('Relationship: Myself, locked')).toBeOnTheScreen();
  choose('Occasion', 'Christmas');
  typeBudget('20 €', '49,50');
  await press('Apply filters');
  const mine = { occasion: 'christmas', min: '2000', max: '4950' };
  await dealtFor(mine);

  await press('Switch to “For an event”');
  await press(/^Party/);
  await dealtFor({ eventId: 'party' });
  await press(/^Filters: Sibling/);
  expect(screen.getByLabelText('Occasion: Birthday, locked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit the event' })).toBeOnTheScreen();
  choose('Relationship', 'Friend');
  await press('Apply filters');
  await dealtFor({ eventId: 'party', relationship: 'friend' });

  await press('Switch to “For me”');
  await dealtFor(mine);
});

test('a minimum above the maximum is refused, and widening widens the filter', async () => {
  const { dealtFor } = await open(0);
  await press(/^Filters/);
  typeBudget('60', '50');
  await press('Apply filters');
  await screen.findByText('The maximum cannot be below the minimum.');
  typeBudget('20', '50');
  await press('Apply filters');
  await dealtFor({ min: '2000', max: '5000' });
  await press('Widen the budget');
  await dealtFor({ min: '1000', max: '10000' });
});

test('widening the budget opens the editor for the owner of an event', async () => {
  await open(0, 'party');
  await press('Widen the budget');
  expect(await screen.findByDisplayValue('Party')).toBeOnTheScreen();
});

test('a member finds a joined event in the picker, and cannot widen its budget', async () => {
  const { dealtFor } = await open(0);
  await press('Switch to “For an event”');
  await press(/^Jubilee.*organised by Anne/);
  await dealtFor({ eventId: 'jubilee' });
  await screen.findByText('No more ideas for these filters');
  expect(screen.queryByText('Widen the budget')).toBeNull();
  await press(/^Filters: Anyone/);
  expect(screen.getByText('Set by Anne, who organises the event')).toBeOnTheScreen();
  expect(screen.queryByText('Edit the event')).toBeNull();
});

test('an empty deck says when occasion and relationship do not go together', async () => {
  const valentines = { ...party, occasion: 'valentines' };
  const { dealtFor } = await open(0, 'party', { 'GET /events': { items: [valentines] } });
  await screen.findByText(/^“Valentine.*” and “Sibling” don’t go together$/);
  await press('Show all gifts for this occasion');
  await dealtFor({ eventId: 'party', relationship: 'any' });
});

test("a Save on a friend's event names that event, and makes no wish", async () => {
  const { services } = await open(3, 'jubilee');
  await screen.findByTestId('top-card');
  await press('Save');
  await waitFor(() =>
    expect(services.writes()).toMatchObject([
      { path: '/favorites/gift-1', body: { fromEventId: 'jubilee' } },
    ]),
  );
});

test('a quick idea makes an event and deals for it, with no typing', async () => {
  const made = [];
  const { dealtFor } = await open(3, undefined, {
    'GET /events': () => ({ items: [...made] }),
    'POST /events': ({ body }) => made[made.push(anEvent(body)) - 1],
  });
  await press(/^Filters/);
  await press('Quick idea');
  await press('Colleague');
  await press(/^\D*0–20/);
  await press('Show ideas');
  await screen.findByRole('button', { name: 'Change event: A gift for a colleague' });
  expect(made).toMatchObject([{ occasion: 'just_because', budgetMaxCents: 2000 }]);
  await dealtFor({ eventId: made[0].id, relationship: 'colleague' });
});

test.each(['not_found', 'invite_invalid'] as const)(
  'an event refused as %s opens the picker, and never slips into "For me"',
  async (code) => {
    const { store, services } = await open(3, 'jubilee');
    await screen.findByTestId('top-card');
    services.routes['GET /products'] = refusal(code);
    await press('Like');
    await screen.findByText('This event is no longer available. Choose another.');
    expect(await screen.findByRole('heading', { name: 'Which event?' })).toBeOnTheScreen();
    expect(store.getState().deckPrefs).toMatchObject({ mode: 'event', currentEventId: null });
    expect(store.getState().deck.hands.map(({ eventId }) => eventId)).toEqual([null]);
  },
);

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { enqueue } from '@/store/queue/enqueue';
import { deletionConfirmed } from '@/store/slices/session';
import { aCard, fakeDeck } from '@/testing/fakeDeck';
import { camille, refusal } from '@/testing/fakeServices';
import { renderApp } from '@/testing/render';

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const onTop = (title: string) =>
  waitFor(() =>
    expect(screen.getByTestId('top-card')).toHaveAccessibleName(new RegExp(`^${title},`)),
  );
const perform = (actionName: string) =>
  fireEvent(screen.getByTestId('top-card'), 'accessibilityAction', { nativeEvent: { actionName } });

/** The pan starts once the finger is `startsAt` of the way there. */
function throwCard(x: number, y = 0, startsAt = 0) {
  const after = (part: number) => ({
    absoluteX: part * x,
    absoluteY: part * y,
    translationX: (part - startsAt) * x,
    translationY: (part - startsAt) * y,
  });
  fireGestureHandler(getByGestureTestId('drag'), [
    { state: State.BEGAN, absoluteX: 0, absoluteY: 0 },
    { state: State.ACTIVE, ...after(startsAt) },
    { state: State.ACTIVE, ...after(1) },
    { state: State.END, ...after(1) },
  ]);
}

const aMoment = () => act(() => new Promise((resolve) => setTimeout(resolve)));

async function drag(...where: Parameters<typeof throwCard>) {
  await aMoment();
  await act(async () => throwCard(...where));
  await aMoment();
}

async function openDeck(size: number) {
  const server = fakeDeck(size);
  const app = await renderApp({ routes: server.routes });
  await onTop('Gift 1');
  return { server, ...app };
}

test('drags pass, like and Super Like, and a short one leaves the card on top', async () => {
  const { server } = await openDeck(5);
  await drag(60);
  await drag(-200);
  await onTop('Gift 2');
  await drag(200, -150);
  await onTop('Gift 3');
  await drag(100, -200);
  await onTop('Gift 4');
  expect(server.reactions()).toEqual(['pass gift-1', 'like gift-2', 'superlike gift-3']);
});

test('a second drag takes the next card before the first reaction is drawn', async () => {
  const { server } = await openDeck(5);
  await screen.findByText('Gift 2', { includeHiddenElements: true });
  await act(async () => [-200, 200].forEach((x) => throwCard(x)));
  await onTop('Gift 3');
  await waitFor(() => expect(server.reactions()).toEqual(['pass gift-1', 'like gift-2']));
});

test('pairs of drags find their cards on a device too busy to run its timers', async () => {
  const { server } = await openDeck(6);
  await screen.findByText('Gift 2', { includeHiddenElements: true });
  const throwTwo = () => act(async () => [-200, -200].forEach((x) => throwCard(x)));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await throwTwo();
  await throwTwo();
  await act(async () => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await onTop('Gift 5');
  await waitFor(() => expect(server.reactions()).toHaveLength(4));
});

test('a drag that the device notices late counts from where the finger landed', async () => {
  const { server } = await openDeck(3);
  await drag(150, 0, 0.9);
  await onTop('Gift 2');
  expect(server.reactions()).toEqual(['like gift-1']);
});

test('a card thrown at a full queue comes back, and can be thrown once there is room', async () => {
  const { server, services, store } = await openDeck(3);
  act(() => services.setOnline(false));
  const filling = Array.from({ length: 4500 }, () => ({ type: 'unsave', productId: 'other' }));
  act(() => store.dispatch(enqueue(filling)));
  await drag(200);
  await onTop('Gift 1');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  act(() => store.dispatch(deletionConfirmed({ userId: camille.id })));
  act(() => services.setOnline(true));
  await drag(-200);
  await waitFor(() => expect(server.reactions()).toEqual(['pass gift-1']));
});

test('the undo toast follows the latest reaction', async () => {
  const { server } = await openDeck(5);
  await press('Pass');
  await screen.findByText('Passed');
  await press('Like');
  await screen.findByText('Liked');
  await press('Undo');
  await onTop('Gift 2');
  await waitFor(() => expect(server.reactions()).toEqual(['pass gift-1']));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull());
});

test('five quick taps and a drag give one reaction for each card removed', async () => {
  const { server } = await openDeck(10);
  const like = button('Like');
  for (let tap = 0; tap < 3; tap++) fireEvent.press(like);
  // These two come before the screen is redrawn, so that both are meant for the fourth card.
  await act(async () => [1, 2].forEach(() => fireEvent.press(like)));
  await drag(-200);
  await onTop('Gift 6');
  const likes = [1, 2, 3, 4].map((number) => `like gift-${number}`);
  expect(server.reactions()).toEqual([...likes, 'pass gift-5']);
});

test('a toast, a Save, Buy and a tab switch leave the same card on top', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { server } = await openDeck(30);
  server.cards.reverse();
  await press('Save');
  await screen.findByText('Saved, and added to your wishlist');
  await press('Buy');
  expect(openURL).toHaveBeenCalledWith('https://shop.test/1');
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Discover' }));
  await waitFor(() => expect(server.asked).toHaveLength(2));
  await onTop('Gift 1');
  expect(server.reactions()).toEqual([]);
});

test('a slow second page shows a skeleton, and not the end of the deck', async () => {
  const { server } = await openDeck(21);
  const release = server.holdPages();
  const pass = button('Pass');
  for (let card = 0; card < 20; card++) await act(async () => fireEvent.press(pass));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No more ideas for these filters')).toBeNull();
  release();
  await onTop('Gift 21');
});

test('a deck of one card empties, turns its buttons off, and undo brings the card back', async () => {
  const { server } = await openDeck(1);
  await drag(200);
  await screen.findByText('No more ideas for these filters');
  for (const name of ['Pass', 'Save', 'Super Like', 'Like', 'Buy']) {
    expect(button(name)).toBeDisabled();
  }
  await press('Undo');
  await onTop('Gift 1');
  await waitFor(() => expect(server.reactions()).toEqual([]));
  await drag(-200);
  await waitFor(() => expect(server.reactions()).toEqual(['pass gift-1']));
  await press('Show passed cards again');
  await onTop('Gift 1');
});

test('the detail opens after an undo, and reacting there returns to the deck', async () => {
  const { server } = await openDeck(3);
  await press('Pass');
  await press('Undo');
  await onTop('Gift 1');
  perform('activate');
  await screen.findByText('All about gift 1.');
  await press('Super Like');
  await onTop('Gift 2');
  expect(screen.queryByText('All about gift 1.')).toBeNull();
  await waitFor(() => expect(server.reactions()).toEqual(['superlike gift-1']));
});

test('a screen reader has all five actions on the card, and hears why it is there', async () => {
  const server = fakeDeck(3);
  const reason = { kind: 'similar', title: 'Fig candle' } as const;
  server.cards[0] = aCard(1, { reason, likedBy: ['Hugo'] });
  const { services } = await renderApp({ routes: server.routes });
  const card = await screen.findByRole('button', {
    name: /^Gift 1, Orvelle, .*Hugo likes it too, Because you liked: Fig candle$/,
  });
  expect(card.props.accessibilityActions.flatMap(({ label }) => label ?? [])).toEqual([
    'Pass',
    'Like',
    'Super Like',
    'Save',
    'Buy',
  ]);
  perform('save');
  perform('like');
  await onTop('Gift 2');
  await waitFor(() => expect(server.reactions()).toEqual(['like gift-1']));
  expect(services.writes()[0].path).toBe('/favorites/gift-1');
});

test('a failed deck offers Retry, and an offline one says so and loads on reconnecting', async () => {
  const server = fakeDeck(3);
  const { services } = await renderApp({
    routes: { 'GET /products': refusal('internal_error') },
  });
  await screen.findByText('This didn’t load');
  act(() => services.setOnline(false));
  await press('Retry');
  await screen.findByText('Check your connection, then try again.');
  Object.assign(services.routes, server.routes);
  act(() => services.setOnline(true));
  await onTop('Gift 1');
});

test('offline, Buy says so and opens nothing', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockClear();
  const { services } = await openDeck(3);
  act(() => services.setOnline(false));
  await press('Buy');
  await waitFor(() => expect(screen.getAllByText('You’re offline')).toHaveLength(2));
  expect(openURL).not.toHaveBeenCalled();
});

test('the deck starts afresh when the data is deleted from another device', async () => {
  const { server, services } = await openDeck(3);
  server.cards.reverse();
  services.routes['GET /me'] = { ...camille, dataEpoch: 1 };
  services.routes['PUT /reactions'] = refusal('stale_data');
  await press('Like');
  await onTop('Gift 3');
});

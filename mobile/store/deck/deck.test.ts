import { waitFor } from '@testing-library/react-native';

import { fakeDeck } from '@/testing/fakeDeck';
import { fakeServices, refusal } from '@/testing/fakeServices';

import { signOut } from '../account';
import { createStore } from '../createStore';
import { react, undoReaction } from '../queue/enqueue';
import { seatTaken } from './deckSlice';
import { selectCurrentHand, selectDeckStatus } from './selectors';
import { dealIfDue, reactToTopCard } from './thunks';

const forMe = { eventId: null, query: {}, terms: 'for me' };
const forParty = { eventId: 'party', query: { eventId: 'party' }, terms: 'party' };
const settled = () => new Promise((resolve) => setTimeout(resolve));
const running: (() => void)[] = [];

afterEach(() => running.splice(0).forEach((stop) => stop()));

async function sitDown(server: ReturnType<typeof fakeDeck>, entries = new Map(), online = true) {
  const services = fakeServices({ routes: server.routes, entries });
  const { store, restored, flush, stop } = createStore(services);
  services.setOnline(online);
  await restored;
  running.push(
    stop,
    store.subscribe(() => store.dispatch(dealIfDue())),
  );
  store.dispatch(seatTaken(forMe));
  await settled();
  const queue = () => selectCurrentHand(store.getState())?.queue ?? [];
  async function swipe(kind = 'pass', times = 1) {
    let reaction;
    for (let done = 0; done < times; done++) {
      reaction = store.dispatch(reactToTopCard(queue()[0], kind));
      await settled();
    }
    return reaction;
  }
  const status = () => selectDeckStatus(store.getState(), forMe);
  return { store, services, flush, queue, swipe, status };
}

test('each of 45 products is shown once, and no page moves the top two cards', async () => {
  const server = fakeDeck(45);
  const { queue, swipe, status } = await sitDown(server);
  const shown = [];
  while (status() === 'cards') {
    const [top, ...under] = queue();
    shown.push(top);
    server.cards.reverse();
    await swipe();
    expect(queue().slice(0, 2)).toEqual(under.length > 1 ? under.slice(0, 2) : under);
  }
  expect(shown.sort()).toEqual(server.cards.map(({ id }) => id).sort());
  expect(status()).toBe('empty');
});

test('a card reacts once, and only from the top', async () => {
  const server = fakeDeck(3);
  const { store, queue } = await sitDown(server);
  store.dispatch(reactToTopCard('gift-2', 'like'));
  store.dispatch(reactToTopCard('gift-1', 'like'));
  store.dispatch(reactToTopCard('gift-1', 'pass'));
  await settled();
  expect(server.reactions()).toEqual(['like gift-1']);
  expect(queue()).toEqual(['gift-2', 'gift-3']);
});

test('a like replaces the cards below the top two, once the server knows of it', async () => {
  const server = fakeDeck(30);
  const { services, queue, swipe } = await sitDown(server);
  server.cards.reverse();
  await swipe('like');
  expect(services.requests.slice(-2).map(({ method }) => method)).toEqual(['PUT', 'GET']);
  expect(server.asked[1]).toEqual({ exclude: 'gift-2,gift-3' });
  expect(queue().slice(0, 4)).toEqual(['gift-2', 'gift-3', 'gift-30', 'gift-29']);
  expect(services.keptPictures).toContain('https://shop.test/30.png');
});

test('passes refresh the deck at every fifth', async () => {
  const server = fakeDeck(60);
  const { swipe } = await sitDown(server);
  await swipe('pass', 4);
  expect(server.asked).toHaveLength(1);
  await swipe();
  expect(server.asked).toHaveLength(2);
});

test('the deck is restocked at five cards left while reactions cannot be sent', async () => {
  const server = fakeDeck(45);
  server.routes['PUT /reactions'] = () => refusal('unavailable');
  const { queue, swipe } = await sitDown(server);
  await swipe('pass', 14);
  expect(queue()).toHaveLength(6);
  await swipe();
  expect(queue()).toEqual(server.cards.slice(15, 37).map(({ id }) => id));
});

test('a page that was chosen before a swipe does not bring that card back', async () => {
  const server = fakeDeck(30);
  const { queue, swipe } = await sitDown(server);
  const release = server.holdPages();
  await swipe('like');
  await swipe('pass', 3);
  release();
  await settled();
  expect(queue().slice(0, 3)).toEqual(['gift-5', 'gift-6', 'gift-7']);
  expect(queue()).not.toContain('gift-4');
});

test('undo puts the card back offline, and its delete follows the reaction', async () => {
  const server = fakeDeck(3);
  const { store, services, queue, swipe } = await sitDown(server);
  services.setOnline(false);
  store.dispatch(undoReaction(await swipe('like')));
  expect(queue()).toEqual(['gift-1', 'gift-2', 'gift-3']);
  services.setOnline(true);
  await waitFor(() =>
    expect(services.writes().map(({ method }) => method)).toEqual(['PUT', 'DELETE']),
  );
  expect(server.reactions()).toEqual([]);
});

test('a reaction takes its card out of that context alone, wherever it was made', async () => {
  const server = fakeDeck(3);
  const { store, services, queue } = await sitDown(server);
  services.setOnline(false);
  store.dispatch(react({ product: server.cards[0], eventId: 'party', kind: 'like' }));
  store.dispatch(react({ product: server.cards[1], eventId: null, kind: 'like' }));
  expect(queue()).toEqual(['gift-1', 'gift-3']);
});

test('an answer for a context that is no longer current is dropped', async () => {
  const server = fakeDeck(3);
  const releaseFirst = server.holdPages();
  const { store } = await sitDown(server);
  server.holdPages();
  store.dispatch(seatTaken(forParty));
  releaseFirst();
  await settled();
  expect(server.asked).toHaveLength(2);
  expect(store.getState().deck.hands).toEqual([]);
});

test('an answer for an account that has signed out is dropped', async () => {
  const server = fakeDeck(3);
  const release = server.holdPages();
  const { store } = await sitDown(server);
  await store.dispatch(signOut());
  release();
  await settled();
  expect(store.getState().deck.hands).toEqual([]);
});

test('the cards in hand are there after a cold start offline', async () => {
  const server = fakeDeck(30);
  const before = await sitDown(server);
  await before.swipe('pass', 2);
  await before.flush();
  const after = await sitDown(server, before.services.entries, false);
  expect(after.status()).toBe('cards');
  expect(after.queue()).toEqual(before.queue());
  await after.swipe('pass', 18);
  expect(after.status()).toBe('network');
});

test('a long sitting keeps only the cards that are still needed', async () => {
  const { store, swipe } = await sitDown(fakeDeck(120));
  await swipe('like', 60);
  expect(Object.keys(selectCurrentHand(store.getState()).cards)).toHaveLength(2 + 2 + 20);
});

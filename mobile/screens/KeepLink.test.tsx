import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Providers } from '@/components/app/Providers';
import { Navigation } from '@/navigation/Navigation';
import { Root } from '@/navigation/Root';
import { createStore } from '@/store/createStore';
import { loginExpired, signedIn, userReceived } from '@/store/slices/session';
import { camille, fakeServices, refusal, unreachable } from '@/testing/fakeServices';
import '@/testing/render';
import { aSharedList, INVITE_URL, leasBirthday, TOKEN } from '@/testing/sharing';
import { press } from '@/testing/user';

const NOTICE = 'The person who shared it will see your first name.';
const hugo = { ...camille, id: '00000000-0000-4000-8000-000000000060', name: 'Hugo' };
const urlListeners = new Set<(event: { url: string }) => void>();
let stopStore = () => {};

afterEach(() => stopStore());

/** Starts the app as the system does, with or without a link. */
async function launch(url: string | null, options = {}) {
  cleanup();
  stopStore();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  const services = fakeServices(options);
  const { store, restored, stop, flush } = createStore(services);
  stopStore = stop;
  await restored;
  render(
    <Providers store={store}>
      <Navigation>
        <Root />
      </Navigation>
    </Providers>,
  );
  await act(async () => undefined);
  return { store, services, flush };
}

const openWhileRunning = (url: string) =>
  act(async () => urlListeners.forEach((listener) => listener({ url })));
const findHeading = (name: string) => screen.findByRole('heading', { name });

function linkToJoin() {
  let joined = false;
  return {
    [`GET /invites/${TOKEN}`]: () => (joined ? aSharedList() : refusal('join_required')),
    [`POST /invites/${TOKEN}/join`]: () => ((joined = true), null),
  };
}

test.each([INVITE_URL, `giftdiscovery://app/invite/${TOKEN}`])(
  'a cold start by %s shows the name to nobody until the user opens the list',
  async (url) => {
    const { services } = await launch(url, { routes: linkToJoin() });
    await screen.findByText(NOTICE);
    expect(services.writes()).toEqual([]);

    press('Open the list');
    await findHeading('Pieter’s wishlist');
    press('Back');
    await screen.findByRole('tab', { name: 'Discover', selected: true });
  },
);

test('a link opened while the app runs shows its list, and a second link its own', async () => {
  await launch(null, {
    routes: {
      [`GET /invites/${TOKEN}`]: aSharedList(),
      'GET /invites/second': aSharedList({ ownerName: 'Anne' }),
    },
  });
  await screen.findByRole('tab', { name: 'Discover' });
  await openWhileRunning(INVITE_URL);
  await findHeading('Pieter’s wishlist');
  await openWhileRunning('https://gifts.test/app/invite/second');
  await findHeading('Anne’s wishlist');
});

test.each(['cold', 'warm'])(
  'a %s link survives sign-up, Profile setup and a restart, and is followed only once',
  async (start) => {
    const device = { user: null, entries: new Map(), routes: linkToJoin() };
    const first = await launch(start === 'cold' ? INVITE_URL : null, device);
    await screen.findByLabelText('Email');
    if (start === 'warm') await openWhileRunning(INVITE_URL);
    await screen.findByText(NOTICE);

    const newcomer = { ...camille, name: null };
    device.routes['GET /me'] = newcomer;
    await act(async () => first.store.dispatch(signedIn({ token: 'token', user: newcomer })));
    await act(first.flush);

    const second = await launch(null, device);
    await screen.findByLabelText('First name');
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    device.routes['GET /me'] = camille;
    await act(async () => second.store.dispatch(userReceived(camille)));
    await findHeading('Pieter’s wishlist');
    await act(second.flush);

    await launch(null, device);
    await screen.findByRole('tab', { name: 'Discover', selected: true });
  },
);

test('a link survives a login that turns out to have expired', async () => {
  const routes = { [`GET /invites/${TOKEN}`]: refusal('token_invalid') };
  const { store } = await launch(INVITE_URL, { routes });
  await screen.findByLabelText('Email');

  Object.assign(routes, linkToJoin());
  await act(async () => store.dispatch(signedIn({ token: 'fresh', user: camille })));
  await findHeading('Pieter’s wishlist');
});

test('a list that was open when a login expired does not open for another account', async () => {
  const routes = { [`GET /invites/${TOKEN}`]: aSharedList() };
  const { store, services } = await launch(INVITE_URL, { routes });
  await findHeading('Pieter’s wishlist');
  await act(async () => store.dispatch(loginExpired()));
  await screen.findByLabelText('Email');

  Object.assign(routes, linkToJoin());
  await act(async () => store.dispatch(signedIn({ token: 'other', user: hugo })));
  await screen.findByRole('tab', { name: 'Discover', selected: true });
  expect(services.writes()).toEqual([]);
});

test('a link opened after a login expired opens for whoever signs in', async () => {
  const { store } = await launch(null, { routes: linkToJoin() });
  await act(async () => store.dispatch(loginExpired()));
  await screen.findByLabelText('Email');
  await openWhileRunning(INVITE_URL);
  await act(async () => store.dispatch(signedIn({ token: 'other', user: hugo })));
  await findHeading('Pieter’s wishlist');
});

test('an owner who opens their own link lands on their own screen, and does not join', async () => {
  const event = { ...leasBirthday, relationIds: [] };
  const { services } = await launch(INVITE_URL, {
    routes: {
      [`GET /invites/${TOKEN}`]: aSharedList({ isOwner: true }),
      'GET /invites/event': aSharedList({ isOwner: true, event }),
      'GET /events': { items: [event] },
    },
  });
  await screen.findByRole('tab', { name: 'Wishlist', selected: true });
  await openWhileRunning('https://gifts.test/app/invite/event');
  await screen.findByRole('button', { name: 'Edit the event' });
  expect(services.writes()).toEqual([]);
});

test('a network failure offers Retry, and only a dead link is called no longer valid', async () => {
  const routes = { [`GET /invites/${TOKEN}`]: unreachable };
  await launch(INVITE_URL, { routes });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('This link is no longer valid')).toBeNull();

  routes[`GET /invites/${TOKEN}`] = refusal('invite_invalid');
  press('Retry');
  await findHeading('This link is no longer valid');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull());
});

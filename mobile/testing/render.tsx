import type { Language } from '@gift-discovery/domain/vocabulary';
import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { toast } from 'sonner-native';

import { Providers } from '@/components/app/Providers';
import { linking } from '@/navigation/linking';
import { Navigation } from '@/navigation/Navigation';
import { createStore } from '@/store/createStore';
import { preferencesChanged } from '@/store/slices/preferences';

import { fakeServices } from './fakeServices';

type Options = Parameters<typeof fakeServices>[0] & { language?: Language };

// A busy machine can need more than the usual second.
configure({ asyncUtilTimeout: 10_000 });

const running: (() => void)[] = [];

afterEach(() => {
  cleanup();
  toast.dismiss();
  running.splice(0).forEach((stop) => stop());
});

async function start(app: ReactElement, { language, ...options }: Options) {
  const services = fakeServices(options);
  const { store, restored, stop } = createStore(services);
  running.push(stop);
  await restored;
  if (language) store.dispatch(preferencesChanged({ language }));
  render(<Providers store={store}>{app}</Providers>);
  await act(async () => undefined);
  return { store, services };
}

/** The whole app on the real store, opened at a path such as `events/ID`. */
export function renderApp({ path = '', ...options }: Options & { path?: string } = {}) {
  // Loaded on demand, so that a test of one component does not pay for every screen.
  const { Root } = jest.requireActual('@/navigation/Root');
  return start(
    <Navigation initialState={getStateFromPath(`/app/${path}`, linking.config)}>
      <Root />
    </Navigation>,
    options,
  );
}

const Stack = createNativeStackNavigator();

/** One screen or component on the real store, with nowhere to navigate to. */
export function renderScreen(
  Subject: ComponentType<never>,
  { params, ...options }: Options & { params?: object } = {},
) {
  return start(
    <Navigation initialState={{ routes: [{ name: 'Subject', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject" component={Subject as ComponentType} />
      </Stack.Navigator>
    </Navigation>,
    options,
  );
}

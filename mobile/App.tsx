import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { Providers } from '@/components/app/Providers';
import { useIsReady } from '@/hooks/app/useIsReady';
import { Navigation } from '@/navigation/Navigation';
import { Root } from '@/navigation/Root';
import { createDeviceServices } from '@/services/deviceServices';
import { createStore } from '@/store/createStore';

void preventAutoHideAsync();
const { store } = createStore(createDeviceServices());

export function App(): ReactNode {
  return (
    <Providers store={store}>
      <Screens />
    </Providers>
  );
}

/** After a crash the app reopens on its first screen, and not on the address that crashed. */
const firstScreen = { routes: [] };

function Screens(): ReactNode {
  if (!useIsReady()) return null;
  return (
    <ErrorBoundary>
      {(recovered) => (
        <Navigation initialState={recovered ? firstScreen : undefined}>
          <Root />
        </Navigation>
      )}
    </ErrorBoundary>
  );
}

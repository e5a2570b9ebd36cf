import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { Providers } from '@/components/app/Providers';
import { useIsReady } from '@/hooks/useIsReady';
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

function Screens(): ReactNode {
  if (!useIsReady()) return null;
  return (
    <Navigation>
      <Root />
    </Navigation>
  );
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from './services';

/** "Online" means that our own API answers, whatever the rest of the internet does. */
export function createNetwork(apiAddress: string): Network {
  NetInfo.configure({
    reachabilityUrl: `${apiAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  return {
    onReachabilityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) listener(false);
        else if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    recheck: () => void NetInfo.refresh(),
  };
}

import { AppState, Linking } from 'react-native';

let awaitedReturn: { remove(): void } | undefined;

/**
 * Opens a retailer's page in the browser. `onReturn` runs once, when the app is in front again.
 * On the web React Native's Linking opens a new tab, where Expo's would replace the app.
 */
export async function visitShop(url: string, onReturn?: () => void): Promise<void> {
  awaitedReturn?.remove();
  await Linking.openURL(url);
  if (!onReturn) return;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    onReturn();
  });
  awaitedReturn = subscription;
}

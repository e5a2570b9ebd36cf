import Constants from 'expo-constants';

function developmentAddress(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

/** In development the API runs on the computer that serves the bundle. */
export const apiAddress: string = Constants.expoConfig?.extra?.apiAddress ?? developmentAddress();

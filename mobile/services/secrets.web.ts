import AsyncStorage from '@react-native-async-storage/async-storage';

import { LOGIN_KEY } from './tokenVault';

/** Browsers have no keychain. */
export const secrets = AsyncStorage;

const tokenIn = (login: string | null): unknown => login && JSON.parse(login).token;

// Tabs share the login. One that kept an earlier account would show its lists, and store it again.
addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key === LOGIN_KEY && tokenIn(oldValue) !== tokenIn(newValue)) location.reload();
});

import AsyncStorage from '@react-native-async-storage/async-storage';

/** Browsers have no keychain. */
export const secrets = AsyncStorage;

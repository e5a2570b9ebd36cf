import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createHttpClient } from 'axios';
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

import { deviceLanguage } from '@/locales/i18n';

import { apiAddress } from './apiAddress';
import { createNetwork } from './network';
import { createPictureCache } from './pictureCache';
import { createLocalPushGateway } from './pushGateway';
import { secrets } from './secrets';
import type { Services } from './services';
import { createTokenVault } from './tokenVault';

export function createDeviceServices(): Services {
  return {
    http: createHttpClient({ baseURL: apiAddress }),
    storage: AsyncStorage,
    vault: createTokenVault(secrets),
    network: createNetwork(apiAddress),
    push: createLocalPushGateway(),
    pictures: createPictureCache(),
    // Browsers keep randomUUID to https, and `npm run phone` serves invite links over plain http.
    newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    deviceLanguage,
  };
}

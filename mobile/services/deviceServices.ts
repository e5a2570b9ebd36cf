import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';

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
    newId: randomUUID,
    deviceLanguage,
  };
}

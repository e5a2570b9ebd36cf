import type { SignedIn } from '@gift-discovery/domain/api/accounts';
import type { Language } from '@gift-discovery/domain/vocabulary';
import type { AxiosInstance } from 'axios';

import type { PushGateway } from './pushGateway';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The token and its user are one entry, so that no crash can pair one with another account. */
export interface TokenVault {
  read(): Promise<SignedIn | null>;
  write(login: SignedIn): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  onReachabilityChange(listener: (online: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  recheck(): void;
}

export interface PictureCache {
  keep(urls: string[]): void;
  clear(): void;
}

/** Everything that the store needs of the device. */
export interface Services {
  http: AxiosInstance;
  storage: KeyValueStorage;
  vault: TokenVault;
  network: Network;
  push: PushGateway;
  pictures: PictureCache;
  newId(): string;
  deviceLanguage(): Language;
}

import type { Dispatch, Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { FLUSH, KEY_PREFIX, persistReducer, type PersistConfig, type Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/services';

import { ownerChanged } from '../slices/session';

const WRITE_EVERY_MS = 200;

export interface Persistence {
  /** Kept whoever signs in. */
  forDevice<State>(key: string, reducer: Reducer<State>, options?: Options<State>): Reducer<State>;
  /** Kept for one account. It starts afresh on sign-out, on sign-in and when data is deleted. */
  forAccount<State>(key: string, reducer: Reducer<State>, options?: Options<State>): Reducer<State>;
  /** Removes what `forAccount` stored, and with it the last trace of whose it was. */
  forgetAccount(): Promise<void>;
}

type Options<State> = Pick<PersistConfig<State>, 'whitelist' | 'blacklist' | 'transforms'>;

/** After a failed read redux-persist writes its empty state over what is stored. This refuses. */
export function neverOverwritingUnread(storage: Storage): Storage {
  let read = false;
  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      read = true;
      return value;
    },
    setItem: (key, value) =>
      read ? storage.setItem(key, value) : Promise.reject(new Error(`${key} was never read`)),
    removeItem: (key) => storage.removeItem(key),
  };
}

/** Signs each entry, so that one left by a crash during sign-out is never read as the next user's. */
function signedByOwner(storage: Storage, getOwner: () => string | null): Storage {
  const signature = (): string => `${getOwner()} `;
  return {
    async getItem(key) {
      const value: string | null = await storage.getItem(key);
      return value?.startsWith(signature()) ? value.slice(signature().length) : null;
    },
    setItem: (key, value) => storage.setItem(key, signature() + value),
    removeItem: (key) => storage.removeItem(key),
  };
}

export function persisted<State>(
  reducer: Reducer<State>,
  config: PersistConfig<State>,
): Reducer<State> {
  // With a time-out, a slow read counts as an empty one.
  const patient = { timeout: 0, throttle: WRITE_EVERY_MS, ...config };
  const persisting = persistReducer(patient, reducer) as unknown as Reducer<State>;
  return (state, action) => {
    if (state && action.type === FLUSH && (action.key ?? config.key) !== config.key) return state;
    // Its own actions copy the slice, which would redraw whatever selects it.
    const next = persisting(state, action);
    return state && shallowEqual(state, next) ? state : next;
  };
}

/** Writes one slice now, and leaves the others to their turn. */
export function flushSlice(dispatch: Dispatch, key: string): Promise<unknown> {
  return new Promise((result) => dispatch({ type: FLUSH, key, result }));
}

export function createPersistence(
  storage: KeyValueStorage,
  getOwner: () => string | null,
): Persistence {
  const accountKeys: string[] = [];
  return {
    forDevice: (key, reducer, options) =>
      persisted(reducer, { ...options, key, storage: neverOverwritingUnread(storage) }),
    forAccount(key, reducer, options) {
      accountKeys.push(KEY_PREFIX + key);
      return persisted(
        (state, action) => reducer(ownerChanged.match(action) ? undefined : state, action),
        { ...options, key, storage: neverOverwritingUnread(signedByOwner(storage, getOwner)) },
      );
    },
    forgetAccount: () => storage.multiRemove(accountKeys),
  };
}

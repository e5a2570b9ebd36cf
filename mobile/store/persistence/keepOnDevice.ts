import { persistStore, type PersistorOptions } from 'redux-persist';

import type { Services } from '@/services/services';

import { api } from '../api/api';
import { copiesRestored } from '../copies/copiesSlice';
import type { AppStore, Listen } from '../createStore';
import { preferencesChanged } from '../slices/preferences';
import {
  deviceRestored,
  selectIsRestored,
  selectLogin,
  selectOwner,
  signedIn,
} from '../slices/session';
import { createCopyStorage } from './copyStorage';
import type { Persistence } from './persistence';

const COPIES_PAUSE_MS = 500;

/** Copies and the login can be had again from the server, so losing a write costs no data. */
const tolerated = (): null => null;

export interface Device {
  /** Resolves once the store holds what the device had kept. */
  restored: Promise<void>;
  /** Writes everything that is not written yet. */
  flush(): Promise<void>;
}

export function keepOnDevice(
  store: AppStore,
  listen: Listen,
  { storage, vault }: Services,
  persistence: Persistence,
): Device {
  const copyStorage = createCopyStorage(storage);
  let onRehydrated = (): void => undefined;
  const manual = { manualPersist: true } as PersistorOptions;
  const persistor = persistStore(store, manual, () => onRehydrated());

  let writing: Promise<unknown> = Promise.resolve();
  const inTurn = (write: () => Promise<void>): Promise<unknown> =>
    (writing = writing.then(write).catch(tolerated));

  const writeCopies = (): Promise<unknown> =>
    inTurn(() => copyStorage.write(selectOwner(store.getState()), store.getState().copies.lists));

  async function flush(): Promise<void> {
    await Promise.all([persistor.flush(), writeCopies()]);
  }

  async function restore(): Promise<void> {
    const login = await vault.read().catch(tolerated);
    if (login) store.dispatch(signedIn(login));
    const owner = selectOwner(store.getState());
    const [copies] = await Promise.all([
      owner === null ? null : copyStorage.read(owner).catch(tolerated),
      new Promise<void>((resolve) => {
        onRehydrated = resolve;
        persistor.persist();
      }),
    ]);
    if (copies) store.dispatch(copiesRestored(copies));
    store.dispatch(deviceRestored());
  }

  listen({ actionCreator: preferencesChanged, effect: () => void persistor.flush() });
  listen({
    predicate: (_action, state, before) =>
      selectIsRestored(state) && selectOwner(state) !== selectOwner(before),
    effect: () => void persistence.forgetAccount().catch(tolerated),
  });
  listen({
    predicate: (_action, state, before) =>
      selectIsRestored(state) && selectLogin(state) !== selectLogin(before),
    async effect(_action, { getState }) {
      const login = selectLogin(getState());
      void inTurn(() => (login ? vault.write(login) : vault.clear()));
      await flush();
    },
  });
  listen({
    predicate: (_action, state, before) =>
      selectIsRestored(state) && state.copies.lists !== before.copies.lists,
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      await listener.delay(COPIES_PAUSE_MS);
      await writeCopies();
    },
  });
  listen({ actionCreator: api.internalActions.onFocusLost, effect: flush });

  return { restored: restore(), flush };
}

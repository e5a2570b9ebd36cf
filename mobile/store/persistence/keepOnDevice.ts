import { isAnyOf } from '@reduxjs/toolkit';
import { persistStore, type PersistorOptions } from 'redux-persist';

import type { Services } from '@/services/services';

import { api } from '../api/api';
import { copiesRestored } from '../copies/copiesSlice';
import type { AppStore, Listen } from '../createStore';
import { changesQueued, selectWaitingChanges } from '../queue/queueSlice';
import { sendingRested } from '../queue/sender';
import { preferencesChanged } from '../slices/preferences';
import {
  deviceRestored,
  selectIsRestored,
  selectLogin,
  selectOwner,
  signedIn,
} from '../slices/session';
import { createCopyStorage } from './copyStorage';
import type { DurableQueue } from './durableQueue';

const COPIES_PAUSE_MS = 300;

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
  queue: DurableQueue,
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

  async function flushSlices(): Promise<void> {
    await Promise.all([persistor.flush(), queue.recover(store.dispatch)]);
    await persistor.flush();
  }

  async function flush(): Promise<void> {
    await Promise.all([flushSlices(), writeCopies()]);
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

  listen({
    matcher: isAnyOf(changesQueued, sendingRested, preferencesChanged),
    effect: flushSlices,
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
      // A copy that holds the last confirmed change is written before the queue forgets it.
      if (selectWaitingChanges(listener.getState()).length > 0)
        await listener.delay(COPIES_PAUSE_MS);
      await writeCopies();
    },
  });
  listen({ actionCreator: api.internalActions.onFocusLost, effect: flush });

  return { restored: restore(), flush };
}

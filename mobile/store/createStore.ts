import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ListenerEffectAPI,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { api } from './api/api';
import { copiesSlice } from './copies/copiesSlice';
import { openFavoriteSlice } from './favorites/openFavorite';
import { featureReducers } from './features';
import { keepFresh } from './keepFresh';
import { createDurableQueue } from './persistence/durableQueue';
import { keepOnDevice, type Device } from './persistence/keepOnDevice';
import { createPersistence } from './persistence/persistence';
import { selectWaitingChanges, type QueueState } from './queue/queueSlice';
import { keepSending } from './queue/sender';
import { connectionSlice } from './slices/connection';
import { noticeRaised, noticesSlice } from './slices/notices';
import { ownerChanged, selectOwner, selectUser, sessionSlice } from './slices/session';

const passingReducers = {
  api: api.reducer,
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  notices: noticesSlice.reducer,
  copies: copiesSlice.reducer,
  openFavorite: openFavoriteSlice.reducer,
};

export type RootState = StateFromReducersMapObject<
  typeof passingReducers & ReturnType<typeof featureReducers>
> & { queue: QueueState };
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;
export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Services>;

export interface RunningStore extends Device {
  store: AppStore;
  stop(): void;
}

/** No render ever sees one account's login beside another's data. */
function announcingOwner(reducer: Reducer<RootState>): Reducer<RootState> {
  return (state, action) => {
    const next = reducer(state, action);
    const sameOwner = !state || selectOwner(state) === selectOwner(next);
    return sameOwner ? next : reducer(next, ownerChanged(selectUser(next)));
  };
}

export function createStore(services: Services): RunningStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const listen = listeners.startListening as Listen;
  // redux-persist flushes from inside a reducer, where the store may not be read.
  let owner: string | null = null;
  const persistence = createPersistence(services.storage, () => owner);
  const queue = createDurableQueue(services.storage, () => {
    const atRisk = selectWaitingChanges(store.getState()).length > 0;
    if (atRisk) store.dispatch(noticeRaised('storageFailed'));
  });

  const store: AppStore = configureStore({
    reducer: announcingOwner(
      combineReducers({
        ...passingReducers,
        ...featureReducers(persistence),
        queue: queue.reducer,
      }),
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, thousands of products included.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The state holds the token.
    devTools: false,
  });

  store.subscribe(() => (owner = selectOwner(store.getState())));
  keepSending(listen, queue);
  const stopRefreshing = keepFresh(store, listen, services);

  return {
    store,
    ...keepOnDevice(store, listen, services, persistence),
    stop() {
      stopRefreshing();
      listeners.clearListeners();
      store.dispatch(api.util.resetApiState());
    },
  };
}

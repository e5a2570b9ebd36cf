import type { Dispatch, Reducer } from '@reduxjs/toolkit';
import { createTransform, getStoredState, REHYDRATE, type PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '@/services/services';

import type { QueuedChange } from '../queue/changes';
import { queueReducer, withStoredQueue, type QueueState } from '../queue/queueSlice';
import { sparingOtherTabs } from './otherTabs';
import { flushSlice, neverOverwritingUnread, persisted } from './persistence';

const KEY = 'queue';
const PRODUCT_CHARACTERS = 300_000;

/** Keeps the entry small: older changes go without their product, which only serves to show them. */
function withinRoom(changes: QueuedChange[]): QueuedChange[] {
  let room = PRODUCT_CHARACTERS;
  const newestFirst = [...changes].reverse().map((change) => {
    if (!('product' in change) || !change.product) return change;
    if (room > 0) room -= JSON.stringify(change.product).length;
    return room > 0 ? change : { ...change, product: undefined };
  });
  return newestFirst.reverse();
}

const compact = createTransform(
  (waiting: QueueState['waiting']) =>
    Object.fromEntries(Object.entries(waiting).map(([id, changes]) => [id, withinRoom(changes)])),
  null,
  { whitelist: ['waiting'] },
);

export interface DurableQueue {
  reducer: Reducer<QueueState>;
  /** Reads again what an earlier run left, if that has failed. False while it stays unread. */
  recover(dispatch: Dispatch): Promise<boolean>;
  flush(dispatch: Dispatch): Promise<void>;
}

export function createDurableQueue(
  storage: KeyValueStorage,
  onWriteFailure: () => void,
): DurableQueue {
  let unread = false;
  let recovery: Promise<void> | null = null;

  const config: PersistConfig<QueueState> = {
    key: KEY,
    storage: neverOverwritingUnread(sparingOtherTabs(storage)),
    transforms: [compact],
    stateReconciler: (stored: QueueState, _initial, state) => withStoredQueue(stored, state),
    writeFailHandler: onWriteFailure,
    getStoredState: readStored as PersistConfig<QueueState>['getStoredState'],
  };

  async function readStored(): Promise<object | undefined> {
    try {
      const stored = await getStoredState(config);
      unread = false;
      return stored;
    } catch (error) {
      // Reading a damaged entry again would give the same.
      unread = !(error instanceof SyntaxError);
      throw error;
    }
  }

  async function rehydrate(dispatch: Dispatch): Promise<void> {
    const stored = await readStored().catch(() => null);
    if (stored !== null)
      dispatch({ type: REHYDRATE, key: KEY, payload: stored ?? { waiting: {} } });
    recovery = null;
  }

  async function recover(dispatch: Dispatch): Promise<boolean> {
    if (unread) recovery ??= rehydrate(dispatch);
    await recovery;
    return !unread;
  }

  return {
    reducer: persisted(queueReducer, config),
    recover,
    async flush(dispatch) {
      await recover(dispatch);
      await flushSlice(dispatch, KEY);
    },
  };
}

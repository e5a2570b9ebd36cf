import type { Storage } from 'redux-persist';

/** A phone runs the app once, so nobody else writes to its queue. */
export function sparingOtherTabs(storage: Storage): Storage {
  return storage;
}

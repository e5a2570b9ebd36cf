import type { Storage } from 'redux-persist';

import type { QueuedChange } from '../queue/changes';
import type { QueueState } from '../queue/queueSlice';

type Waiting = QueueState['waiting'];

/** redux-persist stores each field of a slice as JSON inside JSON. */
function waitingIn(entry: string | null): Waiting {
  return entry === null ? {} : JSON.parse(JSON.parse(entry).waiting);
}

/** A tab may have stored a change without its product. */
const identityOf = (change: QueuedChange): string =>
  JSON.stringify({ ...change, product: undefined });

function without(changes: QueuedChange[], known: QueuedChange[] = []): QueuedChange[] {
  const identities = new Set(known.map(identityOf));
  return changes.filter((change) => !identities.has(identityOf(change)));
}

/** What other tabs have stored, followed by this tab's `next` in place of its `previous`. */
function merge(stored: string, previous: string | null, next: string): string {
  const known = waitingIn(previous);
  const waiting = waitingIn(next);
  for (const [userId, changes] of Object.entries(waitingIn(stored))) {
    const theirs = without(changes, known[userId]);
    if (theirs.length > 0) waiting[userId] = [...theirs, ...(waiting[userId] ?? [])];
  }
  return JSON.stringify({ ...JSON.parse(next), waiting: JSON.stringify(waiting) });
}

/** Tabs share the stored queue, so each replaces only the changes that it knows of. */
export function sparingOtherTabs(storage: Storage): Storage {
  let own: string | null = null;
  let writing: Promise<void> = Promise.resolve();

  return {
    getItem: async (key) => (own = await storage.getItem(key)),
    setItem(key, next) {
      const write = async (): Promise<void> => {
        const stored: string | null = await storage.getItem(key);
        await storage.setItem(key, stored && stored !== own ? merge(stored, own, next) : next);
        own = next;
      };
      return (writing = writing.then(write, write));
    },
    removeItem: (key) => storage.removeItem(key),
  };
}

import { Worker } from 'node:worker_threads';

import { createBirpc, type BirpcReturn } from 'birpc';

import type { Ranker } from './ranker';

export type RemoteRanker = BirpcReturn<Ranker>;

export interface RankerThread {
  ranker: RemoteRanker;
  /** Calls that are under way fail. */
  stop: () => Promise<void>;
}

/**
 * Ranking is half the work of a deck request, and learning takes seconds, so both get a core of their
 * own. Should the thread itself fail, the process ends, as for any uncaught error.
 */
export function startRanker(): RankerThread {
  const thread = new Worker(new URL('ranker-thread.js', import.meta.url));
  const ranker = createBirpc<Ranker>(
    {},
    {
      post: (message) => thread.postMessage(message),
      on: (listener) => thread.on('message', listener),
      timeout: -1,
    },
  );
  thread.unref();
  return {
    ranker,
    async stop() {
      ranker.$close();
      await thread.terminate();
    },
  };
}

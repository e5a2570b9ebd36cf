import { parentPort } from 'node:worker_threads';

import { createBirpc } from 'birpc';

import { Ranker } from './ranker';

createBirpc(new Ranker(), {
  bind: 'functions',
  post: (message) => parentPort?.postMessage(message),
  on: (listener) => parentPort?.on('message', listener),
});

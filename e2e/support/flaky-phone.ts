import { setImmediate as settle } from 'node:timers/promises';

import type { SignedIn } from '@gift-discovery/domain/api/accounts';

import type { KeyValueStorage } from '@/services/services';
import { createTokenVault } from '@/services/tokenVault';
import { createStore, type RunningStore } from '@/store/createStore';
import { selectWaitingChanges } from '@/store/queue/queueSlice';
import { selectUser, signedIn, signedOut } from '@/store/slices/session';
import {
  fakeServices,
  httpOver,
  memoryStorage,
  refusal,
  Reply,
  unreachable,
  type FakeRequest,
} from '@/testing/fakeServices';

import type { Client, Method } from '../../server/testing/client';

export const fates = [
  'answered',
  'lost on the way',
  'answer lost',
  'sent twice',
  'error 500',
  'error 500 after saving',
  'error 401',
] as const;
export type Fate = (typeof fates)[number];

/** The real store, on a network where the test decides the fate of each write. */
export class FlakyPhone {
  app!: RunningStore;
  readonly #entries = new Map<string, string>();
  #services!: ReturnType<typeof fakeServices>;
  #kill = () => undefined as unknown;
  #underWay: { request: FakeRequest; answer(reply: Reply): void }[] = [];

  constructor(
    private readonly server: Client,
    private readonly onWrite: (request: FakeRequest) => void,
  ) {}

  /** Kills the app, if it runs, with no chance to write anything more, and starts it. */
  async start(failedReads = 0) {
    this.stop();
    let alive = true;
    const disk = memoryStorage(this.#entries);
    const storage: KeyValueStorage = {
      ...memoryStorage(),
      getItem: (key) =>
        key.endsWith('queue') && failedReads-- > 0
          ? Promise.reject(new Error('The disk is busy'))
          : disk.getItem(key),
      setItem: async (key, value) => void (alive && disk.setItem(key, value)),
      removeItem: async (key) => void (alive && disk.removeItem(key)),
    };
    const http = httpOver((request) => {
      if (request.method === 'GET' || !alive) return unreachable;
      this.onWrite(request);
      return new Promise((answer) => this.#underWay.push({ request, answer }));
    });

    this.#services = fakeServices({ user: null });
    const app = createStore({ ...this.#services, http, storage, vault: createTokenVault(storage) });
    this.app = app;
    this.#kill = () => {
      alive = false;
      app.stop();
    };
    await app.restored;
    await settle();
  }

  stop() {
    this.#kill();
    this.#underWay = [];
  }

  async signInAs(login: SignedIn) {
    const { dispatch, getState } = this.app.store;
    if (selectUser(getState())?.id === login.user.id) return;
    dispatch(signedOut());
    dispatch(signedIn(login));
    await settle();
  }

  /** Lets the server see the write that is under way, and keeps its answer from the app. */
  async reachServer() {
    const [write] = this.#underWay;
    if (write) await this.#forward(write.request);
  }

  async deliver(fate: Fate) {
    // Coming back to the foreground ends the pause after a failure.
    if (this.#underWay.length === 0) this.#services.network.setForeground(true);
    await settle();
    const write = this.#underWay.shift();
    write?.answer(await this.#replyTo(write.request, fate));
    await settle();
  }

  async drain() {
    const waiting = () => selectWaitingChanges(this.app.store.getState()).length;
    for (let tries = waiting() + 5; tries > 0; tries--) {
      await this.deliver('answered');
      if (waiting() === 0) return;
    }
    throw new Error('The queue is stuck');
  }

  async #forward({ method, url, body, headers }: FakeRequest) {
    const answer = await this.server.send(method as Method, url, body, headers);
    if (answer.status >= 400) throw new Error(`${method} ${url}: ${answer.body.code}`);
    return new Reply(answer.status, answer.body, answer.headers);
  }

  async #replyTo(request: FakeRequest, fate: Fate) {
    switch (fate) {
      case 'answered':
        return this.#forward(request);
      case 'lost on the way':
        return unreachable;
      case 'answer lost':
        return this.#forward(request).then(() => unreachable);
      case 'sent twice':
        return (await Promise.all([this.#forward(request), this.#forward(request)]))[1];
      case 'error 500':
        return refusal('internal_error');
      case 'error 500 after saving':
        return this.#forward(request).then(() => refusal('internal_error'));
      case 'error 401':
        return refusal('token_invalid');
    }
  }
}

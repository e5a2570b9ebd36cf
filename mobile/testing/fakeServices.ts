import type { SignedIn, User } from '@gift-discovery/domain/api/accounts';
import { errorStatuses, type ErrorCode } from '@gift-discovery/domain/api/errors';
import { AxiosError, create as createHttpClient, type AxiosInstance } from 'axios';

import { createLocalPushGateway } from '@/services/pushGateway';
import type { KeyValueStorage, Network, Services } from '@/services/services';
import { createTokenVault } from '@/services/tokenVault';

export interface FakeRequest {
  method: string;
  path: string;
  /** The path with its query. */
  url: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

/** An answer other than a plain 200. A null status is a request that got no answer. */
export class Reply {
  constructor(
    readonly status: number | null,
    readonly body: unknown = '',
    readonly headers: Record<string, unknown> = {},
  ) {}
}

export const refusal = (code: ErrorCode) => new Reply(errorStatuses[code], { code, message: code });
export const unreachable = new Reply(null);

type Answer = (request: FakeRequest) => unknown;

/** Keyed like `'PUT /favorites/:id'`. A value is a body, a `Reply`, or a function that gives one. */
export type Routes = Record<string, Answer | object | null>;

/** The real axios, over a transport of the test's own. */
export function httpOver(answer: Answer): AxiosInstance {
  const http = createHttpClient({
    async adapter(config) {
      const url = new URL(http.getUri(config), 'http://api.test');
      const result = await answer({
        method: String(config.method).toUpperCase(),
        path: url.pathname,
        url: url.pathname + url.search,
        query: Object.fromEntries(url.searchParams),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data && JSON.parse(config.data),
      });
      const { status, body, headers } = result instanceof Reply ? result : new Reply(200, result);
      if (status === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const response = { status, statusText: '', data: body, headers: headers as never, config };
      if (config.validateStatus?.(status)) return response;
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  });
  return http;
}

export function memoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

function fakeNetwork() {
  const reachability = new Set<(online: boolean) => void>();
  const foreground = new Set<(inForeground: boolean) => void>();
  const network: Network = {
    onReachabilityChange: (listener) =>
      reachability.add(listener).delete.bind(reachability, listener),
    onForegroundChange: (listener) => foreground.add(listener).delete.bind(foreground, listener),
    recheck: () => undefined,
  };
  return {
    ...network,
    setOnline: (online: boolean) => reachability.forEach((listener) => listener(online)),
    setForeground: (active: boolean) => foreground.forEach((listener) => listener(active)),
  };
}

export const camille: User = {
  id: '00000000-0000-4000-8000-00000000ca11',
  email: 'camille@example.com',
  name: 'Camille',
  country: 'FR',
  gender: 'undisclosed',
  birthDate: '1990-05-17',
  dataEpoch: 0,
  createdAt: '2026-01-01T00:00:00.000Z',
};

function unscripted({ method, path, body }: FakeRequest, user: User | null): unknown {
  if (method !== 'GET') return body ?? null;
  return path === '/me' ? user : { items: [] };
}

interface Options {
  /** Who the device remembers as signed in. */
  user?: User | null;
  /** Without a route, a list is empty and a write answers with what it was sent. */
  routes?: Routes;
  /** Pass the same entries again to start the app a second time on one device. */
  entries?: Map<string, string>;
}

export function fakeServices({ user = camille, routes = {}, entries = new Map() }: Options = {}) {
  const requests: FakeRequest[] = [];
  const storage = memoryStorage(entries);
  if (user) entries.set('login', JSON.stringify({ token: 'token', user } satisfies SignedIn));
  let online = true;

  const http = httpOver((request) => {
    if (!online) return unreachable;
    requests.push(request);
    const route = Object.keys(routes).find((pattern) =>
      new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(
        `${request.method} ${request.path}`,
      ),
    );
    if (route === undefined) return unscripted(request, user);
    const answer = routes[route];
    return typeof answer === 'function' ? answer(request) : answer;
  });

  const network = fakeNetwork();
  const keptPictures = new Set<string>();
  const services = {
    http,
    storage,
    network,
    vault: createTokenVault(storage),
    push: createLocalPushGateway(),
    pictures: {
      keep: (urls: string[]) => urls.forEach((url) => keptPictures.add(url)),
      clear: () => keptPictures.clear(),
    },
    newId: () => crypto.randomUUID(),
    deviceLanguage: () => 'en' as const,
  } satisfies Services;

  return {
    ...services,
    entries,
    routes,
    keptPictures,
    /** Every request that reached the server, oldest first. */
    requests,
    writes: () => requests.filter(({ method }) => method !== 'GET'),
    setOnline(value: boolean) {
      online = value;
      network.setOnline(value);
    },
  };
}

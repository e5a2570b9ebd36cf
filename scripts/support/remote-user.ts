import { randomUUID } from 'node:crypto';

import type { SignedIn } from '@gift-discovery/domain/api/accounts';
import type { Page } from '@gift-discovery/domain/api/fields';

const TIMEOUT_MS = 15_000;

export class RefusedCall extends Error {
  constructor(
    readonly status: number,
    call: string,
  ) {
    super(`${call} answered ${status}`);
  }
}

/** An account on a server that runs in another process. */
export class RemoteUser {
  constructor(
    private readonly origin: string,
    private token = '',
  ) {}

  static async signUp(origin: string): Promise<RemoteUser> {
    const user = new RemoteUser(origin);
    const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID() };
    user.token = (await user.call<SignedIn>('POST', '/auth/signup', credentials)).token;
    await user.call('PUT', '/me', { name: 'Camille', country: 'FR', birthDate: '1990-04-12' });
    return user;
  }

  async call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(this.origin + path, {
      method,
      body: body && JSON.stringify(body),
      headers: { 'content-type': 'application/json', authorization: `Bearer ${this.token}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new RefusedCall(response.status, `${method} ${path}`);
    return (text ? JSON.parse(text) : undefined) as Answer;
  }

  async listAll<Item>(path: string, cursor?: string): Promise<Item[]> {
    const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
    const { items, nextCursor } = await this.call<Page<Item>>('GET', path + query);
    return nextCursor ? [...items, ...(await this.listAll<Item>(path, nextCursor))] : items;
  }
}

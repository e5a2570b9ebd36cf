import { randomUUID } from 'node:crypto';

import type { InjectOptions } from 'fastify';

import type { User } from '@gift-discovery/domain/api/accounts';
import type { Failure } from '@gift-discovery/domain/api/errors';
import type { EventInput, GiftEvent } from '@gift-discovery/domain/api/events';
import type { Link } from '@gift-discovery/domain/api/invites';
import type { Page } from '@gift-discovery/domain/api/fields';
import type { Product } from '@gift-discovery/domain/api/products';
import type { Reaction, ReactionInput } from '@gift-discovery/domain/api/reactions';
import type { Relation, RelationInput } from '@gift-discovery/domain/api/relations';
import type { Reservation } from '@gift-discovery/domain/api/reservations';
import type { Suggestion, SuggestionInput } from '@gift-discovery/domain/api/suggestions';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

import type { App } from '../http/route-types';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Payload = InjectOptions['body'];
type Headers = InjectOptions['headers'];
export type Json = unknown;

export interface Answer {
  status: number;
  body: Json;
  headers: Record<string, unknown>;
}

/** Calls the app in-process. */
export class Client {
  constructor(
    readonly app: App,
    readonly token?: string,
    readonly address = '127.0.0.1',
  ) {}

  async send(method: Method, url: string, body?: Payload, headers?: Headers): Promise<Answer> {
    const reply = await this.app.inject({
      method,
      url,
      body,
      remoteAddress: this.address,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
    });
    const isJson = reply.body && String(reply.headers['content-type']).includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
    };
  }

  /** The body of an answer that must be a success. */
  async ok<Body = Json>(
    method: Method,
    url: string,
    body?: Payload,
    headers?: Headers,
  ): Promise<Body> {
    const answer = await this.send(method, url, body, headers);
    if (answer.status < 300) return answer.body as Body;
    throw new Error(`${method} ${url}: ${answer.status} ${JSON.stringify(answer.body)}`);
  }

  /** 'ok', or the refusal's code. */
  async outcome(method: Method, url: string, body?: Payload, headers?: Headers): Promise<string> {
    const answer = await this.send(method, url, body, headers);
    return answer.status < 400 ? 'ok' : (answer.body as Failure).code;
  }

  /** The ids of the products that a list holds. */
  async productIds(url: string): Promise<string[]> {
    return (await this.list<{ product: Product }>(url)).map((item) => item.product.id);
  }

  /** The first page's items. */
  async list<Item = Json>(url: string): Promise<Item[]> {
    return (await this.ok<Page<Item>>('GET', url)).items;
  }
}

export class TestUser extends Client {
  readonly id: string;
  readonly email: string;

  constructor(app: App, token: string, user: User) {
    super(app, token);
    this.id = user.id;
    this.email = user.email;
  }

  react(
    productId: string,
    kind: ReactionKind,
    fields: Partial<ReactionInput> = {},
  ): Promise<Reaction> {
    return this.ok('PUT', '/reactions', { id: randomUUID(), productId, kind, ...fields });
  }

  addRelation(fields: Partial<RelationInput> = {}): Promise<Relation> {
    return this.ok('POST', '/relations', { name: 'Sister', relationship: 'sibling', ...fields });
  }

  addEvent(fields: Partial<EventInput> = {}): Promise<GiftEvent> {
    const budget = { budgetMinCents: 3000, budgetMaxCents: 6000 };
    const event = { title: 'Birthday', occasion: 'birthday', date: '2099-06-15', ...budget };
    return this.ok('POST', '/events', { ...event, ...fields });
  }

  suggest(
    token: string,
    productId: string,
    fields: Partial<SuggestionInput> = {},
  ): Promise<Suggestion> {
    return this.ok('POST', '/suggestions', { token, productId, ...fields });
  }

  reserve(token: string, productId: string, bought?: boolean): Promise<Reservation> {
    return this.ok('PUT', '/reservations', { token, productId, bought });
  }

  /** Removes the member of that name from one of this user's links. */
  async removeMember(token: string, name: string): Promise<void> {
    const link = (await this.list<Link>('/invites')).find((own) => own.token === token);
    const member = link?.members.find((joined) => joined.name === name);
    await this.ok('DELETE', `/invites/${token}/members/${member?.id}`);
  }

  /** Shares the event, or else the wishlist, has the friends join, and gives the link's token. */
  async share(eventId: string | null, ...friends: Client[]): Promise<string> {
    const target = eventId ? 'event' : 'wishlist';
    const { token } = await this.ok<Link>('POST', '/invites', { target, eventId });
    for (const friend of friends) await friend.ok('POST', `/invites/${token}/join`);
    return token;
  }
}

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { DeckPage } from '@gift-discovery/domain/api/deck';
import type { Link, SharedList } from '@gift-discovery/domain/api/invites';
import type { Reaction } from '@gift-discovery/domain/api/reactions';
import type { GiftToBuy, Reservation } from '@gift-discovery/domain/api/reservations';

import { RefusedCall, RemoteUser } from '../support/remote-user';

const FAMILY_SIZE = 5;
const PAUSE_MS = 400;

interface Person {
  user: RemoteUser;
  /** The family's list belongs to its first person. */
  family: { owner: RemoteUser; token?: string };
  hasJoined: boolean;
  reactionIds: string[];
  reservationIds: string[];
}

export interface Audit {
  acknowledged: number;
  lost: number;
  reservedTwice: number;
  /** Calls that got no answer or a 5xx, as is bound to happen during a fault. */
  interrupted: number;
  /** Any other refusal, but for losing the race to reserve. */
  refused: number;
}

/** Families whose first person shares a wishlist, while all swipe and the others race to reserve. */
export class Crowd {
  private readonly people: Person[] = [];
  private readonly winners = new Map<string, Set<Person>>();
  private readonly failures = { interrupted: 0, refused: 0 };

  async gather(origin: string, size: number): Promise<this> {
    while (this.people.length < size) {
      const owner = await RemoteUser.signUp(origin);
      const others = await Promise.all(
        Array.from({ length: FAMILY_SIZE - 1 }, () => RemoteUser.signUp(origin)),
      );
      const family = { owner };
      for (const user of [owner, ...others]) {
        this.people.push({ user, family, hasJoined: false, reactionIds: [], reservationIds: [] });
      }
    }
    return this;
  }

  get acknowledged(): number {
    return this.people.reduce(
      (sum, person) => sum + person.reactionIds.length + person.reservationIds.length,
      0,
    );
  }

  /** Keeps everyone busy until `faults` has run its course. */
  async playDuring(faults: () => Promise<void>): Promise<void> {
    let isOver = false;
    const playing = this.people.map(async (person) => {
      while (!isOver) {
        await sleep(Math.random() * 2 * PAUSE_MS);
        await this.takeTurn(person).catch((error: unknown) => this.count(error));
      }
    });
    await faults().finally(() => {
      isOver = true;
      return Promise.all(playing);
    });
  }

  async audit(): Promise<Audit> {
    let lost = 0;
    for (const { user, reactionIds, reservationIds } of this.people) {
      const kept = [
        ...(await user.listAll<Reaction>('/reactions')),
        ...(await user.listAll<GiftToBuy>('/reservations')),
      ];
      const keptIds = new Set(kept.map(({ id }) => id));
      lost += [...reactionIds, ...reservationIds].filter((id) => !keptIds.has(id)).length;
    }
    const reservedTwice = [...this.winners.values()].filter(({ size }) => size > 1).length;
    return { acknowledged: this.acknowledged, lost, reservedTwice, ...this.failures };
  }

  private count(error: unknown): void {
    if (!(error instanceof RefusedCall) || error.status >= 500) this.failures.interrupted += 1;
    else if (error.status !== 409) this.failures.refused += 1;
  }

  private async takeTurn(person: Person): Promise<void> {
    const { user, family } = person;
    const isOwner = user === family.owner;
    const [card] = (await user.call<DeckPage>('GET', '/products?limit=1')).items;
    if (card) {
      const reaction = {
        id: randomUUID(),
        productId: card.id,
        kind: isOwner ? 'superlike' : 'pass',
      };
      person.reactionIds.push((await user.call<Reaction>('PUT', '/reactions', reaction)).id);
    }
    if (isOwner)
      family.token ??= (await user.call<Link>('POST', '/invites', { target: 'wishlist' })).token;
    else if (family.token) await this.reserve(person, family.token);
  }

  private async reserve(person: Person, token: string): Promise<void> {
    if (!person.hasJoined) await person.user.call('POST', `/invites/${token}/join`);
    person.hasJoined = true;
    const { items } = await person.user.call<SharedList>('GET', `/invites/${token}`);
    const productId = items.find(({ reservation }) => !reservation)?.product.id;
    if (!productId) return;
    const { id } = await person.user.call<Reservation>('PUT', '/reservations', {
      token,
      productId,
    });
    person.reservationIds.push(id);
    const gift = `${token} ${productId}`;
    this.winners.set(gift, (this.winners.get(gift) ?? new Set<Person>()).add(person));
  }
}

import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Answer, Method, TestUser } from '../testing/client';
import { useTestServer } from '../testing/server';

// One story is played twice: whole, and without its secret steps. The owner must hear the same.

const server = useTestServer();
const NAMES = ['Ana', 'Ben', 'Chloé'];
const GIFTS = 3;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const secretActs = ['surprise', 'reserve', 'buy', 'release', 'withdraw surprise'] as const;
const openActs = [
  ...['suggest', 'withdraw', 'leave', 'join'],
  ...['wish', 'super like', 'unwish', 'accept', 'dismiss', 'probe', 'remove', 'replace link'],
] as const;

interface Step {
  act: (typeof secretActs)[number] | (typeof openActs)[number];
  friend: number;
  gift: number;
}

const stepOf = (acts: readonly Step['act'][]) =>
  fc.record({ act: fc.constantFrom(...acts), friend: fc.nat(2), gift: fc.nat(GIFTS - 1) });
const stories = fc.array(
  fc.oneof(
    { arbitrary: stepOf(openActs), weight: 3 },
    { arbitrary: stepOf(['suggest', 'wish', 'accept']), weight: 2 },
    { arbitrary: stepOf(secretActs), weight: 2 },
    { arbitrary: stepOf(['surprise', 'reserve']), weight: 2 },
  ),
  { minLength: 20, maxLength: 30 },
);

class Play {
  readonly heard: unknown[] = [];
  secretsMade = 0;
  readonly #aliases = new Map<string, string>();
  readonly #made = new Map<string, string>();

  constructor(
    readonly owner: TestUser,
    readonly friends: TestUser[],
    readonly gifts: string[],
    public token: string,
  ) {}

  /** Random ids and ETags differ between plays, so each stands for the order in which the owner met it. */
  #aliased(value: unknown): string {
    return JSON.stringify(value).replace(/[0-9a-f-]{32,40}/g, (id) => {
      if (!this.#aliases.has(id)) this.#aliases.set(id, `id${this.#aliases.size}`);
      return String(this.#aliases.get(id));
    });
  }

  async #ask(method: Method, url: string, input?: object): Promise<Answer> {
    const answer = await this.owner.send(method, url, input);
    const { date: _date, ...headers } = answer.headers;
    this.heard.push(this.#aliased([method, answer.status, answer.body, headers]));
    return answer;
  }

  async look(): Promise<void> {
    const lists = ['wishlist', 'suggestions', 'suggestions/counts', 'invites', 'reservations'];
    for (const list of [...lists, `invites/${this.token}`]) await this.#ask('GET', `/${list}`);
  }

  async take({ act, friend: turn, gift }: Step): Promise<unknown> {
    const [friend, name, productId] = [this.friends[turn], NAMES[turn], this.gifts[gift]];
    if (!friend) throw new Error('No such friend.');
    const { token } = this;
    const made = (kind: string) => this.#made.get(`${kind} ${turn} ${gift}`) ?? UNKNOWN_ID;
    const make = async (kind: string, method: Method, url: string, fields: object) => {
      const { status, body } = await friend.send(method, url, { token, productId, ...fields });
      // What the owner has already seen does not become a surprise.
      if (status !== 200 || (kind === 'surprise' && !body.surprise)) return;
      this.#made.set(`${kind} ${turn} ${gift}`, body.id);
      if (kind === 'suggestion') this.#made.delete(`surprise ${turn} ${gift}`);
      else this.secretsMade++;
    };

    switch (act) {
      case 'surprise':
        return make('surprise', 'POST', '/suggestions', { surprise: true, note: 'secret' });
      case 'reserve':
      case 'buy':
        return make('reservation', 'PUT', '/reservations', { bought: act === 'buy' });
      case 'release':
        return friend.send('DELETE', `/reservations/${made('reservation')}`);
      case 'withdraw surprise':
        return friend.send('DELETE', `/suggestions/${made('surprise')}`);
      case 'suggest':
        return make('suggestion', 'POST', '/suggestions', { surprise: false });
      case 'withdraw':
        return friend.send('DELETE', `/suggestions/${made('suggestion')}`);
      case 'leave':
      case 'join':
        return friend.send('POST', `/invites/${token}/${act}`);
      case 'wish':
        return this.#ask('PUT', `/wishlist/${productId}`);
      case 'super like':
        return this.#ask('PUT', '/reactions', { productId, kind: 'superlike' });
      case 'unwish':
        return this.#ask('DELETE', `/wishlist/${productId}`);
      case 'accept':
        return this.#ask('POST', `/suggestions/${made('suggestion')}/accept`);
      case 'dismiss':
        return this.#ask('DELETE', `/suggestions/${made('suggestion')}`);
      case 'probe':
        await this.#ask('PUT', '/reservations', { token, productId });
        await this.#ask('POST', '/suggestions', { token, productId });
        await this.#ask('POST', `/suggestions/${made('surprise')}/accept`);
        await this.#ask('DELETE', `/suggestions/${made('surprise')}`);
        return this.#ask('DELETE', `/reservations/${made('reservation')}`);
      case 'remove': {
        const [{ members }] = await this.owner.list('/invites');
        const member = members.find((joined: { name: string }) => joined.name === name);
        return this.#ask('DELETE', `/invites/${token}/members/${member?.id ?? UNKNOWN_ID}`);
      }
      case 'replace link':
        await this.#ask('DELETE', `/invites/${token}`);
        return (this.token = await shareInTurn(this.owner, this.friends));
    }
  }
}

async function shareInTurn(owner: TestUser, friends: TestUser[]): Promise<string> {
  for (const friend of friends) {
    server.clock.advance(1);
    await owner.share(null, friend);
  }
  return owner.share(null);
}

async function play(story: Step[], gifts: string[], { withSecrets }: { withSecrets: boolean }) {
  server.clock.set('2027-03-01T12:00:00Z');
  const owner = await server.newUser();
  const friends = await Promise.all(NAMES.map((name) => server.newUser({ name })));
  const played = new Play(owner, friends, gifts, await shareInTurn(owner, friends));
  for (const step of story) {
    server.clock.advance(1000);
    if (withSecrets || !secretActs.some((act) => act === step.act)) await played.take(step);
    await played.look();
  }
  return played;
}

test("a wishlist's owner hears the same with and without reservations and surprises", async () => {
  const gifts = await server.addProducts(GIFTS);
  let secretsMade = 0;
  await fc.assert(
    fc.asyncProperty(stories, async (story) => {
      const whole = await play(story, gifts, { withSecrets: true });
      const innocent = await play(story, gifts, { withSecrets: false });
      expect(whole.heard).toEqual(innocent.heard);
      secretsMade += whole.secretsMade;
    }),
    { seed: 5, numRuns: 15, endOnFailure: true },
  );
  expect(secretsMade).toBeGreaterThan(30);
});

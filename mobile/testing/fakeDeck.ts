import type { Card } from '@gift-discovery/domain/api/deck';
import type { Reaction } from '@gift-discovery/domain/api/reactions';

import type { FakeRequest } from './fakeServices';

export function aCard(number: number, fields: Partial<Card> = {}): Card {
  return {
    id: `gift-${number}`,
    title: `Gift ${number}`,
    brand: 'Orvelle',
    description: `All about gift ${number}.`,
    imageUrl: `https://shop.test/${number}.png`,
    buyUrl: `https://shop.test/${number}`,
    priceCents: 3990,
    retailer: 'retailerA',
    retailerName: 'Boutique A',
    countries: ['FR', 'BE'],
    occasions: ['birthday'],
    relationships: ['self', 'sibling'],
    active: true,
    reason: null,
    likedBy: [],
    ...fields,
  };
}

/** Deals `cards` in their order, 20 at a time, but for those with a reaction in that context. */
export function fakeDeck(size: number) {
  const cards = Array.from({ length: size }, (_, place) => aCard(place + 1));
  const reactions = new Map<string, Reaction>();
  const asked: FakeRequest['query'][] = [];
  let gate: Promise<void> | undefined;

  async function deal({ query }: FakeRequest) {
    asked.push(query);
    const answered = [...reactions.values()]
      .filter(({ eventId }) => eventId === (query.eventId ?? null))
      .map(({ productId }) => productId);
    const held = (query.cursor ?? query.exclude)?.split(',') ?? [];
    const left = cards.filter(({ id }) => !held.includes(id) && !answered.includes(id));
    const items = left.slice(0, 20);
    const nextCursor = [...held, ...items.map(({ id }) => id)].join();
    await gate;
    return { items, relationship: null, ...(left.length > 20 && { nextCursor }) };
  }

  const routes = {
    'GET /products': deal,
    'GET /products/:id': ({ path }: FakeRequest) => cards.find(({ id }) => path.endsWith(`/${id}`)),
    'PUT /reactions': ({ body }: FakeRequest) => {
      reactions.set((body as Reaction).id, body as Reaction);
      return body;
    },
    'DELETE /reactions/:id': ({ path }: FakeRequest) => {
      reactions.delete(path.replace('/reactions/', ''));
    },
    'DELETE /passes': () => {
      reactions.forEach(({ id, kind }) => kind === 'pass' && reactions.delete(id));
    },
  };

  return {
    cards,
    routes,
    /** The query of each request for cards. */
    asked,
    reactions: () => [...reactions.values()].map(({ productId, kind }) => `${kind} ${productId}`),
    /** Pages asked for from now on are chosen at once, and arrive when the result is called. */
    holdPages() {
      let open = () => {};
      gate = new Promise((resolve) => (open = resolve));
      return open;
    },
  };
}

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import type { Occasion } from '@gift-discovery/domain/occasions';
import { countries, reactionKinds, type Relationship } from '@gift-discovery/domain/vocabulary';

import { reactions } from '../db/schema/lists';
import type { TestUser } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();
const someOccasions: Occasion[] = ['birthday', 'wedding', 'eid'];
const someRelationships: Relationship[] = ['self', 'sibling', 'child'];
// Prices that share a band, that sit on a band's edge, and that lie at both ends of the range.
const prices = [0, 99, 100, 699, 700, 2999, 3000, 3001, 6000, 6001, 100_000, 250_000];
const mostly = (value: boolean) =>
  fc.constantFrom(value, value, value, value, value, value, value, !value);
let ids: string[];

beforeAll(async () => {
  const product = fc.record({
    title: fc.constantFrom('Red mug', 'Blue mug', 'Wool scarf', 'Red kite', '7'),
    category: fc.constantFrom('', 'kitchen', 'toys'),
    priceCents: fc.constantFrom(...prices),
    countries: fc.subarray([...countries], { minLength: 1 }),
    occasions: fc.subarray(someOccasions),
    relationships: fc.subarray(someRelationships, { minLength: 1 }),
    active: mostly(true),
    adultsOnly: mostly(false),
  });
  ids = await server.addProducts(fc.sample(product, { numRuns: 1200, seed: 8 }));
});

const budget = fc.constantFrom(...prices.slice(0, -1));
const situation = fc.record({
  country: fc.constantFrom(...countries),
  adult: fc.boolean(),
  forEvent: fc.boolean(),
  occasion: fc.option(fc.constantFrom(...someOccasions), { freq: 2 }),
  relationship: fc.option(fc.constantFrom(...someRelationships), { freq: 2 }),
  budget: fc.oneof(
    fc.constant([0, 100_000]),
    fc.tuple(budget, budget).map((ends) => ends.toSorted((a, b) => a - b)),
  ),
  limit: fc.integer({ min: 15, max: 50 }),
  earlier: fc.array(fc.tuple(fc.nat(1199), fc.constantFrom(...reactionKinds), fc.boolean()), {
    maxLength: 300,
    size: 'max',
  }),
  /** The share of each page that is answered before the next is asked for. */
  answers: fc.constantFrom(0, 0.3, 1),
});

async function addReactions(user: TestUser, rows: Partial<typeof reactions.$inferInsert>[]) {
  if (rows.length === 0) return;
  const usual = { userId: user.id, productId: '', kind: 'pass', at: new Date().toISOString() };
  const values = rows.map((row) => ({ ...usual, ...row }) as typeof reactions.$inferInsert);
  await server.context.db.insert(reactions).values(values).onConflictDoNothing();
}

test('whatever the filters and reactions, the deck deals exactly what the textbook query finds, each once', async () => {
  const sizes: number[] = [];
  const property = fc.asyncProperty(situation, async (given) => {
    const { country, adult, forEvent, relationship, limit } = given;
    const [min, max] = given.budget;
    const birthDate = `${new Date().getFullYear() - (adult ? 30 : 15)}-01-01`;
    const user = await server.newUser({ country, birthDate });
    const occasion = given.occasion ?? (forEvent ? 'birthday' : null);
    const event = await user.addEvent({
      occasion: occasion ?? 'birthday',
      budgetMinCents: min,
      budgetMaxCents: max,
    });
    const eventId = forEvent ? event.id : null;
    await addReactions(
      user,
      given.earlier.map(([position, kind, onEvent]) => ({
        productId: ids[position],
        kind,
        eventId: onEvent ? event.id : null,
      })),
    );

    const { rows: expected } = await server.context.db.execute<{ id: string }>(sql`
      select id::text from products
      where active and countries @> array[${country}]
        and (${adult} or not adults_only)
        and (${occasion}::text is null or occasions @> array[${occasion}])
        and (${relationship}::text is null or relationships @> array[${relationship}])
        and price_cents between ${min} and ${max}
        and not exists (
          select from reactions
          where user_id = ${user.id} and event_id is not distinct from ${eventId}::uuid
            and product_id = products.id
        )
      order by id`);

    const filters = forEvent ? `eventId=${eventId}` : `min=${min}&max=${max}`;
    const url = `/products?${filters}&limit=${limit}&relationship=${relationship ?? 'any'}${occasion ? `&occasion=${occasion}` : ''}`;
    const dealt: string[] = [];
    for (let cursor = ''; cursor !== undefined;) {
      const page = await user.ok('GET', `${url}&cursor=${cursor}`);
      const cards: string[] = page.items.map(({ id }) => id);
      if (page.nextCursor) expect(cards).toHaveLength(limit);
      dealt.push(...cards);
      await addReactions(
        user,
        cards.slice(0, given.answers * limit).map((productId, position) => ({
          productId,
          eventId,
          kind: reactionKinds[position % 3],
        })),
      );
      cursor = page.nextCursor;
    }
    expect(dealt.toSorted()).toEqual(expected.map(({ id }) => id));
    sizes.push(dealt.length);
  });
  await fc.assert(property, { numRuns: 40, seed: 8 });
  expect(Math.max(...sizes)).toBeGreaterThan(400);
});

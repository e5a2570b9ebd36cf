import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { limits } from '@gift-discovery/domain/limits';

import { products } from '../db/schema/catalog';
import { favorites } from '../db/schema/lists';
import type { TestUser } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();
let user: TestUser;
let mug: string;

beforeEach(async () => {
  [user, mug] = [await server.newUser(), await server.addProduct({ priceCents: 2500 })];
});

const save = (fields?: object) => user.ok('PUT', `/favorites/${mug}`, fields);
const changeMug = (fields: Partial<typeof products.$inferInsert>) =>
  server.context.db.update(products).set(fields).where(eq(products.id, mug));

test('saving twice loses no note and no people, and never touches the wishlist', async () => {
  const relationIds = [(await user.addRelation()).id, (await user.addRelation()).id];
  const saved = await save({ note: 'the green one', relationIds });
  expect(saved).toMatchObject({ note: 'the green one', relationIds, savedPriceCents: 2500 });
  expect(await save()).toEqual(saved);
  expect(await save({ note: '' })).toEqual({ ...saved, note: null });
  expect(await save({ relationIds: [] })).toEqual({ ...saved, note: null, relationIds: [] });
  expect(await user.list('/wishlist')).toEqual([]);
});

test('favorites come newest first, and a restored one takes its old place and price', async () => {
  const { createdAt, savedPriceCents } = await save();
  const book = await server.addProduct();
  server.clock.advance(1000);
  await user.ok('PUT', `/favorites/${book}`);
  await user.ok('DELETE', `/favorites/${mug}`);
  await changeMug({ priceCents: 1900 });
  server.clock.advance(1000);
  expect((await save({ restore: { createdAt, savedPriceCents } })).savedPriceCents).toBe(2500);
  expect(await user.productIds('/favorites')).toEqual([book, mug]);
});

test('a favorite tells the event it was saved on, so that it can be restored with it', async () => {
  const { id: fromEventId } = await user.addEvent();
  await save({ fromEventId });
  expect(await save({ note: 'for the party' })).toMatchObject({ fromEventId });
  expect(await user.list('/favorites')).toMatchObject([{ fromEventId }]);
});

test('lists keep a withdrawn product, and a favorite remembers its price', async () => {
  await save();
  await user.ok('PUT', `/wishlist/${mug}`);
  await changeMug({ priceCents: 1900, active: false });
  const product = { active: false, priceCents: 1900 };
  expect(await save({ note: 'sold out?' })).toMatchObject({ product, savedPriceCents: 2500 });
  expect(await user.list('/wishlist')).toMatchObject([{ product }]);
});

test('deleting a relation drops the tag and keeps the favorite', async () => {
  const { id } = await user.addRelation();
  await save({ note: 'for her', relationIds: [id] });
  await user.ok('DELETE', `/relations/${id}`);
  expect(await user.list('/favorites')).toMatchObject([{ note: 'for her', relationIds: [] }]);
});

test("someone else's relation, an unknown product and a long note are refused whole", async () => {
  const foreign = await (await server.newUser()).addRelation();
  const refusal = async (productId: string, fields?: object) =>
    (await user.send('PUT', `/favorites/${productId}`, fields)).body;

  expect(await refusal(mug, { relationIds: [foreign.id] })).toEqual({
    code: 'not_found',
    message: 'There is no such relation.',
  });
  expect(await refusal('nothing')).toEqual({
    code: 'not_found',
    message: 'There is no such product.',
  });
  expect(await refusal(mug, { note: 'n'.repeat(281) })).toEqual({
    code: 'invalid_input',
    message: expect.stringMatching(/^note: .*280/),
  });
  expect(await user.list('/favorites')).toEqual([]);
  expect((await save({ note: 'n'.repeat(280) })).note).toHaveLength(280);
});

test('the 2,001st favorite is refused, and the others can still be changed', async () => {
  const held = await server.addProducts(limits.favorites - 1);
  const rows = held.map((productId) => ({ userId: user.id, productId, savedPriceCents: 4000 }));
  await server.context.db.insert(favorites).values(rows);

  const last = await server.addProducts(3);
  const outcomes = await Promise.all(last.map((id) => user.outcome('PUT', `/favorites/${id}`)));
  expect(outcomes.sort()).toEqual(['limit_reached', 'limit_reached', 'ok']);
  expect(await user.outcome('PUT', `/favorites/${held[0]}`, { note: 'XL' })).toBe('ok');
  expect(await user.list('/favorites')).toHaveLength(limits.favorites);
});

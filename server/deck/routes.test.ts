import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { raiseRevision } from '../catalog/revision';
import { products } from '../db/schema/catalog';
import { buildApp } from '../http/app';
import { Client, type TestUser } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();
let user: TestUser;
let ids: string[];

beforeAll(async () => void (ids = await server.addProducts(45)));
beforeEach(async () => void (user = await server.newUser()));

const idsOf = (cards: { id: string }[]) => cards.map(({ id }) => id);
/** Tests that add products give them a price of their own, to keep out of each other's decks. */
const at = (cents: number) => `/products?min=${cents}&max=${cents}`;
const usual = at(4000);

describe('filters', () => {
  test("the profile's country applies whatever the query says", async () => {
    const [, belgian] = await server.addProducts([
      { priceCents: 101, countries: ['FR'] },
      { priceCents: 101, countries: ['BE'] },
    ]);
    const inBelgium = await server.newUser({ country: 'BE' });
    expect(idsOf(await inBelgium.list(`${at(101)}&country=FR`))).toEqual([belgian]);
  });

  test('"For me" deals gifts for oneself', async () => {
    const [own] = await server.addProducts([
      { priceCents: 102, relationships: ['self'] },
      { priceCents: 102, relationships: ['parent'] },
    ]);
    expect(await user.ok('GET', at(102))).toMatchObject({
      items: [{ id: own }],
      relationship: 'self',
    });
  });

  test("an event sets the occasion and budget, and its first person's relationship unless another is chosen", async () => {
    const [forSibling, forParent] = await server.addProducts([
      { priceCents: 103, relationships: ['sibling'] },
      { priceCents: 103, relationships: ['parent'] },
      { priceCents: 103, occasions: ['wedding'] },
    ]);
    const parent = await user.addRelation({ relationship: 'parent' });
    const sibling = await user.addRelation({ relationship: 'sibling' });
    const budget = { budgetMinCents: 103, budgetMaxCents: 103 };
    const linked = await user.addEvent({ ...budget, relationIds: [sibling.id, parent.id] });
    const unlinked = await user.addEvent(budget);
    const dealt = async (query: string) => idsOf(await user.list(`/products?${query}`)).sort();

    expect(await dealt(`eventId=${linked.id}&occasion=wedding&min=9000`)).toEqual([forSibling]);
    expect(await dealt(`eventId=${linked.id}&relationship=parent`)).toEqual([forParent]);
    expect(await dealt(`eventId=${unlinked.id}`)).toEqual([forSibling, forParent]);
  });

  test.each([
    'min=500&max=499',
    'min=-1',
    'max=100001',
    'limit=51',
    'occasion=tuesday',
    'eventId=7',
    'cursor=nonsense',
    'cursor=r.AA',
  ])('%s is refused', async (query) => {
    expect(await user.outcome('GET', `/products?${query}`)).toBe('invalid_input');
  });
});

describe('paging', () => {
  test('a cursor works on another server process', async () => {
    const other = await buildApp(server.context);
    const first = await user.ok('GET', usual);
    const second = await new Client(other, user.token).ok(
      'GET',
      `${usual}&limit=50&cursor=${first.nextCursor}`,
    );
    await other.close();
    expect(idsOf([...first.items, ...second.items]).sort()).toEqual(ids);
    expect(second.nextCursor).toBeUndefined();
  });

  test('excluded cards stay out of the page and of its cursor', async () => {
    const first = await user.ok('GET', `${usual}&exclude=${ids[0]},${ids[1]},999999999,what`);
    const rest = await user.list(`${usual}&limit=50&cursor=${first.nextCursor}`);
    expect(idsOf([...first.items, ...rest]).sort()).toEqual(ids.slice(2));
  });

  test('a card whose reaction is undone is not dealt again by the cursor', async () => {
    const first = await user.ok('GET', usual);
    const reaction = await user.react(first.items[0].id, 'like');
    const second = await user.ok('GET', `${usual}&cursor=${first.nextCursor}`);
    await user.ok('DELETE', `/reactions/${reaction.id}`);
    const third = await user.list(`${usual}&cursor=${second.nextCursor}`);
    expect(idsOf([...first.items, ...second.items, ...third]).sort()).toEqual(ids);
  });
});

describe('a catalog change', () => {
  const change = (id: string, fields: object) =>
    server.context.db.update(products).set(fields).where(eq(products.id, id));

  test('reaches the deck without a restart', async () => {
    const id = await server.addProduct({ priceCents: 104 });
    expect(idsOf(await user.list(at(104)))).toEqual([id]);
    await change(id, { priceCents: 105 });
    await raiseRevision(server.context.db);
    expect(idsOf(await user.list(at(105)))).toEqual([id]);
  });

  test('cannot bring a wrong card while the index is behind', async () => {
    const [withdrawn, dearer, kept] = await server.addProducts(Array(3).fill({ priceCents: 106 }));
    expect(await user.list(at(99))).toEqual([]);
    await change(withdrawn, { active: false });
    await change(dearer, { priceCents: 107 });
    expect(idsOf(await user.list(at(106)))).toEqual([kept]);
  });
});

describe("an event's deck", () => {
  test("leaves out only the caller's own answers", async () => {
    const [friend, event] = [await server.newUser(), await user.addEvent()];
    await user.share(event.id, friend);
    await friend.react(ids[0], 'pass', { eventId: event.id });
    const url = `/products?eventId=${event.id}&limit=50`;
    expect(idsOf(await user.list(url)).sort()).toEqual(ids);
    expect(idsOf(await friend.list(url)).sort()).toEqual(ids.slice(1));
  });

  test('is closed to strangers, and to members once the link is revoked', async () => {
    const [friend, event] = [await server.newUser(), await user.addEvent()];
    const url = `/products?eventId=${event.id}`;
    expect(await friend.outcome('GET', url)).toBe('not_found');
    expect(await friend.outcome('GET', `/products?eventId=${randomUUID()}`)).toBe('not_found');
    await user.ok('DELETE', `/invites/${await user.share(event.id, friend)}`);
    expect(await friend.outcome('GET', url)).toBe('invite_invalid');
  });
});

describe('similar products', () => {
  test('stand in for a withdrawn one, the closest first, and only if available', async () => {
    const teapot = { title: 'Cast iron teapot', priceCents: 200 };
    const [withdrawn, further, closest] = await server.addProducts([
      { ...teapot, active: false },
      { ...teapot, title: 'Glass teapot' },
      { ...teapot, title: 'Small cast iron teapot' },
      { ...teapot, countries: ['BE'] },
      { ...teapot, active: false },
    ]);
    expect(idsOf(await user.list(`/products/${withdrawn}/similar`))).toEqual([closest, further]);
  });

  test('hide adults-only products from a minor', async () => {
    const [wine, glasses] = await server.addProducts([
      { title: 'Burgundy bottle', priceCents: 201, adultsOnly: true },
      { title: 'Burgundy glasses', priceCents: 201 },
    ]);
    const minor = await server.newUser({ birthDate: `${new Date().getFullYear() - 15}-01-01` });
    expect(idsOf(await user.list(`/products/${glasses}/similar`))).toEqual([wine]);
    expect(await minor.list(`/products/${glasses}/similar`)).toEqual([]);
    expect(await minor.outcome('GET', `/products/${wine}/similar`)).toBe('not_found');
  });

  test.each(['999999999', 'teapot'])('of the unknown %s are not found', async (id) => {
    expect(await user.outcome('GET', `/products/${id}/similar`)).toBe('not_found');
  });
});

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import type { Country } from '@gift-discovery/domain/vocabulary';

import { catalogRevision, products } from '../../db/schema/catalog';
import { openTestDatabase } from '../../testing/database';
import { loadDemo } from '../demo/load';
import { item, items, table, useFeedFiles, type Cells } from '../testing/feeds';
import { importFeed, type ImportOrder } from './import-feed';

const save = useFeedFiles();
const { db, close } = await openTestDatabase();
const empty = () => db.execute(sql`truncate products, catalog_revision cascade`);
beforeEach(async () => void (await empty()));
afterAll(close);

async function load(feed: Cells[] | string, order: Partial<ImportOrder> = {}) {
  const usual = { source: 'retailerA', countries: ['FR', 'BE'], now: new Date() } as const;
  return importFeed(db, { ...usual, files: [await save(feed)], ...order });
}
const catalog = () => db.select().from(products).orderBy(products.id);
const offered = async (country: Country = 'FR') =>
  (await catalog()).filter((product) => product.active && product.countries.includes(country));
const titles = async (country?: Country) => (await offered(country)).map(({ title }) => title);
const everything = async () => [await catalog(), await db.select().from(catalogRevision)];

const size = (id: string, cells: Cells = {}) =>
  item(id, { title: 'Shoe', image_link: 'https://shop.example/shoe.jpg', ...cells });

describe('cards', () => {
  it('come one for each group, or title and picture, at the lowest price in stock', async () => {
    await load([
      item('a1', { item_group_id: 'a', price: '30' }),
      item('a2', { item_group_id: 'a', price: '25' }),
      item('a3', { item_group_id: 'a', price: '5', availability: 'out of stock' }),
      size('s1'),
      size('s2', { item_group_id: 'x' }),
      size('s3', { item_group_id: 'y' }),
      item('z', { title: 'Shoe' }),
    ]);
    expect((await catalog()).map(({ buyUrl, priceCents }) => [buyUrl, priceCents])).toEqual([
      ['https://shop.example/a2', 2500],
      ['https://shop.example/s1', 2000],
      ['https://shop.example/z', 2000],
    ]);
  });

  it('may come from several files, where the first row with an id stands', async () => {
    const files = [await save([item('a'), size('s1')]), await save([size('s2'), size('a')])];
    const { skipped } = await load('', { files });
    expect(await titles()).toEqual(['Gift a', 'Shoe']);
    expect(skipped.describe()).toEqual([
      'Skipped 1: an earlier row has the same id',
      `  ${files[1]}, line 3 "a"`,
    ]);
  });
});

it('keeps each row’s cells together, whatever characters they hold', async () => {
  const odd = 'a\x1fb';
  await load([
    item('a', { title: odd, brand: odd, title_nl: odd, link: `https://shop.example/${odd}` }),
    item(odd),
    item('c', { item_group_id: odd }),
    item('d', { description: '{"NULL", \\ }' }),
  ]);
  expect(await catalog()).toMatchObject([
    { title: 'ab', brand: 'ab', buyUrl: 'https://shop.example/a%1Fb' },
    { title: 'Gift d', brand: '', description: '{"NULL", \\ }' },
  ]);
});

describe('ids', () => {
  it('are dense, in the order of the feed’s ids, however often it is imported', async () => {
    await load([item('b'), item('a')]);
    await load([item('b'), item('a')]);
    await load([item('x')], { dryRun: true });
    await load([item('c'), item('b'), item('a')]);
    expect((await catalog()).map(({ id, title }) => `${id} ${title}`)).toEqual([
      '100000000 Gift a',
      '100000001 Gift b',
      '100000002 Gift c',
    ]);
  });

  it.each<[string, Cells[]]>([
    ['a size sells out', [size('1', { availability: 'out of stock' }), size('2')]],
    ['other sizes replace them all', [size('3')]],
    ['the title changes as a size leaves', [size('2', { title: 'Trainer' })]],
    ['the shop starts to group them', [item('2', { item_group_id: 'g' })]],
  ])('stay when %s', async (_change, next) => {
    await load([size('1'), size('2')]);
    expect(await load(next)).toMatchObject({ added: 0, changed: 1, withdrawn: 0 });
    expect(await catalog()).toMatchObject([{ id: '100000000', active: true }]);
  });

  it('return with a product that had been withdrawn', async () => {
    await load([item('a'), item('b')]);
    const before = await catalog();
    expect(await load([item('a')])).toMatchObject({ unchanged: 1, withdrawn: 1 });
    expect(await catalog()).toMatchObject([{ active: true }, { active: false }]);
    await load([item('a'), item('b')]);
    expect(await catalog()).toEqual(before);
  });
});

describe('a feed’s reach', () => {
  it('ends at its retailer and its countries', async () => {
    await load([item('a'), item('b')]);
    await load([item('b')], { source: 'retailerB' });
    await load([item('a')], { countries: ['FR'] });
    expect(await catalog()).toMatchObject([
      { title: 'Gift a', countries: ['FR', 'BE'], active: true },
      { title: 'Gift b', countries: ['BE'], active: true },
      { retailer: 'retailerB', countries: ['FR', 'BE'], active: true },
    ]);
  });

  it('lets each country keep its own price and link', async () => {
    const belgian = item('a', { price: '22', link: 'https://be.shop.example/a' });
    await load([item('a')]);
    await load([belgian], { countries: ['BE'] });
    await load([item('a', { price: '21' })], { countries: ['FR'] });
    expect(await load([belgian], { countries: ['BE'] })).toMatchObject({ unchanged: 1 });
    expect(await offered('FR')).toMatchObject([{ id: '100000000', priceCents: 2100 }]);
    expect(await offered('BE')).toMatchObject([{ id: '100000001', priceCents: 2200 }]);
  });

  it('leaves each country with exactly its latest feed, after any run of imports', async () => {
    const row = fc.record({ id: fc.nat(3), look: fc.nat(3), shop: fc.nat(1) });
    const step = fc.record({
      countries: fc.subarray<Country>(['FR', 'BE'], { minLength: 1 }),
      rows: fc.uniqueArray(row, { minLength: 1, selector: ({ id }) => id }),
    });
    const linksIn = async (country: Country) =>
      (await offered(country)).map(({ buyUrl }) => buyUrl).sort();

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 6 }), async (steps) => {
        await empty();
        const latest: Record<Country, string[]> = { FR: [], BE: [] };
        for (const { countries, rows } of steps) {
          const feed = rows.map(({ id, look, shop }) =>
            size(`${id}`, { title: `Look ${look}`, link: `https://${shop}.example/${look}` }),
          );
          const cards = feed.filter((it) => it === feed.find(({ title }) => title === it.title));
          await load(feed, { countries });
          for (const country of countries) latest[country] = cards.map((it) => `${it.link}`).sort();
          expect({ FR: await linksIn('FR'), BE: await linksIn('BE') }).toEqual(latest);
        }
      }),
      { seed: 11, numRuns: 15 },
    );
  });

  it('includes the demo catalog, which the first real import withdraws', async () => {
    const { added } = await loadDemo(db);
    expect(await load([item('a')])).toMatchObject({ withdrawn: 0, demoWithdrawn: added });
    expect(await titles()).toEqual(['Gift a']);
  });
});

describe('the catalog stays as it was', () => {
  const hundred = items(100);
  const longFeed = table(items(3000));

  it.each<[string, Cells[] | string, RegExp]>([
    ['when no row is usable', [item('a', { price: '370 DKK' })], /not in euros[^]*No row/],
    ['when over half would go', hundred.slice(51), /withdraw 51 of the 100.*--confirm/],
    ['when the file turns out to be cut off', longFeed.slice(0, -50), /cut off/],
  ])('%s', async (_case, feed, message) => {
    await load(hundred);
    const before = await everything();
    await expect(load(feed)).rejects.toThrow(message);
    expect(await everything()).toEqual(before);
  });

  it('when the operator goes halfway', async () => {
    const operator = new AbortController();
    const onRead = (_file: number, bytes: number) => bytes >= longFeed.length && operator.abort();
    await expect(load(longFeed, { signal: operator.signal, onRead })).rejects.toThrow(/aborted/);
    expect(await everything()).toEqual([[], []]);
  });

  it('after a dry run, or a feed with no news', async () => {
    await load([item('a'), item('b')]);
    const before = await everything();
    const changes = await load([item('a', { price: '9' }), item('c')], { dryRun: true });
    expect(changes).toMatchObject({ added: 1, changed: 1, withdrawn: 1 });
    await load([item('a'), item('b')]);
    expect(await everything()).toEqual(before);
  });

  it('but loses half without a question, and more once confirmed', async () => {
    await load(hundred);
    expect(await load(hundred.slice(50))).toMatchObject({ withdrawn: 50 });
    await load(hundred);
    expect(await load([item('a')], { confirmed: true })).toMatchObject({ withdrawn: 100 });
    expect(await db.select().from(catalogRevision)).toMatchObject([{ revision: 4 }]);
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { products } from '../db/schema/catalog';
import { useTestServer } from '../testing/server';
import { loadDemo } from './demo/load';
import type { ImportSummary } from './import/import-feed';

let demo: ImportSummary;
const server = useTestServer({
  env: { RETAILER_A_NAME: 'Maison A' },
  seed: async ({ context }) => (demo = await loadDemo(context.db)),
});

describe('a product', () => {
  it.each([
    ['nl-BE,nl;q=0.9,en;q=0.8', 'Kaars', 'Wax'],
    ['de,fr;q=0.5', 'Bougie', 'Cire'],
    ['de', 'Candle', 'Wax'],
    [';;q=,', 'Candle', 'Wax'],
  ])('follows Accept-Language %s where it is translated', async (language, title, description) => {
    const translations = { fr: { title: 'Bougie', description: 'Cire' }, nl: { title: 'Kaars' } };
    const [id] = await server.addProducts([{ title: 'Candle', description: 'Wax', translations }]);
    const user = await server.newUser();
    expect(
      await user.ok('GET', `/products/${id}`, undefined, { 'accept-language': language }),
    ).toMatchObject({ id, title, description, retailerName: 'Maison A' });
  });

  it('can still be read once withdrawn, but not by someone signed out', async () => {
    const [id] = await server.addProducts([{ active: false }]);
    const user = await server.newUser();
    expect(await user.ok('GET', `/products/${id}`)).toMatchObject({ active: false });
    expect(await server.client().outcome('GET', `/products/${id}`)).toBe('token_invalid');
  });

  it('for adults is unknown to a user until their eighteenth birthday', async () => {
    const [id] = await server.addProducts([{ adultsOnly: true }]);
    server.clock.set('2030-05-09T12:00:00Z');
    const user = await server.newUser({ birthDate: '2012-05-10' });
    expect(await user.outcome('GET', `/products/${id}`)).toBe('not_found');
    server.clock.set('2030-05-10T12:00:00Z');
    expect(await user.outcome('GET', `/products/${id}`)).toBe('ok');
  });

  it.each(['999999999', '99999999999999', 'x', '%00'])('is not found by the id %s', async (id) => {
    const user = await server.newUser();
    expect(await user.outcome('GET', `/products/${id}`)).toBe('not_found');
  });
});

describe('the demo catalog', () => {
  it('loads whole, with nothing hidden from minors', async () => {
    const gifts = await server.context.db.select().from(products).where(eq(products.demo, true));
    expect(gifts).toHaveLength(demo.rows);
    expect(gifts.filter((gift) => gift.adultsOnly)).toEqual([]);
  });

  it('links to a picture and a sample page at the address that the phone used', async () => {
    const user = await server.newUser();
    const headers = { host: '192.168.1.20:3000', 'accept-language': 'fr' };
    const gift = await user.ok('GET', '/products/100000000', undefined, headers);
    const [picture, shop] = [new URL(gift.imageUrl), new URL(gift.buyUrl)];
    expect([picture.host, shop.host]).toEqual([headers.host, headers.host]);

    const drawing = await server.client().send('GET', picture.pathname);
    expect(drawing.body).toMatch(/^<svg .*<path/);
    expect(drawing.headers['content-type']).toContain('image/svg+xml');
    expect(drawing.headers['cache-control']).toContain('max-age');
    const page = await server.client().ok('GET', shop.pathname, undefined, headers);
    expect(page).toContain('Ce produit est un exemple');
  });

  it.each(['/demo/pictures/constructor.svg', '/demo/shop/nothing'])('has no %s', async (url) => {
    expect(await server.client().outcome('GET', url)).toBe('not_found');
  });
});

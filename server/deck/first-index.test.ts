import { EventEmitter, once } from 'node:events';

import { expect, test, vi } from 'vitest';

import { useTestServer } from '../testing/server';
import { loadContent } from './index/load';

vi.mock('./index/load', { spy: true });

const server = useTestServer();
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id).sort();

test('a large catalog is dealt, exactly filtered, while its words are still being read', async () => {
  const [teapot, otherTeapot] = await server.addProducts([
    { title: 'Teapot', priceCents: 700 },
    { title: 'Iron teapot', priceCents: 700 },
    { title: 'Belgian teapot', priceCents: 700, countries: ['BE'] },
  ]);
  for (let added = 0; added < 10_000; added += 2000) await server.addProducts(2000);
  const user = await server.newUser();

  const real = await vi.importActual<{ loadContent: typeof loadContent }>('./index/load');
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  vi.mocked(loadContent).mockImplementationOnce(async (...args) => {
    await opened;
    return real.loadContent(...args);
  });

  const similar = user.list(`/products/${teapot}/similar`);
  const dealt = await user.list('/products?min=700&max=700');
  gate.emit('open');

  expect(idsOf(dealt)).toEqual([teapot, otherTeapot]);
  expect(idsOf(await similar)).toEqual([otherTeapot]);
  expect(loadContent).toHaveBeenCalledOnce();
});

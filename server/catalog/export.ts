import { and, eq, gt } from 'drizzle-orm';

import type { Product } from '@gift-discovery/domain/api/products';

import type { Context } from '../context';
import { products } from '../db/schema/catalog';
import { productColumns, toProduct, type ProductRow } from './products';
import type { Viewer } from './viewer';

const PAGE_SIZE = 2000;

/** Hands over the active products by id, a page at a time, all as of one moment. */
export async function exportProducts(
  { db, settings }: Context,
  onPage: (page: Product[]) => Promise<void>,
): Promise<void> {
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  const viewer: Viewer = {
    language: 'en',
    origin: settings.publicUrl ?? `http://${host}:${settings.port}`,
    retailerNames: settings.retailerNames,
  };
  await db.transaction(
    async (tx) => {
      let lastId: string | undefined = '';
      while (lastId !== undefined) {
        const rows: ProductRow[] = await tx
          .select(productColumns)
          .from(products)
          .where(and(eq(products.active, true), gt(products.id, lastId)))
          .orderBy(products.id)
          .limit(PAGE_SIZE);
        const page = rows.map((row) => toProduct(row, viewer));
        await onPage(page);
        lastId = page.at(-1)?.id;
      }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

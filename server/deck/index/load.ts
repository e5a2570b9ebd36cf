import { and, gte, lt, max } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { catalogRevision, products } from '../../db/schema/catalog';
import type { Pace } from '../pace';
import { productIdOf, slotOf } from '../slots';
import { buildIndex, type CatalogIndex, type Indexable } from './catalog-index';

const BATCH = 2000;

async function* readBatches(db: Db, size: number): AsyncGenerator<Indexable[]> {
  for (let start = 0; start < size; start += BATCH) {
    const end = Math.min(size, start + BATCH);
    yield db
      .select({
        id: products.id,
        title: products.title,
        brand: products.brand,
        category: products.category,
        priceCents: products.priceCents,
        countries: products.countries,
        occasions: products.occasions,
        relationships: products.relationships,
        adultsOnly: products.adultsOnly,
        active: products.active,
      })
      .from(products)
      .where(and(gte(products.id, productIdOf(start)), lt(products.id, productIdOf(end))))
      .orderBy(products.id);
  }
}

export async function readRevision(db: Db): Promise<number> {
  const [row] = await db.select().from(catalogRevision);
  return row?.revision ?? 0;
}

export async function loadIndex(db: Db, pace: Pace): Promise<CatalogIndex> {
  const [last] = await db.select({ id: max(products.id) }).from(products);
  const size = last?.id ? slotOf(last.id) + 1 : 0;
  return buildIndex(size, readBatches(db, size), pace);
}

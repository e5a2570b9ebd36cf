import { max, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { products } from '../../db/schema/catalog';
import type { Pace } from '../pace';
import { productIdOf, slotOf, type Slot } from '../slots';
import { buildIndex, type CatalogIndex, type Indexable } from './catalog-index';

const BATCH = 2000;

/** As one JSON value, which parses several times faster than rows that hold arrays. */
async function readBatch(db: Db, start: Slot, end: Slot): Promise<Indexable[]> {
  const { rows } = await db.execute<{ batch: Indexable[] | null }>(sql`
    select json_agg(product) as batch from (
      select id::text, title, brand, category, price_cents as "priceCents", countries, occasions,
        relationships, adults_only as "adultsOnly", active
      from products
      where id >= ${productIdOf(start)}::int and id < ${productIdOf(end)}::int
      order by products.id
    ) product`);
  return rows[0]?.batch ?? [];
}

/** Postgres prepares the next batch while this one is indexed. */
async function* readBatches(db: Db, size: number): AsyncGenerator<Indexable[]> {
  const from = (start: Slot): Promise<Indexable[]> => {
    const batch = readBatch(db, start, Math.min(size, start + BATCH));
    // Its failure is met when it is awaited. Until then, it must not count as unhandled.
    batch.catch(() => undefined);
    return batch;
  };
  let next = from(0);
  for (let start = BATCH; start < size; start += BATCH) {
    const batch = await next;
    next = from(start);
    yield batch;
  }
  yield next;
}

export async function loadIndex(db: Db, pace: Pace): Promise<CatalogIndex> {
  const [last] = await db.select({ id: max(products.id) }).from(products);
  const size = last?.id ? slotOf(last.id) + 1 : 0;
  return buildIndex(size, readBatches(db, size), pace);
}

import { max, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { products } from '../../db/schema/catalog';
import { productIdOf, slotOf, type Slot } from '../slots';
import type { RemoteRanker } from '../thread/start';

const BATCH = 2000;
const BATCHES_AHEAD = 2;

/** As one JSON value, which parses several times faster than rows that hold arrays. */
async function readBatch(db: Db, start: Slot, end: Slot): Promise<string> {
  const { rows } = await db.execute<{ batch: string | null }>(sql`
    select json_agg(product)::text as batch from (
      select id::text, title, brand, category, price_cents as "priceCents", countries, occasions,
        relationships, adults_only as "adultsOnly", active
      from products
      where id >= ${productIdOf(start)}::int and id < ${productIdOf(end)}::int
      order by products.id
    ) product`);
  return rows[0]?.batch ?? '[]';
}

/** Postgres prepares the next batches while this one is indexed. */
async function* readBatches(db: Db, size: number): AsyncGenerator<string> {
  const asked: Promise<string>[] = [];
  for (let start = 0; start < size; start += BATCH) {
    const batch = readBatch(db, start, Math.min(size, start + BATCH));
    // Its failure is met when it is awaited. Until then, it must not count as unhandled.
    batch.catch(() => undefined);
    asked.push(batch);
    yield* asked.splice(0, asked.length - BATCHES_AHEAD);
  }
  yield* asked;
}

/** Gives the ranker the catalog as it now is, and resolves with its size. */
export async function loadIndex(db: Db, ranker: RemoteRanker): Promise<number> {
  const [last] = await db.select({ id: max(products.id) }).from(products);
  const size = last?.id ? slotOf(last.id) + 1 : 0;
  await ranker.startIndex(size);
  for await (const batch of readBatches(db, size)) await ranker.addToIndex(batch);
  await ranker.finishIndex();
  return size;
}

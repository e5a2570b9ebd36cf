import { max, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { onlyRow } from '../../db/only-row';
import { products } from '../../db/schema/catalog';
import { productIdOf, slotInSql, slotOf, type Slot } from '../slots';
import type { RemoteRanker } from '../thread/start';
import type { Batch } from './batch';
import type { Described } from './content-builder';
import type { Filterable } from './filters';

const BATCH = 2000;
const BATCHES_AHEAD = 2;

type Fields<Product> = Record<keyof Product, SQLWrapper>;

const filterable: Fields<Filterable> = {
  active: products.active,
  adultsOnly: products.adultsOnly,
  countries: products.countries,
  occasions: products.occasions,
  relationships: products.relationships,
  priceCents: products.priceCents,
};
const described: Fields<Described> = {
  title: products.title,
  brand: products.brand,
  category: products.category,
};

async function readBatch<Product>(
  db: Db,
  fields: Fields<Product>,
  start: Slot,
  end: Slot,
): Promise<Batch<Product>> {
  const columns = Object.entries<SQLWrapper>({ ...fields, slot: slotInSql(products.id) }).map(
    ([name, value]): SQL => sql`${name}::text, json_agg(${value})`,
  );
  const { rows } = await db.execute<{ columns: string }>(sql`
    select json_build_object(${sql.join(columns, sql`, `)})::text as columns from (
      select * from products
      where id >= ${productIdOf(start)}::int and id < ${productIdOf(end)}::int order by id
    ) products`);
  return onlyRow(rows).columns;
}

/** Postgres prepares the next batches while this one is indexed. */
async function* readBatches<Product>(
  db: Db,
  fields: Fields<Product>,
  size: number,
): AsyncGenerator<Batch<Product>> {
  const asked: Promise<Batch<Product>>[] = [];
  for (let start = 0; start < size; start += BATCH) {
    const batch = readBatch(db, fields, start, Math.min(size, start + BATCH));
    // Its failure is met when it is awaited. Until then, it must not count as unhandled.
    batch.catch(() => undefined);
    asked.push(batch);
    yield* asked.splice(0, asked.length - BATCHES_AHEAD);
  }
  yield* asked;
}

/** Starts a new index with all that the filters need, and resolves with the catalog's size. */
export async function loadShelves(db: Db, ranker: RemoteRanker): Promise<number> {
  const [last] = await db.select({ id: max(products.id) }).from(products);
  const size = last?.id ? slotOf(last.id) + 1 : 0;
  await ranker.startIndex(size);
  for await (const batch of readBatches(db, filterable, size)) await ranker.addToShelves(batch);
  await ranker.finishShelves();
  return size;
}

/** Completes that index with what the products say of themselves, which takes far longer. */
export async function loadContent(db: Db, ranker: RemoteRanker, size: number): Promise<void> {
  for await (const batch of readBatches(db, described, size)) await ranker.addToContent(batch);
  await ranker.finishIndex();
}

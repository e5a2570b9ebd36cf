import { type Column, type GetColumnData, sql, type SQL } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import type { Product } from '@gift-discovery/domain/api/products';

import { version } from '../../package.json';
import { productColumns, toProduct } from '../catalog/products';
import { type Viewer, viewerOf } from '../catalog/viewer';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { products } from '../db/schema/catalog';
import { readRevision } from '../catalog/revision';
import { tagReply } from './conditional';

// Products are nine tenths of a list, and open lists are polled. So a list is first read as an
// outline, which is enough to answer 304, and its products are read only when it has changed.

/** A list's item that names its product instead of holding it. */
export type Outline<Item> = Omit<Item, 'product'> & { productId: string };

interface Named {
  productId: string;
}
type Filled<Item> = Item & { product: Product };
type Fill = <Item extends Named>(items: Item[]) => Promise<Filled<Item>[]>;

/** The driver parses JSON several times faster than Postgres's own notation for arrays. */
function asJson<Of extends Column>(column: Of): SQL<GetColumnData<Of>> {
  return sql`to_json(${column})`;
}

const columns = {
  ...productColumns,
  countries: asJson(products.countries),
  occasions: asJson(products.occasions),
  relationships: asJson(products.relationships),
};

export async function withProducts<Item extends Named>(
  db: Db,
  viewer: Viewer,
  items: Item[],
): Promise<Filled<Item>[]> {
  if (items.length === 0) return [];
  const ids = sql.param(items.map(({ productId }) => productId));
  const rows = await db
    .select(columns)
    .from(products)
    .where(sql`${products.id} = any(${ids}::int[])`);
  const byId = new Map(rows.map((row) => [row.id, toProduct(row, viewer)]));
  return items.flatMap((item) => {
    const product = byId.get(item.productId);
    return product ? [{ ...item, product }] : [];
  });
}

/** Answers 304 if the caller's copy still holds, and otherwise what `complete` makes. */
export async function answerOutline<Answer>(
  { db, settings }: Context,
  reply: FastifyReply,
  outline: object,
  complete: (fill: Fill) => Promise<Answer>,
): Promise<Answer> {
  const viewer = viewerOf(reply.request, settings);
  // Read before the products, so that a tag is never newer than its answer.
  const revision = await readRevision(db);
  if (tagReply(reply, JSON.stringify([outline, viewer, revision, version])).isHeld) {
    return reply.code(304).send() as never;
  }
  return complete((items) => withProducts(db, viewer, items));
}

export function answerItems<Item extends Named>(
  context: Context,
  reply: FastifyReply,
  items: Item[],
): Promise<{ items: Filled<Item>[] }> {
  return answerOutline(context, reply, items, async (fill) => ({ items: await fill(items) }));
}

import { and, eq, ne, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { productColumns, type ProductRow } from '../catalog/products';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { reactions } from '../db/schema/lists';
import { productIdOf, slotInSql, slotOf, type Slot } from './slots';

export type Row = ProductRow & { adultsOnly: boolean };

export interface Rows {
  /** As of that revision of the catalog, or a later one. */
  products: (slots: Slot[], revision: number) => Promise<Map<Slot, Row>>;
  /** The names of the others on the event who like each product. */
  likers: (slots: Slot[], eventId: string, userId: string) => Promise<Map<Slot, string[]>>;
}

const ROWS_KEPT = 20_000;
const ids = sql`any(${sql.placeholder('ids')}::int[])`;

/** What a page needs from the database once its cards are chosen, all by key. */
export function rowReader(db: Db): Rows {
  const rowsByKey = db
    .select({ ...productColumns, adultsOnly: products.adultsOnly })
    .from(products)
    .where(sql`${products.id} = ${ids}`)
    .prepare('deck_products');
  const likersByKey = db
    .select({
      slot: slotInSql(reactions.productId),
      names: sql<string[]>`json_agg(${users.name} order by ${reactions.at})`,
    })
    .from(reactions)
    .innerJoin(users, eq(users.id, reactions.userId))
    .where(
      and(
        eq(reactions.eventId, sql.placeholder('eventId')),
        ne(reactions.userId, sql.placeholder('userId')),
        sql`${reactions.kind} <> 'pass' and ${reactions.productId} = ${ids}`,
      ),
    )
    .groupBy(reactions.productId)
    .prepare('deck_likers');

  // A refresh deals mostly the same cards again, and favourites of the crowd go to everyone.
  const kept = new LRUCache<Slot, { row: Row; revision: number }>({ max: ROWS_KEPT });

  return {
    async products(slots, revision) {
      const found = new Map<Slot, Row>();
      for (const slot of slots) {
        const known = kept.get(slot);
        if (known?.revision === revision) found.set(slot, known.row);
      }
      const missing = slots.filter((slot) => !found.has(slot)).map(productIdOf);
      for (const row of missing.length > 0 ? await rowsByKey.execute({ ids: missing }) : []) {
        found.set(slotOf(row.id), row);
        kept.set(slotOf(row.id), { row, revision });
      }
      return found;
    },
    async likers(slots, eventId, userId) {
      const rows = await likersByKey.execute({ ids: slots.map(productIdOf), eventId, userId });
      return new Map(rows.map(({ slot, names }) => [slot, names]));
    },
  };
}

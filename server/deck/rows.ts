import { and, eq, ne, sql } from 'drizzle-orm';

import { productColumns, type ProductRow } from '../catalog/products';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { reactions } from '../db/schema/lists';
import { productIdOf, slotInSql, slotOf, type Slot } from './slots';

export type Row = ProductRow & { adultsOnly: boolean };

export interface Rows {
  products: (slots: Slot[]) => Promise<Map<Slot, Row>>;
  /** The names of the others on the event who like each product. */
  likers: (slots: Slot[], eventId: string, userId: string) => Promise<Map<Slot, string[]>>;
}

const ids = sql`any(${sql.placeholder('ids')}::int[])`;

/** What a page needs from the database once its cards are chosen, all by key. */
export function rowReader(db: Db): Rows {
  const findProducts = db
    .select({ ...productColumns, adultsOnly: products.adultsOnly })
    .from(products)
    .where(sql`${products.id} = ${ids}`)
    .prepare('deck_products');
  const findLikers = db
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

  return {
    async products(slots) {
      const rows = slots.length ? await findProducts.execute({ ids: slots.map(productIdOf) }) : [];
      return new Map(rows.map((row) => [slotOf(row.id), row]));
    },
    async likers(slots, eventId, userId) {
      const rows = await findLikers.execute({ ids: slots.map(productIdOf), eventId, userId });
      return new Map(rows.map(({ slot, names }) => [slot, names]));
    },
  };
}

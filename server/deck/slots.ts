import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { FIRST_PRODUCT_ID, productNumber } from '../db/schema/columns';

/** A product's place in the deck's arrays and bitsets. It is the same in every process. */
export type Slot = number;

/** Negative for text that is no product id. */
export function slotOf(productId: string): Slot {
  return productNumber(productId) - FIRST_PRODUCT_ID;
}

export function productIdOf(slot: Slot): string {
  return String(slot + FIRST_PRODUCT_ID);
}

export function slotInSql(productId: SQLWrapper): SQL<Slot> {
  return sql`(${productId} - ${sql.raw(String(FIRST_PRODUCT_ID))})`;
}

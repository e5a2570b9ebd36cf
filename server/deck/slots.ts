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

export const SLOT_BYTES = 4;

/** Big-endian, as Postgres's `int4send` writes them. */
export function packSlots(slots: Slot[]): Buffer {
  const bytes = Buffer.alloc(slots.length * SLOT_BYTES);
  slots.forEach((slot, position) => bytes.writeInt32BE(slot, position * SLOT_BYTES));
  return bytes;
}

export function unpackSlots(bytes: Uint8Array): Int32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const slots = new Int32Array(bytes.length / SLOT_BYTES);
  for (let at = 0; at < slots.length; at++) slots[at] = view.getInt32(at * SLOT_BYTES);
  return slots;
}

export function slotInSql(productId: SQLWrapper): SQL<Slot> {
  return sql`(${productId} - ${sql.raw(String(FIRST_PRODUCT_ID))})`;
}

import { customType } from 'drizzle-orm/pg-core';

/** Ids start here so that they all have nine digits, and sort alike as text and as numbers. */
export const FIRST_PRODUCT_ID = 100_000_000;

/** Text that is no product id becomes 0, which no product has. */
export function productNumber(id: string): number {
  return /^\d{9}$/.test(id) ? Number(id) : 0;
}

/** An integer in the database, for small indexes and the deck's bitsets; a string everywhere else. */
export const productId = customType<{ data: string; driverData: number }>({
  dataType: () => 'integer',
  toDriver: productNumber,
  fromDriver: String,
});

export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

import type { Slot } from '../slots';

export type Slotted<Product> = Product & { slot: Slot };

/**
 * JSON that holds one array per field. Postgres writes that twice as fast as an object per product,
 * and one string crosses between threads many times faster than its objects.
 */
export type Batch<Product> = string & { of?: Product };

export function productsIn<Product>(batch: Batch<Product>): Slotted<Product>[] {
  const columns = JSON.parse(batch) as Record<string, unknown[] | null>;
  const products: Record<string, unknown>[] = [];
  for (const [field, values] of Object.entries(columns)) {
    values?.forEach((value, position) => ((products[position] ??= {})[field] = value));
  }
  return products as Slotted<Product>[];
}

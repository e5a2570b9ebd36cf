import { eq, type SQL } from 'drizzle-orm';

import type { Caller } from '../access/caller';
import { products } from '../db/schema/catalog';

/** A condition on `products`: alcohol, tobacco, weapons and adult goods never reach a minor. */
export function suitsAge({ adult }: Pick<Caller, 'adult'>): SQL | undefined {
  return adult ? undefined : eq(products.adultsOnly, false);
}

import type { Product } from '@gift-discovery/domain/api/products';

import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';

/** Tells whether a product is still sold, and in the user's country. */
export function useIsAvailable(): (product: Product) => boolean {
  const country = useAppSelector((state) => selectUser(state)?.country);
  return ({ active, countries }) => active && countries.some((sold) => sold === country);
}

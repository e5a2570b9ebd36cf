import type { Product } from '@gift-discovery/domain/api/products';

import { useGetProductQuery } from '@/store/api/productsApi';
import { useAppSelector } from '@/store/hooks';
import { selectKnownProduct } from '@/store/knownProduct';

interface LoadedProduct {
  product: Product | undefined;
  error: unknown;
  retry: () => void;
}

/** A product, at once when the deck or any list holds it, and then as the server has it now. */
export function useProduct(id: string): LoadedProduct {
  const known = useAppSelector((state) => selectKnownProduct(state, id));
  const { currentData, error, isFetching, refetch } = useGetProductQuery(id);
  return { product: currentData ?? known, error: isFetching ? undefined : error, retry: refetch };
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProductActions } from '@/components/products/ProductActions';
import { ProductFacts } from '@/components/products/ProductFacts';
import { ProductPage } from '@/components/products/ProductPage';
import { ProductPicture } from '@/components/products/ProductPicture';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Skeleton } from '@/components/ui/Skeleton';
import { useProduct } from '@/hooks/products/useProduct';
import type { StackProps } from '@/navigation/routes';
import { space } from '@/theme/metrics';

export function ProductDetail({ route }: StackProps<'ProductDetail'>): ReactNode {
  const { productId, fromDeck = false } = route.params;
  const { product, error, retry } = useProduct(productId);

  if (!product) {
    return (
      <ProductPage picture={null}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Loading style={styles.lines}>
            <Skeleton width="75%" height={28} />
            <Skeleton width="40%" height={16} />
            <Skeleton height={96} />
          </Loading>
        )}
      </ProductPage>
    );
  }

  return (
    <ProductPage
      picture={<ProductPicture product={product} style={styles.picture} />}
      actions={<ProductActions key={product.id} product={product} fromDeck={fromDeck} />}
    >
      <ProductFacts product={product} />
    </ProductPage>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 }, lines: { gap: space.md } });

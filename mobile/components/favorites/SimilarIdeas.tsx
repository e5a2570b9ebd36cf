import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BuyButton } from '@/components/products/BuyButton';
import { ProductRow } from '@/components/products/ProductRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useGetSimilarProductsQuery } from '@/store/api/productsApi';
import { space } from '@/theme/metrics';

import { SaveButton } from './SaveButton';

export function SimilarIdeas({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    currentData: products,
    error,
    isFetching,
    refetch,
  } = useGetSimilarProductsQuery(productId);

  if (!products) {
    return isFetching ? <SkeletonRows count={3} /> : <ErrorState error={error} onRetry={refetch} />;
  }
  if (products.length === 0) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('favorites.similar.none')}
        message={t('favorites.similar.noneHint')}
      />
    );
  }
  return products.map((product) => (
    <ProductRow
      key={product.id}
      product={product}
      onPress={() =>
        navigation.dispatch(StackActions.push('ProductDetail', { productId: product.id }))
      }
    >
      <View style={styles.actions}>
        <BuyButton product={product} style={styles.buy} />
        <SaveButton product={product} />
      </View>
    </ProductRow>
  ));
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  buy: { flex: 1 },
});

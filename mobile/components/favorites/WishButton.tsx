import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { selectWishesByProduct } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';

/** Puts a product on the wishlist, or takes it off. */
export function WishButton({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const edits = useFavoriteEdits();
  const wished = useAppSelector((state) => selectWishesByProduct(state).has(product.id));
  const label = t(wished ? 'favorites.wish.done' : 'favorites.wish.add');

  return (
    <Chip
      icon={wished ? 'gift' : 'gift-outline'}
      label={label}
      accessibilityLabel={`${label}, ${product.title}`}
      selected={wished}
      onPress={() => (wished ? edits.takeOffWishlist(product) : edits.addToWishlist([product]))}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });

import type { Like } from '@gift-discovery/domain/api/reactions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductRow } from '@/components/products/ProductRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { space } from '@/theme/metrics';

import { SaveButton } from './SaveButton';
import { WishButton } from './WishButton';

export function LikeRow({ like }: { like: Like }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useFavoriteEdits();
  const isAvailable = useIsAvailable();
  const { product } = like;

  return (
    <Card style={styles.card}>
      <ProductRow
        product={product}
        pictureSize={64}
        unavailable={!isAvailable(product)}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      />
      <View style={styles.actions}>
        <View style={styles.wish}>
          <WishButton product={product} />
        </View>
        <SaveButton product={product} />
        <IconButton
          icon="trash-outline"
          variant="ghost"
          label={t('favorites.tile.remove', { title: product.title })}
          onPress={() => edits.removeLike(like)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginBottom: space.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wish: { flex: 1 },
});

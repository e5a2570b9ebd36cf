import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useWindow } from '@/hooks/useWindow';
import { size, space } from '@/theme/metrics';

import { Price } from './Price';
import { ProductPicture } from './ProductPicture';

/** With large text, long words need the whole width, so the picture goes above them. */
const NARROWEST_SIDE_BY_SIDE = 260;

interface ProductRowProps {
  product: Product;
  onPress?: () => void;
  unavailable?: boolean;
  faded?: boolean;
  pictureSize?: number;
  /** Notes, badges and buttons, under the title. */
  children?: ReactNode;
}

/** A product in a list. It has no frame of its own: put it in a Card. */
export function ProductRow({
  product,
  onPress,
  unavailable,
  faded,
  pictureSize = 88,
  children,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindow();
  const stacked = width / fontScale < NARROWEST_SIDE_BY_SIDE;
  const picture = (
    <ProductPicture product={product} size={pictureSize} faded={faded || unavailable} />
  );
  const words = (
    <>
      <Text weight="bold" style={styles.title}>
        {product.title}
      </Text>
      {unavailable ? (
        <Text variant="caption" weight="bold" color="faint">
          {t('common.unavailable')}
        </Text>
      ) : (
        <View style={styles.facts}>
          <Text variant="caption" color="faint" numberOfLines={1} style={styles.origin}>
            {[product.brand, product.retailerName].filter(Boolean).join(' · ')}
          </Text>
          <Price cents={product.priceCents} />
        </View>
      )}
    </>
  );
  const status = unavailable ? t('common.unavailable') : format.price(product.priceCents);

  return (
    <View style={stacked ? styles.stack : styles.row}>
      <View onStartShouldSetResponder={() => onPress !== undefined} onResponderRelease={onPress}>
        {picture}
      </View>
      <View style={[styles.body, !stacked && styles.beside]}>
        {onPress ? (
          <Tappable label={`${product.title}, ${status}`} onPress={onPress} style={styles.words}>
            {words}
          </Tappable>
        ) : (
          <View accessible style={styles.words}>
            {words}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.sm },
  body: { gap: space.xs },
  beside: { flex: 1 },
  words: { minHeight: size.target },
  title: { lineHeight: 20 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  origin: { flex: 1 },
});

import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { size, space } from '@/theme/metrics';

import { Price } from './Price';
import { ProductPicture } from './ProductPicture';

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
  const picture = (
    <ProductPicture product={product} size={pictureSize} faded={faded || unavailable} />
  );
  const words = (
    <>
      <View style={styles.headline}>
        <Text weight="bold" style={styles.title}>
          {product.title}
        </Text>
        {!unavailable && <Price cents={product.priceCents} />}
      </View>
      <Text variant="caption" color="faint" weight={unavailable ? 'bold' : undefined}>
        {unavailable
          ? t('common.unavailable')
          : [product.brand, product.retailerName].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  const status = unavailable ? t('common.unavailable') : format.price(product.priceCents);

  return (
    <View style={styles.row}>
      <View onStartShouldSetResponder={() => onPress !== undefined} onResponderRelease={onPress}>
        {picture}
      </View>
      <View style={styles.body}>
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
  body: { flex: 1, gap: space.sm },
  words: { minHeight: size.target, gap: space.xxs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, lineHeight: 20 },
});

import type { Product } from '@gift-discovery/domain/api/products';
import type { Reservation } from '@gift-discovery/domain/api/reservations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductRow } from '@/components/products/ProductRow';
import { Card } from '@/components/ui/Card';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { useWindow } from '@/hooks/useWindow';
import { space } from '@/theme/metrics';

import { ReservationBadge } from './ReservationBadge';

const WIDTH_FOR_BUTTONS_BESIDE = 375;

interface GiftCardProps {
  product: Product;
  reservation?: Reservation | null;
  /** Notes and badges, under the title. */
  children?: ReactNode;
  actions?: ReactNode;
  /** The buttons are few enough to stand beside the picture, on a phone of the usual width. */
  fewActions?: boolean;
}

export function GiftCard({
  product,
  reservation,
  children,
  actions,
  fewActions,
}: GiftCardProps): ReactNode {
  const navigation = useNavigation();
  const isAvailable = useIsAvailable();
  const { width, fontScale } = useWindow();
  const beside = fewActions && width / fontScale >= WIDTH_FOR_BUTTONS_BESIDE;
  const taken = reservation?.mine === false;
  const buttons = (actions || taken) && (
    <View style={styles.actions}>
      {actions}
      {taken && <ReservationBadge reservation={reservation} />}
    </View>
  );

  return (
    <Card style={styles.card}>
      <ProductRow
        product={product}
        pictureSize={beside ? 88 : 72}
        unavailable={!isAvailable(product)}
        faded={taken}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      >
        {children}
        {reservation?.mine && (
          <View style={giftStyles.badges}>
            <ReservationBadge reservation={reservation} />
          </View>
        )}
        {beside && buttons}
      </ProductRow>
      {!beside && buttons}
    </Card>
  );
}

export const giftStyles = StyleSheet.create({
  /** Buttons share a line while they fit, and fill it. */
  action: { flexGrow: 1, maxWidth: '100%' },
  icons: { flexDirection: 'row' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});

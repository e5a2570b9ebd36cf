import type { Product } from '@gift-discovery/domain/api/products';
import type { Reservation } from '@gift-discovery/domain/api/reservations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductRow } from '@/components/products/ProductRow';
import { Card } from '@/components/ui/Card';
import { useIsAvailable } from '@/hooks/useIsAvailable';
import { space } from '@/theme/metrics';

import { ReservationBadge } from './ReservationBadge';

interface GiftCardProps {
  product: Product;
  reservation?: Reservation | null;
  /** Notes and badges, under the title. */
  children?: ReactNode;
  /** Takes the card's whole width, above the buttons. */
  summary?: ReactNode;
  actions?: ReactNode;
}

export function GiftCard({
  product,
  reservation,
  children,
  summary,
  actions,
}: GiftCardProps): ReactNode {
  const navigation = useNavigation();
  const isAvailable = useIsAvailable();
  return (
    <Card style={styles.card}>
      <ProductRow
        product={product}
        pictureSize={72}
        unavailable={!isAvailable(product)}
        faded={reservation?.mine === false}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      >
        {children}
        {reservation && <ReservationBadge reservation={reservation} />}
      </ProductRow>
      {summary}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Card>
  );
}

export const giftStyles = StyleSheet.create({
  /** Buttons share a line while they fit, and fill it. */
  action: { flexGrow: 1, maxWidth: '100%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});

const styles = StyleSheet.create({
  card: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

import type { Product } from '@gift-discovery/domain/api/products';
import { occasionTraits, type Occasion } from '@gift-discovery/domain/occasions';
import type { Relationship } from '@gift-discovery/domain/vocabulary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductPicture } from '@/components/products/ProductPicture';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Loading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/locales/errorText';
import { useSampleProductsQuery } from '@/store/api/productsApi';
import { radius, space } from '@/theme/metrics';

/** The same for every state, so that the sheet's button does not move under the thumb. */
const HEIGHT = 140;
const SAMPLE_SIZE = 3;

interface OccasionIdeasProps {
  occasion: Occasion;
  relationship?: Relationship;
}

/** A glimpse of the deck that an event with the usual budget would open on. */
export function OccasionIdeas({ occasion, relationship }: OccasionIdeasProps): ReactNode {
  const { t } = useTranslation();
  const { usualEuros, suits } = occasionTraits[occasion];
  const [min, max] = usualEuros.map((euros) => euros * 100);
  const query = { occasion, relationship: relationship ?? suits[0], min, max, limit: SAMPLE_SIZE };
  const { data: ideas, error, refetch } = useSampleProductsQuery(query);

  return (
    <Field label={t('occasions.plan.ideas')}>
      {error ? (
        <View style={styles.message}>
          <Text variant="label" color="supporting" center>
            {errorText(error, t)}
          </Text>
          <Button compact variant="neutral" label={t('common.retry')} onPress={refetch} />
        </View>
      ) : !ideas ? (
        <Loading style={styles.row}>
          {Array.from({ length: SAMPLE_SIZE }, (_, place) => (
            <Skeleton key={place} radius={radius.input} style={styles.idea} />
          ))}
        </Loading>
      ) : ideas.length === 0 ? (
        <View style={styles.message}>
          <Text variant="label" color="supporting" center>
            {t('occasions.plan.noIdeas')}
          </Text>
        </View>
      ) : (
        <View style={styles.row}>
          {ideas.map((product) => (
            <Idea key={product.id} product={product} />
          ))}
        </View>
      )}
    </Field>
  );
}

function Idea({ product }: { product: Product }): ReactNode {
  const navigation = useNavigation();
  const price = useFormat().price(product.priceCents);
  return (
    <Tappable
      label={`${product.title}, ${price}`}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      style={styles.idea}
    >
      <ProductPicture product={product} style={styles.picture} />
      <Text variant="caption" weight="bold" color="brand">
        {price}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {product.title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: HEIGHT, flexDirection: 'row', gap: space.md },
  message: { minHeight: HEIGHT, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  idea: { flex: 1, gap: space.xxs },
  picture: { height: 84, marginBottom: space.xs },
});

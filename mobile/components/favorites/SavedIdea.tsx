import type { GiftEvent } from '@gift-discovery/domain/api/events';
import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductRow } from '@/components/products/ProductRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { selectList } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { fitsBudget } from '@/utils/findFavorites';

import { PrivateNote } from './PrivateNote';

interface SavedIdeaProps {
  favorite: Favorite;
  event: GiftEvent;
}

export function SavedIdea({ favorite: { product, note }, event }: SavedIdeaProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useFavoriteEdits();
  const available = useIsAvailable()(product);
  const added = useAppSelector((state) =>
    selectList(state, 'ideas', event.id)?.some(
      (idea) => idea.product.id === product.id && idea.myLike,
    ),
  );

  return (
    <View style={styles.row}>
      <ProductRow
        product={product}
        pictureSize={72}
        unavailable={!available}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      >
        {note ? <PrivateNote note={note} /> : null}
        {available && (
          <View style={styles.actions}>
            {added ? (
              <Badge tone="green" icon="checkmark-circle" label={t('favorites.savedFor.added')} />
            ) : (
              <Button
                compact
                variant="soft"
                icon="heart-outline"
                label={t('favorites.savedFor.add')}
                accessibilityLabel={t('favorites.savedFor.addProduct', { title: product.title })}
                onPress={() => edits.addToEvent([product], event)}
              />
            )}
            {!fitsBudget(product, event) && (
              <Badge tone="amber" label={t('favorites.savedFor.outsideBudget')} />
            )}
          </View>
        )}
      </ProductRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PartnerNote } from '@/components/products/PartnerNote';
import type { Criteria } from '@/hooks/useFavoriteFinder';
import type { Selection } from '@/hooks/useSelection';
import { space } from '@/theme/metrics';

import { FavoriteTile } from './FavoriteTile';

const HALF_GAP = space.md / 2;
const NARROWEST_FOR_TWO_COLUMNS = 280;

interface FavoritesGridProps {
  favorites: Favorite[];
  /** New criteria bring the grid back to its top. */
  criteria: Criteria;
  selection: Selection;
  header: ReactElement;
  placeholder: ReactElement;
  refreshing: boolean;
  onRefresh: () => void;
}

export function FavoritesGrid({
  favorites,
  criteria: { typed, audience, refinements },
  selection: { ids, toggle },
  header,
  placeholder,
  refreshing,
  onRefresh,
}: FavoritesGridProps): ReactNode {
  const list = useRef<FlashListRef<Favorite>>(null);
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale < NARROWEST_FOR_TWO_COLUMNS ? 1 : 2;

  useEffect(() => list.current?.scrollToTop({ animated: false }), [typed, audience, refinements]);

  return (
    <FlashList
      ref={list}
      data={favorites}
      numColumns={columns}
      keyExtractor={({ product }) => product.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <FavoriteTile favorite={item} selected={ids?.has(item.product.id)} onSelect={toggle} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.inset}>{header}</View>}
      ListEmptyComponent={<View style={styles.inset}>{placeholder}</View>}
      ListFooterComponent={favorites.length > 0 ? PartnerNote : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter - HALF_GAP, paddingBottom: space.md },
  inset: { paddingHorizontal: HALF_GAP },
  cell: { flex: 1, paddingHorizontal: HALF_GAP, paddingBottom: space.md },
});

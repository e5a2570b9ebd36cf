import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartnerNote } from '@/components/products/PartnerNote';
import type { Selection } from '@/hooks/favorites/useSelection';
import { useWindow } from '@/hooks/useWindow';
import { space } from '@/theme/metrics';

import { FavoriteTile } from './FavoriteTile';

const HALF_GAP = space.md / 2;
/** FlashList lays out every item that it is given, so it is given them as the user scrolls. */
const FIRST_TILES = 40;
const DRAW_DISTANCE = 120;
const NARROWEST_FOR_TWO_COLUMNS = 280;

interface FavoritesGridProps {
  favorites: Favorite[];
  /** What `favorites` answer. A new question brings the grid back to its top. */
  question: string;
  selection: Selection;
  header: ReactElement;
  placeholder: ReactElement;
  refreshing: boolean;
  onRefresh: () => void;
}

export function FavoritesGrid({
  favorites,
  question,
  selection: { ids, toggle },
  header,
  placeholder,
  refreshing,
  onRefresh,
}: FavoritesGridProps): ReactNode {
  const list = useRef<FlashListRef<Favorite>>(null);
  const { width, fontScale } = useWindow();
  const columns = width / fontScale < NARROWEST_FOR_TWO_COLUMNS ? 1 : 2;

  const [reach, setReach] = useState({ question, tiles: FIRST_TILES });
  const tiles = reach.question === question ? reach.tiles : FIRST_TILES;

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [question]);

  return (
    <FlashList
      ref={list}
      data={favorites.slice(0, tiles)}
      onEndReached={() => tiles < favorites.length && setReach({ question, tiles: tiles * 4 })}
      onEndReachedThreshold={3}
      drawDistance={DRAW_DISTANCE}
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

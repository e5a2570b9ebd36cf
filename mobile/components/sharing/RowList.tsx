import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { LoadedList } from '@/hooks/useList';
import { space } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import type { Row } from './rows';

export interface RowListProps {
  rows: Row[];
  /** What pulling down refreshes. */
  sources: LoadedList<unknown>[];
  /** Scrolls away with the rows, from edge to edge. */
  header?: ReactElement;
}

const drawRow: ListRenderItem<Row> = ({ item }) => <View style={styles.row}>{item.content}</View>;

/** Headings, notices and up to thousands of gifts, in one recycling list. */
export function RowList({ rows, sources, header }: RowListProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FlashList
      data={rows}
      renderItem={drawRow}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={
        <>
          {header}
          <OfflineBanner style={styles.offline} />
        </>
      }
      refreshControl={
        <RefreshControl
          refreshing={sources.some(({ isRefreshing }) => isRefreshing)}
          onRefresh={() => sources.forEach(({ refresh }) => refresh())}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  offline: { marginHorizontal: space.gutter, marginBottom: space.md },
});

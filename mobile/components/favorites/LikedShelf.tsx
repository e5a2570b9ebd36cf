import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useList } from '@/hooks/useList';
import { space } from '@/theme/metrics';

import { LikeRow } from './LikeRow';

export function LikedShelf(): ReactNode {
  const { t } = useTranslation();
  const { data: likes, error, isLoading, isRefreshing, refresh } = useList('likes');

  function placeholder(): ReactNode {
    if (isLoading) return <SkeletonRows />;
    if (!likes) return <ErrorState error={error} onRetry={refresh} />;
    return (
      <EmptyState
        icon="heart-outline"
        title={t('favorites.liked.emptyTitle')}
        message={t('favorites.liked.emptyMessage')}
      />
    );
  }

  return (
    <FlashList
      data={likes}
      keyExtractor={({ product }) => product.id}
      renderItem={({ item }) => <LikeRow like={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <Text variant="label" color="supporting">
            {t('favorites.liked.private')}
          </Text>
        </View>
      }
      ListEmptyComponent={<>{placeholder()}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  header: { gap: space.md, paddingBottom: space.md },
});

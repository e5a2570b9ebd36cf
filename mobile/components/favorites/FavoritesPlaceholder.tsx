import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonTiles } from '@/components/skeletons/SkeletonTiles';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { FavoriteFinder } from '@/hooks/favorites/useFavoriteFinder';
import type { LoadedList } from '@/hooks/useList';

interface FavoritesPlaceholderProps {
  list: LoadedList<Favorite[]>;
  finder: FavoriteFinder;
}

/** Says why the grid has no tiles, and what to do about it. */
export function FavoritesPlaceholder({ list, finder }: FavoritesPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typed = finder.searched.trim();

  if (list.isLoading) return <SkeletonTiles />;
  if (!list.data) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (list.data.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('favorites.empty.title')}
        message={t('favorites.empty.message')}
        action={{
          label: t('favorites.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    );
  }
  if (typed) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('favorites.noMatch.search', { typed })}
        message={t('favorites.noMatch.searchHint')}
        action={{ label: t('common.clearSearch'), onPress: () => finder.change({ typed: '' }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="options-outline"
      title={t('favorites.noMatch.filters')}
      message={t('favorites.noMatch.filtersHint')}
      action={{ label: t('favorites.noMatch.showAll'), onPress: finder.showAll }}
    />
  );
}

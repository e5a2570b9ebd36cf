import type { Favorite } from '@gift-discovery/domain/api/favorites';
import type { ReactNode } from 'react';

import { FavoritesGrid } from '@/components/favorites/FavoritesGrid';
import { FavoritesHeader } from '@/components/favorites/FavoritesHeader';
import { FavoritesPlaceholder } from '@/components/favorites/FavoritesPlaceholder';
import { FavoritesToolbar } from '@/components/favorites/FavoritesToolbar';
import { FinderControls } from '@/components/favorites/FinderControls';
import { SelectionBar } from '@/components/favorites/SelectionBar';
import { Screen } from '@/components/ui/Screen';
import { useFavoriteFinder } from '@/hooks/favorites/useFavoriteFinder';
import { useList } from '@/hooks/useList';
import { useSelection } from '@/hooks/favorites/useSelection';
import type { TabProps } from '@/navigation/routes';

const NONE: Favorite[] = [];

export function Favorites({ route }: TabProps<'Favorites'>): ReactNode {
  const list = useList('favorites');
  const favorites = list.data ?? NONE;
  const finder = useFavoriteFinder(favorites, route.params);
  const selection = useSelection();
  const { ids } = selection;
  const selected = ids && favorites.filter(({ product }) => ids.has(product.id));

  return (
    <Screen
      tab
      scroll={false}
      header={
        <FavoritesHeader
          count={favorites.length > 0 ? finder.found.length : null}
          selectedCount={selected?.length ?? null}
          onEndSelection={selection.end}
        />
      }
    >
      {favorites.length > 0 && (
        <FinderControls finder={finder} linkedId={route.params?.relationId} />
      )}
      <FavoritesGrid
        favorites={finder.found}
        question={JSON.stringify({ ...finder.criteria, typed: finder.searched })}
        selection={selection}
        header={<FavoritesToolbar found={finder.found} selection={selection} />}
        placeholder={<FavoritesPlaceholder list={list} finder={finder} />}
        refreshing={list.isRefreshing}
        onRefresh={list.refresh}
      />
      {selected && <SelectionBar favorites={selected} onDone={selection.end} />}
    </Screen>
  );
}

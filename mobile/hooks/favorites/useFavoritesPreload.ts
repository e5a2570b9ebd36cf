import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';

import { selectList } from '@/store/copies/selectors';
import { selectCurrentHand, topCardOf } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';

/** Long enough for the first card to be drawn, and shorter than it takes to read it. */
const SETTLE_MS = 150;

/** Draws the grid of favorites out of sight while the user looks at their first card. */
export function useFavoritesPreload({
  navigation,
  state,
}: Pick<BottomTabBarProps, 'navigation' | 'state'>): void {
  const dealt = useAppSelector((root) => topCardOf(selectCurrentHand(root)) !== undefined);
  const hasFavorites = useAppSelector((root) => Boolean(selectList(root, 'favorites')?.length));

  const preload = useEffectEvent(() => {
    if (hasFavorites && state.routes[state.index]?.name === 'Discover')
      navigation.preload('Favorites');
  });
  useEffect(() => {
    if (!dealt) return;
    const settled = setTimeout(preload, SETTLE_MS);
    return () => clearTimeout(settled);
  }, [dealt]);
}

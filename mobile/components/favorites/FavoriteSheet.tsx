import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { selectFavoritesByProduct } from '@/store/copies/selectors';
import { favoriteClosed } from '@/store/favorites/openFavorite';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { FavoriteForm } from './FavoriteForm';

/** Every screen has one, and the screen in front shows the favorite that is open. */
export function FavoriteSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const favorite = useAppSelector((state) =>
    state.openFavorite === null
      ? undefined
      : selectFavoritesByProduct(state).get(state.openFavorite),
  );

  if (!favorite || !focused) return null;
  return (
    <FavoriteForm
      key={favorite.product.id}
      favorite={favorite}
      onClose={() => dispatch(favoriteClosed())}
    />
  );
}

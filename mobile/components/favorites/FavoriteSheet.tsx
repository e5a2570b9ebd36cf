import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { selectFavoritesByProduct } from '@/store/copies/selectors';
import { favoriteClosed } from '@/store/favorites/openFavorite';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { FavoriteForm } from './FavoriteForm';

/** Every screen has one, and the screen in front shows the favorite that is open. */
export function FavoriteSheet(): ReactNode {
  const productId = useAppSelector((state) => state.openFavorite);
  const focused = useIsFocused();
  return productId !== null && focused && <OpenFavorite key={productId} productId={productId} />;
}

function OpenFavorite({ productId }: { productId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const favorite = useAppSelector((state) => selectFavoritesByProduct(state).get(productId));

  useEffect(() => {
    if (!favorite) dispatch(favoriteClosed());
  }, [favorite, dispatch]);

  return (
    favorite && <FavoriteForm favorite={favorite} onClose={() => dispatch(favoriteClosed())} />
  );
}

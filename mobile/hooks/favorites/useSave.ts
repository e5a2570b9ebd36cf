import type { Product } from '@gift-discovery/domain/api/products';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { selectFavoritesByProduct } from '@/store/copies/selectors';
import { favoriteOpened } from '@/store/favorites/openFavorite';
import { saveProduct, type SaveContext } from '@/store/favorites/saveProduct';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useFavoriteEdits } from './useFavoriteEdits';

export function useIsSaved(productId: string): boolean {
  return useAppSelector((state) => selectFavoritesByProduct(state).has(productId));
}

/** Never removes. With nothing left to save, it opens the favorite's note and people. */
export function useSave(context?: SaveContext): (product: Product) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edits = useFavoriteEdits();

  return (product) => {
    const open = (): void => void dispatch(favoriteOpened(product.id));
    const outcome = dispatch(saveProduct(product, context));
    switch (outcome.kind) {
      case 'saved':
        return showToast({
          message: t('favorites.toast.saved'),
          action: { label: t('favorites.toast.addNote'), onPress: open },
        });
      case 'savedAndWished':
        return showToast({
          message: t('favorites.toast.savedAndWished'),
          action: {
            label: t('favorites.toast.forSomeoneElse'),
            onPress: () => edits.takeOffWishlist(product),
          },
        });
      case 'savedForPeople':
        return edits.announceTags(outcome.relationIds, outcome);
      case 'alreadySaved':
        return open();
    }
  };
}

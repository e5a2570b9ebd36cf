import type { EventOutline } from '@gift-discovery/domain/api/events';
import type { Favorite, FavoriteInput } from '@gift-discovery/domain/api/favorites';
import type { Product } from '@gift-discovery/domain/api/products';
import type { Like } from '@gift-discovery/domain/api/reactions';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import * as edits from '@/store/favorites/favoriteEdits';
import { useAppDispatch } from '@/store/hooks';
import type { Undo } from '@/store/queue/enqueue';

import { usePeopleNames } from '../events/usePeopleNames';

export interface FavoriteEdits {
  edit(favorite: Favorite, input: FavoriteInput): void;
  tag(favorites: Favorite[], relationIds: string[]): void;
  announceTags(relationIds: string[], tagging: edits.Tagging): void;
  remove(favorites: Favorite[]): void;
  addToWishlist(products: Product[]): void;
  takeOffWishlist(product: Product): void;
  addToEvent(products: Product[], event: EventOutline): void;
  removeLike(like: Like): void;
}

/** Each edit says what it did in one toast, with one undo however many favorites it touched. */
export function useFavoriteEdits(): FavoriteEdits {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const namesOf = usePeopleNames();

  function offerUndo(message: string, undo: Undo): void {
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
  }

  function announceTags(relationIds: string[], { unwished, undo }: edits.Tagging): void {
    const message = unwished > 0 ? 'savedForUnwished' : 'savedFor';
    offerUndo(t(`favorites.toast.${message}`, { names: namesOf(relationIds) }), undo);
  }

  return {
    announceTags,
    edit(favorite, input) {
      const tagging = dispatch(edits.editFavorite(favorite, input));
      if (tagging.unwished > 0) announceTags(input.relationIds ?? [], tagging);
      else showToast({ message: t('favorites.toast.updated') });
    },
    tag: (favorites, relationIds) =>
      announceTags(relationIds, dispatch(edits.tagFavorites(favorites, relationIds))),
    remove: (favorites) =>
      offerUndo(
        t('favorites.toast.removed', { count: favorites.length }),
        dispatch(edits.removeFavorites(favorites)),
      ),
    addToWishlist: (products) =>
      offerUndo(
        t('favorites.toast.wished', { count: products.length }),
        dispatch(edits.addToWishlist(products)),
      ),
    takeOffWishlist: (product) =>
      offerUndo(t('favorites.toast.unwished'), dispatch(edits.takeOffWishlist(product))),
    addToEvent: (products, { id, title }) =>
      offerUndo(
        t('favorites.toast.addedToEvent', { count: products.length, title }),
        dispatch(edits.addToEvent(products, id)),
      ),
    removeLike: (like) =>
      offerUndo(t('favorites.toast.likeRemoved'), dispatch(edits.removeLike(like))),
  };
}

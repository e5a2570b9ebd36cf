import type { Product } from '@gift-discovery/domain/api/products';
import { limits } from '@gift-discovery/domain/limits';

import { selectFavoritesByProduct, selectList } from '../copies/selectors';
import type { AppThunk, RootState } from '../createStore';
import { enqueue, saving, wishing } from '../queue/enqueue';
import { noticeRaised } from '../slices/notices';
import { tagFavorites, type Tagging } from './favoriteEdits';

/** The deck that a product is shown in: an event's, or "For me" when `eventId` is null. */
export interface SaveContext {
  eventId: string | null;
}

export type SaveOutcome =
  | { kind: 'saved' | 'savedAndWished' | 'alreadySaved' | 'refused' }
  | ({ kind: 'savedForPeople'; relationIds: string[] } & Tagging);

/** A friend's event has none: its people are the friend's own. */
function peopleOf(state: RootState, eventId?: string | null): string[] {
  return selectList(state, 'events')?.find(({ id }) => id === eventId)?.relationIds ?? [];
}

export const saveProduct =
  (product: Product, context?: SaveContext): AppThunk<SaveOutcome> =>
  (dispatch, getState) => {
    const favorites = selectFavoritesByProduct(getState());
    const favorite = favorites.get(product.id);
    if (!favorite && favorites.size >= limits.favorites) {
      dispatch(noticeRaised('listFull'));
      return { kind: 'refused' };
    }

    const relationIds = peopleOf(getState(), context?.eventId);
    if (relationIds.some((id) => !favorite?.relationIds.includes(id))) {
      const tagging = dispatch(
        tagFavorites([favorite ?? { product, relationIds: [] }], relationIds),
      );
      return { kind: 'savedForPeople', relationIds, ...tagging };
    }
    if (favorite) return { kind: 'alreadySaved' };

    const forMe = context?.eventId === null;
    const save = saving(product, { fromEventId: context?.eventId ?? undefined });
    dispatch(enqueue(forMe ? [save, wishing(product)] : [save]));
    return { kind: forMe ? 'savedAndWished' : 'saved' };
  };

import type { Favorite, FavoriteInput } from '@gift-discovery/domain/api/favorites';
import type { Product } from '@gift-discovery/domain/api/products';
import type { Like } from '@gift-discovery/domain/api/reactions';
import type { Wish } from '@gift-discovery/domain/api/wishlist';

import { eventsApi } from '../api/eventsApi';
import { selectList, selectWishesByProduct } from '../copies/selectors';
import type { AppThunk, RootState } from '../createStore';
import type { Change } from '../queue/changes';
import { enqueueWithUndo, reacting, rewishing, saving, wishing, type Undo } from '../queue/enqueue';
import { selectIsOnline } from '../slices/connection';

const unwishing = ({ id }: Product): Change => ({ type: 'unwish', productId: id });

function manualWishes(state: RootState, products: Product[]): Wish[] {
  const wishes = selectWishesByProduct(state);
  return products
    .flatMap(({ id }) => wishes.get(id) ?? [])
    .filter(({ source }) => source === 'manual');
}

/** The server refuses a tag whose person has been deleted since. */
function stillKnown(state: RootState, relationIds: string[]): string[] {
  const relations = selectList(state, 'relations');
  return relationIds.filter((id) => relations?.some((relation) => relation.id === id) ?? true);
}

export interface Tagging {
  /** How many items this took off the wishlist. */
  unwished: number;
  undo: Undo;
}

type Taggable = Pick<Favorite, 'product' | 'relationIds'>;

/** A gift meant for someone leaves the wishlist, where that person might find it. */
const retag =
  (edits: [Taggable, FavoriteInput][]): AppThunk<Tagging> =>
  (dispatch, getState) => {
    const newlyTagged = edits
      .filter(([before, { relationIds }]) =>
        relationIds?.some((id) => !before.relationIds.includes(id)),
      )
      .map(([{ product }]) => product);
    const wishes = manualWishes(getState(), newlyTagged);
    const undo = dispatch(
      enqueueWithUndo(
        [
          ...wishes.map(({ product }) => unwishing(product)),
          ...edits.map(([{ product }, input]) => saving(product, input)),
        ],
        () => [
          ...edits.map(([{ product, relationIds }]) =>
            saving(product, { relationIds: stillKnown(getState(), relationIds) }),
          ),
          ...wishes.map(({ product, note }) => wishing(product, { note })),
        ],
      ),
    );
    return { unwished: wishes.length, undo };
  };

/** Its undo brings back the people and the wish, and leaves a new note be. */
export const editFavorite = (favorite: Favorite, input: FavoriteInput): AppThunk<Tagging> =>
  retag([[favorite, input]]);

/** Adds people to those that each favorite already has. */
export const tagFavorites = (favorites: Taggable[], relationIds: string[]): AppThunk<Tagging> =>
  retag(
    favorites.map((favorite) => [
      favorite,
      { relationIds: [...new Set([...favorite.relationIds, ...relationIds])] },
    ]),
  );

export const removeFavorites =
  (favorites: Favorite[]): AppThunk<Undo> =>
  (dispatch, getState) =>
    dispatch(
      enqueueWithUndo(
        favorites.map(({ product }) => ({ type: 'unsave', productId: product.id })),
        () =>
          favorites.map(({ product, note, relationIds, fromEventId, createdAt, savedPriceCents }) =>
            saving(product, {
              note,
              relationIds: stillKnown(getState(), relationIds),
              fromEventId,
              restore: { createdAt, savedPriceCents },
            }),
          ),
      ),
    );

/** What is listed already stays as it is, so that the undo does not take it off. */
export const addToWishlist =
  (products: Product[]): AppThunk<Undo> =>
  (dispatch, getState) => {
    const wishes = selectWishesByProduct(getState());
    const added = products.filter(({ id }) => !wishes.has(id));
    const changes = added.map((product) => wishing(product));
    return dispatch(enqueueWithUndo(changes, () => added.map(unwishing)));
  };

export const takeOffWishlist =
  (product: Product): AppThunk<Undo> =>
  (dispatch, getState, { newId }) => {
    const wish = selectWishesByProduct(getState()).get(product.id);
    return dispatch(
      enqueueWithUndo([unwishing(product)], () => (wish ? rewishing(wish, newId) : [])),
    );
  };

/** Lets `addToEvent` know what the event has. Offline, the device's copy has to do. */
export const loadIdeas =
  (eventId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!selectIsOnline(getState())) return;
    await dispatch(
      eventsApi.endpoints.ideas.initiate(eventId, { subscribe: false, forceRefetch: true }),
    );
  };

/** Likes each product for the event, but for those that the user already likes there. */
export const addToEvent =
  (products: Product[], eventId: string): AppThunk<Undo> =>
  (dispatch, getState, { newId }) => {
    const ideas = selectList(getState(), 'ideas', eventId) ?? [];
    const liked = new Set(ideas.filter(({ myLike }) => myLike).map(({ product }) => product.id));
    const likes = products
      .filter(({ id }) => !liked.has(id))
      .map((product) => ({ id: newId(), product, eventId, kind: 'like' as const }));
    return dispatch(
      enqueueWithUndo(
        likes.map((like) => reacting(like.id, like)),
        () =>
          likes.map(({ product, ...like }) => ({
            type: 'unreact',
            productId: product.id,
            ...like,
          })),
      ),
    );
  };

export const removeLike =
  ({ id, product }: Like): AppThunk<Undo> =>
  (dispatch, _getState, { newId }) => {
    const like = { eventId: null, kind: 'like' } as const;
    return dispatch(
      enqueueWithUndo([{ type: 'unreact', id, productId: product.id, ...like }], () => [
        reacting(newId(), { product, ...like }),
      ]),
    );
  };

import { api } from './api';
import { listQuery } from './listQuery';

/** These lists change through the queue, so they have no mutations here. */
export const listsApi = api.injectEndpoints({
  endpoints: (build) => ({
    favorites: build.query<null, undefined>(listQuery('favorites', () => ({ url: '/favorites' }))),
    wishlist: build.query<null, undefined>(listQuery('wishlist', () => ({ url: '/wishlist' }))),
    likes: build.query<null, undefined>(listQuery('likes', () => ({ url: '/likes' }))),
  }),
});

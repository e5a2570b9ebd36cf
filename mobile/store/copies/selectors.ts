import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectWaitingChanges, type QueueState } from '../queue/queueSlice';
import { selectUser, type SessionState } from '../slices/session';
import { applyChanges } from './applyChanges';
import type { CopiesState } from './copiesSlice';
import { listKey, type ListName, type Lists } from './lists';

interface ListsState {
  copies: CopiesState;
  queue: QueueState;
  session: SessionState;
}

const withWaitingChanges = weakMapMemoize(applyChanges);

/** A list as the user should see it: the server's, with the changes that are still to be sent. */
export function selectList<Name extends ListName>(
  state: ListsState,
  name: Name,
  id?: string | null,
): Lists[Name] | undefined {
  const key = listKey(name, id);
  const copy = state.copies.lists[key];
  const myName = selectUser(state)?.name ?? '';
  return (
    copy && (withWaitingChanges(key, copy.data, selectWaitingChanges(state), myName) as Lists[Name])
  );
}

const NOTHING_YET: [] = [];

/** Counts what was just added even while the list itself has never loaded. */
function selectByProduct<Name extends 'favorites' | 'wishlist' | 'likes'>(
  name: Name,
): (state: ListsState) => ReadonlyMap<string, Lists[Name][number]> {
  return createSelector(
    (state: ListsState) =>
      selectList(state, name) ??
      (withWaitingChanges(name, NOTHING_YET, selectWaitingChanges(state), '') as Lists[Name]),
    (items: Lists[Name][number][]) => new Map(items.map((item) => [item.product.id, item])),
  );
}

export const selectFavoritesByProduct = selectByProduct('favorites');
export const selectWishesByProduct = selectByProduct('wishlist');

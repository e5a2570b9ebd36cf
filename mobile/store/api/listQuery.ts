import type { Page } from '@gift-discovery/domain/api/fields';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import {
  copyReceived,
  copyRequested,
  copyRequestEnded,
  copyDropped,
  type CopiesState,
} from '../copies/copiesSlice';
import { listKey, type ListData, type ListName } from '../copies/lists';
import type { ApiError, ApiErrorCode } from './apiError';
import { baseQuery, NOT_MODIFIED, type ApiAnswer, type ApiRequest } from './baseQuery';

export function accessEnded(code: ApiErrorCode | null): boolean {
  return code === 'not_found' || code === 'invite_invalid' || code === 'join_required';
}

interface ListQuery<Id> {
  queryFn(id: Id, caller: BaseQueryApi): Promise<{ data: null } | { error: ApiError }>;
  providesTags(result: unknown, error: unknown, id: Id): [{ type: ListName; id?: string }];
}

/** A list's items, however many pages hold them. Only a whole list keeps its ETag. */
async function fetchItems(request: ApiRequest, caller: BaseQueryApi): Promise<ApiAnswer> {
  const answer = await baseQuery(request, caller);
  if (!answer.data) return answer;
  const { items, nextCursor: cursor } = answer.data as Page<unknown>;
  if (!cursor) return { data: items, meta: answer.meta };
  const params = { ...request.params, cursor };
  const rest = await fetchItems({ url: request.url, params }, caller);
  return rest.error ? rest : { data: items.concat(rest.data) };
}

/**
 * A query whose answer goes to the device's copy of the list, which outlives both the query cache
 * and the app. The query itself holds only the request's progress.
 */
export function listQuery<Id extends string | null | undefined = undefined>(
  name: ListName,
  requestFor: (id: Id) => ApiRequest,
): ListQuery<Id> {
  const fetchList = name === 'sharedList' ? baseQuery : fetchItems;
  return {
    providesTags: (_result, _error, id) => [{ type: name, id: id ?? undefined }],
    async queryFn(id, caller) {
      const key = listKey(name, id);
      const { copies } = caller.getState() as { copies: CopiesState };
      caller.dispatch(copyRequested(key));
      const request = { ...requestFor(id), etag: copies.lists[key]?.etag };
      const { data, error, meta } = await fetchList(request, caller);

      if (error?.code === 'cancelled') return { error };
      if (error && accessEnded(error.code)) caller.dispatch(copyDropped(key));
      else if (error || meta?.status === NOT_MODIFIED) caller.dispatch(copyRequestEnded(key));
      else caller.dispatch(copyReceived({ key, data: data as ListData, etag: meta?.etag }));
      return error ? { error } : { data: null };
    },
  };
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { errorCodeOf, type ApiErrorCode } from '@/store/api/apiError';
import { eventsApi } from '@/store/api/eventsApi';
import { invitesApi } from '@/store/api/invitesApi';
import { listsApi } from '@/store/api/listsApi';
import { relationsApi } from '@/store/api/relationsApi';
import { reservationsApi } from '@/store/api/reservationsApi';
import { suggestionsApi } from '@/store/api/suggestionsApi';
import { accessEnded } from '@/store/api/listQuery';
import type { ListName, Lists } from '@/store/copies/lists';
import { selectList } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectHasProfile } from '@/store/slices/session';

const POLL_MS = 4000;

const endpoints = {
  ...listsApi.endpoints,
  ...eventsApi.endpoints,
  ...relationsApi.endpoints,
  ...invitesApi.endpoints,
  ...suggestionsApi.endpoints,
  ...reservationsApi.endpoints,
} satisfies Record<ListName, unknown>;

interface Options {
  /** The event of `ideas` and `suggestions` (null for the wishlist's), or a `sharedList`'s token. */
  id?: string | null;
  /** Asks again every few seconds while the app is in front, at the cost of a 304. */
  poll?: boolean;
  skip?: boolean;
}

export interface LoadedList<Data> {
  /** The device's copy with the user's unsent changes. Undefined until there is one. */
  data: Data | undefined;
  /** Why the latest request failed. There may be `data` all the same. */
  error: ApiErrorCode | null;
  /** There is nothing to show yet, and no failure either. */
  isLoading: boolean;
  /** True only during a `refresh`, for pull-to-refresh. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

export function useList<Name extends ListName>(
  name: Name,
  { id, poll = false, skip = false }: Options = {},
): LoadedList<Lists[Name]> {
  const active = useAppSelector(selectHasProfile) && !skip;
  const data = useAppSelector((state) => (skip ? undefined : selectList(state, name, id)));
  const [isRefreshing, setRefreshing] = useState(false);

  // The lists' queries differ only in the type of their id.
  const endpoint = endpoints[name] as typeof endpoints.suggestions;
  const { failure, refetch } = useEndpoint(
    endpoint,
    active ? (id as string | null) : skipToken,
    poll,
  );

  async function refresh(): Promise<void> {
    if (!active) return;
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  const error = isRefreshing ? null : failure;
  return { data, error, isLoading: !skip && !data && !error, isRefreshing, refresh };
}

function useEndpoint(
  endpoint: typeof endpoints.suggestions,
  id: string | null | typeof skipToken,
  poll: boolean,
): { failure: ApiErrorCode | null; refetch(): Promise<unknown> } {
  'use no memo'; // The hook is picked at run time, which React Compiler cannot follow.
  const query = endpoint.useQuery(id, {
    selectFromResult: ({ error }) => ({ failure: error ? errorCodeOf(error) : null }),
  });
  const polling = poll && id !== skipToken && !accessEnded(query.failure);
  endpoint.useQuerySubscription(polling ? id : skipToken, {
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
    // Whoever starts watching a list should not wait for the first poll.
    refetchOnMountOrArgChange: true,
  });
  return query;
}

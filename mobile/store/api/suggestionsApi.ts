import type { Suggestion, SuggestionInput } from '@gift-discovery/domain/api/suggestions';

import { api, path, type Tag } from './api';
import { listQuery } from './listQuery';

const showingSuggestions: Tag[] = ['suggestions', 'suggestionCounts', 'sharedList', 'reservations'];

export const suggestionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    suggestions: build.query<null, string | null>(
      listQuery('suggestions', (eventId: string | null) => ({
        url: '/suggestions',
        params: { eventId },
      })),
    ),
    suggestionCounts: build.query<null, undefined>(
      listQuery('suggestionCounts', () => ({ url: '/suggestions/counts' })),
    ),
    suggest: build.mutation<Suggestion, SuggestionInput>({
      query: (data) => ({ method: 'POST', url: '/suggestions', data }),
      invalidatesTags: ['sharedList'],
    }),
    deleteSuggestion: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: path`/suggestions/${id}` }),
      invalidatesTags: showingSuggestions,
    }),
    acceptSuggestion: build.mutation<null, string>({
      query: (id) => ({ method: 'POST', url: path`/suggestions/${id}/accept` }),
      invalidatesTags: [...showingSuggestions, 'wishlist', 'ideas'],
    }),
  }),
});

export const { useSuggestMutation, useDeleteSuggestionMutation, useAcceptSuggestionMutation } =
  suggestionsApi;

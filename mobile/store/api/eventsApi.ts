import type { EventInput, EventPatch, GiftEvent } from '@gift-discovery/domain/api/events';

import { eventDeleted, eventSaved } from '../copies/copiesSlice';
import { api, path } from './api';
import { listQuery } from './listQuery';
import { onSuccess } from './onSuccess';

const showSaved = onSuccess((event: GiftEvent) => [eventSaved(event)]);

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.query<null, undefined>(listQuery('events', () => ({ url: '/events' }))),
    ideas: build.query<null, string>(
      listQuery('ideas', (eventId: string) => ({ url: path`/events/${eventId}/ideas` })),
    ),
    createEvent: build.mutation<GiftEvent, EventInput>({
      query: (data) => ({ method: 'POST', url: '/events', data }),
      onQueryStarted: showSaved,
      invalidatesTags: ['events'],
    }),
    updateEvent: build.mutation<GiftEvent, EventPatch & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: path`/events/${id}`, data }),
      onQueryStarted: showSaved,
      invalidatesTags: ['events', 'reservations'],
    }),
    deleteEvent: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: path`/events/${id}` }),
      onQueryStarted: onSuccess((_: null, id: string) => [eventDeleted(id)]),
      invalidatesTags: ['events', 'invites', 'reservations', 'suggestionCounts'],
    }),
  }),
});

export const { useCreateEventMutation, useUpdateEventMutation, useDeleteEventMutation } = eventsApi;

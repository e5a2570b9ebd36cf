import type { Reservation, ReservationInput } from '@gift-discovery/domain/api/reservations';

import { api, path, type Tag } from './api';
import { listQuery } from './listQuery';

const showingReservations: Tag[] = ['reservations', 'sharedList', 'ideas', 'suggestions'];

export const reservationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    reservations: build.query<null, undefined>(
      listQuery('reservations', () => ({ url: '/reservations' })),
    ),
    reserve: build.mutation<Reservation, ReservationInput>({
      query: (data) => ({ method: 'PUT', url: '/reservations', data }),
      invalidatesTags: showingReservations,
    }),
    releaseReservation: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: path`/reservations/${id}` }),
      invalidatesTags: showingReservations,
    }),
  }),
});

export const { useReserveMutation, useReleaseReservationMutation } = reservationsApi;

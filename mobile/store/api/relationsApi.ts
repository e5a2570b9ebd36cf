import type { Relation, RelationInput, RelationPatch } from '@gift-discovery/domain/api/relations';

import { relationDeleted, relationSaved } from '../copies/copiesSlice';
import { api, path } from './api';
import { listQuery } from './listQuery';
import { onSuccess } from './onSuccess';

const showSaved = onSuccess((relation: Relation) => [relationSaved(relation)]);

export const relationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    relations: build.query<null, undefined>(listQuery('relations', () => ({ url: '/relations' }))),
    createRelation: build.mutation<Relation, RelationInput>({
      query: (data) => ({ method: 'POST', url: '/relations', data }),
      onQueryStarted: showSaved,
      invalidatesTags: ['relations'],
    }),
    updateRelation: build.mutation<Relation, RelationPatch & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: path`/relations/${id}`, data }),
      onQueryStarted: showSaved,
      invalidatesTags: ['relations'],
    }),
    deleteRelation: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: path`/relations/${id}` }),
      onQueryStarted: onSuccess((_: null, id: string) => [relationDeleted(id)]),
      invalidatesTags: ['relations', 'events', 'favorites'],
    }),
  }),
});

export const { useCreateRelationMutation, useUpdateRelationMutation, useDeleteRelationMutation } =
  relationsApi;

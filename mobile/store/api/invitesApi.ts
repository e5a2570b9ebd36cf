import type { InviteInput, Link } from '@gift-discovery/domain/api/invites';

import { copyDropped } from '../copies/copiesSlice';
import { listKey } from '../copies/lists';
import { api, path } from './api';
import { listQuery } from './listQuery';
import { onSuccess } from './onSuccess';

export const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    invites: build.query<null, undefined>(listQuery('invites', () => ({ url: '/invites' }))),
    memberships: build.query<null, undefined>(
      listQuery('memberships', () => ({ url: '/memberships' })),
    ),
    sharedList: build.query<null, string>(
      listQuery('sharedList', (token: string) => ({ url: path`/invites/${token}` })),
    ),
    createInvite: build.mutation<Link, InviteInput>({
      query: (data) => ({ method: 'POST', url: '/invites', data }),
      invalidatesTags: ['invites'],
    }),
    revokeInvite: build.mutation<null, string>({
      query: (token) => ({ method: 'DELETE', url: path`/invites/${token}` }),
      invalidatesTags: ['invites', 'ideas'],
    }),
    removeMember: build.mutation<null, { token: string; memberId: string }>({
      query: ({ token, memberId }) => ({
        method: 'DELETE',
        url: path`/invites/${token}/members/${memberId}`,
      }),
      invalidatesTags: ['invites', 'ideas', 'suggestions'],
    }),
    joinInvite: build.mutation<null, string>({
      query: (token) => ({ method: 'POST', url: path`/invites/${token}/join` }),
      invalidatesTags: (_result, _error, id) => ['memberships', { type: 'sharedList', id }],
    }),
    leaveInvite: build.mutation<null, string>({
      query: (token) => ({ method: 'POST', url: path`/invites/${token}/leave` }),
      onQueryStarted: onSuccess((_: null, token: string) => [
        copyDropped(listKey('sharedList', token)),
      ]),
      invalidatesTags: ['memberships', 'reservations'],
    }),
  }),
});

export const {
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useRemoveMemberMutation,
  useJoinInviteMutation,
  useLeaveInviteMutation,
} = invitesApi;

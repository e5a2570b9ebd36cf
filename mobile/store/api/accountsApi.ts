import type {
  Credentials,
  PasswordChange,
  PasswordReset,
  Profile,
  SignedIn,
  SupportContact,
  User,
} from '@gift-discovery/domain/api/accounts';

import { reauthEnded, signedIn, userReceived } from '../slices/session';
import { api } from './api';
import { onSuccess } from './onSuccess';

const startSession = onSuccess((login: SignedIn) => [signedIn(login)]);
const keepUser = onSuccess((user: User) => [userReceived(user)]);

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<SignedIn, Credentials>({
      query: (data) => ({ method: 'POST', url: '/auth/signup', data }),
      onQueryStarted: startSession,
    }),
    signIn: build.mutation<SignedIn, Credentials>({
      query: (data) => ({ method: 'POST', url: '/auth/signin', data }),
      onQueryStarted: startSession,
    }),
    resetPassword: build.mutation<SignedIn, PasswordReset>({
      query: (data) => ({ method: 'POST', url: '/auth/reset', data }),
      onQueryStarted: startSession,
    }),
    reauth: build.mutation<null, { password: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/reauth', data }),
      onQueryStarted: onSuccess(() => [reauthEnded({ confirmed: true })]),
    }),
    changePassword: build.mutation<null, PasswordChange>({
      query: (data) => ({ method: 'PUT', url: '/me/password', data }),
    }),
    getMe: build.query<User, undefined>({
      query: () => ({ url: '/me' }),
      providesTags: ['me'],
      onQueryStarted: keepUser,
    }),
    saveProfile: build.mutation<User, Profile>({
      query: (data) => ({ method: 'PUT', url: '/me', data }),
      onQueryStarted: keepUser,
      invalidatesTags: ['me', 'ideas', 'sharedList', 'product'],
    }),
    getSupport: build.query<SupportContact, undefined>({ query: () => ({ url: '/support' }) }),
    eraseData: build.mutation<null, undefined>({
      query: () => ({ method: 'DELETE', url: '/me/data' }),
    }),
    eraseAccount: build.mutation<null, undefined>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useResetPasswordMutation,
  useReauthMutation,
  useChangePasswordMutation,
  useSaveProfileMutation,
  useGetSupportQuery,
} = accountsApi;

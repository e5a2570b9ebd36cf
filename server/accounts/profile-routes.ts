import { profileSchema, userSchema } from '@gift-discovery/domain/api/accounts';

import type { Routes } from '../http/route-types';
import { readUser, saveProfile } from './profile';

export const profileRoutes: Routes = (app, context) => {
  app.get(
    '/me',
    {
      config: { admits: 'login' },
      schema: { summary: 'Read the account', response: { 200: userSchema } },
    },
    ({ caller }) => readUser(context.db, caller),
  );

  app.put(
    '/me',
    {
      config: { admits: 'login' },
      schema: { summary: 'Save the profile', body: profileSchema, response: { 200: userSchema } },
    },
    ({ caller, body }) => saveProfile(context, caller.id, body),
  );
};

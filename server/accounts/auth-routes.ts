import {
  passwordChangeSchema,
  passwordResetSchema,
  reauthSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from '@gift-discovery/domain/api/accounts';

import { noContent, type Routes } from '../http/route-types';
import { endLogin } from './logins';
import { resetPassword } from './reset-codes';
import { changePassword, reauthenticate, signIn, signUp } from './sign-in';

const signedIn = { 200: signedInSchema };

export const authRoutes: Routes = (app, context) => {
  app.post(
    '/auth/signup',
    {
      config: { admits: 'anyone' },
      schema: { summary: 'Create an account', body: signUpSchema, response: signedIn },
    },
    ({ body, ip }) => signUp(context, body, ip),
  );

  app.post(
    '/auth/signin',
    {
      config: { admits: 'anyone' },
      schema: { summary: 'Sign in', body: signInSchema, response: signedIn },
    },
    ({ body, ip }) => signIn(context, body, ip),
  );

  app.post(
    '/auth/reset',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'Set a new password with a code from support',
        body: passwordResetSchema,
        response: signedIn,
      },
    },
    ({ body, ip }) => resetPassword(context, body, ip),
  );

  app.post(
    '/auth/reauth',
    {
      // Deleting an account that has no profile can need it.
      config: { admits: 'login' },
      schema: { summary: 'Make this login recent again', body: reauthSchema, response: noContent },
    },
    ({ caller, body, ip }) => reauthenticate(context, caller, body.password, ip),
  );

  app.post(
    '/auth/signout',
    { config: { admits: 'login' }, schema: { summary: 'End this login', response: noContent } },
    ({ caller }) => endLogin(context.db, caller.loginId),
  );

  app.put(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and end every other login',
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    ({ caller, body, ip }) => changePassword(context, caller, body, ip),
  );
};

import { requireRecentLogin } from '../access/access';
import { noContent, type Routes } from '../http/route-types';
import { eraseAccount, eraseData } from './erase';

export const privacyRoutes: Routes = (app, context) => {
  const config = { admits: 'login' } as const;

  app.delete(
    '/me/data',
    {
      config,
      schema: { summary: 'Delete everything but the account and its profile', response: noContent },
    },
    ({ caller }) => eraseData(context, caller.id),
  );

  app.delete(
    '/me',
    {
      config,
      schema: { summary: 'Delete the account; needs a recent login', response: noContent },
    },
    ({ caller }) => {
      requireRecentLogin(context, caller);
      return eraseAccount(context, caller.id);
    },
  );
};

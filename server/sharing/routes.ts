import { UnknownLink } from '../access/access';
import { countAttempt, networkOf } from '../access/rate-limits';
import { allowConditionalReads } from '../http/conditional';
import type { Routes } from '../http/route-types';
import { linkRoutes } from './link-routes';
import { reservationRoutes } from './reservation-routes';
import { suggestionRoutes } from './suggestion-routes';

export const sharingRoutes: Routes = async (app, context) => {
  allowConditionalReads(app);
  // Counted here, after any transaction has rolled back. The app's own handler then answers.
  app.setErrorHandler(async (error, request) => {
    if (error instanceof UnknownLink) {
      await countAttempt(context, ['unknownLinkByAddress', networkOf(request.ip)]);
    }
    throw error;
  });
  for (const routes of [linkRoutes, suggestionRoutes, reservationRoutes])
    await routes(app, context);
};

import fastify, { LogController, type FastifyBaseLogger } from 'fastify';

import { limits } from '@gift-discovery/domain/limits';

import { authRoutes } from '../accounts/auth-routes';
import { profileRoutes } from '../accounts/profile-routes';
import { catalogRoutes } from '../catalog/routes';
import type { Context } from '../context';
import { deckRoutes } from '../deck/routes';
import { eventRoutes } from '../events/event-routes';
import { relationRoutes } from '../events/relation-routes';
import { favoriteRoutes } from '../favorites/routes';
import { privacyRoutes } from '../privacy/routes';
import { reactionRoutes } from '../reactions/routes';
import { sharingRoutes } from '../sharing/routes';
import { webRoutes } from '../web/routes';
import { wishlistRoutes } from '../wishlist/routes';
import { closeRoutes } from './admission';
import { answerFailure } from './failures';
import { applySchemas } from './schemas';
import { notFound } from './refusal';
import type { App, Routes } from './route-types';
import { addSecurityHeaders } from './security-headers';
import { serviceRoutes } from './service-routes';

const subjects: Routes[] = [
  serviceRoutes,
  authRoutes,
  profileRoutes,
  reactionRoutes,
  wishlistRoutes,
  favoriteRoutes,
  relationRoutes,
  eventRoutes,
  sharingRoutes,
  catalogRoutes,
  deckRoutes,
  privacyRoutes,
  webRoutes,
];

/** The route's pattern stands for the address, which can hold a link's token. */
function logRequests(app: App): void {
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    app.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}

/** Builds the app without listening. `prepare` runs before any route is added. */
export async function buildApp(context: Context, prepare?: (app: App) => unknown): Promise<App> {
  const { trustedProxies } = context.settings;
  const app: App = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.bodyBytes,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerFailure,
    // Fastify's own answer has another shape, and the database stays open until requests end.
    return503OnClosing: false,
  });
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  applySchemas(app);
  logRequests(app);
  addSecurityHeaders(app, context.settings);
  await prepare?.(app);
  await closeRoutes(app, context);

  for (const routes of subjects) await app.register(async (scope: App) => routes(scope, context));
  return app;
}

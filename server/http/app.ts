import { sql } from 'drizzle-orm';
import fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { limits } from '@gift-discovery/domain/limits';

import { catalogRoutes } from '../catalog/routes';
import type { Context } from '../context';
import { deckRoutes } from '../deck/routes';
import { privacyRoutes } from '../privacy/routes';
import { webRoutes } from '../web/routes';
import type { App, Routes } from './route-types';

const subjects: Routes[] = [catalogRoutes, deckRoutes, privacyRoutes, webRoutes];

/** Builds the app without listening. `prepare` runs before any route is added. */
export async function buildApp(context: Context, prepare?: (app: App) => void): Promise<App> {
  const app: App = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.bodyBytes,
    trustProxy: context.settings.trustedProxies.length > 0 && context.settings.trustedProxies,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  prepare?.(app);

  app.get('/health', async () => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  for (const routes of subjects) await app.register(async (scope: App) => routes(scope, context));
  return app;
}

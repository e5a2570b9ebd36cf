import type { FastifyRequest } from 'fastify';

import { type Caller, identifier } from '../access/caller';
import { staleData } from '../access/write-as';
import type { Context } from '../context';
import { Refusal } from './refusal';
import type { App } from './route-types';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unless a route says otherwise, it needs a login and a saved profile. */
    admits?: 'anyone' | 'login';
  }
  interface FastifyRequest {
    /** Null on routes that admit anyone. */
    caller: Caller;
  }
}

function checkDataEpoch({ method, headers, caller }: FastifyRequest): void {
  const epoch = headers['x-data-epoch'];
  const isWrite = method !== 'GET' && method !== 'HEAD';
  if (isWrite && epoch !== undefined && epoch !== String(caller.dataEpoch)) throw staleData();
}

export async function closeRoutes(app: App, context: Context): Promise<void> {
  const identify = await identifier(context);
  app.decorateRequest('caller', null as never);
  app.addHook('onRequest', async (request, reply) => {
    const { admits } = request.routeOptions.config;
    if (admits === 'anyone' || request.is404) return;
    reply.header('cache-control', 'no-store');

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await identify(token));
    if (!caller) throw new Refusal('token_invalid', 'Sign in first.');
    if (!caller.hasProfile && admits !== 'login') {
      throw new Refusal('profile_required', 'Save your profile first.');
    }
    request.caller = caller;
    checkDataEpoch(request);
  });
}

/** Opens every route that is added to this scope from here on. */
export function admitAnyone(scope: App): void {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, admits: 'anyone' };
  });
}

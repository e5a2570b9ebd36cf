import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';

import { viewerOf } from '../catalog/viewer';
import { admitAnyone } from '../http/admission';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/route-types';
import { associationRoutes } from './association';
import { withInvitePreview } from './invite-preview';

const hidden = { schema: { hide: true } };
/** Expo puts a hash of the content in these files' names. */
const hashedFile = /^(_expo|assets)\//;

function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
}

export const webRoutes: Routes = async (app, context) => {
  const { settings } = context;
  admitAnyone(app);
  await app.register(fastifyStatic, {
    root: settings.webDir,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  await associationRoutes(app, context);

  const readPage = (): Promise<string> =>
    readFile(path.join(settings.webDir, 'index.html'), 'utf8').catch(() => {
      throw new Refusal('not_found', 'The web app is not built. Run: npm run build:web');
    });

  for (const url of ['/', '/app'])
    app.get(url, hidden, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/invite/*', hidden, async (request, reply) => {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', vary: 'accept-language' });
    return sendPage(reply, withInvitePreview(await readPage(), viewerOf(request, settings)));
  });

  app.get<{ Params: { '*': string } }>('/app/*', hidden, async (request, reply) => {
    const file = request.params['*'];
    if (!path.extname(file)) return sendPage(reply, await readPage());
    return reply.sendFile(file, hashedFile.test(file) ? { maxAge: '1y', immutable: true } : {});
  });
};

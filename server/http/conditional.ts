import { createHash } from 'node:crypto';

import type { onSendHookHandler } from 'fastify';

import type { App } from './route-types';

/** The tag is a hash of the answer itself, so it cannot betray anything that the answer leaves out. */
const tagAnswer: onSendHookHandler<string> = (request, reply, answer, done) => {
  if (reply.statusCode !== 200) return done(null, answer);
  const tag = `"${createHash('sha1').update(answer).digest('base64')}"`;
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'private, no-cache' });
  if (!request.headers['if-none-match']?.includes(tag)) return done(null, answer);
  reply.code(304);
  done(null, '');
};

/** Lets the reads that are added to this scope from here on answer 304. */
export function allowConditionalReads(scope: App): void {
  scope.addHook('onRoute', (route) => {
    if (route.method === 'GET') route.onSend = tagAnswer as onSendHookHandler;
  });
}

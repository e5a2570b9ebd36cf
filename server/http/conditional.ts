import { createHash } from 'node:crypto';

import type { FastifyReply, onSendHookHandler } from 'fastify';

import type { App } from './route-types';

/**
 * Tags the reply with a hash of `content`, and tells whether the caller already holds that.
 * Give it only what the caller may know: the tag then betrays nothing that the answer leaves out.
 */
export function tagReply(reply: FastifyReply, content: string): { isHeld: boolean } {
  const tag = `"${createHash('sha1').update(content).digest('hex')}"`;
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'private, no-cache' });
  return { isHeld: reply.request.headers['if-none-match']?.includes(tag) ?? false };
}

const tagAnswer: onSendHookHandler<string> = (_request, reply, answer, done) => {
  const needsTag = reply.statusCode === 200 && !reply.hasHeader('etag');
  if (!needsTag || !tagReply(reply, answer).isHeld) return done(null, answer);
  reply.code(304);
  done(null, '');
};

/** Lets the reads that are added to this scope from here on answer 304. */
export function allowConditionalReads(scope: App): void {
  scope.addHook('onRoute', (route) => {
    if (route.method === 'GET') route.onSend = tagAnswer as onSendHookHandler;
  });
}

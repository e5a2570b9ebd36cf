import etag from '@fastify/etag';

import type { App } from './route-types';

/**
 * Lets this scope's reads answer 304. The tag is a hash of the answer itself, so it cannot betray
 * anything that the answer leaves out.
 */
export async function allowConditionalReads(scope: App): Promise<void> {
  scope.addHook('onSend', (request, reply, _payload, done) => {
    if (reply.statusCode === 200 && request.method === 'GET') {
      reply.header('cache-control', 'private, no-cache');
    } else {
      delete request.headers['if-none-match'];
    }
    done();
  });
  await scope.register(etag, { weak: true });
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorStatuses, type Failure } from '@gift-discovery/domain/api/errors';
import { limits } from '@gift-discovery/domain/limits';

import { isPassing, violates } from './database-errors';
import { notFound, Refusal } from './refusal';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal('too_large', `A request may hold ${limits.bodyBytes / 1024} KB at most.`);
  }
  if (status === 403 || status === 404) return notFound('address');
  if (status < 500) return new Refusal('invalid_input', error.message);
  // What the write refers to was deleted while it ran.
  if (violates(error, 'foreignKey')) return notFound('record');
  if (isPassing(error)) {
    return new Refusal('unavailable', 'The database cannot answer just now. Try again.', 1);
  }
  return new Refusal('internal_error', 'Something went wrong on our side.');
}

export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = asRefusal(error);
  const status = errorStatuses[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).send({ code, message } satisfies Failure);
}

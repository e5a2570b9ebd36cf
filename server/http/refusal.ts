import type { ErrorCode } from '@gift-discovery/domain/api/errors';

/** Thrown anywhere below a route, it becomes the answer `{ code, message }`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `There is no such ${what}.`);
}

export function limitReached(most: number, what: string): Refusal {
  return new Refusal('limit_reached', `The limit of ${most} ${what} has been reached.`);
}

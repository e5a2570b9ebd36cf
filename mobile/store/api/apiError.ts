import { failureSchema, type ErrorCode } from '@gift-discovery/domain/api/errors';
import { isAxiosError } from 'axios';

/** `cancelled`: the user closed the password prompt, or the account changed meanwhile. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'cancelled';

export interface ApiError {
  code: ApiErrorCode;
  /** Null when no answer came. */
  status: number | null;
  retryAfterSeconds?: number;
}

export const cancelled: ApiError = { code: 'cancelled', status: null };

export function toApiError(thrown: unknown): ApiError {
  if (!isAxiosError(thrown)) throw thrown;
  const { response, code } = thrown;
  if (!response) return { code: code === 'ETIMEDOUT' ? 'timeout' : 'network', status: null };
  return {
    code: failureSchema.safeParse(response.data).data?.code ?? 'unavailable',
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  };
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

/** The code of whatever a query, a mutation or `unwrap()` gave as its error. */
export function errorCodeOf(error: unknown): ApiErrorCode {
  return isApiError(error) ? error.code : 'internal_error';
}

import * as z from 'zod';

export const errorStatuses = {
  invalid_input: 400,
  too_young: 400,
  weak_password: 400,
  token_invalid: 401,
  invalid_credentials: 401,
  reauth_required: 401,
  profile_required: 403,
  join_required: 403,
  not_found: 404,
  invite_invalid: 404,
  email_taken: 409,
  already_listed: 409,
  already_reserved: 409,
  stale_data: 409,
  limit_reached: 409,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const failureSchema = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
});
export type Failure = z.infer<typeof failureSchema>;

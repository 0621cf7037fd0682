import { z } from 'zod';

/** Each error code and the HTTP status that carries it. */
export const ERROR_STATUS = {
  unauthorized: 401,
  wrong_password: 401,
  quota_exceeded: 402,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  weather_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  /** The code is wrong, expired, already used or out of attempts. */
  invalid_code: 400,
  invalid_apple_credential: 400,
  /** The bearer token is missing, expired or revoked. No other error has status 401. */
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  /** The SMTP server or Apple failed, or the health check cannot reach PostgreSQL. */
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** The body of every error response. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  /** Technical detail for developers. The app selects the user's text by code. */
  message: z.string(),
  /** Present when code is rate_limited. */
  retryAfterSeconds: z.int().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

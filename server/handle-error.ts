import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';
import { ERROR_STATUS_CODES, type ErrorResponse } from '../src/protocol/error-schema';

function isServerErrorStatus(statusCode: number): boolean {
  return statusCode >= ERROR_STATUS_CODES.internal_error;
}

function convertToApiError(error: FastifyError): ApiError {
  if (error.statusCode === undefined || isServerErrorStatus(error.statusCode)) {
    return new ApiError('internal_error', 'internal server error');
  }
  const isTooLarge = error.statusCode === ERROR_STATUS_CODES.payload_too_large;
  return new ApiError(isTooLarge ? 'payload_too_large' : 'invalid_request', error.message);
}

/** Responds with an ErrorResponse. A client error's message can quote input, so it is not logged. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } =
    error instanceof ApiError ? error : convertToApiError(error);
  const statusCode = ERROR_STATUS_CODES[code];

  if (isServerErrorStatus(statusCode)) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).send({ code, message, retryAfterSeconds } satisfies ErrorResponse);
}

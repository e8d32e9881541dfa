import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

export const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

/** Omits all other properties: pg attaches row values to its errors, and jose attaches claims. */
function serializeError(error: Error): object {
  const { type, code, message, stack } = stdSerializers.err(error);
  return { type, code, message, stack };
}

/** Logs the route instead of the URL, so that no text from the client reaches the log. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, clientAddress: request.ip };
}

/** Returns a logger that writes JSON lines to `destination`, by default to standard output. */
export function createLogger(
  level: (typeof LOG_LEVELS)[number],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

import type { FastifyInstance } from 'fastify';

import { authenticateSession, type SessionRow } from './sessions';
import { ApiError } from '../api-error';
import type { ServerContext } from '../server-context';

declare module 'fastify' {
  interface FastifyRequest {
    /** Defined in the routes of a plugin that calls requireSession. */
    session: SessionRow;
  }
}

/** Authenticates every route of `plugin`, before the request body is read. */
export function requireSession(plugin: FastifyInstance, { kysely, clock }: ServerContext): void {
  plugin.decorateRequest('session');
  plugin.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new ApiError('unauthorized', 'the Authorization header has no bearer token');
    request.session = await authenticateSession(kysely, token, clock.getNow());
  });
}

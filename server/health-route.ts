import type { FastifyPluginAsync } from 'fastify';
import { sql } from 'kysely';

import { ApiError } from './api-error';
import type { ServerContext } from './server-context';

export const registerHealthRoute: FastifyPluginAsync<ServerContext> = async (server, context) => {
  // logLevel omits the two lines that each successful probe would add to the log.
  server.get('/health', { logLevel: 'warn' }, async () => {
    try {
      await sql`SELECT 1`.execute(context.kysely);
    } catch (cause) {
      throw new ApiError('service_unavailable', 'PostgreSQL is unreachable', { cause });
    }
    return { status: 'ok' };
  });
};

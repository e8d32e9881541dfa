import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { pullProjects } from './pull-projects';
import { pushProjects } from './push-projects';
import { pullRequestSchema, pushRequestSchema, SYNC_PATHS } from '../../src/protocol/sync-schema';
import { requireSession } from '../auth/require-session';
import type { ServerContext } from '../server-context';

/** About twice the size of a full batch of the largest projects. */
const PUSH_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

export const registerSyncRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  requireSession(server, context);

  server.post(SYNC_PATHS.pull, { schema: { body: pullRequestSchema } }, ({ session, body }) =>
    pullProjects(context.kysely, session.userId, body),
  );

  server.post(
    SYNC_PATHS.push,
    { schema: { body: pushRequestSchema }, bodyLimit: PUSH_BODY_LIMIT_BYTES },
    ({ session, body }) => pushProjects(context, session.userId, body.rows),
  );
};

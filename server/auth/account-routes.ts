import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { requireSession } from './require-session';
import { revokeSession } from './sessions';
import { deleteUser, getUser, serializeUser, updateUser } from './users';
import { AUTH_PATHS, userUpdateSchema } from '../../src/protocol/auth-schema';
import type { ServerContext } from '../server-context';

export const registerAccountRoutes: FastifyPluginAsyncZod<ServerContext> = async (
  server,
  context,
) => {
  const { kysely } = context;
  requireSession(server, context);

  server.get(AUTH_PATHS.me, async ({ session }) =>
    serializeUser(await getUser(kysely, session.userId)),
  );

  server.patch(AUTH_PATHS.me, { schema: { body: userUpdateSchema } }, async ({ session, body }) =>
    serializeUser(await updateUser(kysely, session.userId, body)),
  );

  server.delete(AUTH_PATHS.me, async ({ session }, reply) => {
    await deleteUser(context, session.userId);
    return reply.code(204).send();
  });

  server.post(AUTH_PATHS.signOut, async ({ session }, reply) => {
    await revokeSession(kysely, session);
    return reply.code(204).send();
  });
};

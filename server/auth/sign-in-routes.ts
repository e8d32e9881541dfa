import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { signInWithApple } from './apple-sign-in';
import { getClientKey } from './client-key';
import { issueSignInCode, signInWithCode } from './code-sign-in';
import {
  appleSignInSchema,
  AUTH_PATHS,
  codeRequestSchema,
  codeVerificationSchema,
} from '../../src/protocol/auth-schema';
import type { ServerContext } from '../server-context';

export const registerSignInRoutes: FastifyPluginAsyncZod<ServerContext> = async (
  server,
  context,
) => {
  const { rateLimits } = context;

  server.post(
    AUTH_PATHS.requestCode,
    { schema: { body: codeRequestSchema } },
    async ({ ip, body }, reply) => {
      await rateLimits.codesPerClient.countRequest(getClientKey(ip));
      await rateLimits.codesPerEmail.countRequest(body.email);
      await issueSignInCode(context, body.email);
      return reply.code(204).send();
    },
  );

  server.post(
    AUTH_PATHS.verifyCode,
    { schema: { body: codeVerificationSchema } },
    async ({ ip, body }) => {
      await rateLimits.signInsPerClient.countRequest(getClientKey(ip));
      await rateLimits.signInsPerEmail.countRequest(body.email);
      const session = await signInWithCode(context, body);
      await rateLimits.signInsPerEmail.resetCount(body.email);
      return session;
    },
  );

  server.post(AUTH_PATHS.apple, { schema: { body: appleSignInSchema } }, async ({ ip, body }) => {
    await rateLimits.signInsPerClient.countRequest(getClientKey(ip));
    return signInWithApple(context, body);
  });
};

import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import { ApiError } from './api-error';
import type { AppleClient } from './apple/apple-client';
import { registerAccountRoutes } from './auth/account-routes';
import { createRateLimits } from './auth/rate-limits';
import { registerSignInRoutes } from './auth/sign-in-routes';
import { scheduleCleanup } from './cleanup';
import type { Clock } from './clock';
import { enableConnectionDraining } from './connection-draining';
import type { Database } from './database';
import { handleError } from './handle-error';
import { registerHealthRoute } from './health-route';
import { createKeyring } from './keyring';
import type { Mailer } from './mail/mailer';
import type { ServerContext } from './server-context';
import { registerSyncRoutes } from './sync/sync-routes';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** The time in which a client must send its whole request: a full push on a slow mobile network. */
const REQUEST_TIMEOUT_MS = 120_000;

type ServerOptions = {
  /** A migrated database. The caller closes it. */
  database: Database;
  mailer: Mailer;
  appleClient: AppleClient;
  clock: Clock;
  logger: Logger;
  /** The source of the hash and encryption keys. All instances need the same value. */
  secret: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header identifies the client. */
  trustedProxies: string[];
};

/** Returns a server that is not listening yet. All of its state is in the database. */
export function createServer(options: ServerOptions): FastifyInstance {
  const { database, secret, trustedProxies, ...services } = options;
  const keyring = createKeyring(secret);
  const context: ServerContext = {
    ...services,
    kysely: database.kysely,
    keyring,
    rateLimits: createRateLimits(database.pool, keyring),
  };

  const server = fastify({
    loggerInstance: services.logger as FastifyBaseLogger,
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is served instead of refused.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `no route matches ${method} ${url}`);
  });
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  server.register(registerHealthRoute, context);
  server.register(registerSignInRoutes, context);
  server.register(registerAccountRoutes, context);
  server.register(registerSyncRoutes, context);
  scheduleCleanup(server, context);
  enableConnectionDraining(server);
  return server;
}

import closeWithGrace from 'close-with-grace';

import { createAppleClient, UNCONFIGURED_APPLE_CLIENT } from './apple/apple-client';
import { APPLE_ISSUER } from './apple/identity-token';
import { SYSTEM_CLOCK } from './clock';
import { parseConfig } from './config';
import { createServer } from './create-server';
import { createDatabase } from './database';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import { migrateDatabase } from './migrations/migrate-database';

/** The time that requests in progress have to finish before the process exits with status 1. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger('info');

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  logger.level = config.logLevel;
  if (!config.apple) logger.warn('Sign in with Apple is disabled: the APPLE_ variables are unset');

  const database = createDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);

  const server = createServer({
    database,
    mailer: createSmtpMailer(config.smtp),
    appleClient: config.apple
      ? createAppleClient(config.apple, SYSTEM_CLOCK, APPLE_ISSUER)
      : UNCONFIGURED_APPLE_CLIENT,
    clock: SYSTEM_CLOCK,
    logger,
    secret: config.secret,
    trustedProxies: config.trustedProxies,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.fatal({ err }, 'shutting down after an uncaught error');
    else logger.info({ signal }, 'shutting down');
    await server.close();
    await database.pool.end();
  });

  await server.listen({ host: config.host, port: config.port });
}

startServer().catch((error: unknown) => {
  logger.fatal({ err: error }, 'cannot start the server');
  process.exit(1);
});

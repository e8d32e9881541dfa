/** The development entry point of the server. It prints sign-in codes instead of sending them. */
import { enableCors } from './enable-cors';
import { UNCONFIGURED_APPLE_CLIENT } from '../server/apple/apple-client';
import { SYSTEM_CLOCK } from '../server/clock';
import { DEFAULT_HTTP_PORT } from '../server/config';
import { createServer } from '../server/create-server';
import { createDatabase } from '../server/database';
import { createLogger } from '../server/logger';
import type { Mailer } from '../server/mail/mailer';
import { migrateDatabase } from '../server/migrations/migrate-database';

const CONSOLE_MAILER: Mailer = {
  sendSignInCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};

async function startServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required');

  const logger = createLogger('warn');
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const server = createServer({
    database,
    mailer: CONSOLE_MAILER,
    appleClient: UNCONFIGURED_APPLE_CLIENT,
    clock: SYSTEM_CLOCK,
    logger,
    secret: 'development',
    trustedProxies: [],
  });
  enableCors(server);

  // All interfaces, so that a development build on the local network can connect.
  const port = Number(process.env.PORT || DEFAULT_HTTP_PORT);
  console.log(`Server listening at ${await server.listen({ host: '0.0.0.0', port })}`);
}

startServer().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});

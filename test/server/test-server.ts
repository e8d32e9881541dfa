import type { FastifyInstance } from 'fastify';

import {
  createApiClient,
  createUniqueEmail,
  signInByEmail,
  type ApiClient,
  type ApiClientOptions,
} from './api-client';
import { startFakeAppleServer, type FakeAppleServer } from './fake-apple-server';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox';
import { createTestDatabase, type TestDatabase } from './test-database';
import { enableCors } from '../../dev/enable-cors';
import { createAppleClient } from '../../server/apple/apple-client';
import { createServer } from '../../server/create-server';
import { createDatabase } from '../../server/database';
import { createLogger } from '../../server/logger';
import { createSmtpMailer } from '../../server/mail/smtp-mailer';
import { migrateDatabase } from '../../server/migrations/migrate-database';
import type { Session } from '../../src/protocol/auth-schema';

type ServerOverrides = Partial<Parameters<typeof createServer>[0]>;

export type TestServer = {
  /** Stays the same after a restart. */
  url: string;
  database: TestDatabase;
  inbox: SmtpInbox;
  apple: FakeAppleServer;
  /** The code is available when POST /auth/code/request has responded. */
  readLatestCode(email: string): string;
  readLog(): string;
  createClient(options?: ApiClientOptions): ApiClient;
  /** Signs in by e-mail code, by default to a new account. */
  signIn(email?: string): Promise<Session>;
  /** Advances the fake clock of codes, sessions and Apple tokens. Rate limits use real time. */
  advanceClock(durationMs: number): void;
  /** Stops listening, aborts the requests in progress and keeps the database. */
  stop(): Promise<void>;
  start(overrides?: ServerOverrides): Promise<void>;
  restart(overrides?: ServerOverrides): Promise<void>;
  /** Stops all servers and drops the database. */
  close(): Promise<void>;
};

/**
 * Starts the real server on loopback, with its own database, SMTP server and fake Apple server.
 * It uses no test runner API, so Jest and Playwright can both import it.
 */
export async function startTestServer(): Promise<TestServer> {
  let nowMs = Date.now();
  const clock = { getNow: () => new Date(nowMs) };
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });

  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url, logger);
  await migrateDatabase(database);
  const inbox = await startSmtpInbox();
  const apple = await startFakeAppleServer(clock);

  let server: FastifyInstance;
  let port = 0;

  async function startInstance(overrides?: ServerOverrides): Promise<void> {
    server = createServer({
      database,
      mailer: createSmtpMailer(inbox.options),
      appleClient: createAppleClient(apple.credentials, clock, apple.url),
      clock,
      logger,
      secret: 'test-secret',
      trustedProxies: ['127.0.0.1'],
      ...overrides,
    });
    enableCors(server);
    // Without keep-alive, a client cannot reuse a connection that a restart has just closed.
    server.addHook('onSend', async (_request, reply) => {
      reply.header('connection', 'close');
    });
    const origin = await server.listen({ host: '127.0.0.1', port });
    port = Number(new URL(origin).port);
  }

  async function stopInstance(): Promise<void> {
    server.server.closeAllConnections();
    await server.close();
  }

  await startInstance();
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    database: testDatabase,
    inbox,
    apple,
    readLatestCode: inbox.readLatestCode,
    readLog: () => logLines.join(''),
    createClient: (options) => createApiClient(url, options),
    signIn: (email = createUniqueEmail()) => signInByEmail(url, inbox, email),
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    stop: stopInstance,
    start: startInstance,
    async restart(overrides) {
      await stopInstance();
      await startInstance(overrides);
    },
    async close() {
      await stopInstance();
      await Promise.all([database.pool.end(), inbox.close(), apple.close()]);
      await testDatabase.drop();
    },
  };
}

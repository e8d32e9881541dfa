import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5_000;
/** Releases the row locks of an instance that became unreachable during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = { pool: Pool; kysely: Kysely<Tables> };

/** Connections open on demand. Close them with `pool.end()`. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // When PostgreSQL restarts, every client emits 'error', and the pool re-emits it for idle
  // clients. Either event terminates the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => logger.debug('idle PostgreSQL client removed from the pool'));

  const kysely = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, kysely };
}

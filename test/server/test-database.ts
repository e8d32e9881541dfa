import { randomUUID } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

/** A URL without a host or user leaves them to pg's defaults and the PG* variables. */
const ADMIN_URL = process.env.DATABASE_URL || 'postgres:///postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export type TestDatabase = {
  url: string;
  runQuery<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Terminates every connection, as a restart of PostgreSQL does. */
  terminateConnections(): Promise<void>;
  setConnectionsAllowed(isAllowed: boolean): Promise<void>;
  drop(): Promise<void>;
};

export async function connectClient(url: string): Promise<Client> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    await client.end();
    throw new Error(
      `cannot connect to PostgreSQL at ${client.host}:${client.port}. ` +
        'Start PostgreSQL, and set DATABASE_URL to a URL whose role has CREATEDB.',
      { cause },
    );
  }
  return client;
}

async function runQuery<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await connectClient(url);
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function runAdminStatement(text: string): Promise<void> {
  await runQuery(ADMIN_URL, text);
}

/** Creates an empty database with a unique name on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `deck_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`);

  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    terminateConnections: () =>
      runAdminStatement(
        `SELECT pg_terminate_backend(pid, ${CONNECTION_TIMEOUT_MS}) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`,
      ),
    setConnectionsAllowed: (isAllowed) =>
      runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
    drop: () => runAdminStatement(`DROP DATABASE ${name}`),
  };
}

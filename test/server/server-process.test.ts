import { once } from 'node:events';
import { connect } from 'node:net';

import { createApiClient, createUniqueEmail, signInByEmail } from './api-client';
import { countStatuses, lockProjectsTable, runConcurrently } from './concurrency';
import { createEnvironment, spawnServer, type ServerProcess } from './server-process';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox';
import { createInsertRow } from './sync-fixtures';
import { createTestDatabase, type TestDatabase } from './test-database';

let database: TestDatabase;
let inbox: SmtpInbox;
let processes: ServerProcess[];

beforeEach(async () => {
  processes = [];
  database = await createTestDatabase();
  inbox = await startSmtpInbox();
});
afterEach(async () => {
  await Promise.all(processes.map((server) => server.stop('SIGKILL')));
  await Promise.all([inbox.close(), database.drop()]);
});

function startProcess(overrides: Record<string, string> = {}, entryPoint = 'server/main.ts') {
  const server = spawnServer(entryPoint, {
    ...createEnvironment(database.url, inbox),
    ...overrides,
  });
  processes.push(server);
  return server;
}

/** Starts a push that stays inside its transaction until `lock` is released. */
async function startBlockedPush(server: ServerProcess) {
  const url = await server.waitForUrl();
  const { token } = await signInByEmail(url, inbox, createUniqueEmail());
  const client = createApiClient(url, { token });
  const row = createInsertRow();
  const lock = await lockProjectsTable(database);
  const result = client.pushRows([row]).then(
    () => 'succeeded',
    () => 'failed',
  );
  await lock.waitForBlockedQueries(1);
  return { token, client, row, lock, result };
}

describe('server/main.ts', () => {
  test('three instances that start together all migrate and serve one empty database', async () => {
    const responses = await runConcurrently(3, async () =>
      createApiClient(await startProcess().waitForUrl()).sendRequest('GET', '/health'),
    );

    expect(countStatuses(responses)).toEqual({ 200: 3 });
  });

  test('one instance accepts the code that another instance issued', async () => {
    const [firstUrl, secondUrl] = await runConcurrently(2, () => startProcess().waitForUrl());
    const email = createUniqueEmail();
    await createApiClient(firstUrl).requestCode(email);

    const response = await createApiClient(secondUrl).verifyCode(
      email,
      inbox.readLatestCode(email),
    );

    expect(response.status).toBe(200);
  });

  test('exits with status 1 and names the variable when the configuration is invalid', async () => {
    const server = startProcess({ SERVER_SECRET: '' });

    expect(await server.waitForExit()).toBe(1);
    expect(server.readOutput()).toContain('SERVER_SECRET is required');
  });

  test('exits with status 1 and names the cause when PostgreSQL refuses the connection', async () => {
    await database.setConnectionsAllowed(false);
    const server = startProcess();

    expect(await server.waitForExit()).toBe(1);
    expect(server.readOutput()).toContain('is not currently accepting connections');
  });

  test('exits with status 1 and rolls back when a migration fails', async () => {
    await database.runQuery('CREATE TABLE projects (id integer)');

    expect(await startProcess().waitForExit()).toBe(1);
    expect(await database.runQuery("SELECT to_regclass('users') AS id")).toEqual([{ id: null }]);
  });

  test('finishes a push in progress after SIGTERM and exits with status 0', async () => {
    const server = startProcess();
    const { lock, result } = await startBlockedPush(server);

    const exitCode = server.stop('SIGTERM');
    await server.waitForOutput(/shutting down/);
    await lock.release();

    expect(await result).toBe('succeeded');
    expect(await exitCode).toBe(0);
  });

  test('exits with status 0 after SIGTERM while an unused connection is open', async () => {
    const server = startProcess();
    const { hostname, port, origin } = new URL(await server.waitForUrl());
    await once(connect(Number(port), hostname), 'connect');
    // A response on a later connection shows that the server accepted the unused one.
    await createApiClient(origin).sendRequest('GET', '/health');

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  test('stores a push once when it is repeated after SIGKILL interrupted it', async () => {
    const server = startProcess();
    const { token, row, lock } = await startBlockedPush(server);
    await server.stop('SIGKILL');
    await lock.release();

    const client = createApiClient(await startProcess().waitForUrl(), { token });
    await client.pushRows([row]);

    expect(await client.pullBatch()).toMatchObject({
      documents: [{ id: row.document.id }],
      checkpoint: { sequence: 1 },
    });
  });

  test('keeps serving after PostgreSQL terminates its idle connections', async () => {
    const server = startProcess();
    const client = createApiClient(await server.waitForUrl());

    await database.terminateConnections();
    await server.waitForOutput(/PostgreSQL connection lost/);

    expect(await client.sendRequest('GET', '/health')).toMatchObject({ status: 200 });
  });

  test('keeps serving after PostgreSQL terminates a connection inside a transaction', async () => {
    const { client, row, result } = await startBlockedPush(startProcess());

    await database.terminateConnections();
    await result;

    expect(await client.pushRows([row])).toEqual([]);
  });

  test('sends no CORS header', async () => {
    const url = await startProcess().waitForUrl();

    const response = await fetch(`${url}/health`, { headers: { origin: 'https://example.com' } });

    expect(response.headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('dev/server.ts', () => {
  test('prints a code that signs in', async () => {
    const server = startProcess({ SERVER_SECRET: '', SMTP_HOST: '' }, 'dev/server.ts');
    const client = createApiClient(await server.waitForUrl());

    await client.requestCode('builder@example.com');
    const [, code] = await server.waitForOutput(/builder@example\.com: (\d{6})/);

    expect(await client.verifyCode('builder@example.com', code)).toMatchObject({ status: 200 });
  });

  test('allows a CORS preflight for DELETE', async () => {
    const url = await startProcess({}, 'dev/server.ts').waitForUrl();

    const response = await fetch(`${url}/me`, {
      method: 'OPTIONS',
      headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' },
    });

    expect(response.headers.get('access-control-allow-methods')).toContain('DELETE');
  });
});

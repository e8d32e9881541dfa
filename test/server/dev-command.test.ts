import { once } from 'node:events';
import { createServer } from 'node:net';

import { spawnServer, type ServerProcess } from './server-process';
import { createTestDatabase, type TestDatabase } from './test-database';

let database: TestDatabase;
let devCommand: ServerProcess;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

async function startDevCommand(databaseUrl: string) {
  devCommand = spawnServer('dev/start.mjs', {
    DATABASE_URL: databaseUrl,
    PORT: await findFreePort(),
    RCT_METRO_PORT: await findFreePort(),
  });
}

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() => devCommand.stop());
afterAll(() => database.drop());

test('the dev command serves the preview without DATABASE_URL', async () => {
  await startDevCommand('');
  const [, previewUrl] = await devCommand.waitForOutput(/Waiting on .*?(http:\/\/localhost:\d+)/);
  const response = await fetch(previewUrl);
  expect(await response.text()).toContain('<title>Deck Design</title>');
});

test('the dev command starts the server with DATABASE_URL', async () => {
  await startDevCommand(database.url);
  const response = await fetch(`${await devCommand.waitForUrl()}/health`);
  expect(response.status).toBe(200);
});

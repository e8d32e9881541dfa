import { hash } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { createUniqueEmail, type ApiClient } from './api-client';
import { lockProjectsTable } from './concurrency';
import { createInsertRow } from './sync-fixtures';
import { startTestServer, type TestServer } from './test-server';
import type { Session } from '../../src/protocol/auth-schema';

const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

let server: TestServer;
let email: string;
let session: Session;
let client: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  email = createUniqueEmail();
  session = await server.signIn(email);
  client = server.createClient(session);
});
afterAll(() => server.close());

function getProfile({ token }: { token: string }) {
  return server.createClient({ token }).sendRequest('GET', '/me');
}

describe('sessions', () => {
  test.each([
    ['GET', '/me'],
    ['PATCH', '/me'],
    ['DELETE', '/me'],
    ['POST', '/auth/sign-out'],
    ['POST', '/sync/v1/pull'],
    ['POST', '/sync/v1/push'],
  ])('%s %s requires a bearer token', async (method, path) => {
    expect(await server.createClient().sendRequest(method, path)).toMatchObject(UNAUTHORIZED);
  });

  test('an unknown token is unauthorized', async () => {
    expect(await getProfile({ token: 'unknown' })).toMatchObject(UNAUTHORIZED);
  });

  test('a token is stored as its SHA-256 digest', async () => {
    const rows = await server.database.runQuery(
      'SELECT token_hash FROM sessions WHERE user_id = $1',
      [session.user.id],
    );

    expect(rows).toEqual([{ token_hash: hash('sha256', session.token) }]);
  });

  test('a session expires after 90 days without a request', async () => {
    server.advanceClock(90 * millisecondsInDay);

    expect(await getProfile(session)).toMatchObject(UNAUTHORIZED);
  });

  test('a request extends the session', async () => {
    server.advanceClock(89 * millisecondsInDay);
    await getProfile(session);
    server.advanceClock(89 * millisecondsInDay);

    expect(await getProfile(session)).toMatchObject({ status: 200 });
  });

  test('sign-out revokes the session', async () => {
    await client.sendRequest('POST', '/auth/sign-out');

    expect(await getProfile(session)).toMatchObject(UNAUTHORIZED);
  });

  test("sign-out keeps the user's other sessions", async () => {
    const otherSession = await server.signIn(email);

    await client.sendRequest('POST', '/auth/sign-out');

    expect(await getProfile(otherSession)).toMatchObject({ status: 200 });
  });
});

describe('GET /me', () => {
  test('returns only the fields of userSchema', async () => {
    expect((await getProfile(session)).body).toEqual(session.user);
  });
});

describe('PATCH /me', () => {
  beforeEach(() => client.sendRequest('PATCH', '/me', { displayName: 'Deck Builder' }));

  test.each([
    [{ displayName: '  Crew Lead ' }, { displayName: 'Crew Lead' }],
    [{ displayName: 'Crew\u0000\r\nLead' }, { displayName: 'Crew Lead' }],
    [{ displayName: 'Crew\ud83d' }, { displayName: 'Crew\ufffd' }],
    [{ displayName: ' ' }, { displayName: null }],
    [{ displayName: null }, { displayName: null }],
    [{ defaultUnits: 'metric' }, { defaultUnits: 'metric' }],
    [{ email: 'other@example.com' }, {}],
    [{}, {}],
  ])('body %j changes %j', async (body, expectedChanges) => {
    const expectedUser = { ...session.user, displayName: 'Deck Builder', ...expectedChanges };

    expect((await client.sendRequest('PATCH', '/me', body)).body).toEqual(expectedUser);
    expect((await getProfile(session)).body).toEqual(expectedUser);
  });

  test('keeps other users unchanged', async () => {
    const otherSession = await server.signIn();

    await client.sendRequest('PATCH', '/me', { defaultUnits: 'metric' });

    expect((await getProfile(otherSession)).body).toEqual(otherSession.user);
  });

  test.each([
    ['displayName', 'x'.repeat(61)],
    ['defaultUnits', 'nautical'],
  ])('rejects an invalid %s', async (field, value) => {
    expect(await client.sendRequest('PATCH', '/me', { [field]: value })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  });
});

describe('DELETE /me', () => {
  function findProjectRows() {
    return server.database.runQuery('SELECT id FROM projects WHERE owner_id = $1', [
      session.user.id,
    ]);
  }

  test('revokes every session of the user', async () => {
    const otherSession = await server.signIn(email);

    await client.sendRequest('DELETE', '/me');

    expect(await getProfile(otherSession)).toMatchObject(UNAUTHORIZED);
  });

  test('removes projects and tombstones', async () => {
    await client.pushRows([createInsertRow(), createInsertRow({ _deleted: true })]);

    await client.sendRequest('DELETE', '/me');

    expect(await findProjectRows()).toEqual([]);
  });

  test('removes the project of a push in progress', async () => {
    const lock = await lockProjectsTable(server.database);
    const push = client.pushRows([createInsertRow()]);
    await lock.waitForBlockedQueries(1);
    const deletion = client.sendRequest('DELETE', '/me');
    await lock.waitForBlockedQueries(2);

    await Promise.all([lock.release(), push, deletion]);

    expect(await findProjectRows()).toEqual([]);
  });

  test('removes the address, also from a pending code', async () => {
    await client.requestCode(email);

    await client.sendRequest('DELETE', '/me');

    const rows = await server.database.runQuery(
      'SELECT email FROM users UNION SELECT email FROM sign_in_codes',
    );
    expect(rows).not.toContainEqual({ email });
  });

  test("keeps another user's projects", async () => {
    const otherClient = server.createClient(await server.signIn());
    await otherClient.pushRows([createInsertRow()]);

    await client.sendRequest('DELETE', '/me');

    expect(await otherClient.pullAllDocuments()).toHaveLength(1);
  });
});

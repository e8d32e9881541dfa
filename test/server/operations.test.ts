import { millisecondsInDay } from 'date-fns/constants';

import { startTestServer, type TestServer } from './test-server';

const EMAIL = 'builder@example.com';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

function sendRequest(method: string, path: string, body?: unknown) {
  return server.createClient().sendRequest(method, path, body);
}

describe('GET /health', () => {
  beforeEach(async () => {
    await server.database.setConnectionsAllowed(false);
    await server.database.terminateConnections();
  });

  test('responds 503 while PostgreSQL is unreachable', async () => {
    expect(await sendRequest('GET', '/health')).toMatchObject({ status: 503 });
  });

  test('responds 200 when PostgreSQL is reachable after a failed probe', async () => {
    await sendRequest('GET', '/health');

    await server.database.setConnectionsAllowed(true);

    expect(await sendRequest('GET', '/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });
});

describe('responses', () => {
  test('forbid caching', async () => {
    const { headers } = await server.createClient(await server.signIn()).sendRequest('GET', '/me');

    expect(headers['cache-control']).toBe('no-store');
  });

  test('an unknown path is not_found', async () => {
    expect(await sendRequest('GET', '/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  test('a malformed URL is invalid_request', async () => {
    expect(await sendRequest('GET', '/%zz')).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });

  test.each([
    ['application/json', '{"email":'],
    ['application/json', ''],
    ['application/xml', '<email/>'],
  ])('content type %s with body %j is invalid_request', async (contentType, body) => {
    const headers = { 'content-type': contentType };

    const response = await fetch(`${server.url}/auth/code/request`, {
      method: 'POST',
      headers,
      body,
    });

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  });

  test('a sign-in body above 16 KiB is payload_too_large', async () => {
    const response = await server.createClient().requestCode('x'.repeat(16 * 1024));

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  test('a database error is internal_error without detail', async () => {
    await server.database.runQuery('DROP TABLE rate_limits');

    const { body } = await server.createClient().requestCode(EMAIL);

    expect(body).toEqual({ code: 'internal_error', message: 'internal server error' });
  });
});

describe('log', () => {
  /** Matches whole tokens, because the digits of a code can occur in a timestamp or a duration. */
  function findLoggedValues(values: string[]): string[] {
    const loggedTokens = new Set(server.readLog().split(/[^\w.@-]+/));
    return values.filter((value) => loggedTokens.has(value));
  }

  test('omits the address, code and session token of a sign-in', async () => {
    const session = await server.signIn(EMAIL);
    await server.createClient(session).sendRequest('GET', `/me?token=${session.token}`);

    expect(server.readLog()).toContain('/auth/code/verify');
    expect(findLoggedValues([EMAIL, server.readLatestCode(EMAIL), session.token])).toEqual([]);
  });

  test('omits the address and code that an SMTP rejection quotes', async () => {
    server.inbox.rejectMessages(EMAIL);

    await server.createClient().requestCode(EMAIL);

    expect(server.readLog()).toContain('SMTP command DATA failed with status 450');
    expect(findLoggedValues([EMAIL, server.readLatestCode(EMAIL)])).toEqual([]);
  });

  test('omits the row values of a database error', async () => {
    await server.database.runQuery('ALTER TABLE sign_in_codes ADD CHECK (attempt_count < 0)');

    await server.createClient().requestCode(EMAIL);

    expect(server.readLog()).toContain('violates check constraint');
    expect(findLoggedValues([EMAIL])).toEqual([]);
  });

  test('omits the credential of a failed Apple sign-in', async () => {
    server.apple.failingPaths.add('/auth/token');
    const authorization = await server.apple.createAuthorization({ email: EMAIL });

    await sendRequest('POST', '/auth/apple', authorization);

    expect(server.readLog()).toContain('POST /auth/token to Apple failed: status 503');
    expect(findLoggedValues([EMAIL, ...Object.values(authorization)])).toEqual([]);
  });
});

describe('cleanup at start', () => {
  beforeEach(async () => {
    await server.createClient().requestCode(EMAIL);
    await sendRequest('POST', '/auth/apple', await server.apple.createAuthorization());
  });

  async function countRows() {
    const [counts] = await server.database.runQuery(`SELECT
      (SELECT count(*)::int FROM sessions) AS sessions,
      (SELECT count(*)::int FROM sign_in_codes) AS codes,
      (SELECT count(*)::int FROM used_apple_nonces) AS nonces,
      (SELECT count(*)::int FROM rate_limits) AS limits`);
    return counts;
  }

  test('keeps rows that have not expired', async () => {
    await server.restart();

    expect(await countRows()).toEqual({ sessions: 1, codes: 1, nonces: 1, limits: 3 });
  });

  test('deletes expired rows', async () => {
    server.advanceClock(90 * millisecondsInDay);
    await server.restart();

    expect(await countRows()).toEqual({ sessions: 0, codes: 0, nonces: 0, limits: 0 });
  });
});

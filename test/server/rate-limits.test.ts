import { createUniqueEmail, type ApiResponse } from './api-client';
import { countStatuses, runConcurrently } from './concurrency';
import { startTestServer, type TestServer } from './test-server';
import { errorResponseSchema } from '../../src/protocol/error-schema';

const EMAIL = 'builder@example.com';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

/** Each request comes from a different client. */
function requestCodes(requestCount: number, email = EMAIL): Promise<ApiResponse[]> {
  return runConcurrently(requestCount, () => server.createClient().requestCode(email));
}

/** Each request comes from a different client, and fails because EMAIL has no pending code. */
function sendWrongCodes(requestCount: number): Promise<ApiResponse[]> {
  return runConcurrently(requestCount, () => server.createClient().verifyCode(EMAIL, '000000'));
}

describe('per address', () => {
  test('sends 5 codes for 12 concurrent requests', async () => {
    expect(countStatuses(await requestCodes(12))).toEqual({ 204: 5, 429: 7 });
    expect(server.inbox.getMessages(EMAIL)).toHaveLength(5);
  });

  test('counts the case variants of an address together', async () => {
    await requestCodes(5);

    expect(await requestCodes(1, ' BUILDER@example.com')).toMatchObject([{ status: 429 }]);
  });

  test('keeps the count across a restart', async () => {
    await requestCodes(5);
    await server.restart();

    expect(await requestCodes(1)).toMatchObject([{ status: 429 }]);
  });

  test('allows a request after the window expired', async () => {
    await requestCodes(6);
    await server.database.runQuery('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');

    expect(await requestCodes(1)).toMatchObject([{ status: 204 }]);
  });

  test('returns the remaining seconds in the body and in Retry-After', async () => {
    await requestCodes(5);

    const [{ body, headers }] = await requestCodes(1);

    const { retryAfterSeconds } = errorResponseSchema.parse(body);
    expect(retryAfterSeconds).toBeGreaterThan(0);
    expect(retryAfterSeconds).toBeLessThanOrEqual(900);
    expect(headers['retry-after']).toBe(String(retryAfterSeconds));
  });

  test('keeps the pending code valid when a request is rate limited', async () => {
    await requestCodes(4);
    await requestCodes(2);

    const response = await server.createClient().verifyCode(EMAIL, server.readLatestCode(EMAIL));

    expect(response.status).toBe(200);
  });

  test('refuses even a new code after 20 failed verifications', async () => {
    await sendWrongCodes(20);

    await expect(server.signIn(EMAIL)).rejects.toThrow('rate_limited');
  });

  test('a successful sign-in resets the count of failed verifications', async () => {
    await sendWrongCodes(19);
    await server.signIn(EMAIL);

    expect(countStatuses(await sendWrongCodes(21))).toEqual({ 400: 20, 429: 1 });
  });
});

describe('per client', () => {
  test('allows 30 code requests', async () => {
    const client = server.createClient();

    const responses = await runConcurrently(32, () => client.requestCode(createUniqueEmail()));

    expect(countStatuses(responses)).toEqual({ 204: 30, 429: 2 });
  });

  test('allows 60 code verifications', async () => {
    const client = server.createClient();

    const responses = await runConcurrently(62, () =>
      client.verifyCode(createUniqueEmail(), '000000'),
    );

    expect(countStatuses(responses)).toEqual({ 400: 60, 429: 2 });
  });

  test('allows 60 Apple sign-ins', async () => {
    const client = server.createClient();
    const body = { identityToken: 'text', authorizationCode: 'text', rawNonce: 'text' };

    const responses = await runConcurrently(62, () =>
      client.sendRequest('POST', '/auth/apple', body),
    );

    expect(countStatuses(responses)).toEqual({ 400: 60, 429: 2 });
  });

  test.each([
    ['uses', ['127.0.0.0/8'], { 400: 62 }],
    ['ignores', ['192.0.2.1'], { 400: 60, 429: 2 }],
    ['ignores', [], { 400: 60, 429: 2 }],
  ])(
    '%s X-Forwarded-For from loopback when trustedProxies is %j',
    async (_verb, trustedProxies, expectedCounts) => {
      await server.restart({ trustedProxies });

      const responses = await runConcurrently(62, (index) =>
        server
          .createClient({ clientAddress: `198.51.100.${index}` })
          .verifyCode(createUniqueEmail(), '000000'),
      );

      expect(countStatuses(responses)).toEqual(expectedCounts);
    },
  );
});

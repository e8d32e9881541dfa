import { millisecondsInMinute } from 'date-fns/constants';

import { createUniqueEmail, type ApiClient } from './api-client';
import { countStatuses, runConcurrently } from './concurrency';
import { startTestServer, type TestServer } from './test-server';

const INVALID_CODE = { status: 400, body: { code: 'invalid_code' } };

let server: TestServer;
let client: ApiClient;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.restart();
  client = server.createClient();
  email = createUniqueEmail();
});
afterAll(() => server.close());

async function requestAndReadCode(): Promise<string> {
  await client.requestCode(email);
  return server.readLatestCode(email);
}

function sendWrongCodes(code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return runConcurrently(attemptCount, () => client.verifyCode(email, wrongCode));
}

async function signInWithUnits(defaultUnits: string) {
  const code = await requestAndReadCode();
  return client.sendRequest('POST', '/auth/code/verify', { email, code, defaultUnits });
}

describe('POST /auth/code/request', () => {
  test('sends a six-digit code over SMTP', async () => {
    const response = await client.sendRequest('POST', '/auth/code/request', { email });

    expect(response.status).toBe(204);
    expect(server.inbox.getMessages(email)).toMatchObject([
      { subject: expect.stringMatching(/^\d{6} /) },
    ]);
  });

  test('responds identically with and without an account', async () => {
    await server.signIn(email);

    const responses = [
      await client.requestCode(email),
      await client.requestCode(createUniqueEmail()),
    ];

    expect(responses).toMatchObject([
      { status: 204, body: null },
      { status: 204, body: null },
    ]);
  });

  test('creates no account', async () => {
    await client.requestCode(email);

    expect(
      await server.database.runQuery('SELECT id FROM users WHERE email = $1', [email]),
    ).toEqual([]);
  });

  test('stores a hash instead of the code', async () => {
    await client.requestCode(email);

    const rows = await server.database.runQuery('SELECT * FROM sign_in_codes WHERE email = $1', [
      email,
    ]);

    expect(rows).toEqual([
      {
        email,
        code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attempt_count: 0,
        expires_at: expect.anything(),
      },
    ]);
  });

  test.each([
    ['no domain', 'builder'],
    ['two recipients', 'a@example.com, b@example.com'],
    ['a header line', 'a@example.com\r\nBcc: b@example.com'],
    ['NUL', 'a\u0000@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
  ])('rejects an address with %s', async (_description, address) => {
    expect(await client.requestCode(address)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringContaining('email') },
    });
  });

  test('responds service_unavailable when the SMTP server rejects the message', async () => {
    server.inbox.rejectMessages(email);

    expect(await client.requestCode(email)).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
  });
});

describe('POST /auth/code/verify', () => {
  test('creates the account with defaultUnits on the first sign-in', async () => {
    const { body } = await signInWithUnits('metric');

    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: {
        id: expect.any(String),
        email,
        displayName: null,
        defaultUnits: 'metric',
        createdAt: expect.any(String),
      },
    });
  });

  test('returns the unchanged account on a later sign-in', async () => {
    const { user } = await server.signIn(email);

    expect(await signInWithUnits('metric')).toMatchObject({
      body: { user: { id: user.id, defaultUnits: 'imperial' } },
    });
  });

  test('ignores the case and surrounding whitespace of the address', async () => {
    await client.requestCode('  Builder@Example.COM ');

    const response = await client.verifyCode(
      'BUILDER@example.com\n',
      server.readLatestCode('builder@example.com'),
    );

    expect(response.body).toMatchObject({ user: { email: 'builder@example.com' } });
  });

  test('ignores spaces and hyphens in the code', async () => {
    const code = await requestAndReadCode();

    const response = await client.verifyCode(email, ` ${code.slice(0, 3)} - ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  test('rejects a wrong code', async () => {
    expect(await sendWrongCodes(await requestAndReadCode(), 1)).toMatchObject([INVALID_CODE]);
  });

  test('rejects the code of another address', async () => {
    const code = await requestAndReadCode();
    const otherEmail = createUniqueEmail();
    await client.requestCode(otherEmail);

    expect(await client.verifyCode(otherEmail, code)).toMatchObject(INVALID_CODE);
  });

  test('rejects identically with and without an account', async () => {
    await server.signIn(email);

    const withAccount = await client.verifyCode(email, '123456');
    const withoutAccount = await client.verifyCode(createUniqueEmail(), '123456');

    expect(withAccount).toMatchObject({ status: withoutAccount.status, body: withoutAccount.body });
  });

  test('accepts a code 1 ms before its expiry', async () => {
    const code = await requestAndReadCode();
    server.advanceClock(10 * millisecondsInMinute - 1);

    expect(await client.verifyCode(email, code)).toMatchObject({ status: 200 });
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await requestAndReadCode();
    server.advanceClock(10 * millisecondsInMinute);

    expect(await client.verifyCode(email, code)).toMatchObject(INVALID_CODE);
  });

  test('rejects a used code', async () => {
    await server.signIn(email);

    expect(await client.verifyCode(email, server.readLatestCode(email))).toMatchObject(
      INVALID_CODE,
    );
  });

  test('rejects a code that a later request replaced', async () => {
    const code = await requestAndReadCode();
    await client.requestCode(email);

    expect(await client.verifyCode(email, code)).toMatchObject(INVALID_CODE);
  });

  test('accepts a code after the SMTP server rejected its replacement', async () => {
    const code = await requestAndReadCode();
    server.inbox.rejectMessages(email);
    await client.requestCode(email);

    expect(await client.verifyCode(email, code)).toMatchObject({ status: 200 });
  });

  test('accepts exactly one of 10 concurrent requests with the same code', async () => {
    const code = await requestAndReadCode();

    const responses = await runConcurrently(10, () => client.verifyCode(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 9 });
  });

  test('accepts the code after 4 wrong attempts', async () => {
    const code = await requestAndReadCode();
    await sendWrongCodes(code, 4);

    expect(await client.verifyCode(email, code)).toMatchObject({ status: 200 });
  });

  test('rejects the code after 5 wrong attempts', async () => {
    const code = await requestAndReadCode();
    await sendWrongCodes(code, 5);

    expect(await client.verifyCode(email, code)).toMatchObject(INVALID_CODE);
  });

  test('accepts a new code after the previous code reached its attempt limit', async () => {
    await sendWrongCodes(await requestAndReadCode(), 5);

    expect(await client.verifyCode(email, await requestAndReadCode())).toMatchObject({
      status: 200,
    });
  });

  test('accepts a code issued before a restart', async () => {
    const code = await requestAndReadCode();
    await server.restart();

    expect(await client.verifyCode(email, code)).toMatchObject({ status: 200 });
  });

  test('rejects a code hashed under another secret', async () => {
    const code = await requestAndReadCode();
    await server.restart({ secret: 'rotated-secret' });

    expect(await client.verifyCode(email, code)).toMatchObject(INVALID_CODE);
  });
});

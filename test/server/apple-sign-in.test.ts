import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import { decodeJwt, decodeProtectedHeader, UnsecuredJWT, type JWTPayload } from 'jose';

import { createUniqueEmail, getSuccessBody } from './api-client';
import { runConcurrently } from './concurrency';
import { startTestServer, type TestServer } from './test-server';
import { UNCONFIGURED_APPLE_CLIENT } from '../../server/apple/apple-client';
import { sessionSchema, type AppleSignIn, type Session } from '../../src/protocol/auth-schema';

const INVALID_CREDENTIAL = { status: 400, body: { code: 'invalid_apple_credential' } };
const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };

let server: TestServer;
let email: string;
let sub: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.apple.failingPaths.clear();
  await server.restart();
  email = createUniqueEmail();
  sub = randomUUID();
});
afterAll(() => server.close());

function sendAuthorization(body: Partial<AppleSignIn>) {
  return server.createClient().sendRequest('POST', '/auth/apple', body);
}

async function sendSignIn(claims?: JWTPayload, fields?: Partial<AppleSignIn>) {
  return sendAuthorization({ ...(await server.apple.createAuthorization(claims)), ...fields });
}

async function signInWithApple(
  claims?: JWTPayload,
  fields?: Partial<AppleSignIn>,
): Promise<Session> {
  return sessionSchema.parse(getSuccessBody(await sendSignIn(claims, fields)));
}

describe('credential verification', () => {
  test('creates an account and a session for a valid credential', async () => {
    const session = await signInWithApple(
      { email, email_verified: true },
      { displayName: 'Deck Builder', defaultUnits: 'metric' },
    );

    expect(await server.createClient(session).sendRequest('GET', '/me')).toMatchObject({
      body: { email, displayName: 'Deck Builder', defaultUnits: 'metric' },
    });
  });

  test.each<[string, JWTPayload]>([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'com.example.other' }],
    ['another nonce', { nonce: '0'.repeat(64) }],
    ['no nonce', { nonce: undefined }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    expect(await sendSignIn(claims)).toMatchObject(INVALID_CREDENTIAL);
  });

  test('rejects an expired token', async () => {
    const authorization = await server.apple.createAuthorization();
    server.advanceClock(10 * millisecondsInMinute);

    expect(await sendAuthorization(authorization)).toMatchObject(INVALID_CREDENTIAL);
  });

  test('rejects a token signed with another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const authorization = await server.apple.createAuthorization({}, privateKey);

    expect(await sendAuthorization(authorization)).toMatchObject(INVALID_CREDENTIAL);
  });

  test('rejects an unsigned token', async () => {
    const authorization = await server.apple.createAuthorization();
    const identityToken = new UnsecuredJWT(decodeJwt(authorization.identityToken)).encode();

    expect(await sendAuthorization({ ...authorization, identityToken })).toMatchObject(
      INVALID_CREDENTIAL,
    );
  });

  test('rejects a token that is not a JWT', async () => {
    expect(await sendSignIn({}, { identityToken: 'text' })).toMatchObject(INVALID_CREDENTIAL);
  });

  test('rejects a used nonce, even with a new authorizationCode', async () => {
    const authorization = await server.apple.createAuthorization({ sub });
    await sendAuthorization(authorization);
    const { identityToken, rawNonce } = authorization;

    expect(await sendSignIn({ sub }, { identityToken, rawNonce })).toMatchObject(
      INVALID_CREDENTIAL,
    );
  });

  test('rejects an authorizationCode that Apple refuses', async () => {
    expect(await sendSignIn({}, { authorizationCode: 'unknown' })).toMatchObject(
      INVALID_CREDENTIAL,
    );
  });

  test('rejects the authorizationCode of another subject', async () => {
    const { authorizationCode } = await server.apple.createAuthorization();

    expect(await sendSignIn({}, { authorizationCode })).toMatchObject(INVALID_CREDENTIAL);
  });

  test.each(['/auth/keys', '/auth/token'])(
    "responds service_unavailable when Apple's %s fails",
    async (path) => {
      server.apple.failingPaths.add(path);

      expect(await sendSignIn()).toMatchObject(UNAVAILABLE);
    },
  );

  test('responds service_unavailable without Apple credentials', async () => {
    await server.restart({ appleClient: UNCONFIGURED_APPLE_CLIENT });

    expect(await sendSignIn()).toMatchObject(UNAVAILABLE);
  });
});

describe('account linking', () => {
  test('matches the subject before the address', async () => {
    const { user } = await signInWithApple({ sub });
    await server.signIn(email);

    expect(await signInWithApple({ sub, email, email_verified: true })).toMatchObject({ user });
  });

  test.each([true, 'true'])(
    'links the account of the address when email_verified is %j',
    async (value) => {
      const { user } = await server.signIn(email);

      expect(
        await signInWithApple({ email: email.toUpperCase(), email_verified: value }),
      ).toMatchObject({ user });
    },
  );

  test.each([false, 'false', undefined])(
    'ignores the address when email_verified is %j',
    async (value) => {
      await server.signIn(email);

      expect(await signInWithApple({ email, email_verified: value })).toMatchObject({
        user: { email: null },
      });
    },
  );

  test('creates an account without an address for an empty email claim', async () => {
    expect(await signInWithApple({ email: '', email_verified: true })).toMatchObject({
      user: { email: null },
    });
  });

  test('does not link an account that has another subject', async () => {
    const first = await signInWithApple({ email, email_verified: true });

    const second = await signInWithApple({ email, email_verified: true });

    expect(second.user.id).not.toBe(first.user.id);
  });

  test('a later code sign-in reaches the account of the verified address', async () => {
    const { user } = await signInWithApple({ email, email_verified: true });

    expect(await server.signIn(email)).toMatchObject({ user });
  });

  test.each([null, 'Other Name'])(
    'keeps the stored name when displayName is %j',
    async (displayName) => {
      await signInWithApple({ sub }, { displayName: 'Deck Builder' });

      const { user } = await signInWithApple({ sub }, { displayName });

      expect(user.displayName).toBe('Deck Builder');
    },
  );

  test('10 concurrent first sign-ins create one account', async () => {
    const sessions = await runConcurrently(10, () => signInWithApple({ sub }));

    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
  });

  test('concurrent first sign-ins by code and by Apple create one account', async () => {
    const client = server.createClient();
    await client.requestCode(email);

    const [{ user }, codeResponse] = await Promise.all([
      signInWithApple({ email, email_verified: true }),
      client.verifyCode(email, server.readLatestCode(email)),
    ]);

    expect(codeResponse.body).toMatchObject({ user: { id: user.id } });
  });
});

describe('refresh token', () => {
  test('is stored encrypted', async () => {
    await signInWithApple({ sub });

    const [{ ciphertext }] = await server.database.runQuery(
      'SELECT encrypted_apple_refresh_token AS ciphertext FROM users WHERE apple_subject = $1',
      [sub],
    );

    expect(decodeProtectedHeader(ciphertext)).toEqual({ alg: 'dir', enc: 'A256GCM' });
  });

  test('is revoked on account deletion', async () => {
    await server.createClient(await signInWithApple()).sendRequest('DELETE', '/me');

    expect(server.apple.revokedRefreshTokens).toContain(server.apple.issuedRefreshTokens.at(-1));
  });

  test('a failed revocation keeps the account for a retry', async () => {
    const client = server.createClient(await signInWithApple());
    server.apple.failingPaths.add('/auth/revoke');

    expect(await client.sendRequest('DELETE', '/me')).toMatchObject(UNAVAILABLE);
    expect(await client.sendRequest('GET', '/me')).toMatchObject({ status: 200 });
  });

  test('does not block account deletion when it is already revoked', async () => {
    const client = server.createClient(await signInWithApple());
    server.apple.revokedRefreshTokens.push(...server.apple.issuedRefreshTokens);

    expect(await client.sendRequest('DELETE', '/me')).toMatchObject({ status: 204 });
  });

  test('does not block account deletion after the secret changed', async () => {
    const client = server.createClient(await signInWithApple());
    await server.restart({ secret: 'rotated-secret' });

    expect(await client.sendRequest('DELETE', '/me')).toMatchObject({ status: 204 });
  });
});

import { generateKeyPairSync, hash, randomUUID, type KeyObject } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';
import { fastify } from 'fastify';
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';

import type { AppleCredentials } from '../../server/apple/apple-client';
import type { Clock } from '../../server/clock';

const ISSUER = 'https://appleid.apple.com';
const CLIENT = { bundleId: 'com.example.deck', teamId: 'TEAM123456', keyId: 'KEY1234567' };
const IDENTITY_KEY_ID = 'identity-key';
const IDENTITY_TOKEN_TTL_SECONDS = 600;

type FormRoute = { Body: Record<string, string> };

type AppleAuthorization = {
  identityToken: string;
  authorizationCode: string;
  rawNonce: string;
};

export type FakeAppleServer = {
  url: string;
  credentials: AppleCredentials;
  issuedRefreshTokens: string[];
  revokedRefreshTokens: string[];
  /** Paths that respond with status 503. */
  failingPaths: Set<string>;
  /** Returns what the app has after Apple's sheet. `claims` replace those of a valid token. */
  createAuthorization(claims?: JWTPayload, signingKey?: KeyObject): Promise<AppleAuthorization>;
  close(): Promise<void>;
};

/** Starts Apple's key, token and revocation endpoints on loopback, as Apple documents them. */
export async function startFakeAppleServer(clock: Clock): Promise<FakeAppleServer> {
  const identityKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identityTokensByCode = new Map<string, string>();
  const issuedRefreshTokens: string[] = [];
  const revokedRefreshTokens: string[] = [];
  const failingPaths = new Set<string>();

  async function isValidClient(form: FormRoute['Body']): Promise<boolean> {
    const result = await jwtVerify(form.client_secret, clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: CLIENT.teamId,
      subject: CLIENT.bundleId,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.getNow(),
    }).catch(() => null);
    return result?.protectedHeader.kid === CLIENT.keyId && form.client_id === CLIENT.bundleId;
  }

  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  server.addHook<FormRoute>('preHandler', async ({ method, url, body }, reply) => {
    if (failingPaths.has(url)) return reply.code(503).send('Service Unavailable');
    if (method === 'POST' && !(await isValidClient(body))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  });

  server.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(identityKeys.publicKey)), kid: IDENTITY_KEY_ID, alg: 'RS256' }],
  }));

  server.post<FormRoute>('/auth/token', async ({ body }, reply) => {
    if (body.grant_type !== 'authorization_code') {
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    }
    const identityToken = identityTokensByCode.get(body.code);
    if (!identityToken) return reply.code(400).send({ error: 'invalid_grant' });

    identityTokensByCode.delete(body.code);
    const refreshToken = randomUUID();
    issuedRefreshTokens.push(refreshToken);
    return { id_token: identityToken, refresh_token: refreshToken };
  });

  server.post<FormRoute>('/auth/revoke', async ({ body }, reply) => {
    if (revokedRefreshTokens.includes(body.token)) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    if (body.token_type_hint === 'refresh_token') revokedRefreshTokens.push(body.token);
    return reply.send();
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    credentials: { ...CLIENT, privateKey: clientKeys.privateKey },
    issuedRefreshTokens,
    revokedRefreshTokens,
    failingPaths,
    async createAuthorization(claims = {}, signingKey = identityKeys.privateKey) {
      const rawNonce = randomUUID();
      const authorizationCode = randomUUID();
      const identityToken = await new SignJWT({
        iss: ISSUER,
        aud: CLIENT.bundleId,
        sub: randomUUID(),
        exp: getUnixTime(clock.getNow()) + IDENTITY_TOKEN_TTL_SECONDS,
        nonce: hash('sha256', rawNonce),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: IDENTITY_KEY_ID })
        .sign(signingKey);
      identityTokensByCode.set(authorizationCode, identityToken);
      return { identityToken, authorizationCode, rawNonce };
    },
    close: () => server.close(),
  };
}

import type { KeyObject } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { createRemoteJWKSet, decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { APPLE_ISSUER, verifyIdentityToken, type AppleIdentity } from './identity-token';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';

const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_TTL_MINUTES = 5;

/** Each method throws service_unavailable when Apple cannot be reached or fails. */
export type AppleClient = {
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity>;
  exchangeAuthorizationCode(code: string): Promise<{ subject?: string; refreshToken: string }>;
  /** Also succeeds for a token that is already revoked. */
  revokeRefreshToken(refreshToken: string): Promise<void>;
};

export type AppleCredentials = {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
};

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const appleErrorSchema = z.object({ error: z.string() });

export function createAppleClient(
  { bundleId, teamId, keyId, privateKey }: AppleCredentials,
  clock: Clock,
  baseUrl: string,
): AppleClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  function signClientSecret(): Promise<string> {
    const now = clock.getNow();
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, CLIENT_SECRET_TTL_MINUTES))
      .sign(privateKey);
  }

  /** Returns null when Apple rejects the code or token in `fields` with invalid_grant. */
  async function postForm<Body>(
    path: string,
    fields: Record<string, string>,
    bodySchema: z.ZodType<Body>,
  ): Promise<Body | null> {
    const clientFields = { client_id: bundleId, client_secret: await signClientSecret() };
    try {
      const response = await fetch(new URL(path, baseUrl), {
        method: 'POST',
        body: new URLSearchParams({ ...clientFields, ...fields }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // A revocation has an empty body, and a JSON syntax error would quote tokens in the log.
      const body: unknown = await response.json().catch(() => undefined);
      if (response.ok) return bodySchema.parse(body);

      const errorCode = appleErrorSchema.safeParse(body).data?.error;
      if (errorCode === 'invalid_grant') return null;
      throw new Error(`status ${response.status}, error ${errorCode ?? 'unspecified'}`);
    } catch (cause) {
      throw new ApiError('service_unavailable', `POST ${path} to Apple failed`, { cause });
    }
  }

  return {
    verifyIdentityToken: (identityToken) =>
      verifyIdentityToken(identityToken, { keySet, bundleId, now: clock.getNow() }),

    async exchangeAuthorizationCode(code) {
      const fields = { code, grant_type: 'authorization_code' };
      const tokens = await postForm('/auth/token', fields, tokenResponseSchema);
      if (tokens === null) {
        throw new ApiError('invalid_apple_credential', 'authorizationCode is invalid or expired');
      }
      // id_token comes directly from Apple over TLS, so its signature needs no verification.
      return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, z.unknown());
    },
  };
}

async function rejectRequest(): Promise<never> {
  throw new ApiError('service_unavailable', 'Sign in with Apple is not configured');
}

/** The client of a server that has no Apple credentials. */
export const UNCONFIGURED_APPLE_CLIENT: AppleClient = {
  verifyIdentityToken: rejectRequest,
  exchangeAuthorizationCode: rejectRequest,
  revokeRefreshToken: rejectRequest,
};

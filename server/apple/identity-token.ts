import { fromUnixTime } from 'date-fns/fromUnixTime';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { emailSchema } from '../../src/protocol/auth-schema';
import { ApiError } from '../api-error';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export type AppleIdentity = {
  /** Apple's stable user identifier. */
  subject: string;
  verifiedEmail: string | null;
  nonce: string;
  expiresAt: Date;
};

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  exp: z.number(),
  // Work and school accounts can have an empty or missing address.
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

/** The errors that a token causes. Any other error is a failure to load Apple's keys. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
  z.ZodError,
];

/** Verifies the signature, issuer, audience and expiry of `identityToken`. */
export async function verifyIdentityToken(
  identityToken: string,
  { keySet, bundleId, now }: { keySet: JWTVerifyGetKey; bundleId: string; now: Date },
): Promise<AppleIdentity> {
  try {
    const { payload } = await jwtVerify(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: bundleId,
      currentDate: now,
    });
    const claims = claimsSchema.parse(payload);
    return {
      subject: claims.sub,
      verifiedEmail: claims.email_verified ? claims.email : null,
      nonce: claims.nonce,
      expiresAt: fromUnixTime(claims.exp),
    };
  } catch (cause) {
    const errorClass = INVALID_TOKEN_ERRORS.find((candidate) => cause instanceof candidate);
    throw errorClass
      ? new ApiError('invalid_apple_credential', `identityToken is invalid: ${errorClass.name}`)
      : new ApiError('service_unavailable', "cannot load Apple's public keys", { cause });
  }
}

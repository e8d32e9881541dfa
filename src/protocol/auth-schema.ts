import { z } from 'zod';

import { UNIT_SYSTEMS } from '../engine/units/units';

export const AUTH_PATHS = {
  /** POST codeRequestSchema. Responds 204. */
  requestCode: '/auth/code/request',
  /** POST codeVerificationSchema. Responds with sessionSchema. */
  verifyCode: '/auth/code/verify',
  /** POST appleSignInSchema. Responds with sessionSchema. */
  apple: '/auth/apple',
  /** POST with a bearer token and no body. Responds 204. */
  signOut: '/auth/sign-out',
  /** With a bearer token: GET and PATCH userUpdateSchema respond with userSchema, DELETE with 204. */
  me: '/me',
} as const;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The longest address that SMTP can deliver to (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

/** Ignores the spaces and hyphens of a pasted code. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`,
  );

/** Replaces control characters: a name is one line, and PostgreSQL text cannot contain NUL. */
export const displayNameSchema = z
  .string()
  .overwrite((text) => text.replace(/[\u0000-\u001f\u007f]+/g, ' '))
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer`);

const unitsSchema = z.enum(UNIT_SYSTEMS);

/** Applies only when the sign-in creates the account. */
const initialUnitsSchema = unitsSchema.default('imperial');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  defaultUnits: initialUnitsSchema,
});

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1),
  authorizationCode: z.string().min(1),
  /** The random value whose hexadecimal SHA-256 digest the app passed to Apple as the nonce. */
  rawNonce: z.string().min(1),
  /** Apple gives the app the name on the first authorization only. */
  displayName: displayNameSchema.nullable().default(null),
  defaultUnits: initialUnitsSchema,
});

export const userSchema = z.object({
  id: z.uuid(),
  /** Null for an Apple account without a verified address. */
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  defaultUnits: unitsSchema,
  createdAt: z.iso.datetime(),
});

/** An omitted field keeps its value. An empty or null displayName clears the name. */
export const userUpdateSchema = z.object({
  displayName: displayNameSchema.nullable().optional(),
  defaultUnits: unitsSchema.optional(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type AppleSignIn = z.infer<typeof appleSignInSchema>;
export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type Session = z.infer<typeof sessionSchema>;

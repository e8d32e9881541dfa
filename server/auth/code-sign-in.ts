import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { createSession } from './sessions';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  type CodeVerification,
  type Session,
} from '../../src/protocol/auth-schema';
import { ApiError } from '../api-error';
import type { Keyring } from '../keyring';
import type { ServerContext } from '../server-context';

const MAX_ATTEMPTS_PER_CODE = 5;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(keyring: Keyring, email: string, code: string): string {
  return keyring.hashText(`${email}:${code}`);
}

/** Replaces the code of `email`. It never reads users, so it cannot reveal an account. */
export async function issueSignInCode(context: ServerContext, email: string): Promise<void> {
  const { kysely, keyring, clock, mailer } = context;
  const code = generateCode();
  // Sending comes first, so that an SMTP failure keeps the previous code valid.
  await mailer.sendSignInCode(email, code);

  const columns = {
    codeHash: hashCode(keyring, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getNow(), SIGN_IN_CODE_TTL_MINUTES),
  };
  await kysely
    .insertInto('signInCodes')
    .values({ email, ...columns })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(columns))
    .execute();
}

/**
 * Returns true at most once per code. Both statements are atomic, so concurrent requests can
 * neither exceed MAX_ATTEMPTS_PER_CODE nor delete the same row twice.
 */
async function consumeCode(context: ServerContext, email: string, code: string): Promise<boolean> {
  const { kysely, keyring, clock } = context;
  const { numUpdatedRows } = await kysely
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', clock.getNow())
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await kysely
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(keyring, email, code))
    .executeTakeFirst();
  return numDeletedRows === 1n;
}

/** Starts a session, and creates the account on the first sign-in of `email`. */
export async function signInWithCode(
  context: ServerContext,
  { email, code, defaultUnits }: CodeVerification,
): Promise<Session> {
  const isValid = await consumeCode(context, email, code);
  if (!isValid) throw new ApiError('invalid_code', 'code is invalid or expired');

  const now = context.clock.getNow();
  return context.kysely.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, defaultUnits, createdAt: now })
      // Unlike DO NOTHING, this no-op update returns the existing row.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return createSession(transaction, user, now);
  });
}

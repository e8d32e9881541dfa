import { hash } from 'node:crypto';

import { sql, type Transaction } from 'kysely';

import { createSession } from './sessions';
import type { UserRow } from './users';
import type { AppleSignIn, Session } from '../../src/protocol/auth-schema';
import { ApiError } from '../api-error';
import type { AppleIdentity } from '../apple/identity-token';
import type { ServerContext } from '../server-context';
import type { Tables } from '../tables';

async function consumeNonce(
  transaction: Transaction<Tables>,
  { nonce, expiresAt }: AppleIdentity,
): Promise<void> {
  await transaction
    .insertInto('usedAppleNonces')
    .values({ nonce, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonce')
    .executeTakeFirstOrThrow(
      () => new ApiError('invalid_apple_credential', 'rawNonce was already used'),
    );
}

/**
 * Returns the user with the identity's subject. Otherwise links the user with its verified address,
 * unless that user has another subject. Otherwise creates a user.
 */
async function findOrCreateUser(
  transaction: Transaction<Tables>,
  { subject, verifiedEmail }: AppleIdentity,
  initialColumns: Pick<UserRow, 'defaultUnits' | 'createdAt'>,
): Promise<UserRow> {
  // Concurrent first sign-ins have no row to lock yet.
  await sql`SELECT pg_advisory_xact_lock(hashtext(${subject}))`.execute(transaction);

  const existingUser = await transaction
    .selectFrom('users')
    .selectAll()
    .where('appleSubject', '=', subject)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (existingUser) return existingUser;

  const columns = { ...initialColumns, appleSubject: subject };
  const upsertedUser = await transaction
    .insertInto('users')
    .values({ ...columns, email: verifiedEmail })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ appleSubject: subject })
        .where('users.appleSubject', 'is', null),
    )
    .returningAll()
    .executeTakeFirst();
  if (upsertedUser) return upsertedUser;

  // verifiedEmail belongs to a user with another subject, so this user has no address.
  return transaction.insertInto('users').values(columns).returningAll().executeTakeFirstOrThrow();
}

export async function signInWithApple(
  { kysely, appleClient, keyring, clock }: ServerContext,
  { identityToken, authorizationCode, rawNonce, displayName, defaultUnits }: AppleSignIn,
): Promise<Session> {
  const identity = await appleClient.verifyIdentityToken(identityToken);
  if (identity.nonce !== hash('sha256', rawNonce)) {
    throw new ApiError('invalid_apple_credential', 'rawNonce does not match the nonce claim');
  }

  const { subject, refreshToken } = await appleClient.exchangeAuthorizationCode(authorizationCode);
  if (subject !== identity.subject) {
    throw new ApiError('invalid_apple_credential', 'authorizationCode has a different subject');
  }
  const encryptedAppleRefreshToken = await keyring.encryptText(refreshToken);

  const now = clock.getNow();
  return kysely.transaction().execute(async (transaction) => {
    await consumeNonce(transaction, identity);
    const user = await findOrCreateUser(transaction, identity, { defaultUnits, createdAt: now });
    const updatedUser = await transaction
      .updateTable('users')
      .set({ encryptedAppleRefreshToken, displayName: user.displayName ?? (displayName || null) })
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return createSession(transaction, updatedUser, now);
  });
}

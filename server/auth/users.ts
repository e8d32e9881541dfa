import type { Kysely, Selectable } from 'kysely';

import type { User, UserUpdate } from '../../src/protocol/auth-schema';
import { ApiError } from '../api-error';
import type { ServerContext } from '../server-context';
import type { Tables } from '../tables';

export type UserRow = Selectable<Tables['users']>;

/** The error of a request whose account was deleted after its session was authenticated. */
export function createDeletedUserError(): ApiError {
  return new ApiError('unauthorized', 'the account was deleted');
}

export function serializeUser({ id, email, displayName, defaultUnits, createdAt }: UserRow): User {
  return { id, email, displayName, defaultUnits, createdAt: createdAt.toISOString() };
}

export function getUser(kysely: Kysely<Tables>, userId: string): Promise<UserRow> {
  return kysely
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createDeletedUserError());
}

export function updateUser(
  kysely: Kysely<Tables>,
  userId: string,
  { displayName, defaultUnits }: UserUpdate,
): Promise<UserRow> {
  if (displayName === undefined && defaultUnits === undefined) return getUser(kysely, userId);
  return kysely
    .updateTable('users')
    .set({ displayName: displayName === '' ? null : displayName, defaultUnits })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createDeletedUserError());
}

async function revokeAppleAuthorization(context: ServerContext, user: UserRow): Promise<void> {
  if (user.encryptedAppleRefreshToken === null) return;

  const refreshToken = await context.keyring.decryptText(user.encryptedAppleRefreshToken);
  if (refreshToken === null) {
    context.logger.warn('Apple refresh token not revoked: SERVER_SECRET cannot decrypt it');
    return;
  }
  await context.appleClient.revokeRefreshToken(refreshToken);
}

/** Deletes the user and, by cascade, the user's sessions and projects. */
export async function deleteUser(context: ServerContext, userId: string): Promise<void> {
  const { kysely } = context;
  const user = await getUser(kysely, userId);
  // Revocation comes first: when Apple is unavailable, the token remains for the client's retry.
  await revokeAppleAuthorization(context, user);
  await kysely.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await kysely.deleteFrom('users').where('id', '=', userId).execute();
}

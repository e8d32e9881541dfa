import { hash, randomBytes } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import type { Kysely } from 'kysely';

import { serializeUser, type UserRow } from './users';
import type { Session } from '../../src/protocol/auth-schema';
import { ApiError } from '../api-error';
import type { Tables } from '../tables';

const TOKEN_LENGTH_BYTES = 32;
const SESSION_TTL_MS = 90 * millisecondsInDay;
/** Limits renewal to one write per session in this interval. */
const RENEWAL_INTERVAL_MS = millisecondsInDay;

export type SessionRow = Tables['sessions'];

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(
  kysely: Kysely<Tables>,
  user: UserRow,
  now: Date,
): Promise<Session> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  const expiresAt = addMilliseconds(now, SESSION_TTL_MS);
  await kysely
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt })
    .execute();
  return { token, user: serializeUser(user) };
}

/** Returns the session of `token` and extends its expiry, or throws unauthorized. */
export async function authenticateSession(
  kysely: Kysely<Tables>,
  token: string,
  now: Date,
): Promise<SessionRow> {
  const tokenHash = hashToken(token);
  const session = await kysely
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthorized', 'the bearer token is unknown or expired');

  const expiresAt = addMilliseconds(now, SESSION_TTL_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() < RENEWAL_INTERVAL_MS) return session;

  await kysely
    .updateTable('sessions')
    .set({ expiresAt })
    .where('tokenHash', '=', tokenHash)
    .execute();
  return { ...session, expiresAt };
}

export async function revokeSession(kysely: Kysely<Tables>, session: SessionRow): Promise<void> {
  await kysely.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute();
}

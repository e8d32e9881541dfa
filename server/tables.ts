import type { ColumnType, Generated, JSONColumnType } from 'kysely';

import type { User } from '../src/protocol/auth-schema';
import type { SyncDocument } from '../src/protocol/sync-schema';

/** pg returns a bigint as a string. */
type BigintColumn<Insert = number> = ColumnType<string, Insert, number>;

/** The schema that the migrations produce. The database has these names in snake_case. */
export type Tables = {
  users: {
    id: Generated<string>;
    /** A verified address in lowercase. */
    email: string | null;
    displayName: string | null;
    defaultUnits: User['defaultUnits'];
    appleSubject: string | null;
    encryptedAppleRefreshToken: string | null;
    /** The sequence of the user's most recent project write. */
    lastSequence: BigintColumn<undefined>;
    createdAt: Date;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  signInCodes: { email: string; codeHash: string; attemptCount: number; expiresAt: Date };
  usedAppleNonces: { nonce: string; expiresAt: Date };
  /** Written by rate-limiter-flexible. expire is in epoch milliseconds. */
  rateLimits: { key: string; points: number; expire: BigintColumn };
  projects: {
    ownerId: string;
    id: string;
    sequence: BigintColumn;
    document: JSONColumnType<SyncDocument>;
  };
};

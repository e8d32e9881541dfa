import { sql, type Kysely } from 'kysely';

export async function createTables(kysely: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text UNIQUE,
      display_name text,
      default_units text NOT NULL,
      apple_subject text UNIQUE,
      encrypted_apple_refresh_token text,
      last_sequence bigint NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL,
      CHECK (email IS NOT NULL OR apple_subject IS NOT NULL)
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

    CREATE TABLE sign_in_codes (
      email text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE used_apple_nonces (
      nonce text PRIMARY KEY,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE projects (
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- Not uuid, which ignores case: RxDB compares primary keys as strings.
      id text NOT NULL,
      sequence bigint NOT NULL,
      -- Not jsonb, which rejects strings that contain NUL or an unpaired surrogate.
      document json NOT NULL,
      PRIMARY KEY (owner_id, id),
      UNIQUE (owner_id, sequence)
    );
  `.execute(kysely);
}

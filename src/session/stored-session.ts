import { z } from 'zod';

import { UNIT_SYSTEMS } from '../engine/units/units';
import { userSchema, userUpdateSchema, type Session } from '../protocol/auth-schema';
import type { KeyValueStore } from '../services/key-value-store';

const SETTINGS_KEY = 'session-settings';
const TOKEN_KEY = 'session-token';

const settingsSchema = z.object({
  /** The signed-in user, with unsentProfileUpdate applied. Stays set when the session expires. */
  user: userSchema.nullable().default(null),
  unsentProfileUpdate: userUpdateSchema.nullable().default(null),
  /** False until the first sign-in or Skip. */
  isOnboarded: z.boolean().default(false),
  guestUnits: z.enum(UNIT_SYSTEMS).nullable().default(null),
  /** An account that the server has deleted and whose local database is not yet erased. */
  deletedUserId: z.string().nullable().default(null),
});

const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

export type SessionSettings = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: SessionSettings = settingsSchema.parse({});

/** Returns null when `text` is null, malformed or does not match `schema`. */
function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function readSettings(preferences: KeyValueStore): Promise<SessionSettings> {
  return parseJson(await preferences.get(SETTINGS_KEY), settingsSchema) ?? INITIAL_SETTINGS;
}

export function writeSettings(
  preferences: KeyValueStore,
  settings: SessionSettings,
): Promise<void> {
  return preferences.set(SETTINGS_KEY, JSON.stringify(settings));
}

export function writeToken(secureStorage: KeyValueStore, { user, token }: Session): Promise<void> {
  return secureStorage.set(TOKEN_KEY, JSON.stringify({ userId: user.id, token }));
}

/**
 * Returns the token of `userId`, and deletes any other user's. Such a token remains after a
 * sign-out, an interrupted sign-in or, on iOS, a reinstallation.
 */
export async function loadToken(
  secureStorage: KeyValueStore,
  userId: string | null,
): Promise<string | null> {
  // Android rejects when its keystore cannot decrypt the value. The projects must still open.
  const text = await secureStorage.get(TOKEN_KEY).catch(() => null);
  const stored = parseJson(text, storedTokenSchema);
  if (stored === null) return null;
  if (stored.userId === userId) return stored.token;

  await secureStorage.delete(TOKEN_KEY);
  return null;
}

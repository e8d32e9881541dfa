import { createFakeSession, type FakeAuthService } from './fake-auth-service';
import type { AccountServices } from '../src/services/account-services';
import { INITIAL_SETTINGS, writeSettings, writeToken } from '../src/session/stored-session';

export const SEEDED_EMAIL = 'builder@example.com';
export const SESSION_PRESETS = ['first-launch', 'guest', 'signed-in', 'expired'] as const;

export type SessionPreset = (typeof SESSION_PRESETS)[number];

/** Stores the session that the next launch restores. Every write starts before this returns. */
export function seedSession(
  { preferences, secureStorage }: Pick<AccountServices, 'preferences' | 'secureStorage'>,
  auth: FakeAuthService,
  preset: SessionPreset,
): void {
  if (preset === 'first-launch' || preset === 'guest') {
    void writeSettings(preferences, { ...INITIAL_SETTINGS, isOnboarded: preset === 'guest' });
    return;
  }
  const session = createFakeSession(SEEDED_EMAIL);
  void auth.storeSession(session);
  void writeToken(secureStorage, session);
  void writeSettings(preferences, { ...INITIAL_SETTINGS, isOnboarded: true, user: session.user });
  if (preset === 'expired') auth.revokeToken(session.token);
}

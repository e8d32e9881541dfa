import type { Units } from '../../engine/units/units';
import type { Session } from '../../protocol/auth-schema';
import type { AccountServices } from '../../services/account-services';

/** Runs Apple's prompt and exchanges its credential for a session. Returns null on cancellation. */
export async function requestAppleSession(
  { appleSignIn, auth, preferences }: AccountServices,
  defaultUnits: Units,
): Promise<Session | null> {
  const result = await appleSignIn.requestCredential();
  if (!result) return null;

  // Apple supplies the name only once, so it stays on the device until the server has it.
  const { appleUserId, ...credential } = result;
  const nameKey = `apple-name.${appleUserId}`;
  if (credential.displayName !== null) await preferences.set(nameKey, credential.displayName);
  const displayName = await preferences.get(nameKey);

  const session = await auth.signInWithApple({ ...credential, displayName, defaultUnits });
  await preferences.delete(nameKey);
  return session;
}

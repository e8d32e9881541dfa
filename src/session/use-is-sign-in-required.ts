import { useSessionState } from './session-context';

/** True from the first launch until the user signs in or skips. */
export function useIsSignInRequired(): boolean {
  return useSessionState((state) => !state.settings.isOnboarded);
}

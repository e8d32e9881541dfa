import { router } from 'expo-router';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { useSession, useSessionState } from './session-context';
import { isSyncInterrupted } from './sync-scheduler';

type SyncAction = { label: string; onPress: () => void; isBusy?: boolean };

/** Returns the props of the button that starts or resumes sync. */
export function useSyncAction(): SyncAction {
  const session = useSession();
  const status = useSessionState((state) => state.syncStatus);
  const [isBusy, setIsBusy] = useState(false);

  async function runSync(): Promise<void> {
    setIsBusy(true);
    await session.requestSync();
    setIsBusy(false);
    // Without a network the attempt ends at once, and the press would seem to do nothing.
    if (isSyncInterrupted(session.store.getState().syncStatus)) {
      toast.error('Couldn’t sync', { id: 'sync-failure' });
    }
  }

  if (status === 'off' || status === 'expired') {
    return { label: 'Sign in', onPress: () => router.navigate('/sign-in') };
  }
  return { label: isSyncInterrupted(status) ? 'Retry' : 'Sync now', onPress: runSync, isBusy };
}

import { useSessionState } from './session-context';
import type { SyncStatus } from './sync-scheduler';

const LOCAL_LABEL = 'Saved on this device';

const SYNC_LABELS: Record<SyncStatus, string> = {
  off: LOCAL_LABEL,
  syncing: 'Syncing…',
  synced: 'Synced just now',
  unreachable: LOCAL_LABEL,
  failed: LOCAL_LABEL,
  expired: LOCAL_LABEL,
};

export function useSyncLabel(): string {
  return useSessionState((state) => SYNC_LABELS[state.syncStatus]);
}

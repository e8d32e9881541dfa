import { useSessionState } from './session-context';
import { SYNC_DESCRIPTIONS } from './sync-descriptions';
import { isSyncInterrupted } from './sync-scheduler';

/** SyncBanner explains an interruption, so the label then only says where the edits are. */
export function useSyncLabel(): string {
  const status = useSessionState((state) => state.syncStatus);
  return SYNC_DESCRIPTIONS[isSyncInterrupted(status) ? 'off' : status].title;
}

import type { ReactElement } from 'react';

import { useSessionState } from './session-context';
import { SYNC_DESCRIPTIONS } from './sync-descriptions';
import { isSyncInterrupted } from './sync-scheduler';
import { useSyncAction } from './use-sync-action';
import { Banner } from '../ui/banner';

/** Offers Retry or Sign in while sync is interrupted, and renders nothing otherwise. */
export function SyncBanner(): ReactElement | null {
  const status = useSessionState((state) => state.syncStatus);
  const action = useSyncAction();
  if (!isSyncInterrupted(status)) return null;
  return <Banner {...SYNC_DESCRIPTIONS[status]} action={action} />;
}

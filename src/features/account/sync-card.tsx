import type { ReactElement } from 'react';

import { useSessionState } from '../../session/session-context';
import { SYNC_DESCRIPTIONS } from '../../session/sync-descriptions';
import { isSyncInterrupted } from '../../session/sync-scheduler';
import { useSyncAction } from '../../session/use-sync-action';
import { Button } from '../../ui/button';
import { StatusCard } from '../../ui/status-card';

export function SyncCard(): ReactElement {
  const status = useSessionState((state) => state.syncStatus);
  const { label, onPress, isBusy } = useSyncAction();
  return (
    <StatusCard {...SYNC_DESCRIPTIONS[status]}>
      <Button
        variant={status === 'off' || isSyncInterrupted(status) ? 'primary' : 'secondary'}
        label={label}
        isBusy={isBusy || status === 'syncing'}
        onPress={onPress}
      />
    </StatusCard>
  );
}

import { Mutex } from 'async-mutex';
import type { Observable } from 'rxjs';

import { getBackendErrorCode } from '../services/backend-error';

/** `off` is the guest's status. Only `synced` guarantees that the server has every local edit. */
export type SyncStatus = 'off' | 'syncing' | 'synced' | 'unreachable' | 'failed' | 'expired';

const EDIT_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 30_000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

type SyncSchedulerOptions = {
  runSync: () => Promise<void>;
  localEdit$: Observable<unknown>;
  onStatusChange: (status: SyncStatus) => void;
};

export type SyncScheduler = {
  /** Resolves when a run that started after the call has ended. Never rejects. */
  requestSync: () => Promise<void>;
  stopSync: () => void;
};

export function isSyncInterrupted(status: SyncStatus): boolean {
  return status === 'unreachable' || status === 'failed' || status === 'expired';
}

function getFailureStatus(error: unknown): SyncStatus {
  const code = getBackendErrorCode(error);
  if (code === 'unauthorized') return 'expired';
  return code === 'unreachable' ? 'unreachable' : 'failed';
}

/** Calls `runSync` now, after edits and periodically, one call at a time, until the session expires. */
export function startSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  const { runSync, localEdit$, onStatusChange } = options;
  const runMutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasNewEdit = false;

  const subscription = localEdit$.subscribe(() => {
    hasNewEdit = true;
    if (failureCount === 0) onStatusChange('syncing');
    scheduleSync(EDIT_DEBOUNCE_MS);
  });

  function stopSync(): void {
    subscription.unsubscribe();
    clearTimeout(timer);
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  }

  function handleResult(status: SyncStatus): void {
    if (status === 'synced') {
      failureCount = 0;
      onStatusChange(hasNewEdit ? 'syncing' : 'synced');
      scheduleSync(hasNewEdit ? EDIT_DEBOUNCE_MS : POLL_INTERVAL_MS);
      return;
    }
    onStatusChange(status);
    scheduleSync(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
    if (status === 'expired') stopSync();
  }

  function requestSync(): Promise<void> {
    queuedRun ??= runMutex.runExclusive(async () => {
      queuedRun = null;
      if (subscription.closed) return;

      clearTimeout(timer);
      hasNewEdit = false;
      const status = await runSync().then(() => 'synced' as const, getFailureStatus);
      if (!subscription.closed) handleResult(status);
    });
    return queuedRun;
  }

  void requestSync();
  return { requestSync, stopSync };
}

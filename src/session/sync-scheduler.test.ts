import { Subject } from 'rxjs';

import { startSyncScheduler, type SyncStatus } from './sync-scheduler';
import { BackendError, type BackendErrorCode } from '../services/backend-error';

async function startScheduler(implementation: () => Promise<void> = async () => {}) {
  const runSync = jest.fn(implementation);
  const localEdit$ = new Subject<void>();
  const statuses: SyncStatus[] = [];
  const scheduler = startSyncScheduler({
    runSync,
    localEdit$,
    onStatusChange: (status) => statuses.push(status),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { scheduler, runSync, localEdit$, statuses };
}

function createFailingSync(code: BackendErrorCode) {
  return () => Promise.reject(new BackendError(code, code));
}

function runSlowSync() {
  return new Promise<void>((resolve) => setTimeout(resolve, 5000));
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('polls every 30 s after a successful run', async () => {
  const { runSync } = await startScheduler();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runSync).toHaveBeenCalledTimes(3);
});

test('debounces consecutive edits into one run', async () => {
  const { runSync, localEdit$ } = await startScheduler();
  localEdit$.next();
  await jest.advanceTimersByTimeAsync(900);
  localEdit$.next();
  await jest.advanceTimersByTimeAsync(5000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('does not report synced for a run that started before the last edit', async () => {
  const { localEdit$, statuses } = await startScheduler(runSlowSync);
  localEdit$.next();
  await jest.advanceTimersByTimeAsync(5000);
  expect(statuses).toEqual(['syncing', 'syncing']);
});

test('coalesces the requests that arrive during a run', async () => {
  const { scheduler, runSync } = await startScheduler(runSlowSync);
  void scheduler.requestSync();
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test.each([
  ['unreachable', 'unreachable'],
  ['internal_error', 'failed'],
  ['unauthorized', 'expired'],
] as const)('maps error code %s to status %s', async (code, expected) => {
  const { statuses } = await startScheduler(createFailingSync(code));
  expect(statuses).toEqual([expected]);
});

test('doubles the retry delay from 5 s up to 60 s', async () => {
  const runTimesMs: number[] = [];
  await startScheduler(async () => {
    runTimesMs.push(Date.now());
    throw new Error('runSync failed');
  });
  await jest.advanceTimersByTimeAsync(200_000);
  expect(runTimesMs).toEqual([0, 5000, 15_000, 35_000, 75_000, 135_000, 195_000]);
});

test('keeps a failure status after an edit', async () => {
  const { localEdit$, statuses } = await startScheduler(createFailingSync('unreachable'));
  localEdit$.next();
  expect(statuses).toEqual(['unreachable']);
});

test('does not retry after the session has expired', async () => {
  const { runSync } = await startScheduler(createFailingSync('unauthorized'));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('reports no status after stopSync', async () => {
  const { scheduler, statuses } = await startScheduler(runSlowSync);
  scheduler.stopSync();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(statuses).toEqual([]);
});

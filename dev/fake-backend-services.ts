import { FakeAuthService } from './fake-auth-service';
import { FakeConnection } from './fake-connection';
import { FakeSyncService } from './fake-sync-service';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import type { BackendErrorCode } from '../src/services/backend-error';
import type { KeyValueStore } from '../src/services/key-value-store';

const SLOW_LATENCY_MS = 15_000;

const ERROR_CODES: Record<string, BackendErrorCode> = {
  unreachable: 'unreachable',
  failing: 'internal_error',
  'rate-limited': 'rate_limited',
};

export type FakeBackendServices = {
  auth: FakeAuthService;
  sync: FakeSyncService;
  connection: FakeConnection;
};

/**
 * `backend=unreachable|failing|rate-limited|slow` in `params` selects a fault. Profiles survive a
 * reload when `userStore` does.
 */
export function createFakeBackendServices(
  params: URLSearchParams,
  userStore: KeyValueStore = createMemoryKeyValueStore(),
): FakeBackendServices {
  const mode = params.get('backend') ?? '';
  const connection = new FakeConnection();
  connection.errorCode = ERROR_CODES[mode] ?? null;
  connection.latencyMs = mode === 'slow' ? SLOW_LATENCY_MS : 0;

  const auth = new FakeAuthService(connection, userStore, (userId) => sync.deleteProjects(userId));
  const sync: FakeSyncService = new FakeSyncService(auth);
  return { auth, sync, connection };
}

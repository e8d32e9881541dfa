import { Subject } from 'rxjs';

import {
  createFakeBackendServices,
  type FakeBackendServices,
} from '../../dev/fake-backend-services';
import { createMemoryKeyValueStore } from '../../dev/memory-key-value-store';
import { seedSession, type SessionPreset } from '../../dev/seed-session';
import type { AccountServices } from '../../src/services/account-services';
import { createTestStorage } from '../fixtures/test-storage';

export type TestAccountServices = AccountServices &
  FakeBackendServices & { network: { reconnect$: Subject<void> } };

type TestAccountOptions = {
  session?: SessionPreset;
  /** Two devices of one account share a backend. */
  backend?: FakeBackendServices;
};

/** The in-memory services of one device. */
export function createTestAccountServices(options: TestAccountOptions = {}): TestAccountServices {
  const { session = 'guest', backend = createFakeBackendServices(new URLSearchParams()) } = options;
  const services: TestAccountServices = {
    ...backend,
    storage: createTestStorage(),
    secureStorage: createMemoryKeyValueStore(),
    preferences: createMemoryKeyValueStore(),
    appleSignIn: {
      isAvailable: async () => false,
      requestCredential: async () => null,
      Button: () => null,
    },
    network: { reconnect$: new Subject<void>() },
    localeUnits: 'imperial',
  };
  seedSession(services, backend.auth, session);
  return services;
}

import { fromEvent, merge } from 'rxjs';

import { createBrowserStorage, createLocalStorageStore } from './browser-storage';
import { simulateRemoteDevice } from './simulate-remote-device';
import { createHttpBackendServices } from '../../src/adapters/http-backend-services';
import type { AccountServices } from '../../src/services/account-services';
import { createFakeAppleSignIn } from '../fake-apple-sign-in';
import { createFakeBackendServices } from '../fake-backend-services';
import { seedSession, SESSION_PRESETS } from '../seed-session';

/**
 * Uses the server at `serverUrl`, or the fake backend without one. `params` selects a state:
 * - `session=first-launch|guest|signed-in|expired`
 * - `storage=unavailable|read-only|slow`
 * - `backend=unreachable|failing|rate-limited|slow`
 * - `remote=edit|delete`: a second device changes the first project that is opened
 * - `remote=conflict`: a second device uploads a conflict copy
 * - `apple=unavailable`
 *
 * `backend`, `remote`, `signed-in` and `expired` need the fake backend.
 */
export function createBrowserAccountServices(
  params: URLSearchParams,
  serverUrl: string | undefined,
): AccountServices {
  const fakeBackend = createFakeBackendServices(params, createLocalStorageStore('fake-backend'));
  const remoteChange$ = simulateRemoteDevice(fakeBackend, params.get('remote'));

  const services: AccountServices = {
    ...(serverUrl ? createHttpBackendServices(serverUrl) : fakeBackend),
    storage: createBrowserStorage(params.get('storage')),
    secureStorage: createLocalStorageStore('secure-storage'),
    preferences: createLocalStorageStore('preferences'),
    appleSignIn: createFakeAppleSignIn(!serverUrl && params.get('apple') !== 'unavailable'),
    network: { reconnect$: merge(fromEvent(window, 'online'), remoteChange$) },
    localeUnits: navigator.language.includes('-US') ? 'imperial' : 'metric',
  };

  const preset = SESSION_PRESETS.find((name) => name === params.get('session'));
  if (preset) seedSession(services, fakeBackend.auth, preset);
  return services;
}

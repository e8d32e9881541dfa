import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { getLocales, type Locale } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import { firstValueFrom } from 'rxjs';

import { createDeviceAccountServices } from './device-account-services';
import { createStraightDesign, silenceRxdbLogs } from '../../test/fixtures/storage-fixtures';
import { openProjectDatabase } from '../storage/project-database';
import { createProjectRepository } from '../storage/project-repository';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{}]) }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
}));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { setItem: jest.fn() } }));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
  };
});
// The asynchronous API of expo-sqlite on an in-memory node:sqlite database.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const database = new (jest.requireActual('node:sqlite').DatabaseSync)(':memory:');
    return {
      execAsync: async (sql: string) => database.exec(sql),
      runAsync: async (sql: string, params: unknown[]) => database.prepare(sql).run(...params),
      getAllAsync: async (sql: string, params: unknown[]) => database.prepare(sql).all(...params),
      closeAsync: async () => database.close(),
    };
  }),
}));

function createServices() {
  return createDeviceAccountServices('https://api.example.com');
}

function mockAppleCredential(overrides: object = {}) {
  const credential = {
    user: 'apple-id',
    identityToken: 'jwt',
    authorizationCode: 'code',
    ...overrides,
  };
  jest.mocked(signInAsync).mockResolvedValue(credential as AppleAuthenticationCredential);
}

test('storage keeps a project in expo-sqlite', async () => {
  silenceRxdbLogs();
  const { storage } = createServices();
  const database = await openProjectDatabase(storage, null);
  const repository = createProjectRepository(database, storage.createUuid);
  await repository.createProject({
    name: 'Patio',
    units: 'metric',
    design: createStraightDesign(4000),
  });
  const { projects } = await firstValueFrom(repository.projectList$);
  await database.close();

  expect(projects).toMatchObject([{ name: 'Patio' }]);
  expect(jest.mocked(openDatabaseAsync).mock.calls[0][0]).toBe('_trial_projects-guest');
});

test('secureStorage excludes its values from backups', async () => {
  await createServices().secureStorage.set('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

test('preferences writes to the SQLite key-value store', async () => {
  await createServices().preferences.set('key', 'value');
  expect(Storage.setItem).toHaveBeenCalledWith('key', 'value');
});

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
])('measurementSystem %s selects %s units', (measurementSystem, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ measurementSystem } as Locale]);
  expect(createServices().localeUnits).toBe(expected);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a network event with isConnected %s makes reconnect$ emit %i times',
  (isConnected, expected) => {
    const onReconnect = jest.fn();
    createServices().network.reconnect$.subscribe(onReconnect);
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
    expect(onReconnect).toHaveBeenCalledTimes(expected);
  },
);

describe('appleSignIn.requestCredential', () => {
  test('passes the SHA-256 digest of rawNonce to Apple', async () => {
    mockAppleCredential();
    const { appleSignIn, storage } = createServices();
    const credential = await appleSignIn.requestCredential();
    const nonce = await storage.hashText(credential?.rawNonce ?? '');
    expect(signInAsync).toHaveBeenLastCalledWith({ nonce, requestedScopes: [0, 1] });
  });

  test.each([
    [{ givenName: 'Given', familyName: 'Family' }, 'Given Family'],
    [{ givenName: 'a'.repeat(70), familyName: null }, 'a'.repeat(60)],
    [{ givenName: null, familyName: null }, null],
  ])('formats fullName %j', async (fullName, expected) => {
    mockAppleCredential({ fullName });
    expect((await createServices().appleSignIn.requestCredential())?.displayName).toBe(expected);
  });

  test('returns null after a cancellation', async () => {
    const error = Object.assign(new Error('canceled'), { code: 'ERR_REQUEST_CANCELED' });
    jest.mocked(signInAsync).mockRejectedValue(error);
    expect(await createServices().appleSignIn.requestCredential()).toBeNull();
  });

  test('rejects a credential without authorizationCode', async () => {
    mockAppleCredential({ authorizationCode: null });
    await expect(createServices().appleSignIn.requestCredential()).rejects.toThrow(
      'authorizationCode',
    );
  });
});

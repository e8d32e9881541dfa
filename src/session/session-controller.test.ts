import {
  createFakeBackendServices,
  type FakeBackendServices,
} from '../../dev/fake-backend-services';
import { closeDevices, launchDevice, type TestDevice } from '../../test/fixtures/test-device';
import type { Session } from '../protocol/auth-schema';

const OWNER_EMAIL = 'owner@example.com';
const OTHER_EMAIL = 'other@example.com';

let backend: FakeBackendServices;
let device: TestDevice;

async function signIn(email: string) {
  const session = await backend.auth.createSession(email);
  await device.signInAndSync(session);
  return session;
}

async function listServerNames(email: string) {
  const { token } = await backend.auth.createSession(email);
  const { documents } = await backend.sync.pullProjects(token, { batchSize: 100 });
  return documents.map((document) => document.name);
}

beforeEach(async () => {
  backend = createFakeBackendServices(new URLSearchParams());
  device = await launchDevice(backend);
});

afterEach(closeDevices);

describe('a guest', () => {
  test('is not onboarded at the first launch', () => {
    expect(device.state.settings.isOnboarded).toBe(false);
  });

  test('stays onboarded after skipSignIn and a relaunch', async () => {
    await device.session.skipSignIn();
    await device.launch();
    expect(device.state.settings.isOnboarded).toBe(true);
  });

  test('who signs in becomes the owner of the guest projects', async () => {
    await device.createProject('Patio');
    const { user } = await signIn(OWNER_EMAIL);
    expect(await device.listProjects()).toMatchObject([{ name: 'Patio', ownerId: user.id }]);
  });

  test('who signs in uploads the guest projects', async () => {
    await device.createProject('Patio');
    await signIn(OWNER_EMAIL);
    expect(await listServerNames(OWNER_EMAIL)).toEqual(['Patio']);
  });
});

describe('with an account that has an unsynced project', () => {
  let session: Session;

  beforeEach(async () => {
    session = await signIn(OWNER_EMAIL);
    device.isOnline = false;
    await device.createProject('Patio');
  });

  test('the token is in secureStorage and not in preferences', async () => {
    expect(await device.services.secureStorage.get('session-token')).toContain(session.token);
    expect(await device.services.preferences.get('session-settings')).not.toContain(session.token);
  });

  test('a server that never responds blocks neither launch nor editing', async () => {
    jest.spyOn(backend.connection, 'simulateRequest').mockReturnValue(new Promise(() => {}));
    device.isOnline = true;
    await device.launch();
    await device.createProject('Porch');
    expect(await device.summarizeProjects()).toEqual(['Patio 4000', 'Porch 4000']);
  });

  test('signOut hides the project', async () => {
    await device.session.signOut();
    expect(await device.listProjects()).toEqual([]);
  });

  test('signOut revokes and erases the token', async () => {
    await device.session.signOut();
    await expect(backend.auth.getUser(session.token)).rejects.toThrow('revoked');
    expect(await device.services.secureStorage.get('session-token')).toBeNull();
  });

  test('signOut completes while the server is unreachable', async () => {
    backend.connection.errorCode = 'unreachable';
    await device.session.signOut();
    expect(device.state).toMatchObject({ settings: { user: null }, syncStatus: 'off' });
  });

  test('the next sign-in uploads the project', async () => {
    await device.session.signOut();
    await signIn(OWNER_EMAIL);
    expect(await listServerNames(OWNER_EMAIL)).toEqual(['Patio']);
  });

  test('another account neither lists nor uploads the project after signOut', async () => {
    await device.session.signOut();
    await signIn(OTHER_EMAIL);
    expect(await device.listProjects()).toEqual([]);
    expect(await listServerNames(OTHER_EMAIL)).toEqual([]);
  });

  test('the token of an interrupted sign-in to another account uploads nothing', async () => {
    jest.spyOn(device.services.preferences, 'set').mockRejectedValueOnce(new Error('disk full'));
    await expect(signIn(OTHER_EMAIL)).rejects.toThrow('disk full');
    await device.launch();
    await device.sync();
    expect(await listServerNames(OTHER_EMAIL)).toEqual([]);
  });

  test('a reinstallation erases the token that secureStorage retained', async () => {
    const { secureStorage } = device.services;
    await launchDevice({ ...backend, secureStorage });
    expect(await secureStorage.get('session-token')).toBeNull();
  });

  test('a restored backup without the token has status expired', async () => {
    await device.services.secureStorage.delete('session-token');
    await device.launch();
    expect(device.state.syncStatus).toBe('expired');
  });

  test('a failing secureStorage does not block the launch', async () => {
    jest.spyOn(device.services.secureStorage, 'get').mockRejectedValue(new Error('decrypt failed'));
    await device.launch();
    expect(await device.summarizeProjects()).toEqual(['Patio 4000']);
  });

  describe('an expired session', () => {
    beforeEach(async () => {
      backend.auth.revokeToken(session.token);
      await device.sync();
    });

    test('sets status expired and keeps the project', async () => {
      expect(device.state.syncStatus).toBe('expired');
      expect(await device.summarizeProjects()).toEqual(['Patio 4000']);
    });

    test('uploads the project at the next sign-in', async () => {
      await signIn(OWNER_EMAIL);
      expect(await listServerNames(OWNER_EMAIL)).toEqual(['Patio']);
    });

    test('does not expose the project to another account', async () => {
      await signIn(OTHER_EMAIL);
      expect(await device.listProjects()).toEqual([]);
      expect(await listServerNames(OTHER_EMAIL)).toEqual([]);
    });
  });

  describe('deleteAccount', () => {
    test('erases the local and the server projects', async () => {
      await device.sync();
      await device.session.deleteAccount();
      // The fake backend reuses the user id, so this opens the deleted account's database.
      await signIn(OWNER_EMAIL);
      expect(await device.listProjects()).toEqual([]);
    });

    test('erases nothing while the server is unreachable', async () => {
      backend.connection.errorCode = 'unreachable';
      await expect(device.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
      expect(await device.summarizeProjects()).toEqual(['Patio 4000']);
    });
  });

  describe('the profile', () => {
    test('uploads an offline change after a relaunch', async () => {
      await device.session.setDefaultUnits('metric');
      await device.session.setDisplayName('Site office');
      await device.launch();
      await device.sync();
      expect(await backend.auth.getUser(session.token)).toMatchObject({
        defaultUnits: 'metric',
        displayName: 'Site office',
      });
    });

    test('receives a change from another device', async () => {
      await backend.auth.updateUser(session.token, { defaultUnits: 'metric' });
      await device.sync();
      expect(device.state.settings.user?.defaultUnits).toBe('metric');
    });

    test('keeps a change that is made during a profile request', async () => {
      await device.session.setDisplayName('First');
      jest.spyOn(backend.auth, 'updateUser').mockImplementationOnce(async (_token, update) => {
        await device.session.setDisplayName('Second');
        return { ...session.user, ...update };
      });
      await device.sync();
      expect(device.state.settings.user?.displayName).toBe('Second');
    });

    test('does not upload an unsent change to another account', async () => {
      await device.session.setDisplayName('Site office');
      const { token } = await signIn(OTHER_EMAIL);
      expect((await backend.auth.getUser(token)).displayName).toBeNull();
    });
  });
});

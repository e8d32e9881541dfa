import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { createUniqueEmail } from './api-client';
import { lockProjectsTable } from './concurrency';
import { startTestServer, type TestServer } from './test-server';
import { seedProjects } from '../../dev/seed-projects';
import { createHttpBackendServices } from '../../src/adapters/http-backend-services';
import type { Project } from '../../src/protocol/project-schema';
import type { BackendServices } from '../../src/services/account-services';
import { closeDevices, launchDevice, type TestDevice } from '../fixtures/test-device';

let server: TestServer;
let backend: BackendServices;
let email: string;
let tablet: TestDevice;
let phone: TestDevice;
let project: Project;

async function signIn(device: TestDevice) {
  await backend.auth.requestCode(email);
  const code = server.readLatestCode(email);
  await device.signInAndSync(
    await backend.auth.verifyCode({ email, code, defaultUnits: 'metric' }),
  );
}

async function addTabletProjects(projectCount: number) {
  const projects = Array.from({ length: projectCount }, () => ({ ...project, id: randomUUID() }));
  await seedProjects(tablet.services, projects);
  await tablet.launch();
}

beforeEach(async () => {
  server = await startTestServer();
  backend = createHttpBackendServices(server.url);
  email = createUniqueEmail();
  tablet = await launchDevice(backend);
  phone = await launchDevice(backend);
  project = await tablet.createProject('Patio');
  await signIn(tablet);
  await signIn(phone);
});

afterEach(async () => {
  await closeDevices();
  await server.close();
});

test('a linked guest project reaches a second device unchanged', async () => {
  const ownerId = tablet.state.settings.user?.id;
  expect(await phone.listProjects()).toEqual([{ ...project, ownerId }]);
});

test('a deletion made while the server is stopped reaches a second device', async () => {
  await server.stop();
  await tablet.repository.deleteProject(project.id);
  await tablet.sync();
  expect(tablet.state.syncStatus).toBe('unreachable');
  await server.start();
  await tablet.sync();
  await phone.sync();
  expect(await phone.listProjects()).toEqual([]);
});

test('concurrent design edits keep both versions', async () => {
  phone.isOnline = false;
  await phone.resizeProject(project.id, 5000);
  await tablet.sync();
  await tablet.resizeProject(project.id, 6000);
  await tablet.sync();
  await phone.sync();
  await tablet.sync();
  expect(await tablet.summarizeProjects()).toEqual(['Patio 5000 (conflict copy)', 'Patio 6000']);
});

test('a design edit overrides a concurrent deletion', async () => {
  phone.isOnline = false;
  await phone.resizeProject(project.id, 5000);
  await tablet.repository.deleteProject(project.id);
  await tablet.sync();
  await phone.sync();
  await tablet.sync();
  expect(await tablet.summarizeProjects()).toEqual(['Patio 5000']);
});

test('a server restart during a push neither loses nor duplicates a project', async () => {
  const lock = await lockProjectsTable(server.database);
  await addTabletProjects(249);
  await lock.waitForBlockedQueries(1);
  // The suspended transaction commits after its client's connection has closed.
  await Promise.all([server.stop(), lock.release()]);
  await tablet.sync();
  expect(tablet.state.syncStatus).toBe('unreachable');

  await server.start();
  await tablet.sync();
  await phone.sync();
  expect(await phone.listProjects()).toHaveLength(250);
});

test('a pull resumes after a server restart between two batches', async () => {
  await addTabletProjects(249);
  await tablet.sync();
  const { pullProjects } = backend.sync;
  jest
    .spyOn(backend.sync, 'pullProjects')
    .mockImplementationOnce((token, request) => pullProjects(token, request).finally(server.stop));
  await phone.sync();
  expect(phone.state.syncStatus).toBe('unreachable');

  await server.start();
  await phone.sync();
  expect(await phone.listProjects()).toHaveLength(250);
});

test('an edit made in an expired session syncs after the next sign-in', async () => {
  server.advanceClock(91 * millisecondsInDay);
  await tablet.resizeProject(project.id, 5000);
  await tablet.sync();
  expect(tablet.state.syncStatus).toBe('expired');

  await signIn(tablet);
  await signIn(phone);
  expect(await phone.summarizeProjects()).toEqual(['Patio 5000']);
});

test('a profile change reaches a second device', async () => {
  await tablet.session.setDisplayName('Site office');
  await tablet.sync();
  await phone.sync();
  expect(phone.state.settings.user?.displayName).toBe('Site office');
});

test('a name with a NUL and a lone surrogate does not block sync', async () => {
  await tablet.createProject('a\u0000b\ud83c');
  await tablet.sync();
  await phone.sync();
  expect(await phone.listProjects()).toHaveLength(2);
});

test('after deleteAccount, a second device uploads nothing to a new account', async () => {
  await tablet.session.deleteAccount();
  await signIn(phone);
  await signIn(tablet);
  expect(await tablet.listProjects()).toEqual([]);
});

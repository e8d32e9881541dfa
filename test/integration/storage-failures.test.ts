import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import {
  createFakeBackendServices,
  type FakeBackendServices,
} from '../../dev/fake-backend-services';
import type { Session } from '../../src/protocol/auth-schema';
import type { Project } from '../../src/protocol/project-schema';
import { createSqliteTestStorage, type SqliteTestStorage } from '../fixtures/sqlite-test-storage';
import { silenceRxdbLogs } from '../fixtures/storage-fixtures';
import { closeDevices, launchDevice, type TestDevice } from '../fixtures/test-device';

let sqlite: SqliteTestStorage;
let backend: FakeBackendServices;
let session: Session;
let device: TestDevice;
let project: Project;

function failNextStatement(pattern: RegExp) {
  sqlite.onStatement = (sql) => {
    if (!pattern.test(sql)) return;
    sqlite.onStatement = () => {};
    throw new Error('disk I/O error');
  };
}

function findFilesWithText(text: string) {
  return readdirSync(sqlite.directory).filter((fileName) =>
    readFileSync(join(sqlite.directory, fileName)).includes(text),
  );
}

beforeEach(async () => {
  silenceRxdbLogs();
  sqlite = createSqliteTestStorage();
  backend = createFakeBackendServices(new URLSearchParams());
  session = await backend.auth.createSession('owner@example.com');
  device = await launchDevice({ ...backend, storage: sqlite.storage });
  project = await device.createProject('Patio');
});

afterEach(async () => {
  await closeDevices();
  sqlite.removeDirectory();
});

describe.each([/UPDATE/, /COMMIT/])('after a failed %s', (pattern) => {
  beforeEach(async () => {
    failNextStatement(pattern);
    await expect(device.resizeProject(project.id, 5000)).rejects.toThrow('disk I/O error');
  });

  test('the stored project is unchanged', async () => {
    await device.launch();
    expect(await device.summarizeProjects()).toEqual(['Patio 4000']);
  });

  test('a retry of the write succeeds', async () => {
    await device.resizeProject(project.id, 5000);
    await device.launch();
    expect(await device.summarizeProjects()).toEqual(['Patio 5000']);
  });
});

test.each([/OPEN/, /CREATE TABLE/, /SELECT/])(
  'a launch succeeds after a failed %s',
  async (pattern) => {
    failNextStatement(pattern);
    await expect(device.launch()).rejects.toThrow('disk I/O error');
    await device.launch();
    expect(await device.summarizeProjects()).toEqual(['Patio 4000']);
  },
);

describe.each([
  /OPEN/,
  /INSERT INTO "projects-0"/,
  /DROP TABLE IF EXISTS "projects-0"/,
  /DROP TABLE IF EXISTS "_rxdb_internal/,
])('after a failed %s interrupts guest linking, the next launch', (pattern) => {
  beforeEach(async () => {
    failNextStatement(pattern);
    await device.session.signIn(session);
    expect(device.state.hasStorageError).toBe(true);
    await device.launch();
  });

  test('lists the project once', async () => {
    expect(await device.summarizeProjects()).toEqual(['Patio 4000']);
  });

  test('leaves no project in the guest database', async () => {
    await device.session.signOut();
    expect(await device.listProjects()).toEqual([]);
  });
});

test('deleteAccount leaves the project name in no file', async () => {
  await device.signInAndSync(session);
  expect(findFilesWithText('Patio')).toEqual([`_trial_projects-${session.user.id}`]);
  await device.session.deleteAccount();
  expect(findFilesWithText('Patio')).toEqual([]);
});

test('the next launch completes an interrupted deleteAccount', async () => {
  await device.signInAndSync(session);
  failNextStatement(/DROP TABLE/);
  await device.session.deleteAccount();
  await device.launch();
  expect(findFilesWithText('Patio')).toEqual([]);
});

test('a pulled batch whose write failed is pulled again', async () => {
  await device.signInAndSync(session);
  const rows = Array.from({ length: 250 }, () => ({
    assumedRevisionId: null,
    document: { ...project, id: randomUUID(), _deleted: false },
  }));
  await backend.sync.pushProjects(session.token, rows);
  failNextStatement(/INSERT INTO "projects-0"/);
  await device.sync();
  expect(device.state.syncStatus).toBe('failed');
  await device.sync();
  expect(await device.listProjects()).toHaveLength(251);
});

test('an edit is pushed after the clock was set back between launches', async () => {
  await device.signInAndSync(session);
  await device.close();
  const file = new DatabaseSync(join(sqlite.directory, `_trial_projects-${session.user.id}`));
  const table = file
    .prepare("SELECT name FROM sqlite_master WHERE name LIKE 'rx-replication%'")
    .get();
  file
    .prepare(`UPDATE "${table?.name}" SET data = json_replace(data, '$.checkpointData.lwt', ?)`)
    .run(Date.now() + 3_600_000);
  file.close();

  device.isOnline = false;
  await device.launch();
  await device.session.requestSync();
  await device.createProject('Porch');
  await device.sync();
  const { documents } = await backend.sync.pullProjects(session.token, { batchSize: 100 });
  expect(documents.map((document) => document.name)).toEqual(['Patio', 'Porch']);
});

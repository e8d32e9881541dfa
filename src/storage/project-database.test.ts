import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { firstValueFrom } from 'rxjs';

import { openProjectDatabase, type ProjectDatabase } from './project-database';
import { createProjectRepository } from './project-repository';
import {
  createSqliteTestStorage,
  type SqliteTestStorage,
} from '../../test/fixtures/sqlite-test-storage';
import { silenceRxdbLogs } from '../../test/fixtures/storage-fixtures';

const FIXTURE_DIRECTORY = 'test/fixtures';
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
  name.startsWith('stored-project-v'),
);

let sqlite: SqliteTestStorage;
let database: ProjectDatabase;

beforeEach(() => {
  silenceRxdbLogs();
  sqlite = createSqliteTestStorage();
});

afterEach(async () => {
  await database.close();
  sqlite.removeDirectory();
});

// A different file name, such as after an RxDB upgrade, would hide every stored project.
test.each([
  [null, '_trial_projects-guest'],
  ['user-1', '_trial_projects-user-1'],
])('ownerId %s selects the file %s', async (ownerId, expected) => {
  database = await openProjectDatabase(sqlite.storage, ownerId);
  expect(readdirSync(sqlite.directory)).toEqual([expected]);
});

test('every schema version has a stored-project fixture', async () => {
  database = await openProjectDatabase(sqlite.storage, null);
  expect(fixtureNames).toHaveLength(database.collection.schema.version + 1);
});

test.each(fixtureNames)('the project in %s is readable', async (fixtureName) => {
  const file = new DatabaseSync(join(sqlite.directory, '_trial_projects-guest'));
  file.exec(readFileSync(join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  file.close();

  database = await openProjectDatabase(sqlite.storage, null);
  const { projects } = await firstValueFrom(
    createProjectRepository(database, randomUUID).projectList$,
  );
  expect(projects).toMatchObject([
    {
      name: 'Back garden deck',
      units: 'metric',
      design: {
        shape: 'l',
        vertices: [
          { x: 0, y: 0 },
          { x: 6600, y: 0 },
          { x: 6600, y: 2700 },
          { x: 4200, y: 2700 },
          { x: 4200, y: 4200 },
          { x: 0, y: 4200 },
        ],
        properties: { stairs: [{ edgeIndex: 4, widthMm: 1200, offsetMm: 1500 }] },
      },
      lastCheck: { status: 'warn', issueCount: 1 },
      planDetails: { address: '1 Example Street', lot: { rearSetbackMm: 9000 } },
    },
  ]);
});

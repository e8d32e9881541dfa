import { randomUUID } from 'node:crypto';

import { firstValueFrom } from 'rxjs';

import { openProjectDatabase, type ProjectDatabase } from './project-database';
import { createProjectRepository, type ProjectRepository } from './project-repository';
import {
  createSqliteTestStorage,
  type SqliteTestStorage,
} from '../../test/fixtures/sqlite-test-storage';
import { createStraightDesign, silenceRxdbLogs } from '../../test/fixtures/storage-fixtures';
import { projectSchema, type Project } from '../protocol/project-schema';

let sqlite: SqliteTestStorage;
let database: ProjectDatabase;
let repository: ProjectRepository;
let project: Project;

async function openRepository() {
  database = await openProjectDatabase(sqlite.storage, null);
  repository = createProjectRepository(database, randomUUID);
}

async function reopenRepository() {
  await database.close();
  await openRepository();
}

function createProject(name: string) {
  return repository.createProject({ name, units: 'imperial', design: createStraightDesign(4000) });
}

async function listProjects() {
  return (await firstValueFrom(repository.projectList$)).projects;
}

/** Writes a revision of `project` as replication does, past the repository. */
async function writePulledRevision(changes: object) {
  const document = await database.collection.findOne(project.id).exec(true);
  await document.patch({ ...changes, revisionId: randomUUID() });
}

beforeEach(async () => {
  silenceRxdbLogs();
  sqlite = createSqliteTestStorage();
  await openRepository();
  project = await createProject('Patio');
});

afterEach(async () => {
  await database.close();
  sqlite.removeDirectory();
  jest.restoreAllMocks();
});

describe('createProject', () => {
  test('stores a project that survives reopening the database', async () => {
    await reopenRepository();
    expect(await listProjects()).toEqual([project]);
  });

  test('trims the name', async () => {
    expect((await createProject('  Lake house ')).name).toBe('Lake house');
  });

  test('stores SQL syntax in the name as text', async () => {
    const { id } = await createProject(`'); DROP TABLE "projects-0"; -- ?`);
    await reopenRepository();
    const stored = await firstValueFrom(repository.observeProject(id));
    expect(stored?.name).toBe(`'); DROP TABLE "projects-0"; -- ?`);
  });

  test('rejects an empty name', async () => {
    await expect(createProject(' ')).rejects.toThrow('Give your deck a name');
  });
});

describe('updateProject', () => {
  test('stores the changes under a new revisionId', async () => {
    await repository.updateProject(project, { units: 'metric' });
    await reopenRepository();
    const [stored] = await listProjects();
    expect(stored).toMatchObject({ id: project.id, name: 'Patio', units: 'metric' });
    expect(stored.revisionId).not.toBe(project.revisionId);
  });

  test('returns the object that observeProject emits', async () => {
    const updated = await repository.updateProject(project, { name: 'Porch' });
    expect(await firstValueFrom(repository.observeProject(project.id))).toBe(updated);
  });

  test('rejects an invalid design and keeps the stored project', async () => {
    const design = { ...project.design, vertices: [] };
    await expect(repository.updateProject(project, { design })).rejects.toThrow('valid outline');
    expect(await listProjects()).toEqual([project]);
  });

  test('applies concurrent local edits of one base in order, without a copy', async () => {
    const names = ['First', 'Second', 'Third'];
    await Promise.all(names.map((name) => repository.updateProject(project, { name })));
    expect(await listProjects()).toMatchObject([{ name: 'Third' }]);
  });

  test('merges a pulled edit of another field', async () => {
    await writePulledRevision({ name: 'Porch' });
    await repository.updateProject(project, { design: createStraightDesign(5000) });
    expect(await listProjects()).toMatchObject([
      { name: 'Porch', design: createStraightDesign(5000) },
    ]);
  });

  test('keeps a pulled edit of the same field as a conflict copy', async () => {
    await writePulledRevision({ design: createStraightDesign(6000) });
    await repository.updateProject(project, { design: createStraightDesign(5000) });
    expect(await listProjects()).toMatchObject([
      { id: project.id, design: createStraightDesign(5000), isConflictCopy: false },
      { design: createStraightDesign(6000), isConflictCopy: true },
    ]);
  });

  test('detects a pulled edit that a later local revision already contains', async () => {
    await writePulledRevision({ design: createStraightDesign(6000) });
    await repository.updateProject(project, { name: 'Porch' });
    await repository.updateProject(project, { design: createStraightDesign(5000) });
    expect(await listProjects()).toMatchObject([
      { design: createStraightDesign(5000) },
      { design: createStraightDesign(6000) },
    ]);
  });

  test('keeps an edit that is pulled between its read and its write', async () => {
    await Promise.all([
      writePulledRevision({ name: 'Remote' }),
      repository.updateProject(project, { name: 'Local' }),
    ]);
    expect(await listProjects()).toMatchObject([{ name: 'Local' }, { name: 'Remote' }]);
  });

  test('restores a project after a pulled deletion', async () => {
    await writePulledRevision({ _deleted: true, deletedAt: '2027-01-01T00:00:00.000Z' });
    await repository.updateProject(project, { design: createStraightDesign(5000) });
    expect(await listProjects()).toMatchObject([
      { id: project.id, design: createStraightDesign(5000), deletedAt: null },
    ]);
  });

  test.each([
    [{ name: 'Porch' }, false],
    [{ units: 'metric' as const }, true],
  ])('with changes %j sets isConflictCopy of a copy to %s', async (changes, expected) => {
    await writePulledRevision({ isConflictCopy: true });
    const [copy] = await listProjects();
    expect((await repository.updateProject(copy, changes)).isConflictCopy).toBe(expected);
  });
});

describe('duplicateProject', () => {
  test('stores the design as a second project', async () => {
    await repository.duplicateProject(project.id);
    expect(await listProjects()).toMatchObject([
      { name: 'Patio copy', design: project.design },
      { name: 'Patio' },
    ]);
  });

  test('truncates a long name without splitting a surrogate pair', async () => {
    const { id } = await createProject(`${'a'.repeat(54)}🌲bcd`);
    expect((await repository.duplicateProject(id)).name).toBe(`${'a'.repeat(54)} copy`);
  });
});

describe('deleteProject', () => {
  test('makes observeProject emit null', async () => {
    await repository.deleteProject(project.id);
    expect(await firstValueFrom(repository.observeProject(project.id))).toBeNull();
  });

  test('leaves a tombstone with deletedAt and a new revisionId', async () => {
    await repository.deleteProject(project.id);
    const [row] = await database.collection.storageInstance.findDocumentsById([project.id], true);
    expect(row).toMatchObject({ _deleted: true, deletedAt: expect.any(String) });
    expect(row.revisionId).not.toBe(project.revisionId);
  });

  test('is idempotent', async () => {
    await Promise.all([repository.deleteProject(project.id), repository.deleteProject(project.id)]);
    expect(await listProjects()).toEqual([]);
  });
});

describe('projectList$', () => {
  test('orders projects by updatedAt, descending', async () => {
    await createProject('Second');
    await createProject('Third');
    await repository.updateProject(project, { units: 'metric' });
    expect((await listProjects()).map(({ name }) => name)).toEqual(['Patio', 'Third', 'Second']);
  });

  test('keeps the object identity of an unchanged project', async () => {
    await createProject('Second');
    expect((await listProjects())[1]).toBe(project);
  });

  test('validates only the changed project', async () => {
    const safeParse = jest.spyOn(projectSchema, 'safeParse');
    await createProject('Second');
    await listProjects();
    expect(safeParse).toHaveBeenCalledTimes(1);
  });

  test('counts an unreadable project and lists the others after reopening', async () => {
    await writePulledRevision({ design: { shape: 'spiral' } });
    const readable = await createProject('Second');
    await reopenRepository();
    expect(await firstValueFrom(repository.projectList$)).toEqual({
      projects: [readable],
      unreadableCount: 1,
    });
  });
});

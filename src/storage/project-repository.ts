import { Mutex } from 'async-mutex';
import { RxError, type RxDocument } from 'rxdb';
import { distinctUntilChanged, map, shareReplay, type Observable } from 'rxjs';

import { mergeProjects } from './merge-projects';
import type { ProjectDatabase } from './project-database';
import type { ProjectContent } from './revision-log';
import { EMPTY_PLAN_DETAILS } from '../protocol/plan-details-schema';
import { MAX_PROJECT_NAME_LENGTH, projectSchema, type Project } from '../protocol/project-schema';

export type ProjectChanges = Partial<
  Pick<Project, 'name' | 'units' | 'design' | 'lastCheck' | 'planDetails'>
>;

export type ProjectList = {
  /** Newest first. An unchanged project keeps its object identity. */
  projects: Project[];
  /** Stored documents that fail projectSchema. They stay in the database. */
  unreadableCount: number;
};

/** Writes run in call order, and reject when validation or the storage fails. */
export type ProjectRepository = {
  projectList$: Observable<ProjectList>;
  /** Emits null for a missing, deleted or unreadable project. */
  observeProject: (id: string) => Observable<Project | null>;
  createProject: (fields: Pick<Project, 'name' | 'units' | 'design'>) => Promise<Project>;
  /**
   * Stores `changes` under base.id, where `base` is the version that the user edited. An edit
   * pulled since `base` is merged or kept as a conflict copy; a pulled deletion is undone.
   */
  updateProject: (base: Project, changes: ProjectChanges) => Promise<Project>;
  duplicateProject: (id: string) => Promise<Project>;
  deleteProject: (id: string) => Promise<void>;
};

const MAX_WRITE_ATTEMPTS = 5;
const COPY_SUFFIX = ' copy';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function createCopyName(name: string): string {
  const prefix = name.slice(0, MAX_PROJECT_NAME_LENGTH - COPY_SUFFIX.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + COPY_SUFFIX;
}

function applyChanges(project: Project, changes: ProjectChanges): Project {
  const isConflictCopy = project.isConflictCopy && changes.name === undefined;
  return { ...project, ...changes, isConflictCopy };
}

/** Repeats `write` when replication changed its document between the read and the write. */
async function retryOnWriteConflict<Result>(
  write: () => Promise<Result>,
  attemptCount = 1,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const isConflict = error instanceof RxError && error.code === 'CONFLICT';
    if (!isConflict || attemptCount === MAX_WRITE_ATTEMPTS) throw error;
    return retryOnWriteConflict(write, attemptCount + 1);
  }
}

export function createProjectRepository(
  database: ProjectDatabase,
  createUuid: () => string,
): ProjectRepository {
  const { collection, revisions } = database;
  const writeMutex = new Mutex();
  const parseCache = new Map<string, { revisionId: string; project: Project | null }>();

  function parseDocument(document: RxDocument<Project>): Project | null {
    const data = document.toJSON(true);
    const cached = parseCache.get(data.id);
    if (cached && cached.revisionId === data.revisionId) return cached.project;

    const project = projectSchema.safeParse(data).data ?? null;
    parseCache.set(data.id, { revisionId: data.revisionId, project });
    return project;
  }

  function requireProject(document: RxDocument<Project>): Project {
    const project = parseDocument(document);
    if (!project) throw new Error(`project ${document.id} does not match projectSchema`);
    return project;
  }

  function createProjectList(documents: RxDocument<Project>[]): ProjectList {
    const projects = documents.map(parseDocument).filter((project) => project !== null);
    // ISO timestamps sort as strings, which is much faster than localeCompare on Hermes.
    projects.sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt));
    return { projects, unreadableCount: documents.length - projects.length };
  }

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return writeMutex.runExclusive(() => retryOnWriteConflict(write));
  }

  async function insertProject(content: ProjectContent): Promise<Project> {
    return requireProject(await collection.insert(revisions.createRevision(content, null)));
  }

  async function mergeChanges(
    stored: Project,
    base: Project,
    changes: ProjectChanges,
  ): Promise<Project> {
    if (revisions.isLocalDescendant(stored.revisionId, base.revisionId)) {
      return applyChanges(stored, changes);
    }
    const later = applyChanges(base, changes);
    const { merged, hasConflict } = mergeProjects({ base, earlier: stored, later });
    if (hasConflict) await database.insertConflictCopy(stored);
    return merged;
  }

  return {
    projectList$: collection
      .find()
      .$.pipe(map(createProjectList), shareReplay({ bufferSize: 1, refCount: true })),

    observeProject: (id) =>
      collection.findOne(id).$.pipe(
        map((document) => document && parseDocument(document)),
        distinctUntilChanged(),
      ),

    createProject: (fields) =>
      enqueueWrite(() =>
        insertProject({
          ...fields,
          id: createUuid(),
          lastCheck: null,
          planDetails: EMPTY_PLAN_DETAILS,
          isConflictCopy: false,
          deletedAt: null,
        }),
      ),

    updateProject: (base, changes) =>
      enqueueWrite(async () => {
        const document = await collection.findOne(base.id).exec();
        if (!document) return insertProject(applyChanges(base, changes));

        const stored = requireProject(document);
        const merged = await mergeChanges(stored, base, changes);
        const revision = revisions.createRevision(merged, stored.revisionId);
        return requireProject(await document.patch(revision));
      }),

    duplicateProject: (id) =>
      enqueueWrite(async () => {
        const source = requireProject(await collection.findOne(id).exec(true));
        const name = createCopyName(source.name);
        return insertProject({ ...source, id: createUuid(), name, isConflictCopy: false });
      }),

    deleteProject: (id) =>
      enqueueWrite(async () => {
        const document = await collection.findOne(id).exec();
        if (!document) return;

        const stored = requireProject(document);
        const deletedAt = new Date().toISOString();
        const revision = revisions.createRevision({ ...stored, deletedAt }, stored.revisionId);
        // One write sets both deletedAt and RxDB's flag; remove() would keep the old revisionId.
        const tombstone = { ...revision, _deleted: true };
        await document.patch(tombstone);
      }),
  };
}

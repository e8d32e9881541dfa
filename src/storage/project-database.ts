import { createRxDatabase, type RxCollection, type RxJsonSchema } from 'rxdb';

import { createConflictHandler } from './conflict-handler';
import { createRevisionLog, type RevisionLog } from './revision-log';
import type { Project } from '../protocol/project-schema';
import type { StorageService } from '../services/storage-service';

const UUID_LENGTH = 36;

/** Any edit needs a new version and a migration strategy. projectSchema does the validation. */
const COLLECTION_SCHEMA: RxJsonSchema<Project> = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  required: ['id'],
  properties: {
    id: { type: 'string', maxLength: UUID_LENGTH },
    ownerId: { type: ['string', 'null'] },
    revisionId: { type: 'string' },
    name: { type: 'string' },
    units: { type: 'string' },
    design: { type: 'object' },
    lastCheck: { type: ['object', 'null'] },
    planDetails: { type: 'object' },
    isConflictCopy: { type: 'boolean' },
    updatedAt: { type: 'string' },
    deletedAt: { type: ['string', 'null'] },
  },
};

export type ProjectDatabase = {
  ownerId: string | null;
  collection: RxCollection<Project>;
  revisions: RevisionLog;
  /** Stores `version` as a new project. Repeated calls, on any device, yield a single copy. */
  insertConflictCopy: (version: Project) => Promise<void>;
  close: () => Promise<unknown>;
  /** Closes the database and erases its projects and replication state. */
  remove: () => Promise<unknown>;
};

/** Formats a hexadecimal digest as a version 8 UUID (RFC 9562). */
function formatDigestAsUuid(digest: string): string {
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

/**
 * Opens the database of the account `ownerId`, or the guest's for null. Replication uploads every
 * document of a collection, so accounts never share one.
 */
export async function openProjectDatabase(
  storage: StorageService,
  ownerId: string | null,
): Promise<ProjectDatabase> {
  const revisions = createRevisionLog(ownerId, storage.createUuid);
  const database = await createRxDatabase<{ projects: RxCollection<Project> }>({
    name: `projects-${ownerId ?? 'guest'}`,
    storage: storage.rxStorage,
    multiInstance: false,
    closeDuplicates: true,
    // RxDB passes binary input only for attachments, which this schema lacks.
    hashFunction: (input) => storage.hashText(String(input)),
  });

  async function insertConflictCopy(version: Project): Promise<void> {
    const id = formatDigestAsUuid(await storage.hashText(`${version.id}/${version.revisionId}`));
    const copy: Project = { ...version, id, revisionId: id, isConflictCopy: true };
    await database.projects.insertIfNotExists(copy);
  }

  const conflictHandler = createConflictHandler(revisions, insertConflictCopy);
  try {
    await database.addCollections({ projects: { schema: COLLECTION_SCHEMA, conflictHandler } });
  } catch (error) {
    // close() rejects with the same cause when the file could not be opened.
    await Promise.allSettled([database.close()]);
    throw error;
  }

  return {
    ownerId,
    collection: database.projects,
    revisions,
    insertConflictCopy,
    close: () => database.close(),
    remove: () => database.remove(),
  };
}

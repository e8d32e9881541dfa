import { openProjectDatabase, type ProjectDatabase } from './project-database';
import type { Project } from '../protocol/project-schema';
import type { StorageService } from '../services/storage-service';

/** Inserts, without validation, each project whose id is neither stored nor deleted. */
export async function insertMissingProjects(
  { collection }: ProjectDatabase,
  projects: Project[],
): Promise<void> {
  if (projects.length === 0) return;

  const ids = projects.map((project) => project.id);
  const storedDocuments = await collection.storageInstance.findDocumentsById(ids, true);
  const storedIds = new Set(storedDocuments.map((document) => document.id));
  const result = await collection.bulkInsert(projects.filter(({ id }) => !storedIds.has(id)));
  if (result.error.length > 0) {
    throw new Error(`bulkInsert failed for ${result.error.length} of ${projects.length} projects`);
  }
}

/**
 * Moves every guest project, readable or not, into `accountDatabase`. The originals are erased
 * last, so a second call completes an interrupted one.
 */
export async function linkGuestProjects(
  storage: StorageService,
  accountDatabase: ProjectDatabase,
): Promise<void> {
  const guestDatabase = await openProjectDatabase(storage, null);
  try {
    const documents = await guestDatabase.collection.find().exec();
    if (documents.length === 0) return;

    const { ownerId } = accountDatabase;
    const projects = documents.map((document) => ({ ...document.toMutableJSON(), ownerId }));
    await insertMissingProjects(accountDatabase, projects);
    await guestDatabase.remove();
  } finally {
    await guestDatabase.close();
  }
}

import type { Project } from '../src/protocol/project-schema';
import type { AccountServices } from '../src/services/account-services';
import { insertMissingProjects } from '../src/storage/link-guest-projects';
import { openProjectDatabase } from '../src/storage/project-database';

/** Inserts the missing `projects` into the guest's database. Call it before Root mounts. */
export async function seedProjects(
  services: Pick<AccountServices, 'storage'>,
  projects: Project[],
): Promise<void> {
  if (projects.length === 0) return;

  const database = await openProjectDatabase(services.storage, null);
  await insertMissingProjects(database, projects);
  await database.close();
}

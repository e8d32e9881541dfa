import { Migrator, type Migration } from 'kysely/migration';

import { createTables } from './0001-create-tables';
import type { Database } from '../database';

/** Applied in key order. Never edit or rename a released migration. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-create-tables': { up: createTables },
};

/** Applies the pending migrations in one transaction. An advisory lock serializes instances. */
export async function migrateDatabase({ kysely }: Database): Promise<void> {
  const migrator = new Migrator({
    db: kysely,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('cannot migrate the database at DATABASE_URL', { cause: error });
}

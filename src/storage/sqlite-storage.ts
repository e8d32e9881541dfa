import type { RxStorage } from 'rxdb';
import {
  DATABASE_STATE_BY_NAME,
  getRxStorageSQLite,
  type SQLiteBasics,
} from 'rxdb/plugins/storage-sqlite';

/** RxDB's SQLite storage on `driver`, made to recover from a failed open and a failed commit. */
export function createSqliteStorage<Connection>(
  driver: SQLiteBasics<Connection>,
): RxStorage<unknown, unknown> {
  const sqliteBasics: SQLiteBasics<Connection> = {
    ...driver,

    async open(name) {
      try {
        const connection = await driver.open(name);
        // Overwrites erased rows, so that a deleted account leaves no design in the file.
        await driver.setPragma(connection, 'secure_delete', 'ON');
        return connection;
      } catch (error) {
        // RxDB caches the rejected promise, which would fail every retry.
        DATABASE_STATE_BY_NAME.delete(name);
        throw error;
      }
    },

    async run(connection, statement) {
      try {
        await driver.run(connection, statement);
      } catch (error) {
        // If the transaction stays open, RxDB retries the next BEGIN without limit.
        // ROLLBACK itself fails when SQLite has already rolled back.
        if (statement.query === 'COMMIT;') {
          await Promise.allSettled([driver.run(connection, { ...statement, query: 'ROLLBACK;' })]);
        }
        throw error;
      }
    },
  };
  return getRxStorageSQLite({ sqliteBasics });
}

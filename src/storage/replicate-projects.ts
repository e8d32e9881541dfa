import type { RxReplicationWriteToMasterRow } from 'rxdb';
import { replicateRxCollection } from 'rxdb/plugins/replication';
import { firstValueFrom, merge, mergeMap, Subject, throwError } from 'rxjs';

import type { ProjectDatabase } from './project-database';
import { projectSchema, type Project } from '../protocol/project-schema';
import { SYNC_BATCH_SIZE, type Checkpoint, type PushRow } from '../protocol/sync-schema';
import type { SyncService } from '../services/sync-service';

/** RxDB stores the checkpoints under this name. A new name uploads every project again. */
const REPLICATION_IDENTIFIER = 'account-sync';

/** A failed request cancels the replication, so RxDB's own retry never runs. */
const RETRY_DELAY_MS = 1000;

/** Omits unreadable projects: the server refuses a whole batch for one invalid row. */
function createPushRows(rows: RxReplicationWriteToMasterRow<Project>[]): PushRow[] {
  return rows
    .filter((row) => projectSchema.safeParse(row.newDocumentState).success)
    .map((row) => ({
      assumedRevisionId: row.assumedMasterState?.revisionId ?? null,
      document: row.newDocumentState,
    }));
}

/**
 * Pushes and pulls until `database` equals the server. Rejects at the first failure, or when the
 * database closes; the next call resumes from the stored checkpoints.
 */
export async function replicateProjects(
  database: ProjectDatabase,
  sync: SyncService,
  token: string,
): Promise<void> {
  // replication.error$ emits only a serialized copy of a request's BackendError.
  const requestError$ = new Subject<unknown>();

  function reportRequestError(error: unknown): never {
    requestError$.next(error);
    throw error;
  }

  const replication = replicateRxCollection<Project, Checkpoint>({
    collection: database.collection,
    replicationIdentifier: REPLICATION_IDENTIFIER,
    retryTime: RETRY_DELAY_MS,
    toggleOnDocumentVisible: false,
    pull: {
      batchSize: SYNC_BATCH_SIZE,
      handler: (checkpoint, batchSize) =>
        sync.pullProjects(token, { checkpoint, batchSize }).catch(reportRequestError),
    },
    push: {
      batchSize: SYNC_BATCH_SIZE,
      handler: (rows) =>
        sync
          .pushProjects(token, createPushRows(rows))
          .then((response) => response.conflicts, reportRequestError),
    },
  });

  const failure$ = merge(requestError$, replication.error$).pipe(
    mergeMap((error) => throwError(() => error)),
  );
  try {
    await firstValueFrom(merge(failure$, replication.awaitInSync('reject')));
  } finally {
    await replication.cancel();
  }
}

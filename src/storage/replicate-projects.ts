import {
  getLastCheckpointDoc,
  setCheckpoint,
  type RxReplicationWriteToMasterRow,
  type RxStorageDefaultCheckpoint,
} from 'rxdb';
import { replicateRxCollection, type RxReplicationState } from 'rxdb/plugins/replication';
import { firstValueFrom, merge, mergeMap, Subject, throwError } from 'rxjs';

import type { ProjectDatabase } from './project-database';
import { projectSchema, type Project } from '../protocol/project-schema';
import { SYNC_BATCH_SIZE, type Checkpoint, type PushRow } from '../protocol/sync-schema';
import { BackendError } from '../services/backend-error';
import type { SyncService } from '../services/sync-service';

/** RxDB stores the checkpoints under this name. A new name uploads every project again. */
const REPLICATION_IDENTIFIER = 'account-sync';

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
 * RxDB pushes the documents whose write time (lwt) is after its push checkpoint. When the device's
 * clock has been set back, that checkpoint is in the future and would skip every new edit.
 */
async function resetFutureCheckpoint(
  replication: RxReplicationState<Project, Checkpoint>,
): Promise<void> {
  const state = replication.internalReplicationState;
  if (!state || replication.isStopped()) return;

  const checkpoint = await getLastCheckpointDoc<Project, RxStorageDefaultCheckpoint>(state, 'up');
  if (checkpoint && checkpoint.lwt > Date.now()) {
    await setCheckpoint(state, 'up', { id: '', lwt: 0 });
  }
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
  } catch (error) {
    // After a storage failure, the next pulled batch would move the checkpoint past the failed one.
    if (!(error instanceof BackendError)) await replication.cancel();
    throw error;
  } finally {
    await resetFutureCheckpoint(replication).finally(() => replication.cancel());
  }
}

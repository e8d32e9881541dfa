import { filter, merge, type Observable } from 'rxjs';

import { loadToken } from './stored-session';
import { startSyncScheduler, type SyncScheduler, type SyncStatus } from './sync-scheduler';
import type { AccountServices } from '../services/account-services';
import { linkGuestProjects } from '../storage/link-guest-projects';
import { openProjectDatabase } from '../storage/project-database';
import { createProjectRepository, type ProjectRepository } from '../storage/project-repository';
import { replicateProjects } from '../storage/replicate-projects';

type SyncOptions = {
  profileEdit$: Observable<unknown>;
  syncProfile: (token: string) => Promise<void>;
  onStatusChange: (status: SyncStatus) => void;
};

/** The database of one account or of the guest, bound to the only token that may replicate it. */
export type Workspace = {
  repository: ProjectRepository;
  /** Null for the guest, and for an account restored from a backup, which omits the token. */
  token: string | null;
  initialSyncStatus: SyncStatus;
  startSync: (options: SyncOptions) => void;
  requestSync: () => Promise<void>;
  close: () => Promise<void>;
};

/** Opens the workspace of `userId` and moves the guest's projects into it, without the network. */
export async function openWorkspace(
  services: AccountServices,
  userId: string | null,
): Promise<Workspace> {
  const { storage, secureStorage, sync, network } = services;
  const token = await loadToken(secureStorage, userId);
  const database = await openProjectDatabase(storage, userId);
  try {
    if (userId !== null) await linkGuestProjects(storage, database);
  } catch (error) {
    await database.close();
    throw error;
  }

  const projectEdit$ = database.collection.$.pipe(
    filter((event) => database.revisions.isLocalRevision(event.documentData.revisionId)),
  );
  let scheduler: SyncScheduler | undefined;
  const reconnectSubscription = network.reconnect$.subscribe(() => scheduler?.requestSync());
  const statusWithoutToken = userId === null ? 'off' : 'expired';

  return {
    repository: createProjectRepository(database, storage.createUuid),
    token,
    initialSyncStatus: token === null ? statusWithoutToken : 'syncing',

    startSync({ profileEdit$, syncProfile, onStatusChange }) {
      if (token === null) return;
      scheduler = startSyncScheduler({
        localEdit$: merge(projectEdit$, profileEdit$),
        onStatusChange,
        async runSync() {
          await replicateProjects(database, sync, token);
          await syncProfile(token);
        },
      });
    },

    requestSync: async () => scheduler?.requestSync(),

    async close() {
      reconnectSubscription.unsubscribe();
      scheduler?.stopSync();
      await database.close();
    },
  };
}

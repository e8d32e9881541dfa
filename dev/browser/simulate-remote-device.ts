import { concatMap, EMPTY, first, interval, share, type Observable } from 'rxjs';

import { updateProperties } from '../../src/engine/design/update-properties';
import { SYNC_BATCH_SIZE, type SyncDocument } from '../../src/protocol/sync-schema';
import type { FakeBackendServices } from '../fake-backend-services';
import { SEEDED_EMAIL } from '../seed-session';

const POLL_INTERVAL_MS = 1500;

type RemoteAction = {
  isTarget: (document: SyncDocument) => boolean;
  createChanges: (document: SyncDocument) => Partial<SyncDocument>;
};

function isOpenProject(document: SyncDocument): boolean {
  return location.pathname.includes(document.id);
}

const REMOTE_ACTIONS: Record<string, RemoteAction | undefined> = {
  edit: {
    isTarget: isOpenProject,
    createChanges: ({ design }) => ({
      design: updateProperties(design, { railing: !design.properties.railing }),
    }),
  },
  delete: {
    isTarget: isOpenProject,
    createChanges: () => ({ _deleted: true, deletedAt: new Date().toISOString() }),
  },
  conflict: {
    isTarget: (document) => !document._deleted,
    createChanges: () => ({ id: crypto.randomUUID(), isConflictCopy: true }),
  },
};

/** Acts once as a second device of the seeded account, and then emits. */
export function simulateRemoteDevice(
  { auth, sync }: FakeBackendServices,
  actionName: string | null,
): Observable<unknown> {
  const action = REMOTE_ACTIONS[actionName ?? ''];
  if (!action) return EMPTY;

  async function pushChanges({ isTarget, createChanges }: RemoteAction): Promise<boolean> {
    const { token } = await auth.createSession(SEEDED_EMAIL);
    const { documents } = await sync.pullProjects(token, { batchSize: SYNC_BATCH_SIZE });
    const target = documents.find(isTarget);
    if (!target) return false;

    const document = { ...target, ...createChanges(target), revisionId: crypto.randomUUID() };
    await sync.pushProjects(token, [{ assumedRevisionId: target.revisionId, document }]);
    return true;
  }

  return interval(POLL_INTERVAL_MS).pipe(
    concatMap(() => pushChanges(action)),
    first(Boolean),
    share({ resetOnComplete: false }),
  );
}

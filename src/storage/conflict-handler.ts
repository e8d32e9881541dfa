import type { RxConflictHandler } from 'rxdb';

import { hasAuthoredChange, hasSameContent, mergeProjects } from './merge-projects';
import type { RevisionLog } from './revision-log';
import type { Project } from '../protocol/project-schema';

/** Replaces RxDB's default handler, which discards the local edit. */
export function createConflictHandler(
  revisions: RevisionLog,
  insertConflictCopy: (version: Project) => Promise<void>,
): RxConflictHandler<Project> {
  return {
    isEqual: (first, second) => first.revisionId === second.revisionId,

    async resolve({ assumedMasterState: base, realMasterState: remote, newDocumentState: local }) {
      // The server stored an earlier push whose response was lost, so local descends from remote.
      if (revisions.isLocalRevision(remote.revisionId)) return local;

      if (remote._deleted) {
        return !local._deleted && hasAuthoredChange(base, local) ? local : remote;
      }
      if (local._deleted) return hasAuthoredChange(base, remote) ? remote : local;

      const [earlier, later] =
        local.updatedAt < remote.updatedAt ? [local, remote] : [remote, local];
      const { merged, hasConflict } = mergeProjects({ base, earlier, later });
      if (hasConflict) await insertConflictCopy(earlier);

      const equalVersion = [remote, local].find((version) => hasSameContent(version, merged));
      return (
        equalVersion ?? { ...revisions.createRevision(merged, remote.revisionId), _deleted: false }
      );
    },
  };
}

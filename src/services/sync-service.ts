import type { PullRequest, PullResponse, PushResponse, PushRow } from '../protocol/sync-schema';

/** Every method rejects with a BackendError. */
export type SyncService = {
  pullProjects: (token: string, request: PullRequest) => Promise<PullResponse>;
  pushProjects: (token: string, rows: PushRow[]) => Promise<PushResponse>;
};

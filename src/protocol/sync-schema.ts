import { z } from 'zod';

import { createDeepStrictSchema } from './deep-strict-schema';
import { projectSchema } from './project-schema';

/** Both take a POST with a bearer token. An incompatible projectSchema needs a new path version. */
export const SYNC_PATHS = { pull: '/sync/v1/pull', push: '/sync/v1/push' } as const;

/** The maximum number of documents in one pull or push. */
export const SYNC_BATCH_SIZE = 100;

/**
 * A project with RxDB's deletion flag. The server sets ownerId to the session's user, and keeps
 * deletedAt non-null exactly when _deleted is true.
 */
const syncDocumentSchema = projectSchema.extend({ _deleted: z.boolean() });

/** An object, because RxDB merges checkpoints with Object.assign. */
const checkpointSchema = z.object({ sequence: z.int().min(0) });

export const pullRequestSchema = z.object({
  /** Absent on the first pull. */
  checkpoint: checkpointSchema.nullish(),
  batchSize: z.int().min(1).max(SYNC_BATCH_SIZE),
});

export const pullResponseSchema = z.object({
  documents: z.array(syncDocumentSchema),
  checkpoint: checkpointSchema,
});

const pushRowSchema = z.object({
  /** The revisionId of RxDB's assumedMasterState, or null for a document that was never synced. */
  assumedRevisionId: z.uuid().nullable(),
  /** Strict, because a server that dropped the field of a newer app would lose data. */
  document: createDeepStrictSchema(syncDocumentSchema),
});

export const pushRequestSchema = z.object({ rows: z.array(pushRowSchema).max(SYNC_BATCH_SIZE) });

export const pushResponseSchema = z.object({
  /** The stored document of each row that was not written. */
  conflicts: z.array(syncDocumentSchema),
});

export type SyncDocument = z.infer<typeof syncDocumentSchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushRow = z.infer<typeof pushRowSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;

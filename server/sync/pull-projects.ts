import type { Kysely } from 'kysely';

import type { PullRequest, PullResponse } from '../../src/protocol/sync-schema';
import type { Tables } from '../tables';

/** Returns the projects of `ownerId` written after `checkpoint`, deleted ones included. */
export async function pullProjects(
  kysely: Kysely<Tables>,
  ownerId: string,
  { checkpoint, batchSize }: PullRequest,
): Promise<PullResponse> {
  const startSequence = checkpoint?.sequence ?? 0;
  const rows = await kysely
    .selectFrom('projects')
    .select(['sequence', 'document'])
    .where('ownerId', '=', ownerId)
    .where('sequence', '>', String(startSequence))
    .orderBy('sequence')
    .limit(batchSize)
    .execute();

  return {
    documents: rows.map((row) => row.document),
    checkpoint: { sequence: Number(rows.at(-1)?.sequence ?? startSequence) },
  };
}

import type { Transaction } from 'kysely';

import type { PushResponse, PushRow, SyncDocument } from '../../src/protocol/sync-schema';
import { createDeletedUserError } from '../auth/users';
import type { ServerContext } from '../server-context';
import type { Tables } from '../tables';

/**
 * Returns the user's last sequence, and locks it until the transaction ends. One user's writes
 * therefore commit in sequence order, and a pull cannot advance past an uncommitted write.
 */
async function lockSequence(transaction: Transaction<Tables>, ownerId: string): Promise<number> {
  const { lastSequence } = await transaction
    .selectFrom('users')
    .select('lastSequence')
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createDeletedUserError());
  return Number(lastSequence);
}

async function findDocuments(
  transaction: Transaction<Tables>,
  ownerId: string,
  projectIds: string[],
): Promise<SyncDocument[]> {
  const rows = await transaction
    .selectFrom('projects')
    .select('document')
    .where('ownerId', '=', ownerId)
    .where('id', 'in', projectIds)
    .execute();
  return rows.map((row) => row.document);
}

/** Splits `rows` into the documents to write, one per id, and the stored documents in conflict. */
function partitionRows(
  rows: PushRow[],
  storedDocuments: SyncDocument[],
): { writes: SyncDocument[]; conflicts: SyncDocument[] } {
  const storedById = new Map(storedDocuments.map((document) => [document.id, document]));
  const writesById = new Map<string, SyncDocument>();
  const conflicts: SyncDocument[] = [];

  for (const { assumedRevisionId, document } of rows) {
    const current = writesById.get(document.id) ?? storedById.get(document.id);
    // A client that did not receive the response pushes a stored revision again.
    const isRetry = current?.revisionId === document.revisionId;
    if (!current || current.revisionId === assumedRevisionId) writesById.set(document.id, document);
    else if (!isRetry) conflicts.push(current);
  }
  return { writes: [...writesById.values()], conflicts };
}

function applyServerFields(document: SyncDocument, ownerId: string, now: Date): SyncDocument {
  const deletedAt = document._deleted ? (document.deletedAt ?? now.toISOString()) : null;
  return { ...document, ownerId, deletedAt };
}

async function writeDocuments(
  transaction: Transaction<Tables>,
  ownerId: string,
  documents: SyncDocument[],
  lastSequence: number,
): Promise<void> {
  if (documents.length === 0) return;

  const rows = documents.map((document, index) => ({
    ownerId,
    id: document.id,
    sequence: lastSequence + index + 1,
    document: JSON.stringify(document),
  }));
  await transaction
    .insertInto('projects')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'id']).doUpdateSet(({ ref }) => ({
        sequence: ref('excluded.sequence'),
        document: ref('excluded.document'),
      })),
    )
    .execute();
  await transaction
    .updateTable('users')
    .set({ lastSequence: lastSequence + documents.length })
    .where('id', '=', ownerId)
    .execute();
}

/** Writes the rows that are new or whose assumedRevisionId is current, in one transaction. */
export async function pushProjects(
  { kysely, clock }: ServerContext,
  ownerId: string,
  rows: PushRow[],
): Promise<PushResponse> {
  if (rows.length === 0) return { conflicts: [] };

  const projectIds = rows.map((row) => row.document.id);
  return kysely.transaction().execute(async (transaction) => {
    const lastSequence = await lockSequence(transaction, ownerId);
    const storedDocuments = await findDocuments(transaction, ownerId, projectIds);
    const { writes, conflicts } = partitionRows(rows, storedDocuments);
    const documents = writes.map((write) => applyServerFields(write, ownerId, clock.getNow()));
    await writeDocuments(transaction, ownerId, documents, lastSequence);
    return { conflicts };
  });
}

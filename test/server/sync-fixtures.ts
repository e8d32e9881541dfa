import { randomUUID } from 'node:crypto';

import { createTemplateDesign } from '../../src/engine/design/templates';
import type { PushRow, SyncDocument } from '../../src/protocol/sync-schema';
import { createTestProject } from '../fixtures/test-project';

const DESIGN = createTemplateDesign({ shape: 'l', attachment: 'house' });

/** Returns the push row of a project that was never synced. */
export function createInsertRow(overrides: Partial<SyncDocument> = {}): PushRow {
  const document = { ...createTestProject({ design: DESIGN }), _deleted: false, ...overrides };
  return { assumedRevisionId: null, document };
}

/** Returns the push row that replaces `document` with a new revision. */
export function createUpdateRow(document: SyncDocument, changes: Partial<SyncDocument>): PushRow {
  return {
    assumedRevisionId: document.revisionId,
    document: { ...document, revisionId: randomUUID(), ...changes },
  };
}

export function createInsertRows(rowCount: number, overrides?: Partial<SyncDocument>): PushRow[] {
  return Array.from({ length: rowCount }, () => createInsertRow(overrides));
}

/**
 * Increments the integer in the name of `document`, retrying after each conflict, and returns the
 * written document. A lost write shows as a final value below the number of calls.
 */
export async function incrementCounter(
  pushRows: (rows: PushRow[]) => Promise<SyncDocument[]>,
  document: SyncDocument,
): Promise<SyncDocument> {
  const row = createUpdateRow(document, { name: String(Number(document.name) + 1) });
  const [conflict] = await pushRows([row]);
  return conflict ? incrementCounter(pushRows, conflict) : row.document;
}

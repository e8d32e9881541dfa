import { randomUUID } from 'node:crypto';

import type { RxJsonSchema, WithDeleted } from 'rxdb';
import { testReplicationEndpoint } from 'rxdb/plugins/replication-endpoint-tester';
import { z } from 'zod';

import { createInsertRow } from './sync-fixtures';
import { startTestServer, type TestServer } from './test-server';
import { projectSchema } from '../../src/protocol/project-schema';
import type { Checkpoint, SyncDocument } from '../../src/protocol/sync-schema';

/** The tester deletes without a new revisionId, so the handlers below add and remove that field. */
const testerDocumentSchema = projectSchema.omit({ revisionId: true });
type TesterDocument = z.infer<typeof testerDocumentSchema>;

const COLLECTION_SCHEMA = {
  ...z.toJSONSchema(testerDocumentSchema.extend({ id: z.uuid().max(36) }), { target: 'draft-7' }),
  version: 0,
  primaryKey: 'id',
} as unknown as RxJsonSchema<TesterDocument>;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const revisionIdsByState = new Map<string, string>();

/** Returns one revisionId per distinct state, as the app assigns one per write. */
function getRevisionId({ id, name, _deleted }: WithDeleted<TesterDocument>): string {
  const state = JSON.stringify([id, name, _deleted]);
  const revisionId = revisionIdsByState.get(state) ?? randomUUID();
  revisionIdsByState.set(state, revisionId);
  return revisionId;
}

test("the sync endpoints pass RxDB's testReplicationEndpoint", async () => {
  const client = server.createClient(await server.signIn());

  const report = await testReplicationEndpoint<TesterDocument, Checkpoint>({
    schema: COLLECTION_SCHEMA,
    serverFields: ['ownerId', 'deletedAt'],
    createDocument: () => testerDocumentSchema.parse(createInsertRow().document),
    modifyDocument: (project) => ({ ...project, name: randomUUID() }),
    pull: {
      handler: client.pullBatch,
      modifier: ({ revisionId, ...document }: SyncDocument) => document,
    },
    push: {
      handler: (rows) =>
        client.pushRows(
          rows.map(({ assumedMasterState, newDocumentState }) => ({
            assumedRevisionId: assumedMasterState ? getRevisionId(assumedMasterState) : null,
            document: { ...newDocumentState, revisionId: getRevisionId(newDocumentState) },
          })),
        ),
    },
  });

  expect(report.results.filter(({ status }) => status === 'failed')).toEqual([]);
  // The other checks need a pull stream, attachments or an optional field.
  expect(report.counts.passed).toBe(37);
});

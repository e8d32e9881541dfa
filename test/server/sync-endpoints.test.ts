import type { ApiClient } from './api-client';
import { lockProjectsTable, runConcurrently } from './concurrency';
import {
  createInsertRow,
  createInsertRows,
  createUpdateRow,
  incrementCounter,
} from './sync-fixtures';
import { startTestServer, type TestServer } from './test-server';
import type { Session } from '../../src/protocol/auth-schema';
import type { SyncDocument } from '../../src/protocol/sync-schema';

const DELETED_AT = '2027-01-02T03:04:05.000Z';
const INVALID_REQUEST = { status: 400, body: { code: 'invalid_request' } };

let server: TestServer;
let session: Session;
let client: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  session = await server.signIn();
  client = server.createClient(session);
});
afterAll(() => server.close());

/** Returns the document as the server stores it. */
async function insertDocument(overrides?: Partial<SyncDocument>): Promise<SyncDocument> {
  const row = createInsertRow({ ownerId: session.user.id, ...overrides });
  await client.pushRows([row]);
  return row.document;
}

function sendPush(rows: unknown[]) {
  return client.sendRequest('POST', '/sync/v1/push', { rows });
}

describe('POST /sync/v1/pull', () => {
  test('returns no documents and sequence 0 for a new account', async () => {
    expect(await client.pullBatch()).toEqual({ documents: [], checkpoint: { sequence: 0 } });
  });

  test('returns at most batchSize documents in write order', async () => {
    await client.pushRows(['A', 'B', 'C'].map((name) => createInsertRow({ name })));

    expect(await client.pullBatch(undefined, 2)).toMatchObject({
      documents: [{ name: 'A' }, { name: 'B' }],
      checkpoint: { sequence: 2 },
    });
  });

  test('returns only the documents written after checkpoint', async () => {
    const document = await insertDocument();
    await insertDocument();
    const { checkpoint } = await client.pullBatch();
    await client.pushRows([createUpdateRow(document, { name: 'Renamed' })]);

    expect((await client.pullBatch(checkpoint)).documents).toMatchObject([{ name: 'Renamed' }]);
  });

  test('rejects batchSize 101 instead of returning a short batch', async () => {
    expect(await client.sendRequest('POST', '/sync/v1/pull', { batchSize: 101 })).toMatchObject(
      INVALID_REQUEST,
    );
  });
});

describe('POST /sync/v1/push', () => {
  test('accepts an empty batch', async () => {
    expect(await client.pushRows([])).toEqual([]);
  });

  test('returns and keeps the stored document when assumedRevisionId is stale', async () => {
    const document = await insertDocument();
    const firstRow = createUpdateRow(document, { name: 'First' });
    await client.pushRows([firstRow]);

    const conflicts = await client.pushRows([createUpdateRow(document, { name: 'Second' })]);

    expect(conflicts).toEqual([firstRow.document]);
    expect(await client.pullAllDocuments()).toEqual([firstRow.document]);
  });

  test('accepts a repeated push without a second write', async () => {
    const row = createInsertRow();
    await client.pushRows([row]);

    expect(await client.pushRows([row])).toEqual([]);
    expect((await client.pullBatch()).checkpoint).toEqual({ sequence: 1 });
  });

  test('applies two rows with the same id in order', async () => {
    const row = createInsertRow();

    await client.pushRows([row, createUpdateRow(row.document, { name: 'Renamed' })]);

    expect(await client.pullAllDocuments()).toMatchObject([{ name: 'Renamed' }]);
  });

  test.each([
    ['NUL', 'a\u0000b'],
    ['an unpaired surrogate', 'a\ud83db'],
    ['non-Latin text and an emoji', 'Терраса 露台 🪚'],
    ['quotes and a backslash', `O'Neil's 12'-6" deck \\ $1`],
  ])('preserves a name with %s', async (_description, name) => {
    await insertDocument({ name });

    expect(await client.pullAllDocuments()).toMatchObject([{ name }]);
  });

  test('rejects the whole batch and names the field when a row is invalid', async () => {
    const response = await sendPush([createInsertRow(), createInsertRow({ name: '' })]);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('rows/1/document/name') },
    });
    expect(await client.pullAllDocuments()).toEqual([]);
  });

  test('rejects an unknown field instead of dropping it', async () => {
    const row = createInsertRow();

    expect(await sendPush([{ ...row, document: { ...row.document, notes: '' } }])).toMatchObject({
      status: 400,
      body: { message: 'body/rows/0/document/notes is an unknown field' },
    });
  });

  test('rejects an unknown field of a nested object instead of dropping it', async () => {
    const { design } = createInsertRow().document;
    const vertices = design.vertices.map((vertex) => ({ ...vertex, radiusMm: 100 }));

    expect(await sendPush([createInsertRow({ design: { ...design, vertices } })])).toMatchObject({
      status: 400,
      body: { message: 'body/rows/0/document/design/vertices/0/radiusMm is an unknown field' },
    });
  });

  test('rejects a timestamp with more than 3 fractional digits', async () => {
    const row = createInsertRow({ updatedAt: '2027-01-02T03:04:05.0000Z' });

    expect(await sendPush([row])).toMatchObject(INVALID_REQUEST);
  });

  test('rejects an outline whose edges cross', async () => {
    const vertices = [
      { x: 0, y: 0 },
      { x: 4000, y: 4000 },
      { x: 4000, y: 0 },
      { x: 0, y: 4000 },
    ];
    const design = { ...createInsertRow().document.design, vertices };

    expect(await sendPush([createInsertRow({ design })])).toMatchObject({
      body: { message: expect.stringContaining('vertices is not a valid outline') },
    });
  });

  test('accepts 100 checked projects with 40 vertices and the longest text', async () => {
    const vertices = Array.from({ length: 40 }, (_, index) => ({
      x: 10_000 * Math.cos((index * Math.PI) / 20),
      y: 10_000 * Math.sin((index * Math.PI) / 20),
    }));
    const design = { ...createInsertRow().document.design, vertices };
    // JSON encodes NUL in six bytes, the maximum for one character.
    const text = '\u0000'.repeat(120);
    const rows = createInsertRows(100, {
      name: text.slice(0, 60),
      design,
      lastCheck: { runAt: DELETED_AT, status: 'pass', issueCount: 0, checkedDesign: design },
      planDetails: { client: text, address: text, author: text, lot: null },
    });

    expect(await client.pushRows(rows)).toEqual([]);
  });

  test('rejects 101 rows', async () => {
    expect(await sendPush(createInsertRows(101))).toMatchObject(INVALID_REQUEST);
  });

  test('rejects a body above 2 MiB', async () => {
    expect(await sendPush(['x'.repeat(2 * 1024 * 1024)])).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large' },
    });
  });
});

describe('deletion', () => {
  test("replicates the client's deletedAt", async () => {
    const tombstone = { _deleted: true, deletedAt: DELETED_AT };

    await client.pushRows([createUpdateRow(await insertDocument(), tombstone)]);

    expect(await client.pullAllDocuments()).toMatchObject([tombstone]);
  });

  test('sets deletedAt when a deleted document has none', async () => {
    await insertDocument({ _deleted: true, deletedAt: null });

    expect(await client.pullAllDocuments()).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  test('clears deletedAt when a deleted document is restored', async () => {
    const document = await insertDocument({ _deleted: true, deletedAt: DELETED_AT });

    await client.pushRows([createUpdateRow(document, { _deleted: false })]);

    expect(await client.pullAllDocuments()).toMatchObject([{ _deleted: false, deletedAt: null }]);
  });
});

describe('isolation of users', () => {
  let document: SyncDocument;
  let otherSession: Session;
  let otherClient: ApiClient;

  beforeEach(async () => {
    document = await insertDocument();
    otherSession = await server.signIn();
    otherClient = server.createClient(otherSession);
  });

  test("a pull omits another user's project", async () => {
    expect(await otherClient.pullAllDocuments()).toEqual([]);
  });

  test("a push does not return another user's project as a conflict", async () => {
    expect(await otherClient.pushRows([createInsertRow({ id: document.id })])).toEqual([]);
  });

  test.each([
    ['update', { name: 'Overwritten' }],
    ['delete', { _deleted: true }],
  ])("a push cannot %s another user's project", async (_operation, changes) => {
    await otherClient.pushRows([createUpdateRow(document, changes)]);

    expect(await client.pullAllDocuments()).toEqual([document]);
  });

  test("a push replaces ownerId with the session's user", async () => {
    await otherClient.pushRows([createInsertRow({ ownerId: session.user.id })]);

    expect(await otherClient.pullAllDocuments()).toMatchObject([{ ownerId: otherSession.user.id }]);
  });
});

describe('concurrent pushes', () => {
  test('exactly one of 20 updates of the same revision succeeds', async () => {
    const document = await insertDocument();

    const conflictLists = await runConcurrently(20, (index) =>
      client.pushRows([createUpdateRow(document, { name: `Edit ${index}` })]),
    );

    expect(conflictLists.filter((conflicts) => conflicts.length === 0)).toHaveLength(1);
  });

  test('20 increments that retry after a conflict lose no write', async () => {
    const document = await insertDocument({ name: '0' });

    await runConcurrently(20, () => incrementCounter(client.pushRows, document));

    expect(await client.pullAllDocuments()).toMatchObject([{ name: '20' }]);
  });

  test('overlapping transactions receive consecutive sequences', async () => {
    const lock = await lockProjectsTable(server.database);
    const pushes = runConcurrently(5, () => client.pushRows([createInsertRow()]));
    await lock.waitForBlockedQueries(5);
    await lock.release();
    await pushes;

    const { documents, checkpoint } = await client.pullBatch();

    expect(documents).toHaveLength(5);
    expect(checkpoint).toEqual({ sequence: 5 });
  });
});

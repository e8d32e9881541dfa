import { setTimeout } from 'node:timers/promises';

import type { ApiResponse } from './api-client';
import { connectClient, type TestDatabase } from './test-database';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 60_000;

export function runConcurrently<Result>(
  taskCount: number,
  runTask: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => runTask(index)));
}

/** Returns the number of responses per status code. */
export function countStatuses(responses: ApiResponse[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`timed out waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

type TableLock = {
  waitForBlockedQueries(queryCount: number): Promise<void>;
  release(): Promise<void>;
};

/** Blocks writes to the projects table, which suspends a push inside its transaction. */
export async function lockProjectsTable(database: TestDatabase): Promise<TableLock> {
  const client = await connectClient(database.url);
  // terminateConnections also terminates this connection, which releases the lock.
  client.on('error', () => {});
  await client.query('BEGIN; LOCK TABLE projects IN SHARE MODE');

  return {
    waitForBlockedQueries: (queryCount) =>
      waitUntil(`${queryCount} queries are blocked`, async () => {
        const rows = await database.runQuery(
          "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return rows.length >= queryCount;
      }),
    release: () => client.end(),
  };
}

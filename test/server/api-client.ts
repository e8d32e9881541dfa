import { randomBytes, randomUUID } from 'node:crypto';
import { request, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import type { SmtpInbox } from './smtp-inbox';
import { AUTH_PATHS, sessionSchema, type Session } from '../../src/protocol/auth-schema';
import {
  SYNC_BATCH_SIZE,
  SYNC_PATHS,
  type Checkpoint,
  type PullResponse,
  type PushResponse,
  type PushRow,
  type SyncDocument,
} from '../../src/protocol/sync-schema';

export type ApiResponse = { status: number; headers: IncomingHttpHeaders; body: unknown };
export type ApiClientOptions = { token?: string; clientAddress?: string };

export type ApiClient = {
  sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse>;
  requestCode(email: string): Promise<ApiResponse>;
  verifyCode(email: string, code: string): Promise<ApiResponse>;
  /** Returns the conflicts. Like the pull methods, it throws for an error response. */
  pushRows(rows: PushRow[]): Promise<SyncDocument[]>;
  pullBatch(checkpoint?: Checkpoint, batchSize?: number): Promise<PullResponse>;
  pullAllDocuments(): Promise<SyncDocument[]>;
};

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns an address in a random /64 of the IPv6 documentation range, for X-Forwarded-For. */
function createUniqueClientAddress(): string {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

export function getSuccessBody({ status, body }: ApiResponse): unknown {
  if (status >= 400) {
    throw new Error(`request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Each client has its own clientAddress by default, and therefore its own rate limits. */
export function createApiClient(serverUrl: string, options: ApiClientOptions = {}): ApiClient {
  const { token, clientAddress = createUniqueClientAddress() } = options;

  // node:http uses less CPU than fetch, whose overhead the benchmark would count as latency.
  async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const headers: Record<string, string> = { 'x-forwarded-for': clientAddress };
    if (token !== undefined) headers.authorization = `Bearer ${token}`;
    if (body !== undefined) headers['content-type'] = 'application/json';

    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(serverUrl + path, { method, headers }, resolve)
        .on('error', reject)
        .end(JSON.stringify(body));
    });
    const responseText = await text(response);
    return {
      status: Number(response.statusCode),
      headers: response.headers,
      body: responseText ? JSON.parse(responseText) : null,
    };
  }

  async function pullBatch(checkpoint?: Checkpoint, batchSize = SYNC_BATCH_SIZE) {
    const response = await sendRequest('POST', SYNC_PATHS.pull, { checkpoint, batchSize });
    return getSuccessBody(response) as PullResponse;
  }

  return {
    sendRequest,
    requestCode: (email) => sendRequest('POST', AUTH_PATHS.requestCode, { email }),
    verifyCode: (email, code) => sendRequest('POST', AUTH_PATHS.verifyCode, { email, code }),
    async pushRows(rows) {
      const response = await sendRequest('POST', SYNC_PATHS.push, { rows });
      return (getSuccessBody(response) as PushResponse).conflicts;
    },
    pullBatch,
    async pullAllDocuments() {
      let batch = await pullBatch();
      const documents = [...batch.documents];
      while (batch.documents.length === SYNC_BATCH_SIZE) {
        batch = await pullBatch(batch.checkpoint);
        documents.push(...batch.documents);
      }
      return documents;
    },
  };
}

/** Requests a code, reads it from `inbox` and verifies it. */
export async function signInByEmail(
  serverUrl: string,
  inbox: SmtpInbox,
  email: string,
): Promise<Session> {
  const client = createApiClient(serverUrl);
  getSuccessBody(await client.requestCode(email));
  const response = await client.verifyCode(email, inbox.readLatestCode(email));
  return sessionSchema.parse(getSuccessBody(response));
}

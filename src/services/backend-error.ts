import type { ErrorCode } from '../protocol/error-schema';

/** `unreachable` covers a network failure, a timeout and a response that is not the server's. */
export type BackendErrorCode = ErrorCode | 'unreachable';

/** The rejection of every AuthService and SyncService method. */
export class BackendError extends Error {
  override readonly name = 'BackendError';

  constructor(
    readonly code: BackendErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function getBackendErrorCode(error: unknown): BackendErrorCode | null {
  return error instanceof BackendError ? error.code : null;
}

import { BackendError, type BackendErrorCode } from '../src/services/backend-error';

const RETRY_AFTER_SECONDS = 600;

/** The network between the app and the fake backend. */
export class FakeConnection {
  /** While this is set, every request rejects with it. */
  errorCode: BackendErrorCode | null = null;
  latencyMs = 0;

  async simulateRequest(): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.errorCode === null) return;

    const retryAfterSeconds = this.errorCode === 'rate_limited' ? RETRY_AFTER_SECONDS : undefined;
    throw new BackendError(this.errorCode, `errorCode is ${this.errorCode}`, retryAfterSeconds);
  }
}

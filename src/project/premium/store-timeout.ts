import { firstValueFrom, from, timeout } from 'rxjs';

const STORE_TIMEOUT_MS = 15_000;

/** Rejects if `query` is unsettled after STORE_TIMEOUT_MS. Not for requests that await the user. */
export function applyStoreTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return firstValueFrom(from(query).pipe(timeout(STORE_TIMEOUT_MS)));
}

import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from './server-context';

const CLEANUP_INTERVAL_MS = millisecondsInHour;

async function deleteExpiredRows({ kysely, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  for (const table of ['sessions', 'signInCodes', 'usedAppleNonces'] as const) {
    await kysely.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await kysely.deleteFrom('rateLimits').where('expire', '<=', String(now.getTime())).execute();
}

/** Deletes expired rows at start and periodically. Queries check expiry, so a failure is harmless. */
export function scheduleCleanup(server: FastifyInstance, context: ServerContext): void {
  const runCleanup = (): Promise<void> =>
    deleteExpiredRows(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'cannot delete expired rows');
    });

  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  server.addHook('onReady', runCleanup);
  server.addHook('onClose', async () => clearInterval(timer));
}

import type { Kysely } from 'kysely';
import type { Logger } from 'pino';

import type { AppleClient } from './apple/apple-client';
import type { RateLimits } from './auth/rate-limits';
import type { Clock } from './clock';
import type { Keyring } from './keyring';
import type { Mailer } from './mail/mailer';
import type { Tables } from './tables';

/** The dependencies of the routes. */
export type ServerContext = {
  kysely: Kysely<Tables>;
  mailer: Mailer;
  appleClient: AppleClient;
  clock: Clock;
  keyring: Keyring;
  rateLimits: RateLimits;
  logger: Logger;
};

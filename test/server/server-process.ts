import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from './concurrency';
import type { SmtpInbox } from './smtp-inbox';

export type ServerProcess = {
  /** Returns standard output and standard error so far. */
  readOutput(): string;
  /** Throws when the process exits without printing `pattern`. */
  waitForOutput(pattern: RegExp): Promise<RegExpMatchArray>;
  waitForUrl(): Promise<string>;
  /** Returns the exit code, or null when a signal terminated the process. */
  waitForExit(): Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Returns a complete configuration for server/main.ts on a free loopback port. */
export function createEnvironment(
  databaseUrl: string,
  { options }: SmtpInbox,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: 'test-secret-of-at-least-32-characters',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXIES: '127.0.0.1',
    LOG_LEVEL: 'info',
    SMTP_HOST: options.host,
    SMTP_PORT: String(options.port),
    SMTP_SECURITY: options.security,
    SMTP_USER: options.credentials.user,
    SMTP_PASSWORD: options.credentials.pass,
    MAIL_FROM: options.fromAddress,
  };
}

export function spawnServer(
  entryPoint: string,
  environment: Record<string, string>,
): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { ...process.env, ...environment },
  });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exitCode = once(child, 'close').then(() => {
    hasExited = true;
    return child.exitCode;
  });

  async function waitForOutput(pattern: RegExp): Promise<RegExpMatchArray> {
    await waitUntil(`${entryPoint} prints ${pattern}`, () => hasExited || pattern.test(output));
    const match = output.match(pattern);
    if (!match) throw new Error(`${entryPoint} exited without printing ${pattern}:\n${output}`);
    return match;
  }

  return {
    readOutput: () => output,
    waitForOutput,
    waitForUrl: async () => (await waitForOutput(/Server listening at (http:\/\/[\d.:]+)/))[1],
    waitForExit: () => exitCode,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

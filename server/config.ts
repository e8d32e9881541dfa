import { createPrivateKey, type KeyObject } from 'node:crypto';

import { z } from 'zod';

import type { AppleCredentials } from './apple/apple-client';
import { LOG_LEVELS } from './logger';
import { SMTP_SECURITY_MODES, type SmtpOptions } from './mail/smtp-mailer';

const MAX_PORT = 65_535;
export const DEFAULT_HTTP_PORT = 3000;
const DEFAULT_SMTP_PORTS = { starttls: 587, tls: 465, none: 25 };
const MIN_SECRET_LENGTH = 32;

/** The variables of a group are either all set or all unset. */
const VARIABLE_GROUPS = [
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
] as const;

type Config = {
  databaseUrl: string;
  secret: string;
  host: string;
  port: number;
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  smtp: SmtpOptions;
  apple: AppleCredentials | null;
};

/** Returns null unless `pem` is a P-256 private key. Its line breaks can be written as \n. */
function parsePrivateKey(pem: string): KeyObject | null {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const requiredSchema = z.string('is required');
const portSchema = z.coerce
  .number(`must be an integer from 0 to ${MAX_PORT}`)
  .int()
  .min(0)
  .max(MAX_PORT);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const environmentSchema = z
  .object({
    DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SERVER_SECRET: requiredSchema.min(
      MIN_SECRET_LENGTH,
      `must have at least ${MIN_SECRET_LENGTH} characters`,
    ),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(DEFAULT_HTTP_PORT),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(z.array(proxySchema))
      .default([]),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    SMTP_HOST: requiredSchema,
    SMTP_SECURITY: z
      .enum(SMTP_SECURITY_MODES, `must be one of ${SMTP_SECURITY_MODES.join(', ')}`)
      .default('starttls'),
    SMTP_PORT: portSchema.optional(),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    MAIL_FROM: requiredSchema.pipe(z.email('must be an e-mail address without a display name')),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .transform(parsePrivateKey)
      .refine((key) => key !== null, 'must be the PEM text of a P-256 private key')
      .optional(),
  })
  .superRefine((variables, context) => {
    for (const group of VARIABLE_GROUPS) {
      const definedName = group.find((name) => variables[name] !== undefined);
      if (!definedName) continue;
      for (const name of group.filter((candidate) => variables[candidate] === undefined)) {
        const message = `is required when ${definedName} is set`;
        context.addIssue({ code: 'custom', path: [name], message });
      }
    }
  });

type Variables = z.infer<typeof environmentSchema>;

function getSmtpOptions(variables: Variables): SmtpOptions {
  const { SMTP_USER: user, SMTP_PASSWORD: pass, SMTP_SECURITY: security } = variables;
  return {
    host: variables.SMTP_HOST,
    port: variables.SMTP_PORT ?? DEFAULT_SMTP_PORTS[security],
    security,
    credentials: user && pass ? { user, pass } : undefined,
    fromAddress: variables.MAIL_FROM,
  };
}

function getAppleCredentials({
  APPLE_BUNDLE_ID: bundleId,
  APPLE_TEAM_ID: teamId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY: privateKey,
}: Variables): AppleCredentials | null {
  return bundleId && teamId && keyId && privateKey ? { bundleId, teamId, keyId, privateKey } : null;
}

/** An empty variable counts as unset. The error names each invalid variable, but never its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (error) {
    const messages = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(`invalid configuration (see .env.example): ${messages.join('; ')}`);
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    secret: variables.SERVER_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    smtp: getSmtpOptions(variables),
    apple: getAppleCredentials(variables),
  };
}

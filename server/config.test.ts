import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://deck@localhost/deck',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_HOST: 'smtp.example.com',
  MAIL_FROM: 'sign-in@example.com',
};
const APPLE_IDS = {
  APPLE_BUNDLE_ID: 'com.example.deck',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
};

function generatePem(namedCurve: string): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseVariables(variables: Record<string, string>) {
  return parseConfig({ ...REQUIRED_VARIABLES, ...variables });
}

test('optional variables have safe defaults', () => {
  expect(parseVariables({})).toMatchObject({
    port: 3000,
    trustedProxies: [],
    smtp: { security: 'starttls', port: 587 },
    apple: null,
  });
});

test('.env.example lacks only SERVER_SECRET', () => {
  const variables = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(() => parseConfig(variables)).toThrow(/: SERVER_SECRET is required$/);
});

test('the error lists every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is required; SERVER_SECRET is required; SMTP_HOST is required; MAIL_FROM is required',
  );
});

test.each([
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must start with postgres://'],
  [{ SERVER_SECRET: 's'.repeat(31) }, 'SERVER_SECRET must have at least 32 characters'],
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
  [{ PORT: '65536' }, 'PORT must be an integer from 0 to 65535'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be a comma-separated list'],
  [{ SMTP_SECURITY: 'ssl' }, 'SMTP_SECURITY must be one of starttls, tls, none'],
  [{ MAIL_FROM: 'sign-in' }, 'MAIL_FROM must be an e-mail address'],
  [{ SMTP_USER: 'user' }, 'SMTP_PASSWORD is required when SMTP_USER is set'],
  [APPLE_IDS, 'APPLE_PRIVATE_KEY is required when APPLE_BUNDLE_ID is set'],
])('rejects %j', (variables, expectedMessage) => {
  expect(() => parseVariables(variables)).toThrow(expectedMessage);
});

test('the error omits the invalid value', () => {
  expect(() => parseVariables({ SERVER_SECRET: 'short-secret' })).toThrow(
    new Error(
      'invalid configuration (see .env.example): SERVER_SECRET must have at least 32 characters',
    ),
  );
});

test('SMTP_PORT defaults to 465 for SMTP_SECURITY tls', () => {
  expect(parseVariables({ SMTP_SECURITY: 'tls' }).smtp.port).toBe(465);
});

test('TRUSTED_PROXIES is split at commas', () => {
  expect(parseVariables({ TRUSTED_PROXIES: '192.0.2.0/24, ::1' }).trustedProxies).toEqual([
    '192.0.2.0/24',
    '::1',
  ]);
});

test.each(['\n', '\\n'])('APPLE_PRIVATE_KEY accepts the line separator %j', (separator) => {
  const pem = generatePem('P-256').replaceAll('\n', separator);

  const { apple } = parseVariables({ ...APPLE_IDS, APPLE_PRIVATE_KEY: pem });

  expect(apple?.privateKey.type).toBe('private');
});

test.each([
  ['a file name', 'AuthKey.p8'],
  ['a P-384 key', generatePem('P-384')],
])('APPLE_PRIVATE_KEY rejects %s', (_description, pem) => {
  expect(() => parseVariables({ ...APPLE_IDS, APPLE_PRIVATE_KEY: pem })).toThrow(
    'APPLE_PRIVATE_KEY must be the PEM text of a P-256 private key',
  );
});

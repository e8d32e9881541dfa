import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';
import { APP_NAME, createSignInMessage } from './sign-in-message';
import { ApiError } from '../api-error';

/** A user waits for the response, and nodemailer's default timeouts are minutes long. */
const SMTP_TIMEOUT_MS = 8_000;

export const SMTP_SECURITY_MODES = ['starttls', 'tls', 'none'] as const;

export type SmtpOptions = {
  host: string;
  port: number;
  security: (typeof SMTP_SECURITY_MODES)[number];
  credentials?: { user: string; pass: string };
  fromAddress: string;
};

type SmtpError = Error & { command?: string; response?: string; responseCode?: number };

/** Omits the SMTP server's response text, which can quote the recipient or the sign-in code. */
function redactSmtpError(error: SmtpError): Error {
  if (error.response === undefined) return error;
  return new Error(`SMTP command ${error.command} failed with status ${error.responseCode}`);
}

export function createSmtpMailer(options: SmtpOptions): Mailer {
  const transport = createTransport({
    host: options.host,
    port: options.port,
    secure: options.security === 'tls',
    requireTLS: options.security === 'starttls',
    ignoreTLS: options.security === 'none',
    auth: options.credentials,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      try {
        await transport.sendMail({
          from: { name: APP_NAME, address: options.fromAddress },
          to: email,
          // Suppresses automatic replies (RFC 3834).
          headers: { 'Auto-Submitted': 'auto-generated' },
          ...createSignInMessage(code),
        });
      } catch (error) {
        const cause = redactSmtpError(error as SmtpError);
        throw new ApiError('service_unavailable', 'cannot send the sign-in code', { cause });
      }
    },
  };
}

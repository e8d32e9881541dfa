import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import type { SmtpOptions } from '../../server/mail/smtp-mailer';

const CREDENTIALS = { user: 'smtp-user', pass: 'smtp-password' };

export type SmtpInbox = {
  /** The options with which a mailer reaches this server. */
  options: Required<SmtpOptions>;
  getMessages(email: string): Email[];
  /** Throws when no code was sent to `email`. */
  readLatestCode(email: string): string;
  /** Records messages to `email`, but rejects them with a response that quotes the subject. */
  rejectMessages(email: string): void;
  close(): Promise<void>;
};

/** Starts an SMTP server on loopback that requires authentication and records each message. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const deliveries: { recipient: string; message: Email }[] = [];
  const rejectedRecipients = new Set<string>();

  async function receiveMessage(stream: SMTPServerDataStream, session: SMTPServerSession) {
    const recipient = session.envelope.rcptTo[0].address;
    const message = await PostalMime.parse(await buffer(stream));
    deliveries.push({ recipient, message });
    if (rejectedRecipients.has(recipient)) {
      throw new Error(`rejected "${message.subject}" for ${recipient}`);
    }
  }

  function getMessages(email: string): Email[] {
    return deliveries.filter(({ recipient }) => recipient === email).map(({ message }) => message);
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === CREDENTIALS.user && password === CREDENTIALS.pass;
      callback(isValid ? null : new Error('invalid credentials'), { user: username });
    },
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { address: host, port } = listener.address() as AddressInfo;

  return {
    options: {
      host,
      port,
      security: 'none',
      credentials: CREDENTIALS,
      fromAddress: 'sign-in@example.com',
    },
    getMessages,
    readLatestCode(email) {
      const code = getMessages(email)
        .at(-1)
        ?.text?.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`no sign-in code was sent to ${email}`);
      return code;
    },
    rejectMessages(email) {
      rejectedRecipients.add(email);
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

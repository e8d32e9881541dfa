import { createSmtpMailer } from './smtp-mailer';
import { startSmtpInbox, type SmtpInbox } from '../../test/server/smtp-inbox';

const EMAIL = 'builder@example.com';

let inbox: SmtpInbox;

beforeEach(async () => {
  inbox = await startSmtpInbox();
});
afterEach(() => inbox.close());

test('sends the code in the subject, the text part and the HTML part', async () => {
  await createSmtpMailer(inbox.options).sendSignInCode(EMAIL, '004217');

  expect(inbox.getMessages(EMAIL)).toMatchObject([
    {
      from: { name: 'Deck Design', address: 'sign-in@example.com' },
      subject: '004217 is your Deck Design sign-in code',
      text: expect.stringMatching(/004217.*10 minutes/s),
      html: expect.stringContaining('>004217<'),
    },
  ]);
});

test.each(['starttls', 'tls'] as const)(
  'security %s refuses a server without TLS',
  async (security) => {
    const mailer = createSmtpMailer({ ...inbox.options, security });

    await expect(mailer.sendSignInCode(EMAIL, '004217')).rejects.toMatchObject({
      code: 'service_unavailable',
    });
    expect(inbox.getMessages(EMAIL)).toEqual([]);
  },
);

import type { PdfFile } from './print-service';

type MailDraft = { subject: string; body: string; attachment: PdfFile };

export type MailService = {
  canSendMail: () => Promise<boolean>;
  /** Opens the mail composer. Cancellation resolves normally. */
  composeMail: (draft: MailDraft) => Promise<void>;
};

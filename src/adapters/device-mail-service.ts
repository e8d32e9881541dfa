import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailService } from '../services/mail-service';

export const deviceMailService: MailService = {
  canSendMail: isAvailableAsync,
  async composeMail({ subject, body, attachment }) {
    await composeAsync({ subject, body, attachments: [attachment.uri] });
  },
};

import Share from 'react-native-share';

import type { ShareService } from '../services/share-service';

export const deviceShareService: ShareService = {
  async shareText(text, subject) {
    await Share.open({ message: text, subject, failOnCancel: false });
  },
  async sharePdf({ uri }, subject) {
    await Share.open({ url: uri, type: 'application/pdf', subject, failOnCancel: false });
  },
};

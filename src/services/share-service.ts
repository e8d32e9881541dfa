import type { PdfFile } from './print-service';

/** Opens the system share sheet. Cancellation resolves normally. */
export type ShareService = {
  shareText: (text: string, subject: string) => Promise<void>;
  sharePdf: (file: PdfFile, subject: string) => Promise<void>;
};

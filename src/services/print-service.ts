export type PdfFile = { uri: string; fileName: string };

type PdfRequest = {
  html: string;
  /** Includes the extension. */
  fileName: string;
  pageWidthPt: number;
  pageHeightPt: number;
};

export type PrintService = {
  createPdf: (request: PdfRequest) => Promise<PdfFile>;
  /** Opens the print dialog, in landscape. Cancellation resolves normally. */
  printPdf: (file: PdfFile) => Promise<void>;
};

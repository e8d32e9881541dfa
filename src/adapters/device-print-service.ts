import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintService } from '../services/print-service';

export const devicePrintService: PrintService = {
  async createPdf({ html, fileName, pageWidthPt, pageHeightPt }) {
    const { uri } = await printToFileAsync({ html, width: pageWidthPt, height: pageHeightPt });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri, fileName };
  },
  printPdf: ({ uri }) => printAsync({ uri }),
};

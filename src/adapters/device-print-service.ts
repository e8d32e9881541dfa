import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';

import { getNativeErrorCode } from './native-error';
import type { PrintService } from '../services/print-service';

/** iOS rejects with this code when the user dismisses the print dialog. Android resolves. */
const DISMISSAL_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';
/** Without it, Android's web view enlarges the text of a sheet by the system font scale. */
const TEXT_ZOOM_PERCENT = 100;

export const devicePrintService: PrintService = {
  async createPdf({ html, fileName, pageWidthPt, pageHeightPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: pageWidthPt,
      height: pageHeightPt,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    // expo-print names its file with a UUID, and recipients see the name.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri, fileName };
  },
  async printPdf({ uri }) {
    try {
      await printAsync({ uri, orientation: Orientation.landscape });
    } catch (error) {
      if (getNativeErrorCode(error) !== DISMISSAL_ERROR_CODE) throw error;
    }
  },
};

import { downloadFile } from './download-file';
import { installSvgRasterizer } from './rasterize-svg';
import type { PdfFile } from '../../src/services/print-service';
import type { Services } from '../../src/services/services';

const SLOW_CONVERSION_MS = 20_000;

async function downloadDocument({ uri, fileName }: PdfFile): Promise<void> {
  const response = await fetch(uri);
  downloadFile(await response.blob(), `${fileName}.html`);
}

/**
 * A page cannot create a PDF, so these adapters pass on the HTML that a device would print.
 * `mail=unavailable` simulates a device without a mail account, `pdf=slow` a long conversion and
 * `pdf=failing` a failure of the first conversion.
 */
export function createBrowserDocumentServices(
  params: URLSearchParams,
): Pick<Services, 'print' | 'share' | 'mail'> {
  installSvgRasterizer();
  let conversionCount = 0;
  return {
    print: {
      async createPdf({ html, fileName }) {
        conversionCount++;
        if (params.get('pdf') === 'failing' && conversionCount === 1) {
          throw new Error('simulated createPdf failure');
        }
        if (params.get('pdf') === 'slow') {
          await new Promise((resolve) => setTimeout(resolve, SLOW_CONVERSION_MS));
        }
        return { uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })), fileName };
      },
      async printPdf({ uri }) {
        const printWindow = window.open(uri);
        printWindow?.addEventListener('load', () => printWindow.print());
      },
    },
    share: {
      shareText: async (text, subject) => downloadFile(text, `${subject}.txt`),
      sharePdf: downloadDocument,
    },
    mail: {
      canSendMail: async () => params.get('mail') !== 'unavailable',
      composeMail: ({ attachment }) => downloadDocument(attachment),
    },
  };
}

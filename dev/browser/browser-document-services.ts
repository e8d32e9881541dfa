import { downloadFile } from './download-file';
import type { PdfFile } from '../../src/services/print-service';
import type { Services } from '../../src/services/services';

async function downloadDocument({ uri, fileName }: PdfFile): Promise<void> {
  const response = await fetch(uri);
  downloadFile(await response.blob(), `${fileName}.html`);
}

/**
 * A page cannot create a PDF, so these adapters pass on the HTML that a device would print.
 * `mail=unavailable` simulates a device without a mail account.
 */
export function createBrowserDocumentServices(
  params: URLSearchParams,
): Pick<Services, 'print' | 'share' | 'mail'> {
  return {
    print: {
      createPdf: async ({ html, fileName }) => ({
        uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })),
        fileName,
      }),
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

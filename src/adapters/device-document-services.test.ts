/** Only the native modules are mocked. Their results follow the iOS and Android sources. */
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceMailService } from './device-mail-service';
import { devicePrintService } from './device-print-service';
import { deviceShareService } from './device-share-service';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModules: Record<string, object> = {
    ExpoPrint: {
      Orientation: { landscape: 'landscape' },
      print: jest.fn(),
      printToFileAsync: jest.fn(),
    },
    ExpoMailComposer: { isAvailableAsync: jest.fn(), composeAsync: jest.fn() },
  };
  return {
    ...expo,
    requireNativeModule: (name: string) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('react-native-share/lib/commonjs/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
}));

const nativePrint =
  requireNativeModule<Record<'print' | 'printToFileAsync', jest.Mock>>('ExpoPrint');
const nativeMail =
  requireNativeModule<Record<'isAvailableAsync' | 'composeAsync', jest.Mock>>('ExpoMailComposer');
const nativeShare = jest.requireMock<{ open: jest.Mock }>(
  'react-native-share/lib/commonjs/codegenSpec/NativeRNShare',
);

const PDF_FILE = { uri: 'file:///cache/My%20deck.pdf', fileName: 'My deck.pdf' };
const MAIL_DRAFT = { subject: 'Deck plans', body: 'Attached.', attachment: PDF_FILE };

function createTestPdf(fileName: string, html = '<p>Plan</p>') {
  return devicePrintService.createPdf({ html, fileName, pageWidthPt: 792, pageHeightPt: 612 });
}

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  nativePrint.print.mockResolvedValue(undefined);
  nativePrint.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'generated.pdf');
    await file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  nativeShare.open.mockResolvedValue({ success: true, message: '' });
  nativeMail.composeAsync.mockResolvedValue({ status: 'sent' });
});

describe('devicePrintService', () => {
  test('createPdf passes the page size in points and no margins', async () => {
    await createTestPdf('Deck.pdf');
    expect(nativePrint.printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Plan</p>',
      width: 792,
      height: 612,
      textZoom: 100,
    });
  });

  test('createPdf percent-encodes spaces and accents, which URL(string:) on iOS 16 requires', async () => {
    const { uri } = await createTestPdf(`Bob's & Co Été.pdf`);
    expect(uri.split('/').at(-1)).toBe(`Bob's%20&%20Co%20%C3%89t%C3%A9.pdf`);
  });

  test('createPdf replaces an earlier file of the same name', async () => {
    await createTestPdf('Deck.pdf', 'first');
    const { uri } = await createTestPdf('Deck.pdf', 'second');
    expect(await new File(uri).text()).toBe('second');
  });

  test('printPdf opens the dialog in landscape', async () => {
    await devicePrintService.printPdf(PDF_FILE);
    expect(nativePrint.print).toHaveBeenLastCalledWith({
      uri: PDF_FILE.uri,
      orientation: 'landscape',
    });
  });

  test('printPdf resolves when the dialog is dismissed', async () => {
    nativePrint.print.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));
    await expect(devicePrintService.printPdf(PDF_FILE)).resolves.toBeUndefined();
  });

  test('printPdf rejects when the job fails', async () => {
    nativePrint.print.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));
    await expect(devicePrintService.printPdf(PDF_FILE)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('deviceShareService', () => {
  test('sharePdf passes the file URI and its type', async () => {
    await deviceShareService.sharePdf(PDF_FILE, 'Deck plans');
    const location = Platform.OS === 'ios' ? { urls: [PDF_FILE.uri] } : { url: PDF_FILE.uri };
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      ...location,
      type: 'application/pdf',
      subject: 'Deck plans',
    });
  });

  test('sharePdf resolves on cancellation', async () => {
    nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    await expect(deviceShareService.sharePdf(PDF_FILE, 'Deck plans')).resolves.toBeUndefined();
  });

  test('shareText resolves on cancellation', async () => {
    nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    await expect(deviceShareService.shareText('List', 'Materials')).resolves.toBeUndefined();
  });
});

describe('deviceMailService', () => {
  test('canSendMail is false without a mail account', async () => {
    nativeMail.isAvailableAsync.mockResolvedValue(false);
    expect(await deviceMailService.canSendMail()).toBe(false);
  });

  test('composeMail attaches the file', async () => {
    await deviceMailService.composeMail(MAIL_DRAFT);
    expect(nativeMail.composeAsync).toHaveBeenLastCalledWith({
      subject: 'Deck plans',
      body: 'Attached.',
      attachments: [PDF_FILE.uri],
    });
  });

  test('composeMail resolves on cancellation', async () => {
    nativeMail.composeAsync.mockResolvedValue({ status: 'cancelled' });
    await expect(deviceMailService.composeMail(MAIL_DRAFT)).resolves.toBeUndefined();
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { fillField, pressButton } from './user-actions';
import { captureDeckImage } from '../../src/project/scene-capture/capture-deck-image';
import type { PdfFile } from '../../src/services/print-service';
import type { Services } from '../../src/services/services';
import { FakeBillingService } from '../fake-billing-service';
import { createFailingDesign } from '../fixtures/failing-design';
import {
  createSizedDesign,
  MARKUP_NAME,
  SAMPLE_LOT,
  SAMPLE_PLAN_DETAILS,
} from '../fixtures/plan-set-fixtures';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

const mockToDataUrl = jest.fn();
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: mockToDataUrl },
}));
jest.mock('../../src/project/scene-capture/capture-deck-image', () => ({
  captureDeckImage: jest.fn(),
}));

const DECK_IMAGE = 'data:image/jpeg;base64,AAAA';

async function fireLayout(testID: string, width: number) {
  const view = await screen.findByTestId(testID, { includeHiddenElements: true });
  await fireEvent(view, 'layout', { nativeEvent: { layout: { width, height: 800 } } });
}

/** At this width every sheet is within the rows that the list renders first. */
async function showAllSheets() {
  await fireLayout('sheet-grid', 3000);
  await screen.findByRole('button', { name: 'Sheet 1: Cover' });
}

/** Returns the text that the previews pass to native views. */
function readPreviewText() {
  return screen.container
    .queryAll(({ type }) => type === 'RNSVGTSpan')
    .map(({ props }) => props.content)
    .join('');
}

async function renderExport(project = createCheckedProject(), isPremium = true) {
  const services = await renderApp({
    path: `/project/${project.id}/export`,
    projects: [project],
    services: { billing: new FakeBillingService({ isPremium }) },
  });
  // The capture is the last step of drawing the previews.
  await waitFor(() => expect(captureDeckImage).toHaveBeenCalled());
  return services;
}

async function shareAndReadHtml({ print, share }: Services) {
  await pressButton('Share');
  await waitFor(() => expect(share.sharePdf).toHaveBeenCalled());
  return jest.mocked(print.createPdf).mock.calls[0][0].html;
}

/** Makes createPdf wait, and returns the function that completes it. */
function deferConversion({ print }: Services) {
  const { promise, resolve } = Promise.withResolvers<PdfFile>();
  jest.mocked(print.createPdf).mockReturnValue(promise);
  return () => act(async () => resolve({ uri: 'file:///cache/plans.pdf', fileName: 'plans.pdf' }));
}

beforeEach(() => {
  jest.mocked(captureDeckImage).mockReset().mockResolvedValue(DECK_IMAGE);
});

describe('PDF', () => {
  test('Share delivers a file that is named after the project', async () => {
    const { share } = await renderExport();
    await pressButton('Share');
    await waitFor(() =>
      expect(share.sharePdf).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'Kitchen deck.pdf' }),
        'Deck plans: Kitchen deck',
      ),
    );
  });

  test('the cover has the 3D capture', async () => {
    expect(await shareAndReadHtml(await renderExport())).toContain(DECK_IMAGE);
  });

  test('the PDF is created when the 3D capture fails', async () => {
    jest.mocked(captureDeckImage).mockRejectedValue(new Error('no GL context'));
    expect(await shareAndReadHtml(await renderExport())).toContain('Sheet index');
  });

  test('Print opens the print dialog', async () => {
    const { print } = await renderExport();
    await pressButton('Print');
    await waitFor(() => expect(print.printPdf).toHaveBeenCalled());
  });

  test('E-mail opens the mail composer', async () => {
    const { mail } = await renderExport();
    await pressButton('E-mail');
    await waitFor(() => expect(mail.composeMail).toHaveBeenCalled());
  });

  test('E-mail opens the share sheet without a mail account', async () => {
    const { mail, share } = await renderExport();
    jest.mocked(mail.canSendMail).mockResolvedValue(false);
    await pressButton('E-mail');
    await waitFor(() => expect(share.sharePdf).toHaveBeenCalled());
  });

  test('a second tap during the export creates no second PDF', async () => {
    const services = await renderExport();
    const completeConversion = deferConversion(services);
    await pressButton('Print');
    await pressButton('Print');
    await screen.findByRole('progressbar', { name: 'Creating the PDF…' });
    await completeConversion();
    expect(services.print.createPdf).toHaveBeenCalledTimes(1);
  });

  test('leaving the screen cancels the export', async () => {
    const services = await renderExport();
    const completeConversion = deferConversion(services);
    await pressButton('Share');
    await screen.findByText('Creating the PDF…');
    await fireEvent.press(screen.getByRole('tab', { name: 'Check' }));
    await waitFor(() => expect(screen.queryByText('Plan set')).toBeNull());
    await completeConversion();
    expect(services.share.sharePdf).not.toHaveBeenCalled();
  });

  test('Try again repeats a failed export', async () => {
    const { print } = await renderExport();
    jest.mocked(print.createPdf).mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Print');
    await screen.findByText('Couldn’t create the PDF');
    await pressButton('Try again');
    await waitFor(() => expect(print.printPdf).toHaveBeenCalled());
  });
});

describe('check status', () => {
  test('a stale check is stated in the PDF', async () => {
    const project = { ...createCheckedProject(), design: createSizedDesign('l') };
    expect(await shareAndReadHtml(await renderExport(project))).toContain('Check not current');
  });

  test('Run check replaces "Check not current"', async () => {
    await renderExport(createTestProject());
    await screen.findByText('Check not current');
    await pressButton('Run check');
    expect(await screen.findByText('Check passed')).toBeOnTheScreen();
  });
});

describe('previews', () => {
  test.each([MARKUP_NAME, 'a]]>b &amp; c'])('the name %s is previewed verbatim', async (name) => {
    await renderExport(createTestProject({ name }));
    await showAllSheets();
    expect(readPreviewText()).toContain(name);
  });

  test('the viewer opens on the tapped sheet and advances', async () => {
    await renderExport();
    await showAllSheets();
    await pressButton('Sheet 2: Deck plan');
    await pressButton('Next sheet');
    expect(screen.getByRole('heading', { name: 'Framing plan' })).toBeOnTheScreen();
  });

  test.each([true, false])(
    'issue detail and cuts are previewed only if isPremium, here %s',
    async (isPremium) => {
      await renderExport(createCheckedProject({ design: createFailingDesign() }), isPremium);
      await showAllSheets();
      const text = readPreviewText();
      expect([text.includes('span too far'), text.includes('Cuts from each board')]).toEqual([
        isPremium,
        isPremium,
      ]);
    },
  );

  test('the viewer skips a locked sheet', async () => {
    await renderExport(createCheckedProject(), false);
    await showAllSheets();
    await pressButton('Sheet 7: Details');
    await pressButton('Next sheet');
    expect(screen.getByRole('heading', { name: 'Material list' })).toBeOnTheScreen();
  });
});

describe('free user', () => {
  test.each(['Share', 'Print', 'E-mail'])(
    '%s opens the Paywall and creates no PDF',
    async (action) => {
      const { print } = await renderExport(createCheckedProject(), false);
      await pressButton(action);
      await screen.findByRole('button', { name: 'Subscribe' });
      expect(print.createPdf).not.toHaveBeenCalled();
    },
  );

  test('the export continues after a purchase', async () => {
    const { share } = await renderExport(createCheckedProject(), false);
    await pressButton('Share');
    await pressButton('Subscribe');
    await pressButton('Continue');
    await waitFor(() => expect(share.sharePdf).toHaveBeenCalled());
  });

  test('Save image to Photos saves the PNG of the native view', async () => {
    mockToDataUrl.mockImplementation((_tag, _options, callback) => callback('iVBORw=='));
    const { photoLibrary } = await renderExport(createCheckedProject(), false);
    await pressButton('Save image to Photos');
    await fireLayout('plan-image', 800);
    await waitFor(() =>
      expect(photoLibrary.savePng).toHaveBeenCalledWith(
        Uint8Array.of(137, 80, 78, 71),
        'Kitchen deck plan.png',
      ),
    );
  });

  test('a capture without data is reported', async () => {
    mockToDataUrl.mockImplementation((_tag, _options, callback) => callback());
    await renderExport(createCheckedProject(), false);
    await pressButton('Save image to Photos');
    await fireLayout('plan-image', 800);
    expect(await screen.findByText('Couldn’t save the image')).toBeOnTheScreen();
  });
});

describe('plan details', () => {
  test('saved details are in the PDF', async () => {
    const services = await renderExport();
    await pressButton('Plan details');
    await fillField('Client', 'Example client');
    await pressButton('Save');
    await screen.findByText('Example client');
    expect(await shareAndReadHtml(services)).toContain('Example client');
  });

  test('a lot that does not contain the deck is refused', async () => {
    await renderExport(createTestProject({ planDetails: SAMPLE_PLAN_DETAILS }));
    await pressButton('Plan details');
    await fillField('Lot width', '30');
    await pressButton('Save');
    expect(
      await screen.findByText(`The deck would cross the right lot line by 4'-0"`),
    ).toBeOnTheScreen();
  });

  test('Keep editing after Cancel restores the typed text', async () => {
    await renderExport();
    await pressButton('Plan details');
    await fillField('Client', 'Example client');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Example client');
  });

  test('the discard confirmation opens no second native modal', async () => {
    await renderExport();
    await pressButton('Plan details');
    await fillField('Client', 'Example client');
    await pressButton('Cancel');
    await screen.findByText('Discard your changes?');
    expect(screen.container.queryAll((element) => element.type === 'Modal')).toHaveLength(1);
  });

  test('a deck that has outgrown its lot shows a warning', async () => {
    await renderExport(
      createTestProject({
        planDetails: { ...SAMPLE_PLAN_DETAILS, lot: { ...SAMPLE_LOT, widthMm: 9144 } },
      }),
    );
    expect(await screen.findByText('Site plan left out')).toBeOnTheScreen();
  });
});

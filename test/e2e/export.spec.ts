import { readFile } from 'node:fs/promises';

import type { Browser } from '@playwright/test';
import { PNG } from 'pngjs';
import { extractText } from 'unpdf';

import { CHECK_DISCLAIMER } from '../../src/engine/checks/describe-report';
import type { AppDriver } from '../browser/app-driver';
import { expect, test } from '../browser/fixtures';
import { printHtmlToPdf } from '../browser/print-pdf';
import { MARKUP_NAME, SAMPLE_PLAN_DETAILS } from '../fixtures/plan-set-fixtures';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

async function downloadWithButton(app: AppDriver, buttonName: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Prints the shared HTML without a network, and returns the text of each page of the PDF. */
async function readPrintedPages(browser: Browser, html: Buffer) {
  const page = await browser.newPage({ offline: true });
  const pdf = await printHtmlToPdf(page, html.toString());
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

test(
  'Share gives a PDF with the plan, both lists and the disclaimer',
  { tag: '@acceptance-9' },
  async ({ app, browser }) => {
    await app.openProject(createCheckedProject(), 'plan', { billing: 'premium' });
    await app.selectTab('Export');
    const { content } = await downloadWithButton(app, 'Share');
    const pages = await readPrintedPages(browser, content);

    expect(pages[1]).toMatch(/16'-0".*DECK PLAN/);
    expect(pages[1]).toMatch(/12'-0".*DECK PLAN/);
    expect(pages).toContainEqual(
      expect.stringMatching(/^Material list.*13 boards 2×8 × 12 ft Joist/),
    );
    expect(pages).toContainEqual(expect.stringMatching(/^Cut list.*13 12 ft Joist 11'-9"/));
    pages.forEach((pageText, index) => {
      expect(pageText).toContain(`${index + 1} of ${pages.length}`);
      expect(pageText).toContain(CHECK_DISCLAIMER);
    });
  },
);

test('markup in user text stays text in an A4 PDF', async ({ app, browser }) => {
  const client = ']]></text></svg><hr>';
  const project = createTestProject({
    name: MARKUP_NAME,
    units: 'metric',
    planDetails: { ...SAMPLE_PLAN_DETAILS, client },
  });
  await app.openProject(project, 'export', { billing: 'premium' });
  const { content, fileName } = await downloadWithButton(app, 'Share');

  expect(fileName).toBe(`b Bob's & Co Été b.pdf.html`);
  for (const pageText of await readPrintedPages(browser, content)) {
    expect(pageText).toContain(MARKUP_NAME);
    expect(pageText).toContain(client);
  }
});

test('a free user saves the deck plan as a PNG', async ({ app }) => {
  await app.openProject(createTestProject(), 'export');
  const { content } = await downloadWithButton(app, 'Save image to Photos');
  const { width, data } = PNG.sync.read(content);

  expect(width).toBeCloseTo(2400, -1);
  expect(
    data.includes(Buffer.from('fcf7ecff', 'hex')),
    'a pixel has the color of the decking',
  ).toBe(true);
});

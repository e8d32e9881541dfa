import type { Page } from '@playwright/test';

/** Prints `html` as a device's web view does. */
export async function printHtmlToPdf(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

import { expect, type Page } from '@playwright/test';

/** Software WebGL compiles the shaders and renders the first frame slowly. */
export const RENDER_TIMEOUT_MS = 90_000;

export async function waitForViewer(page: Page) {
  await expect(page.getByRole('button', { name: 'Snapshot' })).toBeVisible({
    timeout: RENDER_TIMEOUT_MS,
  });
}

/** Returns the view as a PNG. It includes the controls that cover the view. */
export async function captureView(page: Page) {
  const clip = (await page.getByRole('img', { name: '3D view of the deck' }).boundingBox())!;
  return page.screenshot({ clip, timeout: RENDER_TIMEOUT_MS });
}

export async function disableWebGl(page: Page) {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test } from '../browser/fixtures';
import { performTouchGesture } from '../browser/touch';
import { captureView, RENDER_TIMEOUT_MS, waitForViewer } from '../browser/viewer';
import { createOverspannedDesign } from '../fixtures/overspanned-design';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

type ColorPredicate = (red: number, green: number, blue: number) => boolean;

const isRed: ColorPredicate = (red, green, blue) => red > 120 && red > 3 * green && red > 3 * blue;
const isWood: ColorPredicate = (red, green, blue) =>
  red > 120 && red > green + 10 && green > blue + 20;

function getPixelPercentage(png: Buffer, isMatch: ColorPredicate) {
  const { data, width, height } = PNG.sync.read(png);
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (isMatch(data[offset], data[offset + 1], data[offset + 2])) matchCount++;
  }
  return (100 * matchCount) / (width * height);
}

function expectPixelPercentage(page: Page, isMatch: ColorPredicate) {
  return expect.poll(async () => getPixelPercentage(await captureView(page), isMatch), {
    timeout: RENDER_TIMEOUT_MS,
  });
}

test.use({ actionTimeout: RENDER_TIMEOUT_MS });

test(
  'overspanned joists fail the check and are red in 3D',
  { tag: '@acceptance-4' },
  async ({ app, page }) => {
    await app.openProject(createTestProject({ design: createOverspannedDesign() }), 'check', {
      billing: 'premium',
    });
    await app.pressButton('Run check');
    await expect(page.getByRole('button', { name: /joists span too far/ })).toBeVisible();

    await app.selectTab('3D');
    await waitForViewer(page);
    await expectPixelPercentage(page, isRed).toBeGreaterThan(1);
  },
);

test(
  '12 in spacing clears the joist failure and the red',
  { tag: '@acceptance-5' },
  async ({ app, page }) => {
    await app.openProject(createCheckedProject({ design: createOverspannedDesign() }), 'check', {
      billing: 'premium',
    });
    const joistFailure = page.getByRole('button', { name: /joists span too far/ });
    await expect(joistFailure).toBeVisible();
    await app.setProperty('Joist spacing', '12 in');
    await app.pressButton('Run check');
    await expect(page.getByText('Passed with warnings')).toBeVisible();
    await expect(joistFailure).toHaveCount(0);

    await app.selectTab('3D');
    await waitForViewer(page);
    await expectPixelPercentage(page, isWood).toBeGreaterThan(3);
    expect(getPixelPercentage(await captureView(page), isRed)).toBe(0);
  },
);

test(
  'Snapshot without Photos access shows a toast with a Settings link',
  { tag: '@acceptance-10' },
  async ({ app, page }) => {
    await app.openProject(createTestProject(), '3d', { photos: 'denied' });
    await app.pressButton('Snapshot');
    await expect(page.getByText('Photos access is off')).toBeVisible({
      timeout: RENDER_TIMEOUT_MS,
    });
    await expect(page.getByText('Open Settings')).toBeVisible();
  },
);

test('Snapshot saves a PNG of the deck', async ({ app, page }) => {
  await app.openProject(createTestProject(), '3d');
  await waitForViewer(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Snapshot'),
  ]);
  expect(getPixelPercentage(await readFile(await download.path()), isWood)).toBeGreaterThan(3);
});

test('a pinch enlarges the deck', async ({ app, page }) => {
  // Each touch event renders a frame, so a small window keeps software WebGL fast enough.
  const [width, height] = [360, 440];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openProject(createTestProject(), '3d');
  await waitForViewer(page);

  const getTouchPoint = (offsetX: number) => ({ x: width / 2 + offsetX, y: height / 2 });
  await expectPixelPercentage(page, isWood).toBeLessThan(20);
  await performTouchGesture(
    page,
    [getTouchPoint(-25), getTouchPoint(-170)],
    [getTouchPoint(25), getTouchPoint(170)],
  );
  await expectPixelPercentage(page, isWood).toBeGreaterThan(25);
});

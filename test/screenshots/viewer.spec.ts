import { expect, test } from '../browser/fixtures';
import { disableWebGl, RENDER_TIMEOUT_MS, waitForViewer } from '../browser/viewer';
import { createFailingDesign } from '../fixtures/failing-design';
import { createCheckedProject } from '../fixtures/test-project';

// Reduced motion makes the camera jump to a preset, so that no capture shows it midway.
test.use({ actionTimeout: RENDER_TIMEOUT_MS, contextOptions: { reducedMotion: 'reduce' } });

test('modes and presets', async ({ app, page }) => {
  await app.openProject(createCheckedProject(), '3d');
  await waitForViewer(page);
  await app.capture('viewer-finished');
  await app.selectOption('View mode', 'Framing');
  await app.capture('viewer-framing');
  await app.selectOption('Camera', 'Top');
  await app.capture('viewer-top');
});

test('weak members', async ({ app, page }) => {
  await app.openProject(createCheckedProject({ design: createFailingDesign() }), '3d');
  await waitForViewer(page);
  await app.capture('viewer-red-members');
  await app.pressButton('Properties');
  await app.capture('viewer-properties');
});

for (const [state, photos, message] of [
  ['snapshot-saved', 'granted', 'Saved to Photos'],
  ['photos-denied', 'denied', 'Photos access is off'],
]) {
  test(state, async ({ app, page }) => {
    await app.openProject(createCheckedProject(), '3d', { photos });
    await app.pressButton('Snapshot');
    await expect(page.getByText(message)).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
    await app.capture(`viewer-${state}`);
  });
}

test('loading', async ({ app, page }) => {
  // Without animation frames, the first frame is never rendered.
  await page.addInitScript(() => {
    window.requestAnimationFrame = () => 0;
  });
  await app.openProject(createCheckedProject(), '3d');
  await expect(page.getByText('Building your deck in 3D…')).toBeVisible();
  await app.capture('viewer-loading');
});

test.describe('without WebGL', () => {
  test.use({ expectedErrorPattern: /does not support WebGL/ });

  test('graphics unavailable', async ({ app, page }) => {
    await disableWebGl(page);
    await app.openProject(createCheckedProject(), '3d');
    await expect(page.getByText('3D view unavailable')).toBeVisible();
    await app.capture('viewer-unavailable');
  });
});

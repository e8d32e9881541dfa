import type { Page } from '@playwright/test';

import { expect, test } from '../browser/fixtures';
import { createTestProject } from '../fixtures/test-project';

async function rotateViewport(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
}

test('Properties stays on screen after a rotation', async ({ app, page }) => {
  await app.openProject(createTestProject());
  await app.pressButton('Properties');
  await app.selectOption('Joist size', '2×12');

  await rotateViewport(page);
  await app.selectOption('Joist size', '2×6');
  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
});

test('New project keeps its typed name after a rotation', async ({ app, page }) => {
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Name', 'Patio');

  await rotateViewport(page);
  await app.selectOption('Shape', 'Gazebo');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Patio');
});

test('a sheet that shrinks keeps the error of the focused field visible', async ({ app, page }) => {
  await page.setViewportSize({ width: 393, height: 852 });
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Name', 'Patio');
  await app.fillField('Depth', '');
  await app.pressButton('Create deck');
  await expect(page.getByRole('textbox', { name: 'Depth' })).toBeFocused();

  // The browser has no on-screen keyboard, so the window shrinks by the height of one.
  await page.setViewportSize({ width: 393, height: 516 });
  await expect(app.getButton('Create deck')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Enter a length/)).toBeInViewport({ ratio: 1 });
});

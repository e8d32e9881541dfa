import type { AppDriver } from '../browser/app-driver';
import { getCenter } from '../browser/designer-driver';
import { expect, test } from '../browser/fixtures';
import { startTouchGesture } from '../browser/touch';
import { createTestProject } from '../fixtures/test-project';

async function createStraightDeck(app: AppDriver) {
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Name', 'Patio');
  await app.fillField('Width', '16');
  await app.fillField('Depth', '12');
  await app.pressButton('Create deck');
}

test('a new 16 x 12 ft deck shows 192 sq ft', { tag: '@acceptance-2' }, async ({ app, page }) => {
  await createStraightDeck(app);
  await expect(page.getByText('192 sq ft', { exact: true })).toBeVisible();
});

test('a failed check of 2x6 joists survives a reload', async ({ app, page }) => {
  await createStraightDeck(app);
  await app.setProperty('Joist size', '2×6');
  await app.selectTab('Check');
  await app.pressButton('Run check');
  await expect(page.getByText('Needs reinforcement')).toBeVisible();
  await app.waitUntilSaved();

  await app.open();
  await expect(app.getButton('Open Patio')).toContainText(/\d failures?/);
});

test('a double tap on Create deck creates one project', async ({ app, page }) => {
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Name', 'Patio');
  await app.getButton('Create deck').dblclick();
  await app.pressButton('Back to Projects');
  await expect(page.getByText(/^1 deck ·/)).toBeVisible();
});

test('a long press on a card opens its menu', async ({ app, page }) => {
  await app.open({ projects: [createTestProject()] });
  const center = await getCenter(app.getButton('Open Kitchen deck'));
  const releasePointer = await startTouchGesture(page, [center, center]);
  await page.getByRole('menu').waitFor();
  await releasePointer();
  await expect(page.getByRole('menuitem')).toHaveText(['Rename', 'Duplicate', 'Delete']);
});

test('the grid renders only a window of 200 projects', async ({ app, page }) => {
  const { design } = createTestProject();
  await app.open({ projects: Array.from({ length: 200 }, () => createTestProject({ design })) });
  await expect(page.getByText(/^200 decks/)).toBeVisible();
  await expect(app.getButton('Open Kitchen deck').first()).toBeVisible();
  expect(await app.getButton('Open Kitchen deck').count()).toBeLessThan(50);
});

test('the unit keys type feet and inches without quote marks', async ({ app, page }) => {
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Width', '12');
  await app.pressButton('Insert feet');
  await page.keyboard.type('6');
  await expect(page.getByText(`= 12'-6"`)).toBeVisible();
});

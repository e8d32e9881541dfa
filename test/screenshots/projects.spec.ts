import { expect, test } from '../browser/fixtures';
import { createSampleProjects } from '../fixtures/sample-projects';

const SAMPLE_PARAMS = { projects: 'sample', billing: 'premium' };
const KEYBOARD_HEIGHT = 336;

test('Projects while loading', async ({ app, page }) => {
  await app.open({ params: { storage: 'slow' } });
  await expect(page.getByText('Opening your decks')).toBeVisible();
  await app.capture('projects-loading');
});

test('Projects without projects', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No decks yet')).toBeVisible();
  await app.capture('projects-empty');
});

test('Projects grid, search and card actions', async ({ app, page }) => {
  await app.open({ params: SAMPLE_PARAMS });
  await expect(app.getButton('Open Lake house')).toBeVisible();
  await app.capture('projects-grid');

  await app.pressButton('More actions for Back garden deck');
  await app.capture('projects-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await app.capture('projects-rename');
  await app.pressButton('Cancel');

  await app.pressButton('More actions for Back garden deck');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await app.capture('projects-delete');
  await app.pressButton('Cancel');

  await app.fillField('Search by name', 'boathouse');
  await expect(page.getByText('No matching decks')).toBeVisible();
  await app.capture('projects-no-match');
});

test('Projects with long names at the free limit', async ({ app, page }) => {
  const names = ['Replacement deck for the lakeside cottage, second revision B', 'W'.repeat(60)];
  await app.open({
    projects: createSampleProjects()
      .slice(0, 2)
      .map((project, index) => ({ ...project, name: names[index] })),
  });
  await expect(page.getByText('Free plan: 2 decks')).toBeVisible();
  await app.capture('projects-long-names-free-limit');
});

test('New project', async ({ app, page, viewport }) => {
  await app.open();
  await app.pressButton('New project');
  await app.getButton('Create deck').click({ trial: true });
  await app.capture('new-project-shapes');

  await app.pressButton('Create deck');
  await app.capture('new-project-missing-name');

  await app.fillField('Name', 'Backyard deck');
  await app.selectOption('Shape', 'L-shaped');
  await app.fillField('Width', '22.5');
  await app.fillField('Depth', '140 ft');
  await app.capture('new-project-invalid-size');

  await app.pressButton('Cancel');
  await app.capture('new-project-discard');
  await app.pressButton('Keep editing');
  await expect(app.getButton('Keep editing')).toHaveCount(0);

  // A browser has no on-screen keyboard, so the window shrinks by the height of one.
  await page.setViewportSize({
    width: viewport!.width,
    height: viewport!.height - KEYBOARD_HEIGHT,
  });
  await app.fillField('Name', 'Backyard');
  await app.capture('new-project-keyboard');
});

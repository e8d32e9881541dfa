import { expect, test } from '../browser/fixtures';
import { createTestProject } from '../fixtures/test-project';

test.beforeEach(async ({ app }) => {
  await app.open({ projects: [createTestProject(), createTestProject({ name: 'Lake house' })] });
  await expect(app.getButton('Open Lake house')).toBeVisible();
  await app.pressButton('New project');
});

test(
  'New opens the Paywall for a free user with 2 projects',
  { tag: '@acceptance-8' },
  async ({ app, page }) => {
    await expect(page.getByRole('heading', { name: 'Make room for every deck' })).toBeVisible();
    await expect(app.getButton('Subscribe')).toBeInViewport({ ratio: 1 });
  },
);

test('a purchase continues to the third project and survives a reload', async ({ app, page }) => {
  await app.pressButton('Subscribe');
  await app.pressButton('Continue');
  await app.fillField('Name', 'Third deck');
  await app.pressButton('Create deck');
  await app.pressButton('Back to Projects');
  await expect(page).toHaveURL(({ pathname }) => pathname === '/');

  await page.reload();
  await expect(page.getByText(/^3 decks/)).toBeVisible();
  await app.pressButton('New project');
  await expect(app.getButton('Create deck')).toBeVisible();
});

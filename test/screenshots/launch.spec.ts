import { expect, test } from '../browser/fixtures';
import { createTestProject } from '../fixtures/test-project';

test('storage failure', async ({ app }) => {
  await app.open({ params: { storage: 'unavailable' } });
  await expect(app.getButton('Try again')).toBeVisible();
  await app.capture('launch-storage-failure');
});

test('unknown route', async ({ app, page }) => {
  await app.open({ path: '/unknown' });
  await expect(page.getByText('Page not found')).toBeVisible();
  await app.capture('launch-unknown-route');
});

test('unknown project', async ({ app, page }) => {
  await app.open({ path: '/project/unknown/plan' });
  await expect(page.getByText('Deck not found')).toBeVisible();
  await app.capture('launch-unknown-project');
});

test('save failure', async ({ app }) => {
  await app.openProject(createTestProject(), 'plan', { storage: 'read-only' });
  await app.setProperty('Joist size', '2×12');
  await app.capture('designer-save-failure');
  await app.pressButton('Back to Projects');
  await expect(app.getButton('Discard changes')).toBeVisible();
  await app.capture('designer-leave-unsaved');
});

test.describe('with a render error', () => {
  test.use({ expectedErrorPattern: /normalize is unavailable/ });

  test('unexpected error', async ({ app, page }) => {
    await page.addInitScript(() => {
      Object.assign(String.prototype, {
        normalize() {
          throw new Error('normalize is unavailable');
        },
      });
    });
    await app.open();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await app.capture('launch-unexpected-error');
  });
});

import { expect, test } from '../browser/fixtures';
import { createTestProject } from '../fixtures/test-project';

test('retry banner', async ({ app }) => {
  const params = { session: 'signed-in', backend: 'unreachable' };
  await app.open({ projects: [createTestProject()], params });
  await expect(app.getButton('Retry')).toBeVisible();
  await app.capture('projects-sync-retry');
});

test('session expired banner', async ({ app }) => {
  await app.open({ projects: [createTestProject()], params: { session: 'expired' } });
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.capture('projects-session-expired');
});

test('conflict copy', async ({ app, page }) => {
  const params = { session: 'signed-in', remote: 'conflict', billing: 'premium' };
  await app.open({ projects: [createTestProject()], params });
  await expect(page.getByText('2 decks · Synced just now')).toBeVisible();
  await app.capture('projects-conflict-copy');
});

for (const remote of ['edit', 'delete']) {
  test(`remote ${remote} of the open project`, async ({ app, page }) => {
    await app.openProject(createTestProject(), 'plan', { session: 'signed-in', remote });
    await expect(page.getByText(/another device/).first()).toBeVisible();
    await app.capture(`designer-remote-${remote}`);
  });
}

import { AppDriver } from '../browser/app-driver';
import { test as baseTest, expect } from '../browser/fixtures';
import { createTestProject } from '../fixtures/test-project';
import { startTestServer, type TestServer } from '../server/test-server';

const EMAIL = 'builder@example.com';

const test = baseTest.extend<{ secondApp: AppDriver }>({
  secondApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(new AppDriver(await context.newPage()));
    await context.close();
  },
});

async function signIn(app: AppDriver, server: TestServer) {
  await app.fillField('E-mail', EMAIL);
  await app.pressButton('Send me a code');
  await expect(app.page.getByText('Check your inbox')).toBeVisible();
  await app.fillField('6-digit code', server.readLatestCode(EMAIL));
}

test(
  'Skip on a fresh install shows "No decks yet"',
  { tag: '@acceptance-1' },
  async ({ app, page }) => {
    await page.goto('/');
    await app.pressButton('Skip');
    await expect(page.getByText('No decks yet')).toBeVisible();

    await page.reload();
    await expect(page.getByText('No decks yet')).toBeVisible();
  },
);

test.describe('with the real server', () => {
  let server: TestServer;

  test.use({ expectedErrorPattern: /ERR_INTERNET_DISCONNECTED/ });
  test.beforeEach(async () => {
    server = await startTestServer();
  });
  test.afterEach(() => server.close());

  test(
    'an offline deletion reaches a second device',
    { tag: '@acceptance-11' },
    async ({ app, secondApp, context }) => {
      const params = { session: 'first-launch', serverUrl: server.url };
      const projects = [createTestProject({ name: 'Patio' }), createTestProject({ name: 'Porch' })];
      await app.open({ projects, params });
      await signIn(app, server);
      await expect(app.page.getByText('2 decks · Synced just now')).toBeVisible();
      await secondApp.open({ params });
      await signIn(secondApp, server);
      await expect(secondApp.getButton('Open Patio')).toBeVisible();

      await context.setOffline(true);
      await app.pressButton('More actions for Patio');
      await app.page.getByRole('menuitem', { name: 'Delete' }).click();
      await app.pressButton('Delete');
      await expect(app.page.getByText('Can’t reach the server')).toBeVisible();

      await context.setOffline(false);
      await expect(app.page.getByText('1 deck · Synced just now')).toBeVisible();
      await secondApp.page.goto(`/?serverUrl=${server.url}`);
      await expect(secondApp.page.getByText('1 deck · Synced just now')).toBeVisible();
      await expect(secondApp.getButton('Open Porch')).toBeVisible();
      await expect(secondApp.getButton('Open Patio')).toHaveCount(0);
    },
  );
});

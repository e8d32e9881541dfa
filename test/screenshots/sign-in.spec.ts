import type { AppDriver } from '../browser/app-driver';
import { expect, test } from '../browser/fixtures';

async function requestCode(app: AppDriver, email: string, params?: Record<string, string>) {
  await app.open({ params: { session: 'first-launch', ...params } });
  await app.fillField('E-mail', email);
  await app.pressButton('Send me a code');
}

test('choices and invalid address', async ({ app, page }) => {
  await app.open({ params: { session: 'first-launch' } });
  await expect(app.getButton('Continue with Apple')).toBeVisible();
  await app.capture('sign-in-choices');

  await app.fillField('E-mail', 'builder@example');
  await app.pressButton('Send me a code');
  await expect(page.getByText('Enter an e-mail address like')).toBeVisible();
  await app.capture('sign-in-invalid-address');
});

test('code entry and invalid code', async ({ app, page }) => {
  await requestCode(app, 'builder@example.com');
  await app.fillField('6-digit code', '482');
  await app.capture('sign-in-code');

  await app.fillField('6-digit code', '482913');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await app.capture('sign-in-invalid-code');
});

for (const [backend, expectedText, state] of [
  ['slow', 'Sending…', 'sending'],
  ['rate-limited', 'Too many attempts', 'rate-limited'],
  ['unreachable', 'Can’t reach the server', 'unreachable'],
]) {
  test(state, async ({ app, page }) => {
    await requestCode(app, 'builder@example.com', { backend });
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.capture(`sign-in-${state}`);
  });
}

import { expect, test } from '../browser/fixtures';

const path = '/account';

test('guest', async ({ app }) => {
  await app.open({ path, params: { apple: 'unavailable' } });
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.capture('account-guest');

  await app.pressButton('Sign in');
  await expect(app.getButton('Send me a code')).toBeVisible();
  await app.capture('sign-in-from-account');
});

test('signed in and name dialog', async ({ app, page }) => {
  await app.open({ path, params: { session: 'signed-in' } });
  await expect(page.getByText('All your decks are backed up.')).toBeVisible();
  await app.capture('account-signed-in');

  await app.pressButton('Edit your name');
  await app.capture('account-name');
});

test('subscribed and delete confirmation', async ({ app }) => {
  await app.open({ path, params: { session: 'signed-in', billing: 'premium' } });
  await expect(app.getButton('Manage subscription')).toBeVisible();
  await app.capture('account-subscribed');

  await app.pressButton('Delete account');
  await app.capture('account-delete');
});

test('syncing with an expired subscription', async ({ app }) => {
  await app.open({ path, params: { session: 'signed-in', backend: 'slow', billing: 'expired' } });
  await expect(app.getButton('Renew Premium')).toBeVisible();
  await app.capture('account-syncing-subscription-expired');
});

test('sync error and sign-out with unsynced edits', async ({ app }) => {
  await app.open({ path, params: { session: 'signed-in', backend: 'failing' } });
  await expect(app.getButton('Retry')).toBeVisible();
  await app.capture('account-sync-error');

  await app.pressButton('Sign out');
  await app.capture('account-sign-out-unsynced');
});

test('session expired', async ({ app }) => {
  await app.open({ path, params: { session: 'expired' } });
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.capture('account-session-expired');
});

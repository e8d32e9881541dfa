import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { createTestAccountServices, type TestAccountServices } from './test-account-services';
import { fillField, pressButton, selectOption } from './user-actions';
import { FAKE_SIGN_IN_CODE } from '../../dev/fake-auth-service';
import { FakeBillingService } from '../fake-billing-service';
import { createTestProject } from '../fixtures/test-project';

const path = '/account';

let services: TestAccountServices;

async function openAccount(billing = new FakeBillingService()) {
  await renderApp({ path, services: { ...services, billing }, projects: [createTestProject()] });
  await screen.findByText(/Synced just now|Can’t reach the server/);
}

beforeEach(() => {
  services = createTestAccountServices({ session: 'signed-in' });
});

test('a guest who signs in returns to Account', async () => {
  await renderApp({ path });
  await pressButton('Sign in');
  await fillField('E-mail', 'owner@example.com');
  await pressButton('Send me a code');
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  await screen.findByText('Synced just now');
  expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
});

test('the default units follow the locale', async () => {
  await renderApp({ path, services: { localeUnits: 'metric' } });
  expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('New project preselects the chosen default units', async () => {
  await renderApp({ path });
  await selectOption('Default units', 'Metric');
  await pressButton('Back to Projects');
  await pressButton('New project');
  expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('the profile shows an edited name', async () => {
  await openAccount();
  await pressButton('Edit your name');
  await fillField('Name', ' Site office ');
  await pressButton('Save');
  expect(await screen.findByText('Site office')).toBeOnTheScreen();
});

test('Sign out hides the projects', async () => {
  await openAccount();
  await pressButton('Sign out');
  const dialog = screen.getByLabelText('Sign out?');
  await fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Not signed in');
  await pressButton('Back to Projects');
  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

test('Sign out warns about unsynced edits', async () => {
  services.connection.errorCode = 'unreachable';
  await openAccount();
  await pressButton('Sign out');
  expect(screen.getByText('Sign out before syncing?')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('Delete account with isPremium %s shows %i billing notices', async (isPremium, expected) => {
  await openAccount(new FakeBillingService({ isPremium }));
  await pressButton('Delete account');
  expect(screen.queryAllByText(/^Billing continues until you cancel/)).toHaveLength(expected);
});

test('Delete account returns to the guest state', async () => {
  await openAccount();
  await pressButton('Delete account');
  await pressButton('Delete forever');
  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
});

test('Delete account reports an unreachable server', async () => {
  services.connection.errorCode = 'unreachable';
  await openAccount();
  await pressButton('Delete account');
  await pressButton('Delete forever');
  expect(await screen.findByText('Couldn’t delete your account')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { createTestAccountServices, type TestAccountServices } from './test-account-services';
import { fillField, pressButton } from './user-actions';
import { createFakeAppleSignIn } from '../../dev/fake-apple-sign-in';
import { FAKE_SIGN_IN_CODE } from '../../dev/fake-auth-service';
import { createTestProject } from '../fixtures/test-project';

let services: TestAccountServices;

async function requestCode(email = 'builder@example.com') {
  await renderApp({ services, projects: [createTestProject()] });
  await fillField('E-mail', email);
  await pressButton('Send me a code');
}

beforeEach(() => {
  services = createTestAccountServices({ session: 'first-launch' });
});

afterEach(() => jest.restoreAllMocks());

test('Skip is remembered at the next launch', async () => {
  await renderApp({ services });
  await pressButton('Skip');
  await screen.findByText('No decks yet');
  await screen.unmount();

  await renderApp({ services });
  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

test('an invalid address shows an error', async () => {
  await requestCode('builder@example');
  expect(
    await screen.findByText('Enter an e-mail address like name@example.com'),
  ).toBeOnTheScreen();
});

test('the address is trimmed and lowercased', async () => {
  await requestCode(' Builder@Example.com ');
  expect(await screen.findByText(/code to builder@example\.com\./)).toBeOnTheScreen();
});

test.each([
  ['rate_limited', 'Try again in 10 minutes.'],
  ['unreachable', 'Can’t reach the server'],
  ['service_unavailable', 'Couldn’t sign you in'],
] as const)('error code %s shows "%s"', async (errorCode, expected) => {
  services.connection.errorCode = errorCode;
  await requestCode();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the sixth digit signs in and syncs the guest project', async () => {
  await requestCode();
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  expect(await screen.findByText('1 deck · Synced just now')).toBeOnTheScreen();
});

test('a new account receives the units of the locale', async () => {
  services.localeUnits = 'metric';
  await requestCode();
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  await screen.findByText('1 deck · Synced just now');
  const { user } = await services.auth.createSession('builder@example.com');
  expect(user.defaultUnits).toBe('metric');
});

test('a refused code shows "Code invalid or expired" and clears the input', async () => {
  await requestCode();
  await fillField('6-digit code', '000000');
  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('an incomplete code shows an error', async () => {
  await requestCode();
  await fillField('6-digit code', '123');
  await pressButton('Verify code');
  expect(await screen.findByText('Enter the 6-digit code')).toBeOnTheScreen();
});

test('Verify code repeats a verification that could not reach the server', async () => {
  await requestCode();
  await screen.findByText('Check your inbox');
  services.connection.errorCode = 'unreachable';
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  await screen.findByText('Can’t reach the server');
  services.connection.errorCode = null;
  await pressButton('Verify code');
  expect(await screen.findByText('1 deck · Synced just now')).toBeOnTheScreen();
});

test('Resend code appears after the countdown and requests a second code', async () => {
  const requestCodeSpy = jest.spyOn(services.auth, 'requestCode');
  await requestCode();
  await screen.findByText(/^Resend code in 0:\d\d$/);
  const getRealTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + 30_000);
  await pressButton('Resend code');
  expect(requestCodeSpy.mock.calls).toEqual([['builder@example.com'], ['builder@example.com']]);
});

test('Back on the code form keeps the address', async () => {
  await requestCode();
  await pressButton('Back');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('builder@example.com');
});

test('the Apple button is absent when Apple sign-in is unavailable', async () => {
  services.appleSignIn = createFakeAppleSignIn(false);
  await renderApp({ services });
  await screen.findByRole('button', { name: 'Skip' });
  await act(async () => {});
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

describe('Continue with Apple', () => {
  beforeEach(async () => {
    services.appleSignIn = createFakeAppleSignIn(true);
    await renderApp({ services });
  });

  test('shows no error after a cancellation', async () => {
    jest.spyOn(services.appleSignIn, 'requestCredential').mockResolvedValue(null);
    await pressButton('Continue with Apple');
    await screen.findByText('Continue with Apple');
    expect(screen.queryByText('Couldn’t sign you in')).toBeNull();
  });

  test('sends the name of a failed first attempt with the second', async () => {
    const credential = await services.appleSignIn.requestCredential();
    services.connection.errorCode = 'unreachable';
    await pressButton('Continue with Apple');
    await screen.findByText('Can’t reach the server');

    services.connection.errorCode = null;
    jest
      .spyOn(services.appleSignIn, 'requestCredential')
      .mockResolvedValue(credential && { ...credential, displayName: null });
    await pressButton('Continue with Apple');
    await pressButton('Account');
    expect(await screen.findByText('Apple User')).toBeOnTheScreen();
  });
});

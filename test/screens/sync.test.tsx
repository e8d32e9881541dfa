import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp } from './render-app';
import { createTestAccountServices, type TestAccountServices } from './test-account-services';
import { fillField, pressButton } from './user-actions';
import { FAKE_SIGN_IN_CODE } from '../../dev/fake-auth-service';
import { SEEDED_EMAIL } from '../../dev/seed-session';
import { createTestProject } from '../fixtures/test-project';

const SYNCED_LABEL = '1 deck · Synced just now';

/** The next poll is 30 s away, so within a query's timeout only a trigger can start a run. */
async function renderSyncedProject(project = createTestProject()) {
  const services = createTestAccountServices({ session: 'signed-in' });
  await renderApp({ services, projects: [project] });
  await screen.findByText(SYNCED_LABEL);
  return services;
}

test('a reconnection starts a sync run', async () => {
  const services = await renderSyncedProject();
  services.connection.errorCode = 'internal_error';
  services.network.reconnect$.next();
  expect(await screen.findByText('Sync didn’t finish')).toBeOnTheScreen();
});

test('a return to the foreground starts a sync run', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const services = await renderSyncedProject();
  services.connection.errorCode = 'unreachable';
  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
});

describe('while the server is unreachable', () => {
  let services: TestAccountServices;

  beforeEach(async () => {
    services = createTestAccountServices({ session: 'signed-in' });
    services.connection.errorCode = 'unreachable';
    await renderApp({ services, projects: [createTestProject()] });
    await screen.findByText('1 deck · Saved on this device');
  });

  test('a failed Retry shows a toast', async () => {
    await pressButton('Retry');
    expect(await screen.findByText('Couldn’t sync')).toBeOnTheScreen();
  });

  test('a successful Retry removes the banner', async () => {
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    services.connection.errorCode = null;
    await fireEvent.press(retryButton);
    await screen.findByText(SYNCED_LABEL);
    expect(retryButton).not.toBeOnTheScreen();
  });
});

test('an expired session resumes sync after a sign-in with the prefilled address', async () => {
  const services = createTestAccountServices({ session: 'expired' });
  await renderApp({ services, projects: [createTestProject()] });
  await pressButton('Sign in');
  await pressButton('Send me a code');
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  expect(await screen.findByText(SYNCED_LABEL)).toBeOnTheScreen();
});

test.each([
  [{ name: 'Porch' }, /changed on another device/],
  [{ _deleted: true }, /deleted on another device/],
])('the open project reports the remote change %j', async (changes, expected) => {
  const project = createTestProject();
  const services = await renderSyncedProject(project);
  await pressButton('Open Kitchen deck');
  await screen.findByRole('button', { name: 'Back to Projects' });

  const { token } = await services.auth.createSession(SEEDED_EMAIL);
  const document = { ...project, _deleted: false, ...changes, revisionId: crypto.randomUUID() };
  await services.sync.pushProjects(token, [{ assumedRevisionId: project.revisionId, document }]);
  services.network.reconnect$.next();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('Try again opens the projects after a storage failure at launch', async () => {
  const services = createTestAccountServices();
  jest
    .spyOn(services.storage.rxStorage, 'createStorageInstance')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ services });
  await pressButton('Try again');
  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

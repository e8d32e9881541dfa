import { createFakeBackendServices } from '../../dev/fake-backend-services';
import { createAutosaver } from '../../src/project/autosaver';
import { createStraightDesign } from '../fixtures/storage-fixtures';
import { closeDevices, launchDevice } from '../fixtures/test-device';

/** The tablet pulls the phone's design while its autosaver is not observing. */
async function pullUnobservedDesign() {
  const backend = createFakeBackendServices(new URLSearchParams());
  const tablet = await launchDevice(backend);
  const phone = await launchDevice(backend);
  const project = await tablet.createProject('Patio');
  await tablet.signInAndSync(await backend.auth.createSession('owner@example.com'));
  await phone.signInAndSync(await backend.auth.createSession('owner@example.com'));
  await phone.resizeProject(project.id, 6000);
  await phone.sync();
  await tablet.sync();

  const { repository } = tablet;
  const onRemoteChange = jest.fn();
  const autosaver = createAutosaver({
    repository,
    project,
    onStatusChange: () => {},
    onRemoteChange,
  });
  return { tablet, autosaver, onRemoteChange };
}

afterEach(closeDevices);

test('a remote design that a save merged is reported to onRemoteChange', async () => {
  const { tablet, autosaver, onRemoteChange } = await pullUnobservedDesign();
  await autosaver.saveChanges({ units: 'imperial' });
  autosaver.startObserving();
  await tablet.sync();
  expect(onRemoteChange.mock.calls).toMatchObject([[{ design: createStraightDesign(6000) }]]);
});

test('a merged remote design that was never reported survives a design edit', async () => {
  const { tablet, autosaver } = await pullUnobservedDesign();
  await autosaver.saveChanges({ units: 'imperial' });
  await autosaver.saveChanges({ design: createStraightDesign(5000) });
  expect(await tablet.summarizeProjects()).toEqual(['Patio 5000', 'Patio 6000 (conflict copy)']);
});

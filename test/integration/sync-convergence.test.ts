import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { createFakeBackendServices } from '../../dev/fake-backend-services';
import { getBounds } from '../../src/engine/geometry/bounds';
import type { Project } from '../../src/protocol/project-schema';
import { closeDevices, launchDevice, type TestDevice } from '../fixtures/test-device';

const DEVICE_COUNT = 3;
const ACTIONS = ['resize', 'resize', 'resize', 'delete', 'sync', 'sync', 'relaunch'] as const;

type Step = { action: (typeof ACTIONS)[number]; deviceIndex: number; projectIndex: number };

const stepsArbitrary = array(
  record({
    action: constantFrom(...ACTIONS),
    deviceIndex: nat(DEVICE_COUNT - 1),
    projectIndex: nat(5),
  }),
  { minLength: 20, maxLength: 40 },
);

function getWidthMm(project: Project) {
  return getBounds(project.design.vertices).maxX;
}

async function launchSyncedDevices() {
  const backend = createFakeBackendServices(new URLSearchParams());
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => launchDevice(backend)),
  );
  await devices[0].createProject('Patio');
  await devices[0].createProject('Porch');
  for (const device of devices) {
    await device.signInAndSync(await backend.auth.createSession('owner@example.com'));
  }
  return devices;
}

/** Returns the unique width of each design that no user has replaced or deleted. */
async function runSteps(devices: TestDevice[], steps: Step[]) {
  const expectedWidthsMm = new Set<number>();
  for (const [stepIndex, { action, deviceIndex, projectIndex }] of steps.entries()) {
    const device = devices[deviceIndex];
    const projects = await device.listProjects();
    const project = projects[projectIndex % projects.length];
    device.isOnline = false;

    if (action === 'sync') await device.sync();
    if (action === 'relaunch') await device.launch();
    if (action === 'delete' && project) {
      expectedWidthsMm.delete(getWidthMm(project));
      await device.repository.deleteProject(project.id);
    }
    if (action === 'resize' && project) {
      expectedWidthsMm.delete(getWidthMm(project));
      expectedWidthsMm.add(getWidthMm(await device.resizeProject(project.id, 5000 + stepIndex)));
    }
  }
  return [...expectedWidthsMm];
}

test('three devices converge after random offline edits and lose no design', async () => {
  const property = asyncProperty(stepsArbitrary, async (steps) => {
    await closeDevices();
    const devices = await launchSyncedDevices();
    const expectedWidthsMm = await runSteps(devices, steps);
    for (const device of [...devices, ...devices]) await device.sync();

    const [first, ...others] = await Promise.all(
      devices.map((device) => device.summarizeProjects()),
    );
    expect(others).toEqual([first, first]);
    const widthsMm = (await devices[0].listProjects()).map(getWidthMm);
    expect(widthsMm).toEqual(expect.arrayContaining(expectedWidthsMm));
  });
  await assert(property, { seed: 1, numRuns: 15 });
});

afterEach(closeDevices);

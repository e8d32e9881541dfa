import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { firstValueFrom } from 'rxjs';

import {
  createFakeBackendServices,
  type FakeBackendServices,
} from '../../dev/fake-backend-services';
import { seedProjects } from '../../dev/seed-projects';
import { closeDevices, launchDevice, type TestDevice } from '../../test/fixtures/test-device';
import type { Project } from '../protocol/project-schema';
import { BackendError } from '../services/backend-error';

const EMAIL = 'owner@example.com';

let backend: FakeBackendServices;
let tablet: TestDevice;
let phone: TestDevice;
let project: Project;

/** Gives the next edit a later updatedAt than the previous one. */
function waitForClockTick() {
  return setTimeout(3);
}

async function expectConvergence(first: TestDevice, second: TestDevice, expected: string[]) {
  await first.sync();
  await second.sync();
  await first.sync();
  expect(await first.summarizeProjects()).toEqual(expected);
  expect(await second.summarizeProjects()).toEqual(expected);
}

beforeEach(async () => {
  backend = createFakeBackendServices(new URLSearchParams());
  tablet = await launchDevice(backend);
  phone = await launchDevice(backend);
  project = await tablet.createProject('Patio');
  await tablet.signInAndSync(await backend.auth.createSession(EMAIL));
  await phone.signInAndSync(await backend.auth.createSession(EMAIL));
  tablet.isOnline = false;
  phone.isOnline = false;
});

afterEach(closeDevices);

describe.each(['tablet', 'phone'])('when the %s syncs first', (firstDeviceName) => {
  function expectProjects(expected: string[]) {
    return firstDeviceName === 'tablet'
      ? expectConvergence(tablet, phone, expected)
      : expectConvergence(phone, tablet, expected);
  }

  test('an edit replicates', async () => {
    await tablet.resizeProject(project.id, 5000);
    await expectProjects(['Patio 5000']);
  });

  test('a deletion replicates', async () => {
    await tablet.repository.deleteProject(project.id);
    await expectProjects([]);
  });

  test('the earlier of two concurrent design edits becomes a conflict copy', async () => {
    await tablet.resizeProject(project.id, 5000);
    await waitForClockTick();
    await phone.resizeProject(project.id, 6000);
    await expectProjects(['Patio 5000 (conflict copy)', 'Patio 6000']);
  });

  test('concurrent edits of planDetails keep both versions', async () => {
    await tablet.updateProject(project.id, {
      planDetails: { ...project.planDetails, client: 'A' },
    });
    await phone.updateProject(project.id, { planDetails: { ...project.planDetails, client: 'B' } });
    await expectProjects(['Patio 4000', 'Patio 4000 (conflict copy)']);
  });

  test('equal concurrent edits create no copy', async () => {
    await tablet.resizeProject(project.id, 5000);
    await phone.resizeProject(project.id, 5000);
    await expectProjects(['Patio 5000']);
  });

  test('a rename merges with a concurrent design edit', async () => {
    await tablet.updateProject(project.id, { name: 'Porch' });
    await phone.resizeProject(project.id, 6000);
    await expectProjects(['Porch 6000']);
  });

  test('a design edit overrides a concurrent deletion', async () => {
    await tablet.resizeProject(project.id, 5000);
    await phone.repository.deleteProject(project.id);
    await expectProjects(['Patio 5000']);
  });

  test('a deletion overrides a concurrent change of units', async () => {
    await tablet.repository.deleteProject(project.id);
    await phone.updateProject(project.id, { units: 'imperial' });
    await expectProjects([]);
  });

  test('concurrent deletions leave no project', async () => {
    await tablet.resizeProject(project.id, 5000);
    await tablet.repository.deleteProject(project.id);
    await phone.repository.deleteProject(project.id);
    await expectProjects([]);
  });
});

test('an edit after a push whose response was lost creates no copy', async () => {
  const pushProjects = backend.sync.pushProjects.bind(backend.sync);
  jest.spyOn(backend.sync, 'pushProjects').mockImplementationOnce(async (token, rows) => {
    await pushProjects(token, rows);
    throw new BackendError('unreachable', 'response lost');
  });
  await tablet.resizeProject(project.id, 5000);
  await tablet.sync();
  await tablet.resizeProject(project.id, 6000);
  await expectConvergence(tablet, phone, ['Patio 6000']);
});

test('an edit during a conflicting push creates a single copy', async () => {
  await phone.resizeProject(project.id, 5000);
  await phone.sync();
  await waitForClockTick();
  await tablet.resizeProject(project.id, 6000);
  const pushProjects = backend.sync.pushProjects.bind(backend.sync);
  jest.spyOn(backend.sync, 'pushProjects').mockImplementationOnce(async (token, rows) => {
    await tablet.resizeProject(project.id, 7000);
    return pushProjects(token, rows);
  });
  await tablet.sync();
  await expectConvergence(tablet, phone, ['Patio 5000 (conflict copy)', 'Patio 7000']);
});

test('an unreadable local project is not pushed', async () => {
  const pushProjects = jest.spyOn(backend.sync, 'pushProjects');
  await seedProjects(tablet.services, [{ ...project, id: randomUUID(), name: '' }]);
  await tablet.launch();
  await tablet.createProject('Porch');
  await tablet.sync();
  const pushedRows = pushProjects.mock.calls.flatMap(([, rows]) => rows);
  expect(pushedRows.map((row) => row.document.name)).toEqual(['Porch']);
});

test('an unreadable local project survives linking and sync', async () => {
  await seedProjects(tablet.services, [{ ...project, id: randomUUID(), name: '' }]);
  await tablet.launch();
  await tablet.sync();
  expect((await firstValueFrom(tablet.repository.projectList$)).unreadableCount).toBe(1);
});

test('250 projects replicate in batches', async () => {
  const projects = Array.from({ length: 249 }, () => ({ ...project, id: randomUUID() }));
  await seedProjects(tablet.services, projects);
  await tablet.launch();
  await tablet.sync();
  await phone.sync();
  expect(await phone.listProjects()).toHaveLength(250);
});

import { randomUUID } from 'node:crypto';

import { firstValueFrom } from 'rxjs';

import { getCheckState } from './check-state';
import { createProjectStore } from './project-store';
import { createStraightDesign } from '../../test/fixtures/storage-fixtures';
import { createTestStorage } from '../../test/fixtures/test-storage';
import { openProjectDatabase } from '../storage/project-database';
import { createProjectRepository } from '../storage/project-repository';

const [ORIGINAL_DESIGN, EDITED_DESIGN, OTHER_DESIGN] = [4000, 5000, 6000].map(createStraightDesign);

let database, repository, store, actions, stopObserving;

beforeEach(async () => {
  database = await openProjectDatabase(createTestStorage(), null);
  repository = createProjectRepository(database, randomUUID);
  const project = await repository.createProject({
    name: 'Patio',
    units: 'imperial',
    design: ORIGINAL_DESIGN,
  });
  store = createProjectStore(repository, project);
  actions = store.getState().actions;
  stopObserving = actions.startObserving();
});

afterEach(async () => {
  await waitForState((state) => state.saveStatus !== 'saving');
  stopObserving();
  await database.close();
});

function waitForState(predicate) {
  return new Promise((resolve) => {
    if (predicate(store.getState())) resolve();
    store.subscribe((state) => predicate(state) && resolve());
  });
}

async function readStoredDesigns() {
  await waitForState((state) => state.saveStatus === 'saved');
  const { projects } = await firstValueFrom(repository.projectList$);
  return projects.map((project) => project.design);
}

async function failToSave(design) {
  jest.spyOn(repository, 'updateProject').mockRejectedValueOnce(new Error('disk is full'));
  actions.commitDesign(design);
  await waitForState((state) => state.saveStatus === 'failed');
}

async function writeRemoteDesign(design) {
  const document = await database.collection.findOne(store.getState().project.id).exec();
  await document.patch({ design, revisionId: randomUUID() });
}

test('commitDesign stores the last of several consecutive edits', async () => {
  actions.commitDesign(EDITED_DESIGN);
  actions.commitDesign(OTHER_DESIGN);
  expect(await readStoredDesigns()).toEqual([OTHER_DESIGN]);
});

test('commitDesign records no undo step for an equal design', () => {
  actions.commitDesign(createStraightDesign(4000));
  expect(store.getState().history.past).toEqual([]);
});

test('undoEdit stores the previous design', async () => {
  actions.commitDesign(EDITED_DESIGN);
  actions.undoEdit();
  expect(await readStoredDesigns()).toEqual([ORIGINAL_DESIGN]);
});

test('a failed write keeps the edit in the store', async () => {
  await failToSave(EDITED_DESIGN);
  expect(store.getState().project.design).toBe(EDITED_DESIGN);
});

test('retrySave stores the edit of a failed write', async () => {
  await failToSave(EDITED_DESIGN);
  actions.retrySave();
  expect(await readStoredDesigns()).toEqual([EDITED_DESIGN]);
});

test('a later write of another field includes the edit of a failed write', async () => {
  await failToSave(EDITED_DESIGN);
  actions.updateMetadata({ units: 'metric' });
  expect(await readStoredDesigns()).toEqual([EDITED_DESIGN]);
});

test('a design edit makes the check stale', () => {
  actions.runCheck();
  actions.commitDesign(EDITED_DESIGN);
  expect(getCheckState(store.getState().project)).toBe('stale');
});

test('undoing to the checked design makes the check current again', () => {
  actions.runCheck();
  actions.commitDesign(EDITED_DESIGN);
  actions.undoEdit();
  expect(getCheckState(store.getState().project)).toBe('pass');
});

test('switching units keeps the check current', () => {
  actions.runCheck();
  actions.updateMetadata({ units: 'metric' });
  expect(getCheckState(store.getState().project)).toBe('pass');
});

test('a local write does not count as a remote change', async () => {
  actions.commitDesign(EDITED_DESIGN);
  await readStoredDesigns();
  expect(store.getState().remoteChangeCount).toBe(0);
});

test('a remote edit restarts the undo history at the remote design', async () => {
  actions.commitDesign(EDITED_DESIGN);
  await readStoredDesigns();
  await writeRemoteDesign(OTHER_DESIGN);
  await waitForState((state) => state.remoteChangeCount === 1);
  expect(store.getState().history).toEqual({ past: [], present: OTHER_DESIGN, future: [] });
});

test('a remote edit during an unsaved edit keeps both versions', async () => {
  await failToSave(EDITED_DESIGN);
  await writeRemoteDesign(OTHER_DESIGN);
  actions.retrySave();
  expect(await readStoredDesigns()).toEqual(expect.arrayContaining([EDITED_DESIGN, OTHER_DESIGN]));
});

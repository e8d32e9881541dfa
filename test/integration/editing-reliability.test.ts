import { setImmediate } from 'node:timers/promises';

import * as fc from 'fast-check';
import isEqual from 'fast-deep-equal';

import { SHAPES, type DeckDesign } from '../../src/engine/design/deck-design';
import { createProjectStore, type ProjectStore } from '../../src/project/project-store';
import { designSchema } from '../../src/protocol/design-schema';
import { applyRandomEdit, editArbitrary } from '../fixtures/edit-arbitraries';
import { createEditorDesign } from '../fixtures/editor-fixtures';
import { createSqliteTestStorage, type SqliteTestStorage } from '../fixtures/sqlite-test-storage';
import { silenceRxdbLogs } from '../fixtures/storage-fixtures';
import { closeDevices, launchDevice } from '../fixtures/test-device';

const STEP_COUNT = 10_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: editArbitrary, weight: 70 },
    { arbitrary: fc.constant('undo' as const), weight: 20 },
    { arbitrary: fc.constant('redo' as const), weight: 8 },
    { arbitrary: fc.constant('restart' as const), weight: 2 },
  ),
  /** When false, the next step starts while the write of this step is still in progress. */
  isYielding: fc.boolean(),
});

/** The expected history, modeled independently of undo-history.ts. */
class ExpectedHistory {
  private designs: DeckDesign[];
  private index = 0;

  constructor(design: DeckDesign) {
    this.designs = [design];
  }

  get design(): DeckDesign {
    return this.designs[this.index];
  }

  recordDesign(design: DeckDesign): void {
    if (isEqual(design, this.design)) return;
    this.designs = [...this.designs.slice(0, this.index + 1), design];
    this.index = this.designs.length - 1;
  }

  moveIndex(step: number): void {
    if (this.designs[this.index + step]) this.index += step;
  }
}

async function waitUntilSaved(store: ProjectStore): Promise<void> {
  while (store.getState().saveStatus === 'saving') await setImmediate();
  expect(store.getState().saveStatus).toBe('saved');
}

let sqlite: SqliteTestStorage;

beforeEach(() => {
  silenceRxdbLogs();
  sqlite = createSqliteTestStorage();
});

afterEach(async () => {
  await closeDevices();
  sqlite.removeDirectory();
});

test(`${STEP_COUNT} random edits, undos and restarts keep every committed design valid and stored`, async () => {
  const device = await launchDevice({ storage: sqlite.storage });
  for (const shape of SHAPES) {
    await device.repository.createProject({
      name: shape,
      units: 'imperial',
      design: createEditorDesign(shape),
    });
  }

  async function openProject(name: string) {
    const [project] = (await device.listProjects()).filter((candidate) => candidate.name === name);
    const store = createProjectStore(device.repository, project);
    return {
      name,
      store,
      stopObserving: store.getState().actions.startObserving(),
      expected: new ExpectedHistory(project.design),
    };
  }

  const expectedJsonByName = new Map(
    SHAPES.map((shape): [string, string] => [shape, JSON.stringify(createEditorDesign(shape))]),
  );
  let session = await openProject(SHAPES[0]);
  let restartCount = 0;
  let committedEditCount = 0;

  async function restartApp(): Promise<void> {
    await waitUntilSaved(session.store);
    session.stopObserving();
    expectedJsonByName.set(session.name, JSON.stringify(session.expected.design));
    await device.launch();
    const storedDesigns = (await device.listProjects()).map(({ name, design }) => [name, design]);
    const expectedDesigns = [...expectedJsonByName].map(([name, json]) => [name, JSON.parse(json)]);
    expect(Object.fromEntries(storedDesigns)).toEqual(Object.fromEntries(expectedDesigns));
    restartCount++;
    session = await openProject(SHAPES[restartCount % SHAPES.length]);
  }

  for (const { action, isYielding } of await fc.sample(stepArbitrary, {
    seed: 10,
    numRuns: STEP_COUNT,
  })) {
    const { store, expected } = session;
    const { actions, project } = store.getState();
    if (action === 'restart') {
      await restartApp();
    } else if (action === 'undo') {
      actions.undoEdit();
      expected.moveIndex(-1);
    } else if (action === 'redo') {
      actions.redoEdit();
      expected.moveIndex(1);
    } else {
      const design = applyRandomEdit(project.design, action);
      if (design !== project.design) committedEditCount++;
      expect(designSchema.safeParse(design).error).toBeUndefined();
      actions.commitDesign(design);
      expected.recordDesign(design);
    }
    if (isYielding) await setImmediate();
    expect(store.getState().project.design).toEqual(expected.design);
  }
  await restartApp();

  expect(committedEditCount).toBeGreaterThan(3000);
  expect(restartCount).toBeGreaterThan(150);
});

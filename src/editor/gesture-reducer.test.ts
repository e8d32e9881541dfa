import {
  IDLE_GESTURE,
  reduceGesture,
  type GestureEffect,
  type GestureEvent,
} from './gesture-reducer';
import {
  convertToMm,
  createCustomRectangle,
  createPointFt,
  getVertexFt,
} from '../../test/fixtures/editor-fixtures';

const design = createCustomRectangle();
/** The pointer is 1 ft to the right of vertex 2, which is at (16, 12) ft. */
const PRESS: GestureEvent = {
  type: 'press',
  design,
  target: { type: 'vertex', index: 2 },
  point: createPointFt(17, 12),
};
const RELEASE: GestureEvent = { type: 'release' };
const CANCEL: GestureEvent = { type: 'cancel' };

function createMove(xFt: number, yFt: number): GestureEvent {
  return {
    type: 'move',
    point: createPointFt(xFt, yFt),
    snapSettings: { gridStepMm: convertToMm(1), toleranceMm: convertToMm(0.4) },
  };
}

function runGesture(...events: GestureEvent[]) {
  let state = IDLE_GESTURE;
  const effects: GestureEffect[] = [];
  for (const event of events) {
    const transition = reduceGesture(state, event);
    state = transition.state;
    if (transition.effect) effects.push(transition.effect);
  }
  const results = effects.flatMap((effect) => (effect.type === 'finish' ? effect.result : []));
  return { state, results, snapCount: effects.length - results.length };
}

test('a drag finishes once, displaced by the movement of the pointer', () => {
  const { results } = runGesture(PRESS, createMove(19, 9), createMove(21, 15), RELEASE);
  expect(results.map((result) => getVertexFt(result.design, 2))).toEqual([[20, 15]]);
});

test('a move previews without finishing', () => {
  expect(runGesture(PRESS, createMove(19, 9))).toMatchObject({
    state: { type: 'dragging' },
    results: [],
  });
});

test.each([
  ['a release without a move', [PRESS, RELEASE]],
  ['a cancellation while pointing', [PRESS, CANCEL]],
  ['a cancellation while dragging', [PRESS, createMove(19, 9), CANCEL]],
  ['a move and a release after a cancellation', [PRESS, CANCEL, createMove(19, 9), RELEASE]],
])('%s returns to idle without a result', (_, events) => {
  expect(runGesture(...events)).toMatchObject({ state: { type: 'idle' }, results: [] });
});

test('a release at an invalid position finishes with its error', () => {
  expect(runGesture(PRESS, createMove(19, 9), createMove(9, -4), RELEASE).results).toMatchObject([
    { error: 'edges_cross' },
  ]);
});

test('a drag that leaves an invalid position finishes without an error', () => {
  expect(runGesture(PRESS, createMove(9, -4), createMove(19, 9), RELEASE).results).toMatchObject([
    { error: null },
  ]);
});

test('a drag back to its start finishes with the original design', () => {
  expect(
    runGesture(PRESS, createMove(19, 9), createMove(17.1, 12.1), RELEASE).results[0].design,
  ).toBe(design);
});

test('a move within one grid cell returns the same state object', () => {
  const { state } = runGesture(PRESS, createMove(19, 9));
  expect(reduceGesture(state, createMove(19.2, 9.2)).state).toBe(state);
});

test('consecutive moves along one guide emit one snap effect', () => {
  expect(runGesture(PRESS, createMove(19, 9), createMove(17, 9), createMove(17, 8)).snapCount).toBe(
    1,
  );
});

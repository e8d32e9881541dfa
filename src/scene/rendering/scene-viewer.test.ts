import { SceneViewer, type ViewerInputs } from './scene-viewer';
import { FakeGlContext } from '../../../test/fixtures/fake-gl-context';
import { createTestContent } from '../../../test/fixtures/scene-fixtures';

const INPUTS: ViewerInputs = {
  content: createTestContent(),
  size: { width: 600, height: 400 },
  pixelRatio: 2,
  isActive: true,
  isMotionReduced: false,
};

beforeAll(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: FrameRequestCallback) =>
      setTimeout(() => callback(Date.now()), 16),
    cancelAnimationFrame: clearTimeout,
  });
});

/** Returns a viewer at rest, with an empty call log. */
function startViewer(changes: Partial<ViewerInputs> = {}, gl = new FakeGlContext()) {
  const listeners = { onFirstFrame: jest.fn(), onPresetChange: jest.fn(), onError: jest.fn() };
  const viewer = new SceneViewer(listeners);
  viewer.attachContext(gl.context);
  viewer.setInputs({ ...INPUTS, ...changes });
  jest.runAllTimers();
  gl.calls.length = 0;
  return { viewer, gl, listeners };
}

function countRemainingFrames(gl: FakeGlContext) {
  jest.runAllTimers();
  return gl.countCalls('endFrameEXP');
}

test('onFirstFrame is called once', () => {
  expect(startViewer().listeners.onFirstFrame).toHaveBeenCalledTimes(1);
});

test('a content change renders one frame', () => {
  const { viewer, gl } = startViewer();
  viewer.setInputs({ ...INPUTS, content: { ...INPUTS.content, mode: 'framing' } });
  expect(countRemainingFrames(gl)).toBe(1);
});

test('a preset is animated over more than 20 frames', () => {
  const { viewer, gl } = startViewer();
  viewer.moveCamera({ type: 'preset', preset: 'side' });
  expect(countRemainingFrames(gl)).toBeGreaterThan(20);
});

test('rendering stops within one second of a preset', () => {
  startViewer().viewer.moveCamera({ type: 'preset', preset: 'side' });
  jest.advanceTimersByTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});

test('with reduced motion a preset renders only a draft and a final frame', () => {
  const { viewer, gl } = startViewer({ isMotionReduced: true });
  viewer.moveCamera({ type: 'preset', preset: 'side' });
  expect(countRemainingFrames(gl)).toBe(2);
});

test('an inactive viewer stops a motion in progress', () => {
  const { viewer, gl } = startViewer();
  viewer.moveCamera({ type: 'preset', preset: 'side' });
  viewer.setInputs({ ...INPUTS, isActive: false });
  expect(countRemainingFrames(gl)).toBe(0);
});

test('a viewer that becomes active renders again', () => {
  const { viewer, gl } = startViewer();
  viewer.setInputs({ ...INPUTS, isActive: false });
  viewer.setInputs(INPUTS);
  expect(countRemainingFrames(gl)).toBe(1);
});

test('the viewport follows the layout size', () => {
  const { viewer, gl } = startViewer();
  viewer.setInputs({ ...INPUTS, size: { width: 300, height: 500 } });
  jest.runAllTimers();
  expect(gl.calls.findLast((call) => call.method === 'viewport')?.parameters).toEqual([
    0, 0, 600, 1000,
  ]);
});

test('a recreated context replaces the previous context', () => {
  const { viewer, gl } = startViewer();
  const recreatedGl = new FakeGlContext();
  viewer.attachContext(recreatedGl.context);
  expect([countRemainingFrames(gl), countRemainingFrames(recreatedGl)]).toEqual([0, 1]);
});

test('a resize between the loss of a context and its replacement is not an error', () => {
  const { viewer, gl, listeners } = startViewer();
  gl.isDestroyed = true;
  viewer.setInputs({ ...INPUTS, size: { width: 300, height: 500 } });
  jest.runAllTimers();
  expect(listeners.onError).not.toHaveBeenCalled();
});

test('a shader that fails to link is reported', () => {
  const gl = new FakeGlContext();
  gl.isLinkSuccessful = false;
  expect(startViewer({}, gl).listeners.onError).toHaveBeenCalledTimes(1);
});

test('a snapshot has the aspect ratio of the view', () => {
  const { width, height } = startViewer().viewer.captureSnapshot();
  expect([width, height]).toEqual([1920, 1280]);
});

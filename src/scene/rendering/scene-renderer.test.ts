import { SceneRenderer, type Frame } from './scene-renderer';
import { FakeGlContext } from '../../../test/fixtures/fake-gl-context';
import {
  createMaximalContent,
  createTestContent,
  TABLET_SIZE,
} from '../../../test/fixtures/scene-fixtures';
import { fitPose, getPresetOrientation, type CameraPreset } from '../camera/fit-pose';
import { createSceneLayout } from '../scene-layout';

function createFrame(content = createTestContent(), preset: CameraPreset = 'corner'): Frame {
  const layout = createSceneLayout(content.model);
  return {
    content,
    pose: fitPose(getPresetOrientation(preset, layout), layout, TABLET_SIZE),
    size: TABLET_SIZE,
  };
}

function createRenderer() {
  const gl = new FakeGlContext();
  return { gl, renderer: new SceneRenderer(gl.context) };
}

test.each(['draft', 'final'] as const)('a %s frame ends with endFrameEXP', (quality) => {
  const { gl, renderer } = createRenderer();
  renderer.presentFrame(createFrame(), quality);
  expect(gl.calls.at(-1)?.method).toBe('endFrameEXP');
});

test('a frame with every mesh and both shadow maps has at most 40 draw calls', () => {
  const { gl, renderer } = createRenderer();
  renderer.presentFrame(createFrame(createMaximalContent()), 'final');
  expect(gl.countDrawCalls()).toBeLessThanOrEqual(40);
});

describe('a camera move', () => {
  function renderCameraMove() {
    const { gl, renderer } = createRenderer();
    const content = createTestContent();
    renderer.presentFrame(createFrame(content), 'draft');
    gl.calls.length = 0;
    renderer.presentFrame(createFrame(content, 'front'), 'draft');
    return gl;
  }

  test('uploads no geometry', () => {
    expect(renderCameraMove().countCalls('bufferData')).toBe(0);
  });

  test('makes 14 draw calls, none of them for a shadow map', () => {
    expect(renderCameraMove().countDrawCalls()).toBe(14);
  });
});

test('new content releases the geometry of the previous content', () => {
  const { gl, renderer } = createRenderer();
  renderer.presentFrame(createFrame(), 'final');
  const objectCount = gl.liveObjects.size;
  renderer.presentFrame(createFrame(), 'final');
  expect(gl.liveObjects.size).toBe(objectCount);
});

test('dispose deletes every object that rendering and capturing created', () => {
  const { gl, renderer } = createRenderer();
  const initialCount = gl.liveObjects.size;
  const content = createMaximalContent();
  renderer.presentFrame(createFrame(content), 'draft');
  renderer.captureFrame(createFrame(content, 'top'));
  renderer.dispose();
  expect(gl.liveObjects.size).toBe(initialCount);
});

test('captureFrame reads pixels without presenting a frame', () => {
  const { gl, renderer } = createRenderer();
  renderer.captureFrame(createFrame());
  expect([gl.countCalls('readPixels'), gl.countCalls('endFrameEXP')]).toEqual([1, 0]);
});

test('captureFrame throws instead of returning a blank image', () => {
  const { gl, renderer } = createRenderer();
  gl.isReadSuccessful = false;
  expect(() => renderer.captureFrame(createFrame())).toThrow('readPixels returned no image');
});

import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { decode } from 'jpeg-js';

import { captureDeckImage } from './capture-deck-image';
import { FakeGlContext } from '../../../test/fixtures/fake-gl-context';
import { createDesign } from '../../engine/sizing/create-design';

jest.mock('expo-gl', () => ({
  GLView: { createContextAsync: jest.fn(), destroyContextAsync: jest.fn() },
}));

function prepareCapture() {
  const gl = new FakeGlContext();
  jest.resetAllMocks();
  jest.mocked(GLView.createContextAsync).mockResolvedValue(gl.context as ExpoWebGLRenderingContext);
  return { gl, design: createDesign({ shape: 'straight', attachment: 'house' }) };
}

test('captureDeckImage returns a JPEG of 1080 x 720 pixels', async () => {
  const dataUri = await captureDeckImage(prepareCapture().design);
  const { width, height } = decode(
    Buffer.from(dataUri.replace('data:image/jpeg;base64,', ''), 'base64'),
  );
  expect([width, height]).toEqual([1080, 720]);
});

test('concurrent captures of one design share one context', async () => {
  const { design } = prepareCapture();
  await Promise.all([captureDeckImage(design), captureDeckImage(design)]);
  expect(GLView.createContextAsync).toHaveBeenCalledTimes(1);
});

test('a failed capture destroys its context', async () => {
  const { gl, design } = prepareCapture();
  gl.isLinkSuccessful = false;
  await expect(captureDeckImage(design)).rejects.toThrow('failed to link');
  expect(GLView.destroyContextAsync).toHaveBeenCalledTimes(1);
});

test('a failed capture is not cached', async () => {
  const { design } = prepareCapture();
  jest.mocked(GLView.createContextAsync).mockRejectedValueOnce(new Error('no context'));
  await expect(captureDeckImage(design)).rejects.toThrow('no context');
  await expect(captureDeckImage(design)).resolves.toMatch(/^data:image\/jpeg/);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from './render-app';
import { pressButton } from './user-actions';
import type { PhotoLibraryService } from '../../src/services/photo-library-service';
import { createFailingDesign } from '../fixtures/failing-design';
import { FakeGlContext } from '../fixtures/fake-gl-context';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

// The router loads a screen on demand, and the first transformation of three outlasts a test.
import '../../src/features/viewer/deck-viewer';

/** Does what the native view does when its surface is ready. */
async function createSurface(gl = new FakeGlContext()) {
  const view = await screen.findByTestId('gl-view');
  Object.assign(globalThis, { __EXGLContexts: { 1: gl.context } });
  await fireEvent(view, 'layout', { nativeEvent: { layout: Dimensions.get('window') } });
  const [nativeView] = view.queryAll((child) => 'onSurfaceCreate' in child.props);
  await act(() => nativeView.props.onSurfaceCreate({ nativeEvent: { exglCtxId: 1 } }));
  return gl;
}

async function renderViewer({ project = createTestProject(), gl = new FakeGlContext() } = {}) {
  const services = await renderApp({ path: `/project/${project.id}/3d`, projects: [project] });
  await createSurface(gl);
  return { gl, photoLibrary: jest.mocked<PhotoLibraryService>(services.photoLibrary) };
}

test('the first frame replaces the loading state', async () => {
  const { gl } = await renderViewer();
  await screen.findByRole('button', { name: 'Snapshot' });
  expect(gl.countCalls('endFrameEXP')).toBeGreaterThan(0);
  expect(screen.queryByText('Building your deck in 3D…')).toBeNull();
});

test('a recreated surface is drawn again', async () => {
  await renderViewer();
  const recreatedGl = await createSurface();
  await waitFor(() => expect(recreatedGl.countCalls('endFrameEXP')).toBeGreaterThan(0));
});

test('leaving the screen deletes every buffer', async () => {
  const { gl } = await renderViewer();
  await pressButton(/Open the check/);
  await screen.findByRole('button', { name: 'Run check' });
  expect(gl.countCalls('deleteBuffer')).toBe(gl.countCalls('createBuffer'));
});

test('a failed check opens in framing mode', async () => {
  await renderViewer({ project: createCheckedProject({ design: createFailingDesign() }) });
  expect(await screen.findByRole('radio', { name: 'Framing' })).toBeChecked();
});

test('a pressed preset is selected', async () => {
  await renderViewer();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Top' }));
  expect(screen.getByRole('radio', { name: 'Top' })).toBeChecked();
});

test('Snapshot saves a file named after the project', async () => {
  const { photoLibrary } = await renderViewer();
  await pressButton('Snapshot');
  await screen.findByText('Saved to Photos');
  expect(photoLibrary.savePng.mock.calls[0][1]).toBe('Kitchen deck 3D.png');
});

test('the denial toast opens Settings', async () => {
  const { photoLibrary } = await renderViewer();
  photoLibrary.savePng.mockResolvedValue('denied');
  await pressButton('Snapshot');
  await fireEvent.press(await screen.findByText('Open Settings'));
  expect(photoLibrary.openSettings).toHaveBeenCalledTimes(1);
});

test('a failed save is reported', async () => {
  const { photoLibrary } = await renderViewer();
  photoLibrary.savePng.mockRejectedValue(new Error('disk full'));
  await pressButton('Snapshot');
  expect(await screen.findByText('Couldn’t save the image')).toBeOnTheScreen();
});

test('Try again recovers from a graphics failure', async () => {
  const gl = new FakeGlContext();
  gl.isLinkSuccessful = false;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderViewer({ gl });
  await screen.findByText('3D view unavailable');
  await pressButton('Try again');
  await createSurface();
  expect(await screen.findByRole('button', { name: 'Snapshot' })).toBeOnTheScreen();
});

import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { useCameraGesture } from './use-camera-gesture';
import type { CameraCommand } from '../../scene/camera/camera-controller';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

function GestureArea({ onCommand }: { onCommand: (command: CameraCommand) => void }) {
  return (
    <GestureDetector gesture={useCameraGesture(onCommand)}>
      <View />
    </GestureDetector>
  );
}

async function performGesture(
  testId: 'camera-pan' | 'camera-pinch',
  ...updates: Record<string, number>[]
) {
  const commands: CameraCommand[] = [];
  await render(<GestureArea onCommand={(command) => commands.push(command)} />, {
    wrapper: GestureHandlerRootView,
  });
  const gesture = createGestureController(testId);
  await act(() => {
    gesture.begin();
    gesture.activate();
    for (const update of updates) gesture.update(update);
    gesture.end({ velocityX: 1000, velocityY: 0 });
  });
  return commands;
}

test('one pointer orbits and continues after its release', async () => {
  expect(
    await performGesture('camera-pan', { numberOfPointers: 1, translationX: 30, translationY: 5 }),
  ).toEqual([
    { type: 'orbit', translation: { x: 30, y: 5 } },
    { type: 'orbit', translation: { x: 80, y: 0 } },
  ]);
});

test('a two-pointer drag still pans after one pointer lifts', async () => {
  const commands = await performGesture(
    'camera-pan',
    { numberOfPointers: 2, translationX: 30 },
    { numberOfPointers: 1, translationX: 40 },
  );
  expect(commands.map((command) => command.type)).toEqual(['pan', 'pan']);
});

test('a pinch zooms about its focal point', async () => {
  expect(await performGesture('camera-pinch', { scale: 2, focalX: 10, focalY: 20 })).toEqual([
    { type: 'zoom', scale: 2, focalPoint: { x: 10, y: 20 } },
  ]);
});

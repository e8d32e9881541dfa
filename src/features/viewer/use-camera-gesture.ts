import { useRef } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { CameraCommand } from '../../scene/camera/camera-controller';

/** A released drag continues as far as its velocity would carry it in this time. */
const FLING_TIME_SECONDS = 0.08;
const MAX_TAP_DISTANCE = 10;

/** One pointer orbits, two pointers pan and zoom, and a double tap fits the deck. */
export function useCameraGesture(
  moveCamera: (command: CameraCommand) => void,
): ReturnType<typeof useSimultaneousGestures> {
  // Two pointers never lift at the same instant, and the remaining one must not start an orbit.
  const hasHadTwoPointers = useRef(false);

  // The GL context belongs to the JavaScript thread, so no callback is a worklet.
  const pan = usePanGesture({
    testID: 'camera-pan',
    runOnJS: true,
    averageTouches: true,
    onBegin: () => {
      hasHadTwoPointers.current = false;
    },
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) hasHadTwoPointers.current = true;
      moveCamera({
        type: hasHadTwoPointers.current ? 'pan' : 'orbit',
        translation: { x: changeX, y: changeY },
      });
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      if (canceled || hasHadTwoPointers.current) return;
      moveCamera({
        type: 'orbit',
        translation: { x: velocityX * FLING_TIME_SECONDS, y: velocityY * FLING_TIME_SECONDS },
      });
    },
  });
  const pinch = usePinchGesture({
    testID: 'camera-pinch',
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      hasHadTwoPointers.current = true;
      moveCamera({ type: 'zoom', scale: scaleChange, focalPoint: { x: focalX, y: focalY } });
    },
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => moveCamera({ type: 'fit' }),
  });
  return useSimultaneousGestures(pan, pinch, doubleTap);
}

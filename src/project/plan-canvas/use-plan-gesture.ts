import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import type { ViewportStore } from './viewport-store';
import type { ViewPoint } from '../../drawing/drawing';

/** A pointer that moves fewer points than this is a tap. */
const DRAG_THRESHOLD = 8;
const TAP_TIMEOUT_MS = 2000;

/** Receives the input of one pointer. Each press ends with `onRelease` or `onCancel`. */
export type PointerHandlers = {
  /** Returns true to receive the moves of this pointer; otherwise they pan the view. */
  onPress: (point: ViewPoint) => boolean;
  onMove: (point: ViewPoint) => void;
  onRelease: () => void;
  onCancel: () => void;
  onTap: (point: ViewPoint) => void;
};

/** The callbacks use stores of the JavaScript runtime, so every gesture sets `runOnJS`. */
export function usePlanGesture(store: ViewportStore, handlers?: PointerHandlers): ComposedGesture {
  const { panView, zoomView, settleView } = store.getState().actions;
  const isCapturedRef = useRef(false);

  function cancelCapture(): void {
    if (isCapturedRef.current) handlers?.onCancel();
    isCapturedRef.current = false;
  }

  const pan = usePanGesture({
    testID: 'plan-pan',
    runOnJS: true,
    minDistance: DRAG_THRESHOLD,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      settleView();
      isCapturedRef.current = handlers?.onPress({ x, y }) ?? false;
    },
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) cancelCapture();
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) cancelCapture();
      if (isCapturedRef.current) handlers?.onMove({ x, y });
      else panView(changeX, changeY);
    },
    onFinalize: ({ canceled }) => {
      settleView();
      if (canceled) cancelCapture();
      if (isCapturedRef.current) handlers?.onRelease();
      isCapturedRef.current = false;
    },
  });
  const pinch = usePinchGesture({
    testID: 'plan-pinch',
    runOnJS: true,
    onUpdate: ({ focalX, focalY, scaleChange }) => zoomView({ x: focalX, y: focalY }, scaleChange),
    onDeactivate: () => settleView(),
  });
  const tap = useTapGesture({
    testID: 'plan-tap',
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    maxDuration: TAP_TIMEOUT_MS,
    onActivate: ({ x, y }) => handlers?.onTap({ x, y }),
  });
  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}

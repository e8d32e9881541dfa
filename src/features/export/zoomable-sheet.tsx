import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import type { ViewSize } from '../../drawing/viewport';
import type { Sheet } from '../../plan-set/plan-set';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { SHADOWS, SPACING } from '../../ui/theme';

type ZoomableSheetProps = { sheet: Sheet; sheetSize: ViewSize; frameSize: ViewSize };

/** The sheet is rasterized once at this width, so that a gesture only transforms a texture. */
const RASTER_WIDTH_PX = 3200;
/** Screen points per sheet point. */
const MAX_MAGNIFICATION = 3;
const ZOOM_STEP = 2;
const TAP_TOLERANCE = 12;

export function ZoomableSheet({
  sheet,
  sheetSize,
  frameSize: { width: frameWidth, height: frameHeight },
}: ZoomableSheetProps): ReactElement {
  const width = RASTER_WIDTH_PX / PixelRatio.get();
  const height = (width * sheetSize.height) / sheetSize.width;
  const fitScale = Math.min(
    (frameWidth - SPACING.xxl) / width,
    (frameHeight - SPACING.xxl) / height,
  );
  const maxScale = Math.max(fitScale, (MAX_MAGNIFICATION * sheetSize.width) / width);
  // x and y are the offset of the sheet's center from the frame's center.
  const view = useSharedValue({ scale: fitScale, x: 0, y: 0 });

  const setView = (scale: number, x: number, y: number): void => {
    'worklet';
    const maxX = Math.max(0, (width * scale - frameWidth) / 2);
    const maxY = Math.max(0, (height * scale - frameHeight) / 2);
    view.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  const zoomView = (factor: number, focusX: number, focusY: number): void => {
    'worklet';
    const { scale, x, y } = view.get();
    const nextScale = clamp(scale * factor, fitScale, maxScale);
    const growth = nextScale / scale - 1;
    setView(
      nextScale,
      x + (x + frameWidth / 2 - focusX) * growth,
      y + (y + frameHeight / 2 - focusY) * growth,
    );
  };

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = view.get();
      setView(scale, x + changeX, y + changeY);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomView(scaleChange, focalX, focalY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_TOLERANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      zoomView(view.get().scale > fitScale ? 0 : ZOOM_STEP ** 2, x, y);
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const position = {
    width,
    height,
    left: (frameWidth - width) / 2,
    top: (frameHeight - height) / 2,
  };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={sheet.title}
          collapsable={false}
          style={styles.frame}
        >
          <Animated.View testID="zoomed-sheet" style={[styles.sheet, position, animatedStyle]}>
            <SvgXml xml={sheet.svg} width={width} height={height} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Card variant="floating" style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomView(1 / ZOOM_STEP, frameWidth / 2, frameHeight / 2)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoomView(ZOOM_STEP, frameWidth / 2, frameHeight / 2)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', pointerEvents: 'none', boxShadow: SHADOWS.floating },
  controls: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    padding: SPACING.xs,
  },
});

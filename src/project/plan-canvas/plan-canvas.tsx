import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { usePlanGesture, type PointerHandlers } from './use-plan-gesture';
import type { CanvasInsets, ViewportStore } from './viewport-store';
import type { FitItem, ViewSize } from '../../drawing/viewport';
import type { Point } from '../../engine/geometry/point';

type PlanCanvasProps = {
  store: ViewportStore;
  /** `fitItems`, `insets` and `focus` must keep their identity while they are unchanged. */
  fitItems: FitItem[];
  insets: CanvasInsets;
  focus?: Point;
  pointerHandlers?: PointerHandlers;
  /** Mounted once the viewport is fitted. */
  children: ReactNode;
};

/** The surface that is pinched and panned. It does not render again during a gesture. */
export function PlanCanvas({
  store,
  fitItems,
  insets,
  focus,
  pointerHandlers,
  children,
}: PlanCanvasProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  const hasContent = useStore(store, (state) => state.content !== null);
  const gesture = usePlanGesture(store, pointerHandlers);

  useLayoutEffect(() => {
    if (size) store.getState().actions.setContent({ size, insets, items: fitItems, focus });
  }, [store, size, insets, fitItems, focus]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="plan-canvas"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another screen covers can report an empty layout.
          if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
          }
        }}
        style={styles.canvas}
      >
        {hasContent && children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });

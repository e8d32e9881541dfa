import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DrawingView } from './drawing-view';
import { PlanCanvas } from './plan-canvas';
import { getPlanModel, usePlanOptions } from './use-plan-options';
import { useViewportStore } from './use-viewport-store';
import type { ViewportStore } from './viewport-store';
import { DEFAULT_PLAN_LAYERS, drawPlan } from '../../drawing/plan/draw-plan';
import { getPlanFitItems } from '../../drawing/plan/plan-fit';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { SPACING } from '../../ui/theme';
import { useProjectState } from '../project-context';

function PreviewDrawing({
  store,
  model,
}: {
  store: ViewportStore;
  model: PlanModel;
}): ReactElement {
  const options = usePlanOptions();
  const scale = useStore(store, (state) => state.viewport.scale);
  const drawing = useMemo(
    () =>
      drawPlan(
        model,
        { scale, offsetX: 0, offsetY: 0 },
        { ...options, layers: DEFAULT_PLAN_LAYERS },
      ),
    [model, scale, options],
  );
  return <DrawingView store={store} drawing={drawing} units={options.units} />;
}

/** The read-only plan of the open project, with its check marks. It fills its parent. */
export function PlanPreview(): ReactElement {
  const store = useViewportStore();
  const model = getPlanModel(useProjectState((state) => state.project.design));
  const { theme, units, highlight } = usePlanOptions();
  const { left, bottom } = useSafeAreaInsets();
  const fitItems = useMemo(
    () => getPlanFitItems(model, theme, units, highlight),
    [model, theme, units, highlight],
  );
  const insets = useMemo(
    () => ({
      top: SPACING.xxl,
      right: SPACING.xxl,
      bottom: SPACING.xxl + bottom,
      left: SPACING.xxl + left,
    }),
    [left, bottom],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={highlight ? `Deck plan: ${highlight.text}` : 'Deck plan'}
      style={styles.preview}
    >
      <PlanCanvas store={store} fitItems={fitItems} insets={insets}>
        <PreviewDrawing store={store} model={model} />
      </PlanCanvas>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });

import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { useStore } from 'zustand';

import { useDesignerState, useDisplayedDesign } from './designer-context';
import { drawPlan, type PlanLayers } from '../../drawing/plan/draw-plan';
import type { EdgeDimension } from '../../drawing/plan/edge-dimensions';
import type { EditingOverlay } from '../../drawing/plan/editing-layers';
import type { DragResult } from '../../editor/drag-target';
import { getEditErrorMessage } from '../../editor/edit-result';
import type { EditTarget } from '../../editor/hit-test';
import type { DeckDesign } from '../../engine/design/deck-design';
import { layoutStairs } from '../../engine/stairs/layout-stairs';
import { getFlightEnvelope } from '../../engine/stairs/stair-conflicts';
import type { Units } from '../../engine/units/units';
import { DrawingView } from '../../project/plan-canvas/drawing-view';
import {
  getDraftPlanModel,
  getPlanModel,
  usePlanOptions,
} from '../../project/plan-canvas/use-plan-options';
import type { ViewportStore } from '../../project/plan-canvas/viewport-store';
import { useProjectState } from '../../project/project-context';

function createOverlay(
  design: DeckDesign,
  selection: EditTarget | null,
  preview: DragResult | null,
  units: Units,
): EditingOverlay {
  if (!preview?.error) {
    return { handles: design.vertices, selection, guides: preview?.guides ?? [], rejection: null };
  }
  const { vertices } = preview.design;
  const polygon =
    selection?.type === 'stair'
      ? getFlightEnvelope(layoutStairs(preview.design)[selection.index])
      : vertices;
  return {
    handles: vertices,
    selection,
    guides: [],
    rejection: { polygon, message: getEditErrorMessage(preview.error, units) },
  };
}

type DesignerDrawingProps = {
  viewportStore: ViewportStore;
  layers: PlanLayers;
  dimensionsRef: Ref<EdgeDimension[]>;
};

/** The only part of the canvas that renders on each step of a drag or a zoom. */
export function DesignerDrawing({
  viewportStore,
  layers,
  dimensionsRef,
}: DesignerDrawingProps): ReactElement {
  const options = usePlanOptions();
  const design = useDisplayedDesign();
  const isCommitted = useProjectState((state) => state.project.design === design);

  const selection = useDesignerState((state) => state.selection);
  const preview = useDesignerState(({ gesture }) =>
    gesture.type === 'dragging' ? gesture.preview : null,
  );
  const scale = useStore(viewportStore, (state) => state.viewport.scale);

  const drawing = useMemo(() => {
    const { theme, units } = options;
    const overlay = createOverlay(design, selection, preview, units);
    // The member ids of the check marks belong to the committed design.
    const markedOptions = isCommitted ? options : { theme, units };
    return drawPlan(
      preview && !isCommitted ? getDraftPlanModel(design) : getPlanModel(design),
      { scale, offsetX: 0, offsetY: 0 },
      { ...markedOptions, layers, overlay },
    );
  }, [design, isCommitted, layers, options, preview, scale, selection]);
  useImperativeHandle(dimensionsRef, () => drawing.dimensions, [drawing]);

  return <DrawingView store={viewportStore} drawing={drawing} units={options.units} />;
}

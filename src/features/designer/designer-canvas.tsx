import { useMemo, useRef, type ReactElement } from 'react';

import { AccessibleTargets } from './accessible-targets';
import { useDesignerState } from './designer-context';
import { DesignerDrawing } from './designer-drawing';
import { selectLengthTarget } from './designer-store';
import type { DesignerSettings } from './use-designer-settings';
import { usePointerHandlers } from './use-pointer-handlers';
import type { EdgeDimension } from '../../drawing/plan/edge-dimensions';
import { getPlanFitItems } from '../../drawing/plan/plan-fit';
import { createFitItems } from '../../drawing/viewport';
import { getTargetCenter } from '../../editor/hit-test';
import { PlanCanvas } from '../../project/plan-canvas/plan-canvas';
import { getPlanModel, usePlanOptions } from '../../project/plan-canvas/use-plan-options';
import type { CanvasInsets, ViewportStore } from '../../project/plan-canvas/viewport-store';
import { useProjectState } from '../../project/project-context';

type DesignerCanvasProps = {
  viewportStore: ViewportStore;
  insets: CanvasInsets;
  settings: DesignerSettings;
};

/** The editable plan. While Properties is open, it accepts drags but no selection. */
export function DesignerCanvas({
  viewportStore,
  insets,
  settings: { layers, isSnapping },
}: DesignerCanvasProps): ReactElement {
  const design = useProjectState((state) => state.project.design);
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const draftDesign = useDesignerState((state) => state.draftDesign);
  const lengthTarget = useDesignerState(selectLengthTarget);
  const { theme, units, highlight } = usePlanOptions();
  const dimensionsRef = useRef<EdgeDimension[]>([]);
  const handlers = usePointerHandlers({ viewportStore, dimensionsRef, isSnapping });

  // The committed outline stays in view, so that the first digit of a length does not zoom in.
  const fitItems = useMemo(() => {
    const items = getPlanFitItems(getPlanModel(draftDesign ?? design), theme, units, highlight);
    return draftDesign ? [...items, ...createFitItems(design.vertices)] : items;
  }, [design, draftDesign, theme, units, highlight]);

  const focus = useMemo(
    () => (lengthTarget ? getTargetCenter(design, lengthTarget) : undefined),
    [design, lengthTarget],
  );

  return (
    <PlanCanvas
      store={viewportStore}
      fitItems={fitItems}
      insets={insets}
      focus={focus}
      pointerHandlers={handlers}
    >
      <DesignerDrawing
        viewportStore={viewportStore}
        layers={layers}
        dimensionsRef={dimensionsRef}
      />
      {!isPropertiesOpen && (
        <AccessibleTargets viewportStore={viewportStore} onActivate={handlers.onActivate} />
      )}
    </PlanCanvas>
  );
}

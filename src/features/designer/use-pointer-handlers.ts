import isEqual from 'fast-deep-equal';
import type { RefObject } from 'react';

import { useDesignerStore } from './designer-context';
import type { ViewPoint } from '../../drawing/drawing';
import { getLabelBounds } from '../../drawing/labels';
import type { EdgeDimension } from '../../drawing/plan/edge-dimensions';
import { convertToPlan } from '../../drawing/viewport';
import { findEditTarget, type EditTarget } from '../../editor/hit-test';
import { getSnapSettings } from '../../editor/snapping';
import type { DeckDesign } from '../../engine/design/deck-design';
import { doBoundsOverlap, getBounds } from '../../engine/geometry/bounds';
import type { PointerHandlers } from '../../project/plan-canvas/use-plan-gesture';
import type { ViewportStore } from '../../project/plan-canvas/viewport-store';
import { useProjectStore } from '../../project/project-context';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

/** Extends a dimension label to at least MIN_TOUCH_SIZE. */
const LABEL_HIT_SLOP = 10;

type PointerOptions = {
  viewportStore: ViewportStore;
  /** The dimensions on screen, in the coordinates of the untranslated drawing. */
  dimensionsRef: RefObject<EdgeDimension[]>;
  isSnapping: boolean;
};

type DesignerPointerHandlers = PointerHandlers & {
  /** Selects `target` for a screen reader. A second activation of an edge opens its length. */
  onActivate: (target: EditTarget) => void;
};

export function usePointerHandlers({
  viewportStore,
  dimensionsRef,
  isSnapping,
}: PointerOptions): DesignerPointerHandlers {
  const projectStore = useProjectStore();
  const store = useDesignerStore();
  const { dispatchGesture, selectTarget, previewLength } = store.getState().actions;
  const getDesign = (): DeckDesign =>
    store.getState().draftDesign ?? projectStore.getState().project.design;

  function findTarget(point: ViewPoint): EditTarget | null {
    const { viewport } = viewportStore.getState();
    return findEditTarget(
      getDesign(),
      convertToPlan(point, viewport),
      MIN_TOUCH_SIZE / 2 / viewport.scale,
    );
  }

  function findDimensionTarget({ x, y }: ViewPoint, hitSlop: number): EditTarget | null {
    const { offsetX, offsetY } = viewportStore.getState().viewport;
    const pointBounds = getBounds([{ x: x - offsetX, y: y - offsetY }]);
    const dimension = dimensionsRef.current.find(({ label }) =>
      doBoundsOverlap(getLabelBounds(label), pointBounds, hitSlop),
    );
    return dimension ? { type: 'edge', index: dimension.edgeIndex } : null;
  }

  /** An open length entry commits its draft first, and continues on `target` if that is an edge. */
  function activateTarget(target: EditTarget | null, canOpenEntry: boolean): void {
    const { selection, draftDesign } = store.getState();
    if (draftDesign) projectStore.getState().actions.commitDesign(draftDesign);
    selectTarget(target);
    const isEntryRequested = draftDesign !== null || (canOpenEntry && isEqual(target, selection));
    if (target?.type === 'edge' && isEntryRequested) previewLength(getDesign());
  }

  return {
    onPress(point) {
      const target = store.getState().draftDesign ? null : findTarget(point);
      if (!target) return false;
      const { viewport } = viewportStore.getState();
      dispatchGesture({
        type: 'press',
        design: getDesign(),
        target,
        point: convertToPlan(point, viewport),
      });
      return true;
    },
    onMove(point) {
      const { viewport } = viewportStore.getState();
      const snapSettings = isSnapping
        ? getSnapSettings(projectStore.getState().project.units, viewport.scale)
        : null;
      dispatchGesture({ type: 'move', point: convertToPlan(point, viewport), snapSettings });
    },
    onRelease: () => dispatchGesture({ type: 'release' }),
    onCancel: () => dispatchGesture({ type: 'cancel' }),
    onTap(point) {
      if (projectStore.getState().isPropertiesOpen) return;
      const target = findTarget(point);
      const dimensionTarget = findDimensionTarget(point, target ? 0 : LABEL_HIT_SLOP);
      activateTarget(dimensionTarget ?? target, dimensionTarget !== null);
    },
    onActivate: (target) => activateTarget(target, true),
  };
}

import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDesignerState } from './designer-context';
import { convertToView } from '../../drawing/viewport';
import { getTargetCenter, type EditTarget } from '../../editor/hit-test';
import { getEdges, type Edge } from '../../engine/geometry/polygon';
import { formatExactLength } from '../../engine/units/format';
import type { ViewportStore } from '../../project/plan-canvas/viewport-store';
import { useProject } from '../../project/project-context';
import type { Project } from '../../protocol/project-schema';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

type TargetDescription = { target: EditTarget; label: string };

/** In steps of 45 degrees from +x toward +y. */
const SIDE_NAMES = [
  'right',
  'bottom right',
  'bottom',
  'bottom left',
  'left',
  'top left',
  'top',
  'top right',
];
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function getSideName({ outwardNormal }: Edge): string {
  const turns = Math.atan2(outwardNormal.y, outwardNormal.x) / (2 * Math.PI);
  return SIDE_NAMES[Math.round((turns + 1) * SIDE_NAMES.length) % SIDE_NAMES.length];
}

function describeTargets({ design, units }: Project): TargetDescription[] {
  const edges = getEdges(design.vertices).map((edge): TargetDescription => {
    const houseSuffix = design.houseEdgeIndexes.includes(edge.index) ? ', against the house' : '';
    return {
      target: { type: 'edge', index: edge.index },
      label: `Edge ${edge.index + 1}, ${getSideName(edge)}, ${formatExactLength(edge.lengthMm, units)}${houseSuffix}`,
    };
  });
  const stairs = design.properties.stairs.map(
    ({ edgeIndex, widthMm }, index): TargetDescription => ({
      target: { type: 'stair', index },
      label: `Stairs on edge ${edgeIndex + 1}, ${formatExactLength(widthMm, units)} wide`,
    }),
  );
  const corners = design.vertices.map((_, index): TargetDescription => ({
    target: { type: 'vertex', index },
    label: `Corner ${index + 1}`,
  }));
  return [...edges, ...stairs, ...corners];
}

type AccessibleTargetsProps = {
  viewportStore: ViewportStore;
  onActivate: (target: EditTarget) => void;
};

/** One invisible screen reader element per edge, stair and corner. Touches go to the canvas. */
export function AccessibleTargets({
  viewportStore,
  onActivate,
}: AccessibleTargetsProps): ReactElement[] {
  const project = useProject();
  const selection = useDesignerState((state) => state.selection);
  const viewport = useStore(viewportStore, (state) => state.settledViewport);
  return describeTargets(project).map(({ target, label }) => {
    const { x, y } = convertToView(getTargetCenter(project.design, target), viewport);
    const isSelected = isEqual(target, selection);
    return (
      <View
        key={`${target.type}-${target.index}`}
        accessible
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={
          isSelected && target.type === 'edge'
            ? 'Changes its length'
            : 'Shows its actions after the plan'
        }
        // VoiceOver reports a double tap as onAccessibilityTap, and TalkBack as the activate action.
        onAccessibilityTap={() => onActivate(target)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(target)}
        style={[styles.target, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});

import type { EditTarget } from '../../editor/hit-test';
import { getAdjacentEdge } from '../../editor/outline-edits';
import { getStairEdge } from '../../editor/stair-edits';
import type { DeckDesign } from '../../engine/design/deck-design';
import { isRegularShape } from '../../engine/design/templates';
import { getEdges } from '../../engine/geometry/polygon';
import { getAcrossFlatsMm } from '../../engine/geometry/regular-polygon';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';

/** Formats the lengths that change while `target` is dragged. */
export function formatDragLengths(design: DeckDesign, target: EditTarget, units: Units): string {
  const formatLengths = (...lengthsMm: number[]): string =>
    lengthsMm.map((lengthMm) => formatExactLength(lengthMm, units)).join(' and ');
  if (target.type === 'stair') {
    const { offsetMm, widthMm } = design.properties.stairs[target.index];
    const remainderMm = Math.max(
      0,
      getStairEdge(design, target.index).lengthMm - offsetMm - widthMm,
    );
    return `${formatLengths(offsetMm, remainderMm)} to the corners`;
  }
  if (isRegularShape(design.shape))
    return `${formatLengths(getAcrossFlatsMm(design.vertices))} across`;
  const edges = getEdges(design.vertices);
  const steps = target.type === 'edge' ? [-1, 1] : [-1, 0];
  return `Edges ${formatLengths(...steps.map((step) => getAdjacentEdge(edges, edges[target.index], step).lengthMm))}`;
}

import type { EditTarget } from '../../editor/hit-test';
import { getStairEdge } from '../../editor/stair-edits';
import type { DeckDesign } from '../../engine/design/deck-design';
import { isRegularShape } from '../../engine/design/templates';
import { getNextEdge, getPreviousEdge } from '../../engine/geometry/adjacent-edges';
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
  if (isRegularShape(design.shape)) {
    return `${formatLengths(getAcrossFlatsMm(design.vertices))} across`;
  }
  const edges = getEdges(design.vertices);
  const edge = edges[target.index];
  const incoming = getPreviousEdge(edges, edge);
  const outgoing = target.type === 'edge' ? getNextEdge(edges, edge) : edge;
  return `Edges ${formatLengths(incoming.lengthMm, outgoing.lengthMm)}`;
}

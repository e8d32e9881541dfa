import type { EditResult } from './edit-result';
import type { EditTarget } from './hit-test';
import { getOutlineCenter, moveEdge, moveVertex, scaleOutline } from './outline-edits';
import {
  roundToStep,
  snapEdgeOffset,
  snapStairOffset,
  snapVertex,
  type Snap,
  type SnapSettings,
} from './snapping';
import { getStairEdge, moveStair } from './stair-edits';
import type { DeckDesign } from '../engine/design/deck-design';
import { isRegularShape } from '../engine/design/templates';
import { getPreviousEdge } from '../engine/geometry/adjacent-edges';
import { intersectLines } from '../engine/geometry/line';
import {
  getDotProduct,
  interpolatePoints,
  movePoint,
  subtractPoints,
  type Point,
} from '../engine/geometry/point';
import { getEdges, type Edge } from '../engine/geometry/polygon';
import { getAcrossFlatsMm } from '../engine/geometry/regular-polygon';
import type { Segment } from '../engine/geometry/segment';

export type DragResult = EditResult & { guides: Segment[] };

/** `snapSettings` is null when snapping is off. */
type Drag = { target: EditTarget; displacement: Point; snapSettings: SnapSettings | null };

function dragStair(design: DeckDesign, { target, displacement, snapSettings }: Drag): DragResult {
  const { widthMm, offsetMm } = design.properties.stairs[target.index];
  const edge = getStairEdge(design, target.index);
  const { value, guides } = snapStairOffset(
    edge,
    widthMm,
    offsetMm + getDotProduct(displacement, edge.direction),
    snapSettings,
  );
  return { ...moveStair(design, target.index, value), guides };
}

/** Scales the shape by the radial part of the displacement, and snaps its width across the flats. */
function dragRegularShape(
  design: DeckDesign,
  { target, displacement, snapSettings }: Drag,
): DragResult {
  const { start, end } = getEdges(design.vertices)[target.index];
  const center = getOutlineCenter(design);
  const midpoint = interpolatePoints(start, end, 0.5);
  const radius = subtractPoints(target.type === 'vertex' ? start : midpoint, center);
  const widthMm = getAcrossFlatsMm(design.vertices);
  const draggedWidthMm =
    widthMm * (1 + getDotProduct(displacement, radius) / getDotProduct(radius, radius));
  const snappedWidthMm = snapSettings
    ? roundToStep(draggedWidthMm, snapSettings.gridStepMm)
    : draggedWidthMm;
  return { ...scaleOutline(design, snappedWidthMm / widthMm), guides: [] };
}

/** Returns the snapped part of the displacement that is perpendicular to `edge`. */
function getEdgeOffset(
  edges: Edge[],
  edge: Edge,
  { displacement, snapSettings }: Drag,
): Snap<number> {
  return snapEdgeOffset(edges, edge, getDotProduct(displacement, edge.outwardNormal), snapSettings);
}

function dragEdge(design: DeckDesign, drag: Drag): DragResult {
  const edges = getEdges(design.vertices);
  const { value, guides } = getEdgeOffset(edges, edges[drag.target.index], drag);
  return { ...moveEdge(design, drag.target.index, value), guides };
}

function dragCustomVertex(
  design: DeckDesign,
  { target, displacement, snapSettings }: Drag,
): DragResult {
  const position = movePoint(design.vertices[target.index], displacement, 1);
  const { value, guides } = snapVertex(
    getEdges(design.vertices),
    target.index,
    position,
    snapSettings,
  );
  return { ...moveVertex(design, target.index, value), guides };
}

/** Snaps each of the two edges at the vertex, and moves the vertex to their intersection. */
function dragTemplateVertex(design: DeckDesign, drag: Drag): DragResult {
  const { target } = drag;
  const edges = getEdges(design.vertices);
  const vertexEdges = [getPreviousEdge(edges, edges[target.index]), edges[target.index]];
  const [incoming, outgoing] = vertexEdges.map((edge) => {
    const { value, guides } = getEdgeOffset(edges, edge, drag);
    return {
      origin: movePoint(edge.start, edge.outwardNormal, value),
      direction: edge.direction,
      guides,
    };
  });
  return {
    ...moveVertex(design, target.index, intersectLines(incoming, outgoing)),
    guides: [...incoming.guides, ...outgoing.guides],
  };
}

/** Returns the result of dragging `drag.target` from its position in `design`. */
export function dragTarget(design: DeckDesign, drag: Drag): DragResult {
  if (drag.target.type === 'stair') return dragStair(design, drag);
  if (isRegularShape(design.shape)) return dragRegularShape(design, drag);
  if (drag.target.type === 'edge') return dragEdge(design, drag);
  return design.shape === 'custom'
    ? dragCustomVertex(design, drag)
    : dragTemplateVertex(design, drag);
}

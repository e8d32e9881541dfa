import type { DeckDesign } from '../engine/design/deck-design';
import { getBounds, getBoundsCenter } from '../engine/geometry/bounds';
import { createEdgeRectangle } from '../engine/geometry/edge-coordinates';
import { getDistance, interpolatePoints, type Point } from '../engine/geometry/point';
import { getEdges, isPointInPolygon, type Edge } from '../engine/geometry/polygon';
import { getClosestPoint, getDistanceToSegment } from '../engine/geometry/segment';
import { layoutStairs } from '../engine/stairs/layout-stairs';

/** A part of the design that the user can select and drag. */
export type EditTarget = { type: 'vertex' | 'edge' | 'stair'; index: number };

/** Each vertex takes at most this part of an edge, so the middle of a short edge selects the edge. */
const MAX_VERTEX_FRACTION = 1 / 3;

/** This part of the radius beyond an edge selects the edge even where a stair descends from it. */
const STAIR_CLEARANCE_FRACTION = 1 / 3;

function findOutlineTarget(edges: Edge[], point: Point, radiusMm: number): EditTarget | null {
  const distancesMm = edges.map((edge) => getDistanceToSegment(point, edge));
  const minDistanceMm = Math.min(...distancesMm);
  if (minDistanceMm > radiusMm) return null;
  const edge = edges[distancesMm.indexOf(minDistanceMm)];
  const alongMm = getDistance(edge.start, getClosestPoint(edge, point));
  const vertexRangeMm = Math.min(radiusMm, edge.lengthMm * MAX_VERTEX_FRACTION);
  if (alongMm <= vertexRangeMm) return { type: 'vertex', index: edge.index };
  if (alongMm >= edge.lengthMm - vertexRangeMm) {
    return { type: 'vertex', index: (edge.index + 1) % edges.length };
  }
  return { type: 'edge', index: edge.index };
}

/** A stair's hit area is at least one touch diameter long. */
function findStairTarget(
  design: DeckDesign,
  edges: Edge[],
  point: Point,
  radiusMm: number,
): EditTarget | null {
  const flight = layoutStairs(design).find(({ stairIndex, totalRunMm }) => {
    const { edgeIndex, offsetMm, widthMm } = design.properties.stairs[stairIndex];
    const hitArea = createEdgeRectangle(
      edges[edgeIndex],
      { min: offsetMm, max: offsetMm + widthMm },
      { min: radiusMm * STAIR_CLEARANCE_FRACTION, max: Math.max(totalRunMm, 2 * radiusMm) },
    );
    return isPointInPolygon(point, hitArea);
  });
  return flight ? { type: 'stair', index: flight.stairIndex } : null;
}

export function getTargetCenter(design: DeckDesign, { type, index }: EditTarget): Point {
  const { vertices } = design;
  if (type === 'vertex') return vertices[index];
  if (type === 'edge') {
    return interpolatePoints(vertices[index], vertices[(index + 1) % vertices.length], 0.5);
  }
  return getBoundsCenter(getBounds(layoutStairs(design)[index].footprint));
}

/** Returns the target within `radiusMm` of `point`: a vertex before a stair before an edge. */
export function findEditTarget(
  design: DeckDesign,
  point: Point,
  radiusMm: number,
): EditTarget | null {
  const edges = getEdges(design.vertices);
  const outlineTarget = findOutlineTarget(edges, point, radiusMm);
  if (outlineTarget?.type === 'vertex') return outlineTarget;
  return findStairTarget(design, edges, point, radiusMm) ?? outlineTarget;
}

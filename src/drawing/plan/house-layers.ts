import type { PlanModel } from './plan-model';
import { clipPolygonToHalfPlane } from '../../engine/geometry/clipping';
import { doesPolygonOverlapConvex, getExtent } from '../../engine/geometry/convex';
import { createEdgeRectangle } from '../../engine/geometry/edge-coordinates';
import { getDotProduct, type Point } from '../../engine/geometry/point';
import type { Edge } from '../../engine/geometry/polygon';
import { reverseVector } from '../../engine/geometry/vector';
import { getFlightEnvelope } from '../../engine/stairs/stair-conflicts';
import { TOLERANCE_MM } from '../../engine/units/units';
import type { DrawingPath, Paint } from '../drawing';
import { drawPolygons } from '../paths';
import type { Viewport } from '../viewport';

/** Reaches beyond the screen at the smallest scale. */
const UNBOUNDED_RANGE_MM = { min: -400_000, max: 400_000 };

function getHouseEdges({ design, edges }: PlanModel): Edge[] {
  return design.houseEdgeIndexes.map((edgeIndex) => edges[edgeIndex]);
}

export function getHouseEdgeEnds(model: PlanModel): Point[] {
  return getHouseEdges(model).flatMap(({ start, end }) => [start, end]);
}

export function findLongestHouseEdge(model: PlanModel): Edge | undefined {
  return getHouseEdges(model).sort((a, b) => b.lengthMm - a.lengthMm)[0];
}

/**
 * Returns the wings of the house, bounded only by the walls that the design defines.
 * A wing that would then cover the deck or a stair keeps its size.
 */
export function extendHouseWings(model: PlanModel): Point[][] {
  const { design, framing, house, blockedFlights } = model;
  const freeFlights = framing.stairFlights.filter((flight) => !blockedFlights.includes(flight));
  const obstacles = [design.vertices, ...freeFlights.map(getFlightEnvelope)];
  return (house?.wings ?? []).map((wing) => {
    const walls = getHouseEdges(model).filter(
      ({ start, outwardNormal }) =>
        Math.abs(getExtent(wing, outwardNormal).min - getDotProduct(start, outwardNormal)) <=
        TOLERANCE_MM,
    );
    if (walls.length === 0) return wing;
    let extendedWing = createEdgeRectangle(walls[0], UNBOUNDED_RANGE_MM, UNBOUNDED_RANGE_MM);
    for (const { start, outwardNormal } of walls) {
      const normal = reverseVector(outwardNormal);
      extendedWing = clipPolygonToHalfPlane(extendedWing, normal, getDotProduct(start, normal));
    }
    return obstacles.some((obstacle) => doesPolygonOverlapConvex(obstacle, extendedWing))
      ? wing
      : extendedWing;
  });
}

/** Draws the union of `wings`. The opaque fill covers the strokes inside the union. */
export function drawHouse(
  wings: readonly Point[][],
  viewport: Viewport,
  { fill, stroke, strokeWidth }: Required<Pick<Paint, 'fill' | 'stroke' | 'strokeWidth'>>,
): DrawingPath[] {
  const walls = drawPolygons(wings, viewport, { stroke, strokeWidth: 2 * strokeWidth });
  return [walls, { data: walls.data, fill }];
}

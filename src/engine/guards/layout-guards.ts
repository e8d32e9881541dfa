import { GUARD_INSET_MM, HALF_GUARD_POST_MM } from './guard-dimensions';
import type { DeckDesign } from '../design/deck-design';
import type { Interval } from '../geometry/clipping';
import { getCyclicItem } from '../geometry/cyclic-item';
import { getEdgePoint, projectOntoEdge } from '../geometry/edge-coordinates';
import { getCrossingStation, type Line } from '../geometry/line';
import { getCrossProduct, type Point } from '../geometry/point';
import { getEdges, getSignedArea, type Edge } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { subtractIntervals } from '../geometry/subtract-intervals';
import { reverseVector } from '../geometry/vector';
import type { StairFlight } from '../stairs/stair-flight';
import { TOLERANCE_MM } from '../units/units';

/** The part `along` an edge of the line that is GUARD_INSET_MM inside it. */
type InsetLine = { edge: Edge; along: Interval };

/** A straight guard between the nominal centers of its end posts, before they avoid the framing. */
export type GuardRun = Segment & InsetLine;

/** Around a sharp notch, two guards that would meet further than this beyond it end separately. */
const MITER_LIMIT_MM = 200;
const PARALLEL_EPSILON = 1e-6;

function createCenterline(edge: Edge): Line {
  return { origin: getEdgePoint(edge, 0, -GUARD_INSET_MM), direction: edge.direction };
}

/** Ends `line` and starts `next` at their intersection, if they have one within the miter limit. */
function joinLines(line: InsetLine, next: InsetLine): void {
  const centerline = createCenterline(line.edge);
  const nextCenterline = createCenterline(next.edge);
  if (
    Math.abs(getCrossProduct(centerline.direction, nextCenterline.direction)) < PARALLEL_EPSILON
  ) {
    return;
  }
  const endMm = getCrossingStation(centerline, nextCenterline);
  const startMm = getCrossingStation(nextCenterline, centerline);
  if (endMm > line.along.max + MITER_LIMIT_MM || startMm < next.along.min - MITER_LIMIT_MM) return;
  line.along.max = endMm;
  next.along.min = startMm;
}

/**
 * Returns the edges in positive winding, so that the winding of a design cannot change its guards.
 */
function getOrientedEdges(vertices: Point[]): Edge[] {
  const edges = getEdges(vertices);
  if (getSignedArea(vertices) > 0) return edges;
  return edges.reverse().map((edge) => ({
    ...edge,
    start: edge.end,
    end: edge.start,
    direction: reverseVector(edge.direction),
  }));
}

/** Returns the inset outline. The inset consumes a short edge beside a sharp corner. */
function insetOutline(vertices: Point[]): InsetLine[] {
  const lines = getOrientedEdges(vertices).map((edge) => ({
    edge,
    along: { min: 0, max: edge.lengthMm },
  }));
  lines.forEach((line, index) => joinLines(line, getCyclicItem(lines, index + 1)));
  while (lines.length > 2) {
    const lengthsMm = lines.map(({ along }) => along.max - along.min);
    const shortestMm = Math.min(...lengthsMm);
    if (shortestMm > 0) return lines;
    const index = lengthsMm.indexOf(shortestMm);
    lines.splice(index, 1);
    joinLines(getCyclicItem(lines, index - 1), getCyclicItem(lines, index));
  }
  return [];
}

/** Returns the centerlines of the guards on the open edges, with an opening for each flight. */
export function layoutGuards(
  design: DeckDesign,
  flights: Pick<StairFlight, 'edgeIndex' | 'opening'>[],
): GuardRun[] {
  if (!design.properties.railing) return [];

  return insetOutline(design.vertices)
    .filter(({ edge }) => !design.houseEdgeIndexes.includes(edge.index))
    .flatMap(({ edge, along: edgeAlong }) => {
      const openings = flights
        .filter((flight) => flight.edgeIndex === edge.index)
        .map(({ opening }) => projectOntoEdge(edge, [opening.start, opening.end]))
        .map(({ min, max }) => ({ min: min - HALF_GUARD_POST_MM, max: max + HALF_GUARD_POST_MM }));
      return subtractIntervals(edgeAlong, openings)
        .filter(({ min, max }) => max - min > TOLERANCE_MM)
        .map((along) => ({
          edge,
          along,
          start: getEdgePoint(edge, along.min, -GUARD_INSET_MM),
          end: getEdgePoint(edge, along.max, -GUARD_INSET_MM),
        }));
    });
}

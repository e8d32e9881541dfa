import type { DeckDesign } from '../design/deck-design';
import { doBoundsOverlap, getBounds } from '../geometry/bounds';
import { clipPolygonToHalfPlane, type Interval } from '../geometry/clipping';
import {
  clipPolygonToConvex,
  doesPolygonOverlapConvex,
  getExtent,
  removeShortEdges,
} from '../geometry/convex';
import { getCyclicItem } from '../geometry/cyclic-item';
import { createEdgeRectangle } from '../geometry/edge-coordinates';
import { getDistance, getDotProduct, type Point } from '../geometry/point';
import { getArea, getEdges, type Edge } from '../geometry/polygon';
import { reverseVector } from '../geometry/vector';
import { MM_PER_FOOT, TOLERANCE_MM } from '../units/units';

const HOUSE_DEPTH_MM = 24 * MM_PER_FOOT;
const MIN_WALL_LENGTH_MM = 20 * MM_PER_FOOT;
/** A wall continues at least this far beyond the end of the deck. */
const MIN_WALL_EXTENSION_MM = 4 * MM_PER_FOOT;
/** Two unit vectors with a smaller dot product are perpendicular. */
const DOT_EPSILON = 1e-4;
/** A deck edge must reach this far into a wing to trim it. */
const INTRUSION_MM = TOLERANCE_MM / 10;

/** One straight wall: the collinear house edges from `first` to `last`. */
type WallRun = { first: Edge; last: Edge };

/** How a wall run ends. `cornerEdge` is the house edge around an outside corner of the house. */
type RunEnd = { extensionMm: number; isFree: boolean; cornerEdge?: Edge };

function getRunLengthMm({ first, last }: WallRun): number {
  return getDistance(first.start, last.end);
}

/** Returns one run that covers both runs, or null when they are not one wall clear of the deck. */
function joinRuns(a: WallRun, b: WallRun, vertices: Point[]): WallRun | null {
  const { direction, outwardNormal } = a.first;
  const across = getExtent([a.first.start, b.first.start, b.last.end], outwardNormal);
  if (across.max - across.min > INTRUSION_MM / 2) return null;
  if (getDotProduct(direction, b.first.direction) < 0) return null;

  const edges = [a.first, a.last, b.first, b.last].sort(
    (left, right) => getDotProduct(left.start, direction) - getDotProduct(right.start, direction),
  );
  const run = { first: edges[0], last: edges[edges.length - 1] };
  const strip = createEdgeRectangle(
    run.first,
    { min: 0, max: getRunLengthMm(run) },
    { min: 0, max: MM_PER_FOOT },
  );
  return doesPolygonOverlapConvex(vertices, strip) ? null : run;
}

function findWallRuns({ vertices, houseEdgeIndexes }: DeckDesign, edges: Edge[]): WallRun[] {
  const runs: WallRun[] = [];
  for (const edgeIndex of houseEdgeIndexes) {
    const run = { first: edges[edgeIndex], last: edges[edgeIndex] };
    const joinedRuns = runs.map((other) => joinRuns(other, run, vertices));
    const joinedRun = joinedRuns.find((candidate) => candidate !== null);
    if (joinedRun) runs[joinedRuns.indexOf(joinedRun)] = joinedRun;
    else runs.push(run);
  }
  return runs;
}

/**
 * Classifies the deck corner from `incoming` to `outgoing`; `neighbor` is the one outside the run.
 */
function classifyRunEnd(
  design: DeckDesign,
  incoming: Edge,
  outgoing: Edge,
  neighbor: Edge,
): RunEnd {
  const outwardTurn = getDotProduct(outgoing.direction, incoming.outwardNormal);
  const isHouseNeighbor = design.houseEdgeIndexes.includes(neighbor.index);
  if (outwardTurn < -DOT_EPSILON) {
    // At an inside corner of the house, the wing continues through its neighbor to its back wall.
    return isHouseNeighbor
      ? { extensionMm: -outwardTurn * HOUSE_DEPTH_MM, isFree: false }
      : { extensionMm: MIN_WALL_EXTENSION_MM, isFree: true };
  }
  const isSquare = Math.abs(getDotProduct(incoming.direction, outgoing.direction)) < DOT_EPSILON;
  return {
    extensionMm: 0,
    isFree: false,
    cornerEdge: isHouseNeighbor && isSquare ? neighbor : undefined,
  };
}

/**
 * Returns the extent of the wall from the start of `run`, and the house edges around its corners.
 */
function extendRun(
  design: DeckDesign,
  edges: Edge[],
  run: WallRun,
): WallRun & { along: Interval; cornerEdges: (Edge | undefined)[] } {
  const previous = getCyclicItem(edges, run.first.index - 1);
  const next = getCyclicItem(edges, run.last.index + 1);
  const ends = [
    classifyRunEnd(design, previous, run.first, previous),
    classifyRunEnd(design, run.last, next, next),
  ];
  const lengthMm = getRunLengthMm(run);
  const missingMm = MIN_WALL_LENGTH_MM - lengthMm - ends[0].extensionMm - ends[1].extensionMm;
  const freeEndCount = ends.filter((end) => end.isFree).length;
  const [startMm, endMm] = ends.map(
    (end) => end.extensionMm + (end.isFree ? Math.max(0, missingMm) / freeEndCount : 0),
  );
  return {
    ...run,
    along: { min: -startMm, max: lengthMm + endMm },
    cornerEdges: ends.map((end) => end.cornerEdge),
  };
}

/** Returns the largest convex part of `wing` that keeps its wall and is clear of `deckEdge`. */
function trimWing(wing: Point[], { first, last }: WallRun, deckEdge: Edge): Point[] {
  const ends = [deckEdge.start, deckEdge.end];
  if (!doBoundsOverlap(getBounds(wing), getBounds(ends), -INTRUSION_MM)) return wing;
  const intrusion = clipPolygonToConvex(ends, wing, INTRUSION_MM);
  if (intrusion.length === 0) return wing;

  let largest: Point[] = [];
  for (const axis of [first.outwardNormal, first.direction, deckEdge.outwardNormal]) {
    for (const normal of [axis, reverseVector(axis)]) {
      const offsetMm = getExtent(intrusion, normal).min;
      if (getExtent([first.start, last.end], normal).max > offsetMm + TOLERANCE_MM) continue;
      const candidate = removeShortEdges(clipPolygonToHalfPlane(wing, normal, offsetMm));
      if (getArea(candidate) > getArea(largest)) largest = candidate;
    }
  }
  return largest;
}

function isWingCovered(wing: Point[], other: Point[]): boolean {
  return getEdges(other).every(
    ({ start, outwardNormal }) =>
      getExtent(wing, outwardNormal).max <= getDotProduct(start, outwardNormal) + TOLERANCE_MM,
  );
}

/** Returns a convex polygon behind each wall of the house, largest first, without duplicates. */
export function layoutHouseWings(design: DeckDesign): Point[][] {
  const edges = getEdges(design.vertices);
  const walls = findWallRuns(design, edges).map((run) => extendRun(design, edges, run));
  const wings = walls
    .map((wall) => {
      // Around a square outside corner, a wing is as deep as the other wall is long.
      const cornerLengthsMm = walls
        .filter(
          ({ first, last }) => wall.cornerEdges.includes(first) || wall.cornerEdges.includes(last),
        )
        .map(({ along }) => along.max - along.min);
      const depthMm = cornerLengthsMm.length > 0 ? Math.max(...cornerLengthsMm) : HOUSE_DEPTH_MM;
      return edges.reduce(
        (wing, deckEdge) => trimWing(wing, wall, deckEdge),
        createEdgeRectangle(wall.first, wall.along, { min: 0, max: depthMm }),
      );
    })
    .filter((wing) => getArea(wing) > 0)
    .sort((a, b) => getArea(b) - getArea(a));
  return wings.filter(
    (wing, index) => !wings.slice(0, index).some((larger) => isWingCovered(wing, larger)),
  );
}

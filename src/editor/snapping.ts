import { getNextEdge, getPreviousEdge } from '../engine/geometry/adjacent-edges';
import { getEdgePoint } from '../engine/geometry/edge-coordinates';
import {
  getLinePoint,
  getOffset,
  getStation,
  intersectLines,
  type Line,
} from '../engine/geometry/line';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  rotatePoint,
  subtractPoints,
  type Point,
} from '../engine/geometry/point';
import type { Edge } from '../engine/geometry/polygon';
import type { Segment } from '../engine/geometry/segment';
import { MM_PER_INCH, TOLERANCE_MM, type Units } from '../engine/units/units';

export type SnapSettings = {
  gridStepMm: number;
  /** An alignment within this distance takes precedence over the grid. */
  toleranceMm: number;
};

/** A snapped value, and one guide for each alignment that determined it. */
export type Snap<Value> = { value: Value; guides: Segment[] };

const GRID_STEPS_MM: Record<Units, number[]> = {
  imperial: [1, 3, 6, 12, 24].map((inches) => inches * MM_PER_INCH),
  metric: [10, 50, 100, 500],
};
/** A finger cannot select the steps of a finer grid. */
const MIN_GRID_STEP_PT = 3.5;
const SNAP_DISTANCE_PT = 7;
/** Two guides that are closer to parallel than this sine do not define a point. */
const MIN_GUIDE_SINE = 0.3;

const AXES: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];
const DIAGONALS: Point[] = [
  { x: Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: Math.SQRT1_2, y: -Math.SQRT1_2 },
];
const CORNER_ANGLES_RAD = [0, 45, 90, 135].map((angleDeg) => (angleDeg * Math.PI) / 180);

/** `scale` is the zoom in points per mm. */
export function getSnapSettings(units: Units, scale: number): SnapSettings {
  const stepsMm = GRID_STEPS_MM[units];
  return {
    gridStepMm:
      stepsMm.find((stepMm) => stepMm * scale >= MIN_GRID_STEP_PT) ?? Math.max(...stepsMm),
    toleranceMm: SNAP_DISTANCE_PT / scale,
  };
}

export function roundToStep(value: number, step: number, origin = 0): number {
  return origin + Math.round((value - origin) / step) * step;
}

/** Converts between grid steps on an axis and steps along the diagonal unit vector (x, y). */
function getMajorComponent({ x, y }: Point): number {
  return Math.max(Math.abs(x), Math.abs(y));
}

/** Returns the items within `toleranceMm`, nearest first. Equally near items keep their order. */
function findNearItems<Item>(
  items: Item[],
  getDistanceMm: (item: Item) => number,
  toleranceMm: number,
): Item[] {
  return items
    .filter((item) => getDistanceMm(item) <= toleranceMm)
    .sort((a, b) => Math.round((getDistanceMm(a) - getDistanceMm(b)) / TOLERANCE_MM));
}

/** Snaps the outward displacement of `edge` to another vertex or to the grid. */
export function snapEdgeOffset(
  edges: Edge[],
  edge: Edge,
  outwardMm: number,
  settings: SnapSettings | null,
): Snap<number> {
  if (!settings) return { value: outwardMm, guides: [] };
  const getOutwardMm = (vertex: Point): number =>
    getDotProduct(subtractPoints(vertex, edge.start), edge.outwardNormal);
  const previous = getPreviousEdge(edges, edge);
  const next = getNextEdge(edges, edge);
  // Alignment with the far end of a neighbor would leave that neighbor no length.
  const excludedVertices = [previous.start, edge.start, edge.end, next.end];
  const otherVertices = edges
    .map(({ start }) => start)
    .filter((other) => !excludedVertices.includes(other));
  const [vertex] = findNearItems(
    otherVertices,
    (other) => Math.abs(getOutwardMm(other) - outwardMm),
    settings.toleranceMm,
  );
  if (vertex) {
    const value = getOutwardMm(vertex);
    return {
      value,
      guides: [{ start: vertex, end: getEdgePoint(edge, edge.lengthMm / 2, value) }],
    };
  }
  // The grid starts at the far end of the longer neighbor, which therefore gets a round length.
  const gridOrigin = previous.lengthMm >= next.lengthMm ? previous.start : next.end;
  const stepMm = settings.gridStepMm * getMajorComponent(edge.outwardNormal);
  return { value: roundToStep(outwardMm, stepMm, getOutwardMm(gridOrigin)), guides: [] };
}

/** Returns the lines on which the vertex makes a multiple of 45 degrees or aligns with another. */
function listGuideLines(edges: Edge[], outgoing: Edge): Line[] {
  const incoming = getPreviousEdge(edges, outgoing);
  const listAngleLines = (origin: Point, { direction: base }: Edge): Line[] =>
    [
      ...AXES,
      ...DIAGONALS,
      ...CORNER_ANGLES_RAD.map((angleRad) => rotatePoint(base, angleRad)),
    ].map((direction) => ({ origin, direction }));
  return [
    ...listAngleLines(incoming.start, getPreviousEdge(edges, incoming)),
    ...listAngleLines(outgoing.end, getNextEdge(edges, outgoing)),
    { origin: incoming.start, direction: getDirection(incoming.start, outgoing.end) },
    ...edges
      .filter((edge) => edge !== outgoing)
      .flatMap(({ start }) => AXES.map((direction) => ({ origin: start, direction }))),
  ];
}

/** Snaps a free vertex to the crossing of two guides, to the grid along one guide, or to the grid. */
export function snapVertex(
  edges: Edge[],
  vertexIndex: number,
  position: Point,
  settings: SnapSettings | null,
): Snap<Point> {
  if (!settings) return { value: position, guides: [] };
  const { gridStepMm, toleranceMm } = settings;
  const [line, ...otherLines] = findNearItems(
    listGuideLines(edges, edges[vertexIndex]),
    (guide) => Math.abs(getOffset(guide, position)),
    toleranceMm,
  );
  if (!line) {
    const gridOrigin = edges[vertexIndex].end;
    return {
      value: {
        x: roundToStep(position.x, gridStepMm, gridOrigin.x),
        y: roundToStep(position.y, gridStepMm, gridOrigin.y),
      },
      guides: [],
    };
  }
  const crossingLine = otherLines.find(
    (other) =>
      Math.abs(getCrossProduct(line.direction, other.direction)) >= MIN_GUIDE_SINE &&
      getDistance(intersectLines(line, other), position) <= toleranceMm * Math.SQRT2,
  );
  const value = crossingLine
    ? intersectLines(line, crossingLine)
    : getLinePoint(
        line,
        roundToStep(getStation(line, position), gridStepMm / getMajorComponent(line.direction)),
      );
  const lines = crossingLine ? [line, crossingLine] : [line];
  return { value, guides: lines.map(({ origin }) => ({ start: origin, end: value })) };
}

/** Snaps the offset of a stair of `widthMm` to the middle of `edge` or to the grid. */
export function snapStairOffset(
  edge: Edge,
  widthMm: number,
  offsetMm: number,
  settings: SnapSettings | null,
): Snap<number> {
  if (!settings) return { value: offsetMm, guides: [] };
  const centeredMm = (edge.lengthMm - widthMm) / 2;
  if (Math.abs(offsetMm - centeredMm) > settings.toleranceMm) {
    return { value: roundToStep(offsetMm, settings.gridStepMm), guides: [] };
  }
  const [start, end] = [-widthMm, widthMm].map((outwardMm) =>
    getEdgePoint(edge, edge.lengthMm / 2, outwardMm),
  );
  return { value: centeredMm, guides: [{ start, end }] };
}

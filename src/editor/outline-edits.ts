import type { EditError, EditResult } from './edit-result';
import { fitStairsToEdges, getStairCenterMm } from './stair-edits';
import type { DeckDesign, Stair } from '../engine/design/deck-design';
import { MIN_EDGE_LENGTH_MM } from '../engine/design/limits';
import { isRegularShape } from '../engine/design/templates';
import { updateProperties } from '../engine/design/update-properties';
import { validateOutline } from '../engine/design/validate-outline';
import { getNextEdge, getPreviousEdge } from '../engine/geometry/adjacent-edges';
import { getBounds, getBoundsCenter } from '../engine/geometry/bounds';
import { getEdgePoint, projectOntoEdge } from '../engine/geometry/edge-coordinates';
import {
  getDistance,
  getDotProduct,
  interpolatePoints,
  movePoint,
  subtractPoints,
  type Point,
} from '../engine/geometry/point';
import { getEdges, getSignedArea, type Edge } from '../engine/geometry/polygon';

/** A smaller displacement is floating-point error, not an edit. */
const MIN_CHANGE_MM = 0.01;
/** sin(15 degrees). A vertex does not slide along a neighbor that is closer to parallel. */
const MIN_CORNER_SINE = 0.26;
/** Keeps a regular shape from inverting, so that it is reported as too small. */
const MIN_SCALE_FACTOR = 0.01;

/** The edge indexes of a design after its vertex count has changed. */
type EdgeMapping = { houseEdgeIndexes: number[]; getStairEdgeIndex: (stair: Stair) => number };

/** Validates `vertices`, and keeps each stair as near to its position in plan as its edge allows. */
function replaceOutline(design: DeckDesign, vertices: Point[], mapping?: EdgeMapping): EditResult {
  const { houseEdgeIndexes } = mapping ?? design;
  const attachment = houseEdgeIndexes.length > 0 ? 'house' : 'freestanding';
  const nextDesign: DeckDesign = { ...design, vertices, houseEdgeIndexes, attachment };
  const error = validateOutline(vertices);
  if (error) return { design: nextDesign, error };

  const previousEdges = getEdges(design.vertices);
  const edges = getEdges(vertices);
  const projectedStairs = design.properties.stairs.map((stair) => {
    const edgeIndex = mapping?.getStairEdgeIndex(stair) ?? stair.edgeIndex;
    const center = getEdgePoint(previousEdges[stair.edgeIndex], getStairCenterMm(stair), 0);
    const offsetMm = projectOntoEdge(edges[edgeIndex], [center]).min - stair.widthMm / 2;
    const hasMoved = Math.abs(offsetMm - stair.offsetMm) >= MIN_CHANGE_MM;
    return { ...stair, edgeIndex, offsetMm: hasMoved ? offsetMm : stair.offsetMm };
  });
  const stairs = fitStairsToEdges(projectedStairs, edges);
  return stairs
    ? { design: updateProperties(nextDesign, { stairs }), error: null }
    : { design: nextDesign, error: 'stair_exceeds_edge' };
}

/** Detects an edge that moved completely across another, which validateOutline cannot detect. */
function findInversion(design: DeckDesign, vertices: Point[]): EditError | null {
  if (getSignedArea(vertices) * getSignedArea(design.vertices) < 0) return 'edges_cross';
  if (design.shape === 'custom') return null;
  const edges = getEdges(vertices);
  const hasReversedEdge = getEdges(design.vertices).some(
    ({ index, direction }) => getDotProduct(direction, edges[index].direction) < 0,
  );
  return hasReversedEdge ? (validateOutline(vertices) ?? 'template_changed') : null;
}

function moveVertices(design: DeckDesign, vertices: Point[]): EditResult {
  if (
    vertices.every((vertex, index) => getDistance(vertex, design.vertices[index]) < MIN_CHANGE_MM)
  ) {
    return { design, error: null };
  }
  const error = findInversion(design, vertices);
  return error ? { design: { ...design, vertices }, error } : replaceOutline(design, vertices);
}

export function getOutlineCenter({ vertices }: DeckDesign): Point {
  return getBoundsCenter(getBounds(vertices));
}

export function scaleOutline(design: DeckDesign, factor: number): EditResult {
  const center = getOutlineCenter(design);
  return moveVertices(
    design,
    design.vertices.map((vertex) =>
      interpolatePoints(center, vertex, Math.max(factor, MIN_SCALE_FACTOR)),
    ),
  );
}

/** Returns the position of `vertex` on the line of `neighbor` after `edge` moves by `outwardMm`. */
function slideVertex(vertex: Point, edge: Edge, neighbor: Edge, outwardMm: number): Point {
  const sine = getDotProduct(neighbor.direction, edge.outwardNormal);
  return Math.abs(sine) < MIN_CORNER_SINE
    ? movePoint(vertex, edge.outwardNormal, outwardMm)
    : movePoint(vertex, neighbor.direction, outwardMm / sine);
}

/** Moves an edge of a shape that is not regular parallel to itself. */
export function moveEdge(design: DeckDesign, edgeIndex: number, outwardMm: number): EditResult {
  const edges = getEdges(design.vertices);
  const edge = edges[edgeIndex];
  const next = getNextEdge(edges, edge);
  const vertices = [...design.vertices];
  vertices[edge.index] = slideVertex(edge.start, edge, getPreviousEdge(edges, edge), outwardMm);
  vertices[next.index] = slideVertex(edge.end, edge, next, outwardMm);
  return moveVertices(design, vertices);
}

/** Moves a vertex of a shape that is not regular. In a template, its two edges keep their angles. */
export function moveVertex(design: DeckDesign, vertexIndex: number, position: Point): EditResult {
  const vertices = [...design.vertices];
  vertices[vertexIndex] = position;
  if (design.shape !== 'custom') {
    const edges = getEdges(design.vertices);
    const outgoing = edges[vertexIndex];
    const incoming = getPreviousEdge(edges, outgoing);
    const afterOutgoing = getNextEdge(edges, outgoing);
    const displacement = subtractPoints(position, outgoing.start);
    vertices[incoming.index] = slideVertex(
      incoming.start,
      incoming,
      getPreviousEdge(edges, incoming),
      getDotProduct(displacement, incoming.outwardNormal),
    );
    vertices[afterOutgoing.index] = slideVertex(
      outgoing.end,
      outgoing,
      afterOutgoing,
      getDotProduct(displacement, outgoing.outwardNormal),
    );
  }
  return moveVertices(design, vertices);
}

/** Keeps the start of the edge and moves the next edge parallel to itself. */
export function setEdgeLength(design: DeckDesign, edgeIndex: number, lengthMm: number): EditResult {
  if (lengthMm < MIN_EDGE_LENGTH_MM) return { design, error: 'edge_too_short' };
  const edges = getEdges(design.vertices);
  const edge = edges[edgeIndex];
  if (isRegularShape(design.shape)) return scaleOutline(design, lengthMm / edge.lengthMm);
  const next = getNextEdge(edges, edge);
  const afterNext = getNextEdge(edges, next);
  const outwardMm = (lengthMm - edge.lengthMm) * getDotProduct(edge.direction, next.outwardNormal);
  const vertices = [...design.vertices];
  vertices[next.index] = movePoint(edge.start, edge.direction, lengthMm);
  vertices[afterNext.index] = slideVertex(next.end, next, afterNext, outwardMm);
  return moveVertices(design, vertices);
}

export function convertToCustom(design: DeckDesign): DeckDesign {
  return { ...design, shape: 'custom' };
}

/** Splits an edge of a custom shape at its midpoint. The new vertex has index `edgeIndex + 1`. */
export function insertVertex(design: DeckDesign, edgeIndex: number): EditResult {
  if (design.shape !== 'custom') return { design, error: 'template_changed' };
  const { start, end, lengthMm } = getEdges(design.vertices)[edgeIndex];
  const vertices = [...design.vertices];
  vertices.splice(edgeIndex + 1, 0, interpolatePoints(start, end, 0.5));
  const mapIndex = (index: number): number => (index > edgeIndex ? index + 1 : index);
  return replaceOutline(design, vertices, {
    houseEdgeIndexes: design.houseEdgeIndexes.flatMap((index) =>
      index === edgeIndex ? [index, index + 1] : mapIndex(index),
    ),
    getStairEdgeIndex: (stair) => {
      const isOnSecondHalf =
        stair.edgeIndex === edgeIndex && getStairCenterMm(stair) > lengthMm / 2 + MIN_CHANGE_MM;
      return isOnSecondHalf ? edgeIndex + 1 : mapIndex(stair.edgeIndex);
    },
  });
}

/** Merges the two edges at a vertex of a custom shape. The result is a house edge if both were. */
export function removeVertex(design: DeckDesign, vertexIndex: number): EditResult {
  if (design.shape !== 'custom') return { design, error: 'template_changed' };
  const vertices = design.vertices.filter((_, index) => index !== vertexIndex);
  const mapIndex = (index: number): number =>
    index < vertexIndex ? index : (index - 1 + vertices.length) % vertices.length;
  const openEdgeIndexes = [...design.vertices.keys()]
    .filter((index) => !design.houseEdgeIndexes.includes(index))
    .map(mapIndex);
  return replaceOutline(design, vertices, {
    houseEdgeIndexes: [...vertices.keys()].filter((index) => !openEdgeIndexes.includes(index)),
    getStairEdgeIndex: (stair) => mapIndex(stair.edgeIndex),
  });
}

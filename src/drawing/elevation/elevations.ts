import { createFaceCallouts } from './face-callouts';
import {
  mergeFaces,
  projectConcrete,
  projectMembers,
  projectPoint3,
  sortVisibleFaces,
  type Face,
  type PartType,
} from './projection';
import type { DeckModel } from '../../engine/deck-model';
import { formatBeamSize, formatLumberSize } from '../../engine/design/labels';
import type { Interval } from '../../engine/geometry/clipping';
import { expandInterval } from '../../engine/geometry/interval';
import { getOffset, getStation, type Line } from '../../engine/geometry/line';
import {
  getDotProduct,
  getPerpendicular,
  type Point,
  type Point3,
} from '../../engine/geometry/point';
import { getEdges } from '../../engine/geometry/polygon';
import { reverseVector } from '../../engine/geometry/vector';
import { GUARD_HEIGHT_MM } from '../../engine/guards/guard-dimensions';
import { sumItems } from '../../engine/materials/collections';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { createBox } from '../boxes';
import type { Callout, Figure, FigureDimension, FigureShape } from '../figure';
import { createBoxShape, createDimension, createGround, getShapeBounds } from '../figure-shapes';
import {
  describeDecking,
  describeGuard,
  describeJoists,
  describeLanding,
  describeSteps,
  formatMemberSizes,
  hasGuard,
} from '../part-descriptions';

type ElevationView = { title: string; axis: Line; texts: Partial<Record<PartType, string>> };

/** The ground and the house extend this far beyond the deck. */
const SIDE_MARGIN_MM = 400;
const VERTICAL_MARGIN_MM = 100;
/** A direction faces a side when its cosine with that side exceeds this value. */
const MIN_FACING_COSINE = 0.5;
/** The part of the deck's depth, from its far side, that counts as distant. */
const DISTANT_FRACTION = 0.3;

function getStationRange(points: readonly Point[], axis: Line): Interval {
  const stationsMm = points.map((point) => getStation(axis, point));
  return { min: Math.min(...stationsMm), max: Math.max(...stationsMm) };
}

/** Distant guards are drawn lighter, because they show through the near guards. */
function fadeDistantGuards(faces: Face[], { design }: DeckModel, axis: Line): Face[] {
  const offsetsMm = design.vertices.map((vertex) => getOffset(axis, vertex));
  const farMm = Math.min(...offsetsMm);
  const limitMm = farMm + (Math.max(...offsetsMm) - farMm) * DISTANT_FRACTION;
  return faces.map((face) =>
    face.style === 'guard' && design.properties.railing && face.offsetMm < limitMm
      ? { ...face, style: 'distantGuard' }
      : face,
  );
}

function projectRoof({ roofPlanes }: DeckModel, axis: Line): FigureShape[] {
  const getMeanOffsetMm = (plane: Point3[]): number => sumItems(plane, ({ z }) => z) / plane.length;
  return roofPlanes
    .map((plane) => plane.map((point) => projectPoint3(point, axis)))
    .sort((a, b) => getMeanOffsetMm(a) - getMeanOffsetMm(b))
    .map((plane) => ({ style: 'roof', polygons: [plane] }));
}

function createRoofCallouts({ roofPlanes }: DeckModel, axis: Line, units: Units): Callout[] {
  const [peak] = roofPlanes.flat().sort((a, b) => b.z - a.z);
  if (!peak) return [];
  const text = `Roof peak, ${formatExactLength(peak.z, units)} above grade. The structural check does not cover the roof`;
  return [{ anchor: projectPoint3(peak, axis), text }];
}

function projectHouse(
  { house }: DeckModel,
  axis: Line,
  visibleRange: Interval,
  topMm: number,
): { shapes: FigureShape[]; callouts: Callout[] } {
  if (!house) return { shapes: [], callouts: [] };
  const { min, max } = getStationRange(house.wings.flat(), axis);
  const x = { min: Math.max(min, visibleRange.min), max: Math.min(max, visibleRange.max) };
  return {
    shapes: [
      createBoxShape('backdrop', createBox(x, { min: 0, max: topMm + 2 * VERTICAL_MARGIN_MM })),
    ],
    callouts: [
      {
        anchor: { x: x.max - SIDE_MARGIN_MM / 2, y: topMm + VERTICAL_MARGIN_MM },
        text: 'Existing house',
      },
    ],
  };
}

/** Returns a dimension between each pair of adjacent `levelsMm`. */
function createLevelDimensions(levelsMm: number[], xMm: number, units: Units): FigureDimension[] {
  return levelsMm.slice(1).map((max, index) => {
    const min = levelsMm[index];
    return createDimension('left', xMm, { min, max }, formatExactLength(max - min, units));
  });
}

function createElevation(
  model: DeckModel,
  { title, axis, texts }: ElevationView,
  units: Units,
): Figure {
  const { heightMm, footingDepthMm } = model.design.properties;
  const faces = sortVisibleFaces([
    ...projectMembers(model.members, axis),
    ...projectConcrete(model.footings, model.stairFlights, axis),
  ]);
  const roofShapes = projectRoof(model, axis);
  const deckShapes = [...mergeFaces(fadeDistantGuards(faces, model, axis)), ...roofShapes];
  const bounds = getShapeBounds(deckShapes);
  const x = expandInterval({ min: bounds.minX, max: bounds.maxX }, SIDE_MARGIN_MM);
  const house = projectHouse(model, axis, x, bounds.maxY);

  const levelsMm = [-footingDepthMm, 0, heightMm];
  if (hasGuard(model)) levelsMm.push(heightMm + GUARD_HEIGHT_MM);

  return {
    title,
    shapes: [
      ...house.shapes,
      ...createGround(x, footingDepthMm + VERTICAL_MARGIN_MM),
      ...deckShapes,
    ],
    dimensions: createLevelDimensions(levelsMm, x.min, units),
    callouts: [
      ...house.callouts,
      ...createRoofCallouts(model, axis, units),
      ...createFaceCallouts(faces, texts),
      { anchor: { x: x.max, y: 0 }, text: 'Grade, assumed level' },
    ],
  };
}

/** True when the deck wraps around the right side of the house, or else has its stairs there. */
function isRightSidePreferred({ design, stairFlights }: DeckModel, frontAxis: Line): boolean {
  const edges = getEdges(design.vertices);
  const directions = [
    ...design.houseEdgeIndexes.map((edgeIndex) => reverseVector(edges[edgeIndex].outwardNormal)),
    ...stairFlights.map((flight) => flight.direction),
  ];
  const cosines = directions.map((direction) => getDotProduct(direction, frontAxis.direction));
  return (cosines.find((cosine) => Math.abs(cosine) > MIN_FACING_COSINE) ?? 0) > 0;
}

/** `frontAxis` points to the right of a viewer who faces the house. */
export function createFrontElevation(model: DeckModel, frontAxis: Line, units: Units): Figure {
  const { properties } = model.design;
  const texts = {
    rail_cap: describeGuard(units),
    decking: `${describeDecking(properties)}, top ${formatExactLength(properties.heightMm, units)} above grade`,
    beam: `${formatBeamSize(properties)} beam`,
    post: `${formatLumberSize(properties.postSize)} post`,
    footing: `Concrete footing, ${formatExactLength(properties.footingDepthMm, units)} below grade`,
    rafter: `${formatMemberSizes(model, 'rafter')} rafters on ${formatMemberSizes(model, 'roof_header')} headers`,
    roof_post: `${formatMemberSizes(model, 'roof_post')} roof post`,
  };
  return createElevation(model, { title: 'Front elevation', axis: frontAxis, texts }, units);
}

export function createSideElevation(model: DeckModel, frontAxis: Line, units: Units): Figure {
  const isRightSide = isRightSidePreferred(model, frontAxis);
  const outward = getPerpendicular(frontAxis.direction);
  const axis = {
    origin: frontAxis.origin,
    direction: isRightSide ? reverseVector(outward) : outward,
  };
  const [flight] = model.stairFlights;
  const texts = {
    joist: describeJoists(model.design.properties, units),
    brace: 'Knee brace',
    handrail: 'Handrail',
    landing: describeLanding(units),
    ...(flight && { tread: `Stairs: ${describeSteps(flight, units)}` }),
  };
  const title = isRightSide ? 'Right side elevation' : 'Left side elevation';
  return createElevation(model, { title, axis, texts }, units);
}

/** Sections along a flight. x is the distance from the edge of the deck. */
import {
  CONNECTOR_HEIGHT_MM,
  createCutLumber,
  createHardwareCallouts,
  getBoxAnchor,
  getJoistHeights,
  layoutDeckBoards,
  type DetailContext,
} from './detail-parts';
import type { DeckModel } from '../../engine/deck-model';
import { clipPolygonToConvex } from '../../engine/geometry/convex';
import { createInterval } from '../../engine/geometry/interval';
import { getOffset, getStation, type Line } from '../../engine/geometry/line';
import { interpolatePoints, type Point } from '../../engine/geometry/point';
import {
  GUARD_HEIGHT_MM,
  GUARD_POST_WIDTH_MM,
  HANDRAIL_HEIGHT_MM,
  MAX_BALUSTER_GAP_MM,
} from '../../engine/guards/guard-dimensions';
import { DECKING_WIDTH_MM, FRAMING_THICKNESS_MM } from '../../engine/members/lumber';
import {
  getStringerUndersideMm,
  LANDING_THICKNESS_MM,
  NOSING_MM,
} from '../../engine/stairs/stair-dimensions';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import { layoutStringers } from '../../engine/stairs/stair-framing';
import { formatExactLength, formatShortLength } from '../../engine/units/format';
import { TOLERANCE_MM } from '../../engine/units/units';
import { createBox, getBoxCorners } from '../boxes';
import { createFaceCallouts } from '../elevation/face-callouts';
import {
  mergeFaces,
  projectConcrete,
  projectMembers,
  sortVisibleFaces,
  type Face,
} from '../elevation/projection';
import type { Figure } from '../figure';
import { createBoxShape, createDimension, createGround, getShapeBounds } from '../figure-shapes';
import { describeLanding, describeSteps, formatMemberSizes } from '../part-descriptions';

const VISIBLE_DECK_RANGE_MM = { min: -2 * DECKING_WIDTH_MM, max: 0 };

/** Returns the faces of the whole flight, but of its guards only those on the handrail's side. */
function projectFlight({ members, footings }: DeckModel, flight: StairFlight): Face[] {
  const { opening, direction, widthMm, totalRunMm } = flight;
  const axis: Line = { origin: interpolatePoints(opening.start, opening.end, 0.5), direction };
  const isInFlight = (point: Point): boolean => {
    const runMm = getStation(axis, point);
    return (
      runMm > 0 &&
      runMm < totalRunMm &&
      Math.abs(getOffset(axis, point)) < widthMm / 2 + GUARD_POST_WIDTH_MM
    );
  };
  const faces = [
    ...projectMembers(
      members.filter(({ start, end }) => isInFlight(interpolatePoints(start, end, 0.5))),
      axis,
    ),
    ...projectConcrete(
      footings.filter(({ center }) => isInFlight(center)),
      [flight],
      axis,
    ),
  ];
  // The guard with the handrail is painted behind the steps, as seen from the middle of the flight.
  const handrailSign = Math.sign(
    faces.find(({ partType }) => partType === 'handrail')?.offsetMm ?? 0,
  );
  return sortVisibleFaces(
    faces.flatMap((face) => {
      if (face.style !== 'guard') return face;
      return Math.sign(face.offsetMm) === handrailSign
        ? { ...face, offsetMm: -Math.abs(face.offsetMm) }
        : [];
    }),
  );
}

function describeStringers({ model, lists }: DetailContext): string {
  const spacingsMm = model.stairFlights.map(({ widthMm }) => {
    const [firstMm, secondMm] = layoutStringers(model.design.properties.deckingType, widthMm);
    return secondMm - firstMm;
  });
  const spacing = formatShortLength(Math.max(...spacingsMm), lists.units);
  return `${formatMemberSizes(model, 'stringer')} cut stringers, at most ${spacing} on center`;
}

function createStairSection(context: DetailContext, flight: StairFlight, faces: Face[]): Figure {
  const { model, lists } = context;
  const { units } = lists;
  const { properties } = model.design;
  const flightShapes = mergeFaces(faces);
  const { maxX, minY } = getShapeBounds(flightShapes);
  const soilDepthMm = LANDING_THICKNESS_MM / 2 - minY;
  const joistHeights = getJoistHeights(properties);
  const seatMm = Math.max(0, getStringerUndersideMm(properties, flight.riserHeightMm, 0));
  const connector = createBox(
    { min: 0, max: 2 * FRAMING_THICKNESS_MM },
    createInterval(seatMm, CONNECTOR_HEIGHT_MM),
  );
  return {
    title: 'Stair section',
    shapes: [
      ...createGround({ min: VISIBLE_DECK_RANGE_MM.min, max: maxX }, soilDepthMm),
      createBoxShape('lumber', createBox(VISIBLE_DECK_RANGE_MM, joistHeights)),
      ...createCutLumber('lumber', createBox({ min: -FRAMING_THICKNESS_MM, max: 0 }, joistHeights)),
      createBoxShape('decking', ...layoutDeckBoards(properties, VISIBLE_DECK_RANGE_MM)),
      ...flightShapes,
      createBoxShape('steel', connector),
    ],
    dimensions: [
      createDimension(
        'left',
        VISIBLE_DECK_RANGE_MM.min,
        { min: 0, max: properties.heightMm },
        formatExactLength(properties.heightMm, units),
      ),
      createDimension(
        'below',
        -soilDepthMm,
        { min: 0, max: flight.totalRunMm },
        formatExactLength(flight.totalRunMm, units),
      ),
      createDimension(
        'below',
        -soilDepthMm,
        { min: flight.totalRunMm, max: maxX },
        formatExactLength(maxX - flight.totalRunMm, units),
      ),
    ],
    callouts: [
      ...createFaceCallouts(faces, {
        rail_cap: `Guard on both sides, ${formatShortLength(GUARD_HEIGHT_MM, units)} above the nosings, with gaps of at most ${formatShortLength(MAX_BALUSTER_GAP_MM, units)}`,
        handrail_block: `Continuous handrail with rounded edges, ${formatShortLength(HANDRAIL_HEIGHT_MM, units)} above the nosings`,
        nosing: 'Top nosing: a ripped deck board, screwed to the rim',
        tread: describeSteps(flight, units),
        landing: describeLanding(units),
        footing: `Footings carry ${formatMemberSizes(model, 'stair_post')} posts and a doubled ${formatMemberSizes(model, 'stair_header')} header`,
      }),
      ...createHardwareCallouts(lists, { 'Stringer connectors': getBoxAnchor(connector) }),
    ],
  };
}

/** Enlarges the two lowest steps. */
function createStepDetail(context: DetailContext, flight: StairFlight, faces: Face[]): Figure {
  const {
    model,
    lists: { units },
  } = context;
  const { totalRunMm, treadRunMm, riserHeightMm } = flight;
  const visibleArea = getBoxCorners(
    createBox(
      { min: totalRunMm - 2 * treadRunMm + TOLERANCE_MM, max: totalRunMm + TOLERANCE_MM },
      { min: 0, max: 2 * riserHeightMm + TOLERANCE_MM },
    ),
  );
  const stepFaces = faces
    .filter(({ partType }) => ['stringer', 'tread', 'riser'].includes(partType))
    .map((face) => ({ ...face, polygon: clipPolygonToConvex(face.polygon, visibleArea) }))
    .filter(({ polygon }) => polygon.length > 0);
  return {
    title: 'Rise and run',
    shapes: mergeFaces(stepFaces),
    dimensions: [
      createDimension(
        'left',
        Math.max(0, visibleArea[0].x),
        { min: 0, max: riserHeightMm },
        `${formatShortLength(riserHeightMm, units)} rise`,
      ),
      createDimension(
        'above',
        Math.min(2, flight.risers - 1) * riserHeightMm,
        createInterval(totalRunMm - treadRunMm, treadRunMm),
        `${formatShortLength(treadRunMm, units)} run`,
      ),
    ],
    callouts: createFaceCallouts(stepFaces, {
      tread: `Two ${formatMemberSizes(model, 'tread')} tread boards, with a nosing of ${formatShortLength(NOSING_MM, units)}`,
      riser: `${formatMemberSizes(model, 'riser')} closed riser`,
      stringer: describeStringers(context),
    }),
  };
}

/** Every flight of a deck has the same section. Returns no figure for a deck without stairs. */
export function createStairDetails(context: DetailContext): Figure[] {
  const [flight] = context.model.stairFlights;
  if (!flight) return [];
  const faces = projectFlight(context.model, flight);
  return [createStairSection(context, flight, faces), createStepDetail(context, flight, faces)];
}

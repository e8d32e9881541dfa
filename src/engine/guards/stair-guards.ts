import {
  BALUSTER_WIDTH_MM,
  CAP_SECTION,
  GUARD_HEIGHT_MM,
  GUARD_POST_WIDTH_MM,
  HALF_GUARD_POST_MM,
  HANDRAIL_HEIGHT_MM,
  HANDRAIL_PROJECTION_MM,
  HANDRAIL_WIDTH_MM,
  MAX_GUARD_POST_SPACING_MM,
  MIN_HANDRAIL_RISER_COUNT,
  RAIL_SECTION,
  STAIR_CAP_PROJECTION_MM,
} from './guard-dimensions';
import {
  createGuardKinds,
  layoutBalusters,
  splitSpanAtPosts,
  type GuardKinds,
} from './guard-parts';
import { selectHandrailSide, type FlightSide, type GuardedFlight } from './stair-sides';
import type { DeckProperties } from '../design/deck-design';
import { createCenteredInterval } from '../geometry/centered-interval';
import type { Interval } from '../geometry/clipping';
import { divideRange } from '../geometry/divide-range';
import type { Point } from '../geometry/point';
import { MAX_STOCK_LENGTH_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { MemberBuilder, type MemberKind, type VerticalPlane } from '../members/member-builder';
import {
  getFlightPoint,
  getStringerUndersideMm,
  PLUMB_CUT_SETBACK_MM,
  TOP_NOSING_MM,
} from '../stairs/stair-dimensions';
import type { StairFlight } from '../stairs/stair-flight';

/** 1/2 in above the nosings, so the triangle under the rail stops a 6 in sphere (IRC R312.1.3). */
const BOTTOM_RAIL_HEIGHT_MM = 12.7;
const MIN_GROUND_CLEARANCE_MM = 25.4;

/** One side of a flight. Offsets are measured from `centerMm` toward the middle of the flight. */
type StairSide = FlightSide & {
  builder: MemberBuilder;
  kinds: GuardKinds;
  properties: DeckProperties;
  flight: StairFlight;
  /** Distances of the post centers from the deck. */
  postsMm: number[];
};

/**
 * A board parallel to the nosings. `topMm` is the vertical distance from them to its upper face.
 */
type SlopedBoard = {
  run: Interval;
  offsetMm: number;
  topMm: number;
  depthMm: number;
  widthMm: number;
};

function getPitch({ riserHeightMm, treadRunMm }: StairFlight): number {
  return riserHeightMm / treadRunMm;
}

/** Returns the ratio of a length along the slope to its run. */
function getSlopeFactor(flight: StairFlight): number {
  return Math.hypot(1, getPitch(flight));
}

function createPlane({ flight, centerMm, inwardSign }: StairSide, offsetMm: number): VerticalPlane {
  return {
    origin: getFlightPoint(flight, centerMm + inwardSign * offsetMm, 0),
    direction: flight.direction,
  };
}

/** Returns the ends of the line over `run` that is `heightMm` above the nosings. */
function createSlopedLine(
  { properties, flight }: StairSide,
  run: Interval,
  heightMm: number,
): Point[] {
  return [run.min, run.max].map((x) => ({
    x,
    y: properties.heightMm - (x - TOP_NOSING_MM) * getPitch(flight) + heightMm,
  }));
}

function createParallelogram(side: StairSide, run: Interval, heights: Interval): Point[] {
  return [
    ...createSlopedLine(side, run, heights.max),
    ...createSlopedLine(side, run, heights.min).reverse(),
  ];
}

/** Adds `board` with plumb ends, spliced over posts where it is longer than the longest stock. */
function addSlopedBoard(side: StairSide, kind: MemberKind, board: SlopedBoard): void {
  const { builder, flight, postsMm } = side;
  const slopeFactor = getSlopeFactor(flight);
  const heights = { min: board.topMm - board.depthMm * slopeFactor, max: board.topMm };
  const maxRunMm = (MAX_STOCK_LENGTH_MM - board.depthMm * getPitch(flight)) / slopeFactor;
  for (const run of splitSpanAtPosts(board.run, postsMm.slice(1, -1), maxRunMm)) {
    const profile = createParallelogram(side, run, heights);
    builder.addProfile(
      kind,
      createPlane(side, board.offsetMm),
      profile,
      -getPitch(flight),
      board.widthMm,
    );
  }
}

function getCapUndersideMm(flight: StairFlight): number {
  return GUARD_HEIGHT_MM - CAP_SECTION.thicknessMm * getSlopeFactor(flight);
}

/** Returns the run from the deck to the far face of the last post. */
function getGuardRun({ postsMm }: StairSide): Interval {
  return { min: 0, max: postsMm[postsMm.length - 1] + HALF_GUARD_POST_MM };
}

function addPosts(side: StairSide): void {
  const { builder, kinds, properties, flight } = side;
  for (const postMm of side.postsMm) {
    const run = createCenteredInterval(postMm, GUARD_POST_WIDTH_MM);
    const undersideMm = getStringerUndersideMm(properties, flight.riserHeightMm, run.min);
    const y = Math.max(undersideMm, MIN_GROUND_CLEARANCE_MM);
    const topCut = createSlopedLine(side, run, getCapUndersideMm(flight));
    const profile = [...topCut, { x: run.max, y }, { x: run.min, y }];
    builder.addVerticalProfile(kinds.post, createPlane(side, 0), profile);
  }
}

/** Adds the cap, the rails and the balusters. */
function addInfill(side: StairSide): void {
  const { builder, kinds, flight, postsMm } = side;
  addSlopedBoard(side, kinds.cap, {
    run: getGuardRun(side),
    offsetMm: STAIR_CAP_PROJECTION_MM - CAP_SECTION.widthMm / 2,
    topMm: GUARD_HEIGHT_MM,
    depthMm: CAP_SECTION.thicknessMm,
    widthMm: CAP_SECTION.widthMm,
  });

  const heights = { min: BOTTOM_RAIL_HEIGHT_MM, max: getCapUndersideMm(flight) };
  const { thicknessMm: widthMm, widthMm: depthMm } = RAIL_SECTION;
  const balusterPlane = createPlane(side, -BALUSTER_WIDTH_MM / 2);
  for (let index = 1; index < postsMm.length; index++) {
    const run = {
      min: postsMm[index - 1] + HALF_GUARD_POST_MM,
      max: postsMm[index] - HALF_GUARD_POST_MM,
    };
    for (const topMm of [heights.min + depthMm * getSlopeFactor(flight), heights.max]) {
      addSlopedBoard(side, kinds.rail, { run, offsetMm: widthMm / 2, topMm, depthMm, widthMm });
    }
    for (const balusterMm of layoutBalusters(run)) {
      const balusterRun = createCenteredInterval(balusterMm, BALUSTER_WIDTH_MM);
      const profile = createParallelogram(side, balusterRun, heights);
      builder.addVerticalProfile(kinds.baluster, balusterPlane, profile);
    }
  }
}

/** Adds a 2x2 handrail on a standoff block at each post. */
function addHandrail(side: StairSide): void {
  const { kinds, flight, postsMm } = side;

  addSlopedBoard(side, kinds.handrail, {
    run: { min: TOP_NOSING_MM, max: flight.totalRunMm },
    offsetMm: HANDRAIL_PROJECTION_MM - HANDRAIL_WIDTH_MM / 2,
    topMm: HANDRAIL_HEIGHT_MM,
    depthMm: HANDRAIL_WIDTH_MM,
    widthMm: HANDRAIL_WIDTH_MM,
  });
  for (const postMm of postsMm) {
    addSlopedBoard(side, kinds.handrailBlock, {
      run: createCenteredInterval(postMm, GUARD_POST_WIDTH_MM),
      offsetMm: (HALF_GUARD_POST_MM + HANDRAIL_PROJECTION_MM) / 2,
      topMm: HANDRAIL_HEIGHT_MM - HANDRAIL_WIDTH_MM * getSlopeFactor(flight),
      depthMm: HANDRAIL_WIDTH_MM,
      widthMm: HANDRAIL_PROJECTION_MM - HALF_GUARD_POST_MM,
    });
  }
}

/** Returns a handrail for each flight of four or more risers, and its guards if `railing` is on. */
export function generateStairGuards(
  properties: DeckProperties,
  guardedFlights: GuardedFlight[],
): FramingMember[] {
  const builder = new MemberBuilder('stair-guard');
  const kinds = createGuardKinds(properties);
  for (const { flight, sides: flightSides } of guardedFlights) {
    if (flight.risers < MIN_HANDRAIL_RISER_COUNT) continue;
    const postsMm = divideRange(
      HALF_GUARD_POST_MM,
      flight.totalRunMm - PLUMB_CUT_SETBACK_MM - HALF_GUARD_POST_MM,
      MAX_GUARD_POST_SPACING_MM / getSlopeFactor(flight),
    );
    const sides = flightSides.map((side) => ({
      ...side,
      builder,
      kinds,
      properties,
      flight,
      postsMm,
    }));
    const handrailSide = selectHandrailSide(sides);
    if (properties.railing) {
      sides.forEach(addPosts);
      sides.forEach(addInfill);
    } else {
      addPosts(handrailSide);
    }
    addHandrail(handrailSide);
  }
  return builder.members;
}

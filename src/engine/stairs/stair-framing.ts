import {
  getFlightCrossLine,
  getFlightPoint,
  getNosingRunMm,
  getStringerUndersideMm,
  hasStairPosts,
  PLUMB_CUT_SETBACK_MM,
} from './stair-dimensions';
import type { StairFlight } from './stair-flight';
import {
  FRAMING_SIZES,
  type DeckDesign,
  type DeckingType,
  type DeckProperties,
  type FramingSize,
} from '../design/deck-design';
import { FOOTING_TOP_MM, getJoistTopMm } from '../framing/levels';
import { clipPolygonToHalfPlane } from '../geometry/clipping';
import { getExtent } from '../geometry/convex';
import { divideRange } from '../geometry/divide-range';
import { getDirection, getPerpendicular, type Point } from '../geometry/point';
import { FRAMING_THICKNESS_MM, LUMBER_SECTIONS, MAX_STOCK_LENGTH_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { MemberBuilder } from '../members/member-builder';
import { getMaxStringerSpanMm } from '../tables/stringer-limits';

/** 18 in is the limit of DCA 6 Figure 29. Thinner treads need 16 in, and composite treads 12 in. */
const MAX_STRINGER_SPACINGS_MM: Record<DeckingType, number> = {
  wood_2x6: 457.2,
  wood_5_4: 406.4,
  composite: 304.8,
};
const HEADER_PLY_COUNT = 2;
/** 4 ft, which a double 2x8 header spans in every species and at every load. */
const MAX_POST_SPACING_MM = 1219.2;
/** Under a shorter post the header is a 2x6; it then carries at most three treads. */
const MIN_POST_LENGTH_MM = 101.6;

/** A level seat in the lower edge of the stringers, and the header plies that it bears on. */
type Support = { runMm: number; seatMm: number; plyCount: number };

/** Returns evenly spaced member centers, the outer members flush with the sides of the flight. */
function layoutMemberCenters(
  flightWidthMm: number,
  memberWidthMm: number,
  maxSpacingMm: number,
): number[] {
  return divideRange(memberWidthMm / 2, flightWidthMm - memberWidthMm / 2, maxSpacingMm);
}

/** Returns the centers of the stringers, measured from one side of the flight. */
export function layoutStringers(deckingType: DeckingType, flightWidthMm: number): number[] {
  return layoutMemberCenters(
    flightWidthMm,
    FRAMING_THICKNESS_MM,
    MAX_STRINGER_SPACINGS_MM[deckingType],
  );
}

function layoutPostSupports(properties: DeckProperties, flight: StairFlight): Support[] {
  const treadCount = flight.risers - 1;
  const maxTreadsPerSpan = Math.floor(getMaxStringerSpanMm(properties) / flight.treadRunMm);
  const spanCount = Math.ceil(treadCount / maxTreadsPerSpan);
  // The bottom tread is over the heel of the stringers, which bears on the pad.
  const spannedTreadCount = treadCount - 1;
  return Array.from({ length: spanCount }, (_, index) => {
    // A stringer is deepest under a nosing, so a seat there leaves the throat intact.
    const runMm = Math.floor((index * spannedTreadCount) / spanCount) * flight.treadRunMm;
    const seatMm = getStringerUndersideMm(properties, flight.riserHeightMm, runMm);
    return { runMm, seatMm, plyCount: HEADER_PLY_COUNT };
  });
}

/** Returns a header ripped to stand on the pad, or nothing where the stringers lie on the pad. */
function layoutPadSupports(properties: DeckProperties, flight: StairFlight): Support[] {
  const seatMm = getStringerUndersideMm(properties, flight.riserHeightMm, 0);
  return seatMm < FRAMING_THICKNESS_MM ? [] : [{ runMm: 0, seatMm, plyCount: 1 }];
}

/** Returns the side view of a stringer: x is the distance from the deck and y the height. */
function createStringerProfile(
  properties: DeckProperties,
  { risers, riserHeightMm }: StairFlight,
  supports: Support[],
): Point[] {
  const upperEdge: Point[] = [];
  let plumbCutMm = 0;
  for (let treadNumber = 1; treadNumber < risers; treadNumber++) {
    const y = getJoistTopMm(properties) - treadNumber * riserHeightMm;
    upperEdge.push({ x: plumbCutMm, y });
    plumbCutMm = getNosingRunMm(treadNumber) - PLUMB_CUT_SETBACK_MM;
    upperEdge.push({ x: plumbCutMm, y });
  }

  const getUndersidePoint = (x: number): Point => ({
    x,
    y: getStringerUndersideMm(properties, riserHeightMm, x),
  });
  const seats = supports.flatMap(({ runMm, seatMm, plyCount }) => {
    const seatEndMm = runMm + plyCount * FRAMING_THICKNESS_MM;
    return [{ x: runMm, y: seatMm }, { x: seatEndMm, y: seatMm }, getUndersidePoint(seatEndMm)];
  });
  const lowerEdge = seats.length > 0 ? seats : [getUndersidePoint(0)];
  const profile = [...upperEdge, getUndersidePoint(plumbCutMm), ...lowerEdge.reverse()];
  return clipPolygonToHalfPlane(profile, { x: 0, y: -1 }, 0);
}

/** Splices a stringer that is longer than the longest stock over its middle header. */
function splitStringerProfile(profile: Point[], slope: number, supports: Support[]): Point[][] {
  const { min, max } = getExtent(profile, getDirection({ x: 0, y: 0 }, { x: 1, y: slope }));
  if (max - min <= MAX_STOCK_LENGTH_MM) return [profile];
  const spliceMm = supports[Math.floor(supports.length / 2)].runMm + FRAMING_THICKNESS_MM;
  return [
    clipPolygonToHalfPlane(profile, { x: 1, y: 0 }, spliceMm),
    clipPolygonToHalfPlane(profile, { x: -1, y: 0 }, -spliceMm),
  ];
}

function generateFlightFraming(properties: DeckProperties, flight: StairFlight): FramingMember[] {
  const { species, deckingType, postSize } = properties;
  const builder = new MemberBuilder(`stair-${flight.stairIndex}`);
  const lumber = { category: 'stairs', material: species } as const;
  const hasPosts = hasStairPosts(properties, flight.riserHeightMm);
  const supports = hasPosts
    ? layoutPostSupports(properties, flight)
    : layoutPadSupports(properties, flight);

  const slope = -flight.riserHeightMm / flight.treadRunMm;
  const profile = createStringerProfile(properties, flight, supports);
  const pieces = splitStringerProfile(profile, slope, supports);
  for (const acrossMm of layoutStringers(deckingType, flight.widthMm)) {
    const plane = { origin: getFlightPoint(flight, acrossMm, 0), direction: flight.direction };
    for (const piece of pieces) {
      builder.addProfile({ ...lumber, type: 'stringer', size: '2x12' }, plane, piece, slope);
    }
  }

  const postSection = LUMBER_SECTIONS[postSize];
  for (const { runMm, seatMm, plyCount } of supports) {
    const size = hasPosts ? selectHeaderSize(seatMm) : selectRippedSize(seatMm);
    const headerBottomMm = hasPosts ? seatMm - LUMBER_SECTIONS[size].widthMm : 0;
    for (let plyIndex = 0; plyIndex < plyCount; plyIndex++) {
      builder.addBox(
        { ...lumber, type: 'stair_header', size },
        getFlightCrossLine(flight, runMm + (plyIndex + 0.5) * FRAMING_THICKNESS_MM),
        FRAMING_THICKNESS_MM,
        { min: headerBottomMm, max: seatMm },
      );
    }
    if (!hasPosts) continue;
    for (const acrossMm of layoutMemberCenters(
      flight.widthMm,
      postSection.widthMm,
      MAX_POST_SPACING_MM,
    )) {
      builder.addVerticalBox(
        { ...lumber, type: 'stair_post', size: postSize },
        getFlightPoint(flight, acrossMm, runMm + postSection.thicknessMm / 2),
        { min: FOOTING_TOP_MM, max: headerBottomMm },
        getPerpendicular(flight.direction),
      );
    }
  }
  return builder.members;
}

function selectHeaderSize(seatMm: number): FramingSize {
  const postLengthMm = seatMm - LUMBER_SECTIONS['2x8'].widthMm - FOOTING_TOP_MM;
  return postLengthMm >= MIN_POST_LENGTH_MM ? '2x8' : '2x6';
}

function selectRippedSize(depthMm: number): FramingSize {
  return FRAMING_SIZES.find((size) => LUMBER_SECTIONS[size].widthMm >= depthMm) ?? '2x12';
}

/** Returns the stringers, headers and posts of `flights`. Every member lies outside the outline. */
export function generateStairFraming(design: DeckDesign, flights: StairFlight[]): FramingMember[] {
  return flights.flatMap((flight) => generateFlightFraming(design.properties, flight));
}

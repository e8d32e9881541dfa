import {
  getFlightCrossLine,
  getNosingRunMm,
  NOSING_MM,
  RISER_THICKNESS_MM,
  TOP_NOSING_MM,
} from './stair-dimensions';
import type { StairFlight } from './stair-flight';
import { getDeckingMaterial } from '../decking/decking-material';
import type { DeckProperties } from '../design/deck-design';
import { getDeckingThicknessMm } from '../framing/levels';
import {
  DECKING_GAP_MM,
  DECKING_SIZES,
  DECKING_WIDTH_MM,
  LUMBER_SECTIONS,
} from '../members/lumber';
import type { FramingMember } from '../members/member';
import { MemberBuilder } from '../members/member-builder';

/**
 * The top nosing is a ripped deck board on edge, deep enough to be screwed to the rim: 3 1/2 in.
 */
const TOP_NOSING_DEPTH_MM = 88.9;

/**
 * Returns the deck's nosing, and two boards and a riser for each tread. The rim is the top riser.
 */
export function generateTreads(properties: DeckProperties, flight: StairFlight): FramingMember[] {
  const builder = new MemberBuilder(`stair-${flight.stairIndex}`);
  const lumber = { category: 'stairs', material: getDeckingMaterial(properties) } as const;

  builder.addBox(
    { ...lumber, type: 'nosing', size: DECKING_SIZES[properties.deckingType] },
    getFlightCrossLine(flight, TOP_NOSING_MM / 2),
    TOP_NOSING_MM,
    { min: properties.heightMm - TOP_NOSING_DEPTH_MM, max: properties.heightMm },
  );

  for (let treadNumber = 1; treadNumber < flight.risers; treadNumber++) {
    const nosingMm = getNosingRunMm(treadNumber);
    const topMm = properties.heightMm - treadNumber * flight.riserHeightMm;
    const undersideMm = topMm - getDeckingThicknessMm(properties);

    for (const frontMm of [nosingMm, nosingMm - DECKING_WIDTH_MM - DECKING_GAP_MM]) {
      // The back board of the top tread is ripped to meet the rim.
      const widthMm = Math.min(DECKING_WIDTH_MM, frontMm);
      builder.addBox(
        { ...lumber, type: 'tread', size: DECKING_SIZES[properties.deckingType] },
        getFlightCrossLine(flight, frontMm - widthMm / 2),
        widthMm,
        { min: undersideMm, max: topMm },
      );
    }

    const boardHeightMm = Math.min(
      LUMBER_SECTIONS['1x8'].widthMm,
      flight.riserHeightMm,
      undersideMm,
    );
    builder.addBox(
      { ...lumber, type: 'riser', size: '1x8' },
      getFlightCrossLine(flight, nosingMm - NOSING_MM - RISER_THICKNESS_MM / 2),
      RISER_THICKNESS_MM,
      { min: undersideMm - boardHeightMm, max: undersideMm },
    );
  }
  return builder.members;
}

import type { Framing } from './framing';
import type { DeckProperties, FramingSize } from '../design/deck-design';
import type { Interval } from '../geometry/clipping';
import { DECKING_SIZES, LUMBER_SECTIONS } from '../members/lumber';
import { TOLERANCE_MM } from '../units/units';

/** Height above grade of the top of a footing that carries a post: 2 in. */
export const FOOTING_TOP_MM = 50.8;

export function getDeckingThicknessMm({ deckingType }: DeckProperties): number {
  return LUMBER_SECTIONS[DECKING_SIZES[deckingType]].thicknessMm;
}

export function getJoistTopMm(properties: DeckProperties): number {
  return properties.heightMm - getDeckingThicknessMm(properties);
}

export function getJoistBottomMm(properties: DeckProperties): number {
  return getJoistTopMm(properties) - LUMBER_SECTIONS[properties.joistSize].widthMm;
}

/** Returns the heights of a member of `size` whose top is level with the top of the joists. */
export function getFlushHeights(properties: DeckProperties, size: FramingSize): Interval {
  const topMm = getJoistTopMm(properties);
  return { min: topMm - LUMBER_SECTIONS[size].widthMm, max: topMm };
}

export function getDroppedBeamHeights(properties: DeckProperties): Interval {
  const topMm = getJoistBottomMm(properties);
  return { min: topMm - LUMBER_SECTIONS[properties.beamSize].widthMm, max: topMm };
}

/** Beams are flush where a dropped beam does not fit between the joists and the footings. */
export function getBeamStyle(properties: DeckProperties): Framing['beamStyle'] {
  return getDroppedBeamHeights(properties).min < FOOTING_TOP_MM - TOLERANCE_MM
    ? 'flush'
    : 'dropped';
}

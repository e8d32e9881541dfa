import { MIN_GUARD_FRAMING_DEPTH_MM } from '../checks/rules/deck-rules';
import {
  FRAMING_SIZES,
  JOIST_SPACINGS_MM,
  POST_SIZES,
  type DeckProperties,
  type FramingSize,
  type JoistSpacingMm,
  type PostSize,
} from '../design/deck-design';
import { createFrameSettings } from '../framing/frame-settings';
import { FOOTING_TOP_MM, getJoistBottomMm, getJoistTopMm } from '../framing/levels';
import { LAYOUT_SPACINGS_MM, LUMBER_SECTIONS } from '../members/lumber';
import { getMaxDeckingSpanMm } from '../tables/decking-limits';
import { MAX_POST_HEIGHT_MM } from '../tables/post-limits';
import { MM_PER_FOOT, TOLERANCE_MM } from '../units/units';

type BeamSection = Pick<DeckProperties, 'beamSize' | 'beamPlies'>;

/** A single ply gives butted joists too little bearing, so it is never proposed. */
const PROPOSED_PLY_COUNTS = [2, 3] as const;
const PROPOSED_POST_SIZES = ['6x6', '8x8'] as const;
const PROPOSED_POST_SPACINGS_MM = [7, 6, 5, 4].map((feet) => Math.round(feet * MM_PER_FOOT));

function getDepthMm(size: FramingSize): number {
  return LUMBER_SECTIONS[size].widthMm;
}

/** Returns `size` and every deeper size, ascending. */
export function listSizesAtLeast(size: FramingSize): FramingSize[] {
  return FRAMING_SIZES.slice(FRAMING_SIZES.indexOf(size));
}

/** Returns the built-up beams that are no smaller than `section`: doubles first, then triples. */
export function listBeamSections(section: BeamSection): BeamSection[] {
  return PROPOSED_PLY_COUNTS.filter((beamPlies) => beamPlies >= section.beamPlies).flatMap(
    (beamPlies) => listSizesAtLeast(section.beamSize).map((beamSize) => ({ beamSize, beamPlies })),
  );
}

export function listThickerPostSizes({ postSize }: DeckProperties): PostSize[] {
  return PROPOSED_POST_SIZES.filter(
    (size) => POST_SIZES.indexOf(size) > POST_SIZES.indexOf(postSize),
  );
}

/** Widest first. */
export function listCloserPostSpacings({ maxPostSpacingMm }: DeckProperties): number[] {
  return PROPOSED_POST_SPACINGS_MM.filter(
    (spacingMm) => spacingMm < maxPostSpacingMm - TOLERANCE_MM,
  );
}

/** Widest first. */
export function listCloserJoistSpacings({ joistSpacingMm }: DeckProperties): JoistSpacingMm[] {
  return JOIST_SPACINGS_MM.filter((spacingMm) => spacingMm < joistSpacingMm).reverse();
}

/** Returns the widest spacing, up to the current one, that the decking can span. */
export function selectJoistSpacing(properties: DeckProperties): JoistSpacingMm {
  const [spacingMm] = [properties.joistSpacingMm, ...listCloserJoistSpacings(properties)].filter(
    (candidateMm) =>
      LAYOUT_SPACINGS_MM[candidateMm] <= getMaxDeckingSpanMm(properties) + TOLERANCE_MM,
  );
  return spacingMm;
}

/** The rules that depend only on the depths of joists and beams, in order of precedence. */
const SECTION_CONSTRAINTS: ((properties: DeckProperties) => boolean)[] = [
  ({ railing, joistSize }) => !railing || getDepthMm(joistSize) >= MIN_GUARD_FRAMING_DEPTH_MM,
  (properties) => getJoistBottomMm(properties) >= 0,
  (properties) => getJoistTopMm(properties) >= getDepthMm(properties.beamSize),
  (properties) =>
    !createFrameSettings(properties).isFlush ||
    getDepthMm(properties.beamSize) >= getDepthMm(properties.joistSize),
  (properties) =>
    getJoistBottomMm(properties) - getDepthMm(properties.beamSize) - FOOTING_TOP_MM <=
    MAX_POST_HEIGHT_MM + TOLERANCE_MM,
];

/**
 * Returns `properties` with each joist and beam combination that is no smaller, lightest first.
 * A constraint that no combination meets is skipped, so the result is never empty.
 */
export function listSectionOptions(properties: DeckProperties): DeckProperties[] {
  let options = listSizesAtLeast(properties.joistSize).flatMap((joistSize) =>
    listBeamSections(properties).map((beam) => ({ ...properties, ...beam, joistSize })),
  );
  for (const isSatisfied of SECTION_CONSTRAINTS) {
    if (options.some(isSatisfied)) options = options.filter(isSatisfied);
  }
  return options;
}

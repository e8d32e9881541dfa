import { reinforceStructure } from './reinforce-structure';
import { repairStairs } from './repair-stairs';
import { selectJoistSpacing } from './structure-options';
import { MIN_FOOTING_DEPTH_MM } from '../checks/rules/foundation-rules';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import { POST_SPACING_RANGE_MM } from '../design/limits';
import { updateProperties } from '../design/update-properties';

/** The start of the search. Builders do not use a beam lighter than a double 2x8. */
const LIGHTEST_STRUCTURE: Partial<DeckProperties> = {
  joistSize: '2x6',
  joistCantileverMm: null,
  beamSize: '2x8',
  beamPlies: 2,
  interiorBeamCount: 0,
  maxPostSpacingMm: POST_SPACING_RANGE_MM.max,
};

/** Resolves the failures that do not depend on member sizes: decking, footing depth and stairs. */
export function repairNonSizingFailures(design: DeckDesign): DeckDesign {
  return updateProperties(design, {
    joistSpacingMm: selectJoistSpacing(design.properties),
    footingDepthMm: Math.max(design.properties.footingDepthMm, MIN_FOOTING_DEPTH_MM),
    stairs: repairStairs(design),
  });
}

/**
 * Returns `design` with an economical structure that has no failure and spans at or below 90%.
 * The outline, height, species, decking and loads are kept; joistSpacingMm and postSize change only
 * if they fail. Where nothing passes, it returns the attempt with the fewest failing parts.
 */
export function sizeStructure(design: DeckDesign): DeckDesign {
  return reinforceStructure(updateProperties(repairNonSizingFailures(design), LIGHTEST_STRUCTURE))
    .design;
}

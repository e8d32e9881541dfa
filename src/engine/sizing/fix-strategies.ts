import type { Evaluation } from './evaluation';
import { estimateInteriorBeamCount } from './reinforce-structure';
import { hasStairConflict, repairStairs } from './repair-stairs';
import {
  listBeamSections,
  listCloserJoistSpacings,
  listCloserPostSpacings,
  listSizesAtLeast,
  listThickerPostSizes,
} from './structure-options';
import type { RuleId } from '../checks/issue';
import { MIN_FOOTING_DEPTH_MM } from '../checks/rules/foundation-rules';
import type { DeckProperties } from '../design/deck-design';
import { formatBeamSize, formatLumberSize } from '../design/labels';
import { LAYOUT_SPACINGS_MM } from '../members/lumber';
import { formatLength, formatShortLength } from '../units/format';
import type { Units } from '../units/units';

export type FixCandidate = { title: string; changes: Partial<DeckProperties> };

/** One kind of change. It returns unverified candidates, the smallest change first. */
type FixStrategy = (current: Evaluation, units: Units) => FixCandidate[];

const deepenJoists: FixStrategy = ({ design }) =>
  listSizesAtLeast(design.properties.joistSize)
    .slice(1)
    .map((joistSize) => ({
      title: `Use ${formatLumberSize(joistSize)} joists`,
      changes: { joistSize },
    }));

const reduceJoistSpacing: FixStrategy = ({ design }, units) =>
  listCloserJoistSpacings(design.properties).map((joistSpacingMm) => ({
    title: `Space joists ${formatShortLength(LAYOUT_SPACINGS_MM[joistSpacingMm], units)} apart`,
    changes: { joistSpacingMm },
  }));

const addInteriorBeams: FixStrategy = (current) => {
  const interiorBeamCount = estimateInteriorBeamCount(current);
  const addedCount = interiorBeamCount - current.design.properties.interiorBeamCount;
  const title = addedCount === 1 ? 'Add a middle beam' : `Add ${addedCount} middle beams`;
  return [{ title, changes: { interiorBeamCount } }];
};

const resetCantilever: FixStrategy = () => [
  { title: 'Shorten the overhang', changes: { joistCantileverMm: null } },
];

const enlargeBeams: FixStrategy = ({ design: { properties } }) =>
  listBeamSections(properties)
    .filter(
      ({ beamSize, beamPlies }) =>
        beamSize !== properties.beamSize || beamPlies !== properties.beamPlies,
    )
    .map((changes) => ({ title: `Use ${formatBeamSize(changes).toLowerCase()} beams`, changes }));

const reducePostSpacing: FixStrategy = ({ design }, units) =>
  listCloserPostSpacings(design.properties).map((maxPostSpacingMm) => ({
    title: `Set posts at most ${formatLength(maxPostSpacingMm, units)} apart`,
    changes: { maxPostSpacingMm },
  }));

const enlargePosts: FixStrategy = ({ design }) =>
  listThickerPostSizes(design.properties).map((postSize) => ({
    title: `Use ${formatLumberSize(postSize)} posts`,
    changes: { postSize },
  }));

const deepenFootings: FixStrategy = (_current, units) => [
  {
    title: `Dig footings ${formatShortLength(MIN_FOOTING_DEPTH_MM, units)} deep`,
    changes: { footingDepthMm: MIN_FOOTING_DEPTH_MM },
  },
];

const straightenDecking: FixStrategy = () => [
  { title: 'Lay the decking straight', changes: { deckingAngleDeg: 0 } },
];

const thickenDecking: FixStrategy = () => [
  { title: 'Use 2×6 wood decking', changes: { deckingType: 'wood_2x6' } },
];

const addRailing: FixStrategy = ({ design }) => [
  design.properties.joistSize === '2x6'
    ? { title: 'Add a railing on 2×8 joists', changes: { railing: true, joistSize: '2x8' } }
    : { title: 'Add a railing', changes: { railing: true } },
];

function formatStairTitle(verb: string, stairCount: number): string {
  return stairCount === 1 ? `${verb} the stair` : `${verb} ${stairCount} stairs`;
}

function createStairRepair(verb: string): FixStrategy {
  return ({ design }) => {
    const stairs = repairStairs(design);
    const changedCount = stairs.filter((stair) => !design.properties.stairs.includes(stair)).length;
    return [{ title: formatStairTitle(verb, changedCount), changes: { stairs } }];
  };
}

const removeBlockedStairs: FixStrategy = ({ design }) => {
  const stairs = [...design.properties.stairs];
  for (let index = stairs.length - 1; index >= 0; index--) {
    if (hasStairConflict(design, stairs, index)) stairs.splice(index, 1);
  }
  const removedCount = design.properties.stairs.length - stairs.length;
  return [{ title: formatStairTitle('Remove', removedCount), changes: { stairs } }];
};

const removeAllStairs: FixStrategy = ({ design }) => [
  { title: formatStairTitle('Remove', design.properties.stairs.length), changes: { stairs: [] } },
];

/** At most three strategies for each rule that properties can resolve, in a builder's order. */
export const FIX_STRATEGIES: Partial<Record<RuleId, FixStrategy[]>> = {
  member_unsupported: [resetCantilever, addInteriorBeams],
  // Shallower members need more supports, so only the combined fix applies.
  ground_clearance: [],
  joist_span: [deepenJoists, reduceJoistSpacing, addInteriorBeams],
  joist_cantilever: [resetCantilever, deepenJoists],
  joist_bearing: [enlargeBeams],
  beam_span: [enlargeBeams, reducePostSpacing, addInteriorBeams],
  beam_cantilever: [reducePostSpacing],
  flush_beam_depth: [enlargeBeams],
  post_height: [enlargePosts, reducePostSpacing, addInteriorBeams],
  footing_load: [reducePostSpacing, addInteriorBeams],
  footing_depth: [deepenFootings],
  ledger_fasteners: [addInteriorBeams],
  decking_span: [reduceJoistSpacing, straightenDecking, thickenDecking],
  member_length: [addInteriorBeams],
  guard_framing: [deepenJoists],
  guard_required: [addRailing],
  stair_width: [createStairRepair('Widen')],
  stair_clear_width: [createStairRepair('Widen')],
  stair_rise: [removeAllStairs],
  stair_fit: [createStairRepair('Refit'), removeBlockedStairs],
  stair_collision: [createStairRepair('Move'), removeBlockedStairs],
};

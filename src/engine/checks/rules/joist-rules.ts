import type { DeckProperties } from '../../design/deck-design';
import {
  DECKING_LABELS,
  formatBeamSize,
  formatLumberSize,
  SPECIES_LABELS,
} from '../../design/labels';
import { measureJoistBays } from '../../loads/measure-joist-bays';
import { LAYOUT_SPACINGS_MM } from '../../members/lumber';
import { getMaxDeckingSpanMm } from '../../tables/decking-limits';
import {
  getMaxJoistCantileverMm,
  getMaxJoistSpanMm,
  MIN_BEARING_LENGTH_MM,
} from '../../tables/joist-limits';
import { getMaxLedgerJoistSpanMm } from '../../tables/ledger-limits';
import { formatShortLength } from '../../units/format';
import { createCountTitle, type Measurement, type Rule } from '../rule';

function describeJoists({ species, joistSize }: DeckProperties): string {
  return `${SPECIES_LABELS[species]} ${formatLumberSize(joistSize)}`;
}

export const JOIST_SPAN_RULE: Rule = {
  label: 'Joist span',
  severity: 'fail',
  quantity: { label: 'Span', dimension: 'length', limit: 'capacity' },
  measure({ properties, loadPath }) {
    const maxSpanMm = getMaxJoistSpanMm(properties);
    return loadPath.joists.map(({ member, spanMm }) => ({
      members: [member],
      actual: spanMm,
      allowed: member.size === properties.joistSize ? maxSpanMm : 0,
    }));
  },
  getTitle: createCountTitle('joist spans too far', 'joists span too far'),
  suggestion: 'Use deeper joists, set them closer together, or add a beam under them.',
  nearLimit: {
    getTitle: createCountTitle('joist is near its span limit', 'joists are near their span limit'),
    suggestion:
      'This span is allowed, but the deck may feel bouncy. Deeper or closer joists stiffen it.',
  },
  source: 'IRC Table R507.6',
  isLoadDependent: true,
  describeInputs: (properties, units) =>
    `${describeJoists(properties)} at ${formatShortLength(LAYOUT_SPACINGS_MM[properties.joistSpacingMm], units)}`,
};

export const JOIST_CANTILEVER_RULE: Rule = {
  label: 'Joist overhang',
  severity: 'fail',
  quantity: { label: 'Overhang', dimension: 'length', limit: 'capacity' },
  measure: ({ properties, loadPath }) =>
    loadPath.joists
      .filter((joist) => joist.cantileverMm > 0)
      .map(({ member, backSpanMm, cantileverMm }) => ({
        members: [member],
        actual: cantileverMm,
        allowed: getMaxJoistCantileverMm(properties, backSpanMm),
      })),
  getTitle: createCountTitle('joist overhangs too far', 'joists overhang too far'),
  suggestion: 'Shorten the overhang to bring the beam closer to the edge, or use deeper joists.',
  source: 'IRC Table R507.6',
  isLoadDependent: true,
  describeInputs: describeJoists,
};

export const JOIST_BEARING_RULE: Rule = {
  label: 'Joist bearing',
  severity: 'fail',
  quantity: { label: 'Bearing', dimension: 'shortLength', limit: 'minimum' },
  measure({ loadPath }) {
    const measurements: Measurement[] = [];
    loadPath.joists.forEach(({ member, bearingLengthMm: actual }) => {
      if (actual !== null) {
        measurements.push({ members: [member], actual, allowed: MIN_BEARING_LENGTH_MM });
      }
    });
    return measurements;
  },
  getTitle: createCountTitle('joist has too little bearing', 'joists have too little bearing'),
  suggestion: 'Use a double or triple beam, so that every joist end has enough wood to sit on.',
  source: 'IRC R507.6.1',
  describeInputs: (properties) => `${formatBeamSize(properties)} beam`,
};

export const DECKING_SPAN_RULE: Rule = {
  label: 'Decking span',
  severity: 'fail',
  quantity: { label: 'Joist spacing', dimension: 'shortLength', limit: 'maximum' },
  measure({ properties, framing, loadPath }) {
    const allowed = getMaxDeckingSpanMm(properties);
    const joists = loadPath.joists.map((joist) => joist.member);
    return framing.zones
      .flatMap((zone) =>
        measureJoistBays(zone, joists, LAYOUT_SPACINGS_MM[properties.joistSpacingMm]),
      )
      .map((bay) => ({ members: bay.joists, actual: bay.spacingMm, allowed }));
  },
  getTitle: () => 'Joists are too far apart for this decking',
  suggestion: 'Set the joists closer together, or use stiffer decking laid square to them.',
  source: ({ deckingType }) =>
    deckingType === 'composite' ? 'Typical product limit; check the label' : 'IRC Table R507.7',
  describeInputs: ({ deckingType, deckingAngleDeg }) =>
    `${DECKING_LABELS[deckingType]}, laid ${deckingAngleDeg === 0 ? 'straight' : 'diagonally'}`,
};

/** The material list spaces the fasteners by the table, so the rule fails where the table ends. */
export const LEDGER_FASTENERS_RULE: Rule = {
  label: 'Ledger fasteners',
  severity: 'fail',
  quantity: { label: 'Joist span', dimension: 'length', limit: 'capacity' },
  measure: ({ properties, loadPath }) =>
    loadPath.ledgers.map(({ member, joistSpanMm }) => ({
      members: [member],
      actual: joistSpanMm,
      allowed: getMaxLedgerJoistSpanMm(properties),
    })),
  getTitle: () => 'The ledger fasteners carry too much',
  suggestion:
    'The table has no fastener spacing for joists this long. Add a beam under them, or have an engineer design the connection.',
  source: 'IRC Table R507.9.1.3(1)',
  isLoadDependent: true,
  describeInputs: () => '1/2 in lag screws',
};

import type { DeckProperties, Stair } from '../design/deck-design';
import { formatBeamSize, formatLumberSize, DECKING_LABELS } from '../design/labels';
import { LAYOUT_SPACINGS_MM } from '../members/lumber';
import { formatCount, formatLength, formatShortLength } from '../units/format';
import { TOLERANCE_MM, type Units } from '../units/units';

type ValueFormatter = (properties: DeckProperties, units: Units) => string;

/** The properties that a fix can change, other than the stairs, by user-facing name. */
const VALUE_FORMATTERS: Record<string, ValueFormatter> = {
  Joists: ({ joistSize }) => formatLumberSize(joistSize),
  'Joist spacing': ({ joistSpacingMm }, units) =>
    formatShortLength(LAYOUT_SPACINGS_MM[joistSpacingMm], units),
  'Joist overhang': ({ joistCantileverMm }, units) =>
    joistCantileverMm === null ? 'automatic' : formatShortLength(joistCantileverMm, units),
  Beams: (properties) => formatBeamSize(properties).toLowerCase(),
  'Middle beams': ({ interiorBeamCount }) => `${interiorBeamCount}`,
  Posts: ({ postSize }) => formatLumberSize(postSize),
  'Post spacing': ({ maxPostSpacingMm }, units) => formatLength(maxPostSpacingMm, units),
  'Footing depth': ({ footingDepthMm }, units) => formatShortLength(footingDepthMm, units),
  Decking: ({ deckingType }) => DECKING_LABELS[deckingType].toLowerCase(),
  'Decking direction': ({ deckingAngleDeg }) => (deckingAngleDeg === 0 ? 'straight' : 'diagonal'),
  Railing: ({ railing }) => (railing ? 'on' : 'off'),
};

function describeStairChanges(before: Stair[], after: Stair[], units: Units): string[] {
  const addedCount = after.length - before.length;
  if (addedCount !== 0) {
    return [
      `${formatCount(Math.abs(addedCount), 'stair')} ${addedCount > 0 ? 'added' : 'removed'}`,
    ];
  }
  return after.flatMap(({ edgeIndex, widthMm, offsetMm }, index) => {
    const previous = before[index];
    const name = after.length > 1 ? `Stair ${index + 1}` : 'Stair';
    const changes: string[] = [];
    if (widthMm !== previous.widthMm) {
      const verb = widthMm > previous.widthMm ? 'widened' : 'narrowed';
      changes.push(`${name} ${verb} to ${formatShortLength(widthMm, units)}`);
    }
    const centerShiftMm = offsetMm - previous.offsetMm + (widthMm - previous.widthMm) / 2;
    if (edgeIndex !== previous.edgeIndex) changes.push(`${name} moved to another edge`);
    else if (Math.abs(centerShiftMm) > TOLERANCE_MM) changes.push(`${name} moved along its edge`);
    return changes;
  });
}

/** Returns one phrase for each structural change. Example: 'Joists from 2×8 to 2×10'. */
export function describePropertyChanges(
  before: DeckProperties,
  after: DeckProperties,
  units: Units,
): string[] {
  const changes = Object.entries(VALUE_FORMATTERS).flatMap(([name, formatValue]) => {
    const previousText = formatValue(before, units);
    const text = formatValue(after, units);
    return text === previousText ? [] : `${name} from ${previousText} to ${text}`;
  });
  return [...changes, ...describeStairChanges(before.stairs, after.stairs, units)];
}

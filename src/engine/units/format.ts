import {
  MM2_PER_SQUARE_FOOT,
  MM2_PER_SQUARE_METER,
  MM_PER_INCH,
  MM_PER_METER,
  type Units,
} from './units';

const SIXTEENTHS_PER_INCH = 16;
const SIXTEENTHS_PER_FOOT = 12 * SIXTEENTHS_PER_INCH;

/** A number and its unit, for layouts that style them differently. */
export type FormattedQuantity = { value: string; unit: string };

function countSixteenths(lengthMm: number): number {
  return Math.round((Math.abs(lengthMm) / MM_PER_INCH) * SIXTEENTHS_PER_INCH);
}

/** Formats 168 as '10 1/2' and 12 as '0 3/4'. */
function formatSixteenths(sixteenthCount: number): string {
  const wholeInches = Math.floor(sixteenthCount / SIXTEENTHS_PER_INCH);
  let numerator = sixteenthCount % SIXTEENTHS_PER_INCH;
  if (numerator === 0) return `${wholeInches}`;
  let denominator = SIXTEENTHS_PER_INCH;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${wholeInches} ${numerator}/${denominator}`;
}

/** Formats a length as `11'-10 1/2"`, to the nearest 1/16 in, or as `3.62 m`. */
export function formatLength(lengthMm: number, units: Units): string {
  if (units === 'metric') {
    return `${((Math.round(lengthMm / 10) * 10) / MM_PER_METER).toFixed(2)} m`;
  }
  const sixteenthCount = countSixteenths(lengthMm);
  const sign = lengthMm < 0 && sixteenthCount > 0 ? '-' : '';
  const feet = Math.floor(sixteenthCount / SIXTEENTHS_PER_FOOT);
  return `${sign}${feet}'-${formatSixteenths(sixteenthCount % SIXTEENTHS_PER_FOOT)}"`;
}

/** Like `formatLength`, but a metric length keeps its millimeters where it has any: `3.625 m`. */
export function formatExactLength(lengthMm: number, units: Units): string {
  const roundedMm = Math.round(lengthMm);
  if (units === 'imperial' || roundedMm % 10 === 0) return formatLength(lengthMm, units);
  return `${(roundedMm / MM_PER_METER).toFixed(3)} m`;
}

/** Formats a nonnegative spacing, diameter or riser height as `7 3/4 in` or `19.7 cm`. */
export function formatShortLength(lengthMm: number, units: Units): string {
  if (units === 'metric') return `${Math.round(lengthMm) / 10} cm`;
  return `${formatSixteenths(countSixteenths(lengthMm)).replace(/^0 /, '')} in`;
}

/** Formats a nonnegative length as a user would type it: `10 in`, `7 ft 6 in` or `3.62 m`. */
export function formatInputLength(lengthMm: number, units: Units): string {
  if (units === 'metric') return formatLength(lengthMm, units);
  const sixteenthCount = countSixteenths(lengthMm);
  const feet = Math.floor(sixteenthCount / SIXTEENTHS_PER_FOOT);
  if (feet === 0) return formatShortLength(lengthMm, units);
  const remainder = sixteenthCount % SIXTEENTHS_PER_FOOT;
  return remainder === 0 ? `${feet} ft` : `${feet} ft ${formatSixteenths(remainder)} in`;
}

/** Rounds `value` to an integer and groups its digits: `1,250`. */
export function formatInteger(value: number): string {
  return Math.round(value)
    .toString()
    .replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: `1 joist`, `13 joists`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatAreaQuantity(areaMm2: number, units: Units): FormattedQuantity {
  return units === 'metric'
    ? { value: (areaMm2 / MM2_PER_SQUARE_METER).toFixed(1), unit: 'm²' }
    : { value: formatInteger(areaMm2 / MM2_PER_SQUARE_FOOT), unit: 'sq ft' };
}

/** Formats an area as `192 sq ft` or `17.8 m²`. */
export function formatArea(areaMm2: number, units: Units): string {
  const { value, unit } = formatAreaQuantity(areaMm2, units);
  return `${value} ${unit}`;
}

import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type Units } from './units';

export type LengthError =
  'empty' | 'negative' | 'ambiguous_separator' | 'invalid_fraction' | 'unrecognized';
export type LengthResult = { lengthMm: number } | { error: LengthError };

const MAX_TEXT_LENGTH = 60;

/** A decimal, a fraction or a mixed number: `12.5`, `3/4`, `6 1/2`, `6-1/2`. */
const NUMBER = String.raw`((?:\d+(?: | ?- ?))?\d+/\d+|\d+\.?\d*|\.\d+) ?`;

/** A syntax, and the length of the unit of each number that it captures. */
type LengthFormat = { pattern: RegExp; unitLengthsMm: number[] };

function createFormat(source: string, ...unitLengthsMm: number[]): LengthFormat {
  return { pattern: new RegExp(`^${source}$`), unitLengthsMm };
}

const EXPLICIT_FORMATS: LengthFormat[] = [
  createFormat(`${NUMBER}'`, MM_PER_FOOT),
  createFormat(`${NUMBER}"`, MM_PER_INCH),
  createFormat(`${NUMBER}' ?(?:- ?|, |and )?${NUMBER}"?`, MM_PER_FOOT, MM_PER_INCH),
  createFormat(`${NUMBER}m`, MM_PER_METER),
  createFormat(`${NUMBER}cm`, 10),
  createFormat(`${NUMBER}mm`, 1),
  createFormat(`${NUMBER}m ?${NUMBER}cm`, MM_PER_METER, 10),
];

const BARE_NUMBER_FORMATS: Record<Units, LengthFormat> = {
  imperial: createFormat(NUMBER, MM_PER_FOOT),
  metric: createFormat(NUMBER, MM_PER_METER),
};

/** Reduces typographic variants to ASCII and unit words to `'`, `"`, `m`, `cm` and `mm`. */
function normalizeText(text: string): string {
  return (
    text
      // NFKC is limited to these ranges: applied to all text, it would turn `12²` into `122`.
      .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
      .toLowerCase()
      .replace(/[\u200b-\u200f]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/[‘’‛′ʹʼ´`]/g, "'")
      .replace(/[“”„‟″ʺ]|''/g, '"')
      .replace(/[‐-―−]|--/g, '-')
      .replace(/ ?[/⁄∕] ?/g, '/')
      .replace(/(?:feet|foot|ft)(?:\.(?!\d))?/g, "'")
      .replace(/(?:inches|inch|ins|in)\.?/g, '"')
      .replace(/millimet(?:er|re)s?/g, 'mm')
      .replace(/centimet(?:er|re)s?/g, 'cm')
      .replace(/met(?:er|re)s?/g, 'm')
      .trim()
      .replace(/m\.$/, 'm')
      .replace(/^\d{1,3}(?: \d{3})+(?![\d/])/, (groupedDigits) => groupedDigits.replace(/ /g, ''))
  );
}

/** `3,600` and `3.600 mm` mean 3600 in some locales and 3.6 in others. */
function hasAmbiguousSeparator(text: string): boolean {
  return /[1-9]\d*,\d{3}(?!\d)|[1-9]\d*\.\d{3} ?mm/.test(text);
}

/** Returns NaN for an improper fraction: `11/2` is more often a mistyped `1 1/2` than 5.5. */
function parseNumber(text: string): number {
  const match = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/.exec(text);
  if (!match) return Number(text);
  const [whole, numerator, denominator] = [match[1] ?? 0, match[2], match[3]].map(Number);
  return numerator < denominator ? whole + numerator / denominator : NaN;
}

/** Reads all of `text` as one length, or reports the cause of the failure. */
export function readLength(text: string, units: Units): LengthResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'unrecognized' };
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'empty' };
  if (normalizedText.startsWith('-')) return { error: 'negative' };
  if (hasAmbiguousSeparator(normalizedText)) return { error: 'ambiguous_separator' };

  const decimalText = normalizedText.replace(/(^|\d),(?=\d)/g, '$1.');
  for (const { pattern, unitLengthsMm } of [BARE_NUMBER_FORMATS[units], ...EXPLICIT_FORMATS]) {
    const match = pattern.exec(decimalText);
    if (!match) continue;
    const lengthMm = unitLengthsMm.reduce(
      (sum, unitMm, index) => sum + unitMm * parseNumber(match[index + 1]),
      0,
    );
    return Number.isNaN(lengthMm) ? { error: 'invalid_fraction' } : { lengthMm };
  }
  return { error: 'unrecognized' };
}

/** Returns the length in mm, or null. A bare number is in feet or meters, according to `units`. */
export function parseLength(text: string, units: Units): number | null {
  const result = readLength(text, units);
  return 'error' in result ? null : result.lengthMm;
}

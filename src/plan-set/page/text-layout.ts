/** SVG does not wrap text, so sheets measure and wrap it here. */
import type { TextStyle } from './sheet-element';
import { MIN_FONT_SIZE_PT } from './sheet-theme';
import { createTextMeasurer, type CharacterGroup } from '../../drawing/text-width';

export type FittedText = { lines: string[]; style: TextStyle };

/** Advance widths of Arial in em, rounded up. */
const CHARACTER_GROUPS: CharacterGroup[] = [
  ["'’ijl", 0.24],
  [' !,./:;I[\\]ft|·', 0.28],
  ['()-r{}`²³"“”', 0.35],
  ['*°^Jcksvxyz', 0.5],
  ['#$0123456789?L_abdeghnopqu–', 0.56],
  ['+<=>~×FTZ', 0.62],
  ['&ABEKPSVXY', 0.67],
  ['CDHNRUw', 0.73],
  ['GOQ', 0.78],
  ['Mm%', 0.88],
];
/** Covers W, @ and every other script, full-width characters included. */
const DEFAULT_WIDTH_EM = 1;
const measureWidthEm = createTextMeasurer(CHARACTER_GROUPS, DEFAULT_WIDTH_EM);
/** Android substitutes Roboto, which can be slightly wider. */
const REGULAR_WIDTH_FACTOR = 1.03;
const BOLD_WIDTH_FACTOR = 1.11;
const LINE_HEIGHT_EM = 1.25;
const ELLIPSIS = '…';
/** A word, or a whole measurement: a line that ended in the `3` of `3 7/8 in` would be misread. */
const UNBREAKABLE_PATTERN = /\S*\dd?(?: \d+\/\d+| × [\d.]+| (?:in|ft|mm|cm|m|lb|psf)\b)+\S*|\S+/g;

export function getLineHeight({ fontSize }: TextStyle): number {
  return fontSize * LINE_HEIGHT_EM;
}

export function measureText(text: string, { fontSize, isBold }: TextStyle): number {
  return measureWidthEm(text) * fontSize * (isBold ? BOLD_WIDTH_FACTOR : REGULAR_WIDTH_FACTOR);
}

/** Joins `parts` with `separator` into the fewest lines of at most `maxWidth`. */
function fillLines(
  parts: readonly string[],
  separator: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    lineWidth += measureText(separator + part, style);
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
      lineWidth = measureText(part, style);
    }
  }
  return lines;
}

/** Breaks at whitespace and control characters, and inside a word that is wider than a line. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (line === '') return [];
  if (measureText(line, style) <= maxWidth) return [line];
  const words = (line.match(UNBREAKABLE_PATTERN) ?? []).flatMap((word) =>
    measureText(word, style) > maxWidth ? fillLines([...word], '', style, maxWidth) : word,
  );
  return fillLines(words, ' ', style, maxWidth);
}

/** Reduces the font size until `text` fits the box. What exceeds it at MIN_FONT_SIZE_PT is elided. */
export function fitText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  maxHeight: number,
): FittedText {
  const lines = wrapText(text, style, maxWidth);
  const maxLineCount = Math.floor(maxHeight / getLineHeight(style));
  if (lines.length <= maxLineCount) return { lines, style };
  if (style.fontSize > MIN_FONT_SIZE_PT) {
    const fontSize = Math.max(MIN_FONT_SIZE_PT, style.fontSize - 1);
    return fitText(text, { ...style, fontSize }, maxWidth, maxHeight);
  }
  const lastLineWidth = maxWidth - measureText(ELLIPSIS, style);
  const [lastLine] = wrapText(lines[maxLineCount - 1], style, lastLineWidth);
  return { lines: [...lines.slice(0, maxLineCount - 1), lastLine + ELLIPSIS], style };
}

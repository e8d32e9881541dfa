/** The tints differ in lightness, so that a sheet also reads in black and white. */
import type { TextStyle } from './sheet-element';
import type { Paint } from '../../drawing/drawing';
import type { AreaStyle, LineStyle } from '../../drawing/figure';
import type { Viewport } from '../../drawing/viewport';
import { clampValue } from '../../engine/geometry/clamp-value';

export const COLORS = {
  paper: '#ffffff',
  ink: '#16191c',
  muted: '#565c63',
  rule: '#c4c7ca',
  shade: '#f1f1ef',
  pass: '#17713f',
  warn: '#8a5a00',
  fail: '#bf2a1d',
};

export const MIN_FONT_SIZE_PT = 7;

export const TEXT_STYLES = {
  display: { fontSize: 26, color: COLORS.ink, isBold: true },
  title: { fontSize: 15, color: COLORS.ink, isBold: true },
  heading: { fontSize: 10, color: COLORS.ink, isBold: true },
  strong: { fontSize: 8, color: COLORS.ink, isBold: true },
  body: { fontSize: 8, color: COLORS.ink },
  note: { fontSize: 7.5, color: COLORS.ink },
  caption: { fontSize: MIN_FONT_SIZE_PT, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

const OUTLINE = { stroke: COLORS.ink, strokeWidth: 0.45 };

export const PAINTS: Record<
  AreaStyle | LineStyle | 'rule' | 'border' | 'solid' | 'outline',
  Paint
> = {
  lumber: { ...OUTLINE, fill: '#f3e4c8' },
  beam: { ...OUTLINE, fill: '#c29b6c' },
  decking: { ...OUTLINE, fill: '#dfc397' },
  guard: { ...OUTLINE, fill: '#fbf5e9' },
  distantGuard: { fill: '#fbf9f4', stroke: '#a4a8ac', strokeWidth: 0.3 },
  roof: { ...OUTLINE, fill: '#d5d7d9' },
  concrete: { ...OUTLINE, fill: '#dcdddd' },
  steel: { ...OUTLINE, fill: '#76828e' },
  house: { fill: '#e9e9e6', stroke: COLORS.muted, strokeWidth: 0.45 },
  backdrop: { fill: '#ededeb' },
  earth: { fill: '#f4f1e9' },
  mask: { fill: COLORS.paper },
  solid: { fill: COLORS.ink },
  thin: { stroke: COLORS.ink, strokeWidth: 0.35 },
  hidden: { stroke: COLORS.ink, strokeWidth: 0.5, strokeDasharray: '3 2' },
  heavy: { stroke: COLORS.ink, strokeWidth: 1.4 },
  outline: { stroke: COLORS.ink, strokeWidth: 1 },
  border: { stroke: COLORS.ink, strokeWidth: 0.7 },
  rule: { stroke: COLORS.rule, strokeWidth: 0.4 },
};

/** In points per mm. */
const FULL_STROKE_SCALE = 0.07;
const MIN_STROKE_FACTOR = 0.35;

/** Thins the stroke of `paint` at a small scale, so that narrow members stay distinct. */
export function scalePaint(paint: Paint, { scale }: Viewport): Paint {
  const factor = clampValue(scale / FULL_STROKE_SCALE, MIN_STROKE_FACTOR, 1);
  return {
    ...paint,
    strokeWidth: paint.strokeWidth && Number((paint.strokeWidth * factor).toFixed(2)),
  };
}

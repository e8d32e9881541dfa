import type { LabelStyle } from '../drawing';

export type PlanColors = Record<
  | 'surface'
  | 'fill'
  | 'border'
  | 'text'
  | 'textMuted'
  | 'accent'
  | 'onAccent'
  | 'warn'
  | 'warnFill'
  | 'fail'
  | 'failFill'
  | 'joist'
  | 'beam'
  | 'ledger'
  | 'weakMember'
  | 'deckFill'
  | 'house',
  string
>;

/** The colors and label styles of the plan on a screen. */
export type PlanTheme = {
  colors: PlanColors;
  labelStyles: Record<'plain' | 'selected' | 'warn' | 'fail' | 'house', LabelStyle>;
};

export const HANDLE_RADIUS_PT = 8;
/** Distance between an edge and the box of its label; it clears the handles. */
export const DIMENSION_GAP_PT = 12;

const FONT_SIZE_PT = 13;

export function createPlanTheme(colors: PlanColors, fontScale: number): PlanTheme {
  const metrics = { fontSize: FONT_SIZE_PT * fontScale, paddingX: 6, paddingY: 6 };
  return {
    colors,
    labelStyles: {
      plain: { ...metrics, color: colors.text, fill: colors.surface, stroke: colors.border },
      selected: { ...metrics, color: colors.onAccent, fill: colors.accent },
      warn: { ...metrics, color: colors.warn, fill: colors.warnFill, stroke: colors.warn },
      fail: { ...metrics, color: colors.fail, fill: colors.failFill, stroke: colors.fail },
      house: { ...metrics, paddingY: 2, color: colors.textMuted, letterSpacing: 1.5 },
    },
  };
}

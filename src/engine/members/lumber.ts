import type { DeckingType, FramingSize, JoistSpacingMm, PostSize } from '../design/deck-design';

export type LumberSize = FramingSize | PostSize | '1x8' | '5/4x6' | '2x2' | '2x4';

/** The dressed cross-section of a nominal size. thicknessMm is the smaller dimension. */
export type LumberSection = { thicknessMm: number; widthMm: number };

export const LUMBER_SECTIONS: Record<LumberSize, LumberSection> = {
  '1x8': { thicknessMm: 19.05, widthMm: 184.15 },
  '5/4x6': { thicknessMm: 25.4, widthMm: 139.7 },
  '2x2': { thicknessMm: 38.1, widthMm: 38.1 },
  '2x4': { thicknessMm: 38.1, widthMm: 88.9 },
  '2x6': { thicknessMm: 38.1, widthMm: 139.7 },
  '2x8': { thicknessMm: 38.1, widthMm: 184.15 },
  '2x10': { thicknessMm: 38.1, widthMm: 234.95 },
  '2x12': { thicknessMm: 38.1, widthMm: 285.75 },
  '4x4': { thicknessMm: 88.9, widthMm: 88.9 },
  '4x6': { thicknessMm: 88.9, widthMm: 139.7 },
  '6x6': { thicknessMm: 139.7, widthMm: 139.7 },
  '8x8': { thicknessMm: 184.15, widthMm: 184.15 },
};

/** Thickness of a joist, a rim, a ledger and one beam ply: 1.5 in. */
export const FRAMING_THICKNESS_MM = 38.1;

/** Length of the longest stock: 20 ft. */
export const MAX_STOCK_LENGTH_MM = 6096;

export const DECKING_SIZES: Record<DeckingType, LumberSize> = {
  wood_5_4: '5/4x6',
  wood_2x6: '2x6',
  composite: '5/4x6',
};

/** The exact on-center spacing that each rounded joistSpacingMm selects. */
export const LAYOUT_SPACINGS_MM: Record<JoistSpacingMm, number> = {
  305: 304.8,
  406: 406.4,
  610: 609.6,
};

/** Face width of every deck board: 5.5 in. */
export const DECKING_WIDTH_MM = 139.7;

/** Gap between adjacent deck boards: 1/8 in. */
export const DECKING_GAP_MM = 3.175;

import type { DeckProperties, LiveLoadPsf } from '../design/deck-design';
import { MM2_PER_SQUARE_FOOT } from '../units/units';

export type DesignLoad = Pick<DeckProperties, 'liveLoadPsf' | 'deadLoadPsf'>;

const TABLE_LIVE_LOAD_PSF = 40;
const TABLE_DEAD_LOAD_PSF = 10;
const SNOW_DURATION_FACTOR = 1.15;

/**
 * The joist, beam and ledger row for each live load, with its capacity as live + dead load.
 * The rows above 40 psf are snow rows, whose load duration factor does not apply to live load.
 */
const SPAN_TABLE_ROWS: Record<LiveLoadPsf, { loadPsf: number; capacityPsf: number }> = {
  40: { loadPsf: 40, capacityPsf: 40 + TABLE_DEAD_LOAD_PSF },
  50: { loadPsf: 60, capacityPsf: (60 + TABLE_DEAD_LOAD_PSF) / SNOW_DURATION_FACTOR },
  60: { loadPsf: 70, capacityPsf: (70 + TABLE_DEAD_LOAD_PSF) / SNOW_DURATION_FACTOR },
};

function getTotalLoadPsf({ liveLoadPsf, deadLoadPsf }: DesignLoad): number {
  return liveLoadPsf + Math.max(deadLoadPsf, TABLE_DEAD_LOAD_PSF);
}

/**
 * Returns false when the limits for `load` are derived from the tables instead of read from them.
 */
export function isTabulatedLoad({ liveLoadPsf, deadLoadPsf }: DesignLoad): boolean {
  return liveLoadPsf === TABLE_LIVE_LOAD_PSF && deadLoadPsf <= TABLE_DEAD_LOAD_PSF;
}

/** Returns the ratio of the total load to 40 + 10 psf. */
export function getRatioToStandardLoad(load: DesignLoad): number {
  return getTotalLoadPsf(load) / (TABLE_LIVE_LOAD_PSF + TABLE_DEAD_LOAD_PSF);
}

/** Returns the loadPsf of the row that applies in the joist, beam and ledger tables. */
export function getSpanTableLoadPsf({ liveLoadPsf }: DesignLoad): number {
  return SPAN_TABLE_ROWS[liveLoadPsf].loadPsf;
}

/** Returns the ratio of the total load to the capacity of the span table row, at least 1. */
export function getLoadRatio(load: DesignLoad): number {
  return Math.max(1, getTotalLoadPsf(load) / SPAN_TABLE_ROWS[load.liveLoadPsf].capacityPsf);
}

/**
 * Returns the deck area that equals one square foot in the post and footing tables.
 * It shrinks as deadLoadPsf exceeds the dead load that those tables assume.
 */
export function getMm2PerTableSquareFoot(load: DesignLoad): number {
  return (MM2_PER_SQUARE_FOOT * (load.liveLoadPsf + TABLE_DEAD_LOAD_PSF)) / getTotalLoadPsf(load);
}

export const MIN_EDGE_LENGTH_MM = 300;
export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 40;
/** Maximum width and depth of the outline's bounding box: 100 ft. */
export const MAX_DECK_SIZE_MM = 30480;
export const MAX_STAIR_COUNT = 6;

/** An inclusive range of accepted input. The structural check applies its own, stricter limits. */
export type InputRange = { min: number; max: number };

export const HEIGHT_RANGE_MM: InputRange = { min: 254, max: 6096 };
export const DEAD_LOAD_RANGE_PSF: InputRange = { min: 10, max: 30 };
export const JOIST_CANTILEVER_RANGE_MM: InputRange = { min: 0, max: 600 };
export const POST_SPACING_RANGE_MM: InputRange = { min: 1200, max: 2400 };
export const INTERIOR_BEAM_COUNT_RANGE: InputRange = { min: 0, max: 30 };
export const FOOTING_DEPTH_RANGE_MM: InputRange = { min: 152, max: 3048 };
export const STAIR_WIDTH_RANGE_MM: InputRange = { min: 610, max: 6096 };

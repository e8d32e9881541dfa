import { FRAMING_THICKNESS_MM, LUMBER_SECTIONS } from '../members/lumber';

/** IRC R312.1.2: the top of the cap is 36 in above the decking or the nosings. */
export const GUARD_HEIGHT_MM = 914.4;
/** DCA 6 Figure 24: 6 ft on center. */
export const MAX_GUARD_POST_SPACING_MM = 1828.8;
/** 3 7/8 in, which stops the 4 in sphere of IRC R312.1.3 after the wood shrinks. */
export const MAX_BALUSTER_GAP_MM = 98.425;
/** Opening between the decking and the bottom rail: 3 1/2 in. */
export const BOTTOM_RAIL_GAP_MM = 88.9;
/** IRC R311.7.8: 34 to 38 in above the nosings, on a flight of at least four risers. */
export const HANDRAIL_HEIGHT_MM = 889;
export const MIN_HANDRAIL_RISER_COUNT = 4;

export const GUARD_POST_WIDTH_MM = LUMBER_SECTIONS['4x4'].widthMm;
export const HALF_GUARD_POST_MM = GUARD_POST_WIDTH_MM / 2;
export const HANDRAIL_WIDTH_MM = LUMBER_SECTIONS['2x2'].widthMm;
export const BALUSTER_WIDTH_MM = LUMBER_SECTIONS['2x2'].widthMm;
/** Rails stand on edge inside the centerline of the guard, and balusters outside it. */
export const RAIL_SECTION = LUMBER_SECTIONS['2x4'];
export const CAP_SECTION = LUMBER_SECTIONS['2x6'];
/** Distance from the outline to the centerline. Posts are bolted to the inner face of the rim. */
export const GUARD_INSET_MM = FRAMING_THICKNESS_MM + GUARD_POST_WIDTH_MM / 2;

/** Distance from the centerline of a stair guard to the inner edge of its cap: 2 1/4 in. */
export const STAIR_CAP_PROJECTION_MM = 57.15;

/** IRC R311.7.8.3: 1 1/2 in between the handrail and the cap. */
const HANDRAIL_CLEARANCE_MM = 38.1;

/** Distance from the centerline of a stair guard to the inner face of its handrail. */
export const HANDRAIL_PROJECTION_MM =
  STAIR_CAP_PROJECTION_MM + HANDRAIL_CLEARANCE_MM + HANDRAIL_WIDTH_MM;

import type { Point } from '../geometry/point';

export const SHAPES = [
  'straight',
  'l',
  'u',
  'wraparound',
  'freestanding',
  'octagon',
  'gazebo',
  'custom',
] as const;
export const ATTACHMENTS = ['house', 'freestanding'] as const;
export const SPECIES = [
  'southern_pine',
  'douglas_fir',
  'hem_fir',
  'spf',
  'cedar',
  'redwood',
] as const;
export const DECKING_TYPES = ['wood_5_4', 'wood_2x6', 'composite'] as const;
export const COMPOSITE_COLORS = ['driftwood', 'slate', 'saddle', 'walnut', 'sand'] as const;
export const FRAMING_SIZES = ['2x6', '2x8', '2x10', '2x12'] as const;
export const POST_SIZES = ['4x4', '4x6', '6x6', '8x8'] as const;
export const BEAM_PLY_COUNTS = [1, 2, 3] as const;
export const JOIST_SPACINGS_MM = [305, 406, 610] as const;
export const LIVE_LOADS_PSF = [40, 50, 60] as const;
export const DECKING_ANGLES_DEG = [0, 45, -45] as const;
export const SOIL_BEARINGS_PSF = [1500, 2000, 3000] as const;

export type Shape = (typeof SHAPES)[number];
export type Attachment = (typeof ATTACHMENTS)[number];
export type Species = (typeof SPECIES)[number];
export type DeckingType = (typeof DECKING_TYPES)[number];
export type CompositeColor = (typeof COMPOSITE_COLORS)[number];
export type FramingSize = (typeof FRAMING_SIZES)[number];
export type PostSize = (typeof POST_SIZES)[number];
export type BeamPlyCount = (typeof BEAM_PLY_COUNTS)[number];
export type JoistSpacingMm = (typeof JOIST_SPACINGS_MM)[number];
export type LiveLoadPsf = (typeof LIVE_LOADS_PSF)[number];
export type DeckingAngleDeg = (typeof DECKING_ANGLES_DEG)[number];
type SoilBearingPsf = (typeof SOIL_BEARINGS_PSF)[number];

/** A straight flight that descends outward from an edge. Its riser count derives from heightMm. */
export type Stair = {
  edgeIndex: number;
  widthMm: number;
  /** Distance from the start of the edge to the nearer side of the stair. */
  offsetMm: number;
};

export type DeckProperties = {
  /** Height of the top of the decking above grade. */
  heightMm: number;
  /** Selects a layout spacing of exactly 12, 16 or 24 in. */
  joistSpacingMm: JoistSpacingMm;
  joistSize: FramingSize;
  /** null selects the largest cantilever that the tables allow. */
  joistCantileverMm: number | null;
  beamSize: FramingSize;
  beamPlies: BeamPlyCount;
  /** Number of extra beam rows under the longest joists. */
  interiorBeamCount: number;
  postSize: PostSize;
  maxPostSpacingMm: number;
  species: Species;
  deckingType: DeckingType;
  compositeColor: CompositeColor;
  /** 0 is perpendicular to the joists. */
  deckingAngleDeg: DeckingAngleDeg;
  liveLoadPsf: LiveLoadPsf;
  deadLoadPsf: number;
  soilBearingPsf: SoilBearingPsf;
  /** Depth of the underside of each footing below grade. */
  footingDepthMm: number;
  railing: boolean;
  stairs: Stair[];
};

/** The input of the engine. A design is immutable: every edit returns a new object. */
export type DeckDesign = {
  shape: Shape;
  attachment: Attachment;
  /** The outer face of the frame, in either winding. Edge i runs from vertex i to vertex i + 1. */
  vertices: Point[];
  /** Edges against the house. Empty exactly when attachment is 'freestanding'. */
  houseEdgeIndexes: number[];
  properties: DeckProperties;
};

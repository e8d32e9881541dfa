import { z } from 'zod';

import {
  ATTACHMENTS,
  BEAM_PLY_COUNTS,
  COMPOSITE_COLORS,
  DECKING_ANGLES_DEG,
  DECKING_TYPES,
  FRAMING_SIZES,
  JOIST_SPACINGS_MM,
  LIVE_LOADS_PSF,
  POST_SIZES,
  SHAPES,
  SOIL_BEARINGS_PSF,
  SPECIES,
  type DeckDesign,
} from '../engine/design/deck-design';
import {
  DEAD_LOAD_RANGE_PSF,
  FOOTING_DEPTH_RANGE_MM,
  HEIGHT_RANGE_MM,
  INTERIOR_BEAM_COUNT_RANGE,
  JOIST_CANTILEVER_RANGE_MM,
  MAX_DECK_SIZE_MM,
  MAX_STAIR_COUNT,
  MAX_VERTEX_COUNT,
  POST_SPACING_RANGE_MM,
  STAIR_WIDTH_RANGE_MM,
  type InputRange,
} from '../engine/design/limits';
import { validateOutline } from '../engine/design/validate-outline';

/** 10 km. Farther from the origin, floating-point error exceeds the engine's tolerances. */
const COORDINATE_RANGE_MM: InputRange = { min: -1e7, max: 1e7 };
/** No edge is longer than the diagonal of the largest deck. */
const STAIR_OFFSET_RANGE_MM: InputRange = { min: 0, max: MAX_DECK_SIZE_MM * Math.SQRT2 };

function createRangeSchema({ min, max }: InputRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

const coordinateSchema = createRangeSchema(COORDINATE_RANGE_MM);
const vertexSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
const edgeIndexSchema = z.int().min(0);

const stairSchema = z.object({
  edgeIndex: edgeIndexSchema,
  widthMm: createRangeSchema(STAIR_WIDTH_RANGE_MM),
  offsetMm: createRangeSchema(STAIR_OFFSET_RANGE_MM),
});

const propertiesSchema = z.object({
  heightMm: createRangeSchema(HEIGHT_RANGE_MM),
  joistSpacingMm: z.literal(JOIST_SPACINGS_MM),
  joistSize: z.enum(FRAMING_SIZES),
  joistCantileverMm: createRangeSchema(JOIST_CANTILEVER_RANGE_MM).nullable(),
  beamSize: z.enum(FRAMING_SIZES),
  beamPlies: z.literal(BEAM_PLY_COUNTS),
  interiorBeamCount: createRangeSchema(INTERIOR_BEAM_COUNT_RANGE).int(),
  postSize: z.enum(POST_SIZES),
  maxPostSpacingMm: createRangeSchema(POST_SPACING_RANGE_MM),
  species: z.enum(SPECIES),
  deckingType: z.enum(DECKING_TYPES),
  compositeColor: z.enum(COMPOSITE_COLORS),
  deckingAngleDeg: z.literal(DECKING_ANGLES_DEG),
  liveLoadPsf: z.literal(LIVE_LOADS_PSF),
  deadLoadPsf: createRangeSchema(DEAD_LOAD_RANGE_PSF),
  soilBearingPsf: z.literal(SOIL_BEARINGS_PSF),
  footingDepthMm: createRangeSchema(FOOTING_DEPTH_RANGE_MM),
  railing: z.boolean(),
  stairs: z.array(stairSchema).max(MAX_STAIR_COUNT),
});

function hasValidEdgeIndexes({ vertices, houseEdgeIndexes, properties }: DeckDesign): boolean {
  const edgeIndexes = [...houseEdgeIndexes, ...properties.stairs.map((stair) => stair.edgeIndex)];
  return edgeIndexes.every((edgeIndex) => edgeIndex < vertices.length);
}

function hasConsistentAttachment({ attachment, houseEdgeIndexes }: DeckDesign): boolean {
  return attachment === (houseEdgeIndexes.length > 0 ? 'house' : 'freestanding');
}

export const designSchema: z.ZodType<DeckDesign, DeckDesign> = z
  .object({
    shape: z.enum(SHAPES),
    attachment: z.enum(ATTACHMENTS),
    vertices: z.array(vertexSchema).max(MAX_VERTEX_COUNT),
    houseEdgeIndexes: z.array(edgeIndexSchema).max(MAX_VERTEX_COUNT),
    properties: propertiesSchema,
  })
  .refine((design) => validateOutline(design.vertices) === null, 'vertices is not a valid outline')
  .refine(hasValidEdgeIndexes, 'an edge index is out of range for vertices')
  .refine(
    ({ houseEdgeIndexes }) => new Set(houseEdgeIndexes).size === houseEdgeIndexes.length,
    'houseEdgeIndexes contains a duplicate',
  )
  .refine(
    hasConsistentAttachment,
    'houseEdgeIndexes must be empty exactly when attachment is freestanding',
  );

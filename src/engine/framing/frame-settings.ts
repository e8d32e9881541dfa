import { FOOTING_TOP_MM, getBeamStyle, getDroppedBeamHeights, getFlushHeights } from './levels';
import type { DeckProperties } from '../design/deck-design';
import type { Interval } from '../geometry/clipping';
import { getMinPostDistanceMm } from '../loads/post-cap';
import {
  FRAMING_THICKNESS_MM,
  LAYOUT_SPACINGS_MM,
  LUMBER_SECTIONS,
  type LumberSection,
  type LumberSize,
} from '../members/lumber';
import type { MemberType } from '../members/member';
import type { MemberKind } from '../members/member-builder';
import { MM_PER_INCH } from '../units/units';

/** The dimensions that every stage of the layout derives from the properties. */
export type FrameSettings = {
  properties: DeckProperties;
  joistSpacingMm: number;
  joistHeights: Interval;
  isFlush: boolean;
  beamWidthMm: number;
  beamHeights: Interval;
  /** False when the beams are so low that they bear directly on the piers. */
  hasPosts: boolean;
  postSection: LumberSection;
  minPostDistanceMm: number;
  /** Distance from an edge to the centerline of a dropped beam under it: half a post. */
  beamInsetMm: number;
};

export const HALF_THICKNESS_MM = FRAMING_THICKNESS_MM / 2;

/** A shorter post has no room for both its base and its cap, so the pier is poured higher. */
const MIN_POST_LENGTH_MM = 6 * MM_PER_INCH;

export function createFrameSettings(properties: DeckProperties): FrameSettings {
  const isFlush = getBeamStyle(properties) === 'flush';
  const droppedHeights = getDroppedBeamHeights(properties);
  const beamWidthMm = properties.beamPlies * FRAMING_THICKNESS_MM;
  const postSection = LUMBER_SECTIONS[properties.postSize];
  return {
    properties,
    joistSpacingMm: LAYOUT_SPACINGS_MM[properties.joistSpacingMm],
    joistHeights: getFlushHeights(properties, properties.joistSize),
    isFlush,
    beamWidthMm,
    beamHeights: isFlush ? getFlushHeights(properties, properties.beamSize) : droppedHeights,
    hasPosts: droppedHeights.min - FOOTING_TOP_MM >= MIN_POST_LENGTH_MM,
    postSection,
    minPostDistanceMm: getMinPostDistanceMm(postSection.widthMm),
    beamInsetMm: Math.max(postSection.widthMm, beamWidthMm) / 2,
  };
}

export function createMemberKind(
  { properties }: FrameSettings,
  type: MemberType,
  size: LumberSize,
): MemberKind {
  return { type, category: 'framing', material: properties.species, size };
}

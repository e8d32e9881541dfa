/** A knee brace that rises between two joists and ends on the face of a block between them. */
import type { Post } from './beam';
import {
  addBrace,
  BRACE_CUT_LENGTH_MM,
  getMaxBraceDropMm,
  getPostFaceStation,
  MIN_BRACE_DROP_MM,
} from './brace-geometry';
import { createMemberKind, HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import { getSegmentBounds, selectSegmentsInBounds } from '../geometry/bounds';
import { clampValue } from '../geometry/clamp-value';
import type { Interval } from '../geometry/clipping';
import { getLinePoint, getOffset, getStation, offsetLine, type Line } from '../geometry/line';
import { interpolatePoints, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { SegmentIndex } from '../geometry/segment-index';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { MemberBuilder } from '../members/member-builder';
import { TOLERANCE_MM } from '../units/units';

/** Centerlines in design coordinates. The obstacles are the beams and the edges of the outline. */
type BraceContext = { joists: SegmentIndex; blocks: SegmentIndex; obstacles: SegmentIndex };

/** Both joists continue this far beyond a block, which keeps the block clear of an angled rim. */
const BLOCK_CLEARANCE_MM = 175;
/** Exceeds twice the distance from a post to the block of its longest brace. */
const SEARCH_LENGTH_MM = 2200;

function selectNearbySegments(segments: SegmentIndex, line: Line, marginMm: number): Segment[] {
  const searchSegment = { start: line.origin, end: getLinePoint(line, SEARCH_LENGTH_MM) };
  const bounds = getSegmentBounds(searchSegment, marginMm);
  return selectSegmentsInBounds(segments.getCandidates(line), bounds);
}

/**
 * Returns the least station above minStationMm at which one of `segments` meets a brace on `line`.
 */
function findNextCrossing(line: Line, segments: SegmentIndex, minStationMm: number): number {
  let nearestMm = Infinity;
  for (const { start, end } of selectNearbySegments(segments, line, HALF_THICKNESS_MM)) {
    const startOffsetMm = getOffset(line, start);
    const fraction = startOffsetMm / (startOffsetMm - getOffset(line, end));
    const point = interpolatePoints(start, end, clampValue(fraction, 0, 1));
    if (Math.abs(getOffset(line, point)) > HALF_THICKNESS_MM - TOLERANCE_MM) continue;
    const stationMm = getStation(line, point);
    if (stationMm > minStationMm && stationMm < nearestMm) nearestMm = stationMm;
  }
  return nearestMm;
}

/** Returns the offsets of the joist faces on each side of `line` at stationMm, if a brace fits. */
function findBay(
  line: Line,
  joists: readonly Segment[],
  stationMm: number,
  spacingMm: number,
): Interval | null {
  const bay = { min: -Infinity, max: Infinity };
  for (const { start, end } of joists) {
    if (getStation(line, start) > stationMm === getStation(line, end) > stationMm) continue;
    const offsetMm = getOffset(line, start);
    if (offsetMm > TOLERANCE_MM) bay.max = Math.min(bay.max, offsetMm - HALF_THICKNESS_MM);
    else bay.min = Math.max(bay.min, offsetMm + HALF_THICKNESS_MM);
  }
  const widthMm = bay.max - bay.min;
  return widthMm > 2 * FRAMING_THICKNESS_MM + TOLERANCE_MM && widthMm < spacingMm ? bay : null;
}

/** Adds the brace if it has room, and its block, which is also added to context.blocks. */
export function addJoistBrace(
  builder: MemberBuilder,
  post: Post,
  direction: Point,
  context: BraceContext,
  settings: FrameSettings,
): void {
  const { beamHeights, joistHeights, joistSpacingMm, postSection } = settings;
  const beamDepthMm = beamHeights.max - beamHeights.min;
  const axis = { origin: post.center, direction };
  const joists = selectNearbySegments(context.joists, axis, joistSpacingMm + TOLERANCE_MM);
  const bay = findBay(axis, joists, postSection.widthMm + beamDepthMm, joistSpacingMm);
  if (!bay) return;

  const plane = offsetLine(
    axis,
    clampValue(0, bay.min + HALF_THICKNESS_MM, bay.max - HALF_THICKNESS_MM),
  );
  const faceMm = getPostFaceStation(post, plane, settings);
  // The other half of the distance to the next beam is left for a brace on that beam.
  const maxBlockMm = Math.min(
    faceMm + beamDepthMm + getMaxBraceDropMm(settings) + HALF_THICKNESS_MM,
    findNextCrossing(plane, context.obstacles, postSection.widthMm) / 2,
  );
  const existingBlockMm = findNextCrossing(plane, context.blocks, postSection.widthMm);
  const hasBlock = existingBlockMm < maxBlockMm + 2 * FRAMING_THICKNESS_MM;
  const blockMm = hasBlock ? existingBlockMm : maxBlockMm;
  const runMm = blockMm - HALF_THICKNESS_MM - faceMm;
  if (runMm - beamDepthMm < MIN_BRACE_DROP_MM - TOLERANCE_MM) return;

  if (!hasBlock) {
    const blockBay = findBay(axis, joists, blockMm + BLOCK_CLEARANCE_MM, joistSpacingMm);
    if (
      !blockBay ||
      Math.abs(blockBay.min - bay.min) + Math.abs(blockBay.max - bay.max) > TOLERANCE_MM
    ) {
      return;
    }
    const block = {
      start: getLinePoint(axis, blockMm, bay.min),
      end: getLinePoint(axis, blockMm, bay.max),
    };
    const kind = createMemberKind(settings, 'blocking', settings.properties.joistSize);
    context.blocks.addSegment(builder.addBox(kind, block, FRAMING_THICKNESS_MM, joistHeights));
  }
  const profile = [
    { x: faceMm, y: joistHeights.min - runMm },
    { x: faceMm + runMm, y: joistHeights.min },
    { x: faceMm + runMm, y: joistHeights.min + BRACE_CUT_LENGTH_MM },
    { x: faceMm, y: joistHeights.min - runMm + BRACE_CUT_LENGTH_MM },
  ];
  addBrace(builder, plane, profile, settings);
}

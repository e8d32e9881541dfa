import type { BeamLoad, JoistLoad, LoadPath } from './load-path';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  interpolatePoints,
  type Point,
} from '../geometry/point';
import { getSegmentGap } from '../geometry/segment';
import { LAYOUT_SPACINGS_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';

/** Exceeds the inset of a beam under an edge, which is at most half an 8x8 post. */
const MAX_BEAM_DISTANCE_MM = 100;

/** A rim no longer than the widest joist bay is held by the members at its ends. */
const MAX_UNSUPPORTED_LENGTH_MM = LAYOUT_SPACINGS_MM[610];

/** A joist within 30 degrees of square carries a rim as a cantilever. */
const MAX_SQUARE_COSINE = 0.5;

/**
 * Returns true when `rim` is short, a beam runs under it, or a joist square to it ends near its
 * middle.
 */
export function isRimSupported(rim: FramingMember, { beams, joists }: LoadPath): boolean {
  if (rim.lengthMm <= MAX_UNSUPPORTED_LENGTH_MM) return true;
  const middle = interpolatePoints(rim.start, rim.end, 0.5);
  const direction = getDirection(rim.start, rim.end);
  const offsetMm = getCrossProduct(direction, rim.start);
  // These tests run for every rim and member, so their operands are hoisted: Hermes has no JIT.
  const { x: directionX, y: directionY } = direction;
  const radiusMm = MAX_UNSUPPORTED_LENGTH_MM / 2 + rim.widthMm;
  const minX = middle.x - radiusMm;
  const maxX = middle.x + radiusMm;
  const isNearRimLine = ({ x, y }: Point): boolean =>
    Math.abs(directionX * y - directionY * x - offsetMm) <= MAX_BEAM_DISTANCE_MM;
  const isNearMiddle = (point: Point): boolean =>
    point.x >= minX &&
    point.x <= maxX &&
    isNearRimLine(point) &&
    getDistance(point, middle) <= radiusMm;
  const isCarryingBeam = (beam: BeamLoad): boolean =>
    isNearRimLine(beam.start) &&
    isNearRimLine(beam.end) &&
    beam.plies[0].type === 'beam' &&
    getSegmentGap(rim, beam) <= MAX_BEAM_DISTANCE_MM;
  const isCarryingJoist = ({ member: { start, end } }: JoistLoad): boolean =>
    (isNearMiddle(end) || isNearMiddle(start)) &&
    Math.abs(getDotProduct(direction, getDirection(start, end))) < MAX_SQUARE_COSINE;
  return beams.some(isCarryingBeam) || joists.some(isCarryingJoist);
}

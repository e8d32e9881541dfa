import { MathUtils, type RGB } from 'three';

import { getHorizontalTangent, getPrismFaces, type Face } from './face';
import type { GeometryBuilder, TextureMapping } from './geometry-builder';
import {
  getCrossProduct3,
  getDotProduct3,
  normalizeVector3,
  scaleVector3,
  subtractPoints3,
} from './vector3';
import type { Point3 } from '../../engine/geometry/point';
import type { FramingMember } from '../../engine/members/member';
import { getMemberPrism } from '../../engine/members/member-prism';
import { BOARD_STRIP_COUNT, BOARD_STRIP_LENGTH_MM } from '../textures/board-textures';

/** The part of the board texture that one member shows. */
type Grain = { direction: Point3; uAxis: Point3; uOffset: number; stripIndex: number };

/** Ranges of the relative difference between boards. */
const BRIGHTNESS_SPREADS = { wood: 0.36, composite: 0.26 };
const WARMTH_SPREADS = { wood: 0.1, composite: 0.03 };
/** A face whose normal is this close to the grain direction is a square end. */
const MIN_END_FACE_COSINE = 0.999;

/** Fits one strip of the texture across `face`, so that its eased edges are on the face's edges. */
function createGrainMapping({ points, normal }: Face, grain: Grain): TextureMapping {
  const isEndFace = Math.abs(getDotProduct3(normal, grain.direction)) > MIN_END_FACE_COSINE;
  const across = isEndFace
    ? getHorizontalTangent(normal)
    : getCrossProduct3(normal, grain.direction);
  let min = Infinity;
  let max = -Infinity;
  const { x: acrossX, y: acrossY, z: acrossZ } = across;
  for (let index = 0, count = points.length; index < count; index++) {
    const { x, y, z } = points[index];
    const position = x * acrossX + y * acrossY + z * acrossZ;
    if (position < min) min = position;
    if (position > max) max = position;
  }
  const vScale = 1 / (BOARD_STRIP_COUNT * (max - min || 1));
  return {
    uAxis: grain.uAxis,
    uOffset: grain.uOffset,
    vAxis: scaleVector3(across, vScale),
    vOffset: grain.stripIndex / BOARD_STRIP_COUNT - min * vScale,
  };
}

function varyColor({ r, g, b }: RGB, member: FramingMember): RGB {
  const kind = member.material === 'composite' ? 'composite' : 'wood';
  const brightness = 1 + (MathUtils.seededRandom() - 0.5) * BRIGHTNESS_SPREADS[kind];
  const warmth = (MathUtils.seededRandom() - 0.5) * WARMTH_SPREADS[kind];
  return {
    r: r * brightness,
    g: g * brightness * (1 - warmth),
    b: b * brightness * (1 - 2 * warmth),
  };
}

/** Adds the exact solid of `member`. The integer `seed` selects its grain and tone. */
export function addMember(
  builder: GeometryBuilder,
  member: FramingMember,
  baseColor: RGB,
  seed: number,
): void {
  const direction = normalizeVector3(subtractPoints3(member.end, member.start));
  const grain = {
    direction,
    uAxis: scaleVector3(direction, 1 / BOARD_STRIP_LENGTH_MM),
    uOffset: MathUtils.seededRandom(seed),
    stripIndex: Math.floor(MathUtils.seededRandom() * BOARD_STRIP_COUNT),
  };
  const color = varyColor(baseColor, member);
  for (const face of getPrismFaces(getMemberPrism(member))) {
    builder.addFace(face, color, createGrainMapping(face, grain));
  }
}

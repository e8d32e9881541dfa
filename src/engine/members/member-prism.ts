import type { FramingMember } from './member';
import {
  createPoint3,
  getDirection,
  getDistance,
  getPerpendicular,
  type Point,
  type Point3,
} from '../geometry/point';

/**
 * The solid swept by the planar polygon `base`, of either winding, along the vector `extrusion`.
 */
export type Prism = { base: Point3[]; extrusion: Point3 };

const X_AXIS: Point = { x: 1, y: 0 };

function isMemberVertical({ start, end }: FramingMember): boolean {
  return start.x === end.x && start.y === end.y;
}

function createRectangle(start: Point, end: Point, normal: Point, widthMm: number): Point[] {
  const offsetX = (normal.x * widthMm) / 2;
  const offsetY = (normal.y * widthMm) / 2;
  return [
    { x: start.x - offsetX, y: start.y - offsetY },
    { x: end.x - offsetX, y: end.y - offsetY },
    { x: end.x + offsetX, y: end.y + offsetY },
    { x: start.x + offsetX, y: start.y + offsetY },
  ];
}

/** Returns the polygon that `member` covers in plan. */
export function getMemberFootprint(member: FramingMember): Point[] {
  const { start, end, widthMm, depthMm, footprint, widthDirection = X_AXIS } = member;
  if (footprint) return footprint;
  if (!isMemberVertical(member)) {
    return createRectangle(start, end, getPerpendicular(getDirection(start, end)), widthMm);
  }
  const offsetX = (widthDirection.y * depthMm) / 2;
  const offsetY = (-widthDirection.x * depthMm) / 2;
  return createRectangle(
    { x: start.x - offsetX, y: start.y - offsetY },
    { x: start.x + offsetX, y: start.y + offsetY },
    widthDirection,
    widthMm,
  );
}

/** Returns the center-plane polygon of a sloped member with square ends. */
function createSquareProfile({ start, end, depthMm }: FramingMember): Point3[] {
  const direction = getDirection(start, end);
  const slopeRad = Math.atan2(end.z - start.z, getDistance(start, end));
  const horizontalMm = (-Math.sin(slopeRad) * depthMm) / 2;
  const verticalMm = (Math.cos(slopeRad) * depthMm) / 2;
  const offsetPoint = (point: Point3, sign: number): Point3 => ({
    x: point.x + direction.x * horizontalMm * sign,
    y: point.y + direction.y * horizontalMm * sign,
    z: point.z + verticalMm * sign,
  });
  return [offsetPoint(start, -1), offsetPoint(end, -1), offsetPoint(end, 1), offsetPoint(start, 1)];
}

/** Returns the exact solid of `member`. The 3D scene and the elevations both draw this solid. */
export function getMemberPrism(member: FramingMember): Prism {
  const { start, end, widthMm, depthMm, widthDirection = X_AXIS } = member;
  const isVertical = isMemberVertical(member);
  if (!member.profile && (isVertical || start.z === end.z)) {
    const bottomZ = isVertical ? start.z : start.z - depthMm / 2;
    return {
      base: getMemberFootprint(member).map((point) => createPoint3(point, bottomZ)),
      extrusion: { x: 0, y: 0, z: isVertical ? end.z - start.z : depthMm },
    };
  }
  const normal = getPerpendicular(isVertical ? widthDirection : getDirection(start, end));
  const thicknessMm = isVertical ? depthMm : widthMm;
  const extrusion = { x: normal.x * thicknessMm, y: normal.y * thicknessMm, z: 0 };
  const base = (member.profile ?? createSquareProfile(member)).map((point) => ({
    x: point.x - extrusion.x / 2,
    y: point.y - extrusion.y / 2,
    z: point.z,
  }));
  return { base, extrusion };
}

import { MathUtils } from 'three';

import type { Point, Point3 } from '../../engine/geometry/point';
import { createDirection3, getDotProduct3, movePoint3, subtractPoints3 } from '../geometry/vector3';
import { MAX_CAMERA_DISTANCE_RATIO, type SceneLayout } from '../scene-layout';

export type Size = { width: number; height: number };

/** The direction from the target to the camera. */
export type Orientation = { azimuthRad: number; elevationRad: number };

/** A camera that looks at `target`, in design coordinates. */
export type OrbitPose = Orientation & { target: Point3; distanceMm: number };

/** A pose at this elevation is an orthographic plan. */
export const PLAN_ELEVATION_RAD = Math.PI / 2;

/** The field of view across the shorter side of the viewport. */
const FIELD_OF_VIEW_RAD = MathUtils.degToRad(36);
const ORBIT_ELEVATION_RANGE_RAD = { min: MathUtils.degToRad(-40), max: MathUtils.degToRad(85) };
const MIN_CAMERA_HEIGHT_MM = 200;
const MIN_CAMERA_DISTANCE_MM = 1200;

export function isPlanPose({ elevationRad }: Orientation): boolean {
  return elevationRad === PLAN_ELEVATION_RAD;
}

/** Returns unit vectors toward the right and the top of the screen, and toward the viewer. */
export function getCameraAxes({
  azimuthRad,
  elevationRad,
}: Orientation): Record<'right' | 'up' | 'back', Point3> {
  return {
    right: createDirection3(azimuthRad + Math.PI / 2, 0),
    up: createDirection3(azimuthRad, elevationRad + Math.PI / 2),
    back: createDirection3(azimuthRad, elevationRad),
  };
}

export function getCameraPosition(pose: OrbitPose): Point3 {
  return movePoint3(pose.target, getCameraAxes(pose).back, pose.distanceMm);
}

/** Returns the focal length in the units of `size`. */
export function getFocalLength({ width, height }: Size): number {
  return Math.min(width, height) / 2 / Math.tan(FIELD_OF_VIEW_RAD / 2);
}

/** Keeps the target near the deck, the distance in range and the camera above the ground. */
export function constrainPose(pose: OrbitPose, { center, radiusMm }: SceneLayout): OrbitPose {
  const distanceMm = MathUtils.clamp(
    pose.distanceMm,
    MIN_CAMERA_DISTANCE_MM,
    radiusMm * MAX_CAMERA_DISTANCE_RATIO,
  );
  const target = {
    x: MathUtils.clamp(pose.target.x, center.x - radiusMm, center.x + radiusMm),
    y: MathUtils.clamp(pose.target.y, center.y - radiusMm, center.y + radiusMm),
    z: MathUtils.clamp(pose.target.z, 0, center.z + radiusMm),
  };
  const minElevationRad = Math.asin(Math.max(-1, (MIN_CAMERA_HEIGHT_MM - target.z) / distanceMm));
  return {
    ...pose,
    target,
    distanceMm,
    elevationRad: Math.max(pose.elevationRad, minElevationRad),
  };
}

export function rotatePose(pose: OrbitPose, change: Orientation): OrbitPose {
  const { min, max } = ORBIT_ELEVATION_RANGE_RAD;
  return {
    ...pose,
    azimuthRad: pose.azimuthRad + change.azimuthRad,
    elevationRad: MathUtils.clamp(pose.elevationRad + change.elevationRad, min, max),
  };
}

/** Moves the image by `translation`, in the units of `size` with y down. */
export function panPose(pose: OrbitPose, translation: Point, size: Size): OrbitPose {
  const { right, up } = getCameraAxes(pose);
  const scale = pose.distanceMm / getFocalLength(size);
  return {
    ...pose,
    target: movePoint3(
      movePoint3(pose.target, right, -translation.x * scale),
      up,
      translation.y * scale,
    ),
  };
}

export function interpolatePoses(start: OrbitPose, end: OrbitPose, fraction: number): OrbitPose {
  return {
    target: movePoint3(start.target, subtractPoints3(end.target, start.target), fraction),
    azimuthRad: start.azimuthRad + (end.azimuthRad - start.azimuthRad) * fraction,
    elevationRad: start.elevationRad + (end.elevationRad - start.elevationRad) * fraction,
    distanceMm: start.distanceMm + (end.distanceMm - start.distanceMm) * fraction,
  };
}

/** Returns the approximate angle by which the images of two poses differ. */
export function getPoseDifferenceRad(a: OrbitPose, b: OrbitPose): number {
  const shift = subtractPoints3(a.target, b.target);
  const offsetMm = Math.sqrt(getDotProduct3(shift, shift)) + Math.abs(a.distanceMm - b.distanceMm);
  return Math.hypot(
    a.azimuthRad - b.azimuthRad,
    a.elevationRad - b.elevationRad,
    offsetMm / a.distanceMm,
  );
}

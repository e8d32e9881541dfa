import { MathUtils } from 'three';

import {
  constrainPose,
  getCameraAxes,
  getFocalLength,
  PLAN_ELEVATION_RAD,
  type OrbitPose,
  type Orientation,
  type Size,
} from './orbit-pose';
import type { Point3 } from '../../engine/geometry/point';
import { getDotProduct3, movePoint3, subtractPoints3 } from '../geometry/vector3';
import type { SceneLayout } from '../scene-layout';

export type CameraPreset = 'corner' | 'front' | 'side' | 'top';

/** `azimuthOffsetDeg` is measured from the front. */
const PERSPECTIVE_PRESETS = {
  corner: { azimuthOffsetDeg: 33, elevationDeg: 20 },
  front: { azimuthOffsetDeg: 0, elevationDeg: 8 },
  side: { azimuthOffsetDeg: 86, elevationDeg: 8 },
};

/** The part of the viewport that a fitted deck fills. Controls cover the top and the bottom. */
const FILL_FRACTIONS = { width: 0.9, height: 0.8 };

export function getPresetOrientation(preset: CameraPreset, layout: SceneLayout): Orientation {
  if (preset === 'top') return { azimuthRad: 0, elevationRad: PLAN_ELEVATION_RAD };
  const { azimuthOffsetDeg, elevationDeg } = PERSPECTIVE_PRESETS[preset];
  return {
    azimuthRad: layout.frontAzimuthRad + layout.sideSign * MathUtils.degToRad(azimuthOffsetDeg),
    elevationRad: MathUtils.degToRad(elevationDeg),
  };
}

/** Returns the nearest pose with `orientation` that shows the whole deck, centered. */
export function fitPose(
  { azimuthRad, elevationRad }: Orientation,
  layout: SceneLayout,
  size: Size,
): OrbitPose {
  const { right, up, back } = getCameraAxes({ azimuthRad, elevationRad });
  const offsets = layout.fitPoints.map((point) => subtractPoints3(point, layout.center));

  /** Moves two opposite planes of the frustum inward until each touches a point. */
  function fitAxis(axis: Point3, filledLength: number): { shiftMm: number; distanceMm: number } {
    const slope = filledLength / 2 / getFocalLength(size);
    const depthWeight = elevationRad === PLAN_ELEVATION_RAD ? 0 : slope;
    const getPlaneOffsetMm = (sign: number): number =>
      Math.max(
        ...offsets.map(
          (offset) =>
            sign * getDotProduct3(offset, axis) + depthWeight * getDotProduct3(offset, back),
        ),
      );
    const positiveMm = getPlaneOffsetMm(1);
    const negativeMm = getPlaneOffsetMm(-1);
    return {
      shiftMm: (positiveMm - negativeMm) / 2,
      distanceMm: (positiveMm + negativeMm) / (2 * slope),
    };
  }

  const horizontal = fitAxis(right, size.width * FILL_FRACTIONS.width);
  const vertical = fitAxis(up, size.height * FILL_FRACTIONS.height);
  const target = movePoint3(
    movePoint3(layout.center, right, horizontal.shiftMm),
    up,
    vertical.shiftMm,
  );
  // A target below grade moves up the line of sight, which leaves the image unchanged.
  const advanceMm = target.z < 0 && back.z > 0 ? -target.z / back.z : 0;
  const distanceMm = Math.max(horizontal.distanceMm, vertical.distanceMm) - advanceMm;
  return constrainPose(
    { azimuthRad, elevationRad, target: movePoint3(target, back, advanceMm), distanceMm },
    layout,
  );
}

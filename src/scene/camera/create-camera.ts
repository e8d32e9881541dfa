import { MathUtils, OrthographicCamera, PerspectiveCamera, Vector3, type Camera } from 'three';

import {
  getCameraAxes,
  getCameraPosition,
  getFocalLength,
  isPlanPose,
  type OrbitPose,
  type Size,
} from './orbit-pose';
import { convertToWorld } from '../geometry/vector3';

/** The near plane is at this fraction of the distance to the target, for depth precision. */
const NEAR_PLANE_RATIO = 0.04;

function createProjection(pose: OrbitPose, size: Size, farMm: number): Camera {
  const verticalSlope = size.height / 2 / getFocalLength(size);
  const aspectRatio = size.width / size.height;
  if (!isPlanPose(pose)) {
    const fieldOfViewDeg = MathUtils.radToDeg(2 * Math.atan(verticalSlope));
    return new PerspectiveCamera(
      fieldOfViewDeg,
      aspectRatio,
      pose.distanceMm * NEAR_PLANE_RATIO,
      farMm,
    );
  }
  const topMm = pose.distanceMm * verticalSlope;
  const rightMm = topMm * aspectRatio;
  // The near plane is behind the camera, so that zooming in never cuts through a roof.
  return new OrthographicCamera(-rightMm, rightMm, topMm, -topMm, -farMm, farMm);
}

/** Returns an orthographic camera for a plan pose, and otherwise a perspective camera. */
export function createCamera(pose: OrbitPose, size: Size, farMm: number): Camera {
  const camera = createProjection(pose, size, farMm);
  camera.position.copy(convertToWorld(getCameraPosition(pose)));
  camera.up.copy(convertToWorld(getCameraAxes(pose).up));
  camera.lookAt(new Vector3().copy(convertToWorld(pose.target)));
  camera.updateMatrixWorld();
  return camera;
}

import isEqual from 'fast-deep-equal';

import { fitPose, getPresetOrientation, type CameraPreset } from './fit-pose';
import {
  constrainPose,
  getPoseDifferenceRad,
  interpolatePoses,
  isPlanPose,
  panPose,
  rotatePose,
  type OrbitPose,
  type Size,
} from './orbit-pose';
import type { Point } from '../../engine/geometry/point';
import type { SceneLayout } from '../scene-layout';

/** Screen coordinates are in points, with y down. */
export type CameraCommand =
  | { type: 'preset'; preset: CameraPreset }
  | { type: 'fit' }
  | { type: 'orbit'; translation: Point }
  | { type: 'pan'; translation: Point }
  | { type: 'zoom'; scale: number; focalPoint: Point };

const ORBIT_RAD_PER_POINT = 0.006;
/** The time in which the remaining motion shrinks by a factor of e. */
const DAMPING_TIME_MS = 85;
/** A smaller difference is less than a pixel. */
const SETTLED_DIFFERENCE_RAD = 0.001;
const FULL_TURN_RAD = 2 * Math.PI;

/** Commands move a destination pose at once, and `pose` follows it with damping. */
export class CameraController {
  /** The pose to render. */
  pose: OrbitPose;
  /** null after the user has orbited away from a preset. */
  preset: CameraPreset | null = 'corner';
  private destination: OrbitPose;
  /** Until a pan or a zoom, the camera fits again when the deck or the viewport changes. */
  private isFitted = true;

  constructor(
    private layout: SceneLayout,
    private size: Size,
  ) {
    this.destination = fitPose(getPresetOrientation('corner', layout), layout, size);
    this.pose = this.destination;
  }

  get isMoving(): boolean {
    return this.pose !== this.destination;
  }

  setSubject(layout: SceneLayout, size: Size): void {
    if (isEqual(layout, this.layout) && isEqual(size, this.size)) return;
    this.layout = layout;
    this.size = size;
    this.destination = this.isFitted
      ? this.getFittedPose()
      : constrainPose(this.destination, layout);
    this.advanceTime(0);
  }

  applyCommand(command: CameraCommand): void {
    this.destination = constrainPose(this.runCommand(command), this.layout);
  }

  /** An `elapsedMs` of Infinity completes the motion. */
  advanceTime(elapsedMs: number): void {
    const pose = interpolatePoses(
      this.pose,
      this.destination,
      1 - Math.exp(-elapsedMs / DAMPING_TIME_MS),
    );
    const isSettled = getPoseDifferenceRad(pose, this.destination) < SETTLED_DIFFERENCE_RAD;
    this.pose = isSettled ? this.destination : constrainPose(pose, this.layout);
  }

  /** Updates `preset` and `isFitted`, and returns the unconstrained destination. */
  private runCommand(command: CameraCommand): OrbitPose {
    switch (command.type) {
      case 'preset':
        this.preset = command.preset;
        return this.runCommand({ type: 'fit' });
      case 'fit':
        this.isFitted = true;
        return this.getFittedPose();
      case 'orbit':
        // A plan keeps its orientation, so a drag pans it.
        if (isPlanPose(this.destination)) return this.runCommand({ ...command, type: 'pan' });
        this.preset = null;
        return rotatePose(this.destination, {
          azimuthRad: -command.translation.x * ORBIT_RAD_PER_POINT,
          elevationRad: command.translation.y * ORBIT_RAD_PER_POINT,
        });
      case 'pan':
        this.isFitted = false;
        return panPose(this.destination, command.translation, this.size);
      case 'zoom':
        this.isFitted = false;
        return this.getZoomedPose(command.scale, command.focalPoint);
    }
  }

  private getFittedPose(): OrbitPose {
    const orientation = this.preset
      ? getPresetOrientation(this.preset, this.layout)
      : this.destination;
    const pose = fitPose(orientation, this.layout, this.size);
    // Whole turns are added so that the camera rotates by at most 180 degrees.
    const turnCount = Math.round((this.pose.azimuthRad - pose.azimuthRad) / FULL_TURN_RAD);
    return { ...pose, azimuthRad: pose.azimuthRad + turnCount * FULL_TURN_RAD };
  }

  /** The point under `focalPoint`, at the depth of the target, keeps its screen position. */
  private getZoomedPose(scale: number, focalPoint: Point): OrbitPose {
    const { destination, layout, size } = this;
    const zoomed = constrainPose(
      { ...destination, distanceMm: destination.distanceMm / scale },
      layout,
    );
    const shiftRatio = 1 - destination.distanceMm / zoomed.distanceMm;
    return panPose(
      zoomed,
      {
        x: (focalPoint.x - size.width / 2) * shiftRatio,
        y: (focalPoint.y - size.height / 2) * shiftRatio,
      },
      size,
    );
  }
}

import { CameraController, type CameraCommand } from './camera-controller';
import { getCameraPosition, isPlanPose } from './orbit-pose';
import {
  createTestContent,
  projectPoints,
  TABLET_SIZE,
} from '../../../test/fixtures/scene-fixtures';
import { createSceneLayout } from '../scene-layout';

const layout = createSceneLayout(createTestContent().model);
const largerLayout = createSceneLayout(createTestContent('u').model);
const SCREEN_CENTER = { x: 600, y: 400 };

/** Returns a controller that has completed the motion of each command. */
function runCommands(...commands: CameraCommand[]) {
  const controller = new CameraController(layout, TABLET_SIZE);
  for (const command of commands) {
    controller.applyCommand(command);
    controller.advanceTime(Infinity);
  }
  return controller;
}

const initialPose = runCommands().pose;

test('one frame covers 17% of a motion', () => {
  const controller = runCommands();
  controller.applyCommand({ type: 'orbit', translation: { x: -100, y: 0 } });
  controller.advanceTime(16);
  const totalRotationRad = 0.6;
  expect((controller.pose.azimuthRad - initialPose.azimuthRad) / totalRotationRad).toBeCloseTo(
    0.17,
  );
});

test('a motion ends within one second', () => {
  const controller = runCommands();
  controller.applyCommand({ type: 'preset', preset: 'top' });
  for (let frameIndex = 0; frameIndex < 60; frameIndex++) controller.advanceTime(16);
  expect(controller.isMoving).toBe(false);
});

test('a drag to the right moves the near side of the deck to the right', () => {
  const nearCorner = [{ x: 4877, y: 3658, z: 1219 }];
  const { pose } = runCommands({ type: 'orbit', translation: { x: 50, y: 0 } });
  expect(projectPoints(nearCorner, pose)[0].x).toBeGreaterThan(
    projectPoints(nearCorner, initialPose)[0].x,
  );
});

test('the camera stays above the ground', () => {
  const { pose } = runCommands(
    { type: 'orbit', translation: { x: 0, y: -5000 } },
    { type: 'zoom', scale: 0.5, focalPoint: SCREEN_CENTER },
    { type: 'pan', translation: { x: 0, y: -5000 } },
  );
  expect(getCameraPosition(pose).z).toBeCloseTo(200);
});

test('a pan moves the image with the pointers', () => {
  const { pose } = runCommands({ type: 'pan', translation: { x: 40, y: 30 } });
  expect(projectPoints([initialPose.target], pose)).toEqual([
    { x: expect.closeTo(640), y: expect.closeTo(430) },
  ]);
});

test('a zoom scales the image about its focal point', () => {
  const { pose } = runCommands({ type: 'zoom', scale: 2, focalPoint: { x: 700, y: 350 } });
  expect(projectPoints([initialPose.target], pose)).toEqual([
    { x: expect.closeTo(500), y: expect.closeTo(450) },
  ]);
});

test.each([
  [1000, 1200],
  [0, 6 * layout.radiusMm],
])('a zoom by %d stops at the distance limit', (scale, expectedMm) => {
  expect(runCommands({ type: 'zoom', scale, focalPoint: SCREEN_CENTER }).pose.distanceMm).toBe(
    expectedMm,
  );
});

test('an orbit clears the preset', () => {
  expect(runCommands({ type: 'orbit', translation: { x: 10, y: 0 } }).preset).toBeNull();
});

test('an orbit command keeps the Top view orthographic', () => {
  const { pose } = runCommands(
    { type: 'preset', preset: 'top' },
    { type: 'orbit', translation: { x: 30, y: -30 } },
  );
  expect(isPlanPose(pose)).toBe(true);
});

test('a preset rotates by at most 180 degrees', () => {
  const { pose } = runCommands(
    { type: 'orbit', translation: { x: -1000, y: 0 } },
    { type: 'preset', preset: 'front' },
  );
  expect(pose.azimuthRad).toBeCloseTo(2 * Math.PI);
});

test('fit undoes a zoom', () => {
  expect(
    runCommands({ type: 'zoom', scale: 2, focalPoint: { x: 0, y: 0 } }, { type: 'fit' }).pose,
  ).toEqual(initialPose);
});

test('a fitted camera increases its distance for a larger deck', () => {
  const controller = runCommands();
  controller.setSubject(largerLayout, TABLET_SIZE);
  controller.advanceTime(Infinity);
  expect(controller.pose.distanceMm).toBeGreaterThan(initialPose.distanceMm);
});

test('a zoomed camera keeps its distance when the deck changes', () => {
  const controller = runCommands({ type: 'zoom', scale: 2, focalPoint: SCREEN_CENTER });
  controller.setSubject(largerLayout, TABLET_SIZE);
  controller.advanceTime(Infinity);
  expect(controller.pose.distanceMm).toBe(initialPose.distanceMm / 2);
});

test('an orbited camera increases its distance for a larger deck', () => {
  const controller = runCommands({ type: 'orbit', translation: { x: 10, y: 0 } });
  controller.setSubject(largerLayout, TABLET_SIZE);
  controller.advanceTime(Infinity);
  expect(controller.pose.distanceMm).toBeGreaterThan(initialPose.distanceMm);
});

test('an orbited camera does not move when the subject is unchanged', () => {
  const controller = runCommands({ type: 'orbit', translation: { x: 100, y: 0 } });
  controller.setSubject({ ...layout }, { ...TABLET_SIZE });
  expect(controller.isMoving).toBe(false);
});

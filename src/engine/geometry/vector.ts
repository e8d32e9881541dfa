import { getDirection, type Point } from './point';

export function reverseVector({ x, y }: Point): Point {
  // Subtraction from 0 never produces a negative zero.
  return { x: 0 - x, y: 0 - y };
}

/** Returns the unit vector halfway between two unit vectors. It is normal to their miter line. */
export function getMiterNormal(incoming: Point, outgoing: Point): Point {
  return getDirection(reverseVector(incoming), outgoing);
}

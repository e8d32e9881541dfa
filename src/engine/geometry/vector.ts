import type { Point } from './point';

export function reverseVector({ x, y }: Point): Point {
  // Subtraction from 0 never produces a negative zero.
  return { x: 0 - x, y: 0 - y };
}

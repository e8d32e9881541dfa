import { getDistance, type Point } from './point';

/** Returns the distance between opposite edges of a regular polygon with an even vertex count. */
export function getAcrossFlatsMm(vertices: readonly Point[]): number {
  return getDistance(vertices[1], vertices[Math.floor(vertices.length / 2)]);
}

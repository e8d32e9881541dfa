import type { JoistLine } from './joist-lines';
import { clampValue } from '../geometry/clamp-value';
import type { Segment } from '../geometry/segment';

export type RowCrossing<Obstacle> = { x: number; obstacle: Obstacle };

/**
 * Returns where `obstacles` enter the strip of halfWidthMm around the line at `y`, ordered by x.
 */
export function findRowCrossings<Obstacle extends Segment>(
  obstacles: readonly Obstacle[],
  y: number,
  halfWidthMm: number,
): RowCrossing<Obstacle>[] {
  const minY = y - halfWidthMm;
  const maxY = y + halfWidthMm;
  const crossings: RowCrossing<Obstacle>[] = [];
  for (let index = 0; index < obstacles.length; index++) {
    const obstacle = obstacles[index];
    const { start, end } = obstacle;
    if ((start.y < minY && end.y < minY) || (start.y > maxY && end.y > maxY)) continue;
    if (start.y >= minY && start.y <= maxY && end.y >= minY && end.y <= maxY) {
      crossings.push({ x: start.x, obstacle }, { x: end.x, obstacle });
      continue;
    }
    const fraction = (y - start.y) / (end.y - start.y);
    const x = start.x + (end.x - start.x) * clampValue(fraction, 0, 1);
    crossings.push({ x, obstacle });
  }
  return crossings.sort((a, b) => a.x - b.x);
}

/** Returns true when the joist, up to its long points, enters the strip around the line at `y`. */
export function isJoistInRow({ start, end }: JoistLine, y: number, halfWidthMm: number): boolean {
  return start.y - start.taperMm < y + halfWidthMm && end.y + end.taperMm > y - halfWidthMm;
}

export function hasCrossing(
  crossings: readonly RowCrossing<Segment>[],
  minX: number,
  maxX: number,
): boolean {
  return crossings.some(({ x }) => x > minX && x < maxX);
}

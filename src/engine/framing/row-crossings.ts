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
  obstacles.forEach((obstacle) => {
    const { start, end } = obstacle;
    const startY = start.y;
    const endY = end.y;
    if ((startY < minY && endY < minY) || (startY > maxY && endY > maxY)) return;
    if (startY >= minY && startY <= maxY && endY >= minY && endY <= maxY) {
      crossings.push({ x: start.x, obstacle }, { x: end.x, obstacle });
      return;
    }
    const fraction = (y - startY) / (endY - startY);
    const x = start.x + (end.x - start.x) * clampValue(fraction, 0, 1);
    crossings.push({ x, obstacle });
  });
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

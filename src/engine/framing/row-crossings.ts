import type { Segment } from '../geometry/segment';

export type RowCrossing<Obstacle> = { x: number; obstacle: Obstacle };

/** Returns where `obstacles` enter the strip of halfWidthMm around the line at `y`, ordered by x. */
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
    const fraction = start.y === end.y ? 0 : (y - start.y) / (end.y - start.y);
    const x = start.x + (end.x - start.x) * Math.min(1, Math.max(0, fraction));
    crossings.push({ x, obstacle });
  }
  return crossings.sort((a, b) => a.x - b.x);
}

export function hasCrossing(
  crossings: readonly RowCrossing<Segment>[],
  minX: number,
  maxX: number,
): boolean {
  return crossings.some(({ x }) => x > minX && x < maxX);
}

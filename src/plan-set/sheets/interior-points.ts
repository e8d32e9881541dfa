import { getBounds } from '../../engine/geometry/bounds';
import { clipLineToPolygon } from '../../engine/geometry/clipping';
import type { Point } from '../../engine/geometry/point';

const WIDTH_FRACTIONS = [0.5, 0.62, 0.75, 0.25];

/** Returns points across the widest part of a polygon, as positions for a label. */
export function listInteriorPoints(
  vertices: readonly Point[],
  heightFractions: readonly number[],
): Point[] {
  const { minY, maxY } = getBounds(vertices);
  return heightFractions.flatMap((fraction) => {
    const y = minY + (maxY - minY) * fraction;
    const [widest] = clipLineToPolygon(vertices, { x: 1, y: 0 }, y).sort(
      (a, b) => b.max - b.min - (a.max - a.min),
    );
    return widest
      ? WIDTH_FRACTIONS.map((widthFraction) => ({
          x: widest.min + (widest.max - widest.min) * widthFraction,
          y,
        }))
      : [];
  });
}

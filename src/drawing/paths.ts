import type { DrawingPath, Paint } from './drawing';
import type { Viewport } from './viewport';
import type { Point } from '../engine/geometry/point';
import type { Segment } from '../engine/geometry/segment';

export type Circle = { center: Point; radius: number };

/** Coordinates are rounded to 1/100 point. */
const STEPS_PER_POINT = 100;

function formatPoint({ x, y }: Point, { scale, offsetX, offsetY }: Viewport): string {
  const viewX = Math.round((x * scale + offsetX) * STEPS_PER_POINT) / STEPS_PER_POINT;
  const viewY = Math.round((y * scale + offsetY) * STEPS_PER_POINT) / STEPS_PER_POINT;
  return `${viewX} ${viewY}`;
}

export function drawPolygons(
  polygons: readonly (readonly Point[])[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  let data = '';
  for (const polygon of polygons) {
    for (let index = 0; index < polygon.length; index++) {
      data += (index === 0 ? 'M' : 'L') + formatPoint(polygon[index], viewport);
    }
    if (polygon.length > 0) data += 'Z';
  }
  return { ...paint, data };
}

export function drawSegments(
  segments: readonly Segment[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  let data = '';
  for (const { start, end } of segments) {
    data += `M${formatPoint(start, viewport)}L${formatPoint(end, viewport)}`;
  }
  return { ...paint, data };
}

export function drawCircles(
  circles: readonly Circle[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  let data = '';
  for (const { center, radius } of circles) {
    const left = formatPoint({ x: center.x - radius, y: center.y }, viewport);
    const right = formatPoint({ x: center.x + radius, y: center.y }, viewport);
    // SVG enlarges a radius that is too small for its chord, so rounding down keeps semicircles.
    const viewRadius =
      (Math.round(radius * viewport.scale * STEPS_PER_POINT) - 1) / STEPS_PER_POINT;
    const arc = `A${viewRadius} ${viewRadius} 0 0 1 `;
    data += `M${left}${arc}${right}${arc}${left}Z`;
  }
  return { ...paint, data };
}

import type { Face, PartType } from './projection';
import { getBounds, getBoundsCenter } from '../../engine/geometry/bounds';
import { clipLineToPolygon } from '../../engine/geometry/clipping';
import { getIntervalCenter } from '../../engine/geometry/interval';
import type { Point } from '../../engine/geometry/point';
import type { Callout } from '../figure';

/** A leader ends at most this far from the right end of a long face. */
const MAX_ANCHOR_INSET_MM = 450;

function getFaceAnchor({ polygon }: Face): Point {
  const bounds = getBounds(polygon);
  const center = getBoundsCenter(bounds);
  const x = Math.max(center.x, bounds.maxX - MAX_ANCHOR_INSET_MM);
  const [heights] = clipLineToPolygon(polygon, { x: 0, y: 1 }, -x);
  return heights ? { x, y: getIntervalCenter(heights) } : center;
}

/** Points each text at the rightmost face of its part type. A type without a face has no callout. */
export function createFaceCallouts(
  faces: readonly Face[],
  texts: Partial<Record<PartType, string>>,
): Callout[] {
  return Object.entries(texts).flatMap(([partType, text]) => {
    const anchors = faces.filter((face) => face.partType === partType).map(getFaceAnchor);
    if (anchors.length === 0) return [];
    return { anchor: anchors.reduce((a, b) => (b.x > a.x ? b : a)), text };
  });
}

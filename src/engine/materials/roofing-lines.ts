import { sumItems } from './collections';
import {
  getLengthQuantity,
  OVERAGE_FACTOR,
  roundUpQuantity,
  type MaterialLine,
} from './material-line';
import { getConvexHull } from '../geometry/convex';
import type { Point3 } from '../geometry/point';
import { getArea, getPerimeter } from '../geometry/polygon';
import { ROOF_PITCH } from '../roof/generate-roof';
import { formatArea } from '../units/format';
import { MM2_PER_SQUARE_FOOT, MM2_PER_SQUARE_METER, type Units } from '../units/units';

const SHEET_AREA_MM2 = 32 * MM2_PER_SQUARE_FOOT;
/** Three bundles of shingles cover 100 sq ft. */
const BUNDLE_AREA_MM2 = (100 / 3) * MM2_PER_SQUARE_FOOT;
/** 26 shingles with 4 nails each. */
const NAILS_PER_BUNDLE = 104;
/** 6 in apart on the ends of a sheet and 12 in apart on the rafters between. */
const NAILS_PER_SHEET = 33;

export function listRoofing(roofPlanes: Point3[][], units: Units): MaterialLine[] {
  if (roofPlanes.length === 0) return [];
  const isMetric = units === 'metric';
  const roofAreaMm2 = sumItems(roofPlanes, getArea) * Math.hypot(1, ROOF_PITCH);
  const countUnits = (unitAreaMm2: number): number =>
    roundUpQuantity((roofAreaMm2 * OVERAGE_FACTOR) / unitAreaMm2);
  const note = `${formatArea(roofAreaMm2, units)} of roof plus 10%`;

  const lines: Omit<MaterialLine, 'category'>[] = [
    {
      item: 'Roof sheathing',
      size: isMetric ? '12.7 mm, 1.22 × 2.44 m' : '1/2 in, 4 × 8 ft',
      qty: countUnits(SHEET_AREA_MM2),
      unit: 'sheet',
      note,
    },
    {
      item: 'Roof underlayment',
      size: 'Synthetic',
      qty: countUnits(isMetric ? MM2_PER_SQUARE_METER : MM2_PER_SQUARE_FOOT),
      unit: isMetric ? 'm²' : 'sq ft',
      note,
    },
    {
      item: 'Shingles',
      size: formatArea(BUNDLE_AREA_MM2, units),
      qty: countUnits(BUNDLE_AREA_MM2),
      unit: 'bundle',
      note,
    },
    {
      item: 'Drip edge',
      size: isMetric ? '5 × 5 cm' : '2 × 2 in',
      ...getLengthQuantity(getPerimeter(getConvexHull(roofPlanes.flat())), units),
      note: 'Along the eaves',
    },
    {
      item: 'Sheathing nails',
      size: isMetric ? '3.3 × 65 mm' : '8d × 2 1/2 in',
      qty: countUnits(SHEET_AREA_MM2) * NAILS_PER_SHEET,
      unit: 'piece',
      note: 'Galvanized',
    },
    {
      item: 'Roofing nails',
      size: isMetric ? '32 mm' : '1 1/4 in',
      qty: countUnits(BUNDLE_AREA_MM2) * NAILS_PER_BUNDLE,
      unit: 'piece',
      note: 'Four for each shingle',
    },
  ];
  return lines.map((line) => ({ category: 'roof', ...line }));
}

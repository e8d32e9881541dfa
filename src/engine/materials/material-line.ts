import type { MemberMaterial } from '../members/member';
import { MM_PER_FOOT, MM_PER_METER, type Units } from '../units/units';

export const MATERIAL_CATEGORIES = [
  'framing',
  'decking',
  'railing',
  'stairs',
  'roof',
  'hardware',
  'concrete',
] as const;

export type MaterialCategory = (typeof MATERIAL_CATEGORIES)[number];

export type MaterialUnit =
  'board' | 'piece' | 'sheet' | 'bundle' | 'bag' | 'ft' | 'm' | 'sq ft' | 'm²';

/**
 * One item of the material list. `item`, `note` and the size of anything but lumber are text for
 * the user.
 */
export type MaterialLine = {
  category: MaterialCategory;
  item: string;
  /** For lumber, the nominal size: '2x8'. */
  size: string;
  qty: number;
  unit: MaterialUnit;
  note: string;
  /** Present for lumber. */
  material?: MemberMaterial;
  stockLengthMm?: number;
};

/** Decking and roofing are bought with 10% more than their area. */
export const OVERAGE_FACTOR = 1.1;
const QUANTITY_EPSILON = 1e-6;

/** Rounds up to a whole number, ignoring floating-point error. */
export function roundUpQuantity(quantity: number): number {
  return Math.ceil(quantity - QUANTITY_EPSILON);
}

/** Returns `lengthMm` in whole feet or meters, for goods that are sold by length. */
export function getLengthQuantity(
  lengthMm: number,
  units: Units,
): Pick<MaterialLine, 'qty' | 'unit'> {
  return units === 'metric'
    ? { qty: roundUpQuantity(lengthMm / MM_PER_METER), unit: 'm' }
    : { qty: roundUpQuantity(lengthMm / MM_PER_FOOT), unit: 'ft' };
}

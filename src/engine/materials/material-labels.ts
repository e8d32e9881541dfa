import type { MaterialCategory } from './material-line';
import { MAX_STOCK_LENGTH_MM } from '../members/lumber';
import type { MemberMaterial } from '../members/member';
import { formatLength } from '../units/format';
import { MM_PER_FOOT, type Units } from '../units/units';

export const CATEGORY_LABELS: Record<MaterialCategory, string> = {
  framing: 'Framing',
  decking: 'Decking',
  railing: 'Railing',
  stairs: 'Stairs',
  roof: 'Roof',
  hardware: 'Hardware',
  concrete: 'Concrete',
};

/** Capitalized for the middle of a phrase. */
export const MATERIAL_NAMES: Record<MemberMaterial, string> = {
  southern_pine: 'southern pine',
  douglas_fir: 'Douglas fir',
  hem_fir: 'hem-fir',
  spf: 'SPF',
  cedar: 'cedar',
  redwood: 'redwood',
  composite: 'composite',
};

/** Formats a stock length as `12 ft` or `3.66 m`. */
export function formatStockLength(stockLengthMm: number, units: Units): string {
  return units === 'metric'
    ? formatLength(stockLengthMm, units)
    : `${Math.round(stockLengthMm / MM_PER_FOOT)} ft`;
}

export function formatSpecialOrderWarning(units: Units): string {
  return `Longer than ${formatStockLength(MAX_STOCK_LENGTH_MM, units)}: not a stock length`;
}

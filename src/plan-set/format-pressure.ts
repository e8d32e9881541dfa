import { formatInteger } from '../engine/units/format';
import type { Units } from '../engine/units/units';

const KILOPASCALS_PER_PSF = 0.04788;

/** The code tables are in psf, so a metric sheet gives both units: `40 psf (1.9 kPa)`. */
export function formatPressure(pressurePsf: number, units: Units): string {
  const psf = `${formatInteger(pressurePsf)} psf`;
  return units === 'metric'
    ? `${psf} (${(pressurePsf * KILOPASCALS_PER_PSF).toFixed(1)} kPa)`
    : psf;
}

import { TOLERANCE_MM } from '../units/units';

/** Keeps floating-point error from adding a space to a length that is exactly at the tolerance. */
const COUNT_EPSILON = 1e-9;

/** Returns the fewest evenly spaced positions, both ends included, at most `maxSpacingMm` apart. */
export function divideRange(startMm: number, endMm: number, maxSpacingMm: number): number[] {
  const lengthMm = endMm - startMm;
  const spaceCount = Math.max(
    1,
    Math.ceil((lengthMm - TOLERANCE_MM) / maxSpacingMm - COUNT_EPSILON),
  );
  const positionsMm: number[] = [];
  for (let index = 0; index <= spaceCount; index++) {
    positionsMm.push(startMm + (lengthMm * index) / spaceCount);
  }
  return positionsMm;
}

/**
 * Returns the value nearest to `value` from `min` to `max`; `min` when `max` is less than `min`.
 */
export function clampValue(value: number, min: number, max: number): number {
  const limited = value > max ? max : value;
  return limited <= min ? min : limited;
}

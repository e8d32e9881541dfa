import { z } from 'zod';

import type { InputRange } from '../engine/design/limits';
import { formatInputLength, formatLength } from '../engine/units/format';
import { readLength, type LengthError } from '../engine/units/parse-length';
import type { Units } from '../engine/units/units';

const EXAMPLES: Record<Units, string> = { imperial: '12 ft 6 in', metric: '3.6 m' };

function getErrorMessage(error: LengthError, units: Units): string {
  switch (error) {
    case 'empty':
      return `Enter a length, like ${EXAMPLES[units]}`;
    case 'negative':
      return 'A length cannot be negative';
    case 'ambiguous_separator':
      return 'That could be thousands or a decimal. Write it like 3600 mm or 3.6 m';
    case 'invalid_fraction':
      return 'Write a fraction like 6 1/2, with a space';
    case 'unrecognized':
      return `That is not one length. Write it like ${EXAMPLES[units]}`;
  }
}

/** Returns a schema that converts typed text to a length in mm within `range`. */
export function createLengthSchema(units: Units, range: InputRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = readLength(text, units);
    if ('error' in result) {
      context.addIssue(getErrorMessage(result.error, units));
      return z.NEVER;
    }
    // Limits are displayed rounded, so a length that is displayed like a limit selects that limit.
    const clampedMm = Math.min(range.max, Math.max(range.min, result.lengthMm));
    if (formatLength(clampedMm, units) !== formatLength(result.lengthMm, units)) {
      context.addIssue(
        `Enter ${formatInputLength(range.min, units)} to ${formatInputLength(range.max, units)}`,
      );
      return z.NEVER;
    }
    return clampedMm;
  });
}

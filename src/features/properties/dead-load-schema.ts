import { z } from 'zod';

import { DEAD_LOAD_RANGE_PSF } from '../../engine/design/limits';

const { min, max } = DEAD_LOAD_RANGE_PSF;
const ERROR_MESSAGE = `Enter a whole number from ${min} to ${max} psf`;

/** Converts typed text such as `15` or `15 psf` to a dead load. */
export const deadLoadSchema = z
  .string()
  .trim()
  .regex(/^\d+([.,]0?)?\s*(psf)?$/i, ERROR_MESSAGE)
  .transform((text) => parseInt(text, 10))
  .pipe(z.number(ERROR_MESSAGE).min(min, ERROR_MESSAGE).max(max, ERROR_MESSAGE));

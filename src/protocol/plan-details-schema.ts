import { z } from 'zod';

const MAX_TEXT_LENGTH = 120;

const textSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer`);

/** 2,000 ft, which the smallest standard scale fits on a sheet. */
export const MAX_LOT_SIZE_MM = 609_600;

const lotSchema = z.object({
  widthMm: z.number().positive().max(MAX_LOT_SIZE_MM),
  depthMm: z.number().positive().max(MAX_LOT_SIZE_MM),
  /** Distance from the left lot line to the minimum x of the outline. */
  leftSetbackMm: z.number().min(0).max(MAX_LOT_SIZE_MM),
  /** Distance from the maximum y of the outline to the rear lot line. */
  rearSetbackMm: z.number().min(0).max(MAX_LOT_SIZE_MM),
});

export const planDetailsSchema = z.object({
  client: textSchema,
  address: textSchema,
  author: textSchema,
  lot: lotSchema.nullable(),
});

export type Lot = z.infer<typeof lotSchema>;
export type PlanDetails = z.infer<typeof planDetailsSchema>;

export const EMPTY_PLAN_DETAILS: PlanDetails = { client: '', address: '', author: '', lot: null };

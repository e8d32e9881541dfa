import { z } from 'zod';

import { designSchema } from './design-schema';
import { planDetailsSchema } from './plan-details-schema';
import { UNIT_SYSTEMS } from '../engine/units/units';

export const MAX_PROJECT_NAME_LENGTH = 60;

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your deck a name')
  .max(MAX_PROJECT_NAME_LENGTH, `Use ${MAX_PROJECT_NAME_LENGTH} characters or fewer`);

/** The format of Date.toISOString. With a fixed precision, timestamps sort as strings. */
const timestampSchema = z.iso.datetime({ precision: 3 });

const lastCheckSchema = z.object({
  runAt: timestampSchema,
  status: z.enum(['pass', 'warn', 'fail']),
  /** Number of issue groups whose severity equals status. */
  issueCount: z.int().min(0),
  checkedDesign: designSchema,
});

/** The document that the app stores and the server replicates. */
export const projectSchema = z.object({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  /** Changes on every write. Sync detects conflicts by comparing it. */
  revisionId: z.uuid(),
  name: projectNameSchema,
  units: z.enum(UNIT_SYSTEMS),
  design: designSchema,
  lastCheck: lastCheckSchema.nullable(),
  planDetails: planDetailsSchema,
  /** True for the copy that sync creates to keep both sides of concurrent edits. */
  isConflictCopy: z.boolean(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type Project = z.infer<typeof projectSchema>;
export type LastCheck = z.infer<typeof lastCheckSchema>;

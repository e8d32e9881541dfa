import { z } from 'zod';

import type { DeckDesign } from '../../engine/design/deck-design';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { findLotError } from '../../plan-set/lot';
import {
  MAX_LOT_SIZE_MM,
  planDetailsSchema,
  type Lot,
  type PlanDetails,
} from '../../protocol/plan-details-schema';
import { createLengthSchema } from '../../ui/length-schema';

/** The lot's texts are kept while `hasLot` is off, so that the switch discards nothing. */
export type PlanDetailsFormValues = Omit<PlanDetails, 'lot'> & {
  hasLot: boolean;
  lot: Record<keyof Lot, string>;
};

export function getFormValues({ lot, ...texts }: PlanDetails, units: Units): PlanDetailsFormValues {
  const formatField = (field: keyof Lot): string =>
    lot ? formatExactLength(lot[field], units) : '';
  return {
    ...texts,
    hasLot: lot !== null,
    lot: {
      widthMm: formatField('widthMm'),
      depthMm: formatField('depthMm'),
      leftSetbackMm: formatField('leftSetbackMm'),
      rearSetbackMm: formatField('rearSetbackMm'),
    },
  };
}

function createLotShape<Schema>(schema: Schema): Record<keyof Lot, Schema> {
  return { widthMm: schema, depthMm: schema, leftSetbackMm: schema, rearSetbackMm: schema };
}

/** Returns a schema that also refuses a lot that does not contain `design`. */
export function createFormSchema(
  design: DeckDesign,
  units: Units,
): z.ZodType<PlanDetails, PlanDetailsFormValues> {
  const lengthsSchema = z.object(
    createLotShape(createLengthSchema(units, { min: 0, max: MAX_LOT_SIZE_MM })),
  );
  return planDetailsSchema
    .extend({ hasLot: z.boolean(), lot: z.object(createLotShape(z.string())) })
    .transform(({ hasLot, lot: lotTexts, ...texts }, context) => {
      if (!hasLot) return { ...texts, lot: null };
      const addLotIssue = (field: PropertyKey, message: string): void =>
        context.addIssue({ code: 'custom', path: ['lot', field], message });

      const { data: lot, error } = lengthsSchema.safeParse(lotTexts);
      if (error) {
        for (const { path, message } of error.issues) addLotIssue(path[0], message);
        return z.NEVER;
      }
      const lotError = findLotError(design, lot, units);
      if (lotError) addLotIssue(lotError.field, lotError.message);
      return { ...texts, lot };
    });
}

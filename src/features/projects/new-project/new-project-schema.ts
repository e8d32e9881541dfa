import { z } from 'zod';

import { ATTACHMENTS, SHAPES } from '../../../engine/design/deck-design';
import { MAX_DECK_SIZE_MM, MIN_EDGE_LENGTH_MM } from '../../../engine/design/limits';
import { createTemplateDesign, isRegularShape } from '../../../engine/design/templates';
import { getOutlineErrorMessage, validateOutline } from '../../../engine/design/validate-outline';
import { MM_PER_FOOT, UNIT_SYSTEMS, type Units } from '../../../engine/units/units';
import { projectNameSchema } from '../../../protocol/project-schema';
import { createLengthSchema } from '../../../ui/length-schema';

const MIN_SIZES_MM: Record<Units, number> = { imperial: MM_PER_FOOT, metric: MIN_EDGE_LENGTH_MM };

/** Converts the typed form to a name and template options. All fields are validated in one pass. */
export const newProjectSchema = z
  .object({
    name: z.string(),
    shape: z.enum(SHAPES),
    attachment: z.enum(ATTACHMENTS),
    units: z.enum(UNIT_SYSTEMS),
    width: z.string(),
    depth: z.string(),
  })
  .transform((values, context) => {
    function parseField<Output>(
      field: 'name' | 'width' | 'depth',
      schema: z.ZodType<Output>,
    ): Output | undefined {
      const { data, error } = schema.safeParse(values[field]);
      if (error) {
        context.addIssue({ code: 'custom', path: [field], message: error.issues[0].message });
      }
      return data;
    }

    const { shape, attachment, units } = values;
    const lengthSchema = createLengthSchema(units, {
      min: MIN_SIZES_MM[units],
      max: MAX_DECK_SIZE_MM,
    });
    const name = parseField('name', projectNameSchema);
    const widthMm = parseField('width', lengthSchema);
    const depthMm = isRegularShape(shape) ? widthMm : parseField('depth', lengthSchema);
    if (name === undefined || widthMm === undefined || depthMm === undefined) return z.NEVER;

    const template = { shape, attachment, widthMm, depthMm };
    const outlineError = validateOutline(createTemplateDesign(template).vertices);
    if (outlineError) {
      context.addIssue({
        code: 'custom',
        path: [depthMm < widthMm ? 'depth' : 'width'],
        message: `That size does not suit this shape. ${getOutlineErrorMessage(outlineError, units)}`,
      });
    }
    return { name, units, template };
  });

export type NewProjectValues = z.input<typeof newProjectSchema>;

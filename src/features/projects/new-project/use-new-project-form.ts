import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { newProjectSchema, type NewProjectValues } from './new-project-schema';
import type { Shape } from '../../../engine/design/deck-design';
import { getDefaultAttachment, getDefaultSize } from '../../../engine/design/templates';
import { formatLength } from '../../../engine/units/format';
import type { Units } from '../../../engine/units/units';

type NewProjectForm = {
  form: UseFormReturn<NewProjectValues, unknown, z.output<typeof newProjectSchema>>;
  selectShape: (shape: Shape) => void;
  selectUnits: (units: Units) => void;
};

function formatDefaultSize(shape: Shape, units: Units): Pick<NewProjectValues, 'width' | 'depth'> {
  const { widthMm, depthMm } = getDefaultSize(shape, units);
  return { width: formatLength(widthMm, units), depth: formatLength(depthMm, units) };
}

export function useNewProjectForm(defaultUnits: Units): NewProjectForm {
  const form: NewProjectForm['form'] = useForm({
    resolver: zodResolver(newProjectSchema),
    defaultValues: {
      name: '',
      shape: 'straight',
      attachment: 'house',
      units: defaultUnits,
      ...formatDefaultSize('straight', defaultUnits),
    },
  });

  /** Replaces each size that still has its default value. A typed size is kept. */
  function applyTemplate(shape: Shape, units: Units): void {
    const values = form.getValues();
    const previousSize = formatDefaultSize(values.shape, values.units);
    const nextSize = formatDefaultSize(shape, units);
    for (const field of ['width', 'depth'] as const) {
      if (values[field] === previousSize[field]) form.setValue(field, nextSize[field]);
    }
    form.setValue('shape', shape);
    form.setValue('units', units);
    if (form.formState.isSubmitted) void form.trigger();
  }

  return {
    form,
    selectShape(shape) {
      const attachment = getDefaultAttachment(shape);
      if (
        shape === 'freestanding' ||
        attachment !== getDefaultAttachment(form.getValues('shape'))
      ) {
        form.setValue('attachment', attachment);
      }
      applyTemplate(shape, form.getValues('units'));
    },
    selectUnits: (units) => applyTemplate(form.getValues('shape'), units),
  };
}

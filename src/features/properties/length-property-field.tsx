import { useMemo, type ReactElement } from 'react';

import type { PropertyBinding } from './use-property';
import { useTextDraft } from './use-text-draft';
import type { InputRange } from '../../engine/design/limits';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { useProjectState } from '../../project/project-context';
import { LengthField } from '../../ui/length-field';
import { createLengthSchema } from '../../ui/length-schema';

type LengthPropertyFieldProps = PropertyBinding<number> & {
  label: string;
  hint?: string;
  range: InputRange;
};

function LengthDraftField({
  value,
  onChange,
  range,
  units,
  ...props
}: LengthPropertyFieldProps & { units: Units }): ReactElement {
  const schema = useMemo(
    () => createLengthSchema(units, range).transform(Math.round),
    [units, range],
  );
  const draft = useTextDraft(
    props.label,
    { value, onChange },
    formatExactLength(value, units),
    schema,
  );
  return <LengthField {...props} {...draft} units={units} />;
}

/** Edits a length in whole millimeters. */
export function LengthPropertyField(props: LengthPropertyFieldProps): ReactElement {
  const units = useProjectState((state) => state.project.units);
  // The key resets the typed text, because a bare number has another meaning in other units.
  return <LengthDraftField key={units} units={units} {...props} />;
}

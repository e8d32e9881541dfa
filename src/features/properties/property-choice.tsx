import type { ReactElement } from 'react';

import { useProperty } from './use-property';
import type { DeckProperties } from '../../engine/design/deck-design';
import { SegmentedField } from '../../ui/field';

type PropertyChoiceProps<Key extends keyof DeckProperties> = {
  name: Key;
  label: string;
  hint?: string;
  values: readonly DeckProperties[Key][];
  formatValue: (value: DeckProperties[Key]) => string;
};

/** A segmented control for a property with a fixed set of values. */
export function PropertyChoice<Key extends keyof DeckProperties>({
  name,
  values,
  formatValue,
  ...props
}: PropertyChoiceProps<Key>): ReactElement {
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  return <SegmentedField {...props} {...useProperty(name)} options={options} />;
}

import type { ReactElement } from 'react';

import { LengthPropertyField } from './length-property-field';
import { PropertyChoice } from './property-choice';
import { SwatchPicker } from './swatch-picker';
import { useProperty } from './use-property';
import { FRAMING_SIZES, JOIST_SPACINGS_MM, SPECIES } from '../../engine/design/deck-design';
import { formatLumberSize, SPECIES_LABELS } from '../../engine/design/labels';
import { HEIGHT_RANGE_MM } from '../../engine/design/limits';
import { SPECIES_COLORS } from '../../engine/design/material-colors';
import { formatShortLength } from '../../engine/units/format';
import { useProjectState } from '../../project/project-context';

/** The most frequently changed properties. */
export function BasicFields(): ReactElement {
  const units = useProjectState((state) => state.project.units);
  return (
    <>
      <LengthPropertyField
        label="Deck height"
        hint="From the ground to the top of the boards"
        range={HEIGHT_RANGE_MM}
        {...useProperty('heightMm')}
      />
      <PropertyChoice
        name="joistSpacingMm"
        label="Joist spacing"
        values={JOIST_SPACINGS_MM}
        formatValue={(spacingMm) => formatShortLength(spacingMm, units)}
      />
      <PropertyChoice
        name="joistSize"
        label="Joist size"
        values={FRAMING_SIZES}
        formatValue={formatLumberSize}
      />
      <SwatchPicker
        label="Wood species"
        values={SPECIES}
        labels={SPECIES_LABELS}
        colors={SPECIES_COLORS}
        {...useProperty('species')}
      />
    </>
  );
}

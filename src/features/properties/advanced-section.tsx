import type { ReactElement } from 'react';

import { LengthPropertyField } from './length-property-field';
import { PropertyChoice } from './property-choice';
import { CollapsedSection } from './section';
import { useProperty } from './use-property';
import { SOIL_BEARINGS_PSF } from '../../engine/design/deck-design';
import {
  FOOTING_DEPTH_RANGE_MM,
  JOIST_CANTILEVER_RANGE_MM,
  POST_SPACING_RANGE_MM,
} from '../../engine/design/limits';
import { formatInteger } from '../../engine/units/format';
import { SwitchRow } from '../../ui/switch-row';

const INITIAL_MANUAL_CANTILEVER_MM = 305;

export function AdvancedSection(): ReactElement {
  const cantilever = useProperty('joistCantileverMm');
  return (
    <CollapsedSection title="Advanced">
      <SwitchRow
        label="Automatic joist overhang"
        hint="Sets the beam back as far as the tables allow"
        value={cantilever.value === null}
        onChange={(isAutomatic) =>
          cantilever.onChange(isAutomatic ? null : INITIAL_MANUAL_CANTILEVER_MM)
        }
      />
      {cantilever.value !== null && (
        <LengthPropertyField
          label="Joist overhang"
          hint="From the center of the beam to the edge of the deck"
          range={JOIST_CANTILEVER_RANGE_MM}
          value={cantilever.value}
          onChange={cantilever.onChange}
        />
      )}
      <LengthPropertyField
        label="Maximum post spacing"
        hint="Closer posts allow a smaller beam"
        range={POST_SPACING_RANGE_MM}
        {...useProperty('maxPostSpacingMm')}
      />
      <LengthPropertyField
        label="Footing depth"
        hint="At least your local frost depth. Ask your building department."
        range={FOOTING_DEPTH_RANGE_MM}
        {...useProperty('footingDepthMm')}
      />
      <PropertyChoice
        name="soilBearingPsf"
        label="Soil bearing"
        hint="Use 1,500 psf unless your soil has been tested"
        values={SOIL_BEARINGS_PSF}
        formatValue={(bearingPsf) => `${formatInteger(bearingPsf)} psf`}
      />
    </CollapsedSection>
  );
}

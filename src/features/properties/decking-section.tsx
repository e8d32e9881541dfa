import type { ReactElement } from 'react';

import { PropertyChoice } from './property-choice';
import { Section } from './section';
import { SwatchPicker } from './swatch-picker';
import { useProperty } from './use-property';
import {
  COMPOSITE_COLORS,
  DECKING_ANGLES_DEG,
  DECKING_TYPES,
  type DeckingAngleDeg,
} from '../../engine/design/deck-design';
import { COMPOSITE_COLOR_LABELS, DECKING_LABELS } from '../../engine/design/labels';
import { COMPOSITE_COLOR_VALUES, SPECIES_COLORS } from '../../engine/design/material-colors';

const ANGLE_LABELS: Record<DeckingAngleDeg, string> = {
  0: 'Straight',
  45: '45° right',
  [-45]: '45° left',
};

export function DeckingSection(): ReactElement {
  const deckingType = useProperty('deckingType');
  const compositeColor = useProperty('compositeColor');
  const woodColor = SPECIES_COLORS[useProperty('species').value];
  const deckingColors = {
    wood_5_4: woodColor,
    wood_2x6: woodColor,
    composite: COMPOSITE_COLOR_VALUES[compositeColor.value],
  };
  return (
    <Section title="Decking">
      <SwatchPicker
        label="Decking type"
        values={DECKING_TYPES}
        labels={DECKING_LABELS}
        colors={deckingColors}
        {...deckingType}
      />
      {deckingType.value === 'composite' && (
        <SwatchPicker
          label="Composite color"
          values={COMPOSITE_COLORS}
          labels={COMPOSITE_COLOR_LABELS}
          colors={COMPOSITE_COLOR_VALUES}
          {...compositeColor}
        />
      )}
      <PropertyChoice
        name="deckingAngleDeg"
        label="Decking direction"
        values={DECKING_ANGLES_DEG}
        formatValue={(angleDeg) => ANGLE_LABELS[angleDeg]}
      />
    </Section>
  );
}

import type { ReactElement } from 'react';

import { PropertyChoice } from './property-choice';
import { Section } from './section';
import { Stepper } from './stepper';
import { useProperty } from './use-property';
import { BEAM_PLY_COUNTS, FRAMING_SIZES, POST_SIZES } from '../../engine/design/deck-design';
import { BEAM_PLY_LABELS, formatLumberSize } from '../../engine/design/labels';
import { INTERIOR_BEAM_COUNT_RANGE } from '../../engine/design/limits';

export function BeamsSection(): ReactElement {
  return (
    <Section title="Beams and posts">
      <PropertyChoice
        name="beamSize"
        label="Beam size"
        values={FRAMING_SIZES}
        formatValue={formatLumberSize}
      />
      <PropertyChoice
        name="beamPlies"
        label="Beam plies"
        values={BEAM_PLY_COUNTS}
        formatValue={(plyCount) => BEAM_PLY_LABELS[plyCount]}
      />
      <Stepper
        label="Middle beams"
        hint="Each one shortens the joist span and adds a row of posts"
        range={INTERIOR_BEAM_COUNT_RANGE}
        {...useProperty('interiorBeamCount')}
      />
      <PropertyChoice
        name="postSize"
        label="Post size"
        values={POST_SIZES}
        formatValue={formatLumberSize}
      />
    </Section>
  );
}

import type { ReactElement } from 'react';

import { deadLoadSchema } from './dead-load-schema';
import { PropertyChoice } from './property-choice';
import { Section } from './section';
import { useProperty } from './use-property';
import { useTextDraft } from './use-text-draft';
import { LIVE_LOADS_PSF } from '../../engine/design/deck-design';
import { TextField } from '../../ui/text-field';

export function LoadsSection(): ReactElement {
  const deadLoad = useProperty('deadLoadPsf');
  const deadLoadDraft = useTextDraft('Dead load', deadLoad, String(deadLoad.value), deadLoadSchema);
  return (
    <Section title="Loads">
      <PropertyChoice
        name="liveLoadPsf"
        label="Live load"
        hint="People and furniture. Most building codes ask for 40 psf."
        values={LIVE_LOADS_PSF}
        formatValue={(loadPsf) => `${loadPsf} psf`}
      />
      <TextField
        label="Dead load (psf)"
        hint="The deck’s own weight. Wood decking is 10 psf."
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        {...deadLoadDraft}
      />
    </Section>
  );
}

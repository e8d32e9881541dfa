/** Engine stages, each cached for the most recent design so that all screens share one result. */
import memoize from 'memoize-one';

import { checkStructure } from '../engine/checks/check-structure';
import type { CheckReport } from '../engine/checks/issue';
import { buildDeckModel, type DeckModel } from '../engine/deck-model';
import type { DeckDesign } from '../engine/design/deck-design';
import type { Framing } from '../engine/framing/framing';
import { generateFraming } from '../engine/framing/generate-framing';

export const getFraming = memoize((design: DeckDesign): Framing => generateFraming(design));

export const getDeckModel = memoize((design: DeckDesign): DeckModel =>
  buildDeckModel(design, getFraming(design)),
);

export const getCheckReport = memoize((design: DeckDesign): CheckReport =>
  checkStructure(design, getFraming(design)),
);

import type { DeckProperties } from './deck-design';

/** The properties of a new deck before `sizeStructure` selects its member sizes. */
export const DEFAULT_PROPERTIES: DeckProperties = {
  heightMm: 1219,
  joistSpacingMm: 406,
  joistSize: '2x8',
  joistCantileverMm: null,
  beamSize: '2x10',
  beamPlies: 2,
  interiorBeamCount: 0,
  postSize: '6x6',
  maxPostSpacingMm: 2400,
  species: 'southern_pine',
  deckingType: 'wood_5_4',
  compositeColor: 'driftwood',
  deckingAngleDeg: 0,
  liveLoadPsf: 40,
  deadLoadPsf: 10,
  soilBearingPsf: 1500,
  footingDepthMm: 914,
  railing: true,
  stairs: [],
};

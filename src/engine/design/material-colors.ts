import type { CompositeColor, DeckProperties, Species } from './deck-design';

/** sRGB colors of the materials. They are independent of the interface theme. */
export const SPECIES_COLORS: Record<Species, string> = {
  southern_pine: '#dbb574',
  douglas_fir: '#ce9660',
  hem_fir: '#d8b68a',
  spf: '#e7d2a8',
  cedar: '#b67f4f',
  redwood: '#a3563b',
};

export const COMPOSITE_COLOR_VALUES: Record<CompositeColor, string> = {
  driftwood: '#a39b8f',
  slate: '#63676b',
  saddle: '#96633f',
  walnut: '#5e4434',
  sand: '#c6ac86',
};

export function getDeckingColor({ deckingType, compositeColor, species }: DeckProperties): string {
  return deckingType === 'composite'
    ? COMPOSITE_COLOR_VALUES[compositeColor]
    : SPECIES_COLORS[species];
}

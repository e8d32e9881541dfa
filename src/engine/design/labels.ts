import type {
  Attachment,
  BeamPlyCount,
  CompositeColor,
  DeckingType,
  DeckProperties,
  Shape,
  Species,
} from './deck-design';

export const SHAPE_LABELS: Record<Shape, string> = {
  straight: 'Straight',
  l: 'L-shaped',
  u: 'U-shaped',
  wraparound: 'Wrap-around',
  freestanding: 'Freestanding',
  octagon: 'Octagonal',
  gazebo: 'Gazebo',
  custom: 'Custom',
};

export const ATTACHMENT_LABELS: Record<Attachment, string> = {
  house: 'Attached to house',
  freestanding: 'Freestanding',
};

export const SPECIES_LABELS: Record<Species, string> = {
  southern_pine: 'Southern pine',
  douglas_fir: 'Douglas fir',
  hem_fir: 'Hem-fir',
  spf: 'SPF',
  cedar: 'Cedar',
  redwood: 'Redwood',
};

export const DECKING_LABELS: Record<DeckingType, string> = {
  wood_5_4: '5/4 wood',
  wood_2x6: '2×6 wood',
  composite: 'Composite',
};

export const COMPOSITE_COLOR_LABELS: Record<CompositeColor, string> = {
  driftwood: 'Driftwood',
  slate: 'Slate',
  saddle: 'Saddle',
  walnut: 'Walnut',
  sand: 'Sand',
};

export const BEAM_PLY_LABELS: Record<BeamPlyCount, string> = {
  1: 'Single',
  2: 'Double',
  3: 'Triple',
};

/** Formats '2x8' as '2×8'. */
export function formatLumberSize(size: string): string {
  return size.replace('x', '×');
}

/** Example: 'Double 2×10'. */
export function formatBeamSize({
  beamPlies,
  beamSize,
}: Pick<DeckProperties, 'beamPlies' | 'beamSize'>): string {
  return `${BEAM_PLY_LABELS[beamPlies]} ${formatLumberSize(beamSize)}`;
}

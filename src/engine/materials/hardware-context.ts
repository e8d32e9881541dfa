import type { MaterialLine, MaterialUnit } from './material-line';
import type { DeckProperties } from '../design/deck-design';
import type { LoadPath } from '../loads/load-path';
import type { FramingMember, MemberType } from '../members/member';
import type { Units } from '../units/units';

export type HardwareContext = {
  properties: DeckProperties;
  loadPath: LoadPath;
  deckingCrossingCount: number;
  units: Units;
  getMembers: (type: MemberType) => FramingMember[];
};

/** Trade sizes. A structural size that the code sets in inches is converted, never rounded down. */
export const HARDWARE_SIZES = {
  lagScrew: { imperial: '1/2 × 5 in', metric: '12.7 × 127 mm' },
  bolt: { imperial: '1/2 × 8 in', metric: '12.7 × 203 mm' },
  nail: { imperial: '10d × 3 in', metric: '3.8 × 76 mm' },
  longScrew: { imperial: '#10 × 3 in', metric: '5 × 80 mm' },
  shortScrew: { imperial: '#8 × 2 1/2 in', metric: '4.2 × 65 mm' },
  connectorScrew: { imperial: '#9 × 1 1/2 in', metric: '4.5 × 40 mm' },
  clip: { imperial: '1/8 in gap', metric: '3 mm gap' },
  flashing: { imperial: '6 in wide', metric: '15 cm wide' },
  lateralTie: { imperial: '1,500 lb', metric: '6.7 kN' },
  holdDown: { imperial: '1,800 lb', metric: '8.1 kN' },
} satisfies Record<string, Record<Units, string>>;

/** A material line of the hardware category. Its unit is 'piece' unless stated. */
export type HardwareLine = Pick<MaterialLine, 'item' | 'size' | 'qty' | 'note'> & {
  unit?: MaterialUnit;
};

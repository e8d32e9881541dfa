import { groupItems, sumItems } from './collections';
import { roundUpQuantity, type MaterialLine } from './material-line';
import type { DeckModel } from '../deck-model';
import type { Footing } from '../framing/framing';
import { getArea } from '../geometry/polygon';
import { LANDING_THICKNESS_MM } from '../stairs/stair-dimensions';
import { formatCount, formatLength, formatShortLength } from '../units/format';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type Units } from '../units/units';

const MM3_PER_CUBIC_FOOT = MM_PER_FOOT ** 3;
const MM3_PER_CUBIC_YARD = 27 * MM3_PER_CUBIC_FOOT;
const MM3_PER_CUBIC_METER = MM_PER_METER ** 3;

/** Form tubes are sold in even inches. */
const TUBE_DIAMETER_STEP_MM = 2 * MM_PER_INCH;

/** An 80 lb bag of mix yields 0.6 cu ft. The 25 kg bag is the same mix. */
const BAGS: Record<Units, { size: string; yieldMm3: number }> = {
  imperial: { size: '80 lb', yieldMm3: 0.6 * MM3_PER_CUBIC_FOOT },
  metric: { size: '25 kg', yieldMm3: 0.0117 * MM3_PER_CUBIC_METER },
};

function formatVolume(volumeMm3: number, units: Units): string {
  return units === 'metric'
    ? `${(volumeMm3 / MM3_PER_CUBIC_METER).toFixed(2)} m³`
    : `${(volumeMm3 / MM3_PER_CUBIC_YARD).toFixed(2)} cu yd`;
}

/** Returns the smallest stock form tube for `footing`. */
function getTubeDiameterMm({ diameterMm }: Footing): number {
  return roundUpQuantity(diameterMm / TUBE_DIAMETER_STEP_MM) * TUBE_DIAMETER_STEP_MM;
}

function getPierHeightMm({ depthMm, topMm }: Footing): number {
  return depthMm + topMm;
}

function createMixLine(
  item: string,
  volumeMm3: number,
  purpose: string,
  units: Units,
): MaterialLine {
  const { size, yieldMm3 } = BAGS[units];
  const note = `${formatVolume(volumeMm3, units)} for ${purpose}`;
  return {
    category: 'concrete',
    item,
    size,
    qty: roundUpQuantity(volumeMm3 / yieldMm3),
    unit: 'bag',
    note,
  };
}

export function listConcrete({ footings, stairFlights }: DeckModel, units: Units): MaterialLine[] {
  const piersMm3 = sumItems(
    footings,
    (footing) => Math.PI * (getTubeDiameterMm(footing) / 2) ** 2 * getPierHeightMm(footing),
  );
  const padsMm3 = sumItems(stairFlights, ({ landing }) => getArea(landing) * LANDING_THICKNESS_MM);
  const padThickness = formatShortLength(LANDING_THICKNESS_MM, units);
  const formLines = groupItems(footings, getTubeDiameterMm)
    .sort((a, b) => b[0].diameterMm - a[0].diameterMm)
    .map((group): MaterialLine => ({
      category: 'concrete',
      item: 'Footing form tubes',
      size: `${formatShortLength(getTubeDiameterMm(group[0]), units)} diameter`,
      qty: group.length,
      unit: 'piece',
      note: `At least this wide, each ${formatLength(Math.max(...group.map(getPierHeightMm)), units)} long`,
    }));

  return [
    createMixLine(
      'Concrete mix for footings',
      piersMm3,
      formatCount(footings.length, 'footing'),
      units,
    ),
    createMixLine(
      'Concrete mix for stairs',
      padsMm3,
      `${formatCount(stairFlights.length, 'landing')}, ${padThickness} thick`,
      units,
    ),
    ...formLines,
  ];
}

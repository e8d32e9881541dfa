import { groupItems, sumItems } from './collections';
import { HARDWARE_SIZES, type HardwareContext, type HardwareLine } from './hardware-context';
import { getLengthQuantity } from './material-line';
import { divideRange } from '../geometry/divide-range';
import { getCrossProduct, getDirection, getDistance } from '../geometry/point';
import type { BeamLoad, LedgerLoad } from '../loads/load-path';
import { getMaxLedgerFastenerSpacingMm } from '../tables/ledger-limits';
import { formatShortLength } from '../units/format';
import { MM_PER_INCH } from '../units/units';

/** IRC Table R507.9.1.3(2). */
const LEDGER_END_DISTANCE_MM = 2 * MM_PER_INCH;
/** Counts the lag screws of a ledger that is beyond the table, which the check fails. */
const UNTABULATED_LAG_SPACING_MM = 6 * MM_PER_INCH;
/** IRC R507.9.2. */
const LATERAL_TIES_PER_WALL = 2;
/** IRC R507.5: two rows at 16 in. */
const BEAM_NAIL_SPACING_MM = 16 * MM_PER_INCH;
const BEAM_NAIL_ROW_COUNT = 2;
/** IRC R507.6.2. */
const RIM_SCREWS_PER_JOIST_END = 3;
const SCREWS_PER_BLOCK = 4;
const LAG_SCREWS_PER_BRACE = 2;
const PARALLEL_SINE = 1e-3;

/**
 * Returns the number of directions among the ledgers. Parallel ledgers restrain the deck together.
 */
function countLedgerWalls(ledgers: LedgerLoad[]): number {
  const directions = ledgers.map(({ member }) => getDirection(member.start, member.end));
  return directions.filter((direction, index) =>
    directions
      .slice(0, index)
      .every((other) => Math.abs(getCrossProduct(direction, other)) > PARALLEL_SINE),
  ).length;
}

export function listLedgerHardware({
  properties,
  loadPath,
  units,
}: HardwareContext): HardwareLine[] {
  const { ledgers } = loadPath;
  const getSpacingMm = (ledger: LedgerLoad): number | null =>
    getMaxLedgerFastenerSpacingMm(properties, ledger.joistSpanMm);

  const lagScrewLines = groupItems(ledgers, (ledger) => String(getSpacingMm(ledger)))
    .map((group) => ({ group, spacingMm: getSpacingMm(group[0]) }))
    .sort((a, b) => (a.spacingMm ?? 0) - (b.spacingMm ?? 0))
    .map(({ group, spacingMm }) => ({
      item: 'Ledger lag screws',
      size: HARDWARE_SIZES.lagScrew[units],
      qty: sumItems(group, ({ member }) => {
        const lastMm = member.lengthMm - LEDGER_END_DISTANCE_MM;
        return divideRange(LEDGER_END_DISTANCE_MM, lastMm, spacingMm ?? UNTABULATED_LAG_SPACING_MM)
          .length;
      }),
      note:
        spacingMm === null
          ? 'Estimate: these joists are beyond the code table, so an engineer must set the spacing'
          : `With washers, staggered, at most ${formatShortLength(spacingMm, units)} apart`,
    }));

  return [
    ...lagScrewLines,
    {
      item: 'Ledger flashing',
      size: HARDWARE_SIZES.flashing[units],
      ...getLengthQuantity(
        sumItems(ledgers, ({ member }) => member.lengthMm),
        units,
      ),
      note: 'Corrosion-resistant, tucked under the siding',
    },
    {
      item: 'Lateral tension devices',
      size: HARDWARE_SIZES.lateralTie[units],
      qty: countLedgerWalls(ledgers) * LATERAL_TIES_PER_WALL,
      note: 'Tie the deck to the house floor near each end',
    },
  ];
}

/** Each ply after the first is nailed on along its whole length. */
function countBeamNails(beam: BeamLoad): number {
  const lengthMm = getDistance(beam.start, beam.end);
  const plyCount = Math.round(sumItems(beam.plies, (ply) => ply.lengthMm) / lengthMm);
  const nailsPerRow = divideRange(0, lengthMm, BEAM_NAIL_SPACING_MM).length;
  return Math.max(0, plyCount - 1) * BEAM_NAIL_ROW_COUNT * nailsPerRow;
}

export function listFramingFasteners({
  loadPath,
  units,
  getMembers,
}: HardwareContext): HardwareLine[] {
  const topBearingCount = sumItems(
    loadPath.joists,
    ({ supports }) => supports.filter((support) => support.connection === 'top').length,
  );
  return [
    {
      item: 'Anchor bolts',
      size: HARDWARE_SIZES.bolt[units],
      qty: loadPath.bearings.length,
      note: 'Set in the footings, with nuts and washers',
    },
    {
      item: 'Beam nails',
      size: HARDWARE_SIZES.nail[units],
      qty: sumItems(loadPath.beams, countBeamNails),
      note: `Two rows, ${formatShortLength(BEAM_NAIL_SPACING_MM, units)} on center`,
    },
    {
      item: 'Framing screws',
      size: HARDWARE_SIZES.longScrew[units],
      qty:
        topBearingCount * RIM_SCREWS_PER_JOIST_END +
        getMembers('blocking').length * SCREWS_PER_BLOCK,
      note: 'For rims and blocking',
    },
    {
      item: 'Brace lag screws',
      size: HARDWARE_SIZES.lagScrew[units],
      qty: getMembers('brace').length * LAG_SCREWS_PER_BRACE,
      note: 'One at each end of a knee brace',
    },
  ];
}

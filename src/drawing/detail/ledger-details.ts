import {
  createCutLumber,
  createFastener,
  createFastenerHeads,
  createHardwareCallouts,
  getBoxAnchor,
  getJoistHeights,
  layoutDeckBoards,
  layoutHanger,
  PLATE_THICKNESS_MM,
  type DetailContext,
} from './detail-parts';
import { createCenteredInterval } from '../../engine/geometry/centered-interval';
import type { Interval } from '../../engine/geometry/clipping';
import { createInterval, expandInterval, getIntervalCenter } from '../../engine/geometry/interval';
import { groupItems } from '../../engine/materials/collections';
import { HARDWARE_SIZES } from '../../engine/materials/hardware-context';
import { FRAMING_THICKNESS_MM, LUMBER_SECTIONS } from '../../engine/members/lumber';
import { getMaxLedgerFastenerSpacingMm } from '../../engine/tables/ledger-limits';
import { formatLength, formatShortLength } from '../../engine/units/format';
import { MM_PER_INCH } from '../../engine/units/units';
import { createBox } from '../boxes';
import type { Figure, FigureShape } from '../figure';
import {
  createBoxShape,
  createDimension,
  createHorizontalLine,
  createPolyline,
} from '../figure-shapes';
import { describeDecking, describeJoists, formatMemberSizes } from '../part-descriptions';

/** `spacingMm` is null where `joistSpanMm` is beyond the table. */
type LagSpacing = { joistSpanMm: number; spacingMm: number | null };

/** IRC Table R507.9.1.3(2). */
const LAG_EDGE_DISTANCE_MM = 2 * MM_PER_INCH;
/** The lower row is this far below the middle of the ledger, so that the load does not split it. */
const LOWER_ROW_DROP_MM = 1.875 * MM_PER_INCH;
const MAX_ROW_DISTANCE_MM = 5 * MM_PER_INCH;
const LAG_LENGTH_MM = 5 * MM_PER_INCH;
const SHEATHING_THICKNESS_MM = MM_PER_INCH / 2;
const FLASHING_RISE_MM = 4 * MM_PER_INCH;
const FLASHING_DRIP_MM = MM_PER_INCH / 2;
/** The siding stops this far above the top of the ledger. */
const SIDING_GAP_MM = 3 * MM_PER_INCH;
/** The section shows this range. x is 0 at the outer face of the sheathing. */
const VISIBLE_RANGE_MM: Interval = { min: -200, max: 330 };
const VISIBLE_WALL_HEIGHT_MM = 230;
const TENSION_DEVICE = { x: { min: 150, max: 270 }, heightMm: 40 };

/** Returns one entry for each spacing that a ledger needs, the closest spacing first. */
function listLagSpacings({ model }: DetailContext): LagSpacing[] {
  const spacings = model.framing.loadPath.ledgers
    .map(({ joistSpanMm }) => ({
      joistSpanMm,
      spacingMm: getMaxLedgerFastenerSpacingMm(model.design.properties, joistSpanMm),
    }))
    .sort((a, b) => b.joistSpanMm - a.joistSpanMm);
  return groupItems(spacings, ({ spacingMm }) => String(spacingMm)).map(([longest]) => longest);
}

function describeLagScrews(context: DetailContext): string {
  const { units } = context.lists;
  const sentences = listLagSpacings(context).map(({ joistSpanMm, spacingMm }) => {
    const span = formatLength(joistSpanMm, units);
    return spacingMm === null
      ? `An engineer must set the spacing where joists span ${span}`
      : `At most ${formatShortLength(spacingMm, units)} apart where joists span up to ${span}`;
  });
  return [
    `Ledger lag screws, ${HARDWARE_SIZES.lagScrew[units]}, with washers, staggered`,
    ...sentences,
  ].join('. ');
}

function getLagRowHeights(ledgerHeights: Interval): Interval {
  const min = getIntervalCenter(ledgerHeights) - LOWER_ROW_DROP_MM;
  return {
    min,
    max: Math.min(ledgerHeights.max - LAG_EDGE_DISTANCE_MM, min + MAX_ROW_DISTANCE_MM),
  };
}

/** Returns a typical framed wall whose band joist is behind the ledger. */
function createHouseWall(bandHeights: Interval): FigureShape[] {
  const wallHeights = expandInterval(bandHeights, VISIBLE_WALL_HEIGHT_MM);
  const plateHeights = expandInterval(bandHeights, FRAMING_THICKNESS_MM);
  const sheathingX = { min: -SHEATHING_THICKNESS_MM, max: 0 };
  const studX = { min: sheathingX.min - LUMBER_SECTIONS['2x6'].widthMm, max: sheathingX.min };
  const bandX = { min: sheathingX.min - FRAMING_THICKNESS_MM, max: sheathingX.min };
  const sidingHeights = { min: bandHeights.max + SIDING_GAP_MM, max: wallHeights.max };
  return [
    createBoxShape('house', createBox(studX, wallHeights), createBox(sheathingX, wallHeights)),
    createBoxShape('house', createBox(studX, plateHeights)),
    createBoxShape('house', createBox({ min: VISIBLE_RANGE_MM.min, max: bandX.min }, bandHeights)),
    createBoxShape(
      'house',
      createBox(createInterval(PLATE_THICKNESS_MM, SHEATHING_THICKNESS_MM), sidingHeights),
    ),
    ...createCutLumber('house', createBox(bandX, bandHeights)),
  ];
}

function createLedgerSection(context: DetailContext, heights: Interval): Figure {
  const { model, lists } = context;
  const { properties } = model.design;
  const ledger = createBox({ min: 0, max: FRAMING_THICKNESS_MM }, heights);
  const joist = createBox(
    { min: ledger.maxX, max: VISIBLE_RANGE_MM.max },
    getJoistHeights(properties),
  );
  const hanger = layoutHanger(joist);
  const boards = layoutDeckBoards(properties, { min: SHEATHING_THICKNESS_MM, max: joist.maxX });
  const lagRows = getLagRowHeights(heights);
  const rodHeightMm = getIntervalCenter(lagRows);
  const tensionDevice = createBox(
    TENSION_DEVICE.x,
    createCenteredInterval(rodHeightMm, TENSION_DEVICE.heightMm),
  );
  return {
    title: 'Ledger at the house',
    shapes: [
      ...createHouseWall(heights),
      createBoxShape('lumber', joist),
      ...createCutLumber('beam', ledger),
      createBoxShape('decking', ...boards),
      createBoxShape('steel', hanger, tensionDevice),
      createHorizontalLine(
        'hidden',
        { min: VISIBLE_RANGE_MM.min, max: tensionDevice.minX },
        rodHeightMm,
      ),
      ...[lagRows.min, lagRows.max].flatMap((y) =>
        createFastener({ x: ledger.maxX, y }, ledger.maxX - LAG_LENGTH_MM),
      ),
      createPolyline(
        'heavy',
        { x: 0, y: ledger.maxY + FLASHING_RISE_MM },
        { x: 0, y: ledger.maxY },
        { x: ledger.maxX, y: ledger.maxY },
        { x: ledger.maxX, y: ledger.maxY - FLASHING_DRIP_MM },
      ),
    ],
    dimensions: [],
    callouts: [
      {
        anchor: { x: SHEATHING_THICKNESS_MM, y: ledger.maxY + 2 * FLASHING_RISE_MM },
        text: 'Existing wall. Remove the siding behind the ledger. Never fasten to masonry veneer',
      },
      { anchor: getBoxAnchor(boards[1]), text: describeDecking(properties) },
      { anchor: getBoxAnchor(joist, 0.2), text: describeJoists(properties, lists.units) },
      {
        anchor: getBoxAnchor(ledger, 0.05),
        text: `${formatMemberSizes(model, 'ledger')} ledger, lag screwed to a solid, fully supported band joist. Verify on site`,
      },
      ...createHardwareCallouts(lists, {
        'Ledger flashing': { x: 0, y: (properties.heightMm + ledger.maxY + SIDING_GAP_MM) / 2 },
        'Lateral tension devices': getBoxAnchor(tensionDevice),
        'Joist hangers': getBoxAnchor(hanger, 0.1),
      }),
    ],
  };
}

function createLagPattern(context: DetailContext, heights: Interval): Figure {
  const { units } = context.lists;
  const [{ spacingMm }] = listLagSpacings(context);
  const drawnSpacingMm = spacingMm ?? VISIBLE_RANGE_MM.max;
  const rows = getLagRowHeights(heights);
  const lagX = createInterval(LAG_EDGE_DISTANCE_MM, drawnSpacingMm);
  const lags = [
    { x: lagX.min, y: rows.max },
    { x: lagX.max, y: rows.min },
    { x: lagX.max + drawnSpacingMm, y: rows.max },
  ];
  const ledger = createBox({ min: 0, max: lags[2].x + 2 * LAG_EDGE_DISTANCE_MM }, heights);
  const spacing = spacingMm === null ? 'By engineer' : `${formatShortLength(spacingMm, units)} max`;
  const rowDepths = [rows.max, rows.min].map((rowMm) =>
    formatShortLength(heights.max - rowMm, units),
  );
  const edgeDistance = formatShortLength(LAG_EDGE_DISTANCE_MM, units);
  return {
    title: 'Ledger fastener pattern',
    shapes: [createBoxShape('lumber', ledger), createFastenerHeads(lags)],
    dimensions: [createDimension('below', ledger.minY, lagX, spacing)],
    callouts: [
      { anchor: lags[2], text: describeLagScrews(context) },
      {
        anchor: getBoxAnchor(ledger, 0.2),
        text: `Two rows, ${rowDepths.join(' and ')} below the top of the ledger. Start ${edgeDistance} from each end`,
      },
    ],
  };
}

/** Returns no figure for a freestanding deck. */
export function createLedgerDetails(context: DetailContext): Figure[] {
  const [ledger] = context.model.framing.loadPath.ledgers;
  if (!ledger) return [];
  const heights = createCenteredInterval(ledger.member.start.z, ledger.member.depthMm);
  return [createLedgerSection(context, heights), createLagPattern(context, heights)];
}

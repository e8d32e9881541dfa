import { groupItems, sumItems } from './collections';
import { listConnectors } from './connector-lines';
import { listFramingFasteners, listLedgerHardware } from './framing-hardware';
import { HARDWARE_SIZES, type HardwareContext, type HardwareLine } from './hardware-context';
import type { MaterialLine } from './material-line';
import type { DeckModel } from '../deck-model';
import { formatLumberSize } from '../design/labels';
import { divideRange } from '../geometry/divide-range';
import { layoutStringers } from '../stairs/stair-framing';
import { MM_PER_FOOT, type Units } from '../units/units';

const SCREWS_PER_CROSSING = 2;
/** An allowance: the count varies by model from about 8 for a tie to 20 for a deep hanger. */
const SCREWS_PER_CONNECTOR = 14;
/** DCA 6 Figure 24. */
const BOLTS_PER_GUARD_POST = 2;
const SCREWS_PER_BALUSTER = 2;
const SCREWS_PER_RAIL = 4;
const CAP_SCREW_SPACING_MM = MM_PER_FOOT;

function listDeckingFasteners(context: HardwareContext): HardwareLine[] {
  const { properties, deckingCrossingCount, units, getMembers } = context;
  const { deckingType } = properties;
  const screwSize = HARDWARE_SIZES[deckingType === 'wood_2x6' ? 'longScrew' : 'shortScrew'][units];
  const stringerCrossingCount = sumItems(
    [...getMembers('tread'), ...getMembers('nosing'), ...getMembers('riser')],
    (board) => layoutStringers(deckingType, board.lengthMm).length,
  );
  return [
    deckingType === 'composite'
      ? {
          item: 'Hidden decking clips',
          size: HARDWARE_SIZES.clip[units],
          qty: deckingCrossingCount,
          note: 'One where a board crosses a joist',
        }
      : {
          item: 'Decking screws',
          size: screwSize,
          qty: deckingCrossingCount * SCREWS_PER_CROSSING,
          note: 'Two where a board crosses a joist',
        },
    {
      item: 'Stair screws',
      size: screwSize,
      qty: stringerCrossingCount * SCREWS_PER_CROSSING,
      note: 'Two where a tread or riser crosses a stringer',
    },
  ];
}

function listGuardHardware({ properties, units, getMembers }: HardwareContext): HardwareLine[] {
  const posts = getMembers('railpost');
  const anchoredCount = posts.filter((post) => post.start.z === properties.heightMm).length;
  const boltedCount = posts.length - anchoredCount;
  const screwCount =
    getMembers('baluster').length * SCREWS_PER_BALUSTER +
    (getMembers('rail').length + getMembers('handrail_block').length) * SCREWS_PER_RAIL +
    sumItems(
      getMembers('rail_cap'),
      (cap) => divideRange(0, cap.lengthMm, CAP_SCREW_SPACING_MM).length,
    );
  return [
    {
      item: 'Railing post bolts',
      size: HARDWARE_SIZES.bolt[units],
      qty: boltedCount * BOLTS_PER_GUARD_POST,
      note: 'Two through each post, with nuts and washers',
    },
    {
      item: 'Railing post hold-downs',
      size: HARDWARE_SIZES.holdDown[units],
      qty: boltedCount,
      note: 'Tie each post back into the framing',
    },
    {
      item: 'Railing post anchors',
      size: formatLumberSize('4x4'),
      qty: anchoredCount,
      note: 'Surface-mounted and rated for railings, with their fasteners',
    },
    {
      item: 'Railing screws',
      size: HARDWARE_SIZES.shortScrew[units],
      qty: screwCount,
      note: 'For rails, caps and balusters',
    },
  ];
}

/** Counts the hardware from the members and from the load path that is measured on them. */
export function listHardware(model: DeckModel, units: Units): MaterialLine[] {
  const membersByType = new Map(
    groupItems(model.members, (member) => member.type).map((group) => [group[0].type, group]),
  );
  const context: HardwareContext = {
    properties: model.design.properties,
    loadPath: model.framing.loadPath,
    deckingCrossingCount: model.deckingCrossingCount,
    units,
    getMembers: (type) => membersByType.get(type) ?? [],
  };
  const connectors = listConnectors(context);
  const lines: HardwareLine[] = [
    ...listLedgerHardware(context),
    ...connectors,
    {
      item: 'Connector screws',
      size: HARDWARE_SIZES.connectorScrew[units],
      qty: sumItems(connectors, (line) => line.qty) * SCREWS_PER_CONNECTOR,
      note: 'An allowance; use the fasteners named on each connector',
    },
    ...listFramingFasteners(context),
    ...listDeckingFasteners(context),
    ...listGuardHardware(context),
  ];
  return lines.map((line) => ({ category: 'hardware', unit: 'piece', ...line }));
}

import { groupItems } from './collections';
import { getLumberKey, getTotalStockMm, isSpecialOrder, type StockBoard } from './cut-list';
import { MATERIAL_NAMES } from './material-labels';
import { OVERAGE_FACTOR, roundUpQuantity, type MaterialLine } from './material-line';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import { COMPOSITE_COLOR_LABELS, SPECIES_LABELS } from '../design/labels';
import { getDroppedBeamHeights } from '../framing/levels';
import { getArea } from '../geometry/polygon';
import { DECKING_WIDTH_MM } from '../members/lumber';
import type { MemberMaterial, MemberType } from '../members/member';
import { formatMemberTypes } from '../members/member-labels';

/** These species resist decay without preservative treatment (IRC R507.2.1). */
const DURABLE_SPECIES: MemberMaterial[] = ['cedar', 'redwood'];

/** Lumber closer to grade than this needs the treatment for ground contact: 6 in. */
const MIN_ABOVE_GROUND_HEIGHT_MM = 152.4;

/** These members end on a footing or on the pad of a stair. */
const GROUND_MEMBER_TYPES: MemberType[] = [
  'post',
  'stair_post',
  'stringer',
  'stair_header',
  'riser',
];

function isBoardNearGround({ category, cuts }: StockBoard, properties: DeckProperties): boolean {
  const isFrameLow = getDroppedBeamHeights(properties).min < MIN_ABOVE_GROUND_HEIGHT_MM;
  return (
    (category === 'framing' && isFrameLow) ||
    cuts.some((cut) => GROUND_MEMBER_TYPES.includes(cut.memberType))
  );
}

function describeMaterial(boards: StockBoard[], properties: DeckProperties): string {
  const { material } = boards[0];
  if (material === 'composite') {
    return `${COMPOSITE_COLOR_LABELS[properties.compositeColor]} composite`;
  }
  if (DURABLE_SPECIES.includes(material)) return SPECIES_LABELS[material];

  const isGroundContact = boards.some((board) => isBoardNearGround(board, properties));
  return `${isGroundContact ? 'Ground-contact treated' : 'Treated'} ${MATERIAL_NAMES[material]}`;
}

/** Returns one line for `boards`, which are the same lumber and length, plus `spareCount` more. */
function createLumberLine(
  boards: StockBoard[],
  spareCount: number,
  properties: DeckProperties,
): MaterialLine {
  const { category, material, size, stockLengthMm } = boards[0];
  const description = describeMaterial(boards, properties);
  return {
    category,
    item: formatMemberTypes(boards.flatMap((board) => board.cuts.map((cut) => cut.memberType))),
    size,
    qty: boards.length + spareCount,
    unit: 'board',
    note: spareCount > 0 ? `${description}, includes ${spareCount} spare` : description,
    material,
    stockLengthMm,
  };
}

/**
 * Lists `stockBoards` by size and length. Spare deck boards of the most used stock length bring
 * the decking up to the deck area plus the overage.
 */
export function listLumber(design: DeckDesign, stockBoards: StockBoard[]): MaterialLine[] {
  const groups = groupItems(stockBoards, getLumberKey).flatMap((boards) =>
    groupItems(boards, (board) => board.stockLengthMm).sort(
      (a, b) => b[0].stockLengthMm - a[0].stockLengthMm,
    ),
  );
  const deckingGroups = groups.filter(([board]) => board.category === 'decking');
  const requiredMm = (getArea(design.vertices) * OVERAGE_FACTOR) / DECKING_WIDTH_MM;
  const missingMm = Math.max(0, requiredMm - getTotalStockMm(deckingGroups.flat()));
  const [spareGroup] = deckingGroups
    .filter(([board]) => !isSpecialOrder(board.stockLengthMm))
    .sort((a, b) => b.length - a.length);

  return groups.map((boards) => {
    const spareCount =
      boards === spareGroup ? roundUpQuantity(missingMm / boards[0].stockLengthMm) : 0;
    return createLumberLine(boards, spareCount, design.properties);
  });
}

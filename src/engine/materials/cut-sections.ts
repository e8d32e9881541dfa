import { groupItems } from './collections';
import {
  getLumberKey,
  getTotalStockMm,
  getWasteRatio,
  isSpecialOrder,
  type Cut,
  type StockBoard,
} from './cut-list';
import type { DeckLists } from './deck-lists';
import type { ListSection, ListTotal } from './list-section';
import {
  CATEGORY_LABELS,
  formatSpecialOrderWarning,
  formatStockLength,
  MATERIAL_NAMES,
} from './material-labels';
import { KERF_MM } from './pack-cuts';
import { formatLumberSize } from '../design/labels';
import type { MemberType } from '../members/member';
import { formatMemberTypes, MEMBER_TYPE_LABELS } from '../members/member-labels';
import { formatExactLength, formatInteger, formatShortLength } from '../units/format';
import { MM_PER_FOOT, MM_PER_METER, TOLERANCE_MM, type Units } from '../units/units';

/** Equal cuts on one board. `count` is per board, and `wasteMm` is the waste of that board. */
type CutLine = {
  memberType: MemberType;
  stockLengthMm: number;
  cutLengthMm: number;
  count: number;
  wasteMm: number;
};

/** One cut, positioned from the end of its board for a drawing to scale. */
export type CutSegment = { startMm: number; lengthMm: number; label: string };

/** `count` boards that are cut identically. */
export type CutRow = {
  key: string;
  /** Example: `Joist, blocking`. */
  members: string;
  stockLengthMm: number;
  stock: string;
  count: number;
  /** Example: `1.8%`. */
  waste: string;
  cutLines: CutLine[];
  /** `cutLines` as text: `Joist 8'-9" · Blocking 2 @ 14 1/2"`. */
  cuts: string;
  segments: CutSegment[];
  warning: string | null;
};

/** A shorter cut is given in inches alone. */
const MIN_FEET_AND_INCHES_MM = 2 * MM_PER_FOOT - TOLERANCE_MM;

/** Formats to 1/16 in or 1 mm: `8'-9"`, `14 1/2"`, `0.368 m`. */
function formatCutLength(lengthMm: number, units: Units): string {
  return units === 'imperial' && lengthMm < MIN_FEET_AND_INCHES_MM
    ? formatShortLength(lengthMm, units).replace(' in', '"')
    : formatExactLength(lengthMm, units);
}

function formatWastePercent(boards: StockBoard[]): string {
  return String(Number((getWasteRatio(boards) * 100).toFixed(1)));
}

/** Cuts that differ by less than the displayed precision have the same key. */
function getCutKey({ memberType, lengthMm }: Cut, units: Units): string {
  return `${memberType} ${formatCutLength(lengthMm, units)}`;
}

function formatCutLines(cutLines: CutLine[], units: Units): string {
  return cutLines
    .map(({ memberType, count, cutLengthMm }, index) => {
      const isNewType = memberType !== cutLines[index - 1]?.memberType;
      const label = isNewType ? `${MEMBER_TYPE_LABELS[memberType]} ` : '';
      return `${label}${count > 1 ? `${count} @ ` : ''}${formatCutLength(cutLengthMm, units)}`;
    })
    .join(' · ');
}

function layoutSegments(cuts: Cut[], units: Units): CutSegment[] {
  const segments: CutSegment[] = [];
  let startMm = 0;
  for (const { lengthMm } of cuts) {
    segments.push({ startMm, lengthMm, label: formatCutLength(lengthMm, units) });
    startMm += lengthMm + KERF_MM;
  }
  return segments;
}

function createCutRow(boards: StockBoard[], units: Units): CutRow {
  const { stockLengthMm, wasteMm, cuts } = boards[0];
  const cutLines = groupItems(cuts, (cut) => getCutKey(cut, units)).map((group) => ({
    memberType: group[0].memberType,
    stockLengthMm,
    cutLengthMm: group[0].lengthMm,
    count: group.length,
    wasteMm,
  }));
  return {
    key: cuts[0].memberId,
    members: formatMemberTypes(cuts.map((cut) => cut.memberType)),
    stockLengthMm,
    stock: formatStockLength(stockLengthMm, units),
    count: boards.length,
    waste: `${formatWastePercent(boards)}%`,
    cutLines,
    cuts: formatCutLines(cutLines, units),
    segments: layoutSegments(cuts, units),
    warning: isSpecialOrder(stockLengthMm) ? formatSpecialOrderWarning(units) : null,
  };
}

/** Returns one section for each category, material and size, with identical boards grouped. */
export function getCutSections({ stockBoards, units }: DeckLists): ListSection<CutRow>[] {
  const getPatternKey = ({ stockLengthMm, cuts }: StockBoard): string =>
    `${stockLengthMm} ${cuts.map((cut) => getCutKey(cut, units)).join()}`;
  return groupItems(stockBoards, getLumberKey).map((boards) => {
    const { category, material, size } = boards[0];
    return {
      key: getLumberKey(boards[0]),
      title: `${formatLumberSize(size)} ${MATERIAL_NAMES[material]}`,
      subtitle: CATEGORY_LABELS[category],
      rows: groupItems(boards, getPatternKey).map((group) => createCutRow(group, units)),
    };
  });
}

/** "Boards to cut" excludes the spare deck boards of the material list. */
export function getCutTotals({ stockBoards, units }: DeckLists): ListTotal[] {
  const isMetric = units === 'metric';
  const totalLength = getTotalStockMm(stockBoards) / (isMetric ? MM_PER_METER : MM_PER_FOOT);
  return [
    { label: 'Boards to cut', value: formatInteger(stockBoards.length), unit: '' },
    { label: 'Total length', value: formatInteger(totalLength), unit: isMetric ? 'm' : 'ft' },
    { label: 'Total waste', value: formatWastePercent(stockBoards), unit: '%' },
  ];
}

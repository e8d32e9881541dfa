import { groupItems, sumItems } from './collections';
import { isSpecialOrder } from './cut-list';
import type { DeckLists } from './deck-lists';
import type { ListSection, ListTotal } from './list-section';
import { CATEGORY_LABELS, formatSpecialOrderWarning, formatStockLength } from './material-labels';
import {
  OVERAGE_FACTOR,
  roundUpQuantity,
  type MaterialCategory,
  type MaterialLine,
  type MaterialUnit,
} from './material-line';
import { formatLumberSize } from '../design/labels';
import { formatArea, formatAreaQuantity, formatInteger } from '../units/format';
import { MM2_PER_SQUARE_FOOT, MM2_PER_SQUARE_METER, type Units } from '../units/units';

export type MaterialRow = {
  key: string;
  item: string;
  /** For lumber, the size and the stock length: `2×8 × 12 ft`. */
  size: string;
  quantity: string;
  unit: string;
  /** The species of lumber, or how a part is used. */
  note: string;
  /** Present when the line cannot be bought as listed. */
  warning: string | null;
};

const COUNTED_UNITS: MaterialUnit[] = ['board', 'piece', 'sheet', 'bundle', 'bag'];
/** The last digit that `formatArea` shows. */
const AREA_STEPS_MM2: Record<Units, number> = {
  imperial: MM2_PER_SQUARE_FOOT,
  metric: MM2_PER_SQUARE_METER / 10,
};

function getAreaWithOverageMm2({ areaMm2, units }: DeckLists): number {
  const stepMm2 = AREA_STEPS_MM2[units];
  return roundUpQuantity((areaMm2 * OVERAGE_FACTOR) / stepMm2) * stepMm2;
}

function createMaterialRow(line: MaterialLine, index: number, units: Units): MaterialRow {
  const { category, item, size, qty, unit, note, stockLengthMm } = line;
  const isLumber = stockLengthMm !== undefined;
  return {
    key: `${category}-${index}`,
    item,
    size: isLumber
      ? `${formatLumberSize(size)} × ${formatStockLength(stockLengthMm, units)}`
      : size,
    quantity: formatInteger(qty),
    unit: qty !== 1 && COUNTED_UNITS.includes(unit) ? `${unit}s` : unit,
    note,
    warning: isLumber && isSpecialOrder(stockLengthMm) ? formatSpecialOrderWarning(units) : null,
  };
}

/** Returns one section for each category that the deck uses. */
export function getMaterialSections(lists: DeckLists): ListSection<MaterialRow>[] {
  const { areaMm2, materials, units } = lists;
  const overage = `${formatArea(areaMm2, units)} + 10% overage = ${formatArea(getAreaWithOverageMm2(lists), units)}`;
  // The tables assume No. 2 lumber, and IRC R507.2.3 requires corrosion-resistant hardware.
  const subtitles: Partial<Record<MaterialCategory, string>> = {
    framing: 'No. 2 grade or better',
    decking: overage,
    hardware: 'Hot-dip galvanized or stainless',
  };
  return groupItems(materials, (line) => line.category).map((lines) => {
    const { category } = lines[0];
    return {
      key: category,
      title: CATEGORY_LABELS[category],
      subtitle: subtitles[category] ?? null,
      rows: lines.map((line, index) => createMaterialRow(line, index, units)),
    };
  });
}

export function getMaterialTotals(lists: DeckLists): ListTotal[] {
  const formatUnitTotal = (unit: MaterialUnit): string =>
    formatInteger(sumItems(lists.materials, (line) => (line.unit === unit ? line.qty : 0)));
  return [
    { label: 'Boards to buy', value: formatUnitTotal('board'), unit: '' },
    { label: 'Decking + 10%', ...formatAreaQuantity(getAreaWithOverageMm2(lists), lists.units) },
    { label: 'Concrete', value: formatUnitTotal('bag'), unit: 'bags' },
  ];
}

function formatRowText({ item, size, quantity, unit, note, warning }: MaterialRow): string {
  return `- ${quantity} ${unit}, ${size}: ${item} (${warning ? `${note}. ${warning}` : note})`;
}

/** Formats the material list as plain text for a message or a note. */
export function formatMaterialListText(lists: DeckLists, projectName: string): string {
  const paragraphs = getMaterialSections(lists).map(({ title, subtitle, rows }) => {
    const heading = subtitle ? `${title.toUpperCase()} (${subtitle})` : title.toUpperCase();
    return [heading, ...rows.map(formatRowText)].join('\n');
  });
  return [`${projectName}: material list`, ...paragraphs].join('\n\n');
}

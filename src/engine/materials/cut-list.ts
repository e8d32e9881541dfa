import { groupItems, sumItems } from './collections';
import { MATERIAL_CATEGORIES } from './material-line';
import { LENGTH_EPSILON_MM, packCuts } from './pack-cuts';
import { LUMBER_SECTIONS, MAX_STOCK_LENGTH_MM } from '../members/lumber';
import type { FramingMember, MemberType } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

export type Cut = { memberId: string; memberType: MemberType; lengthMm: number };

type Lumber = Pick<FramingMember, 'category' | 'material' | 'size'>;

/** One purchased board and the members that are cut from it, longest first. */
export type StockBoard = Lumber & {
  stockLengthMm: number;
  /** The offcut and the kerfs. */
  wasteMm: number;
  cuts: Cut[];
};

/** Returns true for a length that lumber yards do not stock. */
export function isSpecialOrder(lengthMm: number): boolean {
  return lengthMm > MAX_STOCK_LENGTH_MM + TOLERANCE_MM;
}

/** Pieces with the same key can share a board. */
export function getLumberKey({ category, material, size }: Lumber): string {
  return `${category} ${material} ${size}`;
}

function compareLumber(a: Lumber, b: Lumber): number {
  return (
    MATERIAL_CATEGORIES.indexOf(a.category) - MATERIAL_CATEGORIES.indexOf(b.category) ||
    LUMBER_SECTIONS[a.size].thicknessMm - LUMBER_SECTIONS[b.size].thicknessMm ||
    LUMBER_SECTIONS[a.size].widthMm - LUMBER_SECTIONS[b.size].widthMm
  );
}

/** Longest first. Equal cuts sort by type, so the order of the members does not change the list. */
function compareCuts(a: Cut, b: Cut): number {
  const differenceMm = b.lengthMm - a.lengthMm;
  if (Math.abs(differenceMm) > LENGTH_EPSILON_MM) return differenceMm;
  return Number(a.memberType > b.memberType) - Number(a.memberType < b.memberType);
}

function packMembers(members: FramingMember[]): StockBoard[] {
  const { category, material, size } = members[0];
  const sortedCuts = members
    .map(({ id, type, lengthMm }) => ({ memberId: id, memberType: type, lengthMm }))
    .sort(compareCuts);
  return [
    ...sortedCuts.filter((cut) => isSpecialOrder(cut.lengthMm)).flatMap((cut) => packCuts([cut])),
    ...packCuts(sortedCuts.filter((cut) => !isSpecialOrder(cut.lengthMm))),
  ].map(({ stockLengthMm, cuts }) => {
    const wasteMm = Math.max(0, stockLengthMm - sumItems(cuts, (cut) => cut.lengthMm));
    return { category, material, size, stockLengthMm, wasteMm, cuts };
  });
}

/** Assigns every member to exactly one board of its category, material and size. */
export function buildCutList(members: readonly FramingMember[]): StockBoard[] {
  return groupItems(members, getLumberKey)
    .sort((a, b) => compareLumber(a[0], b[0]))
    .flatMap(packMembers);
}

export function getTotalStockMm(boards: readonly StockBoard[]): number {
  return sumItems(boards, (board) => board.stockLengthMm);
}

/** Returns (stock - used) / stock for at least one board. */
export function getWasteRatio(boards: readonly StockBoard[]): number {
  return sumItems(boards, (board) => board.wasteMm) / getTotalStockMm(boards);
}

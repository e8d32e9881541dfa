import { getDeckingMaterial } from './decking-material';
import { layoutDeckingRows } from './decking-rows';
import { createJoistGrid, findJoistCrossings } from './joist-lines';
import type { DeckProperties } from '../design/deck-design';
import type { Framing, Zone } from '../framing/framing';
import { getJoistTopMm } from '../framing/levels';
import type { Interval } from '../geometry/clipping';
import { getExtent } from '../geometry/convex';
import { clipPolygonIntoParts } from '../geometry/half-plane-parts';
import { getDotProduct, getPerpendicular, rotatePoint, type Point } from '../geometry/point';
import { reverseVector } from '../geometry/vector';
import {
  DECKING_GAP_MM,
  DECKING_SIZES,
  DECKING_WIDTH_MM,
  MAX_STOCK_LENGTH_MM,
} from '../members/lumber';
import type { FramingMember } from '../members/member';
import { MemberBuilder, type MemberKind } from '../members/member-builder';
import { MM_PER_FOOT, TOLERANCE_MM } from '../units/units';

type Decking = {
  boards: FramingMember[];
  /** Number of times that a board bears on a joist. Both boards at a joint count. */
  crossingCount: number;
};

/** Consecutive rows start with boards of up to these lengths, which staggers their joints. */
const FIRST_BOARD_LENGTHS_MM = [20, 12, 16].map((lengthFt) => lengthFt * MM_PER_FOOT);
/** A board beside a joint bears on at least three joists at any spacing. */
const MIN_END_BOARD_MM = 4 * MM_PER_FOOT - TOLERANCE_MM;

/** Returns the unit plan vector along the deck boards of `zone`. */
export function getDeckingDirection(zone: Zone, { deckingAngleDeg }: DeckProperties): Point {
  return rotatePoint(getPerpendicular(zone.joistDirection), (deckingAngleDeg * Math.PI) / 180);
}

/** Returns the distance across the joists that a board of `lengthMm` covers between two joints. */
function getBoardSpanMm(lengthMm: number, cosine: number): number {
  const sine = Math.sqrt(Math.max(0, 1 - cosine ** 2));
  return (lengthMm + TOLERANCE_MM / 2) * cosine - DECKING_WIDTH_MM * sine;
}

/**
 * Selects the joints of a row that spans `row` from `crossingsMm`. All are measured across the
 * joists.
 */
function selectJoints(
  row: Interval,
  crossingsMm: number[],
  boardSpans: { firstMm: number; maxMm: number },
  neighborJointsMm: number[],
): number[] {
  const jointsMm: number[] = [];
  let startMm = row.min;
  let boardSpanMm = boardSpans.firstMm;
  while (row.max - startMm > boardSpans.maxMm) {
    const minMm = startMm + TOLERANCE_MM;
    const maxMm = Math.min(startMm + boardSpanMm, row.max - MIN_END_BOARD_MM);
    const candidatesMm = crossingsMm.filter((offsetMm) => offsetMm > minMm && offsetMm <= maxMm);
    const staggeredMm = candidatesMm.findLast((offsetMm) => !neighborJointsMm.includes(offsetMm));
    // A row that crosses no joist lies along a rim or a ledger, which supports a joint anywhere.
    const jointMm = staggeredMm ?? candidatesMm.at(-1) ?? maxMm;
    jointsMm.push(jointMm);
    startMm = jointMm;
    boardSpanMm = boardSpans.maxMm;
  }
  return jointsMm;
}

/** Cuts `piece` along the joists at `jointsMm`, with a gap at each joint. */
function splitPieceAtJoints(piece: Point[], normal: Point, jointsMm: number[]): Point[][] {
  const backward = reverseVector(normal);
  const boards: Point[][] = [];
  let remainders = [piece];
  for (const jointMm of jointsMm) {
    const halfGapMm = DECKING_GAP_MM / 2;
    boards.push(
      ...remainders.flatMap((part) => clipPolygonIntoParts(part, normal, jointMm - halfGapMm)),
    );
    remainders = remainders.flatMap((part) =>
      clipPolygonIntoParts(part, backward, -jointMm - halfGapMm),
    );
  }
  return [...boards, ...remainders];
}

function layoutZoneBoards(
  zone: Zone,
  direction: Point,
  joists: FramingMember[],
): { footprints: Point[][]; crossingCount: number } {
  const grid = createJoistGrid(zone, joists);
  const joistNormal = getPerpendicular(zone.joistDirection);
  const cosine = getDotProduct(direction, joistNormal);
  const awayFromLedger = { x: direction.y, y: -direction.x };
  const footprints: Point[][] = [];
  let crossingCount = 0;
  let previousJointsMm: number[] = [];

  layoutDeckingRows(zone.vertices, awayFromLedger).forEach((pieces, rowIndex) => {
    const firstBoardMm = FIRST_BOARD_LENGTHS_MM[rowIndex % FIRST_BOARD_LENGTHS_MM.length];
    const boardSpans = {
      firstMm: getBoardSpanMm(firstBoardMm, cosine),
      maxMm: getBoardSpanMm(MAX_STOCK_LENGTH_MM, cosine),
    };
    const rowJointsMm: number[] = [];
    for (const piece of pieces) {
      const crossingsMm = findJoistCrossings(grid, piece);
      const { min, max } = getExtent(piece, direction);
      const jointsMm =
        max - min > MAX_STOCK_LENGTH_MM + TOLERANCE_MM
          ? selectJoints(getExtent(piece, joistNormal), crossingsMm, boardSpans, previousJointsMm)
          : [];
      footprints.push(...splitPieceAtJoints(piece, joistNormal, jointsMm));
      crossingCount += crossingsMm.length + jointsMm.length;
      rowJointsMm.push(...jointsMm);
    }
    previousJointsMm = rowJointsMm;
  });
  return { footprints, crossingCount };
}

/** Lays each zone from its outer edge toward its ledger, so that the ripped row is at the house. */
export function generateDecking(properties: DeckProperties, framing: Framing): Decking {
  const builder = new MemberBuilder('deck');
  const kind: MemberKind = {
    type: 'decking',
    category: 'decking',
    material: getDeckingMaterial(properties),
    size: DECKING_SIZES[properties.deckingType],
  };
  const heights = { min: getJoistTopMm(properties), max: properties.heightMm };
  const joists = framing.members.filter((member) => member.type === 'joist');

  let crossingCount = 0;
  for (const zone of framing.zones) {
    const direction = getDeckingDirection(zone, properties);
    const layout = layoutZoneBoards(zone, direction, joists);
    for (const footprint of layout.footprints) {
      builder.addFootprint(kind, footprint, direction, heights);
    }
    crossingCount += layout.crossingCount;
  }
  return { boards: builder.members, crossingCount };
}

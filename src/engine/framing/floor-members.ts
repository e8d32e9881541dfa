/** Creates the members of a zone at joist level: ledgers, rims, joists and blocking. */
import {
  addPly,
  clipPolygonToLine,
  convertEndToDesign,
  isSpliceRequired,
  selectSpliceStations,
} from './board';
import { createMemberKind, HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import type { JoistEnd, JoistLine } from './joist-lines';
import { getFlushHeights } from './levels';
import type { EdgeBoard, Face } from './perimeter';
import { convertPointToDesign, convertVectorToDesign } from './zone-edges';
import type { ZoneLayout } from './zone-layout';
import type { FramingSize } from '../design/deck-design';
import { getCyclicItem } from '../geometry/cyclic-item';
import { getLinePoint, getOffset, type Line } from '../geometry/line';
import { getDirection, getPerpendicular, type Point } from '../geometry/point';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { MemberBuilder, MemberKind } from '../members/member-builder';
import { TOLERANCE_MM } from '../units/units';

/** One end of a piece of joist: the y of its long point, and the lines that it is cut along. */
type PieceEnd = { y: number; cutLines: Line[] };
type JoistPiece = { x: number; start: PieceEnd; end: PieceEnd };

/** A joist with a smaller taper is cut square. */
const MIN_TAPER_MM = 0.1;

/** A ledger is at least a 2x8 (IRC R507.9.1.1). */
function selectLedgerSize(joistSize: FramingSize): FramingSize {
  return joistSize === '2x6' ? '2x8' : joistSize;
}

/** A rim is spliced on the end of a joist, and a ledger midway between two hangers. */
function findSpliceCandidates(board: EdgeBoard, joistLines: readonly JoistLine[]): number[] {
  const { start, end, direction, edge } = board;
  const stationsMm = joistLines
    .filter(({ x }) => x > start.point.x !== x > end.point.x)
    .filter((line) => {
      const { y } = direction.x > 0 ? line.start : line.end;
      return Math.abs(getOffset(edge, { x: line.x, y }) - FRAMING_THICKNESS_MM) < TOLERANCE_MM;
    })
    .map(({ x }) => (x - start.point.x) / direction.x);
  if (edge.role !== 'ledger') return stationsMm;
  return stationsMm.slice(1).map((stationMm, index) => (stationMm + stationsMm[index]) / 2);
}

function addPerimeterBoard(
  builder: MemberBuilder,
  board: EdgeBoard,
  layout: ZoneLayout,
  settings: FrameSettings,
): void {
  const { axis, joistLines } = layout;
  const { properties } = settings;
  const isLedger = board.edge.role === 'ledger';
  const size = isLedger ? selectLedgerSize(properties.joistSize) : properties.joistSize;
  const designBoard = {
    start: convertEndToDesign(axis, board.start),
    end: convertEndToDesign(axis, board.end),
    direction: convertVectorToDesign(axis, board.direction),
  };
  addPly(builder, designBoard, {
    kind: createMemberKind(settings, isLedger ? 'ledger' : 'rim', size),
    heights: getFlushHeights(properties, size),
    offsetMm: 0,
    spliceStationsMm: isSpliceRequired(board)
      ? selectSpliceStations(board, findSpliceCandidates(board, joistLines))
      : [],
  });
}

/** A joist is cut along the face that it meets, and at a corner along the adjacent face too. */
function createOuterEnd(
  x: number,
  { y, faceIndex, taperMm }: JoistEnd,
  outwardSign: number,
  faces: readonly Face[],
): PieceEnd {
  const cutLines: Line[] = [];
  const maxOffsetMm = HALF_THICKNESS_MM - TOLERANCE_MM;
  for (let index = faceIndex - 1; index <= faceIndex + 1; index++) {
    const { start, end } = getCyclicItem(faces, index);
    const isCut =
      index === faceIndex
        ? taperMm >= MIN_TAPER_MM
        : Math.abs((index < faceIndex ? end.x : start.x) - x) < maxOffsetMm;
    if (!isCut) continue;
    const line = { origin: start, direction: getDirection(start, end) };
    if (index === faceIndex || getOffset(line, { x, y }) > -MIN_TAPER_MM) cutLines.push(line);
  }
  return { y: y + outwardSign * taperMm, cutLines };
}

/** Pieces butt over the centerline of a dropped beam, and hang from the faces of a flush beam. */
function splitJoist(
  line: JoistLine,
  splitYs: readonly number[],
  faces: readonly Face[],
  settings: FrameSettings,
): JoistPiece[] {
  const { x } = line;
  const halfGapMm = settings.isFlush ? settings.beamWidthMm / 2 : 0;
  const pieces: JoistPiece[] = [];
  let start = createOuterEnd(x, line.start, -1, faces);
  for (const splitY of splitYs) {
    pieces.push({ x, start, end: { y: splitY - halfGapMm, cutLines: [] } });
    start = { y: splitY + halfGapMm, cutLines: [] };
  }
  pieces.push({ x, start, end: createOuterEnd(x, line.end, 1, faces) });
  return pieces;
}

function createJoistFootprint({ x, start, end }: JoistPiece): Point[] {
  const rectangle = [
    { x: x - HALF_THICKNESS_MM, y: start.y },
    { x: x + HALF_THICKNESS_MM, y: start.y },
    { x: x + HALF_THICKNESS_MM, y: end.y },
    { x: x - HALF_THICKNESS_MM, y: end.y },
  ];
  return start.cutLines
    .concat(end.cutLines)
    .reduce(
      (polygon, line) => clipPolygonToLine(polygon, line, getPerpendicular(line.direction)),
      rectangle,
    );
}

function addJoistPiece(
  builder: MemberBuilder,
  kind: MemberKind,
  piece: JoistPiece,
  axis: Line,
  { joistHeights }: FrameSettings,
): void {
  const { x, start, end } = piece;
  if (start.cutLines.length + end.cutLines.length > 0) {
    const footprint = createJoistFootprint(piece).map((point) => convertPointToDesign(axis, point));
    builder.addFootprint(kind, footprint, getPerpendicular(axis.direction), joistHeights);
    return;
  }
  const centerline = { start: getLinePoint(axis, x, start.y), end: getLinePoint(axis, x, end.y) };
  builder.addBox(kind, centerline, FRAMING_THICKNESS_MM, joistHeights);
}

export function addFloorMembers(
  builder: MemberBuilder,
  layout: ZoneLayout,
  settings: FrameSettings,
): void {
  const { axis, perimeter, joistLines, joistSpans, blocks } = layout;
  for (const board of perimeter.boards) {
    const isFlushBeam = settings.isFlush && board.edge.role === 'beam';
    if (!isFlushBeam) addPerimeterBoard(builder, board, layout, settings);
  }

  const joistKind = createMemberKind(settings, 'joist', settings.properties.joistSize);
  const blockKind = createMemberKind(settings, 'blocking', settings.properties.joistSize);
  const splitYsByLine = new Map(joistSpans.map(({ line, splitYs }) => [line, splitYs]));
  joistLines.forEach((line) => {
    const splitYs = splitYsByLine.get(line);
    splitJoist(line, splitYs ?? [], perimeter.faces, settings).forEach((piece) =>
      addJoistPiece(builder, splitYs ? joistKind : blockKind, piece, axis, settings),
    );
  });

  blocks.forEach(({ start, end }) => {
    const centerline = {
      start: convertPointToDesign(axis, start),
      end: convertPointToDesign(axis, end),
    };
    builder.addBox(blockKind, centerline, FRAMING_THICKNESS_MM, settings.joistHeights);
  });
}

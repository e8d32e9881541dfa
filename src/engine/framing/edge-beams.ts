/** The beams along the edges of a zone, in local coordinates and before any setback. */
import { SHARED_EDGE_EXTENSION_MM, type Beam, type BeamEnd } from './beam';
import type { BeamCorner } from './beam-corner';
import type { BoardEnd } from './board';
import { createCornerPost } from './corner-posts';
import { createDroppedBoard } from './dropped-beams';
import type { FrameSettings } from './frame-settings';
import type { EdgeBoard } from './perimeter';
import type { ZoneEdge } from './zone-edges';
import { getCyclicItem } from '../geometry/cyclic-item';

export type EdgeBeam = Beam & {
  /** True for a dropped beam that is square to the joists and lies between two sides. */
  canSetBack: boolean;
};

function createBeamEnd(
  corner: BeamCorner,
  { point, cut }: BoardEnd,
  settings: FrameSettings,
): BeamEnd {
  const maxExtensionMm = corner.neighbor.isShared ? SHARED_EDGE_EXTENSION_MM : 0;
  return { point, cut, cornerPost: createCornerPost(corner, point, settings), maxExtensionMm };
}

function isOutlineSide({ role, isShared }: ZoneEdge): boolean {
  return role === 'side' && !isShared;
}

/** A flush beam takes the place of the rim, so its position is that of the perimeter board. */
export function layoutEdgeBeams(
  edges: readonly ZoneEdge[],
  perimeterBoards: readonly EdgeBoard[],
  settings: FrameSettings,
): EdgeBeam[] {
  return edges.flatMap((edge, index): EdgeBeam | [] => {
    if (edge.role !== 'beam') return [];
    const previous = getCyclicItem(edges, index - 1);
    const next = getCyclicItem(edges, index + 1);
    const startCorner = { edge, neighbor: previous, first: previous, second: edge };
    const endCorner = { edge, neighbor: next, first: edge, second: next };
    const board = settings.isFlush
      ? perimeterBoards.find((candidate) => candidate.edge === edge)
      : createDroppedBoard(startCorner, endCorner, settings);
    if (!board) return [];
    return {
      start: createBeamEnd(startCorner, board.start, settings),
      end: createBeamEnd(endCorner, board.end, settings),
      direction: board.direction,
      spanDirection: { x: 0, y: Math.sign(edge.direction.x) },
      canSetBack:
        !settings.isFlush && edge.isSquare && isOutlineSide(previous) && isOutlineSide(next),
    };
  });
}

import {
  getViewDepth,
  projectHorizontalPath,
  projectVerticalFace,
  projectVerticalLine,
  shadeColor,
  type IllustrationLayer,
} from './isometric';
import { getBounds } from '../../engine/geometry/bounds';
import { clipLineToPolygon } from '../../engine/geometry/clipping';
import { movePoint, type Point } from '../../engine/geometry/point';
import { getEdges } from '../../engine/geometry/polygon';

/** A simplified deck whose proportions stay legible at thumbnail size. */
export type Platform = {
  vertices: Point[];
  topZ: number;
  /** The board width, from which the other thicknesses derive. */
  moduleMm: number;
  deckingColor: string;
  frameColor: string;
};

export const POST_WIDTH_MODULES = 0.7;
const BOARD_GAP_MODULES = 0.1;

function createBoardLines({ vertices, topZ, moduleMm }: Platform): Point[][] {
  const { minY, maxY } = getBounds(vertices);
  const lines: Point[][] = [];
  for (let y = minY + moduleMm; y < maxY; y += moduleMm) {
    for (const { min, max } of clipLineToPolygon(vertices, { x: 1, y: 0 }, y)) {
      lines.push(
        projectHorizontalPath(
          [
            { x: min, y },
            { x: max, y },
          ],
          topZ,
        ),
      );
    }
  }
  return lines;
}

/** Returns the shadow, corner posts, fascia and boards. */
export function createPlatformLayers(platform: Platform): IllustrationLayer[] {
  const { vertices, topZ, moduleMm, deckingColor, frameColor } = platform;
  const edges = getEdges(vertices);
  const fasciaBottomZ = topZ - moduleMm;

  const posts = edges.map((edge, index) => {
    const nextNormal = edges[(index + 1) % edges.length].outwardNormal;
    const center = movePoint(
      movePoint(edge.end, edge.outwardNormal, -moduleMm / 2),
      nextNormal,
      -moduleMm / 2,
    );
    return projectVerticalLine(center, 0, fasciaBottomZ);
  });

  const fasciaLayers = edges
    .filter((edge) => getViewDepth(edge.outwardNormal) > 0)
    .sort((a, b) => getViewDepth(a.start) - getViewDepth(b.start))
    .map((edge) => ({
      color: shadeColor(frameColor, 0.3 + 0.14 * edge.outwardNormal.x),
      paths: [projectVerticalFace(edge.start, edge.end, fasciaBottomZ, topZ)],
    }));

  return [
    { color: 'black', opacity: 0.07, paths: [projectHorizontalPath(vertices, 0)] },
    {
      color: shadeColor(frameColor, 0.5),
      strokeWidth: POST_WIDTH_MODULES * moduleMm,
      paths: posts,
    },
    ...fasciaLayers,
    { color: deckingColor, paths: [projectHorizontalPath(vertices, topZ)] },
    {
      color: shadeColor(deckingColor, 0.5),
      opacity: 0.4,
      strokeWidth: BOARD_GAP_MODULES * moduleMm,
      paths: createBoardLines(platform),
    },
  ];
}

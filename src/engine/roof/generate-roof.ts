import { getCornerPostDirection } from './corner-post-direction';
import { createHipRoofPlanes } from './hip-roof';
import type { DeckDesign } from '../design/deck-design';
import { getJoistTopMm } from '../framing/levels';
import { clipPolygonToHalfPlane } from '../geometry/clipping';
import { getConvexHull, getExtent, removeShortEdges } from '../geometry/convex';
import { getCyclicItem } from '../geometry/cyclic-item';
import { divideRange } from '../geometry/divide-range';
import { clipEdgeLine, getEdgePoint, offsetVertices } from '../geometry/edge-coordinates';
import {
  createPoint3,
  getDirection,
  getDistance,
  getDotProduct,
  interpolatePoints,
  type Point,
  type Point3,
} from '../geometry/point';
import { getEdges, isPointInPolygon, type Edge } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import { reverseVector } from '../geometry/vector';
import { FRAMING_THICKNESS_MM, LUMBER_SECTIONS } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { MemberBuilder, type MemberKind } from '../members/member-builder';
import { MM_PER_FOOT, TOLERANCE_MM } from '../units/units';

/** `planes` are the top of the sheathing. */
type Roof = { members: FramingMember[]; planes: Point3[][] };

/** The line of the roof surface over a rafter. */
type RafterLine = { start: Point3; end: Point3 };

/** 6 in of rise for 12 in of run. */
export const ROOF_PITCH = 0.5;
const POST_LENGTH_MM = 8 * MM_PER_FOOT;
/** Half the diagonal of a 6x6, which keeps the post on the deck at any rotation. */
const POST_INSET_MM = LUMBER_SECTIONS['6x6'].widthMm * Math.SQRT1_2;
/** Measured from the post centers: 16 in. */
const OVERHANG_MM = 406.4;
const MAX_RAFTER_SPACING_MM = 2 * MM_PER_FOOT;
const SHEATHING_THICKNESS_MM = 12.7;
const RAFTER_DEPTH_MM = LUMBER_SECTIONS['2x6'].widthMm;

/**
 * Returns the convex polygon of post centers: one in each outer corner that has room for a post.
 */
function layoutPosts(vertices: Point[]): Point[] {
  const edges = getEdges(vertices);
  const centers = offsetVertices(vertices, -POST_INSET_MM).filter(
    (center) =>
      isPointInPolygon(center, vertices) &&
      edges.every((edge) => getDistanceToSegment(center, edge) > POST_INSET_MM - TOLERANCE_MM),
  );
  return removeShortEdges(getConvexHull(centers), 2 * POST_INSET_MM);
}

/** Returns the outer edge of the roof, which stops at each house wall that is behind all posts. */
function layoutEaves({ vertices, houseEdgeIndexes }: DeckDesign, posts: Point[]): Point[] {
  const edges = getEdges(vertices);
  return houseEdgeIndexes.reduce(
    (eaves, edgeIndex) => {
      const { start, outwardNormal } = edges[edgeIndex];
      const wallMm = getDotProduct(start, outwardNormal);
      const isBehindPosts = getExtent(posts, outwardNormal).max < wallMm;
      return isBehindPosts ? clipPolygonToHalfPlane(eaves, outwardNormal, wallMm) : eaves;
    },
    offsetVertices(posts, OVERHANG_MM),
  );
}

/** Returns the hips and ridges: the edges that two planes share. */
function findHipLines(planes: Point3[][]): RafterLine[] {
  const lines = planes.flatMap((plane) =>
    plane.map((start, index) => ({ start, end: getCyclicItem(plane, index + 1) })),
  );
  const midpoints = lines.map(({ start, end }) => interpolatePoints(start, end, 0.5));
  return lines.filter((_, index) =>
    midpoints
      .slice(0, index)
      .some((other) => getDistance(other, midpoints[index]) < 2 * TOLERANCE_MM),
  );
}

/** Returns the rafters of `plane` that are square to its `header`. */
function layoutJackLines(header: Edge, plane: Point3[], heightMm: number): RafterLine[] {
  const upslope: Edge = {
    ...header,
    direction: reverseVector(header.outwardNormal),
    outwardNormal: header.direction,
  };
  return divideRange(0, header.lengthMm, MAX_RAFTER_SPACING_MM)
    .slice(1, -1)
    .flatMap((alongMm) => {
      const getSurfacePoint = (insetMm: number): Point3 =>
        createPoint3(getEdgePoint(header, alongMm, -insetMm), heightMm + insetMm * ROOF_PITCH);
      return clipEdgeLine(upslope, alongMm, plane).map(({ min, max }) => ({
        start: getSurfacePoint(min),
        end: getSurfacePoint(max),
      }));
    });
}

function addRafter(builder: MemberBuilder, kind: MemberKind, { start, end }: RafterLine): void {
  const runMm = getDistance(start, end);
  if (runMm < FRAMING_THICKNESS_MM) return;
  const slope = (end.z - start.z) / runMm;
  const undersideMm = SHEATHING_THICKNESS_MM + RAFTER_DEPTH_MM * Math.hypot(1, slope);
  const profile = [
    { x: 0, y: start.z - SHEATHING_THICKNESS_MM },
    { x: runMm, y: end.z - SHEATHING_THICKNESS_MM },
    { x: runMm, y: end.z - undersideMm },
    { x: 0, y: start.z - undersideMm },
  ];
  builder.addProfile(kind, { origin: start, direction: getDirection(start, end) }, profile, slope);
}

/** Returns the hip roof of a gazebo. Other shapes, and outlines too narrow for posts, have none. */
export function generateRoof(design: DeckDesign): Roof {
  const posts = design.shape === 'gazebo' ? layoutPosts(design.vertices) : [];
  if (posts.length < 3) return { members: [], planes: [] };

  const builder = new MemberBuilder('roof');
  const lumber = { category: 'roof', material: design.properties.species } as const;
  const baseMm = getJoistTopMm(design.properties);
  const postHeights = { min: baseMm, max: baseMm + POST_LENGTH_MM };
  const headerHeights = {
    min: postHeights.max,
    max: postHeights.max + LUMBER_SECTIONS['2x8'].widthMm,
  };
  const headerFaces = [-1, 1].map((sign) => offsetVertices(posts, sign * FRAMING_THICKNESS_MM));

  const headers = getEdges(posts);
  for (const { index, start, end, direction } of headers) {
    const nextIndex = (index + 1) % headers.length;
    const postDirection = getCornerPostDirection(direction, headers[nextIndex].direction);
    builder.addVerticalBox(
      { ...lumber, type: 'roof_post', size: '6x6' },
      end,
      postHeights,
      postDirection,
    );
    for (const face of headerFaces) {
      const ply = [start, end, face[nextIndex], face[index]];
      builder.addFootprint(
        { ...lumber, type: 'roof_header', size: '2x8' },
        ply,
        direction,
        headerHeights,
      );
    }
  }

  // The seat cut of each rafter bears on the outer ply of its header.
  const surfaceMm =
    headerHeights.max + RAFTER_DEPTH_MM * Math.hypot(1, ROOF_PITCH) + SHEATHING_THICKNESS_MM;
  const planes = createHipRoofPlanes(posts, surfaceMm, ROOF_PITCH, layoutEaves(design, posts));
  const jackLines = headers.flatMap((header) =>
    layoutJackLines(header, planes[header.index], surfaceMm),
  );
  for (const line of [...findHipLines(planes), ...jackLines]) {
    addRafter(builder, { ...lumber, type: 'rafter', size: '2x6' }, line);
  }
  return { members: builder.members, planes };
}

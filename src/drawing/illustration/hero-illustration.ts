import {
  createIllustration,
  projectHorizontalPath,
  projectPoint,
  projectVerticalFace,
  projectVerticalLine,
  shadeColor,
  type Illustration,
  type IllustrationLayer,
} from './isometric';
import { createPlatformLayers } from './platform-layers';
import { SPECIES_COLORS } from '../../engine/design/material-colors';
import { createCirclePoints } from '../../engine/geometry/circle-points';
import {
  createPoint3,
  getDistance,
  interpolatePoints,
  type Point,
  type Point3,
} from '../../engine/geometry/point';

type HeroColors = { lawn: string; foliage: string };

const WOOD_COLOR = SPECIES_COLORS.southern_pine;
const BOARD_WIDTH_MM = 200;
const DECK_TOP_MM = 950;
const GUARD_HEIGHT_MM = 820;
const BALUSTER_SPACING_MM = 210;
const GUARD_POST_SPACING_MM = 2100;
const STAIR = { leftX: 4450, rightX: 5750, topY: 2700, riserCount: 5, runMm: 330 };
/** The stair guards end on the last tread, behind its nosing. */
const STAIR_GUARD_RUN_MM = 3.7 * STAIR.runMm;
const LAWN = { center: { x: 3100, y: 1900 }, radiusMm: 5000 };
const CIRCLE_POINT_COUNT = 64;

const OUTLINE: Point[] = [
  { x: 0, y: 0 },
  { x: 6200, y: 0 },
  { x: 6200, y: STAIR.topY },
  { x: 3700, y: STAIR.topY },
  { x: 3700, y: 4300 },
  { x: 0, y: 4300 },
];

/** Foliage spheres behind the deck. */
const SHRUBS = [
  { x: 900, y: -1000, z: 1500, radiusMm: 900 },
  { x: 2100, y: -900, z: 1100, radiusMm: 680 },
  { x: 6500, y: -900, z: 400, radiusMm: 560 },
  { x: 7000, y: -300, z: 260, radiusMm: 380 },
  { x: -700, y: 4100, z: 340, radiusMm: 480 },
];

/** Returns evenly spaced vertical lines from `start` to `end`, both included. */
function createVerticalLines(start: Point3, end: Point3, maxSpacingMm: number): Point[][] {
  const intervalCount = Math.ceil(getDistance(start, end) / maxSpacingMm);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const fraction = index / intervalCount;
    const bottomZ = start.z + (end.z - start.z) * fraction;
    return projectVerticalLine(
      interpolatePoints(start, end, fraction),
      bottomZ,
      bottomZ + GUARD_HEIGHT_MM,
    );
  });
}

function createGuardLayers(baseline: Point3[]): IllustrationLayer[] {
  const createLines = (maxSpacingMm: number): Point[][] =>
    baseline
      .slice(1)
      .flatMap((end, index) => createVerticalLines(baseline[index], end, maxSpacingMm));
  const balusters = createLines(BALUSTER_SPACING_MM);
  const posts = createLines(GUARD_POST_SPACING_MM);
  const topRail = baseline.map((point) => projectPoint({ ...point, z: point.z + GUARD_HEIGHT_MM }));
  return [
    { color: shadeColor(WOOD_COLOR, 0.62), strokeWidth: 22, paths: balusters },
    { color: shadeColor(WOOD_COLOR, 0.44), strokeWidth: 95, paths: posts },
    { color: shadeColor(WOOD_COLOR, 0.28), strokeWidth: 85, paths: [topRail] },
  ];
}

function createStairLayers(): IllustrationLayer[] {
  const { leftX, rightX, topY, riserCount, runMm } = STAIR;
  return Array.from({ length: riserCount - 1 }, (_, index) => {
    const treadZ = DECK_TOP_MM * (1 - (index + 1) / riserCount);
    const backY = topY + index * runMm;
    const tread = [
      { x: leftX, y: backY },
      { x: rightX, y: backY },
      { x: rightX, y: backY + runMm },
      { x: leftX, y: backY + runMm },
    ];
    return [
      {
        color: shadeColor(WOOD_COLOR, 0.44),
        paths: [projectVerticalFace(tread[1], tread[2], 0, treadZ)],
      },
      {
        color: shadeColor(WOOD_COLOR, 0.3),
        paths: [projectVerticalFace(tread[2], tread[3], 0, treadZ)],
      },
      { color: WOOD_COLOR, paths: [projectHorizontalPath(tread, treadZ)] },
    ];
  }).flat();
}

/** Draws a decorative L-shaped deck with guards and stairs on a lawn. */
export function createHeroIllustration(colors: HeroColors): Illustration {
  const corners = OUTLINE.map((vertex) => createPoint3(vertex, DECK_TOP_MM));
  const createStairSide = (x: number): Point3[] => [
    { x, y: STAIR.topY, z: DECK_TOP_MM },
    {
      x,
      y: STAIR.topY + STAIR_GUARD_RUN_MM,
      z: DECK_TOP_MM / STAIR.riserCount,
    },
  ];
  return createIllustration([
    {
      color: colors.lawn,
      paths: [
        projectHorizontalPath(
          createCirclePoints(LAWN.center, LAWN.radiusMm, CIRCLE_POINT_COUNT),
          0,
        ),
      ],
    },
    ...SHRUBS.map((shrub, index) => ({
      color: shadeColor(colors.foliage, index % 2 === 0 ? 0.12 : 0),
      paths: [createCirclePoints(projectPoint(shrub), shrub.radiusMm, CIRCLE_POINT_COUNT)],
    })),
    ...createPlatformLayers({
      vertices: OUTLINE,
      topZ: DECK_TOP_MM,
      moduleMm: BOARD_WIDTH_MM,
      deckingColor: WOOD_COLOR,
      frameColor: WOOD_COLOR,
    }),
    ...createGuardLayers([corners[5], corners[0], corners[1]]),
    ...createGuardLayers([corners[5], corners[4], corners[3]]),
    ...createStairLayers(),
    ...createGuardLayers([corners[3], ...createStairSide(STAIR.leftX)]),
    ...createGuardLayers([corners[1], corners[2], ...createStairSide(STAIR.rightX)]),
  ]);
}

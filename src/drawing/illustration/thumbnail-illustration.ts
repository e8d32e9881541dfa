import {
  createIllustration,
  getViewDepth,
  projectHorizontalPath,
  projectPoint,
  projectVerticalLine,
  shadeColor,
  type Illustration,
  type IllustrationLayer,
} from './isometric';
import { createPlatformLayers, POST_WIDTH_MODULES, type Platform } from './platform-layers';
import type { DeckDesign } from '../../engine/design/deck-design';
import { getDeckingColor, SPECIES_COLORS } from '../../engine/design/material-colors';
import { getBounds, getBoundsCenter } from '../../engine/geometry/bounds';
import { createPoint3, interpolatePoints } from '../../engine/geometry/point';
import { getEdges } from '../../engine/geometry/polygon';

/** The width plus the depth of any deck is drawn as this many boards. */
const MODULE_COUNT = 48;
const MIN_HEIGHT_MODULES = 2;
const MAX_HEIGHT_MODULES = 7;
const HEIGHT_PER_MODULE_MM = 500;
/** The scales are fractions of the distance from the center to a vertex. */
const GAZEBO = { postHeightModules: 13, roofHeightModules: 9, postScale: 0.93, eaveScale: 1.12 };

function createGazeboLayers({
  vertices,
  topZ,
  moduleMm,
  frameColor,
}: Platform): IllustrationLayer[] {
  const center = getBoundsCenter(getBounds(vertices));
  const eaveZ = topZ + GAZEBO.postHeightModules * moduleMm;
  const apex = projectPoint(createPoint3(center, eaveZ + GAZEBO.roofHeightModules * moduleMm));
  const posts = vertices.map((vertex) =>
    projectVerticalLine(interpolatePoints(center, vertex, GAZEBO.postScale), topZ, eaveZ),
  );
  const roofLayers = getEdges(
    vertices.map((vertex) => interpolatePoints(center, vertex, GAZEBO.eaveScale)),
  )
    .sort((a, b) => getViewDepth(a.outwardNormal) - getViewDepth(b.outwardNormal))
    .map((edge) => ({
      color: shadeColor(frameColor, 0.52 + 0.12 * edge.outwardNormal.x),
      paths: [[...projectHorizontalPath([edge.start, edge.end], eaveZ), apex]],
    }));
  return [
    {
      color: shadeColor(frameColor, 0.36),
      strokeWidth: POST_WIDTH_MODULES * moduleMm,
      paths: posts,
    },
    ...roofLayers,
  ];
}

/** Draws the outline of `design` as an isometric platform, without running the framing engine. */
export function createThumbnailIllustration({
  shape,
  vertices,
  properties,
}: DeckDesign): Illustration {
  const { minX, minY, maxX, maxY } = getBounds(vertices);
  const moduleMm = (maxX - minX + maxY - minY) / MODULE_COUNT;
  const platform: Platform = {
    vertices,
    moduleMm,
    topZ:
      moduleMm *
      Math.min(MAX_HEIGHT_MODULES, MIN_HEIGHT_MODULES + properties.heightMm / HEIGHT_PER_MODULE_MM),
    deckingColor: getDeckingColor(properties),
    frameColor: SPECIES_COLORS[properties.species],
  };
  return createIllustration([
    ...createPlatformLayers(platform),
    ...(shape === 'gazebo' ? createGazeboLayers(platform) : []),
  ]);
}

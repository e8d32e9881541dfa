/** Each bitmap holds several boards as horizontal strips. It multiplies the material's color. */

import { createNoise } from './noise';
import { createBitmap, setPixel, type Bitmap } from '../bitmap';
import { sampleRange } from '../seeded-random';

export const BOARD_STRIP_COUNT = 8;
export const BOARD_STRIP_LENGTH_MM = 2600;

const WOOD_WIDTH_PX = 256;
const COMPOSITE_WIDTH_PX = 64;
const STRIP_HEIGHT_PX = 64;
const HEIGHT_PX = BOARD_STRIP_COUNT * STRIP_HEIGHT_PX;

/** Brightness of the outermost rows of a strip: the eased edge, which also outlines each board. */
const EDGE_BRIGHTNESS = [0.3, 0.62, 0.92];

/** Noise shifts the growth rings by up to `coarseShift` plus `fineShift` ring widths. */
const RINGS = { minCount: 3, countPerStrip: 0.7, coarseShift: 4.2, fineShift: 0.35 };
const WOOD_DARKNESS = { latewood: 0.24, fiber: 0.1, streak: 0.1, knot: 0.62 };
/** Dark wood loses green and blue faster than red. */
const WOOD_ABSORPTION = { green: 1.18, blue: 1.15 };
/** Radii are in pixels. The rings bend around a knot up to `falloffRadii` radii from its center. */
const KNOT = {
  radiusX: 1.8,
  radiusY: 6,
  falloffRadii: 6,
  ringShift: 1.5,
  rowFraction: { min: 0.2, max: 0.8 },
};
const COMPOSITE_DARKNESS = { streak: 0.2, fiber: 0.13 };

function getEdgeBrightness(y: number): number {
  const row = y % STRIP_HEIGHT_PX;
  return EDGE_BRIGHTNESS[Math.min(row, STRIP_HEIGHT_PX - 1 - row)] ?? 1;
}

/** Returns a value for each pixel that is 1 at the knot of its strip and falls off to 0. */
function createKnotField(): Float32Array {
  const field = new Float32Array(WOOD_WIDTH_PX * HEIGHT_PX);
  const maxDeltaX = Math.ceil(KNOT.radiusX * KNOT.falloffRadii);
  for (let stripIndex = 0; stripIndex < BOARD_STRIP_COUNT; stripIndex++) {
    const centerRow = sampleRange(KNOT.rowFraction, stripIndex) * STRIP_HEIGHT_PX;
    for (let row = 0; row < STRIP_HEIGHT_PX; row++) {
      const centerIndex = (stripIndex * STRIP_HEIGHT_PX + row) * WOOD_WIDTH_PX + WOOD_WIDTH_PX / 2;
      for (let deltaX = -maxDeltaX; deltaX <= maxDeltaX; deltaX++) {
        const squaredDistance =
          (deltaX / KNOT.radiusX) ** 2 + ((row - centerRow) / KNOT.radiusY) ** 2;
        field[centerIndex + deltaX] = 1 / (1 + squaredDistance / 2);
      }
    }
  }
  return field;
}

export function createWoodBitmap(): Bitmap {
  const bitmap = createBitmap(WOOD_WIDTH_PX, HEIGHT_PX);
  const coarseNoise = createNoise(bitmap, { columnCount: 3, rowCount: 13, seed: 1 });
  const streaks = createNoise(bitmap, { columnCount: 9, rowCount: 40, seed: 2 });
  const fibers = createNoise(bitmap, { columnCount: 14, rowCount: 300, seed: 3 });
  const knots = createKnotField();
  for (let y = 0; y < HEIGHT_PX; y++) {
    const edgeBrightness = getEdgeBrightness(y);
    const ringCount = RINGS.minCount + Math.floor(y / STRIP_HEIGHT_PX) * RINGS.countPerStrip;
    const rowPhase = (y / STRIP_HEIGHT_PX) * ringCount;
    for (let index = y * WOOD_WIDTH_PX; index < (y + 1) * WOOD_WIDTH_PX; index++) {
      const knot = knots[index];
      const phase =
        (rowPhase +
          coarseNoise[index] * RINGS.coarseShift +
          streaks[index] * RINGS.fineShift +
          knot * KNOT.ringShift) %
        1;
      // A growth ring darkens slowly and ends abruptly.
      const cubedPhase = phase * phase * phase;
      const darkness =
        4 * cubedPhase * (1 - cubedPhase) * phase * WOOD_DARKNESS.latewood +
        fibers[index] * WOOD_DARKNESS.fiber +
        streaks[index] * WOOD_DARKNESS.streak +
        knot * knot * WOOD_DARKNESS.knot;
      setPixel(
        bitmap,
        index,
        edgeBrightness * (1 - darkness),
        edgeBrightness * (1 - darkness * WOOD_ABSORPTION.green),
        edgeBrightness * (1 - darkness * WOOD_ABSORPTION.blue),
      );
    }
  }
  return bitmap;
}

/** Capped composite has long streaks and fine embossing, without rings or knots. */
export function createCompositeBitmap(): Bitmap {
  const bitmap = createBitmap(COMPOSITE_WIDTH_PX, HEIGHT_PX);
  const streaks = createNoise(bitmap, { columnCount: 3, rowCount: 45, seed: 4 });
  const fibers = createNoise(bitmap, { columnCount: 12, rowCount: 256, seed: 5 });
  streaks.forEach((streak, index) => {
    const darkness = streak * COMPOSITE_DARKNESS.streak + fibers[index] * COMPOSITE_DARKNESS.fiber;
    const brightness = getEdgeBrightness(Math.floor(index / bitmap.width)) * (1 - darkness);
    setPixel(bitmap, index, brightness, brightness, brightness);
  });
  return bitmap;
}

/** Each bitmap holds several boards as horizontal strips. It multiplies the material's color. */

import { createNoise } from './noise';
import { createBitmap, setPixel, type Bitmap } from '../bitmap';
import { sampleRange } from '../sample-range';

export const BOARD_STRIP_COUNT = 8;
export const BOARD_STRIP_LENGTH_MM = 2600;

const WIDTH = 256;
const STRIP_HEIGHT = 64;
const HEIGHT = BOARD_STRIP_COUNT * STRIP_HEIGHT;

/** Brightness of the outermost rows of a strip: the eased edge, which also outlines each board. */
const EDGE_BRIGHTNESS = [0.3, 0.62, 0.92];

const RINGS = { minCount: 3, countPerStrip: 0.7, drift: 4.2, wobble: 0.35 };
const WOOD_DARKNESS = { latewood: 0.24, fiber: 0.1, streak: 0.1, knot: 0.62 };
/** Dark wood loses green and blue faster than red. */
const WOOD_ABSORPTION = { green: 1.18, blue: 1.15 };
/** Radii are in pixels. The rings bend around a knot up to `reach` radii from its center. */
const KNOT = {
  radiusX: 1.8,
  radiusY: 6,
  reach: 6,
  ringShift: 1.5,
  rowFraction: { min: 0.2, max: 0.8 },
};
const COMPOSITE_DARKNESS = { streak: 0.2, fiber: 0.13 };

function getEdgeBrightness(y: number): number {
  const row = y % STRIP_HEIGHT;
  return EDGE_BRIGHTNESS[Math.min(row, STRIP_HEIGHT - 1 - row)] ?? 1;
}

/** Returns a value for each pixel that is 1 at the knot of its strip and falls off to 0. */
function createKnotField(): Float32Array {
  const field = new Float32Array(WIDTH * HEIGHT);
  const reachX = Math.ceil(KNOT.radiusX * KNOT.reach);
  for (let stripIndex = 0; stripIndex < BOARD_STRIP_COUNT; stripIndex++) {
    const centerRow = sampleRange(KNOT.rowFraction, stripIndex) * STRIP_HEIGHT;
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const centerIndex = (stripIndex * STRIP_HEIGHT + row) * WIDTH + WIDTH / 2;
      for (let deltaX = -reachX; deltaX <= reachX; deltaX++) {
        const squaredDistance =
          (deltaX / KNOT.radiusX) ** 2 + ((row - centerRow) / KNOT.radiusY) ** 2;
        field[centerIndex + deltaX] = 1 / (1 + squaredDistance / 2);
      }
    }
  }
  return field;
}

export function createWoodBitmap(): Bitmap {
  const bitmap = createBitmap(WIDTH, HEIGHT);
  const drift = createNoise(bitmap, { columnCount: 3, rowCount: 13, seed: 1 });
  const streaks = createNoise(bitmap, { columnCount: 9, rowCount: 40, seed: 2 });
  const fibers = createNoise(bitmap, { columnCount: 14, rowCount: 300, seed: 3 });
  const knots = createKnotField();
  for (let y = 0; y < HEIGHT; y++) {
    const edge = getEdgeBrightness(y);
    const ringCount = RINGS.minCount + Math.floor(y / STRIP_HEIGHT) * RINGS.countPerStrip;
    const rowPhase = (y / STRIP_HEIGHT) * ringCount;
    for (let index = y * WIDTH; index < (y + 1) * WIDTH; index++) {
      const knot = knots[index];
      const phase =
        (rowPhase +
          drift[index] * RINGS.drift +
          streaks[index] * RINGS.wobble +
          knot * KNOT.ringShift) %
        1;
      // A growth ring darkens slowly and ends abruptly.
      const rise = phase * phase * phase;
      const darkness =
        4 * rise * (1 - rise) * phase * WOOD_DARKNESS.latewood +
        fibers[index] * WOOD_DARKNESS.fiber +
        streaks[index] * WOOD_DARKNESS.streak +
        knot * knot * WOOD_DARKNESS.knot;
      setPixel(
        bitmap,
        index,
        edge * (1 - darkness),
        edge * (1 - darkness * WOOD_ABSORPTION.green),
        edge * (1 - darkness * WOOD_ABSORPTION.blue),
      );
    }
  }
  return bitmap;
}

/** Capped composite has long streaks and fine embossing, without rings or knots. */
export function createCompositeBitmap(): Bitmap {
  const bitmap = createBitmap(WIDTH / 4, HEIGHT);
  const streaks = createNoise(bitmap, { columnCount: 3, rowCount: 45, seed: 4 });
  const fibers = createNoise(bitmap, { columnCount: 12, rowCount: 256, seed: 5 });
  streaks.forEach((streak, index) => {
    const darkness = streak * COMPOSITE_DARKNESS.streak + fibers[index] * COMPOSITE_DARKNESS.fiber;
    const brightness = getEdgeBrightness(Math.floor(index / bitmap.width)) * (1 - darkness);
    setPixel(bitmap, index, brightness, brightness, brightness);
  });
  return bitmap;
}

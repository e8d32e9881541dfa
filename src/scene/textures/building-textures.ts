import { Color, MathUtils } from 'three';

import { createNoise } from './noise';
import { createBitmap, setPixel, type Bitmap } from '../bitmap';

/** The course above shades the top `shadowFraction` of a course. */
const SIDING = { height: 64, shadowFraction: 0.14, shadowDarkness: 0.58, slopeDarkness: 0.1 };
const SHINGLES = {
  size: 128,
  courseHeight: 8,
  tabWidth: 16,
  tabDarkness: 0.34,
  granuleDarkness: 0.16,
  jointBrightness: 0.55,
};
const CONCRETE = { size: 64, patchDarkness: 0.08, granuleDarkness: 0.16 };
const GLASS = { size: 64, treeColor: new Color('#1f2f33'), skyColor: new Color('#8fb0c9') };

/** Fractions of the pane's height. */
const TREE_LINE = { base: 0.2, crown: 0.3, leaf: 0.15, blur: 0.2 };
const SKY_WEIGHTS = { aboveTrees: 0.4, gradient: 0.35 };

/** One course of lap siding. */
export function createSidingBitmap(): Bitmap {
  const bitmap = createBitmap(1, SIDING.height);
  for (let y = 0; y < SIDING.height; y++) {
    const fraction = y / (SIDING.height - 1);
    const shadow = MathUtils.smoothstep(
      fraction,
      1 - SIDING.shadowFraction,
      1 - SIDING.shadowFraction / 2,
    );
    const brightness = 1 - fraction * SIDING.slopeDarkness - shadow * SIDING.shadowDarkness;
    setPixel(bitmap, y, brightness, brightness, brightness);
  }
  return bitmap;
}

/** Courses of asphalt shingles with staggered tabs. */
export function createShingleBitmap(): Bitmap {
  const { size, courseHeight, tabWidth } = SHINGLES;
  const bitmap = createBitmap(size, size);
  const granules = createNoise(bitmap, { columnCount: size / 2, rowCount: size / 2, seed: 6 });
  for (let y = 0; y < size; y++) {
    const courseIndex = Math.floor(y / courseHeight);
    const rowBrightness = (y + 1) % courseHeight === 0 ? SHINGLES.jointBrightness : 1;
    for (let tabX = 0; tabX < size; tabX += tabWidth) {
      const tabBrightness =
        1 - MathUtils.seededRandom(courseIndex * size + tabX) * SHINGLES.tabDarkness;
      for (let x = tabX; x < tabX + tabWidth; x++) {
        const index = y * size + ((x + (courseIndex * tabWidth) / 2) % size);
        const brightness =
          rowBrightness * (tabBrightness - granules[index] * SHINGLES.granuleDarkness);
        setPixel(bitmap, index, brightness, brightness, brightness);
      }
    }
  }
  return bitmap;
}

export function createConcreteBitmap(): Bitmap {
  const bitmap = createBitmap(CONCRETE.size, CONCRETE.size);
  createNoise(bitmap, { columnCount: 5, rowCount: 5, seed: 7 }).forEach((patch, index) => {
    const brightness =
      1 - patch * CONCRETE.patchDarkness - MathUtils.seededRandom() * CONCRETE.granuleDarkness;
    setPixel(bitmap, index, brightness, brightness, brightness);
  });
  return bitmap;
}

/** The reflection of trees and sky in a pane. */
export function createGlassBitmap(): Bitmap {
  const bitmap = createBitmap(GLASS.size, GLASS.size);
  const leaves = createNoise(bitmap, { columnCount: 22, rowCount: 12, seed: 8 });
  const color = new Color();
  createNoise(bitmap, { columnCount: 5, rowCount: 2, seed: 9 }).forEach((crown, index) => {
    const heightFraction = Math.floor(index / GLASS.size) / GLASS.size;
    const treeLine = TREE_LINE.base + TREE_LINE.crown * crown + TREE_LINE.leaf * leaves[index];
    const skyWeight =
      SKY_WEIGHTS.aboveTrees *
        MathUtils.smoothstep(heightFraction, treeLine, treeLine + TREE_LINE.blur) +
      SKY_WEIGHTS.gradient * heightFraction ** 2;
    color.lerpColors(GLASS.treeColor, GLASS.skyColor, skyWeight);
    setPixel(bitmap, index, color.r, color.g, color.b);
  });
  return bitmap;
}

import { Color, MathUtils } from 'three';

import { createNoise } from './noise';
import { ALPHA_OFFSET, CHANNEL_COUNT, createBitmap, setPixel, type Bitmap } from '../bitmap';
import { sampleRange } from '../seeded-random';

/** The sizes and lengths in this file are in pixels. */
const GRASS = {
  size: 256,
  bladeCount: 9000,
  bladeLength: 7,
  groundBrightness: 0.37,
  tuftBrightness: 0.18,
  bladeBrightness: { min: 0.41, max: 0.83 },
  bladeRedness: { min: 0.85, max: 1.2 },
};
const LEAVES = {
  size: 128,
  count: 75,
  length: 17,
  halfWidth: 4.5,
  margin: 2,
  backgroundValue: 150,
  brightness: { min: 0.45, max: 1 },
  shadedHalfBrightness: 0.82,
  twistRad: { min: -1, max: 1 },
};
/** A step below 1 / sqrt(2) leaves no pixel of a rotated leaf uncovered. */
const RASTER_STEP = 0.7;
const SKY = {
  width: 512,
  height: 96,
  horizonColor: new Color('#dcebf5'),
  zenithColor: new Color('#4f93dc'),
  hazeExponent: 7,
  fineNoiseWeight: 0.28,
  cloudDensity: { min: 0.52, max: 0.85 },
};

/** Short strokes over value noise. The material's color makes it a lawn or bark mulch. */
export function createGrassBitmap(): Bitmap {
  const { size, bladeCount, bladeLength } = GRASS;
  const bitmap = createBitmap(size, size);
  const tufts = createNoise(bitmap, { columnCount: 18, rowCount: 18, seed: 10 });
  for (let index = 0; index < tufts.length; index++) {
    const brightness = GRASS.groundBrightness + GRASS.tuftBrightness * tufts[index];
    setPixel(bitmap, index, brightness, brightness, brightness);
  }
  for (let bladeIndex = 0; bladeIndex < bladeCount; bladeIndex++) {
    const rootIndex = Math.floor(MathUtils.seededRandom() * tufts.length);
    const angleRad = MathUtils.seededRandom() * Math.PI;
    const stepX = Math.cos(angleRad);
    const stepY = Math.sin(angleRad);
    const brightness = sampleRange(GRASS.bladeBrightness) + GRASS.tuftBrightness * tufts[rootIndex];
    const redness = sampleRange(GRASS.bladeRedness);
    for (let step = 0; step < bladeLength; step++) {
      const index =
        rootIndex + tufts.length + Math.round(step * stepY) * size + Math.round(step * stepX);
      setPixel(bitmap, index % tufts.length, brightness * redness, brightness, brightness);
    }
  }
  return bitmap;
}

/** A round cluster of leaves on a transparent background. */
export function createLeafBitmap(): Bitmap {
  const { size, count, length, halfWidth } = LEAVES;
  const bitmap = createBitmap(size, size);
  // Filtering blends the color of transparent pixels into the leaves, so it must not be black.
  bitmap.pixels.fill(LEAVES.backgroundValue);
  for (let offset = ALPHA_OFFSET; offset < bitmap.pixels.length; offset += CHANNEL_COUNT) {
    bitmap.pixels[offset] = 0;
  }

  for (let leafIndex = 0; leafIndex < count; leafIndex++) {
    const bearingRad = MathUtils.seededRandom(leafIndex) * 2 * Math.PI;
    const distance = Math.sqrt(MathUtils.seededRandom()) * (size / 2 - length - LEAVES.margin);
    const stemX = size / 2 + Math.cos(bearingRad) * distance;
    const stemY = size / 2 + Math.sin(bearingRad) * distance;
    const angleRad = bearingRad + sampleRange(LEAVES.twistRad);
    const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
    const leafBrightness = sampleRange(LEAVES.brightness);
    for (let along = 0; along < length; along += RASTER_STEP) {
      const maxAcross = halfWidth * Math.sin((Math.PI * along) / length);
      for (let across = -maxAcross; across < maxAcross; across += RASTER_STEP) {
        const x = Math.round(stemX + along * cosine - across * sine);
        const y = Math.round(stemY + along * sine + across * cosine);
        const brightness =
          across < 0 ? leafBrightness : LEAVES.shadedHalfBrightness * leafBrightness;
        setPixel(bitmap, y * size + x, brightness, brightness, brightness);
      }
    }
  }
  return bitmap;
}

/** A panorama from the horizon to the zenith, with thin clouds. */
export function createSkyBitmap(): Bitmap {
  const { width, height } = SKY;
  const bitmap = createBitmap(width, height);
  const coarseNoise = createNoise(bitmap, { columnCount: 18, rowCount: 17, seed: 11 });
  const fineNoise = createNoise(bitmap, { columnCount: 70, rowCount: 48, seed: 12 });
  for (let y = 0; y < height; y++) {
    const elevationFraction = y / (height - 1);
    const { r, g, b } = SKY.zenithColor
      .clone()
      .lerp(SKY.horizonColor, (1 - elevationFraction) ** SKY.hazeExponent);
    for (let index = y * width; index < (y + 1) * width; index++) {
      const density = MathUtils.lerp(coarseNoise[index], fineNoise[index], SKY.fineNoiseWeight);
      const cloud =
        MathUtils.smoothstep(density, SKY.cloudDensity.min, SKY.cloudDensity.max) *
        (1 - elevationFraction) ** 2;
      setPixel(bitmap, index, r + (1 - r) * cloud, g + (1 - g) * cloud, b + (1 - b) * cloud);
    }
  }
  return bitmap;
}

import { MathUtils } from 'three';

import type { Bitmap } from '../bitmap';
import { setRandomSeed } from '../seeded-random';

/** The number of noise cells along each axis of a bitmap. */
type NoiseGrid = { columnCount: number; rowCount: number; seed: number };

/** Returns one random value for each of `columnCount` cells, interpolated to `width` values. */
function createNoiseRow(width: number, columnCount: number): Float32Array {
  const values = Array.from({ length: columnCount }, () => MathUtils.seededRandom());
  const row = new Float32Array(width);
  for (let x = 0; x < width; x++) {
    const position = (x * columnCount) / width;
    const column = Math.floor(position);
    const weight = MathUtils.smoothstep(position, column, column + 1);
    row[x] = values[column] + (values[(column + 1) % columnCount] - values[column]) * weight;
  }
  return row;
}

/** Returns tileable value noise from 0 to 1 for each pixel. It seeds the random sequence. */
export function createNoise(
  { width, height }: Bitmap,
  { columnCount, rowCount, seed }: NoiseGrid,
): Float32Array {
  setRandomSeed(seed);
  const rows = Array.from({ length: rowCount }, () => createNoiseRow(width, columnCount));
  const noise = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const position = (y * rowCount) / height;
    const rowIndex = Math.floor(position);
    const weight = MathUtils.smoothstep(position, rowIndex, rowIndex + 1);
    const lower = rows[rowIndex];
    const upper = rows[(rowIndex + 1) % rowCount];
    for (let x = 0; x < width; x++) {
      noise[y * width + x] = lower[x] + (upper[x] - lower[x]) * weight;
    }
  }
  return noise;
}

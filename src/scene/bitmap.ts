export const CHANNEL_COUNT = 4;
export const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;

/** RGBA pixels, bottom row first. */
export type Bitmap = { width: number; height: number; pixels: Uint8ClampedArray };

/** Returns a transparent black bitmap. */
export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, pixels: new Uint8ClampedArray(width * height * CHANNEL_COUNT) };
}

/** Writes an opaque pixel. Each channel is clamped to the range 0 to 1. */
export function setPixel(
  { pixels }: Bitmap,
  pixelIndex: number,
  red: number,
  green: number,
  blue: number,
): void {
  const offset = pixelIndex * CHANNEL_COUNT;
  pixels[offset] = red * MAX_CHANNEL_VALUE;
  pixels[offset + 1] = green * MAX_CHANNEL_VALUE;
  pixels[offset + 2] = blue * MAX_CHANNEL_VALUE;
  pixels[offset + ALPHA_OFFSET] = MAX_CHANNEL_VALUE;
}

/** Returns views of the rows in the order of an image file. */
export function getTopDownRows({ width, height, pixels }: Bitmap): Uint8ClampedArray[] {
  const rowLength = width * CHANNEL_COUNT;
  return Array.from({ length: height }, (_, y) =>
    pixels.subarray(y * rowLength, (y + 1) * rowLength),
  ).reverse();
}

import { Buffer } from 'buffer';

import { encode } from 'jpeg-js';

import { getTopDownRows, type Bitmap } from '../bitmap';

const JPEG_QUALITY = 82;

export function encodeJpegDataUri(bitmap: Bitmap): string {
  // jpeg-js returns its result through the global Buffer, which Hermes does not have.
  globalThis.Buffer ??= Buffer;
  const data = new Uint8Array(bitmap.pixels.length);
  getTopDownRows(bitmap).forEach((row, rowIndex) => data.set(row, rowIndex * row.length));
  const jpeg = encode({ width: bitmap.width, height: bitmap.height, data }, JPEG_QUALITY);
  return `data:image/jpeg;base64,${jpeg.data.toString('base64')}`;
}

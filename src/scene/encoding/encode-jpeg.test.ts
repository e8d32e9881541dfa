import { decode } from 'jpeg-js';

import { encodeJpegDataUri } from './encode-jpeg';
import { createBitmap } from '../bitmap';

test('encodeJpegDataUri writes the last row of the bitmap at the top', () => {
  const bitmap = createBitmap(8, 16);
  bitmap.pixels.fill(255, bitmap.pixels.length / 2);
  const { data } = decode(Buffer.from(encodeJpegDataUri(bitmap).split(',')[1], 'base64'));
  expect(data[0]).toBeGreaterThan(250);
});

test('encodeJpegDataUri works without a global Buffer, as on Hermes', () => {
  Reflect.set(globalThis, 'Buffer', undefined);
  expect(encodeJpegDataUri(createBitmap(8, 8))).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

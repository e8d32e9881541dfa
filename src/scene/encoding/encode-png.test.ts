import { PNG } from 'pngjs';

import { encodePng } from './encode-png';

test('encodePng writes opaque rows from the top, which an independent decoder reads', () => {
  const bottomRow = [1, 2, 3, 0, 4, 5, 6, 0];
  const topRow = [7, 8, 9, 0, 10, 11, 12, 0];
  const png = encodePng({
    width: 2,
    height: 2,
    pixels: Uint8ClampedArray.of(...bottomRow, ...topRow),
  });
  expect([...PNG.sync.read(Buffer.from(png)).data]).toEqual([
    7, 8, 9, 255, 10, 11, 12, 255, 1, 2, 3, 255, 4, 5, 6, 255,
  ]);
});

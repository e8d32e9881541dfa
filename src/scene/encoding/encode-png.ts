/**
 * Writes the PNG container around fflate's zlib stream. fast-png needs a Latin-1 TextDecoder and
 * pngjs needs Node's zlib, and Hermes has neither.
 */
import crc32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

import { CHANNEL_COUNT, getTopDownRows, type Bitmap } from '../bitmap';

const SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
/** Bit depth 8, RGB, and the default compression, filter and interlace methods. */
const PIXEL_FORMAT = Uint8Array.of(8, 2, 0, 0, 0);
const RGB_CHANNEL_COUNT = 3;
/** Without a JIT, compression blocks the app for seconds and saves little of a textured image. */
const COMPRESSION_LEVEL = 0;

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array[] {
  const typeBytes = strToU8(type);
  return [
    encodeUint32(data.length),
    typeBytes,
    data,
    encodeUint32(crc32.buf(data, crc32.buf(typeBytes))),
  ];
}

/** Each scanline is the filter type 0 followed by RGB pixels. */
function encodeScanlines(bitmap: Bitmap): Uint8Array {
  const scanlines = new Uint8Array(bitmap.height * (1 + bitmap.width * RGB_CHANNEL_COUNT));
  let offset = 0;
  for (const row of getTopDownRows(bitmap)) {
    offset++;
    for (let index = 0, length = row.length; index < length; index += CHANNEL_COUNT) {
      scanlines[offset++] = row[index];
      scanlines[offset++] = row[index + 1];
      scanlines[offset++] = row[index + 2];
    }
  }
  return scanlines;
}

/** Returns an opaque PNG file. */
export function encodePng(bitmap: Bitmap): Uint8Array {
  return concatenateBytes([
    SIGNATURE,
    ...encodeChunk(
      'IHDR',
      concatenateBytes([encodeUint32(bitmap.width), encodeUint32(bitmap.height), PIXEL_FORMAT]),
    ),
    ...encodeChunk('IDAT', zlibSync(encodeScanlines(bitmap), { level: COMPRESSION_LEVEL })),
    ...encodeChunk('IEND', new Uint8Array()),
  ]);
}

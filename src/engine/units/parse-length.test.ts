import * as fc from 'fast-check';

import { formatExactLength } from './format';
import { parseLength, readLength } from './parse-length';
import { UNIT_SYSTEMS } from './units';

describe.each(UNIT_SYSTEMS)('parseLength in a project with %s units', (units) => {
  test.each([
    [`12'`, 144],
    [`12'6`, 150],
    [`12' 6 1/2"`, 150.5],
    [`12'-6-1/2"`, 150.5],
    [`12'6½"`, 150.5],
    [`12' 1/2"`, 144.5],
    ['12 ft 6 in', 150],
    ['12FT6IN', 150],
    ['12 ft. 6 in.', 150],
    ['12 feet, 6 inches', 150],
    ['12 feet and 6 inches', 150],
    ['1 foot 1 inch', 13],
    [`12'6''`, 150],
    ['12’6’’', 150],
    ['12‘ – 6“', 150],
    ['12’—6”', 150],
    ['\u00a012\u202fft\t6 in\n', 150],
    ['12.5 ft', 150],
    ['12,5 ft', 150],
    ['150"', 150],
    ['１２ft', 144],
  ])('parses %j as %d in', (text, expectedInches) => {
    expect(parseLength(text, units)).toBeCloseTo(expectedInches * 25.4);
  });

  // The texts are from https://github.com/datadrivenconstruction/OpenConstructionERP/issues/290
  // and https://github.com/blinksh/blink/issues/302. The expected values are model-labelled.
  test.each([
    [`10'6"`, 126],
    [`10'-6"`, 126],
    ['3/4"', 0.75],
    ['11/16"', 0.6875],
    ['¾"', 0.75],
    ['⅜"', 0.375],
    ['10’6”', 126],
    ['10′ 6″', 126],
    [`10'6`, 126],
  ])('parses the reported text %j as %d in', (text, expectedInches) => {
    expect(parseLength(text, units)).toBeCloseTo(expectedInches * 25.4);
  });

  test.each([
    '3.6m',
    '3,6 m',
    '3.600 m',
    '3.6 Meters',
    '3.6 metres',
    '360 cm',
    '3600 mm',
    '3 600 mm',
    '3\u202f600MM',
    '3 m 60 cm',
  ])('parses %j as 3600 mm', (text) => {
    expect(parseLength(text, units)).toBeCloseTo(3600);
  });

  test('inverts formatExactLength within 1 mm', async () => {
    await fc.assert(
      fc.property(fc.double({ min: 0, max: 30480, noNaN: true }), (lengthMm) => {
        const parsedMm = parseLength(formatExactLength(lengthMm, units), units) ?? NaN;
        expect(Math.abs(parsedMm - lengthMm)).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['12', 3657.6],
  ['12.5', 3810],
  ['12 1/2', 3810],
])('parseLength reads the bare number %j as feet in imperial units', (text, expectedMm) => {
  expect(parseLength(text, 'imperial')).toBeCloseTo(expectedMm);
});

test.each([
  ['12', 12000],
  ['3,6', 3600],
  ['.5', 500],
])('parseLength reads the bare number %j as meters in metric units', (text, expectedMm) => {
  expect(parseLength(text, 'metric')).toBeCloseTo(expectedMm);
});

test('parseLength returns null for trailing text', () => {
  expect(parseLength('12 ft wide', 'imperial')).toBeNull();
});

test.each([
  ['  ', 'empty'],
  ['-12', 'negative'],
  ['−3 m', 'negative'],
  ['3,600', 'ambiguous_separator'],
  ['3.600 mm', 'ambiguous_separator'],
  ['61/2"', 'invalid_fraction'],
  ['1/0"', 'invalid_fraction'],
  ['12 6', 'unrecognized'],
  ['12-6', 'unrecognized'],
  ['12x16', 'unrecognized'],
  ['1.2.3', 'unrecognized'],
  [`6" 12'`, 'unrecognized'],
  [`12' 6'`, 'unrecognized'],
  ['3m60', 'unrecognized'],
  ['3 m 6 in', 'unrecognized'],
  ['1e3', 'unrecognized'],
  ['12²', 'unrecognized'],
  ['Infinity', 'unrecognized'],
  ['12 yd', 'unrecognized'],
])('readLength rejects %j as %s', (text, error) => {
  expect(readLength(text, 'imperial')).toEqual({ error });
});

test('readLength rejects oversized text', () => {
  expect(readLength('1'.repeat(1_000_000), 'metric')).toEqual({ error: 'unrecognized' });
});

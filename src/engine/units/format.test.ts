import {
  formatArea,
  formatCount,
  formatExactLength,
  formatInputLength,
  formatLength,
  formatShortLength,
} from './format';

test.each([
  [3619.5, `11'-10 1/2"`],
  [3657.6, `12'-0"`],
  [3657, `12'-0"`],
  [1.5875, `0'-0 1/16"`],
  [-304.8, `-1'-0"`],
])('formatLength formats %d mm as %s', (lengthMm, expected) => {
  expect(formatLength(lengthMm, 'imperial')).toBe(expected);
});

test('formatLength rounds a metric length to centimeters', () => {
  expect(formatLength(3619.5, 'metric')).toBe('3.62 m');
});

test.each([
  [254, '10 in'],
  [6096, '20 ft'],
  [2400, '7 ft 10 1/2 in'],
])('formatInputLength formats %d mm as %s', (lengthMm, expected) => {
  expect(formatInputLength(lengthMm, 'imperial')).toBe(expected);
});

test('formatExactLength keeps nonzero millimeters', () => {
  expect(formatExactLength(3625, 'metric')).toBe('3.625 m');
});

test.each([
  [406, 'imperial', '16 in'],
  [196.85, 'imperial', '7 3/4 in'],
  [12.7, 'imperial', '1/2 in'],
  [406, 'metric', '40.6 cm'],
])('formatShortLength formats %d mm in %s units as %s', (lengthMm, units, expected) => {
  expect(formatShortLength(lengthMm, units)).toBe(expected);
});

test.each([
  [4876.8 * 3657.6, 'imperial', '192 sq ft'],
  [30480 ** 2, 'imperial', '10,000 sq ft'],
  [4800 * 3600, 'metric', '17.3 m²'],
])('formatArea formats %d mm2 in %s units as %s', (areaMm2, units, expected) => {
  expect(formatArea(areaMm2, units)).toBe(expected);
});

test.each([
  [0, '0 joists'],
  [1, '1 joist'],
  [1200, '1,200 joists'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'joist')).toBe(expected);
});

import { fitText, wrapText } from './text-layout';

const STYLE = { fontSize: 10, color: 'black' };

test('wrapText breaks between words', () => {
  expect(wrapText('Concrete landing pad', STYLE, 80)).toEqual(['Concrete landing', 'pad']);
});

test.each(['3 7/8 in', `9'-10 7/8"`, '1/2 × 5 in', '19.7 cm'])(
  'wrapText keeps %s on one line',
  (measurement) => {
    expect(wrapText(`at most ${measurement}`, STYLE, 65)).toEqual(['at most', measurement]);
  },
);

test('wrapText splits an overlong word between code points', () => {
  expect(wrapText('😀😀😀', STYLE, 45)).toEqual(['😀😀', '😀']);
});

test('wrapText replaces control characters with a space', () => {
  expect(wrapText('Main\u0000\nStreet\t', STYLE, 200)).toEqual(['Main Street']);
});

test('fitText reduces the font size before it elides', () => {
  expect(fitText('WWWWW', STYLE, 42, 13)).toMatchObject({
    lines: ['WWWWW'],
    style: { fontSize: 8 },
  });
});

test('fitText elides at the minimum font size', () => {
  expect(fitText('WWWWWWWWWW', STYLE, 42, 13)).toMatchObject({
    lines: ['WWWW…'],
    style: { fontSize: 7 },
  });
});

import {
  checkRule,
  createDeckWithSpan,
  createRectangle,
  removeMembers,
} from '../../../../test/fixtures/structural-fixtures';
import { createTemplateDesign } from '../../design/templates';
import { generateFraming } from '../../framing/generate-framing';

describe('joist_span', () => {
  test.each([
    [127.5, 'pass'],
    [128, 'warn'],
    [142, 'warn'],
    [142.1, 'fail'],
  ])('a southern pine 2x8 at 16 in spanning %d in has status %s', (spanIn, status) => {
    const result = checkRule('joist_span', createDeckWithSpan(spanIn, 0));
    expect(result).toEqual({ status, actualIn: spanIn, allowedIn: 142 });
  });

  test('a span that only the 50 psf snow row allows fails at 50 psf live load', () => {
    const result = checkRule('joist_span', createDeckWithSpan(130, 0, { liveLoadPsf: 50 }));
    expect(result).toEqual({ status: 'fail', actualIn: 130, allowedIn: 124 });
  });

  test.each([
    [610, 109],
    [305, 150],
  ] as const)(
    'an SPF 2x8 with a 14 ft clear span fails at %d mm spacing',
    (joistSpacingMm, allowedIn) => {
      const design = createDeckWithSpan(168, 0, { species: 'spf', joistSpacingMm });
      expect(checkRule('joist_span', design)).toEqual({ status: 'fail', actualIn: 168, allowedIn });
    },
  );
});

describe('joist_cantilever', () => {
  test.each([
    [17, 'pass'],
    [17.1, 'fail'],
  ])('a 2x6 with a 96 in back span overhanging %d in has status %s', (cantileverIn, status) => {
    const design = createDeckWithSpan(96, cantileverIn, { joistSize: '2x6' });
    expect(checkRule('joist_cantilever', design)).toEqual({
      status,
      actualIn: cantileverIn,
      allowedIn: 17,
    });
  });

  test.each([
    [10, 'pass'],
    [10.1, 'fail'],
  ])('a 40 in back span overhanging %d in has status %s', (cantileverIn, status) => {
    const result = checkRule('joist_cantilever', createDeckWithSpan(40, cantileverIn));
    expect(result).toEqual({ status, actualIn: cantileverIn, allowedIn: 10 });
  });

  test('a cantilever fails where the table has a null cell', () => {
    const result = checkRule('joist_cantilever', createDeckWithSpan(150, 6));
    expect(result).toEqual({ status: 'fail', actualIn: 6, allowedIn: 0 });
  });

  test('an inset of half a post is not a cantilever', () => {
    expect(checkRule('joist_cantilever', createDeckWithSpan(150, 0))).toEqual({ status: 'pass' });
  });
});

describe('joist_bearing', () => {
  test.each([
    [2, 'pass', 1.5],
    [1, 'fail', 0.75],
  ] as const)('joists butted over a %d-ply beam have status %s', (beamPlies, status, actualIn) => {
    const design = createRectangle(192, 192, { interiorBeamCount: 1, beamPlies });
    expect(checkRule('joist_bearing', design)).toEqual({ status, actualIn, allowedIn: 1.5 });
  });

  test('joists that cross a single-ply beam pass', () => {
    const design = createRectangle(192, 144, { beamPlies: 1 });
    expect(checkRule('joist_bearing', design)).toEqual({
      status: 'pass',
      actualIn: 1.5,
      allowedIn: 1.5,
    });
  });
});

describe('decking_span', () => {
  test.each([
    ['wood_5_4', 0, 406, 'pass', 16, 16],
    ['wood_5_4', 0, 610, 'fail', 24, 16],
    ['wood_2x6', 45, 610, 'pass', 24, 24],
    ['composite', 0, 406, 'pass', 16, 16],
    ['composite', 0, 610, 'fail', 24, 16],
    ['composite', 45, 305, 'pass', 12, 12],
    ['composite', 45, 406, 'fail', 16, 12],
  ] as const)(
    '%s at %d degrees on %d mm spacing has status %s',
    (deckingType, deckingAngleDeg, joistSpacingMm, status, actualIn, allowedIn) => {
      const design = createRectangle(192, 120, { deckingType, deckingAngleDeg, joistSpacingMm });
      expect(checkRule('decking_span', design)).toEqual({ status, actualIn, allowedIn });
    },
  );

  test('a missing joist doubles the measured spacing', () => {
    const design = createRectangle(192, 120);
    const framing = removeMembers(
      generateFraming(design),
      ({ type, start }) => type === 'joist' && Math.abs(start.x - 2438) < 100,
    );
    expect(checkRule('decking_span', design, framing)).toEqual({
      status: 'fail',
      actualIn: 32,
      allowedIn: 16,
    });
  });

  test('the notch of a U-shaped deck is not a joist bay', () => {
    const design = createTemplateDesign({ shape: 'u', attachment: 'house' });
    expect(checkRule('decking_span', design)).toEqual({
      status: 'pass',
      actualIn: 16,
      allowedIn: 16,
    });
  });
});

describe('ledger_fasteners', () => {
  test.each([
    [216, 10, 'pass', 216],
    [216.1, 10, 'fail', 216],
    [180, 20, 'pass', 180],
    [180.1, 20, 'fail', 180],
  ])(
    'a %d in joist span at %d psf dead load has status %s',
    (spanIn, deadLoadPsf, status, allowedIn) => {
      const design = createDeckWithSpan(spanIn, 0, { deadLoadPsf });
      expect(checkRule('ledger_fasteners', design)).toEqual({
        status,
        actualIn: spanIn,
        allowedIn,
      });
    },
  );
});

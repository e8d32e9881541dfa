import {
  checkRule,
  convertToMm,
  createRectangle,
} from '../../../../test/fixtures/structural-fixtures';
import type { DeckDesign, PostSize } from '../../design/deck-design';
import { generateFraming } from '../../framing/generate-framing';

/** Decking, a 2x8 joist, a 2x10 beam and the top of the footing. */
const HEIGHT_WITHOUT_POST_IN = 1 + 7.25 + 9.25 + 2;

/** Each of the two posts carries 43 sq ft, which selects the 60 sq ft column. */
function createTwoPostDeck(postSize: PostSize, postHeightIn: number): DeckDesign {
  const heightMm = convertToMm(postHeightIn + HEIGHT_WITHOUT_POST_IN);
  return createRectangle(116, 192, { postSize, heightMm, joistCantileverMm: 600 });
}

describe('post_height', () => {
  test.each([
    ['4x4', 132, 'pass', 132],
    ['4x4', 132.1, 'fail', 132],
    ['8x8', 168, 'pass', 168],
    ['8x8', 168.1, 'fail', 168],
  ] as const)('a %s post of %d in has status %s', (postSize, heightIn, status, allowedIn) => {
    const result = checkRule('post_height', createTwoPostDeck(postSize, heightIn));
    expect(result).toEqual({ status, actualIn: heightIn, allowedIn });
  });

  test('a short post fails where the table has a null cell', () => {
    const design = createRectangle(208, 312, {
      species: 'cedar',
      postSize: '4x4',
      liveLoadPsf: 60,
      interiorBeamCount: 1,
    });
    expect(checkRule('post_height', design)).toMatchObject({ status: 'fail', allowedIn: 0 });
  });
});

describe('footing_load', () => {
  test.each([
    [19, 6, 'pass'],
    [18.9, 6, 'fail'],
    [19, 5.9, 'fail'],
  ])(
    '43 sq ft on a footing %d in wide and %d in thick has status %s',
    (diameterIn, thicknessIn, status) => {
      const design = createTwoPostDeck('6x6', 48);
      const framing = generateFraming(design);
      const size = { diameterMm: convertToMm(diameterIn), thicknessMm: convertToMm(thicknessIn) };
      const footings = framing.footings.map((footing) => ({ ...footing, ...size }));
      expect(checkRule('footing_load', design, { ...framing, footings }).status).toBe(status);
    },
  );

  test('the largest footing fails above 160 sq ft', () => {
    const design = createRectangle(208, 480, { interiorBeamCount: 1 });
    expect(checkRule('footing_load', design).status).toBe('fail');
  });
});

describe('footing_depth', () => {
  test.each([
    [12, 'pass'],
    [11.9, 'fail'],
  ])('a footing %d in deep has status %s', (depthIn, status) => {
    const design = createRectangle(192, 144, { footingDepthMm: convertToMm(depthIn) });
    expect(checkRule('footing_depth', design)).toEqual({
      status,
      actualIn: depthIn,
      allowedIn: 12,
    });
  });
});

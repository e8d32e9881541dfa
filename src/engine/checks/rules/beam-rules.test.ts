import {
  checkRule,
  convertToMm,
  createRectangle,
  removeMembers,
} from '../../../../test/fixtures/structural-fixtures';
import type { DeckDesign } from '../../design/deck-design';
import type { Framing } from '../../framing/framing';
import { generateFraming } from '../../framing/generate-framing';

/** Replaces the posts under the only beam of `design` with posts at `positionsIn` along x. */
function createFramingWithPosts(design: DeckDesign, positionsIn: number[]): Framing {
  const framing = generateFraming(design);
  const [post] = framing.members.filter(({ type }) => type === 'post');
  const posts = positionsIn.map(convertToMm).map((x, index) => ({
    ...post,
    id: `test-post-${index}`,
    start: { ...post.start, x },
    end: { ...post.end, x },
  }));
  return {
    ...framing,
    members: [...framing.members.filter(({ type }) => type !== 'post'), ...posts],
  };
}

/** Joists span 144 in and overhang 18 in: a tributary width of 90 in, which is the 10 ft column. */
function createTenFootColumnDeck(widthIn: number): DeckDesign {
  return createRectangle(widthIn, 163.5, { joistCantileverMm: convertToMm(18) });
}

describe('beam_span', () => {
  test.each([
    [96, 'pass'],
    [96.1, 'fail'],
  ])('a southern pine double 2x10 spanning %d in has status %s', (spanIn, status) => {
    const design = createTenFootColumnDeck(120);
    const framing = createFramingWithPosts(design, [12, 12 + spanIn]);
    expect(checkRule('beam_span', design, framing)).toEqual({
      status,
      actualIn: spanIn,
      allowedIn: 96,
    });
  });

  test('a beam with a missing ply is checked as a single ply', () => {
    const design = createTenFootColumnDeck(96);
    const framing = createFramingWithPosts(design, [12, 84]);
    const [ply] = framing.loadPath.beams[0].plies;
    const result = checkRule(
      'beam_span',
      design,
      removeMembers(framing, (member) => member === ply),
    );
    expect(result).toEqual({ status: 'fail', actualIn: 72, allowedIn: 65 });
  });

  test.each([
    [162, 'pass', 72],
    [163, 'fail', 0],
  ])(
    'an interior beam with a tributary width of %d in has status %s',
    (widthIn, status, allowedIn) => {
      const design = createRectangle(192, 2 * widthIn + 4.25, {
        interiorBeamCount: 1,
        joistCantileverMm: 0,
        maxPostSpacingMm: 1200,
      });
      expect(checkRule('beam_span', design)).toMatchObject({ status, allowedIn });
    },
  );
});

describe('beam_cantilever', () => {
  test.each([
    [16, 'pass'],
    [16.1, 'fail'],
  ])('an overhang of %d in beside a 64 in span has status %s', (overhangIn, status) => {
    const design = createRectangle(90, 120);
    const framing = createFramingWithPosts(design, [overhangIn, overhangIn + 64]);
    expect(checkRule('beam_cantilever', design, framing)).toEqual({
      status,
      actualIn: overhangIn,
      allowedIn: 16,
    });
  });

  test.each([
    [24, 'pass'],
    [25, 'fail'],
  ])('a %d in beam on one post has status %s', (lengthIn, status) => {
    const design = createRectangle(lengthIn, 120);
    const framing = createFramingWithPosts(design, [lengthIn / 2]);
    expect(checkRule('beam_cantilever', design, framing)).toEqual({
      status,
      actualIn: lengthIn / 2,
      allowedIn: 12,
    });
  });

  // Source: https://www.finehomebuilding.com/forum/piers-and-beam-cantilever
  test.each([
    [[24, 120, 216], 'pass', 24],
    [[24, 72, 120, 168, 216], 'fail', 12],
  ])('a 20 ft beam on posts at %j in has status %s', (positionsIn, status, allowedIn) => {
    const design = createRectangle(240, 144, { beamSize: '2x12' });
    const framing = createFramingWithPosts(design, positionsIn);
    expect(checkRule('beam_cantilever', design, framing)).toEqual({
      status,
      actualIn: 24,
      allowedIn,
    });
  });
});

describe('flush_beam_depth', () => {
  test.each([
    ['2x10', 'pass', 9.25],
    ['2x8', 'fail', 7.25],
  ] as const)('a flush %s beam for 2x10 joists has status %s', (beamSize, status, actualIn) => {
    const design = createRectangle(192, 120, { heightMm: 381, joistSize: '2x10', beamSize });
    expect(checkRule('flush_beam_depth', design)).toEqual({ status, actualIn, allowedIn: 9.25 });
  });

  test('a dropped beam may be shallower than its joists', () => {
    const design = createRectangle(192, 120, { joistSize: '2x10', beamSize: '2x8' });
    expect(checkRule('flush_beam_depth', design)).toEqual({ status: 'pass' });
  });
});

describe('stair_header_span', () => {
  test.each([
    [105, 'pass'],
    [105.1, 'fail'],
  ])('a double 2x8 header spanning %d in has status %s', (spanIn, status) => {
    const stair = { edgeIndex: 2, widthMm: convertToMm(spanIn + 5.5), offsetMm: 0 };
    const design = createRectangle(192, 120, { stairs: [stair] });
    const framing = generateFraming(design);
    const innerPosts = framing.members.filter(({ type }) => type === 'stair_post').slice(1, -1);
    const result = checkRule(
      'stair_header_span',
      design,
      removeMembers(framing, (member) => innerPosts.includes(member)),
    );
    expect(result).toEqual({ status, actualIn: spanIn, allowedIn: 105 });
  });
});

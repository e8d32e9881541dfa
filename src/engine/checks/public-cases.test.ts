import {
  checkRule,
  convertToInches,
  convertToMm,
  createDeckWithSpan,
  createProperties,
  createRectangle,
  measureMembers,
} from '../../../test/fixtures/structural-fixtures';
import { SPECIES } from '../design/deck-design';
import { generateFraming } from '../framing/generate-framing';
import { getMaxBeamSpanMm } from '../tables/beam-limits';
import { selectFootingSize } from '../tables/footing-limits';
import { getMaxLedgerFastenerSpacingMm } from '../tables/ledger-limits';
import { MM2_PER_SQUARE_FOOT } from '../units/units';

// Source: https://www.finehomebuilding.com/forum/deck-girder. Expected values are model-labelled.
describe.each(SPECIES)('a %s 2x10 with a 135 in span and a 45 in cantilever', (species) => {
  const design = createDeckWithSpan(135, 45, { species, joistSize: '2x10' });

  test('passes joist_span', () => {
    expect(checkRule('joist_span', design).status).toBe('pass');
  });

  test('fails joist_cantilever at a quarter of the back span', () => {
    expect(checkRule('joist_cantilever', design)).toEqual({
      status: 'fail',
      actualIn: 45,
      allowedIn: 33.75,
    });
  });
});

// Source: https://publicinfo.ci.orono.mn.us/WebLink/0/doc/98973/Page12.aspx.
// The tributary widths are model-labelled from its lookup spans of 156 and 84 in.
test('joist spans of 72 and 84 in load the interior beam with 78 in', () => {
  const { beams } = measureMembers([
    ['ledger', [0, 0.75], [108, 0.75]],
    ['beam', [0, 73.5], [108, 73.5]],
    ['beam', [0, 157.5], [108, 157.5]],
    ['joist', [54, 1.5], [54, 73.5]],
    ['joist', [54, 73.5], [54, 157.5]],
  ]);

  // The outer beam carries the source's 42 in plus its own outer half, out to the outline.
  expect(beams.map((beam) => convertToInches(beam.tributaryWidthMm))).toEqual([78, 43.5]);
});

// Source: https://genba-dentaku.com/us/tools/structural/deck-beam-span
test.each([
  [2, '2x8', 74],
  [2, '2x10', 88],
  [2, '2x12', 103],
  [3, '2x8', 93],
  [3, '2x10', 110],
  [3, '2x12', 129],
] as const)(
  'a %d-ply southern pine %s in the 12 ft column spans %d in',
  (beamPlies, beamSize, expectedIn) => {
    const maxSpanMm = getMaxBeamSpanMm(createProperties({ beamPlies, beamSize }), convertToMm(108));
    expect(maxSpanMm).toBeCloseTo(convertToMm(expectedIn));
  },
);

// Source: https://decksgo.com/what-dimension-of-beams-and-joists-should-i-use.html.
// Expected values are model-labelled.
test('2x8 framing of a 15 in high deck is flush and 8.25 in deep', () => {
  const design = createRectangle(384, 144, { heightMm: convertToMm(15), beamSize: '2x8' });
  expect(checkRule('ground_clearance', design)).toEqual({
    status: 'pass',
    actualIn: 8.25,
    allowedIn: 15,
  });
});

// Source: https://www.decks.com/how-to/263/deck-footing-size-chart
describe('an attached 10 x 10 ft deck at 40 + 15 psf', () => {
  const design = createRectangle(120, 120, {
    joistCantileverMm: 0,
    deadLoadPsf: 15,
    maxPostSpacingMm: 3048,
  });

  test('puts 25 sq ft on each of two footings', () => {
    const { footings } = generateFraming(design);
    expect(
      footings.map((footing) => Math.round(footing.tributaryAreaMm2 / MM2_PER_SQUARE_FOOT)),
    ).toEqual([25, 25]);
  });

  test('needs 16 in footings by the 2021 table, above the 14 in of the source chart', () => {
    const { diameterMm } = selectFootingSize(design.properties, 25 * MM2_PER_SQUARE_FOOT);
    expect(convertToInches(diameterMm)).toBe(16);
  });
});

// Source: https://forum.nachi.org/t/ledger-board-question/127790
test.each([
  ['lagScrew', 168, 13],
  ['throughBolt', 168, 24],
  // DCA 6 rounds the 13 ft span up to the 14 ft column; the 2021 table permits interpolation.
  ['lagScrew', 156, 14],
  ['throughBolt', 156, 26],
] as const)(
  'a ledger %s for a %d in joist span is spaced %d in',
  (fastenerType, spanIn, expectedIn) => {
    const spacingMm = getMaxLedgerFastenerSpacingMm(
      createProperties(),
      convertToMm(spanIn),
      fastenerType,
    );
    expect(spacingMm).toBeCloseTo(convertToMm(expectedIn));
  },
);

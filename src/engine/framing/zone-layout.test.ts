import { generateFraming } from './generate-framing';
import {
  convertToInches,
  createOutlineDesign,
  createShapeDesign,
  filterMembers,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import { generateBeamBoundsIn } from '../../../test/fixtures/framing-fixtures';
import { createRectangle } from '../../../test/fixtures/structural-fixtures';
import { updateProperties } from '../design/update-properties';

describe('setback', () => {
  test('SPF 2x8 joists on a 14 ft deck span 3629.1 mm and cantilever 600 mm', () => {
    const [joist] = generateFraming(createRectangle(192, 168, { species: 'spf' })).loadPath.joists;
    expect(joist.spanMm).toBeCloseTo(3629.1);
    expect(joist.cantileverMm).toBeCloseTo(600);
  });

  test('the quarter-span rule limits an 8 ft deck to 475 mm', () => {
    const [joist] = generateFraming(createRectangle(192, 96)).loadPath.joists;
    expect(joist.cantileverMm).toBeCloseTo(475);
  });

  test('the beam is inset by half a post where the table permits no cantilever', () => {
    expect(generateBeamBoundsIn(createRectangle(192, 216))).toEqual([[0, 213.25, 192, 213.25]]);
  });

  test('joistCantileverMm is used even where the tables do not permit it', () => {
    const design = createRectangle(192, 96, { joistCantileverMm: 600 });
    expect(generateFraming(design).loadPath.joists[0].cantileverMm).toBeCloseTo(600);
  });

  test('joistCantileverMm is reduced where two beams would be under 600 mm apart', () => {
    const design = createShapeDesign('freestanding', { joistCantileverMm: 600 }, [8, 3]);
    expect(generateFraming(design).loadPath.joists[0].cantileverMm).toBeCloseTo(150);
  });

  test('a beam between two angled edges lies under its edge', () => {
    const [, , frontBeam] = generateBeamBoundsIn(createShapeDesign('custom'));
    expect(frontBeam[1]).toBe(165.25);
  });
});

describe('an edge that is nearly parallel to the joists', () => {
  function countBeams(skewIn: number): number {
    // prettier-ignore
    const verticesFt = [[0, 0], [16, 0], [16 + skewIn / 12, 12], [0, 12]];
    return generateBeamBoundsIn(createOutlineDesign(verticesFt, [0])).length;
  }

  test('has no beam at a skew of 1 in', () => {
    expect(countBeams(1)).toBe(1);
  });

  test('has a beam at a skew of 2 in', () => {
    expect(countBeams(2)).toBe(2);
  });
});

describe('interior beams', () => {
  test('divide the supported length equally', () => {
    const design = createRectangle(192, 301.5, { interiorBeamCount: 2, joistCantileverMm: 304.8 });
    expect(generateBeamBoundsIn(design).map(([, y]) => y)).toEqual([97.5, 193.5, 289.5]);
  });

  test('are at least 600 mm apart, whatever interiorBeamCount is', () => {
    const design = createRectangle(192, 79.25, { interiorBeamCount: 30, joistCantileverMm: 0 });
    expect(generateBeamBoundsIn(design).map(([, y]) => y)).toEqual([26.5, 51.5, 76.5]);
  });

  describe('beside a shallow bay', () => {
    // prettier-ignore
    const design = createOutlineDesign([[0, 0], [24, 0], [24, 13], [12, 13], [12, 18], [0, 18]], [0]);
    const changes = { interiorBeamCount: 1, joistCantileverMm: 0 };

    test('stop at the bay when its joists can span it', () => {
      const [row] = generateBeamBoundsIn(
        updateProperties(design, { ...changes, joistSize: '2x12' }),
      );
      expect(row).toEqual([0, 107.375, 144, 107.375]);
    });

    test('continue under the bay when its joists cannot', () => {
      const [row] = generateBeamBoundsIn(
        updateProperties(design, { ...changes, joistSize: '2x8' }),
      );
      expect(row).toEqual([0, 107.375, 288, 107.375]);
    });
  });

  test.each([
    ['dropped', 1219],
    ['flush', 381],
  ])('form one %s beam with the edge beam in the notch of a U', (_, heightMm) => {
    const [[minX, , maxX]] = generateBeamBoundsIn(
      createShapeDesign('u', { interiorBeamCount: 1, heightMm }),
    );
    expect([minX, maxX]).toEqual([0, 312]);
  });
});

// Source: https://decksgo.com/what-dimension-of-beams-and-joists-should-i-use.html
// The expected heights are model-labelled and assume 1 in decking.
describe('a 32 x 12 ft deck that is 15 in high', () => {
  const design = createRectangle(384, 144, { heightMm: 381, joistSize: '2x8', beamSize: '2x8' });
  const framing = generateFraming(design);

  test('has flush beams, because dropped framing is 15.5 in deep', () => {
    expect(framing.beamStyle).toBe('flush');
  });

  test('clears the ground by 6.75 in', () => {
    expect(getHeightsIn(filterMembers(framing.members, 'beam')[0])).toEqual([6.75, 14]);
  });

  test('has no posts', () => {
    expect(filterMembers(framing.members, 'post')).toEqual([]);
  });

  test('has piers that reach the beam', () => {
    expect(new Set(framing.footings.map(({ topMm }) => convertToInches(topMm)))).toEqual(
      new Set([6.75]),
    );
  });

  test('has joists in hangers at both ends, with no cantilever', () => {
    expect(framing.loadPath.joists[0]).toMatchObject({
      supports: [{ connection: 'hanger' }, { connection: 'hanger' }],
      cantileverMm: 0,
    });
  });

  test('fits 2x6 joists on a dropped 2x6 beam that bears directly on piers', () => {
    const { beamStyle, footings } = generateFraming(
      updateProperties(design, { joistSize: '2x6', beamSize: '2x6', beamPlies: 3 }),
    );
    expect(beamStyle).toBe('dropped');
    expect(footings[0]).toMatchObject({ postIds: [], topMm: expect.closeTo(76.2) });
  });
});

test('an edge that ends in a narrow spike keeps the beam under its joists', () => {
  // prettier-ignore
  const verticesFt = [[0, 0], [16, 0], [16, 9.95], [18, 10], [0, 10]];
  const { joists } = generateFraming(createOutlineDesign(verticesFt, [0])).loadPath;
  expect(joists.filter((joist) => joist.supports.length < 2)).toEqual([]);
});

test('a joist that ends in the tip of a narrow notch has 1.5 in of bearing', () => {
  // prettier-ignore
  const verticesFt = [[0, 0], [16, 0], [16, 12], [9, 12], [8, 6], [8, 12], [0, 12]];
  const { joists } = generateFraming(createOutlineDesign(verticesFt, [0])).loadPath;
  const bearingLengthsMm = joists.map((joist) => joist.bearingLengthMm ?? 0);
  expect(Math.min(...bearingLengthsMm)).toBeGreaterThanOrEqual(38.1);
});

test('a short joist that butts into the end of a ledger limits the setback of its beam', () => {
  // prettier-ignore
  const verticesFt = [[0, 0], [12, 0], [12, 9], [0, 9], [0, 6.75], [0.25, 4.5], [0, 2.25]];
  const { joists } = generateFraming(createOutlineDesign(verticesFt, [0, 4, 5])).loadPath;
  expect(Math.max(...joists.map((joist) => joist.cantileverMm))).toBeCloseTo(125);
});

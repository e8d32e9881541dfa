import type { LoadPath } from './load-path';
import { measureLoadPath } from './measure-load-path';
import {
  convertToInches,
  createDeckWithSpan,
  createRectangle,
  measureMembers,
} from '../../../test/fixtures/structural-fixtures';
import type { DeckDesign } from '../design/deck-design';
import { createTemplateDesign } from '../design/templates';
import { generateFraming } from '../framing/generate-framing';
import { MM2_PER_SQUARE_FOOT } from '../units/units';

function measureDesign(design: DeckDesign): LoadPath {
  return measureLoadPath(design, generateFraming(design));
}

function getAreaSqFt({ tributaryAreaMm2 }: { tributaryAreaMm2: number }): number {
  return Math.round((tributaryAreaMm2 / MM2_PER_SQUARE_FOOT) * 100) / 100;
}

describe('a 16 ft deck with a 120 in span and a 12 in cantilever', () => {
  const { joists, ledgers, beams, bearings } = measureDesign(createDeckWithSpan(120, 12));

  test('each joist hangs from the ledger and bears on the beam', () => {
    const connections = joists.map(({ supports }) => supports.map(({ connection }) => connection));
    expect(connections).toEqual(Array(13).fill(['hanger', 'top']));
  });

  test('two plies form one beam', () => {
    expect(beams.map(({ plies }) => plies.length)).toEqual([2]);
  });

  test('the beam carries half the span plus the cantilever', () => {
    expect(convertToInches(beams[0].tributaryWidthMm)).toBe(72);
  });

  test('the middle post under the unspliced beam carries 25% more than its 42 sq ft', () => {
    expect(bearings.map(getAreaSqFt).sort()).toEqual([27, 27, 52.5]);
  });

  test('the ledger carries the deck from the house to the middle of the span', () => {
    expect(ledgers.map(getAreaSqFt)).toEqual([82]);
  });
});

describe('a 15 in high deck', () => {
  const { joists, bearings } = measureDesign(createRectangle(192, 120, { heightMm: 381 }));

  test('each joist hangs at both ends', () => {
    const connections = joists.flatMap(({ supports }) =>
      supports.map(({ connection }) => connection),
    );
    expect(connections).toEqual(Array(26).fill('hanger'));
  });

  test('the span runs from the ledger face to the centerline of the flush beam', () => {
    expect(convertToInches(joists[0].spanMm)).toBe(117);
  });

  test('a pier must reach the underside of the beam', () => {
    expect(convertToInches(bearings[0].baseMm)).toBe(4.75);
  });
});

describe('a freestanding octagon', () => {
  const { joists, beams, bearings } = measureDesign(
    createTemplateDesign({ shape: 'octagon', attachment: 'freestanding' }),
  );

  test('six beams share eight corner posts', () => {
    expect(beams.map(({ bearingIds }) => bearingIds.length)).toEqual([2, 2, 2, 2, 2, 2]);
    expect(bearings).toHaveLength(8);
  });

  test('a shared corner post carries more than any post under one beam', () => {
    const isShared = ({ id }: { id: string }): boolean =>
      beams.filter(({ bearingIds }) => bearingIds.includes(id)).length === 2;
    const sharedAreas = bearings.filter(isShared).map(getAreaSqFt);
    const otherAreas = bearings.filter((bearing) => !isShared(bearing)).map(getAreaSqFt);
    expect(sharedAreas).toHaveLength(4);
    expect(Math.min(...sharedAreas)).toBeGreaterThan(1.5 * Math.max(...otherAreas));
  });

  test('a joist over an angled edge beam has no cantilever', () => {
    expect(Math.max(...joists.map(({ cantileverMm }) => cantileverMm))).toBe(0);
  });

  test('the shortest joist is skewed at both ends', () => {
    const [shortest] = [...joists].sort((a, b) => a.spanMm - b.spanMm);
    expect(shortest.supports.map(({ isSkewed }) => isSkewed)).toEqual([true, true]);
  });
});

test('the spliced plies of a 40 ft beam form one beam with two plies in every span', () => {
  const { beams } = measureDesign(createRectangle(480, 120));
  expect(beams.map(({ spans }) => spans.map(({ plies }) => plies.length))).toEqual([
    [2, 2, 2, 2, 2],
  ]);
});

test('the tributary areas cover a deck whose sides are 15 mm out of square', () => {
  const rectangle = createRectangle(96, 48);
  const vertices = rectangle.vertices.map(({ x, y }) => ({ x: y > 0 ? x - 15 : x, y }));
  const { ledgers, bearings } = measureDesign({ ...rectangle, vertices });
  const areaSqFt = [...ledgers, ...bearings].reduce((sum, load) => sum + getAreaSqFt(load), 0);
  expect(areaSqFt).toBeGreaterThanOrEqual(32);
});

test('a beam that a continuous joist crosses does not shorten its span', () => {
  const { joists } = measureMembers([
    ['ledger', [0, 0.75], [96, 0.75]],
    ['beam', [0, 60], [96, 60]],
    ['beam', [0, 121.5], [96, 121.5]],
    ['joist', [48, 1.5], [48, 121.5]],
  ]);
  expect(convertToInches(joists[0].spanMm)).toBe(120);
});

test('a joist that lies along a nearly parallel beam spans to 12 in onto that beam', () => {
  const { joists } = measureMembers([
    ['ledger', [0, 0.75], [96, 0.75]],
    ['beam', [47.5, 41.5], [48.5, 120]],
    ['beam', [0, 121.5], [96, 121.5]],
    ['joist', [48, 1.5], [48, 121.5]],
  ]);
  expect(convertToInches(joists[0].spanMm)).toBeCloseTo(52, 1);
});

test('a joist that runs past the end of a nearly parallel beam is a cantilever', () => {
  const { joists } = measureMembers([
    ['ledger', [0, 0.75], [96, 0.75]],
    ['beam', [47.75, 60], [48.25, 100]],
    ['joist', [48, 1.5], [48, 130]],
  ]);
  expect(convertToInches(joists[0].cantileverMm)).toBe(51.5);
});

test('a joist with both supports at its ledger end is a cantilever', () => {
  const { joists } = measureMembers([
    ['ledger', [0, 0.75], [47.9, 0.75]],
    ['ledger', [48.1, 0.75], [96, 0.75]],
    ['joist', [48, 1.5], [48, 100]],
  ]);

  expect(convertToInches(joists[0].cantileverMm)).toBe(100);
});

import * as fc from 'fast-check';

import { getBorderFrame } from './page/page-layout';
import { buildPlanImage, buildPlanSet } from './plan-set';
import type { PlanSetInput } from './sheet-draft';
import { designArbitrary } from '../../test/fixtures/design-arbitraries';
import { createPlanSetInput, PLAN_SET_CASES } from '../../test/fixtures/plan-set-fixtures';
import { readPathBounds, readTextBoxes } from '../../test/fixtures/sheet-svg';
import { doBoundsOverlap, type Bounds } from '../engine/geometry/bounds';

function renderAllSvgs(input: PlanSetInput) {
  return [...buildPlanSet(input).sheets.map(({ svg }) => svg), buildPlanImage(input)];
}

function findOverlappingTexts(svg: string) {
  const boxes = readTextBoxes(svg);
  return boxes.flatMap((box, index) =>
    boxes
      .slice(0, index)
      .filter((other) => doBoundsOverlap(box.bounds, other.bounds))
      .map((other) => [box.text, other.text]),
  );
}

function findElementsOutside(svg: string, frame: Bounds) {
  return [...readTextBoxes(svg), ...readPathBounds(svg).map((bounds) => ({ bounds }))].filter(
    ({ bounds }) =>
      !(
        bounds.minX >= frame.minX &&
        bounds.maxX <= frame.maxX &&
        bounds.minY >= frame.minY &&
        bounds.maxY <= frame.maxY
      ),
  );
}

describe.each(Object.keys(PLAN_SET_CASES))('the %s plan set', (name) => {
  const input = PLAN_SET_CASES[name]();
  const svgs = renderAllSvgs(input);

  test('has no overlapping texts', () => {
    expect(svgs.flatMap(findOverlappingTexts)).toEqual([]);
  });

  test('has no element outside the border', () => {
    expect(svgs.flatMap((svg) => findElementsOutside(svg, getBorderFrame(input.units)))).toEqual(
      [],
    );
  });

  test('has a minimum font size of 7 pt', () => {
    expect(Math.min(...svgs.flatMap(readTextBoxes).map(({ fontSize }) => fontSize))).toBe(7);
  });
});

test('the sheets of a random design have no layout defect', async () => {
  await fc.assert(
    fc.property(designArbitrary, fc.constantFrom('imperial', 'metric'), (design, units) => {
      const defects = renderAllSvgs(createPlanSetInput(design, { units })).flatMap((svg) => [
        ...(svg.match(/NaN|Infinity|undefined|null/) ?? []),
        ...findOverlappingTexts(svg),
        ...findElementsOutside(svg, getBorderFrame(units)),
      ]);
      expect(defects).toEqual([]);
    }),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
});

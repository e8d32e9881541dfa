import { addCoverImage, buildPlanImage, buildPlanSet } from './plan-set';
import { renderPlanSetHtml } from './render-html';
import {
  createPlanSetInput,
  createSizedDesign,
  PLAN_SET_CASES,
  SAMPLE_LOT,
  SAMPLE_PLAN_DETAILS,
} from '../../test/fixtures/plan-set-fixtures';
import {
  getSheetSvg,
  readPathBounds,
  readSheetText,
  readTextLines,
} from '../../test/fixtures/sheet-svg';
import { CHECK_DISCLAIMER } from '../engine/checks/describe-report';
import { getEdges } from '../engine/geometry/polygon';
import { getCutSections } from '../engine/materials/cut-sections';
import { buildDeckLists } from '../engine/materials/deck-lists';
import { getMaterialSections } from '../engine/materials/material-sections';
import { formatExactLength } from '../engine/units/format';
import { EMPTY_PLAN_DETAILS } from '../protocol/plan-details-schema';

const DECK_FILL = 'fill="#fcf7ec"';
const FAIL_FILL = 'fill="#bf2a1d"';
const planSets = Object.fromEntries(
  Object.entries(PLAN_SET_CASES).map(([name, createInput]) => [name, buildPlanSet(createInput())]),
);
const { straight, metric, failing, largest } = planSets;

function countOccurrences(lines: string[], text: string) {
  return lines.filter((line) => line === text).length;
}

describe('sheets', () => {
  test('an attached deck on a lot has every sheet, in order', () => {
    expect([...new Set(straight.sheets.map(({ title }) => title))]).toEqual([
      'Cover',
      'Deck plan',
      'Framing plan',
      'Footing plan',
      'Elevations',
      'Details',
      'Site plan',
      'Check summary',
      'Material list',
      'Cut list',
    ]);
  });

  test('every sheet has its number of the total', () => {
    straight.sheets.forEach(({ svg }, index) =>
      expect(readTextLines(svg)).toContain(`${index + 1} of ${straight.sheets.length}`),
    );
  });

  test('every sheet has the disclaimer', () => {
    for (const { svg } of straight.sheets) expect(readTextLines(svg)).toContain(CHECK_DISCLAIMER);
  });

  test('every sheet states a check that is not current', () => {
    for (const { svg } of buildPlanSet({ ...straight.input, report: null }).sheets) {
      expect(readTextLines(svg)).toContain('Check not current');
    }
  });

  test.each([
    ['straight', '792pt 612pt'],
    ['metric', '842pt 595pt'],
  ])('the %s document has pages of %s', (name, size) => {
    expect(renderPlanSetHtml(planSets[name])).toContain(`size: ${size}`);
  });
});

describe('cover', () => {
  test('states a failed check', () => {
    expect(readSheetText(failing, 'Cover')).toContain(
      'This deck failed its structural check. Do not build it as drawn.',
    );
  });

  test('indexes consecutive sheets of one title as a range', () => {
    expect(readSheetText(straight, 'Cover')).toContain('Elevations 5 Details 6–7 Site plan 8');
  });

  test('has the longest name and details in full', () => {
    const text = readSheetText(planSets['longest-text'], 'Cover').replaceAll(' ', '');
    expect(text).toMatch(/W{60}AddressW{120}ClientW{120}DrawnbyW{120}/);
  });

  test('addCoverImage embeds the data URI', () => {
    expect(addCoverImage(straight, 'data:image/jpeg;base64,AAAA').sheets[0].svg).toContain(
      'href="data:image/jpeg;base64,AAAA"',
    );
  });
});

describe('scale', () => {
  test.each([
    { name: 'straight', scale: `Scale 1/4" = 1'-0"`, widthPt: 288 },
    { name: 'largest', scale: `Scale 1" = 20'-0"`, widthPt: 360 },
    { name: 'metric', scale: 'Scale 1:50', widthPt: 374.17 },
  ])('the $name deck is $widthPt pt wide at $scale', ({ name, scale, widthPt }) => {
    const svg = getSheetSvg(planSets[name], 'Deck plan');
    const [{ minX, maxX }] = readPathBounds(svg, DECK_FILL);
    expect(readTextLines(svg)).toContain(scale);
    expect(maxX - minX).toBeCloseTo(widthPt, 1);
  });

  test('the 4 ft scale bar is 1 in long at 1/4 in per foot', () => {
    const svg = getSheetSvg(straight, 'Deck plan');
    const bars = readPathBounds(svg, 'fill="none"').filter(({ minY, maxY }) => maxY - minY === 3.5);
    expect(readTextLines(svg)).toContain('4 ft');
    expect(bars.map(({ minX, maxX }) => maxX - minX)).toEqual([72]);
  });
});

describe.each(Object.keys(planSets))('the %s deck', (name) => {
  const planSet = planSets[name];
  const { model, units } = planSet.input;
  const edgeLengths = getEdges(model.design.vertices).map(({ lengthMm }) =>
    formatExactLength(lengthMm, units),
  );
  const findMissingLengths = (svg: string) => {
    const lines = readTextLines(svg);
    return edgeLengths.filter(
      (length) => countOccurrences(lines, length) < countOccurrences(edgeLengths, length),
    );
  };

  test('has every edge length on the deck plan or its schedule', () => {
    expect(
      findMissingLengths(getSheetSvg(planSet, 'Deck plan') + getSheetSvg(planSet, 'Schedules')),
    ).toEqual([]);
  });

  test('has every edge length in the plan image', () => {
    expect(findMissingLengths(buildPlanImage(planSet.input))).toEqual([]);
  });

  test('has a mark on the drawing and a schedule row for every footing', () => {
    const lines = readTextLines(
      getSheetSvg(planSet, 'Footing plan') + getSheetSvg(planSet, 'Schedules'),
    );
    const numbers = model.footings.map((_, index) => `${index + 1}`);
    expect(numbers.filter((number) => countOccurrences(lines, number) < 2)).toEqual([]);
  });
});

describe('framing plan', () => {
  test('gives the member sizes, the span and the cantilever', () => {
    expect(readTextLines(getSheetSvg(straight, 'Framing plan'))).toEqual(
      expect.arrayContaining([
        '2×8 joists at 16 in on center',
        'Double 2×10',
        `9'-10 7/8" span`,
        `1'-11 5/8" cantilever`,
      ]),
    );
  });

  test('marks weak members', () => {
    expect(readPathBounds(getSheetSvg(failing, 'Framing plan'), FAIL_FILL)).not.toEqual([]);
  });

  test('marks no member of a passing deck', () => {
    expect(readPathBounds(getSheetSvg(straight, 'Framing plan'), FAIL_FILL)).toEqual([]);
  });
});

describe('footing schedule', () => {
  test('measures from the left end of the house wall', () => {
    expect(readSheetText(straight, 'Footing plan')).toContain(`1 1'-0" 10'-0 3/8"`);
  });

  test('has the same coordinates when the house is on another side', () => {
    const { design } = straight.input.model;
    const rotated = { ...design, vertices: design.vertices.map(({ x, y }) => ({ x: -y, y: x })) };
    expect(readSheetText(buildPlanSet(createPlanSetInput(rotated)), 'Footing plan')).toContain(
      `1 1'-0" 10'-0 3/8"`,
    );
  });

  test('locates every post, also on a shared footing', () => {
    const { members, design } = planSets.octagon.input.model;
    const [minX, minY] = [
      Math.min(...design.vertices.map(({ x }) => x)),
      Math.min(...design.vertices.map(({ y }) => y)),
    ];
    const text = readSheetText(planSets.octagon, 'Footing plan');
    for (const { start } of members.filter(
      ({ type }) => type === 'post' || type === 'stair_post',
    )) {
      expect(text).toContain(
        `${formatExactLength(start.x - minX, 'imperial')} ${formatExactLength(start.y - minY, 'imperial')}`,
      );
    }
  });
});

describe('site plan', () => {
  test('gives the distance to each lot line', () => {
    expect(readSheetText(straight, 'Site plan')).toContain(
      `Front 63'-0" Right 26'-0" Rear 35'-0" Rear, from stairs 29'-11" Left 18'-0"`,
    );
  });

  test('is omitted without a lot', () => {
    expect(
      getSheetSvg(buildPlanSet({ ...straight.input, details: EMPTY_PLAN_DETAILS }), 'Site plan'),
    ).toBe('');
  });

  test('is omitted when the deck is outside the lot', () => {
    const details = { ...SAMPLE_PLAN_DETAILS, lot: { ...SAMPLE_LOT, widthMm: 9144 } };
    expect(
      getSheetSvg(buildPlanSet(createPlanSetInput(createSizedDesign(), { details })), 'Site plan'),
    ).toBe('');
  });
});

describe('lists', () => {
  const lists = buildDeckLists(metric.input.model, 'metric');

  test('the material list has every row', () => {
    const text = readSheetText(metric, 'Material list');
    for (const { quantity, unit, size, item } of getMaterialSections(lists).flatMap(
      ({ rows }) => rows,
    )) {
      expect(text).toContain(`${quantity} ${unit} ${size} ${item}`);
    }
  });

  test('the cut list has every cut length', () => {
    const text = readSheetText(metric, 'Cut list');
    for (const { label } of getCutSections(lists)
      .flatMap(({ rows }) => rows)
      .flatMap(({ segments }) => segments)) {
      expect(text).toContain(label);
    }
  });

  test('a continued table repeats its header', () => {
    expect(readSheetText(largest, 'Schedules')).toContain(
      'Footing schedule (continued) No. X Y Dia. Post length',
    );
  });

  test('issue detail is only on the check sheet', () => {
    const sheets = failing.sheets.filter(({ svg }) => /span too far|allowed/.test(svg));
    expect(sheets.map(({ kind }) => kind)).toEqual(['check']);
  });
});

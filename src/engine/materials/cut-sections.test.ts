import { buildCutList } from './cut-list';
import { getCutSections, getCutTotals } from './cut-sections';
import type { DeckLists } from './deck-lists';
import { MemberBuilder, type MemberKind } from '../members/member-builder';
import type { Units } from '../units/units';

const JOIST: MemberKind = { type: 'joist', category: 'framing', material: 'hem_fir', size: '2x8' };
const BLOCKING: MemberKind = { ...JOIST, type: 'blocking' };

function createLists(
  pieces: [kind: MemberKind, lengthIn: number][],
  units: Units = 'imperial',
): DeckLists {
  const builder = new MemberBuilder('test');
  for (const [kind, lengthIn] of pieces) {
    builder.addVerticalBox(kind, { x: 0, y: 0 }, { min: 0, max: lengthIn * 25.4 }, { x: 1, y: 0 });
  }
  return { units, areaMm2: 0, materials: [], stockBoards: buildCutList(builder.members) };
}

test('identical boards are one row', () => {
  expect(
    getCutSections(
      createLists([
        [JOIST, 165],
        [JOIST, 165],
      ]),
    ),
  ).toMatchObject([
    { title: '2×8 hem-fir', rows: [{ members: 'Joist', stock: '14 ft', count: 2, waste: '1.8%' }] },
  ]);
});

test.each([
  ['imperial', `Joist 6'-0" · Blocking 2 @ 10 1/2"`],
  ['metric', 'Joist 1.829 m · Blocking 2 @ 0.267 m'],
] as const)('a row names each cut in %s units', (units, expectedCuts) => {
  const [section] = getCutSections(
    createLists(
      [
        [BLOCKING, 10.5],
        [JOIST, 72],
        [BLOCKING, 10.5],
      ],
      units,
    ),
  );
  expect(section.rows[0].cuts).toBe(expectedCuts);
});

test('segments are separated by one kerf', () => {
  const [section] = getCutSections(
    createLists([
      [JOIST, 50],
      [JOIST, 40],
    ]),
  );
  expect(section.rows[0].segments.map((segment) => segment.startMm)).toEqual([0, 1273.175]);
});

test('composite and wood of one size do not share a board', () => {
  const tread: MemberKind = { type: 'tread', category: 'stairs', material: 'cedar', size: '5/4x6' };
  const sections = getCutSections(
    createLists([
      [tread, 24],
      [{ ...tread, material: 'composite' }, 24],
    ]),
  );
  expect(sections.map((section) => section.title)).toEqual(['5/4×6 cedar', '5/4×6 composite']);
});

test('total waste is (stock - used) / stock', () => {
  expect(
    getCutTotals(
      createLists([
        [JOIST, 144],
        [JOIST, 132],
      ]),
    ),
  ).toEqual([
    { label: 'Boards to cut', value: '2', unit: '' },
    { label: 'Total length', value: '24', unit: 'ft' },
    { label: 'Total waste', value: '4.2', unit: '%' },
  ]);
});

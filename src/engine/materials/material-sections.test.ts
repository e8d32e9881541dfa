import { buildDeckLists } from './deck-lists';
import { formatMaterialListText, getMaterialSections } from './material-sections';
import { createShapeDesign } from '../../../test/fixtures/finish-fixtures';
import { analyzeDeck } from '../analyze-deck';
import { buildDeckModel } from '../deck-model';

const straightModel = buildDeckModel(createShapeDesign('straight'));

test('a gazebo with a stair has all seven sections, in order', () => {
  const design = createShapeDesign('gazebo', {
    stairs: [{ edgeIndex: 3, widthMm: 1219.2, offsetMm: 400 }],
  });
  expect(getMaterialSections(analyzeDeck(design)).map((section) => section.title)).toEqual([
    'Framing',
    'Decking',
    'Railing',
    'Stairs',
    'Roof',
    'Hardware',
    'Concrete',
  ]);
});

test.each([
  ['imperial', '192 sq ft + 10% overage = 212 sq ft', '5/4×6 × 16 ft'],
  ['metric', '17.8 m² + 10% overage = 19.7 m²', '5/4×6 × 4.88 m'],
] as const)('the %s decking section shows the area with its overage', (units, subtitle, size) => {
  expect(getMaterialSections(buildDeckLists(straightModel, units))[1]).toMatchObject({
    subtitle,
    rows: [
      {
        item: 'Deck board',
        size,
        quantity: '29',
        unit: 'boards',
        note: 'Treated southern pine, includes 3 spare',
      },
    ],
  });
});

test('joists longer than 20 ft are listed with a warning', () => {
  const [framing] = getMaterialSections(analyzeDeck(createShapeDesign('straight', {}, [16, 25])));
  expect(framing.rows[0]).toMatchObject({
    item: 'Joist',
    size: '2×8 × 26 ft',
    quantity: '13',
    warning: 'Longer than 20 ft: not a stock length',
  });
});

describe('formatMaterialListText', () => {
  const text = formatMaterialListText(buildDeckLists(straightModel, 'imperial'), 'Kitchen deck');

  test('starts with the project name', () => {
    expect(text).toMatch(/^Kitchen deck: material list\n\nFRAMING /);
  });

  test('has one line for each row', () => {
    expect(text.split('\n')).toContain(
      '- 29 boards, 5/4×6 × 16 ft: Deck board (Treated southern pine, includes 3 spare)',
    );
  });
});

import { createGuardDetails } from './guard-details';
import { createLedgerDetails } from './ledger-details';
import { createPostDetails } from './post-details';
import { createStairDetails } from './stair-details';
import { createSizedDesign } from '../../../test/fixtures/plan-set-fixtures';
import { buildDeckModel } from '../../engine/deck-model';
import type { DeckProperties, Shape } from '../../engine/design/deck-design';
import { buildDeckLists } from '../../engine/materials/deck-lists';
import type { Figure } from '../figure';
import { getShapeBounds } from '../figure-shapes';

function createContext(changes: Partial<DeckProperties> = {}, shape: Shape = 'straight') {
  const model = buildDeckModel(createSizedDesign(shape, changes));
  return { model, lists: buildDeckLists(model, 'imperial') };
}

function readFigureText(figures: Figure[]) {
  return figures
    .flatMap(({ callouts, dimensions }) => [...callouts, ...dimensions])
    .map(({ text }) => text)
    .join('\n');
}

test('a freestanding deck has no ledger detail', () => {
  expect(createLedgerDetails(createContext({}, 'freestanding'))).toEqual([]);
});

test('a deck without a railing has no guard detail', () => {
  expect(createGuardDetails(createContext({ railing: false }))).toEqual([]);
});

test('a deck without stairs has no stair detail', () => {
  expect(createStairDetails(createContext({ stairs: [] }))).toEqual([]);
});

test.each([
  ['Ledger flashing', createLedgerDetails, 1219],
  ['Lateral tension devices', createLedgerDetails, 1219],
  ['Joist hangers', createLedgerDetails, 1219],
  ['Hurricane ties', createPostDetails, 1219],
  ['Beam nails', createPostDetails, 1219],
  ['Post caps', createPostDetails, 1219],
  ['Post bases', createPostDetails, 1219],
  ['Anchor bolts', createPostDetails, 1219],
  ['Beam brackets', createPostDetails, 300],
  ['Railing post bolts', createGuardDetails, 1219],
  ['Railing post hold-downs', createGuardDetails, 1219],
  ['Railing screws', createGuardDetails, 1219],
  ['Railing post anchors', createGuardDetails, 300],
  ['Stringer connectors', createStairDetails, 1219],
])('a detail quotes "%s" from the material list', (item, createDetails, heightMm) => {
  expect(readFigureText(createDetails(createContext({ heightMm })))).toContain(`${item}, `);
});

test('the ledger of 10 ft joists has lag screws at 18 in', () => {
  expect(readFigureText(createLedgerDetails(createContext()))).toContain('At most 18 in apart');
});

test('a ledger beyond the table refers to an engineer', () => {
  const design = createSizedDesign();
  const model = buildDeckModel({
    ...design,
    vertices: design.vertices.map(({ x, y }) => ({ x, y: 2 * y })),
  });
  expect(
    readFigureText(createLedgerDetails({ model, lists: buildDeckLists(model, 'imperial') })),
  ).toContain('An engineer must set the spacing');
});

test('the stair detail has the rise and run of the deck', () => {
  expect(readFigureText(createStairDetails(createContext({ heightMm: 1524 })))).toContain(
    '8 risers at 7 1/2 in, 7 treads at 10 in',
  );
});

test('a tall post is drawn shortened', () => {
  const [figure] = createPostDetails(createContext({ heightMm: 3657.6 }));
  expect(getShapeBounds(figure.shapes).maxY).toBeLessThan(1500);
});

test('a shortened post keeps its true dimension', () => {
  expect(readFigureText(createPostDetails(createContext({ heightMm: 3657.6 })))).toContain(
    `12'-0"`,
  );
});

test.each([
  ['2x8', '2 in and 5 1/2 in'],
  ['2x12', '2 1/2 in and 7 1/2 in'],
] as const)('a %s ledger has its rows %s below the top', (joistSize, depths) => {
  expect(readFigureText(createLedgerDetails(createContext({ joistSize })))).toContain(depths);
});

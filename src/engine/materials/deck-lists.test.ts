import { sumItems } from './collections';
import { buildDeckLists } from './deck-lists';
import {
  convertToInches,
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
} from '../../../test/fixtures/finish-fixtures';
import { analyzeDeck } from '../analyze-deck';
import { buildDeckModel } from '../deck-model';
import type { DeckDesign } from '../design/deck-design';

const straightDesign = createShapeDesign('straight');

function findLines(design: DeckDesign, item: string | RegExp) {
  return analyzeDeck(design).materials.filter((line) =>
    typeof item === 'string' ? line.item === item : item.test(line.item),
  );
}

function getQuantity(design: DeckDesign, item: string) {
  return sumItems(findLines(design, item), (line) => line.qty);
}

// https://handyconvert.com/en/home-and-build/deck-board-calculator.php
describe('an attached 16 x 12 ft deck', () => {
  test('has 13 joists', () => {
    expect(filterMembers(analyzeDeck(straightDesign).members, 'joist')).toHaveLength(13);
  });

  test('has 26 decking rows', () => {
    expect(filterMembers(analyzeDeck(straightDesign).members, 'decking')).toHaveLength(26);
  });

  test('requires 676 decking screws', () => {
    expect(getQuantity(straightDesign, 'Decking screws')).toBe(676);
  });

  // This value is model-labelled; the source gives net quantities only.
  test('buys 29 deck boards of 16 ft with the overage', () => {
    expect(findLines(straightDesign, 'Deck board')).toMatchObject([
      { qty: 29, stockLengthMm: 4876.8 },
    ]);
  });
});

// https://www.decks.com/how-to/articles/how-to-splice-a-deck-beam-over-a-support-post
// The source's posts are 10 ft apart, above the 2.4 m limit. With posts at 8, 15 and 22 ft, only
// one ply can have a single splice.
describe('a two-ply beam of 30 ft', () => {
  const { members, stockBoards } = analyzeDeck(createShapeDesign('straight', {}, [30, 12]));
  const splicesIn = filterMembers(members, 'beam')
    .map(({ start, end }) => convertToInches(Math.min(start.x, end.x)))
    .filter((startIn) => startIn > 12);

  test('is cut as five pieces from stock of at most 20 ft', () => {
    const cuts = stockBoards
      .filter((board) => board.stockLengthMm <= 6096)
      .flatMap((board) => board.cuts);
    expect(cuts.filter((cut) => cut.memberType === 'beam')).toHaveLength(5);
  });

  test('is spliced over posts', () => {
    const postsIn = filterMembers(members, 'post').map((post) => convertToInches(post.start.x));
    expect(postsIn).toEqual(expect.arrayContaining(splicesIn));
  });

  test('has its three splices over different posts', () => {
    expect(new Set(splicesIn).size).toBe(3);
  });
});

describe('hardware', () => {
  test.each([
    ['Joist hangers', 13],
    ['Hurricane ties', 13],
    ['Post bases', 3],
    ['Post caps', 3],
    ['Anchor bolts', 3],
    ['Ledger flashing', 16],
    ['Ledger lag screws', 12],
    ['Lateral tension devices', 2],
    ['Railing post bolts', 16],
  ])('an attached 16 x 12 ft deck requires %s: %d', (item, expectedQuantity) => {
    expect(getQuantity(straightDesign, item)).toBe(expectedQuantity);
  });

  test('a freestanding deck lists no ledger, ledger fastener or flashing', () => {
    expect(findLines(createShapeDesign('freestanding'), /ledger|flashing|lateral/i)).toEqual([]);
  });

  test('a wrap-around has two lateral tension devices for each wall', () => {
    expect(getQuantity(createShapeDesign('wraparound'), 'Lateral tension devices')).toBe(4);
  });

  test.each([
    ['4x4', 1],
    ['8x8', 0],
  ] as const)(
    'two beams that meet over a %s post require %d beam hangers',
    (postSize, expectedQuantity) => {
      const design = createShapeDesign('wraparound', { postSize });

      expect(getQuantity(design, 'Beam hangers')).toBe(expectedQuantity);
    },
  );

  test('joists on a flush beam have a hanger at both ends', () => {
    expect(getQuantity(createShapeDesign('straight', { heightMm: 381 }), 'Joist hangers')).toBe(26);
  });

  test('railing posts over flush beams require anchors instead of bolts', () => {
    const design = createShapeDesign('straight', { heightMm: 381 });
    expect(findLines(design, /^Railing post \w/)).toMatchObject([
      { item: 'Railing post anchors', qty: 8 },
    ]);
  });

  test('composite decking requires one clip per crossing instead of screws', () => {
    const design = createShapeDesign('straight', { deckingType: 'composite' });
    expect(findLines(design, /decking/i)).toMatchObject([
      { item: 'Hidden decking clips', qty: 338 },
    ]);
  });

  test('the lag screws of a ledger beyond the table are marked as an estimate', () => {
    const [line] = findLines(createShapeDesign('straight', {}, [16, 25]), 'Ledger lag screws');
    expect(line.note).toMatch(/^Estimate/);
  });
});

describe('concrete', () => {
  const model = buildDeckModel(straightDesign);
  // A pier of 12 x 48 in holds 3.14 cu ft, or 0.089 m³.
  const footings = [{ ...model.footings[0], diameterMm: 304.8, depthMm: 1168.4, topMm: 50.8 }];

  test.each([
    ['imperial', { size: '80 lb', qty: 6, note: '0.12 cu yd for 1 footing' }],
    ['metric', { size: '25 kg', qty: 8, note: '0.09 m³ for 1 footing' }],
  ] as const)('bags are rounded up in %s units', (units, expectedLine) => {
    const { materials } = buildDeckLists({ ...model, footings }, units);
    expect(materials.filter((line) => line.unit === 'bag')).toMatchObject([expectedLine]);
  });

  test('a 19 in footing requires a 20 in tube and the concrete that fills it', () => {
    const wideFootings = [{ ...footings[0], diameterMm: 482.6 }];

    const { materials } = buildDeckLists({ ...model, footings: wideFootings }, 'imperial');

    expect(materials.filter((line) => line.category === 'concrete')).toMatchObject([
      { qty: 15 },
      { size: '20 in diameter' },
    ]);
  });

  test('a pad of 48 x 57 x 4 in requires 11 bags', () => {
    const design = createShapeDesign('straight', { heightMm: 508, stairs: [FRONT_STAIR] });
    expect(getQuantity(design, 'Concrete mix for stairs')).toBe(11);
  });
});

test('a 12 ft gazebo has 190 sq ft of roof, which requires 7 sheets', () => {
  expect(findLines(createShapeDesign('gazebo'), 'Roof sheathing')).toMatchObject([
    { qty: 7, note: '190 sq ft of roof plus 10%' },
  ]);
});

test.each([
  ['Post', 1219, 'Ground-contact treated southern pine'],
  ['Joist', 1219, 'Treated southern pine'],
  ['Joist', 330, 'Ground-contact treated southern pine'],
])('the %s line of a deck %d mm high is %s', (item, heightMm, expectedNote) => {
  expect(findLines(createShapeDesign('straight', { heightMm }), item)[0].note).toBe(expectedNote);
});

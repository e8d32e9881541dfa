import { IntervalIndex } from './interval-index';

function createIndex() {
  const index = new IntervalIndex(100);
  index.addItem('reversed', 1950, -950);
  index.addItem('distant', 8500);
  return index;
}

test.each([-1050, 0, 2050])(
  'getCandidates returns the item whose extended interval contains %d',
  (positionMm) => {
    expect(createIndex().getCandidates(positionMm)).toEqual(['reversed']);
  },
);

test('getCandidates returns no item for a position far from every interval', () => {
  expect(createIndex().getCandidates(5000)).toEqual([]);
});

test('getCandidatesInRange includes an item at maxMm', () => {
  expect(createIndex().getCandidatesInRange(4000, 8500)).toEqual(['distant']);
});

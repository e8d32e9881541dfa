import { SegmentIndex } from './segment-index';

const NEAR_SEGMENT = { start: { x: 3040, y: 0 }, end: { x: 3500, y: 400 } };
const FAR_SEGMENT = { start: { x: -3000, y: 0 }, end: { x: -2500, y: 400 } };
const LINE = { origin: { x: 2990, y: 9000 }, direction: { x: 0, y: 1 } };

test('getCandidates returns a segment within marginMm of the line', () => {
  expect(new SegmentIndex([NEAR_SEGMENT, FAR_SEGMENT], 50).getCandidates(LINE)).toEqual([
    NEAR_SEGMENT,
  ]);
});

test('getCandidates returns the same segments for the opposite direction', () => {
  const index = new SegmentIndex([NEAR_SEGMENT, FAR_SEGMENT], 50);
  index.getCandidates(LINE);
  expect(index.getCandidates({ ...LINE, direction: { x: 0, y: -1 } })).toEqual([NEAR_SEGMENT]);
});

test('addSegment updates a direction that was already queried', () => {
  const index = new SegmentIndex([FAR_SEGMENT], 50);
  index.getCandidates(LINE);
  index.addSegment(NEAR_SEGMENT);
  expect(index.getCandidates(LINE)).toEqual([NEAR_SEGMENT]);
});

import { spreadPositions } from './spread-positions';

function spreadStarts(preferredStarts: number[]) {
  return spreadPositions(
    preferredStarts.map((preferredStart) => ({ preferredStart, size: 10 })),
    { min: 0, max: 100 },
  );
}

test('separate items keep their positions', () => {
  expect(spreadStarts([10, 50])).toEqual([10, 50]);
});

test('coincident items move apart symmetrically', () => {
  expect(spreadStarts([50, 50, 50])).toEqual([40, 50, 60]);
});

test('items stay within the range', () => {
  expect(spreadStarts([95, 95])).toEqual([80, 90]);
});

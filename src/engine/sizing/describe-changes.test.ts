import { describePropertyChanges } from './describe-changes';
import { createProperties } from '../../../test/fixtures/structural-fixtures';
import type { DeckProperties } from '../design/deck-design';

const STAIR = { edgeIndex: 2, widthMm: 762, offsetMm: 1000 };
const BEFORE = createProperties({ stairs: [STAIR] });

describe('describePropertyChanges', () => {
  test.each<[string, Partial<DeckProperties>]>([
    ['Joist spacing from 16 in to 12 in', { joistSpacingMm: 305 }],
    ['Joist overhang from automatic to 12 in', { joistCantileverMm: 304.8 }],
    ['Beams from double 2×10 to triple 2×12', { beamPlies: 3, beamSize: '2x12' }],
    ['Middle beams from 0 to 2', { interiorBeamCount: 2 }],
    ['Stair widened to 36 in', { stairs: [{ ...STAIR, widthMm: 914.4, offsetMm: 923.8 }] }],
    ['Stair moved to another edge', { stairs: [{ ...STAIR, edgeIndex: 1 }] }],
    ['1 stair removed', { stairs: [] }],
  ])('returns "%s"', (expected, changes) => {
    expect(describePropertyChanges(BEFORE, { ...BEFORE, ...changes }, 'imperial')).toEqual([
      expected,
    ]);
  });

  test('formats lengths in metric units', () => {
    expect(
      describePropertyChanges(BEFORE, { ...BEFORE, maxPostSpacingMm: 1800 }, 'metric'),
    ).toEqual(['Post spacing from 2.40 m to 1.80 m']);
  });
});

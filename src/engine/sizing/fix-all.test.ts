import { describePropertyChanges } from './describe-changes';
import { fixAllIssues } from './fix-all';
import { createRectangle } from '../../../test/fixtures/structural-fixtures';
import type { DeckDesign } from '../design/deck-design';

function listChanges(design: DeckDesign): string[] {
  return describePropertyChanges(
    design.properties,
    fixAllIssues(design).design.properties,
    'imperial',
  );
}

describe('fixAllIssues', () => {
  test('resolves failures and warnings of several rules at once', () => {
    const design = createRectangle(192, 288, {
      joistSize: '2x6',
      joistSpacingMm: 610,
      joistCantileverMm: 600,
      beamPlies: 1,
      footingDepthMm: 200,
      railing: false,
      stairs: [{ edgeIndex: 2, widthMm: 700, offsetMm: 4800 }],
    });
    expect(fixAllIssues(design).report.issueGroups).toEqual([]);
  });

  test('changes nothing in a design that passes', () => {
    expect(listChanges(createRectangle(192, 144, { joistSize: '2x12' }))).toEqual([]);
  });

  test('keeps an oversized beam while it deepens the joists', () => {
    const design = createRectangle(192, 168, { beamSize: '2x12', beamPlies: 3 });
    expect(listChanges(design)).toEqual(['Joists from 2×8 to 2×10']);
  });

  test('selects shallower members when the frame is below grade', () => {
    const design = createRectangle(192, 96, { heightMm: 254, joistSize: '2x10' });
    expect(listChanges(design)).toEqual([
      'Joists from 2×10 to 2×8',
      'Beams from double 2×10 to double 2×8',
    ]);
  });

  test('moves only the later of two colliding stairs', () => {
    const stair = { edgeIndex: 2, widthMm: 1219.2, offsetMm: 0 };
    expect(listChanges(createRectangle(192, 144, { stairs: [stair, { ...stair }] }))).toEqual([
      'Stair 2 moved along its edge',
    ]);
  });

  test('widens a 36 in stair along the house wall to clear its guard', () => {
    const stairs = [{ edgeIndex: 1, widthMm: 914.4, offsetMm: 0 }];

    expect(listChanges(createRectangle(192, 144, { stairs }))).toContain('Stair widened to 48 in');
  });

  test('never removes a stair that fits nowhere', () => {
    const stairs = [{ edgeIndex: 2, widthMm: 1219, offsetMm: 0 }];
    expect(fixAllIssues(createRectangle(30, 30, { stairs })).design.properties.stairs).toEqual(
      stairs,
    );
  });

  test('reports a failure when no structure passes', () => {
    expect(fixAllIssues(createRectangle(192, 144, { heightMm: 6096 })).report.status).toBe('fail');
  });
});

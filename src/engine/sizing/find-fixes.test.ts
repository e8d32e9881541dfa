import * as fc from 'fast-check';

import { evaluateDesign, getFailures } from './evaluation';
import { findFixes, type Fix } from './find-fixes';
import { designArbitrary } from '../../../test/fixtures/design-arbitraries';
import { createRectangle } from '../../../test/fixtures/structural-fixtures';
import type { RuleId } from '../checks/issue';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import type { Units } from '../units/units';

function findRuleFixes(ruleId: RuleId, design: DeckDesign, units: Units = 'imperial'): Fix[] {
  const evaluation = evaluateDesign(design);
  const [group] = evaluation.report.issueGroups.filter(({ rule }) => rule === ruleId);
  return findFixes(evaluation, group, units);
}

describe('findFixes', () => {
  const overspanned = createRectangle(192, 168, { species: 'hem_fir' });

  test('offers deeper joists, closer joists and a middle beam for an overspan', () => {
    expect(findRuleFixes('joist_span', overspanned)).toEqual([
      { title: 'Use 2×10 joists', effect: '88% of the limit', changes: { joistSize: '2x10' } },
      {
        title: 'Space joists 12 in apart',
        effect: '95% of the limit',
        changes: { joistSpacingMm: 305 },
      },
      {
        title: 'Add a middle beam',
        effect: '56% of the limit · 3 more posts',
        changes: { interiorBeamCount: 1 },
      },
    ]);
  });

  test('formats a title in metric units', () => {
    expect(findRuleFixes('joist_span', overspanned, 'metric')[1].title).toBe(
      'Space joists 30.5 cm apart',
    );
  });

  test('omits deeper joists that would be below grade', () => {
    const design = createRectangle(192, 168, { heightMm: 254, beamSize: '2x8', beamPlies: 3 });
    expect(findRuleFixes('joist_span', design).map(({ title }) => title)).toEqual([
      'Add a middle beam',
    ]);
  });

  test.each<[RuleId, string, Partial<DeckProperties>]>([
    ['beam_span', 'Use double 2×10 beams', { beamSize: '2x6', species: 'cedar' }],
    ['joist_cantilever', 'Shorten the overhang', { joistCantileverMm: 600, interiorBeamCount: 1 }],
    ['joist_bearing', 'Use double 2×10 beams', { beamPlies: 1, interiorBeamCount: 1 }],
    ['decking_span', 'Space joists 16 in apart', { joistSpacingMm: 610 }],
    ['post_height', 'Use 6×6 posts', { postSize: '4x4', heightMm: 4200 }],
    ['footing_depth', 'Dig footings 12 in deep', { footingDepthMm: 200 }],
    ['flush_beam_depth', 'Use double 2×12 beams', { heightMm: 381, joistSize: '2x12' }],
    ['ground_clearance', 'Resize the frame', { heightMm: 254 }],
    ['guard_framing', 'Use 2×8 joists', { joistSize: '2x6' }],
    ['guard_required', 'Add a railing', { railing: false }],
    ['stair_width', 'Widen the stair', { stairs: [{ edgeIndex: 2, widthMm: 700, offsetMm: 0 }] }],
    ['stair_fit', 'Refit the stair', { stairs: [{ edgeIndex: 2, widthMm: 1219, offsetMm: 4500 }] }],
    [
      'stair_collision',
      'Move the stair',
      { stairs: [{ edgeIndex: 0, widthMm: 1219, offsetMm: 0 }] },
    ],
    [
      'stair_rise',
      'Remove the stair',
      { heightMm: 4000, stairs: [{ edgeIndex: 2, widthMm: 1219, offsetMm: 0 }] },
    ],
  ])('the first fix for %s is "%s"', (ruleId, expectedTitle, changes) => {
    expect(findRuleFixes(ruleId, createRectangle(192, 144, changes))[0].title).toBe(expectedTitle);
  });

  test('offers nothing for posts taller than 14 ft', () => {
    expect(findRuleFixes('post_height', createRectangle(192, 144, { heightMm: 6096 }))).toEqual([]);
  });

  test('every fix clears its issue group and adds no failing rule', async () => {
    await fc.assert(
      fc.property(designArbitrary, (design) => {
        const current = evaluateDesign(design);
        const failingRules = getFailures(current).map(({ rule }) => rule);
        for (const group of current.report.issueGroups) {
          for (const { changes } of findFixes(current, group, 'imperial')) {
            const result = evaluateDesign(design, changes);
            expect(result.report.issueGroups).not.toContainEqual(
              expect.objectContaining({ rule: group.rule, severity: group.severity }),
            );
            expect(getFailures(result).filter(({ rule }) => !failingRules.includes(rule))).toEqual(
              [],
            );
          }
        }
      }),
      { seed: 507, numRuns: 30 },
    );
  });
});

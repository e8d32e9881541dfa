import { checkStructure } from './check-structure';
import type { CheckReport } from './issue';
import { getWeakMemberIds } from './weak-members';
import { checkRule, createRectangle } from '../../../test/fixtures/structural-fixtures';
import { updateProperties } from '../design/update-properties';
import { generateFraming } from '../framing/generate-framing';
import { evaluateDesign } from '../sizing/evaluation';

function listGroups({ issueGroups }: CheckReport): string[] {
  return issueGroups.map(({ severity, rule }) => `${severity} ${rule}`);
}

describe('a 14 ft deep deck on SPF 2x8 joists', () => {
  const design = createRectangle(192, 168, {
    species: 'spf',
    joistSpacingMm: 610,
    beamSize: '2x12',
  });
  const closerDesign = updateProperties(design, { joistSpacingMm: 305 });

  test('at 24 in the 11 ft 11 in span exceeds the 9 ft 1 in limit', () => {
    expect(checkRule('joist_span', design)).toEqual({
      status: 'fail',
      actualIn: 142.88,
      allowedIn: 109,
    });
  });

  test('at 24 in the joists and the 5/4 decking fail', () => {
    expect(listGroups(evaluateDesign(design).report)).toEqual([
      'fail joist_span',
      'fail decking_span',
    ]);
  });

  test('at 24 in the weak members are exactly the joists', () => {
    const { framing, report } = evaluateDesign(design);
    const joistIds = framing.members.filter(({ type }) => type === 'joist').map(({ id }) => id);
    expect(getWeakMemberIds(report)).toEqual(new Set(joistIds));
  });

  test('at 12 in the span is within the 12 ft 6 in limit', () => {
    expect(checkRule('joist_span', closerDesign)).toEqual({
      status: 'warn',
      actualIn: 142.88,
      allowedIn: 150,
    });
  });

  test('at 12 in only the 90% warning remains', () => {
    expect(listGroups(evaluateDesign(closerDesign).report)).toEqual(['warn joist_span']);
  });

  test('at 12 in no member is weak', () => {
    expect(getWeakMemberIds(evaluateDesign(closerDesign).report).size).toBe(0);
  });
});

describe('checkStructure', () => {
  const { report } = evaluateDesign(createRectangle(192, 160, { footingDepthMm: 200 }));

  test('lists failures before warnings', () => {
    expect(listGroups(report)).toEqual(['fail footing_depth', 'warn joist_span']);
  });

  test('takes its status from the most severe group', () => {
    expect(report.status).toBe('fail');
  });

  test('omits a rule with an issue from passedRules', () => {
    expect(report.passedRules.map(({ rule }) => rule)).not.toContain('joist_span');
  });

  test.each([
    ['joist_span', { joistSize: '2x6' }],
    ['beam_span', { beamSize: '2x6' }],
    ['post_height', { postSize: '4x4' }],
  ] as const)('fails %s when the framing has a smaller size than the design', (ruleId, changes) => {
    const design = createRectangle(192, 144);
    const framing = generateFraming(updateProperties(design, changes));
    expect(checkRule(ruleId, design, framing).status).toBe('fail');
  });

  test('ignores the tributary areas that the layout recorded', () => {
    const design = createRectangle(192, 144);
    const framing = generateFraming(design);
    const footings = framing.footings.map((footing) => ({
      ...footing,
      diameterMm: 203,
      tributaryAreaMm2: 0,
    }));
    expect(listGroups(checkStructure(design, { ...framing, footings }))).toEqual([
      'fail footing_load',
    ]);
  });
});

import {
  describeIssueGroup,
  describePassedRule,
  formatIssueCounts,
  type IssueDescription,
} from './describe-report';
import type { RuleId } from './issue';
import { createDeckWithSpan, createRectangle } from '../../../test/fixtures/structural-fixtures';
import type { DeckDesign } from '../design/deck-design';
import { evaluateDesign } from '../sizing/evaluation';
import type { Units } from '../units/units';

function describeIssue(
  ruleId: RuleId,
  design: DeckDesign,
  units: Units = 'imperial',
): IssueDescription {
  const [group] = evaluateDesign(design).report.issueGroups.filter(({ rule }) => rule === ruleId);
  return describeIssueGroup(group, design.properties, units);
}

describe('describeIssueGroup', () => {
  const design = createRectangle(192, 168, { species: 'hem_fir' });

  test('describes an overspanned joist group in imperial units', () => {
    expect(describeIssue('joist_span', design)).toEqual({
      title: '13 joists span too far',
      measure: {
        label: 'Span',
        actual: `11'-11"`,
        allowedLabel: 'Allowed',
        allowed: `11'-1"`,
        summary: `11'-11" span, 11'-1" allowed`,
        utilization: expect.closeTo(1.07),
      },
      basis: 'Hem-fir 2×8 at 16 in, 40 psf · IRC Table R507.6',
      suggestion: 'Use deeper joists, set them closer together, or add a beam under them.',
    });
  });

  test('formats lengths in metric units', () => {
    expect(describeIssue('joist_span', design, 'metric').measure?.summary).toBe(
      '3.63 m span, 3.38 m allowed',
    );
  });

  test('shows fractions of an inch when rounding would hide the excess', () => {
    expect(describeIssue('joist_span', createDeckWithSpan(142.25, 0)).measure?.summary).toBe(
      `11'-10 1/4" span, 11'-10" allowed`,
    );
  });

  test.each([
    [{ liveLoadPsf: 50 }, '50 + 10 psf'],
    [{ deadLoadPsf: 15 }, '40 + 15 psf'],
  ] as const)('marks the basis as derived for %j', (load, expectedLoad) => {
    expect(describeIssue('joist_span', createRectangle(192, 168, load)).basis).toBe(
      `Southern pine 2×8 at 16 in, ${expectedLoad} · Derived from IRC Table R507.6`,
    );
  });

  test('counts the plies of a beam as one beam', () => {
    expect(describeIssue('beam_span', createRectangle(192, 144, { beamSize: '2x6' })).title).toBe(
      '1 beam spans too far',
    );
  });

  test('has a separate title for the 90% warning', () => {
    expect(describeIssue('joist_span', createDeckWithSpan(135, 0)).title).toBe(
      '13 joists are near their span limit',
    );
  });

  test('labels a minimum as required', () => {
    const { measure } = describeIssue(
      'footing_depth',
      createRectangle(192, 144, { footingDepthMm: 254 }),
    );
    expect(measure?.summary).toBe('10 in depth, 12 in required');
  });

  test('has no utilization where the table has no value', () => {
    const { measure } = describeIssue('joist_cantilever', createDeckWithSpan(150, 6));
    expect(measure).toMatchObject({ allowed: 'None', utilization: null });
  });

  test('has no measure for a condition', () => {
    const freestanding: DeckDesign = {
      ...design,
      attachment: 'freestanding',
      houseEdgeIndexes: [],
    };
    expect(describeIssue('bracing_required', freestanding).measure).toBeNull();
  });
});

describe('describePassedRule', () => {
  const { design, report } = evaluateDesign(createDeckWithSpan(71, 0));
  const descriptions = report.passedRules.map((rule) =>
    describePassedRule(rule, design.properties, 'imperial'),
  );

  test('gives a capacity as a percentage', () => {
    expect(descriptions).toContainEqual(
      expect.objectContaining({ label: 'Joist span', result: '50%' }),
    );
  });

  test('gives a dimension that is met as OK', () => {
    expect(descriptions).toContainEqual(
      expect.objectContaining({ label: 'Decking span', result: 'OK', utilization: null }),
    );
  });
});

describe('formatIssueCounts', () => {
  test.each([
    ['No issues', createRectangle(192, 144)],
    ['1 failure, 2 warnings', createRectangle(192, 160, { footingDepthMm: 200, railing: false })],
  ])('returns "%s"', (expected, design) => {
    expect(formatIssueCounts(evaluateDesign(design).report)).toBe(expected);
  });
});

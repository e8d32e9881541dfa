import { createOutlineDesign } from '../../../../test/fixtures/finish-fixtures';
import {
  checkRule,
  convertToMm,
  createRectangle,
} from '../../../../test/fixtures/structural-fixtures';
import { createTemplateDesign } from '../../design/templates';
import { generateFraming } from '../../framing/generate-framing';
import { checkStructure } from '../check-structure';

describe('guard_required', () => {
  test.each([
    [30, 'pass'],
    [30.1, 'warn'],
  ])('a %d in deck without a railing has status %s', (heightIn, status) => {
    const design = createRectangle(192, 120, { heightMm: convertToMm(heightIn), railing: false });
    expect(checkRule('guard_required', design)).toEqual({
      status,
      actualIn: heightIn,
      allowedIn: 30,
    });
  });

  test('a 48 in deck with a railing passes', () => {
    expect(checkRule('guard_required', createRectangle(192, 120))).toEqual({ status: 'pass' });
  });

  test('the suggestion states that building codes require a guard', () => {
    const design = createRectangle(192, 120, { railing: false });
    const [issue] = checkStructure(design, generateFraming(design)).issues;
    expect(issue.suggestion).toContain('Building codes require a guard');
  });
});

describe('guard_framing', () => {
  test.each([
    ['2x8', 'pass', 7.25],
    ['2x6', 'fail', 5.5],
  ] as const)('a railing on %s joists has status %s', (joistSize, status, actualIn) => {
    const result = checkRule('guard_framing', createRectangle(192, 96, { joistSize }));
    expect(result).toEqual({ status, actualIn, allowedIn: 7.25 });
  });

  test('2x6 joists without a railing pass', () => {
    const design = createRectangle(192, 96, { joistSize: '2x6', railing: false });
    expect(checkRule('guard_framing', design)).toEqual({ status: 'pass' });
  });
});

describe('bracing_required', () => {
  test.each([
    ['straight', 'house', 'pass'],
    ['wraparound', 'house', 'pass'],
    ['octagon', 'house', 'warn'],
    ['straight', 'freestanding', 'warn'],
  ] as const)('shape %s with attachment %s has status %s', (shape, attachment, status) => {
    expect(checkRule('bracing_required', createTemplateDesign({ shape, attachment })).status).toBe(
      status,
    );
  });

  test.each([
    [24, 'pass'],
    [24.1, 'warn'],
  ])('a ledger that stops %d in short of one end has status %s', (shortfallIn, status) => {
    const rectangle = createRectangle(192, 120);
    const [origin, ...otherVertices] = rectangle.vertices;
    const vertices = [origin, { x: convertToMm(192 - shortfallIn), y: 0 }, ...otherVertices];
    expect(checkRule('bracing_required', { ...rectangle, vertices }).status).toBe(status);
  });

  test.each([
    [11, 'pass'],
    [9, 'warn'],
  ])('two %d ft ledgers around a house corner of a 20 ft deck have status %s', (wallFt, status) => {
    // prettier-ignore
    const design = createOutlineDesign([[0, wallFt], [wallFt, wallFt], [wallFt, 0], [20, 0], [20, 20], [0, 20]], [0, 1]);

    expect(checkRule('bracing_required', design).status).toBe(status);
  });
});

describe('roof_not_checked', () => {
  test.each([
    ['octagon', 'pass'],
    ['gazebo', 'warn'],
  ] as const)('shape %s has status %s', (shape, status) => {
    const design = createTemplateDesign({ shape, attachment: 'freestanding' });
    expect(checkRule('roof_not_checked', design).status).toBe(status);
  });

  test('a gazebo between two ledgers warns although it has no post', () => {
    const design = {
      ...createRectangle(192, 120),
      shape: 'gazebo' as const,
      houseEdgeIndexes: [0, 2],
    };
    expect(checkRule('roof_not_checked', design).status).toBe('warn');
  });

  test('the warning covers every post and footing under the roof', () => {
    const design = createTemplateDesign({ shape: 'gazebo', attachment: 'freestanding' });
    const framing = generateFraming(design);
    const group = checkStructure(design, framing).issueGroups.find(
      ({ rule }) => rule === 'roof_not_checked',
    );
    const expectedIds = [...framing.loadPath.bearings, ...framing.footings].map(({ id }) => id);
    expect(group?.memberIds).toEqual(expectedIds);
  });
});

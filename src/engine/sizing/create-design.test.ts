import { createDesign } from './create-design';
import { evaluateDesign } from './evaluation';
import { ATTACHMENTS, SHAPES } from '../design/deck-design';
import { getDefaultSize } from '../design/templates';

const UNAVOIDABLE_WARNINGS = ['bracing_required', 'roof_not_checked'];

describe.each(SHAPES)('the %s template', (shape) => {
  const { widthMm, depthMm } = getDefaultSize(shape, 'imperial');
  const cases = ATTACHMENTS.flatMap((attachment) =>
    [0.5, 1, 2].map((scale) => ({ attachment, scale })),
  );

  test.each(cases)(
    'has no avoidable issue with attachment $attachment at scale $scale',
    ({ attachment, scale }) => {
      const design = createDesign({
        shape,
        attachment,
        widthMm: widthMm * scale,
        depthMm: depthMm * scale,
      });
      const { issueGroups } = evaluateDesign(design).report;
      expect(issueGroups.filter(({ rule }) => !UNAVOIDABLE_WARNINGS.includes(rule))).toEqual([]);
    },
  );
});

describe('createDesign', () => {
  const straight = { shape: 'straight', attachment: 'house' } as const;

  test('frames 16 x 12 ft with 2x8 joists at 16 in and a double 2x10 on 6x6 posts', () => {
    expect(createDesign(straight).properties).toMatchObject({
      joistSize: '2x8',
      joistSpacingMm: 406,
      beamSize: '2x10',
      beamPlies: 2,
      interiorBeamCount: 0,
      postSize: '6x6',
    });
  });

  test('adds one stair on the edge opposite the house', () => {
    expect(createDesign(straight).properties.stairs).toMatchObject([{ edgeIndex: 2 }]);
  });

  test('adds no stair when every edge is shorter than 36 in', () => {
    const design = createDesign({ shape: 'octagon', attachment: 'freestanding', widthMm: 1829 });
    expect(design.properties.stairs).toEqual([]);
  });

  test('gives a metric project round metric dimensions', () => {
    const { vertices, properties } = createDesign({ ...straight, units: 'metric' });
    expect(vertices[2]).toEqual({ x: 4800, y: 3600 });
    expect(properties).toMatchObject({
      heightMm: 1200,
      stairs: [{ widthMm: 1200, offsetMm: expect.closeTo(1800) }],
    });
  });

  test('sizes the largest deck so that it passes', () => {
    const design = createDesign({ ...straight, widthMm: 30480, depthMm: 30480 });
    expect(evaluateDesign(design).report.status).toBe('pass');
  });

  test.each([100, 1e9, NaN])('throws a RangeError for widthMm %d', (widthMm) => {
    expect(() => createDesign({ ...straight, widthMm })).toThrow(RangeError);
  });
});

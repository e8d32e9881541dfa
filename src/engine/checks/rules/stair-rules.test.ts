import {
  checkRule,
  convertToMm,
  createRectangle,
} from '../../../../test/fixtures/structural-fixtures';
import type { DeckDesign, Shape, Stair } from '../../design/deck-design';
import { createTemplateDesign } from '../../design/templates';
import { updateProperties } from '../../design/update-properties';
import { generateFraming } from '../../framing/generate-framing';
import { checkStructure } from '../check-structure';

const STAIR: Stair = { edgeIndex: 2, widthMm: convertToMm(48), offsetMm: 0 };

function createDeckWithStair(stair: Partial<Stair>, heightIn = 48): DeckDesign {
  return createRectangle(192, 120, {
    heightMm: convertToMm(heightIn),
    stairs: [{ ...STAIR, ...stair }],
  });
}

describe('stair_width', () => {
  test.each([
    [36, 'pass'],
    [35.9, 'fail'],
  ])('a %d in stair has status %s', (widthIn, status) => {
    const design = createDeckWithStair({ widthMm: convertToMm(widthIn) });
    expect(checkRule('stair_width', design)).toEqual({ status, actualIn: widthIn, allowedIn: 36 });
  });

  test('the issue names only the stringers of the narrow stair', () => {
    const design = createRectangle(192, 120, {
      stairs: [STAIR, { edgeIndex: 2, widthMm: 762, offsetMm: 3000 }],
    });
    const [group] = checkStructure(design, generateFraming(design)).issueGroups;
    expect(group.memberIds).toEqual([
      'stair-1-stringer-0',
      'stair-1-stringer-1',
      'stair-1-stringer-2',
    ]);
  });
});

describe('stair_clear_width', () => {
  test('a 36 in stair with both guards outside its stringers has 32 in clear', () => {
    const design = createDeckWithStair({ widthMm: convertToMm(36) });

    expect(checkRule('stair_clear_width', design)).toEqual({
      status: 'pass',
      actualIn: 32,
      allowedIn: 31.5,
    });
  });

  test.each([
    [40.5, 'pass', 31.5],
    [40.4, 'fail', 31.4],
  ])('a %d in stair along the house wall has status %s', (widthIn, status, actualIn) => {
    const design = createDeckWithStair({ edgeIndex: 1, widthMm: convertToMm(widthIn) });

    expect(checkRule('stair_clear_width', design)).toEqual({ status, actualIn, allowedIn: 31.5 });
  });

  test('a flight of three risers has no handrail to narrow it', () => {
    const design = createDeckWithStair({ edgeIndex: 1, widthMm: convertToMm(36) }, 23);

    expect(checkRule('stair_clear_width', design).actualIn).toBe(36);
  });
});

describe('stair_rise', () => {
  test.each([
    [151, 'pass'],
    [151.1, 'fail'],
  ])('a flight that climbs %d in has status %s', (heightIn, status) => {
    const result = checkRule('stair_rise', createDeckWithStair({}, heightIn));
    expect(result).toEqual({ status, actualIn: heightIn, allowedIn: 151 });
  });
});

describe('stair_riser_height', () => {
  test.each([
    [7.75, 'pass'],
    [7.85, 'fail'],
  ])('a %d in riser has status %s', (riserIn, status) => {
    const design = createDeckWithStair({});
    const framing = generateFraming(design);
    const stairFlights = [{ ...framing.stairFlights[0], riserHeightMm: convertToMm(riserIn) }];
    const result = checkRule('stair_riser_height', design, { ...framing, stairFlights });
    expect(result).toEqual({ status, actualIn: riserIn, allowedIn: 7.75 });
  });
});

describe('stringer_span', () => {
  test.each([
    [72, 'pass'],
    [72.1, 'fail'],
  ])('a stringer with %d in from its header to the pad has status %s', (spanIn, status) => {
    const design = createDeckWithStair({});
    const framing = generateFraming(design);
    const shiftMm = convertToMm(spanIn) - framing.loadPath.stringers[0].spanMm;
    const members = framing.members.map((member) => ({
      ...member,
      profile: member.profile?.map((point) =>
        point.z < 1 ? { ...point, y: point.y + shiftMm } : point,
      ),
    }));
    expect(checkRule('stringer_span', design, { ...framing, members })).toEqual({
      status,
      actualIn: spanIn,
      allowedIn: 72,
    });
  });

  test('a flight of 14 treads with a middle header passes', () => {
    expect(checkRule('stringer_span', createDeckWithStair({}, 116)).status).toBe('pass');
  });
});

describe('stair_fit', () => {
  test.each([
    [144, 'pass'],
    [144.1, 'fail'],
  ])('a 48 in stair at %d in along a 192 in edge has status %s', (offsetIn, status) => {
    const design = createDeckWithStair({ offsetMm: convertToMm(offsetIn) });
    expect(checkRule('stair_fit', design).status).toBe(status);
  });
});

describe('stair_collision', () => {
  test('two stairs that only touch pass', () => {
    const design = createRectangle(192, 120, {
      stairs: [STAIR, { ...STAIR, offsetMm: convertToMm(48) }],
    });
    expect(checkRule('stair_collision', design).status).toBe('pass');
  });

  test.each<[string, Shape, Stair[]]>([
    ['another stair', 'straight', [STAIR, { ...STAIR, offsetMm: convertToMm(47) }]],
    ['the house', 'straight', [{ ...STAIR, edgeIndex: 0 }]],
    ['the deck', 'u', [{ ...STAIR, edgeIndex: 3 }]],
  ])('a stair that runs into %s fails', (obstacle, shape, stairs) => {
    const design = updateProperties(createTemplateDesign({ shape, attachment: 'house' }), {
      heightMm: 2438,
      stairs,
    });
    expect(checkStructure(design, generateFraming(design)).issues).toContainEqual(
      expect.objectContaining({
        rule: 'stair_collision',
        severity: 'fail',
        suggestion: expect.stringContaining(`runs into ${obstacle}`),
      }),
    );
  });
});

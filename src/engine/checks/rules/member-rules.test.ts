import { createOutlineDesign, filterMembers } from '../../../../test/fixtures/finish-fixtures';
import {
  checkRule,
  convertToMm,
  createRectangle,
  measureMembers,
  moveMembers,
  removeMembers,
} from '../../../../test/fixtures/structural-fixtures';
import { createTemplateDesign } from '../../design/templates';
import { generateFraming } from '../../framing/generate-framing';
import { isRimSupported } from '../../loads/rim-support';
import { checkStructure } from '../check-structure';

describe('member_unsupported', () => {
  const design = createRectangle(192, 120, {
    stairs: [{ edgeIndex: 2, widthMm: 1219, offsetMm: 600 }],
  });
  const framing = generateFraming(design);
  const lowDesign = createRectangle(192, 120, { heightMm: 381 });
  const lowFraming = generateFraming(lowDesign);

  test('the generated framing on posts passes', () => {
    expect(checkStructure(design, framing).status).toBe('pass');
  });

  test('the generated framing on piers passes', () => {
    expect(checkStructure(lowDesign, lowFraming).status).toBe('pass');
  });

  test.each(['ledger', 'beam', 'post', 'stair_header', 'stair_post'])(
    'removing every %s fails',
    (removedType) => {
      const changed = removeMembers(framing, ({ type }) => type === removedType);
      expect(checkRule('member_unsupported', design, changed).status).toBe('fail');
    },
  );

  test.each([
    ['ledger', { y: 100 }],
    ['beam', { y: 150 }],
    ['beam', { z: -10 }],
    ['post', { y: 100 }],
    ['post', { x: 250 }],
    ['post', { z: -10 }],
    ['stair_header', { z: -10 }],
  ])('moving every %s by %j fails', (movedType, offset) => {
    const changed = moveMembers(framing, ({ type }) => type === movedType, offset);
    expect(checkRule('member_unsupported', design, changed).status).toBe('fail');
  });

  test.each(framing.loadPath.bearings)('removing only $id fails the check', ({ id }) => {
    const changed = removeMembers(framing, (member) => member.id === id);
    expect(checkStructure(design, changed).status).toBe('fail');
  });

  test('removing the beam under an edge that no joist ends on fails', () => {
    const vertices = design.vertices.map((vertex, index) =>
      index === 3 ? { ...vertex, x: 150 } : vertex,
    );
    const skewedDesign = { ...design, vertices };
    const skewedFraming = generateFraming(skewedDesign);
    const changed = removeMembers(
      skewedFraming,
      ({ type, start, end }) => type === 'beam' && Math.max(start.x, end.x) < 500,
    );
    expect(checkRule('member_unsupported', skewedDesign, skewedFraming).status).toBe('pass');
    expect(checkRule('member_unsupported', skewedDesign, changed).status).toBe('fail');
  });

  test('an outline too narrow for a joist fails', () => {
    // prettier-ignore
    const sliver = createOutlineDesign([[0, 0], [100, 0], [50, 0.01]], []);

    expect(checkRule('member_unsupported', sliver).status).toBe('fail');
  });

  test('a joist that ends beside a nearly parallel rim does not support that rim', () => {
    const { joists } = measureMembers([['joist', [2, 0], [2, 60]]]);
    const rim = { ...joists[0].member, start: { x: 0, y: 0, z: 0 }, end: { x: 40, y: 3048, z: 0 } };

    expect(isRimSupported(rim, { ...framing.loadPath, beams: [], joists })).toBe(false);
  });

  test('a stair header beside a rim does not support that rim', () => {
    const [rim] = filterMembers(framing.members, 'rim');
    const headers = framing.loadPath.beams.filter(({ plies }) => plies[0].type === 'stair_header');

    expect(isRimSupported(rim, { ...framing.loadPath, beams: headers, joists: [] })).toBe(false);
  });

  test('removing the footing of a post fails', () => {
    const changed = { ...framing, footings: framing.footings.slice(1) };
    expect(checkRule('member_unsupported', design, changed).status).toBe('fail');
  });

  test('moving a footing until its post overhangs it fails', () => {
    const [first, ...others] = framing.footings;
    const center = { x: first.center.x + first.diameterMm / 2 - 50, y: first.center.y };
    const changed = { ...framing, footings: [{ ...first, center }, ...others] };
    expect(checkRule('member_unsupported', design, changed).status).toBe('fail');
  });

  test('removing the footing of a pier fails', () => {
    const changed = { ...lowFraming, footings: lowFraming.footings.slice(1) };
    expect(checkRule('member_unsupported', lowDesign, changed).status).toBe('fail');
  });
});

describe('ground_clearance', () => {
  test.each([
    [12.25, 'pass'],
    [12.15, 'fail'],
  ])('2x12 framing under 5/4 decking at a height of %d in has status %s', (heightIn, status) => {
    const design = createRectangle(192, 120, {
      heightMm: convertToMm(heightIn),
      joistSize: '2x12',
      beamSize: '2x12',
    });
    expect(checkRule('ground_clearance', design)).toEqual({
      status,
      actualIn: 12.25,
      allowedIn: heightIn,
    });
  });

  test('a flush beam below grade fails although its joists fit', () => {
    const design = createRectangle(192, 120, { heightMm: 254, beamSize: '2x10' });
    expect(checkRule('ground_clearance', design)).toEqual({
      status: 'fail',
      actualIn: 10.25,
      allowedIn: 10,
    });
  });
});

describe('member_length', () => {
  test.each([
    [240, 'pass'],
    [240.1, 'fail'],
  ])('a %d in joist has status %s', (lengthIn, status) => {
    const result = checkRule('member_length', createRectangle(192, lengthIn + 3));
    expect(result).toEqual({ status, actualIn: lengthIn, allowedIn: 240 });
  });
});

describe('roof_member_length', () => {
  test.each([
    [350, 'pass'],
    [360, 'fail'],
  ])('a gazebo %d in across has status %s', (widthIn, status) => {
    const design = createTemplateDesign({
      shape: 'gazebo',
      attachment: 'freestanding',
      widthMm: convertToMm(widthIn),
    });

    expect(checkRule('roof_member_length', design)).toMatchObject({ status, allowedIn: 240 });
  });

  test('a header along a 21 ft edge fails', () => {
    const design = { ...createRectangle(252, 120), shape: 'gazebo' as const };

    expect(checkRule('roof_member_length', design).status).toBe('fail');
  });
});

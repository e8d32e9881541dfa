import { generateFraming } from './generate-framing';
import {
  createShapeDesign,
  filterMembers,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import { generateMembers, getXPositionsIn } from '../../../test/fixtures/framing-fixtures';
import { createRectangle } from '../../../test/fixtures/structural-fixtures';
import { getDistance } from '../geometry/point';

describe('the posts of a straight beam', () => {
  test.each([
    ['leave a 12 in cantilever at each end', 192, [12, 96, 180]],
    ['leave up to 15 in where that saves a post', 120, [12.756, 107.244]],
    ['leave at most a quarter of the adjacent span', 48, [8, 40]],
    ['are a single post under a 24 in beam', 24, [12]],
  ])('%s', (_, widthIn, expectedIn) => {
    expect(getXPositionsIn(generateMembers(createRectangle(widthIn, 144), 'post'))).toEqual(
      expectedIn,
    );
  });

  test('are evenly spaced within maxPostSpacingMm', () => {
    const design = createRectangle(192, 144, { maxPostSpacingMm: 1500 });
    expect(getXPositionsIn(generateMembers(design, 'post'))).toEqual([12, 68, 124, 180]);
  });

  test('reach from the top of the footing to the underside of the beam', () => {
    const [post] = generateMembers(createRectangle(192, 144, { heightMm: 1219.2 }), 'post');
    expect(getHeightsIn(post)).toEqual([2, 30.5]);
  });
});

test.each(['octagon', 'gazebo'] as const)('the %s has exactly one post in each corner', (shape) => {
  const design = createShapeDesign(shape);
  const cornerIndexes = generateMembers(design, 'post').map((post) =>
    design.vertices.findIndex((vertex) => getDistance(vertex, post.start) < 125),
  );
  expect(cornerIndexes.sort()).toEqual([...design.vertices.keys()]);
});

test('an angled beam that ends at a house wall has a post centered on its footing', () => {
  const design = { ...createShapeDesign('custom'), houseEdgeIndexes: [0, 1] };
  const { members, footings } = generateFraming(design);
  const eccentricPosts = filterMembers(members, 'post').filter((post) =>
    footings.every((footing) => getDistance(footing.center, post.start) > 1),
  );
  expect(eccentricPosts).toEqual([]);
});

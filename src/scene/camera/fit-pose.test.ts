import { fitPose, getPresetOrientation, type CameraPreset } from './fit-pose';
import { getCameraPosition } from './orbit-pose';
import {
  createTestContent,
  projectPoints,
  TABLET_SIZE,
} from '../../../test/fixtures/scene-fixtures';
import type { DeckModel } from '../../engine/deck-model';
import { SHAPES } from '../../engine/design/deck-design';
import { getBounds } from '../../engine/geometry/bounds';
import { createSceneLayout } from '../scene-layout';

const PRESETS: CameraPreset[] = ['corner', 'front', 'side', 'top'];
const SIZES = [TABLET_SIZE, { width: 320, height: 1000 }, { width: 850, height: 240 }];

function getPresetPose(model: DeckModel, preset: CameraPreset, size = TABLET_SIZE) {
  const layout = createSceneLayout(model);
  return fitPose(getPresetOrientation(preset, layout), layout, size);
}

describe.each([254, 1219, 6096])('at a height of %d mm', (heightMm) => {
  test.each(SHAPES)('every preset shows all members of the %s deck in every window', (shape) => {
    const { model } = createTestContent(shape, { heightMm });
    const points = model.members.flatMap(({ start, end }) => [start, end]);
    const croppedViews = SIZES.flatMap((size) =>
      PRESETS.filter((preset) => {
        const pose = getPresetPose(model, preset, size);
        const { minX, minY, maxX, maxY } = getBounds(projectPoints(points, pose, size));
        return minX < 0 || minY < 0 || maxX > size.width || maxY > size.height;
      }).map((preset) => ({ preset, size })),
    );
    expect(croppedViews).toEqual([]);
  });
});

test('the Front preset faces the house', () => {
  const { model } = createTestContent();
  const rotatedModel = { ...model, design: { ...model.design, houseEdgeIndexes: [2] } };
  expect(getCameraPosition(getPresetPose(rotatedModel, 'front')).y).toBeLessThan(0);
});

describe('the Top preset', () => {
  const pose = getPresetPose(createTestContent('straight', { stairs: [] }).model, 'top');

  test('matches the plan: x runs right and y runs down', () => {
    const corners = projectPoints(
      [
        { x: 0, y: 0, z: 0 },
        { x: 4876.8, y: 3657.6, z: 0 },
      ],
      pose,
    );
    expect(corners.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
      [173, 80],
      [1027, 720],
    ]);
  });

  test('is orthographic', () => {
    const [bottom, top] = projectPoints(
      [
        { x: 0, y: 0, z: 0 },
        { x: 0, y: 0, z: 3000 },
      ],
      pose,
    );
    expect(top).toEqual({ x: expect.closeTo(bottom.x), y: expect.closeTo(bottom.y) });
  });
});

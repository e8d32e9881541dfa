import { createHouseDisplaySelector } from './house-display';
import { createTestContent, TABLET_SIZE } from '../../../test/fixtures/scene-fixtures';
import type { Shape } from '../../engine/design/deck-design';
import { fitPose, getPresetOrientation, type CameraPreset } from '../camera/fit-pose';
import type { Orientation } from '../camera/orbit-pose';
import { createSceneLayout } from '../scene-layout';

function getDisplay(shape: Shape, view: CameraPreset | Orientation) {
  const { model } = createTestContent(shape);
  const layout = createSceneLayout(model);
  const orientation = typeof view === 'string' ? getPresetOrientation(view, layout) : view;
  return createHouseDisplaySelector(model)(fitPose(orientation, layout, TABLET_SIZE));
}

describe.each(['straight', 'l', 'u', 'wraparound', 'custom'] as const)(
  'the house of the %s deck',
  (shape) => {
    test.each(['corner', 'front', 'side'] as const)('is solid in the %s view', (preset) => {
      expect(getDisplay(shape, preset)).toBe('solid');
    });

    test('is translucent from behind', () => {
      expect(getDisplay(shape, { azimuthRad: Math.PI, elevationRad: 0.3 })).toBe('translucent');
    });
  },
);

test('the house is translucent when it hides one leg of a wrap-around', () => {
  expect(getDisplay('wraparound', { azimuthRad: -0.8, elevationRad: 0.3 })).toBe('translucent');
});

test('the house has no eaves in the Top view', () => {
  expect(getDisplay('straight', 'top')).toBe('plan');
});

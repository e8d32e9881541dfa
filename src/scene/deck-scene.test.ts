import * as fc from 'fast-check';
import { Mesh } from 'three';

import { fitPose, getPresetOrientation } from './camera/fit-pose';
import { buildDeckScene, createSceneResources } from './deck-scene';
import { createSceneLayout } from './scene-layout';
import { designArbitrary } from '../../test/fixtures/design-arbitraries';
import { TABLET_SIZE } from '../../test/fixtures/scene-fixtures';
import { buildDeckModel } from '../engine/deck-model';

test('every design builds without a DOM into finite vertices and a finite camera', async () => {
  const resources = createSceneResources();
  await fc.assert(
    fc.property(designArbitrary, (design) => {
      const model = buildDeckModel(design);
      const layout = createSceneLayout(model);
      const { scene, prepareView } = buildDeckScene(
        { model, mode: 'finished', weakMemberIds: new Set() },
        resources,
      );
      const camera = prepareView(
        fitPose(getPresetOrientation('corner', layout), layout, TABLET_SIZE),
        TABLET_SIZE,
      );
      const invalidNames = camera.matrixWorld.elements.includes(NaN) ? ['camera'] : [];
      scene.traverse((object) => {
        if (object instanceof Mesh && object.geometry.attributes.position.array.includes(NaN)) {
          invalidNames.push(object.name);
        }
      });
      expect(invalidNames).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

import { Box3, type Mesh } from 'three';

import { createDeckGroup } from './deck-meshes';
import { createSceneResources } from './deck-scene';
import type { SceneContent } from './scene-content';
import { createTestContent, getSignedVolumeMm3 } from '../../test/fixtures/scene-fixtures';
import { getArea } from '../engine/geometry/polygon';
import { sumItems } from '../engine/materials/collections';
import { getMemberFootprint } from '../engine/members/member-prism';

const { materials } = createSceneResources();

function getMesh(content: SceneContent, name: string) {
  return createDeckGroup(content, materials).getObjectByName(name) as Mesh;
}

function getRedToBlueRatio({ geometry }: Mesh) {
  return geometry.attributes.color.getX(0) / geometry.attributes.color.getZ(0);
}

test('diagonal decking on an octagon has the volume of its trimmed boards', () => {
  const content = createTestContent('octagon', {
    deckingType: 'composite',
    deckingAngleDeg: 45,
    stairs: [],
  });
  const boards = content.model.members.filter((member) => member.material === 'composite');
  const expectedMm3 = sumItems(
    boards,
    (board) => getArea(getMemberFootprint(board)) * board.depthMm,
  );
  expect(getSignedVolumeMm3(getMesh(content, 'composite-members')) / expectedMm3).toBeCloseTo(1, 4);
});

test('the top of the decking is at the deck height', () => {
  const content = createTestContent('straight', { deckingType: 'composite', heightMm: 1500 });
  expect(new Box3().setFromObject(getMesh(content, 'composite-members')).max.y).toBeCloseTo(1500);
});

test('framing mode ends at the top of the joists', () => {
  const content = {
    ...createTestContent('straight', { heightMm: 1500 }),
    mode: 'framing',
  } as const;
  expect(new Box3().setFromObject(getMesh(content, 'wood-members')).max.y).toBeCloseTo(1474.6);
});

test.each([
  ['finished', true],
  ['framing', false],
] as const)('in %s mode the visibility of the gazebo roof is %s', (mode, isVisible) => {
  expect(getMesh({ ...createTestContent('gazebo'), mode }, 'gazebo-roof').visible).toBe(isVisible);
});

test('redwood is redder than spruce-pine-fir', () => {
  const [redwood, spf] = (['redwood', 'spf'] as const).map((species) =>
    getRedToBlueRatio(getMesh(createTestContent('straight', { species }), 'wood-members')),
  );
  expect(redwood).toBeGreaterThan(2 * spf);
});

test('composite decking has its composite color', () => {
  const content = createTestContent('straight', {
    deckingType: 'composite',
    compositeColor: 'slate',
  });
  expect(getRedToBlueRatio(getMesh(content, 'composite-members'))).toBeCloseTo(0.85, 1);
});

test('a deck without weak members has no red mesh', () => {
  expect(getMesh(createTestContent(), 'weak-members').visible).toBe(false);
});

test('the red mesh is exactly the weak joist', () => {
  const content = createTestContent();
  const joist = content.model.members.filter((member) => member.type === 'joist')[3];
  const mesh = getMesh({ ...content, weakMemberIds: new Set([joist.id]) }, 'weak-members');
  expect(getSignedVolumeMm3(mesh) / (joist.lengthMm * joist.widthMm * joist.depthMm)).toBeCloseTo(
    1,
    3,
  );
});

test('a weak footing is red down to its depth', () => {
  const content = createTestContent('straight', { footingDepthMm: 1000 });
  const mesh = getMesh(
    { ...content, weakMemberIds: new Set([content.model.footings[0].id]) },
    'weak-members',
  );
  expect(new Box3().setFromObject(mesh).min.y).toBe(-1000);
});

test('the weak overlay is drawn without a depth test', () => {
  const content = createTestContent();
  const overlay = getMesh(
    { ...content, weakMemberIds: new Set([content.model.members[0].id]) },
    'weak-overlay',
  );
  expect(overlay).toMatchObject({ visible: true, material: { depthTest: false } });
});

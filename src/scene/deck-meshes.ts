import { Color, Group, Mesh } from 'three';

import { createMesh, createShadowCaster } from './geometry/create-mesh';
import { createVerticalPrism } from './geometry/face';
import { GeometryBuilder } from './geometry/geometry-builder';
import { addMember } from './geometry/member-geometry';
import { movePoint3, scaleVector3, UP } from './geometry/vector3';
import { HOUSE_COLORS } from './house/house-style';
import type { SceneContent, ViewMode } from './scene-content';
import type { SceneMaterials } from './scene-materials';
import type { DeckModel } from '../engine/deck-model';
import { COMPOSITE_COLOR_VALUES, SPECIES_COLORS } from '../engine/design/material-colors';
import type { Footing } from '../engine/framing/framing';
import { createCirclePoints } from '../engine/geometry/circle-points';
import { offsetVertices } from '../engine/geometry/edge-coordinates';
import type { FramingMember } from '../engine/members/member';
import { getMemberFootprint, type Prism } from '../engine/members/member-prism';
import { LANDING_THICKNESS_MM } from '../engine/stairs/stair-dimensions';

type Builders = Record<
  'wood' | 'composite' | 'weak' | 'concrete' | 'paint' | 'shingles',
  GeometryBuilder
>;

/** Wood reflects some light untinted. Without it, redwood resembles the red of a weak member. */
const WOOD_REFLECTION = { color: new Color('#c0c2a4'), weight: 0.16 };
const FOOTING_SIDE_COUNT = 16;
const POST_BASE = { heightMm: 75, thicknessMm: 3, color: new Color('#9aa0a4') };
/** The shingles lie on the roof planes, and the ceiling is the underside of the sheathing. */
const ROOFING = { shingleThicknessMm: 20, sheathingThicknessMm: 12.7 };

function isFinishMember({ category, type }: FramingMember): boolean {
  return (
    category === 'decking' || category === 'railing' || ['tread', 'nosing', 'riser'].includes(type)
  );
}

function addMembers(builders: Builders, { model, mode, weakMemberIds }: SceneContent): void {
  const { species, compositeColor } = model.design.properties;
  const colors = {
    wood: new Color(SPECIES_COLORS[species]).lerp(WOOD_REFLECTION.color, WOOD_REFLECTION.weight),
    composite: new Color(COMPOSITE_COLOR_VALUES[compositeColor]),
  };
  model.members.forEach((member, index) => {
    const isWeak = weakMemberIds.has(member.id);
    if (mode === 'framing' && isFinishMember(member) && !isWeak) return;
    const kind = member.material === 'composite' ? 'composite' : 'wood';
    addMember(builders[isWeak ? 'weak' : kind], member, colors[kind], index);
  });
}

function createFootingPrism({ center, diameterMm, depthMm, topMm }: Footing): Prism {
  const outline = createCirclePoints(center, diameterMm / 2, FOOTING_SIDE_COUNT);
  return createVerticalPrism(outline, { min: -depthMm, max: topMm });
}

function addFoundations(builders: Builders, { model, weakMemberIds }: SceneContent): void {
  for (const footing of model.footings) {
    const builder = weakMemberIds.has(footing.id) ? builders.weak : builders.concrete;
    builder.addPrism(createFootingPrism(footing), HOUSE_COLORS.concrete);
  }
  for (const { landing } of model.stairFlights) {
    builders.concrete.addPrism(
      createVerticalPrism(landing, { min: -LANDING_THICKNESS_MM, max: 0 }),
      HOUSE_COLORS.concrete,
    );
  }
  const postIds = new Set(model.footings.flatMap((footing) => footing.postIds));
  for (const post of model.framing.members.filter((member) => postIds.has(member.id))) {
    const outline = offsetVertices(getMemberFootprint(post), POST_BASE.thicknessMm);
    const heights = {
      min: post.start.z,
      max: Math.min(post.start.z + POST_BASE.heightMm, post.end.z),
    };
    builders.paint.addPrism(createVerticalPrism(outline, heights), POST_BASE.color);
  }
}

function addRoofing(builders: Builders, { roofPlanes, design }: DeckModel): void {
  const ceilingColor = new Color(SPECIES_COLORS[design.properties.species]);
  for (const plane of roofPlanes) {
    const ceiling = plane.map((point) => movePoint3(point, UP, -ROOFING.sheathingThicknessMm));
    builders.paint.addPrism(
      { base: ceiling, extrusion: scaleVector3(UP, ROOFING.sheathingThicknessMm) },
      ceilingColor,
    );
    builders.shingles.addPrism(
      { base: plane, extrusion: scaleVector3(UP, ROOFING.shingleThicknessMm) },
      HOUSE_COLORS.shingles,
    );
  }
}

/**
 * Returns the weak members, and a translucent copy without a depth test. The copy has a lower
 * opacity in framing mode, where it would tint the passing members in front of it red.
 */
function createWeakMeshes(
  builder: GeometryBuilder,
  mode: ViewMode,
  materials: SceneMaterials,
): Mesh[] {
  const solid = createShadowCaster('weak-members', builder, materials.weak);
  const overlay = new Mesh(
    solid.geometry,
    mode === 'finished' ? materials.weakOverlay : materials.faintWeakOverlay,
  );
  overlay.name = 'weak-overlay';
  overlay.visible = solid.visible;
  overlay.renderOrder = 1;
  solid.renderOrder = 2;
  return [overlay, solid];
}

/** Returns the deck as one mesh for each material. */
export function createDeckGroup(content: SceneContent, materials: SceneMaterials): Group {
  const builders: Builders = {
    wood: new GeometryBuilder(),
    composite: new GeometryBuilder(),
    weak: new GeometryBuilder(),
    concrete: new GeometryBuilder(),
    paint: new GeometryBuilder(),
    shingles: new GeometryBuilder(),
  };
  addMembers(builders, content);
  addFoundations(builders, content);
  if (content.mode === 'finished') addRoofing(builders, content.model);
  return new Group().add(
    createShadowCaster('wood-members', builders.wood, materials.wood),
    createShadowCaster('composite-members', builders.composite, materials.composite),
    createShadowCaster('footings', builders.concrete, materials.concrete),
    createShadowCaster('gazebo-roof', builders.shingles, materials.shingles),
    createMesh('post-bases-and-sheathing', builders.paint, materials.paint),
    ...createWeakMeshes(builders.weak, content.mode, materials),
  );
}

import { Color } from 'three';

import type { DeckModel } from '../../engine/deck-model';

export const HOUSE_COLORS = {
  siding: new Color('#9db0be'),
  trim: new Color('#ffffff'),
  shutter: new Color('#2c3945'),
  metal: new Color('#141516'),
  lamp: new Color('#ffe9b8'),
  concrete: new Color('#cfccc4'),
  shingles: new Color('#74726f'),
};

export const STORY_HEIGHT_MM = 2850;
export const HOUSE_ROOF_PITCH = 0.55;
export const EAVE_OVERHANG_MM = 350;
export const FASCIA_HEIGHT_MM = 170;

const MAX_FOUNDATION_HEIGHT_MM = 500;
const GAZEBO_CLEARANCE_MM = 200;

/** Heights above grade. The floor is level with the deck. */
export type HouseLevels = { foundationTopMm: number; floorMm: number; wallTopMm: number };

export function getHouseLevels({ design, roofPlanes }: DeckModel): HouseLevels {
  const floorMm = design.properties.heightMm;
  const gazeboHeightsMm = roofPlanes.flat().map((point) => point.z + GAZEBO_CLEARANCE_MM);
  return {
    foundationTopMm: Math.min(MAX_FOUNDATION_HEIGHT_MM, floorMm / 2),
    floorMm,
    wallTopMm: Math.max(floorMm + STORY_HEIGHT_MM, ...gazeboHeightsMm),
  };
}

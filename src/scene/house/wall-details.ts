import type { RGB } from 'three';

import { HOUSE_COLORS, type HouseLevels } from './house-style';
import type { WallArea } from './wall-openings';
import { createCenteredInterval } from '../../engine/geometry/centered-interval';
import { createEdgeRectangle, getEdgePoint } from '../../engine/geometry/edge-coordinates';
import { expandInterval, getIntervalCenter, splitInterval } from '../../engine/geometry/interval';
import { createPoint3 } from '../../engine/geometry/point';
import type { Edge } from '../../engine/geometry/polygon';
import { createFace, createVerticalPrism, type Face } from '../geometry/face';
import { UNUSED_MAPPING, type GeometryBuilder } from '../geometry/geometry-builder';
import { scaleVector3, UP } from '../geometry/vector3';

/** A wall, and the builders that receive its details. */
type WallContext = { wall: Edge; paint: GeometryBuilder; glass: GeometryBuilder };

/** `depthMm` is the distance that a part projects from the wall. */
type Molding = { widthMm: number; depthMm: number };
type PaneGrid = { columnCount: number; rowCount: number };

const CASING: Molding = { widthMm: 90, depthMm: 32 };
const SILL: Molding = { widthMm: 45, depthMm: 65 };
const THRESHOLD: Molding = { widthMm: 25, depthMm: 55 };
const MEETING_RAIL: Molding = { widthMm: 55, depthMm: 20 };
const DOOR_STILE: Molding = { widthMm: 95, depthMm: 18 };
const MUNTIN: Molding = { widthMm: 16, depthMm: 14 };
const SHUTTER: Molding = { widthMm: 330, depthMm: 24 };
const CORNER_BOARD: Molding = { widthMm: 110, depthMm: 22 };
const FRIEZE: Molding = { widthMm: 160, depthMm: 16 };
const WINDOW_PANES: PaneGrid = { columnCount: 2, rowCount: 1 };
const DOOR_PANES: PaneGrid = { columnCount: 2, rowCount: 4 };
const DOOR_HANDLE = { widthMm: 26, depthMm: 60, heights: { min: 900, max: 1090 } };
const DOOR_LEAF = { maxWidthMm: 1000, gapMm: 3 };
const LAMP = { offsetMm: 290, centerHeightMm: 1780, widthMm: 90, heightMm: 170, depthMm: 95 };
const LAMP_FRAME: Molding = { widthMm: 20, depthMm: 110 };
const GLASS_DEPTH_MM = 6;
const REFLECTION_WIDTH_MM = 3500;

export function createWallFace(wall: Edge, { along, heights }: WallArea, depthMm = 0): Face {
  const start = getEdgePoint(wall, along.min, depthMm);
  const end = getEdgePoint(wall, along.max, depthMm);
  const corners = [
    createPoint3(start, heights.min),
    createPoint3(end, heights.min),
    createPoint3(end, heights.max),
    createPoint3(start, heights.max),
  ];
  return createFace(corners, createPoint3(wall.outwardNormal, 0));
}

function expandArea({ along, heights }: WallArea, marginMm: number): WallArea {
  return { along: expandInterval(along, marginMm), heights: expandInterval(heights, marginMm) };
}

function addBox(
  { wall, paint }: WallContext,
  { along, heights }: WallArea,
  depthMm: number,
  color: RGB = HOUSE_COLORS.trim,
): void {
  paint.addPrism(
    createVerticalPrism(createEdgeRectangle(wall, along, { min: 0, max: depthMm }), heights),
    color,
    UNUSED_MAPPING,
  );
}

/** Adds `molding` around the inside of `area`, and returns the area that it encloses. */
function addFrame(
  context: WallContext,
  area: WallArea,
  { widthMm, depthMm }: Molding,
  color?: RGB,
): WallArea {
  const { along, heights } = area;
  const inner = expandArea(area, -widthMm);
  const sides = [
    { along: { min: along.min, max: inner.along.min }, heights },
    { along: { min: inner.along.max, max: along.max }, heights },
    { along: inner.along, heights: { min: heights.min, max: inner.heights.min } },
    { along: inner.along, heights: { min: inner.heights.max, max: heights.max } },
  ];
  for (const side of sides) addBox(context, side, depthMm, color);
  return inner;
}

function addMuntins(
  context: WallContext,
  { along, heights }: WallArea,
  { columnCount, rowCount }: PaneGrid,
): void {
  for (const { min } of splitInterval(along, columnCount).slice(1)) {
    addBox(
      context,
      { along: createCenteredInterval(min, MUNTIN.widthMm), heights },
      MUNTIN.depthMm,
    );
  }
  for (const { min } of splitInterval(heights, rowCount).slice(1)) {
    addBox(
      context,
      { along, heights: createCenteredInterval(min, MUNTIN.widthMm) },
      MUNTIN.depthMm,
    );
  }
}

function addGlass({ wall, glass }: WallContext, area: WallArea): void {
  const heightMm = area.heights.max - area.heights.min;
  glass.addFace(createWallFace(wall, area, GLASS_DEPTH_MM), HOUSE_COLORS.trim, {
    uAxis: scaleVector3(createPoint3(wall.direction, 0), 1 / REFLECTION_WIDTH_MM),
    uOffset: 0,
    vAxis: scaleVector3(UP, 1 / heightMm),
    vOffset: -area.heights.min / heightMm,
  });
}

/** Adds a double-hung window with a sill and shutters. */
export function addWindow(context: WallContext, area: WallArea): void {
  const casing = expandArea(area, CASING.widthMm);
  addGlass(context, area);
  addFrame(context, casing, CASING);
  const sillHeights = { min: area.heights.min - SILL.widthMm, max: area.heights.min };
  addBox(
    context,
    { along: expandInterval(casing.along, SILL.widthMm / 2), heights: sillHeights },
    SILL.depthMm,
  );
  const meetingRailHeights = createCenteredInterval(
    getIntervalCenter(area.heights),
    MEETING_RAIL.widthMm,
  );
  addBox(context, { along: area.along, heights: meetingRailHeights }, MEETING_RAIL.depthMm);
  addMuntins(context, area, WINDOW_PANES);
  for (const min of [casing.along.min - SHUTTER.widthMm, casing.along.max]) {
    const along = { min, max: min + SHUTTER.widthMm };
    addBox(context, { along, heights: area.heights }, SHUTTER.depthMm, HOUSE_COLORS.shutter);
  }
}

function addLamp(context: WallContext, alongMm: number, floorMm: number): void {
  const centerMm = floorMm + LAMP.centerHeightMm;
  const lens = {
    along: createCenteredInterval(alongMm, LAMP.widthMm),
    heights: createCenteredInterval(centerMm, LAMP.heightMm),
  };
  addBox(context, lens, LAMP.depthMm, HOUSE_COLORS.lamp);
  addFrame(context, expandArea(lens, LAMP_FRAME.widthMm), LAMP_FRAME, HOUSE_COLORS.metal);
}

/** Adds a glazed door and, where the wall is long enough, a lamp on each side. */
export function addDoor(context: WallContext, area: WallArea): void {
  const floorMm = area.heights.min;
  const casing = expandArea(area, CASING.widthMm);
  const opening = addFrame(
    context,
    { ...casing, heights: { ...casing.heights, min: floorMm } },
    CASING,
  );
  addGlass(context, opening);
  addBox(
    context,
    { along: area.along, heights: { min: floorMm, max: floorMm + THRESHOLD.widthMm } },
    THRESHOLD.depthMm,
    HOUSE_COLORS.concrete,
  );

  const leafCount = Math.ceil((area.along.max - area.along.min) / DOOR_LEAF.maxWidthMm);
  splitInterval(opening.along, leafCount).forEach((along, leafIndex) => {
    const leaf = expandArea({ along, heights: opening.heights }, -DOOR_LEAF.gapMm);
    addMuntins(context, addFrame(context, leaf, DOOR_STILE), DOOR_PANES);
    const handleMm =
      leafIndex === 0 ? along.max - DOOR_STILE.widthMm / 2 : along.min + DOOR_STILE.widthMm / 2;
    const handle = {
      along: createCenteredInterval(handleMm, DOOR_HANDLE.widthMm),
      heights: { min: floorMm + DOOR_HANDLE.heights.min, max: floorMm + DOOR_HANDLE.heights.max },
    };
    addBox(context, handle, DOOR_HANDLE.depthMm, HOUSE_COLORS.metal);
  });

  const lampMarginMm = CORNER_BOARD.widthMm + LAMP.widthMm;
  for (const alongMm of [area.along.min - LAMP.offsetMm, area.along.max + LAMP.offsetMm]) {
    if (alongMm > lampMarginMm && alongMm < context.wall.lengthMm - lampMarginMm) {
      addLamp(context, alongMm, floorMm);
    }
  }
}

/** Adds the corner boards, and the frieze under the eaves. */
export function addWallTrim(
  context: WallContext,
  { foundationTopMm, wallTopMm }: HouseLevels,
): void {
  const { lengthMm } = context.wall;
  const { widthMm, depthMm } = CORNER_BOARD;
  for (const min of [-depthMm, lengthMm + depthMm - widthMm]) {
    addBox(
      context,
      { along: { min, max: min + widthMm }, heights: { min: foundationTopMm, max: wallTopMm } },
      depthMm,
    );
  }
  addBox(
    context,
    {
      along: { min: 0, max: lengthMm },
      heights: { min: wallTopMm - FRIEZE.widthMm, max: wallTopMm },
    },
    FRIEZE.depthMm,
  );
}

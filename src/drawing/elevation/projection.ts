/**
 * Orthographic projection onto a vertical plane. The plane contains `axis`, which points to the
 * viewer's right; the viewer is on the side of positive offsets.
 */
import type { Footing } from '../../engine/framing/framing';
import { getAreaVector } from '../../engine/geometry/area-vector';
import { getBounds } from '../../engine/geometry/bounds';
import { createCenteredInterval } from '../../engine/geometry/centered-interval';
import { getOffset, getStation, type Line } from '../../engine/geometry/line';
import { createPoint3, type Point, type Point3 } from '../../engine/geometry/point';
import type { FramingMember, MemberType } from '../../engine/members/member';
import { getMemberPrism, type Prism } from '../../engine/members/member-prism';
import { LANDING_THICKNESS_MM } from '../../engine/stairs/stair-dimensions';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import { TOLERANCE_MM } from '../../engine/units/units';
import { createBox, getBoxCorners } from '../boxes';
import type { AreaStyle, FigureShape } from '../figure';

export type PartType = MemberType | 'footing' | 'landing';

/** A face that points toward the viewer. `offsetMm` is the offset of its nearest vertex. */
export type Face = { partType: PartType; style: AreaStyle; polygon: Point[]; offsetMm: number };

/** A face with a smaller projection is seen edge-on. */
const MIN_FACE_AREA_MM2 = 10;

const MEMBER_STYLES: Partial<Record<MemberType, AreaStyle>> = {
  beam: 'beam',
  stair_header: 'beam',
  roof_header: 'beam',
  decking: 'decking',
  tread: 'decking',
  nosing: 'decking',
};

/** Returns x and y in the figure, and z toward the viewer. */
export function projectPoint3(point: Point3, axis: Line): Point3 {
  return { x: getStation(axis, point), y: point.z, z: getOffset(axis, point) };
}

/** Returns the projected faces of `prism` that point toward the viewer. */
function getFrontPolygons(prism: Prism, axis: Line): Point3[][] {
  const base = prism.base.map((point) => projectPoint3(point, axis));
  const sweep = projectPoint3(prism.extrusion, {
    origin: { x: 0, y: 0 },
    direction: axis.direction,
  });
  const top = base.map(({ x, y, z }) => ({ x: x + sweep.x, y: y + sweep.y, z: z + sweep.z }));
  const normal = getAreaVector(base);
  const winding = Math.sign(normal.x * sweep.x + normal.y * sweep.y + normal.z * sweep.z);

  const polygons: Point3[][] = [];
  if (Math.abs(normal.z) > MIN_FACE_AREA_MM2) polygons.push(winding * normal.z > 0 ? top : base);
  base.forEach((start, index) => {
    const nextIndex = (index + 1) % base.length;
    const end = base[nextIndex];
    const areaMm2 = winding * ((end.x - start.x) * sweep.y - (end.y - start.y) * sweep.x);
    if (areaMm2 > MIN_FACE_AREA_MM2) polygons.push([start, end, top[nextIndex], top[index]]);
  });
  return polygons;
}

function projectPrism(prism: Prism, axis: Line, partType: PartType, style: AreaStyle): Face[] {
  return getFrontPolygons(prism, axis).map((polygon) => ({
    partType,
    style,
    polygon,
    offsetMm: polygon.reduce((offsetMm, { z }) => Math.max(offsetMm, z), -Infinity),
  }));
}

export function projectMembers(members: readonly FramingMember[], axis: Line): Face[] {
  return members.flatMap((member) => {
    const style =
      member.category === 'railing' ? 'guard' : (MEMBER_STYLES[member.type] ?? 'lumber');
    return projectPrism(getMemberPrism(member), axis, member.type, style);
  });
}

export function projectConcrete(
  footings: readonly Footing[],
  flights: readonly StairFlight[],
  axis: Line,
): Face[] {
  const footingFaces = footings.map(({ center, diameterMm, depthMm, topMm }): Face => {
    const x = createCenteredInterval(getStation(axis, center), diameterMm);
    return {
      partType: 'footing',
      style: 'concrete',
      polygon: getBoxCorners(createBox(x, { min: -depthMm, max: topMm })),
      offsetMm: getOffset(axis, center),
    };
  });
  const landingFaces = flights.flatMap(({ landing }) => {
    const base = landing.map((point) => createPoint3(point, 0));
    const extrusion = { x: 0, y: 0, z: -LANDING_THICKNESS_MM };
    return projectPrism({ base, extrusion }, axis, 'landing', 'concrete');
  });
  return [...footingFaces, ...landingFaces];
}

/** Returns `faces` from far to near, without those that a nearer face of equal extent covers. */
export function sortVisibleFaces(faces: readonly Face[]): Face[] {
  const nearestFaces = new Map<string, Face>();
  for (const face of faces) {
    const { minX, minY, maxX, maxY } = getBounds(face.polygon);
    const key = `${face.partType} ${Math.round(minX)} ${Math.round(minY)} ${Math.round(maxX)} ${Math.round(maxY)}`;
    const other = nearestFaces.get(key);
    if (!other || other.offsetMm < face.offsetMm) nearestFaces.set(key, face);
  }
  return [...nearestFaces.values()].sort((a, b) => a.offsetMm - b.offsetMm);
}

/** Converts sorted faces to shapes. Faces of one style at one offset cannot overlap, and share one. */
export function mergeFaces(sortedFaces: readonly Face[]): FigureShape[] {
  const layers: { style: AreaStyle; polygons: Point[][]; offsetMm: number }[] = [];
  for (const { style, polygon, offsetMm } of sortedFaces) {
    const layer = layers.at(-1);
    if (layer?.style === style && offsetMm - layer.offsetMm < TOLERANCE_MM) {
      layer.polygons.push(polygon);
    } else layers.push({ style, polygons: [polygon], offsetMm });
  }
  return layers;
}

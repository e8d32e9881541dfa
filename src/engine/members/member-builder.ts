import { LUMBER_SECTIONS } from './lumber';
import type { FramingMember, MemberType } from './member';
import { getBounds } from '../geometry/bounds';
import type { Interval } from '../geometry/clipping';
import { getExtent } from '../geometry/convex';
import {
  createPoint3,
  getDistance,
  getPerpendicular,
  movePoint,
  type Point,
  type Point3,
} from '../geometry/point';
import { getArea } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { TOLERANCE_MM } from '../units/units';

export type MemberKind = Pick<FramingMember, 'type' | 'category' | 'material' | 'size'>;

/**
 * In a vertical plane, x is the plan distance from `origin` along `direction` and y is the height.
 */
export type VerticalPlane = { origin: Point; direction: Point };

type MemberGeometry = Pick<FramingMember, 'start' | 'end' | 'lengthMm' | 'widthMm' | 'depthMm'>;

/** Returns the centerline and the width of the smallest rectangle along `axis` around `polygon`. */
function getBoundingRectangle(
  polygon: readonly Point[],
  axis: Point,
): Segment & { widthMm: number } {
  const normal = getPerpendicular(axis);
  const along = getExtent(polygon, axis);
  const across = getExtent(polygon, normal);
  const offsetMm = (across.min + across.max) / 2;
  const origin = { x: normal.x * offsetMm, y: normal.y * offsetMm };
  return {
    start: movePoint(origin, axis, along.min),
    end: movePoint(origin, axis, along.max),
    widthMm: across.max - across.min,
  };
}

function convertPlanePoint({ origin, direction }: VerticalPlane, { x, y }: Point): Point3 {
  return createPoint3(movePoint(origin, direction, x), y);
}

/** Collects members and numbers them per type: `<idPrefix>-<type>-<index>`. */
export class MemberBuilder {
  readonly members: FramingMember[] = [];
  private readonly typeCounts: Partial<Record<MemberType, number>> = {};
  private readonly idPrefix: string;

  constructor(idPrefix: string) {
    this.idPrefix = idPrefix;
  }

  /** Adds a post or a baluster. Its wider face is parallel to `widthDirection`. */
  addVerticalBox(
    kind: MemberKind,
    center: Point,
    heights: Interval,
    widthDirection: Point,
  ): FramingMember {
    const section = LUMBER_SECTIONS[kind.size];
    const member = this.addMember(kind, {
      start: createPoint3(center, heights.min),
      end: createPoint3(center, heights.max),
      lengthMm: heights.max - heights.min,
      widthMm: section.widthMm,
      depthMm: section.thicknessMm,
    });
    member.widthDirection = widthDirection;
    return member;
  }

  /** Adds a post or a baluster with angled ends. `profile` is in the coordinates of `plane`. */
  addVerticalProfile(kind: MemberKind, plane: VerticalPlane, profile: Point[]): void {
    const { minX, maxX, minY, maxY } = getBounds(profile);
    const center = movePoint(plane.origin, plane.direction, (minX + maxX) / 2);
    const member = this.addVerticalBox(kind, center, { min: minY, max: maxY }, plane.direction);
    member.profile = profile.map((point) => convertPlanePoint(plane, point));
  }

  /** Adds a horizontal member with square ends. */
  addBox(kind: MemberKind, centerline: Segment, widthMm: number, heights: Interval): FramingMember {
    const centerHeightMm = (heights.min + heights.max) / 2;
    return this.addMember(kind, {
      start: createPoint3(centerline.start, centerHeightMm),
      end: createPoint3(centerline.end, centerHeightMm),
      lengthMm: getDistance(centerline.start, centerline.end),
      widthMm,
      depthMm: heights.max - heights.min,
    });
  }

  /**
   * Adds a horizontal member that covers `footprint`, with its grain along the unit vector `axis`.
   */
  addFootprint(kind: MemberKind, footprint: Point[], axis: Point, heights: Interval): void {
    const rectangle = getBoundingRectangle(footprint, axis);
    const member = this.addBox(kind, rectangle, rectangle.widthMm, heights);
    const offcutAreaMm2 = member.lengthMm * member.widthMm - getArea(footprint);
    if (offcutAreaMm2 > TOLERANCE_MM ** 2) member.footprint = footprint;
  }

  /**
   * Adds a member whose side view is `profile`, in the coordinates of `plane`.
   * Its grain rises by `slope` for each unit of x.
   */
  addProfile(
    kind: MemberKind,
    plane: VerticalPlane,
    profile: Point[],
    slope: number,
    widthMm = LUMBER_SECTIONS[kind.size].thicknessMm,
  ): void {
    const secant = Math.hypot(1, slope);
    const rectangle = getBoundingRectangle(profile, { x: 1 / secant, y: slope / secant });
    const member = this.addMember(kind, {
      start: convertPlanePoint(plane, rectangle.start),
      end: convertPlanePoint(plane, rectangle.end),
      lengthMm: getDistance(rectangle.start, rectangle.end),
      widthMm,
      depthMm: rectangle.widthMm,
    });
    member.profile = profile.map((point) => convertPlanePoint(plane, point));
  }

  private addMember(kind: MemberKind, geometry: MemberGeometry): FramingMember {
    const { type, category, material, size } = kind;
    const { start, end, lengthMm, widthMm, depthMm } = geometry;
    const index = this.typeCounts[type] ?? 0;
    this.typeCounts[type] = index + 1;
    const id = `${this.idPrefix}-${type}-${index}`;
    const member = { id, type, category, material, size, start, end, lengthMm, widthMm, depthMm };
    this.members.push(member);
    return member;
  }
}

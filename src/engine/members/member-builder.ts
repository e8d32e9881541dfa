import type { MembersByType } from './group-members';
import { LUMBER_SECTIONS } from './lumber';
import type { FramingMember } from './member';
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

/** Returns the centerline and the width of the smallest rectangle along `axis` around `polygon`. */
function getBoundingRectangle(
  polygon: readonly Point[],
  axis: Point,
): Segment & { widthMm: number } {
  const { x, y } = axis;
  const { min: startMm, max: endMm } = getExtent(polygon, axis);
  const { min: minOffsetMm, max: maxOffsetMm } = getExtent(polygon, getPerpendicular(axis));
  const offsetMm = (minOffsetMm + maxOffsetMm) / 2;
  return {
    start: { x: x * startMm - y * offsetMm, y: y * startMm + x * offsetMm },
    end: { x: x * endMm - y * offsetMm, y: y * endMm + x * offsetMm },
    widthMm: maxOffsetMm - minOffsetMm,
  };
}

function convertPlanePoint({ origin, direction }: VerticalPlane, { x, y }: Point): Point3 {
  return { x: origin.x + direction.x * x, y: origin.y + direction.y * x, z: y };
}

/** Collects members and numbers them per type: `<idPrefix>-<type>-<index>`. */
export class MemberBuilder {
  readonly members: FramingMember[] = [];
  readonly membersByType: MembersByType = {};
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
    const { widthMm, thicknessMm } = LUMBER_SECTIONS[kind.size];
    const { min, max } = heights;
    const start = createPoint3(center, min);
    const end = createPoint3(center, max);
    const member = this.addMember(kind, start, end, max - min, widthMm, thicknessMm);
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
    const { min, max } = heights;
    const start = createPoint3(centerline.start, (min + max) / 2);
    const end = createPoint3(centerline.end, (min + max) / 2);
    return this.addMember(kind, start, end, getDistance(start, end), widthMm, max - min);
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
    const start = convertPlanePoint(plane, rectangle.start);
    const end = convertPlanePoint(plane, rectangle.end);
    const lengthMm = getDistance(rectangle.start, rectangle.end);
    const member = this.addMember(kind, start, end, lengthMm, widthMm, rectangle.widthMm);
    member.profile = profile.map((point) => convertPlanePoint(plane, point));
  }

  private addMember(
    { type, category, material, size }: MemberKind,
    start: Point3,
    end: Point3,
    lengthMm: number,
    widthMm: number,
    depthMm: number,
  ): FramingMember {
    const typeMembers = (this.membersByType[type] ??= []);
    const id = `${this.idPrefix}-${type}-${typeMembers.length}`;
    const member = { id, type, category, material, size, start, end, lengthMm, widthMm, depthMm };
    typeMembers.push(member);
    this.members.push(member);
    return member;
  }
}

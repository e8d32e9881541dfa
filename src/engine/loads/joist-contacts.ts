import { PARALLEL_SINE, type Carrier } from './carriers';
import { clampValue } from '../geometry/clamp-value';
import type { Interval } from '../geometry/clipping';
import { getCrossProduct, getDotProduct, type Point } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

type JoistAxis = { member: FramingMember; direction: Point; lengthMm: number };

/** Where a joist meets a carrier. */
export type Contact = {
  carrier: Carrier;
  isHung: boolean;
  /** The part of the joist that touches the carrier, measured from its start. */
  overlap: Interval;
  /** Distance from the start of the joist to the ledger's face or the beam's centerline. */
  positionMm: number;
  /** Change of the carrier's offset per unit length of the joist. */
  sine: number;
  /** Change of the carrier's station per unit length of the joist. */
  cosine: number;
  /** The part of the joist whose centerline is on top of the beam; null in a hanger. */
  seat: Interval | null;
};

/** Exceeds half the width of a three-ply beam plus half the width of a joist. */
const SEARCH_MARGIN_MM = 100;

/** Returns the positions within `range` at which `|value + rate * position| <= limit`. */
function clipPositions(range: Interval, value: number, rate: number, limit: number): Interval {
  // A rate of 0 gives infinite bounds, which keep or reject the whole range.
  const first = (-limit - value) / rate;
  const second = (limit - value) / rate;
  return {
    min: Math.max(range.min, first < second ? first : second),
    max: Math.min(range.max, first < second ? second : first),
  };
}

function findContact({ member, direction, lengthMm }: JoistAxis, carrier: Carrier): Contact | null {
  const { start, widthMm, depthMm } = member;
  const { halfWidthMm, stations } = carrier;
  const sine = getCrossProduct(carrier.direction, direction);
  if (Math.abs(sine) < PARALLEL_SINE) return null;
  const isHung = Math.abs(carrier.topMm - (start.z + depthMm / 2)) <= TOLERANCE_MM;
  if (!isHung && Math.abs(carrier.topMm - (start.z - depthMm / 2)) > TOLERANCE_MM) return null;

  // A hung joist only touches the carrier in plan. A joist on top must overlap it.
  const cosine = getDotProduct(carrier.direction, direction);
  const startOffsetMm = getCrossProduct(carrier.direction, start) - carrier.offsetMm;
  const startStationMm =
    getDotProduct(carrier.direction, start) - (stations.min + stations.max) / 2;
  const maxOffsetMm =
    halfWidthMm + (Math.abs(cosine) * widthMm) / 2 + (isHung ? TOLERANCE_MM : -TOLERANCE_MM);
  const maxStationMm = (stations.max - stations.min + Math.abs(sine) * widthMm) / 2 - TOLERANCE_MM;
  const joistRange = { min: 0, max: lengthMm };
  const stationOverlap = clipPositions(joistRange, startStationMm, cosine, maxStationMm);
  const overlap = clipPositions(stationOverlap, startOffsetMm, sine, maxOffsetMm);
  if (!(overlap.min <= overlap.max)) return null;

  const centerlineMm = -startOffsetMm / sine;
  if (carrier.isLedger) {
    const faceMm =
      centerlineMm + (Math.sign(lengthMm / 2 - centerlineMm) * halfWidthMm) / Math.abs(sine);
    const positionMm = clampValue(faceMm, overlap.min, overlap.max);
    return { carrier, isHung, overlap, positionMm, sine, cosine, seat: null };
  }
  // At a shallow angle the centerlines cross far from where the members meet.
  const marginMm = isHung ? 2 * halfWidthMm : 0;
  const positionMm = clampValue(centerlineMm, overlap.min - marginMm, overlap.max + marginMm);
  const seat = isHung ? null : clipPositions(stationOverlap, startOffsetMm, sine, halfWidthMm);
  return { carrier, isHung, overlap, positionMm, sine, cosine, seat };
}

/** Returns the carriers that a joist hangs from or bears on, ordered from its start. */
export function findContacts(axis: JoistAxis, carriers: readonly Carrier[]): Contact[] {
  const { start, end } = axis.member;
  const minX = Math.min(start.x, end.x) - SEARCH_MARGIN_MM;
  const maxX = Math.max(start.x, end.x) + SEARCH_MARGIN_MM;
  const minY = Math.min(start.y, end.y) - SEARCH_MARGIN_MM;
  const maxY = Math.max(start.y, end.y) + SEARCH_MARGIN_MM;
  const contacts: Contact[] = [];
  // The bounds test runs for every joist and carrier, so it is inlined: Hermes has no JIT.
  for (let index = 0; index < carriers.length; index++) {
    const { bounds } = carriers[index];
    if (bounds.minX > maxX || bounds.maxX < minX || bounds.minY > maxY || bounds.maxY < minY) {
      continue;
    }
    const contact = findContact(axis, carriers[index]);
    if (contact) contacts.push(contact);
  }
  return contacts.sort((a, b) => a.positionMm - b.positionMm);
}

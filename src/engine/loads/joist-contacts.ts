import { PARALLEL_SINE, type Carrier } from './carriers';
import { getSegmentBounds } from '../geometry/bounds';
import { clampValue } from '../geometry/clamp-value';
import type { Interval } from '../geometry/clipping';
import { IntervalIndex } from '../geometry/interval-index';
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

export type CarrierIndex = { carriers: readonly Carrier[]; carriersByX: IntervalIndex<Carrier> };

/** Exceeds half the width of a three-ply beam plus half the width of a joist. */
const SEARCH_MARGIN_MM = 100;

/** Returns the positions from `min` to `max` at which `|value + rate * position| <= limit`. */
function clipPositions(
  { min, max }: Interval,
  value: number,
  rate: number,
  limit: number,
): Interval {
  // A rate of 0 gives infinite bounds, which keep or reject the whole range.
  const first = (-limit - value) / rate;
  const second = (limit - value) / rate;
  const lower = first < second ? first : second;
  const upper = first < second ? second : first;
  return { min: min > lower ? min : lower, max: max < upper ? max : upper };
}

function findContact({ member, direction, lengthMm }: JoistAxis, carrier: Carrier): Contact | null {
  const { start, widthMm, depthMm } = member;
  const { direction: carrierDirection, halfWidthMm, stations, topMm } = carrier;
  const sine = getCrossProduct(carrierDirection, direction);
  const absoluteSine = Math.abs(sine);
  if (absoluteSine < PARALLEL_SINE) return null;
  const isHung = Math.abs(topMm - (start.z + depthMm / 2)) <= TOLERANCE_MM;
  if (!isHung && Math.abs(topMm - (start.z - depthMm / 2)) > TOLERANCE_MM) return null;

  // A hung joist only touches the carrier in plan. A joist on top must overlap it.
  const { min: firstStationMm, max: lastStationMm } = stations;
  const cosine = getDotProduct(carrierDirection, direction);
  const startOffsetMm = getCrossProduct(carrierDirection, start) - carrier.offsetMm;
  const startStationMm =
    getDotProduct(carrierDirection, start) - (firstStationMm + lastStationMm) / 2;
  const maxOffsetMm =
    halfWidthMm + (Math.abs(cosine) * widthMm) / 2 + (isHung ? TOLERANCE_MM : -TOLERANCE_MM);
  const maxStationMm = (lastStationMm - firstStationMm + absoluteSine * widthMm) / 2 - TOLERANCE_MM;
  const joistRange = { min: 0, max: lengthMm };
  const stationOverlap = clipPositions(joistRange, startStationMm, cosine, maxStationMm);
  const overlap = clipPositions(stationOverlap, startOffsetMm, sine, maxOffsetMm);
  const { min, max } = overlap;
  if (!(min <= max)) return null;

  const centerlineMm = -startOffsetMm / sine;
  if (carrier.isLedger) {
    const faceMm =
      centerlineMm + (Math.sign(lengthMm / 2 - centerlineMm) * halfWidthMm) / absoluteSine;
    const positionMm = clampValue(faceMm, min, max);
    return { carrier, isHung, overlap, positionMm, sine, cosine, seat: null };
  }
  // At a shallow angle the centerlines cross far from where the members meet.
  const marginMm = isHung ? 2 * halfWidthMm : 0;
  const positionMm = clampValue(centerlineMm, min - marginMm, max + marginMm);
  const seat = isHung ? null : clipPositions(stationOverlap, startOffsetMm, sine, halfWidthMm);
  return { carrier, isHung, overlap, positionMm, sine, cosine, seat };
}

export function indexCarriers(carriers: readonly Carrier[]): CarrierIndex {
  const carriersByX = new IntervalIndex<Carrier>(SEARCH_MARGIN_MM);
  for (const carrier of carriers) {
    carriersByX.addItem(carrier, carrier.bounds.minX, carrier.bounds.maxX);
  }
  return { carriers, carriersByX };
}

/** Returns the carriers that a joist hangs from or bears on, ordered from its start. */
export function findContacts(axis: JoistAxis, { carriers, carriersByX }: CarrierIndex): Contact[] {
  const { member, direction } = axis;
  const { minX, minY, maxX, maxY } = getSegmentBounds(member, SEARCH_MARGIN_MM);
  // Most joists are parallel to the y axis, so they have a single x to look up.
  const candidates = direction.x === 0 ? carriersByX.getCandidates(member.start.x) : carriers;
  const contacts: Contact[] = [];
  candidates.forEach((carrier) => {
    const { bounds } = carrier;
    if (bounds.minY > maxY || bounds.maxY < minY || bounds.minX > maxX || bounds.maxX < minX) {
      return;
    }
    const contact = findContact(axis, carrier);
    if (contact) contacts.push(contact);
  });
  return contacts.sort((a, b) => a.positionMm - b.positionMm);
}

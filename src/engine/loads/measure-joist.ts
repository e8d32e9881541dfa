import { PARALLEL_SINE, type Carrier } from './carriers';
import type { JoistLoad, JoistSupport } from './load-path';
import type { Interval } from '../geometry/clipping';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  movePoint,
  type Point,
} from '../geometry/point';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

type JoistAxis = { member: FramingMember; direction: Point; lengthMm: number };

/** Where a joist meets a carrier. */
type Contact = {
  carrier: Carrier;
  isHung: boolean;
  /** Distance from the start of the joist to the ledger's face or the beam's centerline. */
  positionMm: number;
  /** Change of the carrier's offset per unit length of the joist. */
  sine: number;
  /** Change of the carrier's station per unit length of the joist. */
  cosine: number;
  /** Infinity in a hanger, whose seat provides the bearing. */
  bearingLengthMm: number;
};

/** Exceeds half the width of a three-ply beam plus half the width of a joist. */
const SEARCH_MARGIN_MM = 100;
/** A hanger is skewed from 1 degree off square. */
const SKEW_COSINE = Math.sin(Math.PI / 180);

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
  const crossing = clipPositions(joistRange, startOffsetMm, sine, maxOffsetMm);
  const overlap = clipPositions(crossing, startStationMm, cosine, maxStationMm);
  if (!(overlap.min <= overlap.max)) return null;

  const centerlineMm = -startOffsetMm / sine;
  if (carrier.isLedger) {
    const faceMm =
      centerlineMm + (Math.sign(lengthMm / 2 - centerlineMm) * halfWidthMm) / Math.abs(sine);
    const positionMm = Math.min(Math.max(faceMm, overlap.min), overlap.max);
    return { carrier, isHung, positionMm, sine, cosine, bearingLengthMm: Infinity };
  }
  // At a shallow angle the centerlines cross far from where the members meet.
  const reachMm = isHung ? 2 * halfWidthMm : 0;
  const positionMm = Math.min(Math.max(centerlineMm, overlap.min - reachMm), overlap.max + reachMm);
  const seat = clipPositions(joistRange, startOffsetMm, sine, halfWidthMm);
  const bearingLengthMm = isHung ? Infinity : Math.max(0, seat.max - seat.min);
  return { carrier, isHung, positionMm, sine, cosine, bearingLengthMm };
}

function findContacts(axis: JoistAxis, carriers: readonly Carrier[]): Contact[] {
  const { start, end } = axis.member;
  const minX = Math.min(start.x, end.x) - SEARCH_MARGIN_MM;
  const maxX = Math.max(start.x, end.x) + SEARCH_MARGIN_MM;
  const minY = Math.min(start.y, end.y) - SEARCH_MARGIN_MM;
  const maxY = Math.max(start.y, end.y) + SEARCH_MARGIN_MM;
  const contacts: Contact[] = [];
  // The bounds test runs for every joist and carrier, so it is inlined: Hermes has no JIT.
  for (let index = 0; index < carriers.length; index++) {
    const { bounds } = carriers[index];
    if (bounds.minX > maxX || bounds.maxX < minX || bounds.minY > maxY || bounds.maxY < minY)
      continue;
    const contact = findContact(axis, carriers[index]);
    if (contact) contacts.push(contact);
  }
  return contacts.sort((a, b) => a.positionMm - b.positionMm);
}

/** Returns the distance, square to the carrier, from its centerline to the outer face of the rim. */
function getSetbackMm({ carrier, sine }: Contact, overhangMm: number): number {
  if (carrier.isLedger) return 2 * carrier.halfWidthMm;
  return overhangMm > TOLERANCE_MM ? overhangMm * Math.abs(sine) + FRAMING_THICKNESS_MM : 0;
}

/** Returns 0 over a beam that lies under the edge of the deck, inset by at most half a post. */
function getCantileverMm(contact: Contact, overhangMm: number, halfPostMm: number): number {
  const longPointMm = (Math.abs(contact.cosine) * FRAMING_THICKNESS_MM) / 2;
  const maxInsetMm = Math.max(halfPostMm, contact.carrier.halfWidthMm) + longPointMm + TOLERANCE_MM;
  return getSetbackMm(contact, overhangMm) > maxInsetMm ? overhangMm + FRAMING_THICKNESS_MM : 0;
}

/** Measures `member` on the carriers that it meets, and appends its load to each of them. */
export function measureJoist(
  member: FramingMember,
  carriers: readonly Carrier[],
  halfPostMm: number,
): JoistLoad {
  const direction = getDirection(member.start, member.end);
  const lengthMm = getDistance(member.start, member.end);
  const contacts = findContacts({ member, direction, lengthMm }, carriers);
  const supports = contacts.map(({ isHung, positionMm, cosine }): JoistSupport => ({
    connection: isHung ? 'hanger' : 'top',
    point: movePoint(member.start, direction, positionMm),
    isSkewed: Math.abs(cosine) > SKEW_COSINE,
  }));
  if (contacts.length < 2) {
    return { member, supports, spanMm: 0, cantileverMm: 0, bearingLengthMm: null };
  }

  // The tables cover simple spans, so a carrier between the outermost two does not shorten spanMm.
  const first = contacts[0];
  const last = contacts[contacts.length - 1];
  const spanMm = last.positionMm - first.positionMm;
  const startOverhangMm = first.positionMm;
  const endOverhangMm = lengthMm - last.positionMm;
  let startBearingMm = first.bearingLengthMm;
  let endBearingMm = last.bearingLengthMm;
  contacts.forEach((contact, index) => {
    const isAtStart = contact.positionMm < first.positionMm + spanMm / 2;
    if (isAtStart) startBearingMm = Math.max(startBearingMm, contact.bearingLengthMm);
    else endBearingMm = Math.max(endBearingMm, contact.bearingLengthMm);

    const setbackMm = getSetbackMm(contact, isAtStart ? startOverhangMm : endOverhangMm);
    const isSpanPositive = isAtStart === contact.sine > 0;
    contact.carrier.loads.push({
      stationMm: getDotProduct(contact.carrier.direction, supports[index].point),
      positiveWidthMm: isSpanPositive ? spanMm / 2 : setbackMm,
      negativeWidthMm: isSpanPositive ? setbackMm : spanMm / 2,
      spanMm,
      hungDepthMm: contact.isHung ? member.depthMm : 0,
    });
  });

  const bearingLengthMm = Math.min(startBearingMm, endBearingMm);
  return {
    member,
    supports,
    spanMm,
    cantileverMm: Math.max(
      getCantileverMm(first, startOverhangMm, halfPostMm),
      getCantileverMm(last, endOverhangMm, halfPostMm),
    ),
    bearingLengthMm: bearingLengthMm === Infinity ? null : bearingLengthMm,
  };
}

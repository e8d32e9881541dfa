import { findContacts, type CarrierIndex, type Contact } from './joist-contacts';
import type { JoistLoad, JoistSupport } from './load-path';
import { clampValue } from '../geometry/clamp-value';
import { getDirection, getDistance, getDotProduct, movePoint, type Point } from '../geometry/point';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

/** outwardSign is -1 at the start of the joist and 1 at its end. */
type JoistTip = { point: Point; positionMm: number; outwardSign: -1 | 1 };

/** bearingLengthMm is Infinity in a hanger. */
type JoistEnd = { cantileverMm: number; bearingLengthMm: number };

/** A hanger is skewed from 1 degree off square. */
const SKEW_COSINE = Math.sin(Math.PI / 180);

/** A joist that lies along a beam counts as supported from this far onto the beam: 12 in. */
const SEAT_MARGIN_MM = 304.8;

/** A part that lies along a beam counts as a back span up to the table's first column: 4 ft. */
const MAX_SEATED_BACK_SPAN_MM = 1219.2;

/**
 * Returns the distance, square to the carrier, from its centerline to the outer face of the rim.
 */
function getSetbackMm({ carrier, sine }: Contact, overhangMm: number): number {
  if (overhangMm > TOLERANCE_MM) return overhangMm * Math.abs(sine) + FRAMING_THICKNESS_MM;
  return carrier.isLedger ? 2 * carrier.halfWidthMm : 0;
}

/** Returns 0 over a beam that lies under the edge at `tip`, inset by at most half a post. */
function getCantileverMm(contact: Contact, tip: JoistTip, halfPostMm: number): number {
  const { direction, stations, halfWidthMm } = contact.carrier;
  const overhangMm = tip.outwardSign * (tip.positionMm - contact.positionMm);
  const longPointMm = (Math.abs(contact.cosine) * FRAMING_THICKNESS_MM) / 2;
  const maxInsetMm = Math.max(halfPostMm, halfWidthMm) + longPointMm + TOLERANCE_MM;
  const tipStationMm = getDotProduct(direction, tip.point);
  const isUnderEdge =
    getSetbackMm(contact, overhangMm) <= maxInsetMm &&
    stations.min - tipStationMm <= maxInsetMm &&
    tipStationMm - stations.max <= maxInsetMm;
  return isUnderEdge ? 0 : overhangMm + FRAMING_THICKNESS_MM;
}

/** Of two beams within half a post under an end, as at a corner, the better support counts. */
function measureEnd(contacts: Contact[], tip: JoistTip, halfPostMm: number): JoistEnd {
  const { min, max } = contacts[tip.outwardSign < 0 ? 0 : contacts.length - 1].overlap;
  let cantileverMm = Infinity;
  let bearingLengthMm = 0;
  contacts.forEach((contact) => {
    const { overlap, seat } = contact;
    if (overlap.min > max + halfPostMm || overlap.max < min - halfPostMm) return;
    const overhangMm = getCantileverMm(contact, tip, halfPostMm);
    if (overhangMm < cantileverMm) cantileverMm = overhangMm;
    const seatLengthMm = seat ? seat.max - seat.min : Infinity;
    if (seatLengthMm > bearingLengthMm) bearingLengthMm = seatLengthMm;
  });
  return { cantileverMm, bearingLengthMm };
}

/**
 * The tables cover simple spans, so a beam that the joist crosses between its outermost supports
 * does not shorten the span. A beam that it lies along, under a nearly parallel edge, does.
 */
function getSpanMm(contacts: Contact[], startMm: number, endMm: number): number {
  return contacts.reduce((spanMm, { seat }) => {
    if (!seat || seat.max - seat.min <= 2 * SEAT_MARGIN_MM) return spanMm;
    return Math.min(spanMm, Math.max(seat.min - startMm, endMm - seat.max, 0) + SEAT_MARGIN_MM);
  }, endMm - startMm);
}

function getBackSpanMm(contacts: Contact[], spanMm: number): number {
  return contacts.reduce(
    (backSpanMm, { seat }) =>
      seat ? clampValue(seat.max - seat.min, backSpanMm, MAX_SEATED_BACK_SPAN_MM) : backSpanMm,
    spanMm,
  );
}

/** Measures `member` on the carriers that it meets, and appends its load to each of them. */
export function measureJoist(
  member: FramingMember,
  carrierIndex: CarrierIndex,
  halfPostMm: number,
): JoistLoad {
  const direction = getDirection(member.start, member.end);
  const lengthMm = getDistance(member.start, member.end);
  const contacts = findContacts({ member, direction, lengthMm }, carrierIndex);
  const supports = contacts.map(({ isHung, positionMm, cosine }): JoistSupport => ({
    connection: isHung ? 'hanger' : 'top',
    point: movePoint(member.start, direction, positionMm),
    isSkewed: Math.abs(cosine) > SKEW_COSINE,
  }));
  if (contacts.length < 2) {
    return { member, supports, spanMm: 0, backSpanMm: 0, cantileverMm: 0, bearingLengthMm: null };
  }

  const firstMm = contacts[0].positionMm;
  const lastMm = contacts[contacts.length - 1].positionMm;
  const spanMm = getSpanMm(contacts, firstMm, lastMm);
  contacts.forEach((contact, index) => {
    const { carrier, positionMm, sine, isHung } = contact;
    const isAtStart = positionMm < (firstMm + lastMm) / 2;
    carrier.loads.push({
      stationMm: getDotProduct(carrier.direction, supports[index].point),
      isSpanPositive: isAtStart === sine > 0,
      spanWidthMm: spanMm / 2,
      overhangWidthMm: getSetbackMm(contact, isAtStart ? firstMm : lengthMm - lastMm),
      spanMm,
      hungDepthMm: isHung ? member.depthMm : 0,
    });
  });

  const start = measureEnd(
    contacts,
    { point: member.start, positionMm: 0, outwardSign: -1 },
    halfPostMm,
  );
  const end = measureEnd(
    contacts,
    { point: member.end, positionMm: lengthMm, outwardSign: 1 },
    halfPostMm,
  );
  const bearingLengthMm = Math.min(start.bearingLengthMm, end.bearingLengthMm);
  return {
    member,
    supports,
    spanMm,
    backSpanMm: getBackSpanMm(contacts, spanMm),
    cantileverMm: Math.max(start.cantileverMm, end.cantileverMm),
    bearingLengthMm: bearingLengthMm === Infinity ? null : bearingLengthMm,
  };
}

import { getCenterlinePoint, type Carrier } from './carriers';
import type { BeamCantilever, BeamLoad, BeamSpan, BearingLoad, LoadSettings } from './load-path';
import { getMaxCapOverhangMm, MAX_CAP_DISTANCE_MM, MAX_CAP_GAP_MM } from './post-cap';
import { getLoadedStations, getTributaryWidthMm } from './tributary-extent';
import { clampValue } from '../geometry/clamp-value';
import type { IntervalIndex } from '../geometry/interval-index';
import { getCrossProduct, getDotProduct } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

type Seat = { bearing: BearingLoad; stationMm: number };

/** Extra reaction at an interior post under an unspliced beam (DCA 6 Appendix B). */
const CONTINUITY_FACTOR = 1.25;

function isBearingUnderCenterline({ center, post }: BearingLoad, carrier: Carrier): boolean {
  const offsetMm = Math.abs(getCrossProduct(carrier.direction, center) - carrier.offsetMm);
  if (!post) return carrier.plies[0].member.type === 'beam' && offsetMm <= MAX_CAP_GAP_MM;
  return (
    Math.abs(post.end.z - carrier.bottomMm) <= TOLERANCE_MM &&
    offsetMm <= Math.max(post.widthMm, post.depthMm) / 2 + TOLERANCE_MM
  );
}

function findSeats(carrier: Carrier, bearingsByX: IntervalIndex<BearingLoad>): Seat[] {
  const { direction, offsetMm, stations, bounds } = carrier;
  const bearings = bearingsByX.getCandidatesInRange(
    bounds.minX - MAX_CAP_DISTANCE_MM,
    bounds.maxX + MAX_CAP_DISTANCE_MM,
  );
  const seats: Seat[] = [];
  bearings.forEach((bearing) => {
    const { center } = bearing;
    if (Math.abs(getCrossProduct(direction, center) - offsetMm) > MAX_CAP_GAP_MM) return;
    const stationMm = getDotProduct(direction, center);
    const endGapMm = Math.max(stations.min - stationMm, stationMm - stations.max);
    if (endGapMm <= MAX_CAP_GAP_MM && isBearingUnderCenterline(bearing, carrier)) {
      seats.push({ bearing, stationMm });
    }
  });
  return seats.sort((a, b) => a.stationMm - b.stationMm);
}

/** Returns the plies at middleMm, or at the nearest end of the beam if middleMm is beyond it. */
function findPlies({ plies, stations }: Carrier, middleMm: number): FramingMember[] {
  const stationMm = clampValue(middleMm, stations.min, stations.max - TOLERANCE_MM);
  return plies
    .filter(({ min, max }) => min <= stationMm && stationMm < max)
    .map((ply) => ply.member);
}

/** Returns the mean end station of the ply rows; `sign` is -1 for the start and 1 for the end. */
function getEndStationMm({ plies }: Carrier, sign: number): number {
  const endsByRow = new Map<number, number>();
  for (const { min, max, offsetMm, member } of plies) {
    const rowIndex = Math.round((offsetMm - plies[0].offsetMm) / member.widthMm);
    const endMm = sign < 0 ? -min : max;
    endsByRow.set(rowIndex, Math.max(endMm, endsByRow.get(rowIndex) ?? -Infinity));
  }
  let sumMm = 0;
  for (const endMm of endsByRow.values()) sumMm += endMm;
  return (sign * sumMm) / endsByRow.size;
}

/** Adds half of each span, and each overhang, to the tributary area of the adjacent bearing. */
function addTributaryAreas(
  carrier: Carrier,
  seats: Seat[],
  spans: BeamSpan[],
  { outline, joistSpacingMm }: LoadSettings,
): void {
  const loadedStations = getLoadedStations(carrier, outline, joistSpacingMm);
  // The nearest joist beyond each end of a span counts toward the width of that span.
  const marginMm = joistSpacingMm - TOLERANCE_MM;
  // Decking bears on the edge above a beam even where no joist ends on that beam.
  const getAreaMm2 = (minMm: number, maxMm: number): number =>
    Math.max(0, maxMm - minMm) *
    Math.max(joistSpacingMm, getTributaryWidthMm(carrier, minMm - marginMm, maxMm + marginMm));

  let precedingAreaMm2 = getAreaMm2(loadedStations.min, seats[0].stationMm);
  seats.forEach(({ bearing, stationMm }, index) => {
    const isLast = index === seats.length - 1;
    const followingAreaMm2 = isLast
      ? getAreaMm2(stationMm, loadedStations.max)
      : getAreaMm2(stationMm, seats[index + 1].stationMm) / 2;
    const isContinuous =
      index > 0 &&
      !isLast &&
      spans[index].plies.some((ply) => spans[index - 1].plies.includes(ply));
    bearing.tributaryAreaMm2 +=
      (precedingAreaMm2 + followingAreaMm2) * (isContinuous ? CONTINUITY_FACTOR : 1);
    if (!bearing.post) bearing.baseMm = carrier.bottomMm;
    precedingAreaMm2 = followingAreaMm2;
  });
}

/** Measures a loaded `carrier` on the bearings under it, and adds its reactions to them. */
export function measureBeam(
  carrier: Carrier,
  bearingsByX: IntervalIndex<BearingLoad>,
  settings: LoadSettings,
): BeamLoad {
  const seats = findSeats(carrier, bearingsByX);
  const spans = seats.slice(1).map(({ stationMm }, index): BeamSpan => ({
    lengthMm: stationMm - seats[index].stationMm,
    plies: findPlies(carrier, (stationMm + seats[index].stationMm) / 2),
  }));

  const startMm = getEndStationMm(carrier, -1);
  const endMm = getEndStationMm(carrier, 1);
  const cantilevers: BeamCantilever[] = [];
  const addCantilever = (lengthMm: number, backSpan?: BeamSpan): void => {
    if (lengthMm <= getMaxCapOverhangMm(settings.postWidthMm) + TOLERANCE_MM) return;
    cantilevers.push({ lengthMm, backSpanMm: backSpan?.lengthMm ?? 0 });
  };
  if (seats.length > 0) {
    addCantilever(seats[0].stationMm - startMm, spans[0]);
    addCantilever(endMm - seats[seats.length - 1].stationMm, spans[spans.length - 1]);
    addTributaryAreas(carrier, seats, spans, settings);
  }

  return {
    start: getCenterlinePoint(carrier, startMm),
    end: getCenterlinePoint(carrier, endMm),
    plies: carrier.plies.map((ply) => ply.member),
    bearingIds: seats.map((seat) => seat.bearing.id),
    spans,
    cantilevers,
    tributaryWidthMm: getTributaryWidthMm(carrier),
    hungJoistDepthMm: carrier.loads.reduce(
      (depthMm, load) => Math.max(depthMm, load.hungDepthMm),
      0,
    ),
  };
}

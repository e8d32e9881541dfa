import memoize from 'memoize-one';

import { groupCarriers, type Carrier } from './carriers';
import { indexCarriers } from './joist-contacts';
import type { BearingLoad, LedgerLoad, LoadPath, LoadSettings, Structure } from './load-path';
import { measureBeam } from './measure-beam';
import { measureJoist } from './measure-joist';
import { measureStringer } from './measure-stringer';
import { getLoadedStations, getTributaryWidthMm } from './tributary-extent';
import type { DeckDesign } from '../design/deck-design';
import { getCyclicItem } from '../geometry/cyclic-item';
import { IntervalIndex } from '../geometry/interval-index';
import { interpolatePoints } from '../geometry/point';
import { getDistanceToSegment } from '../geometry/segment';
import { groupMembersByType } from '../members/group-members';
import { LAYOUT_SPACINGS_MM, LUMBER_SECTIONS } from '../members/lumber';
import type { FramingMember, MemberType } from '../members/member';

function isLedgerOnHouseEdge(
  { vertices, houseEdgeIndexes }: DeckDesign,
  ledger: FramingMember,
): boolean {
  const middle = interpolatePoints(ledger.start, ledger.end, 0.5);
  return houseEdgeIndexes.some((edgeIndex) => {
    const edge = { start: vertices[edgeIndex], end: getCyclicItem(vertices, edgeIndex + 1) };
    return getDistanceToSegment(middle, edge) <= ledger.widthMm;
  });
}

function measureLedger(carrier: Carrier, { outline, joistSpacingMm }: LoadSettings): LedgerLoad[] {
  const joistSpanMm = carrier.loads.reduce((spanMm, load) => Math.max(spanMm, load.spanMm), 0);
  const widthMm = Math.max(joistSpacingMm, getTributaryWidthMm(carrier));
  const { stations } = carrier;
  const loadedStations = getLoadedStations(carrier, outline, joistSpacingMm);
  const areaMm2 = widthMm * (loadedStations.max - loadedStations.min);
  return carrier.plies.map(({ member, min, max }) => ({
    member,
    joistSpanMm,
    tributaryAreaMm2: (areaMm2 * (max - min)) / (stations.max - stations.min),
  }));
}

function traceLoads(
  design: DeckDesign,
  members: Structure['members'],
  piers: Structure['piers'],
): LoadPath {
  const settings: LoadSettings = {
    outline: design.vertices,
    joistSpacingMm: LAYOUT_SPACINGS_MM[design.properties.joistSpacingMm],
    postWidthMm: LUMBER_SECTIONS[design.properties.postSize].widthMm,
  };
  const membersByType = groupMembersByType(members);
  const getMembers = (type: MemberType): FramingMember[] => membersByType[type] ?? [];

  const ledgers = groupCarriers(
    getMembers('ledger').filter((ledger) => isLedgerOnHouseEdge(design, ledger)),
  );
  const beams = groupCarriers(getMembers('beam'));
  const headers = groupCarriers(getMembers('stair_header'));
  const bearings: BearingLoad[] = [
    ...[...getMembers('post'), ...getMembers('stair_post')].map((post) => ({
      id: post.id,
      center: { x: post.start.x, y: post.start.y },
      post,
      baseMm: post.start.z,
      tributaryAreaMm2: 0,
    })),
    ...piers.map(({ id, center }) => ({ id, center, post: null, baseMm: 0, tributaryAreaMm2: 0 })),
  ];
  const bearingsByX = new IntervalIndex<BearingLoad>();
  for (const bearing of bearings) bearingsByX.addItem(bearing, bearing.center.x);

  // Order matters: joists and stringers load the carriers, and the carriers load the bearings.
  const joistCarriers = indexCarriers([...ledgers, ...beams]);
  return {
    joists: getMembers('joist').map((joist) =>
      measureJoist(joist, joistCarriers, settings.postWidthMm / 2),
    ),
    stringers: getMembers('stringer').map((stringer) => measureStringer(stringer, headers)),
    ledgers: ledgers.flatMap((ledger) => measureLedger(ledger, settings)),
    beams: [...beams, ...headers].map((beam) => measureBeam(beam, bearingsByX, settings)),
    bearings,
  };
}

// The footing layout and then the check measure the same immutable members.
const getTracedLoads = memoize(traceLoads);

/** Traces the load from the joists and stringers to the ledgers, posts and piers. */
export function measureLoadPath(design: DeckDesign, { members, piers }: Structure): LoadPath {
  return getTracedLoads(design, members, piers);
}

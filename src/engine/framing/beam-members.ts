import type { SupportedBeam } from './beam';
import { addPly, getCenterline, isSpliceRequired, selectSpliceStations } from './board';
import { createMemberKind, type FrameSettings } from './frame-settings';
import { getStation } from '../geometry/line';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { MemberBuilder } from '../members/member-builder';

/** Adds one member for each piece of each ply. Adjacent plies are spliced over different posts. */
export function addBeamMembers(
  builder: MemberBuilder,
  { beam, posts }: SupportedBeam,
  settings: FrameSettings,
): void {
  const { beamSize, beamPlies } = settings.properties;
  const kind = createMemberKind(settings, 'beam', beamSize);
  const centerline = getCenterline(beam);
  // The first and last post are excluded: no splice may have a cantilever beyond it (IRC R507.5.1).
  const candidatesMm = posts.slice(1, -1).map((post) => getStation(centerline, post.center));

  const isSpliced = isSpliceRequired(beam);
  let spliceStationsMm: number[] = [];
  for (let plyIndex = 0; plyIndex < beamPlies; plyIndex++) {
    if (isSpliced) spliceStationsMm = selectSpliceStations(beam, candidatesMm, spliceStationsMm);
    const offsetMm = (plyIndex - (beamPlies - 1) / 2) * FRAMING_THICKNESS_MM;
    addPly(builder, beam, { kind, heights: settings.beamHeights, offsetMm, spliceStationsMm });
  }
}

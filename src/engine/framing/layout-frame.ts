import { convertBeamToDesign } from './beam';
import type { SupportedBeam } from './beam';
import { joinBeams } from './beam-junctions';
import { addBeamMembers } from './beam-members';
import { createDeckBoundary, getHouseEdges, type BoundaryEdge } from './boundary';
import { addFloorMembers } from './floor-members';
import { createFrameSettings, createMemberKind, type FrameSettings } from './frame-settings';
import type { Framing } from './framing';
import { FOOTING_TOP_MM } from './levels';
import { layoutPosts } from './posts';
import { layoutZone } from './zone-layout';
import { layoutZoneBoundaries } from './zones';
import type { DeckDesign } from '../design/deck-design';
import { MemberBuilder } from '../members/member-builder';

type FrameLayout = Pick<Framing, 'zones' | 'piers'> & {
  settings: FrameSettings;
  outline: BoundaryEdge[];
  supportedBeams: SupportedBeam[];
  /** Holds the floor members, the beams and the posts. */
  builder: MemberBuilder;
};

/** Positions the joists, beams and posts of `design`, whose outline must be valid. */
export function layoutFrame(design: DeckDesign): FrameLayout {
  const { properties } = design;
  const settings = createFrameSettings(properties);
  const outline = createDeckBoundary(design);
  const zoneBoundaries = layoutZoneBoundaries(outline);
  const layouts = zoneBoundaries.map((zone) => layoutZone(zone, settings));

  const beams = layouts.flatMap((layout) =>
    layout.beams.map((beam) => convertBeamToDesign(layout.axis, beam)),
  );
  const junctions = joinBeams(beams, getHouseEdges(outline), settings);
  const supportedBeams = layoutPosts(beams, junctions, outline, settings);
  const posts = [...new Set(supportedBeams.flatMap((beam) => beam.posts))];

  const builder = new MemberBuilder('frame');
  for (const layout of layouts) addFloorMembers(builder, layout, settings);
  for (const beam of supportedBeams) addBeamMembers(builder, beam, settings);
  if (settings.hasPosts) {
    const kind = createMemberKind(settings, 'post', properties.postSize);
    const heights = { min: FOOTING_TOP_MM, max: settings.beamHeights.min };
    for (const post of posts) {
      builder.addVerticalBox(kind, post.center, heights, post.widthDirection);
    }
  }
  const piers = settings.hasPosts
    ? []
    : posts.map(({ center }, index) => ({ id: `pier-${index}`, center }));
  const zones = zoneBoundaries.map(({ edges, joistDirection }) => ({
    vertices: edges.map((edge) => edge.start),
    joistDirection,
  }));
  return { settings, outline, zones, supportedBeams, piers, builder };
}

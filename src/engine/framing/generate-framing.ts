import { convertBeamToDesign } from './beam';
import { joinBeams } from './beam-junctions';
import { addBeamMembers } from './beam-members';
import { createDeckBoundary, getHouseEdges } from './boundary';
import { addBraces } from './braces';
import { addFloorMembers } from './floor-members';
import { layoutFootings } from './footings';
import { createFrameSettings, createMemberKind } from './frame-settings';
import type { Framing } from './framing';
import { FOOTING_TOP_MM } from './levels';
import { layoutPosts } from './posts';
import { layoutZone } from './zone-layout';
import { layoutZoneBoundaries } from './zones';
import type { DeckDesign } from '../design/deck-design';
import { isBracingRequired } from '../loads/bracing';
import { measureLoadPath } from '../loads/measure-load-path';
import { MemberBuilder } from '../members/member-builder';
import { layoutStairs } from '../stairs/layout-stairs';
import { generateStairFraming } from '../stairs/stair-framing';

/** Lays out the load-bearing structure of `design`, whose outline must be valid. */
export function generateFraming(design: DeckDesign): Framing {
  const { properties } = design;
  const settings = createFrameSettings(properties);
  const outline = createDeckBoundary(design);
  const zones = layoutZoneBoundaries(outline);
  const layouts = zones.map((zone) => layoutZone(zone, settings));

  const beams = layouts.flatMap((layout) =>
    layout.beams.map((beam) => convertBeamToDesign(layout.axis, beam)),
  );
  const walls = getHouseEdges(outline);
  const junctions = joinBeams(beams, walls, settings);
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
    if (isBracingRequired(design, builder.members)) {
      addBraces(builder, supportedBeams, outline, settings);
    }
  }
  const piers = settings.hasPosts
    ? []
    : posts.map(({ center }, index) => ({ id: `pier-${index}`, center }));

  const stairFlights = layoutStairs(design);
  const members = builder.members.concat(generateStairFraming(design, stairFlights));
  const loadPath = measureLoadPath(design, { members, piers });
  return {
    zones: zones.map(({ edges, joistDirection }) => ({
      vertices: edges.map((edge) => edge.start),
      joistDirection,
    })),
    beamStyle: settings.isFlush ? 'flush' : 'dropped',
    members,
    piers,
    footings: layoutFootings(loadPath.bearings, properties, walls),
    stairFlights,
    loadPath,
  };
}

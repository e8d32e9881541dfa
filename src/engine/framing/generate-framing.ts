import { getHouseEdges } from './boundary';
import { addBraces } from './braces';
import { layoutFootings } from './footings';
import type { Framing, PlanFraming } from './framing';
import { layoutFrame } from './layout-frame';
import type { DeckDesign } from '../design/deck-design';
import { isBracingRequired } from '../loads/bracing';
import { measureLoadPath } from '../loads/measure-load-path';
import { layoutStairs } from '../stairs/layout-stairs';
import { generateStairFraming } from '../stairs/stair-framing';

/** Lays out the load-bearing structure of `design`, whose outline must be valid. */
export function generateFraming(design: DeckDesign): Framing {
  const { settings, outline, zones, supportedBeams, piers, builder } = layoutFrame(design);
  if (settings.hasPosts && isBracingRequired(design, builder.membersByType.ledger ?? [])) {
    addBraces(builder, supportedBeams, outline, settings);
  }

  const stairFlights = layoutStairs(design);
  const members = builder.members.concat(generateStairFraming(design, stairFlights));
  const loadPath = measureLoadPath(design, { members, piers });
  return {
    zones,
    beamStyle: settings.isFlush ? 'flush' : 'dropped',
    members,
    piers,
    footings: layoutFootings(loadPath.bearings, design.properties, getHouseEdges(outline)),
    stairFlights,
    loadPath,
  };
}

/** The framing of one drag step. It omits braces and footings, which cost 40% of the time. */
export function generateDraftFraming(design: DeckDesign): PlanFraming {
  const { zones, builder } = layoutFrame(design);
  const stairFlights = layoutStairs(design);
  const members = builder.members.concat(generateStairFraming(design, stairFlights));
  return { zones, members, footings: [], stairFlights };
}

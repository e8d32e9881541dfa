import type { DeckDesign } from '../../engine/design/deck-design';
import type { PlanFraming } from '../../engine/framing/framing';
import { getEdges, type Edge } from '../../engine/geometry/polygon';
import type { Segment } from '../../engine/geometry/segment';
import { layoutGuards } from '../../engine/guards/layout-guards';
import { layoutHouse, type House } from '../../engine/house/layout-house';
import { findObstacle, getFlightEnvelope } from '../../engine/stairs/stair-conflicts';
import type { StairFlight } from '../../engine/stairs/stair-flight';

/** The engine results that a plan shows. They do not depend on the viewport. */
export type PlanModel = {
  design: DeckDesign;
  framing: PlanFraming;
  edges: Edge[];
  guards: Segment[];
  house: House | null;
  /** The flights that overlap the deck, the house or another flight. */
  blockedFlights: StairFlight[];
};

/** `framing` must be the framing of `design`. */
export function createPlanModel(design: DeckDesign, framing: PlanFraming): PlanModel {
  const flights = framing.stairFlights;
  const house = layoutHouse(design);
  const blockedFlights = flights.filter((flight) => {
    const otherFlights = flights.filter((other) => other !== flight);
    return findObstacle(getFlightEnvelope(flight), design, house, otherFlights) !== null;
  });
  return {
    design,
    framing,
    edges: getEdges(design.vertices),
    guards: layoutGuards(design, flights),
    house,
    blockedFlights,
  };
}

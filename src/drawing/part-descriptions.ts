/** The wording that the plans, the elevations and the details share for each part of a deck. */
import type { DeckModel } from '../engine/deck-model';
import type { DeckProperties } from '../engine/design/deck-design';
import { DECKING_LABELS, formatLumberSize } from '../engine/design/labels';
import { GUARD_HEIGHT_MM } from '../engine/guards/guard-dimensions';
import { LAYOUT_SPACINGS_MM } from '../engine/members/lumber';
import type { MemberType } from '../engine/members/member';
import { LANDING_THICKNESS_MM } from '../engine/stairs/stair-dimensions';
import type { StairFlight } from '../engine/stairs/stair-flight';
import { formatCount, formatShortLength } from '../engine/units/format';
import type { Units } from '../engine/units/units';

export function describeJoists(
  { joistSize, joistSpacingMm }: DeckProperties,
  units: Units,
): string {
  const spacing = formatShortLength(LAYOUT_SPACINGS_MM[joistSpacingMm], units);
  return `${formatLumberSize(joistSize)} joists at ${spacing} on center`;
}

export function describeDecking({ deckingType }: DeckProperties): string {
  return `${DECKING_LABELS[deckingType]} decking`;
}

export function describeGuard(units: Units): string {
  return `Guard, ${formatShortLength(GUARD_HEIGHT_MM, units)} high`;
}

export function describeSteps(
  { risers, riserHeightMm, treadRunMm }: StairFlight,
  units: Units,
): string {
  const rise = formatShortLength(riserHeightMm, units);
  const run = formatShortLength(treadRunMm, units);
  return `${formatCount(risers, 'riser')} at ${rise}, ${formatCount(risers - 1, 'tread')} at ${run}`;
}

export function describeLanding(units: Units): string {
  return `Concrete landing, ${formatShortLength(LANDING_THICKNESS_MM, units)} thick`;
}

/** Returns the nominal sizes of the members of `type`: `2×8`, or `2×8 and 2×6`. */
export function formatMemberSizes({ members }: DeckModel, type: MemberType): string {
  const sizes = new Set(members.filter((member) => member.type === type).map(({ size }) => size));
  return [...sizes].map(formatLumberSize).join(' and ');
}

/** False also where `railing` is on but the house encloses the deck. */
export function hasGuard({ members }: DeckModel): boolean {
  return members.some(({ type }) => type === 'rail_cap');
}

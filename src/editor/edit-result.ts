import type { DeckDesign } from '../engine/design/deck-design';
import { MAX_STAIR_COUNT } from '../engine/design/limits';
import { getOutlineErrorMessage, type OutlineError } from '../engine/design/validate-outline';
import type { Units } from '../engine/units/units';

export type EditError =
  | OutlineError
  | 'template_changed'
  | 'no_open_edge'
  | 'too_many_stairs'
  | 'stair_on_house_edge'
  | 'stair_exceeds_edge'
  | 'stair_blocked';

/** `design` is the attempted result. With an `error` it may be drawn in red, but never committed. */
export type EditResult = { design: DeckDesign; error: EditError | null };

export function getEditErrorMessage(error: EditError, units: Units): string {
  switch (error) {
    case 'template_changed':
      return 'Too far for this shape. Try Make custom';
    case 'no_open_edge':
      return 'A deck needs one open edge';
    case 'too_many_stairs':
      return `A deck can have at most ${MAX_STAIR_COUNT} sets of stairs`;
    case 'stair_on_house_edge':
      return 'Stairs cannot go against the house';
    case 'stair_exceeds_edge':
      return 'The stairs need a longer edge';
    case 'stair_blocked':
      return 'No room for stairs there';
    default:
      return getOutlineErrorMessage(error, units);
  }
}

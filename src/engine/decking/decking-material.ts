import type { DeckProperties } from '../design/deck-design';
import type { MemberMaterial } from '../members/member';

/** Returns the material of the deck boards, the treads and the risers. */
export function getDeckingMaterial({ deckingType, species }: DeckProperties): MemberMaterial {
  return deckingType === 'composite' ? 'composite' : species;
}

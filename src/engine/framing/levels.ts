import type { DeckProperties } from '../design/deck-design';
import { DECKING_SIZES, LUMBER_SECTIONS } from '../members/lumber';

/** Height above grade of the top of a footing that carries a post: 2 in. */
export const FOOTING_TOP_MM = 50.8;

export function getDeckingThicknessMm({ deckingType }: DeckProperties): number {
  return LUMBER_SECTIONS[DECKING_SIZES[deckingType]].thicknessMm;
}

export function getJoistTopMm(properties: DeckProperties): number {
  return properties.heightMm - getDeckingThicknessMm(properties);
}

export function getJoistBottomMm(properties: DeckProperties): number {
  return getJoistTopMm(properties) - LUMBER_SECTIONS[properties.joistSize].widthMm;
}

import type { DeckDesign, DeckProperties } from './deck-design';

export function updateProperties(design: DeckDesign, changes: Partial<DeckProperties>): DeckDesign {
  return { ...design, properties: { ...design.properties, ...changes } };
}

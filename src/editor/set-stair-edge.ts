import type { EditResult } from './edit-result';
import { removeStair, setStairWidth } from './stair-edits';
import type { DeckDesign } from '../engine/design/deck-design';
import { updateProperties } from '../engine/design/update-properties';
import { findStairOnEdge } from '../engine/stairs/stair-placement';

/** Moves a stair to a free position on another edge. It keeps its width where the edge allows. */
export function setStairEdge(
  design: DeckDesign,
  stairIndex: number,
  edgeIndex: number,
): EditResult {
  const { stairs } = design.properties;
  if (stairs[stairIndex].edgeIndex === edgeIndex) return { design, error: null };
  const movedStair = findStairOnEdge(removeStair(design, stairIndex), edgeIndex);
  if (!movedStair) return { design, error: 'stair_blocked' };

  const movedDesign = updateProperties(design, {
    stairs: stairs.map((stair, index) => (index === stairIndex ? movedStair : stair)),
  });
  return {
    design: setStairWidth(movedDesign, stairIndex, stairs[stairIndex].widthMm),
    error: null,
  };
}

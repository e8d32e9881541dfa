import type { EditResult } from './edit-result';
import type { Attachment, DeckDesign } from '../engine/design/deck-design';
import { createTemplateDesign } from '../engine/design/templates';
import { updateProperties } from '../engine/design/update-properties';
import { getEdges, type Edge } from '../engine/geometry/polygon';
import { findBestStair } from '../engine/stairs/stair-placement';

/** A stair on a new house edge is replaced by one on an open edge, where one fits. */
function setHouseEdges(design: DeckDesign, houseEdgeIndexes: number[]): DeckDesign {
  const { stairs } = design.properties;
  const keptStairs = stairs.filter((stair) => !houseEdgeIndexes.includes(stair.edgeIndex));
  const removedCount = stairs.length - keptStairs.length;
  const attachment = houseEdgeIndexes.length > 0 ? 'house' : 'freestanding';
  let nextDesign = updateProperties(
    { ...design, attachment, houseEdgeIndexes },
    { stairs: keptStairs },
  );
  for (let index = 0; index < removedCount; index++) {
    const stair = findBestStair(nextDesign);
    if (!stair) break;
    nextDesign = updateProperties(nextDesign, { stairs: [...nextDesign.properties.stairs, stair] });
  }
  return nextDesign;
}

/** A custom shape attaches along the edge with the greatest projected length that faces -y. */
function getDefaultHouseEdgeIndexes({ shape, vertices }: DeckDesign): number[] {
  if (shape !== 'custom') {
    return createTemplateDesign({ shape, attachment: 'house' }).houseEdgeIndexes;
  }
  const getFrontageMm = (edge: Edge): number => -edge.outwardNormal.y * edge.lengthMm;
  const [topEdge] = getEdges(vertices).sort((a, b) => getFrontageMm(b) - getFrontageMm(a));
  return [topEdge.index];
}

/** The freestanding template has no house edge, so it stays freestanding. */
export function setAttachment(design: DeckDesign, attachment: Attachment): DeckDesign {
  if (attachment === design.attachment) return design;
  return setHouseEdges(design, attachment === 'house' ? getDefaultHouseEdgeIndexes(design) : []);
}

/** Marks an open edge as against the house, or a house edge as open. */
export function toggleHouseEdge(design: DeckDesign, edgeIndex: number): EditResult {
  if (design.shape === 'freestanding') return { design, error: 'template_changed' };
  const edgeIndexes = design.houseEdgeIndexes.includes(edgeIndex)
    ? design.houseEdgeIndexes.filter((index) => index !== edgeIndex)
    : [...design.houseEdgeIndexes, edgeIndex].sort((a, b) => a - b);
  if (edgeIndexes.length === design.vertices.length) return { design, error: 'no_open_edge' };
  return { design: setHouseEdges(design, edgeIndexes), error: null };
}

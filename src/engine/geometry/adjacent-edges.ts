import type { Edge } from './polygon';

export function getPreviousEdge(edges: readonly Edge[], edge: Edge): Edge {
  return edges[(edge.index + edges.length - 1) % edges.length];
}

export function getNextEdge(edges: readonly Edge[], edge: Edge): Edge {
  return edges[(edge.index + 1) % edges.length];
}

import { getCrossProduct, getDotProduct, interpolatePoints, type Point } from './point';

/** Moves the clip line off any vertex on it, so that no two crossings coincide. */
const CLIP_BIAS_MM = 1e-6;

/** Returns each chain of the boundary from where it enters the half-plane to where it leaves. */
function findInsideChains(vertices: readonly Point[], distances: number[]): Point[][] {
  const firstOutsideIndex = distances.findIndex((distance) => distance >= 0);
  const chains: Point[][] = [];
  for (let step = 0; step < vertices.length; step++) {
    const index = (firstOutsideIndex + step) % vertices.length;
    const nextIndex = (index + 1) % vertices.length;
    const isInside = distances[index] < 0;
    const isNextInside = distances[nextIndex] < 0;
    if (!isInside && isNextInside) chains.push([]);
    if (isInside !== isNextInside) {
      const fraction = distances[index] / (distances[index] - distances[nextIndex]);
      chains[chains.length - 1].push(
        interpolatePoints(vertices[index], vertices[nextIndex], fraction),
      );
    }
    if (isNextInside) chains[chains.length - 1].push(vertices[nextIndex]);
  }
  return chains;
}

/** Returns each connected part of a simple polygon where `dot(point, normal) < offset`. */
export function clipPolygonIntoParts(vertices: Point[], normal: Point, offset: number): Point[][] {
  const distances = vertices.map((vertex) => getDotProduct(vertex, normal) - offset + CLIP_BIAS_MM);
  if (distances.every((distance) => distance < 0)) return [vertices];
  const chains = findInsideChains(vertices, distances);
  if (chains.length <= 1) return chains;

  // Along the clip line, the nth exit and the nth entry bound the same interior interval.
  const sortChains = (getCrossing: (chain: Point[]) => Point): Point[][] =>
    [...chains].sort(
      (a, b) => getCrossProduct(normal, getCrossing(a)) - getCrossProduct(normal, getCrossing(b)),
    );
  const chainsByEntry = sortChains((chain) => chain[0]);
  const chainsByExit = sortChains((chain) => chain[chain.length - 1]);

  const parts: Point[][] = [];
  const unvisited = new Set(chains);
  for (const firstChain of chains) {
    const part: Point[] = [];
    let chain = firstChain;
    while (unvisited.delete(chain)) {
      part.push(...chain);
      chain = chainsByEntry[chainsByExit.indexOf(chain)];
    }
    if (part.length > 0) parts.push(part);
  }
  return parts;
}

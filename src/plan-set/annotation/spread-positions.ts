import { clampValue } from '../../engine/geometry/clamp-value';
import type { Interval } from '../../engine/geometry/clipping';

type SpreadItem = { preferredStart: number; size: number };

/** Adjacent items. `startSum` is the sum of the cluster starts that their preferredStart implies. */
type Cluster = { sizes: number[]; totalSize: number; startSum: number };

/**
 * Returns a start for each item, in the given order and within `range`, so that no two overlap
 * and each is as near to its preferred start as possible (pool adjacent violators).
 */
export function spreadPositions(items: readonly SpreadItem[], range: Interval): number[] {
  const getStart = ({ sizes, totalSize, startSum }: Cluster): number =>
    clampValue(startSum / sizes.length, range.min, range.max - totalSize);

  const clusters: Cluster[] = [];
  for (const { preferredStart, size } of items) {
    let cluster: Cluster = { sizes: [size], totalSize: size, startSum: preferredStart };
    let previous = clusters.at(-1);
    while (previous && getStart(previous) + previous.totalSize > getStart(cluster)) {
      cluster = {
        sizes: [...previous.sizes, ...cluster.sizes],
        totalSize: previous.totalSize + cluster.totalSize,
        startSum: previous.startSum + cluster.startSum - cluster.sizes.length * previous.totalSize,
      };
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }

  return clusters.flatMap((cluster) => {
    const starts = [getStart(cluster)];
    cluster.sizes.slice(0, -1).forEach((size, index) => starts.push(starts[index] + size));
    return starts;
  });
}

import { groupItems, sumItems } from './collections';
import type { HardwareContext, HardwareLine } from './hardware-context';
import { formatBeamSize, formatLumberSize } from '../design/labels';
import { getExtent } from '../geometry/convex';
import { getDirection, getDotProduct, type Point } from '../geometry/point';
import type { LoadPath } from '../loads/load-path';
import { getMemberFootprint } from '../members/member-prism';
import { MIN_BEARING_LENGTH_MM } from '../tables/joist-limits';
import { TOLERANCE_MM } from '../units/units';

/**
 * Counts the beam ends that stop at the side of another beam, with too little bearing on their
 * post.
 */
function countHungBeamEnds({ beams, bearings }: LoadPath): number {
  const postsById = new Map(bearings.map(({ id, post }) => [id, post]));
  const isEndHung = (end: Point, otherEnd: Point, bearingId: string): boolean => {
    const post = postsById.get(bearingId);
    if (!post) return false;
    const inward = getDirection(end, otherEnd);
    const bearingLengthMm =
      getExtent(getMemberFootprint(post), inward).max - getDotProduct(end, inward);
    return bearingLengthMm < MIN_BEARING_LENGTH_MM - TOLERANCE_MM;
  };
  return sumItems(
    beams,
    ({ start, end, bearingIds }) =>
      Number(isEndHung(start, end, bearingIds[0])) +
      Number(isEndHung(end, start, bearingIds[bearingIds.length - 1])),
  );
}

/** Returns the sheet-metal connectors of the joists, beams, posts, stringers and rafters. */
export function listConnectors({
  properties,
  loadPath,
  getMembers,
}: HardwareContext): HardwareLine[] {
  const supports = loadPath.joists.flatMap((joist) => joist.supports);
  const hangers = supports.filter((support) => support.connection === 'hanger');
  const skewedCount = hangers.filter((support) => support.isSkewed).length;
  const joistSize = formatLumberSize(properties.joistSize);
  const posts = [...getMembers('post'), ...getMembers('stair_post'), ...getMembers('roof_post')];

  return [
    {
      item: 'Joist hangers',
      size: joistSize,
      qty: hangers.length - skewedCount,
      note: 'One at each hung joist end, with concealed flanges at corners',
    },
    {
      item: 'Skewed joist hangers',
      size: joistSize,
      qty: skewedCount,
      note: 'For joists that meet their support at an angle',
    },
    {
      item: 'Hurricane ties',
      size: joistSize,
      qty: supports.length - hangers.length,
      note: 'One where a joist sits on a beam',
    },
    ...groupItems(posts, (post) => post.size).flatMap((group) => {
      const amount = { size: formatLumberSize(group[0].size), qty: group.length };
      return [
        { item: 'Post bases', ...amount, note: 'One under each post' },
        { item: 'Post caps', ...amount, note: 'Join each post to its beam or header' },
      ];
    }),
    {
      item: 'Beam hangers',
      size: formatBeamSize(properties),
      qty: countHungBeamEnds(loadPath),
      note: 'Heavy duty, where a beam ends against the side of another over a post',
    },
    {
      item: 'Beam brackets',
      size: formatBeamSize(properties),
      qty: loadPath.bearings.filter((bearing) => bearing.post === null).length,
      note: 'One where a beam sits on a footing',
    },
    {
      item: 'Stringer connectors',
      size: formatLumberSize('2x12'),
      qty: getMembers('stringer').length,
      note: 'One at the top of each stringer',
    },
    {
      item: 'Rafter ties',
      size: formatLumberSize('2x6'),
      qty: getMembers('rafter').length,
      note: 'Hold each rafter to its header',
    },
  ];
}

import {
  createCutBeam,
  createCutLumber,
  createFastener,
  createFastenerHeads,
  createHardwareCallouts,
  getBoxAnchor,
  getJoistHeights,
  layoutDeckBoards,
  layoutBaseConnector,
  type DetailContext,
} from './detail-parts';
import type { DeckProperties } from '../../engine/design/deck-design';
import { getFlushHeights } from '../../engine/framing/levels';
import type { Bounds } from '../../engine/geometry/bounds';
import { createCenteredInterval } from '../../engine/geometry/centered-interval';
import type { Interval } from '../../engine/geometry/clipping';
import { createInterval, expandInterval } from '../../engine/geometry/interval';
import { getGuardHeights } from '../../engine/guards/deck-guards';
import {
  BALUSTER_WIDTH_MM,
  BOTTOM_RAIL_GAP_MM,
  CAP_SECTION,
  GUARD_HEIGHT_MM,
  GUARD_INSET_MM,
  GUARD_POST_WIDTH_MM,
  MAX_BALUSTER_GAP_MM,
  MAX_GUARD_POST_SPACING_MM,
  RAIL_SECTION,
} from '../../engine/guards/guard-dimensions';
import { FRAMING_THICKNESS_MM } from '../../engine/members/lumber';
import { formatLength, formatShortLength } from '../../engine/units/format';
import { MM_PER_INCH } from '../../engine/units/units';
import { createBox } from '../boxes';
import type { Figure } from '../figure';
import { createBoxShape, createDimension } from '../figure-shapes';
import { formatMemberSizes, hasGuard } from '../part-descriptions';

type PostBase = Pick<Figure, 'shapes' | 'callouts'>;

/** Distance of each bolt from the top or the bottom of the rim. */
const BOLT_EDGE_DISTANCE_MM = 2 * MM_PER_INCH;
const HOLD_DOWN_LENGTH_MM = 170;
const HOLD_DOWN_HEIGHT_MM = 55;
const VISIBLE_JOIST_LENGTH_MM = 430;
const VISIBLE_BALUSTER_COUNT = 3;

/** A post is bolted inside the rim, or else anchored on top of the decking. */
function isPostBolted(post: Bounds, { heightMm }: DeckProperties): boolean {
  return post.minY < heightMm;
}

function getBoltHeights(properties: DeckProperties): Interval {
  return expandInterval(getJoistHeights(properties), -BOLT_EDGE_DISTANCE_MM);
}

/** Shows a post and the start of a bay from outside. x is 0 at the center of the post. */
function createGuardElevation({ model, lists: { units } }: DetailContext): Figure {
  const { properties } = model.design;
  const heights = getGuardHeights(properties);
  const joistHeights = getJoistHeights(properties);
  const bolts = getBoltHeights(properties);
  const post = createBox(createCenteredInterval(0, GUARD_POST_WIDTH_MM), heights.post);
  const balusters = Array.from({ length: VISIBLE_BALUSTER_COUNT }, (_, index) => {
    const minX =
      post.maxX + MAX_BALUSTER_GAP_MM + index * (MAX_BALUSTER_GAP_MM + BALUSTER_WIDTH_MM);
    return createBox(createInterval(minX, BALUSTER_WIDTH_MM), heights.baluster);
  });
  const lastBaluster = balusters[VISIBLE_BALUSTER_COUNT - 1];
  const x = expandInterval({ min: post.minX, max: lastBaluster.maxX }, BALUSTER_WIDTH_MM);
  const cap = createBox(x, heights.cap);
  const bottomRail = createBox(x, heights.bottomRail);
  return {
    title: 'Guard',
    shapes: [
      createBoxShape('guard', bottomRail, createBox(x, heights.topRail)),
      createBoxShape('guard', post, cap, ...balusters),
      createBoxShape('lumber', createBox(x, joistHeights)),
      createBoxShape('decking', createBox(x, { min: joistHeights.max, max: properties.heightMm })),
      isPostBolted(post, properties)
        ? createFastenerHeads([bolts.min, bolts.max].map((y) => ({ x: 0, y })))
        : createBoxShape('steel', layoutBaseConnector(post)),
    ],
    dimensions: [
      createDimension(
        'left',
        x.min,
        createInterval(properties.heightMm, GUARD_HEIGHT_MM),
        formatShortLength(GUARD_HEIGHT_MM, units),
      ),
    ],
    callouts: [
      {
        anchor: getBoxAnchor(cap),
        text: `${formatMemberSizes(model, 'rail_cap')} cap on a ${formatMemberSizes(model, 'rail')} top rail`,
      },
      {
        anchor: getBoxAnchor(lastBaluster),
        text: `${formatMemberSizes(model, 'baluster')} balusters, with gaps of at most ${formatShortLength(MAX_BALUSTER_GAP_MM, units)}`,
      },
      {
        anchor: getBoxAnchor(bottomRail),
        text: `${formatMemberSizes(model, 'rail')} bottom rail, ${formatShortLength(BOTTOM_RAIL_GAP_MM, units)} above the decking`,
      },
    ],
  };
}

function createBoltedBase({ model, lists }: DetailContext, post: Bounds): PostBase {
  const { properties } = model.design;
  const bolts = getBoltHeights(properties);
  const block = createBox(
    createInterval(post.maxX, FRAMING_THICKNESS_MM),
    getJoistHeights(properties),
  );
  const holdDown = createBox(
    createInterval(block.maxX, HOLD_DOWN_LENGTH_MM),
    createCenteredInterval(bolts.max, HOLD_DOWN_HEIGHT_MM),
  );
  const boltTipMm = block.maxX + FRAMING_THICKNESS_MM;
  return {
    shapes: [
      ...createCutLumber(
        'lumber',
        createBox({ min: 0, max: FRAMING_THICKNESS_MM }, getJoistHeights(properties)),
      ),
      ...createCutLumber('lumber', block),
      createBoxShape('steel', holdDown),
      ...[bolts.min, bolts.max].flatMap((y) => createFastener({ x: 0, y }, boltTipMm)),
    ],
    callouts: [
      { anchor: getBoxAnchor(block, 0.05), text: 'Block between the joists, tight to the post' },
      ...createHardwareCallouts(lists, {
        'Railing post hold-downs': getBoxAnchor(holdDown),
        'Railing post bolts': { x: boltTipMm, y: bolts.min },
      }),
    ],
  };
}

function createAnchoredBase({ model, lists }: DetailContext, post: Bounds): PostBase {
  const { properties } = model.design;
  const beam = createBox(
    createInterval(0, properties.beamPlies * FRAMING_THICKNESS_MM),
    getFlushHeights(properties, properties.beamSize),
  );
  const anchor = layoutBaseConnector(post);
  return {
    shapes: [...createCutBeam(beam, properties.beamPlies), createBoxShape('steel', anchor)],
    callouts: createHardwareCallouts(lists, { 'Railing post anchors': getBoxAnchor(anchor) }),
  };
}

/** x is 0 at the outer face of the frame. */
function createGuardSection(context: DetailContext): Figure {
  const { model, lists } = context;
  const { properties } = model.design;
  const heights = getGuardHeights(properties);
  const post = createBox(createCenteredInterval(GUARD_INSET_MM, GUARD_POST_WIDTH_MM), heights.post);
  const base = isPostBolted(post, properties)
    ? createBoltedBase(context, post)
    : createAnchoredBase(context, post);
  const railX = createInterval(GUARD_INSET_MM, RAIL_SECTION.thicknessMm);
  const topRail = createBox(railX, heights.topRail);
  const cap = createBox(createCenteredInterval(GUARD_INSET_MM, CAP_SECTION.widthMm), heights.cap);
  const floorX = { min: 0, max: VISIBLE_JOIST_LENGTH_MM };
  return {
    title: 'Guard post',
    shapes: [
      createBoxShape('lumber', createBox(floorX, getJoistHeights(properties))),
      createBoxShape('decking', ...layoutDeckBoards(properties, floorX)),
      createBoxShape('guard', post),
      ...[createBox(railX, heights.bottomRail), topRail, cap].flatMap((box) =>
        createCutLumber('lumber', box),
      ),
      ...base.shapes,
    ],
    dimensions: [],
    callouts: [
      {
        anchor: getBoxAnchor(post, 0.65),
        text: `${formatMemberSizes(model, 'railpost')} posts, at most ${formatLength(MAX_GUARD_POST_SPACING_MM, lists.units)} on center. Do not notch`,
      },
      ...createHardwareCallouts(lists, { 'Railing screws': getBoxAnchor(topRail) }),
      ...base.callouts,
    ],
  };
}

/** Returns no figure for a deck without a railing. */
export function createGuardDetails(context: DetailContext): Figure[] {
  if (!hasGuard(context.model)) return [];
  return [createGuardElevation(context), createGuardSection(context)];
}

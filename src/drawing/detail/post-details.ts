/** A section across the beam, from the decking down to the largest footing of the deck. */
import {
  CONNECTOR_HEIGHT_MM,
  createCutBeam,
  createHardwareCallouts,
  getBoxAnchor,
  getJoistHeights,
  layoutDeckBoards,
  layoutHanger,
  layoutBaseConnector,
  type DetailContext,
} from './detail-parts';
import { shortenFigure } from './shorten-figure';
import { formatBeamSize, formatLumberSize } from '../../engine/design/labels';
import type { Footing, Framing } from '../../engine/framing/framing';
import { getDroppedBeamHeights, getFlushHeights } from '../../engine/framing/levels';
import type { Bounds } from '../../engine/geometry/bounds';
import { createCenteredInterval } from '../../engine/geometry/centered-interval';
import { createInterval } from '../../engine/geometry/interval';
import { FRAMING_THICKNESS_MM, LUMBER_SECTIONS } from '../../engine/members/lumber';
import { formatExactLength, formatShortLength } from '../../engine/units/format';
import { TOLERANCE_MM } from '../../engine/units/units';
import { createBox } from '../boxes';
import type { Figure } from '../figure';
import { createBoxShape, createDimension, createGround, createPolyline } from '../figure-shapes';
import { describeDecking, describeJoists } from '../part-descriptions';

type FigurePart = Omit<Figure, 'title'>;

/** x is 0 at the center of the post. */
const VISIBLE_RANGE_MM = { min: -330, max: 330 };
const SOIL_MARGIN_MM = 100;
const SADDLE_HEIGHT_MM = CONNECTOR_HEIGHT_MM / 2;
const TIE_HEIGHT_MM = 135;
const TIE_WIDTH_MM = 35;
const ANCHOR_EMBEDMENT_MM = 150;
const ANCHOR_HOOK_MM = 40;
/** A longer post or a deeper footing is drawn with a break. */
const MAX_DRAWN_LENGTH_MM = 750;

function findLargestDeckFooting({ footings, members }: Framing): Footing | undefined {
  const deckPostIds = new Set(members.filter(({ type }) => type === 'post').map(({ id }) => id));
  return footings
    .filter(({ postIds }) => postIds.length === 0 || postIds.some((id) => deckPostIds.has(id)))
    .sort((a, b) => b.diameterMm - a.diameterMm)[0];
}

function createFloorPart({ model, lists }: DetailContext, beam: Bounds): FigurePart {
  const { properties } = model.design;
  const isFlush = model.framing.beamStyle === 'flush';
  const deckingX = isFlush ? { ...VISIBLE_RANGE_MM, min: beam.minX } : VISIBLE_RANGE_MM;
  const joistX = isFlush ? { ...VISIBLE_RANGE_MM, min: beam.maxX } : VISIBLE_RANGE_MM;
  const joist = createBox(joistX, getJoistHeights(properties));
  const boards = layoutDeckBoards(properties, deckingX);
  const connector = isFlush
    ? layoutHanger(joist)
    : createBox(
        createInterval(beam.maxX, TIE_WIDTH_MM),
        createCenteredInterval(beam.maxY, TIE_HEIGHT_MM),
      );

  const beamAnchor = getBoxAnchor(beam, isFlush ? 0.9 : 0.55);
  const nailCallouts =
    properties.beamPlies > 1 ? createHardwareCallouts(lists, { 'Beam nails': beamAnchor }) : [];
  const beamTexts = [
    `${formatBeamSize(properties)} beam, spliced only over a support`,
    ...nailCallouts.map(({ text }) => text),
  ];
  return {
    shapes: [
      createBoxShape('lumber', joist),
      createBoxShape('decking', ...boards),
      ...createCutBeam(beam, properties.beamPlies),
      createBoxShape('steel', connector),
    ],
    dimensions: [],
    callouts: [
      { anchor: getBoxAnchor(boards[boards.length - 1]), text: describeDecking(properties) },
      { anchor: getBoxAnchor(joist), text: describeJoists(properties, lists.units) },
      { anchor: beamAnchor, text: beamTexts.join('. ') },
      ...createHardwareCallouts(lists, {
        [isFlush ? 'Joist hangers' : 'Hurricane ties']: getBoxAnchor(connector, 0.3),
      }),
    ],
  };
}

function createPostPart(
  { model, lists }: DetailContext,
  beam: Bounds,
  footing: Footing,
): FigurePart {
  const { postSize } = model.design.properties;
  const postX = createCenteredInterval(0, LUMBER_SECTIONS[postSize].widthMm);
  const post = createBox(postX, { min: footing.topMm, max: beam.minY });

  const base = layoutBaseConnector(post);
  const cap = { ...base, minY: post.maxY - SADDLE_HEIGHT_MM, maxY: post.maxY };
  const postLength = formatExactLength(post.maxY - post.minY, lists.units);
  return {
    shapes: [
      createBoxShape('lumber', post),
      createBoxShape('steel', base, cap, layoutBaseConnector(beam, SADDLE_HEIGHT_MM)),
    ],
    dimensions: [],
    callouts: [
      {
        anchor: getBoxAnchor(post),
        text: `${formatLumberSize(postSize)} post, ${postLength} long`,
      },
      ...createHardwareCallouts(lists, {
        'Post caps': getBoxAnchor(cap),
        'Post bases': getBoxAnchor(base),
      }),
    ],
  };
}

function createBracketPart({ lists }: DetailContext, beam: Bounds): FigurePart {
  const bracket = layoutBaseConnector(beam, SADDLE_HEIGHT_MM);
  return {
    shapes: [createBoxShape('steel', bracket)],
    dimensions: [],
    callouts: createHardwareCallouts(lists, { 'Beam brackets': getBoxAnchor(bracket, 0.3) }),
  };
}

function createFootingPart(
  { model, lists }: DetailContext,
  { diameterMm, depthMm, topMm }: Footing,
): FigurePart {
  const { units } = lists;
  const { heightMm } = model.design.properties;
  const footingX = createCenteredInterval(0, diameterMm);
  const concrete = createBox(footingX, { min: -depthMm, max: topMm });
  const groundX = createCenteredInterval(
    0,
    2 * Math.max(VISIBLE_RANGE_MM.max, footingX.max + SOIL_MARGIN_MM),
  );
  const hook = { x: 0, y: topMm - Math.min(ANCHOR_EMBEDMENT_MM, depthMm / 2) };
  const hookEnd = { ...hook, x: ANCHOR_HOOK_MM };
  return {
    shapes: [
      ...createGround(groundX, depthMm + SOIL_MARGIN_MM / 2),
      createBoxShape('concrete', concrete),
      createPolyline('heavy', { x: 0, y: topMm }, hook, hookEnd),
    ],
    dimensions: [
      createDimension(
        'left',
        groundX.min,
        { min: -depthMm, max: 0 },
        formatExactLength(depthMm, units),
      ),
      createDimension(
        'left',
        groundX.min,
        { min: 0, max: heightMm },
        formatExactLength(heightMm, units),
      ),
      createDimension(
        'below',
        -depthMm - SOIL_MARGIN_MM / 2,
        footingX,
        formatShortLength(diameterMm, units),
      ),
    ],
    callouts: [
      {
        anchor: { x: footingX.max / 2, y: SOIL_MARGIN_MM / 2 - depthMm },
        text: 'Round concrete footing on undisturbed soil, below the frost line. The largest is shown; see the footing schedule',
      },
      ...createHardwareCallouts(lists, { 'Anchor bolts': hookEnd }),
    ],
  };
}

/** Returns no figure for a deck without a footing. */
export function createPostDetails(context: DetailContext): Figure[] {
  const { design, framing } = context.model;
  const { properties } = design;
  const footing = findLargestDeckFooting(framing);
  if (!footing) return [];
  const beam = createBox(
    createCenteredInterval(0, properties.beamPlies * FRAMING_THICKNESS_MM),
    framing.beamStyle === 'flush'
      ? getFlushHeights(properties, properties.beamSize)
      : getDroppedBeamHeights(properties),
  );
  const hasPost = beam.minY - footing.topMm > TOLERANCE_MM;
  const parts = [
    createFootingPart(context, footing),
    createFloorPart(context, beam),
    hasPost ? createPostPart(context, beam, footing) : createBracketPart(context, beam),
  ];
  const figure = {
    title: hasPost ? 'Post, beam and footing' : 'Beam and footing',
    shapes: parts.flatMap((part) => part.shapes),
    dimensions: parts.flatMap((part) => part.dimensions),
    callouts: parts.flatMap((part) => part.callouts),
  };
  // Shortening moves only what is above the break, so the upper break comes first.
  const withShortPost = shortenFigure(
    figure,
    { min: footing.topMm, max: beam.minY },
    MAX_DRAWN_LENGTH_MM,
  );
  return [shortenFigure(withShortPost, { min: -footing.depthMm, max: 0 }, MAX_DRAWN_LENGTH_MM)];
}

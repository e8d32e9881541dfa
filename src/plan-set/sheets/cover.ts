import { expandBox, getBoxCorners, getHeight, getWidth } from '../../drawing/boxes';
import { centerViewport, createFitItems, getFitScale } from '../../drawing/viewport';
import {
  ATTACHMENT_LABELS,
  DECKING_LABELS,
  formatBeamSize,
  formatLumberSize,
  SPECIES_LABELS,
} from '../../engine/design/labels';
import { getBounds, type Bounds } from '../../engine/geometry/bounds';
import { getArea } from '../../engine/geometry/polygon';
import { groupItems } from '../../engine/materials/collections';
import { LAYOUT_SPACINGS_MM } from '../../engine/members/lumber';
import { formatArea, formatExactLength, formatShortLength } from '../../engine/units/format';
import { drawFigureShapes, type SheetFigure } from '../annotation/draw-figure';
import { createStatusBanner } from '../check-status';
import { formatPressure } from '../format-pressure';
import {
  createLinesBlock,
  createParagraph,
  drawBlock,
  stackBlocks,
  type Block,
} from '../page/blocks';
import { divideIntoColumns, getContentFrame, PADDING_PT } from '../page/page-layout';
import { drawBoxes, type SheetElement } from '../page/sheet-element';
import { COLORS, PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import { createValueTable, stackTables, type Table } from '../page/tables';
import { fitText } from '../page/text-layout';
import type { PlanSetInput, SheetDraft } from '../sheet-draft';

export const COVER_TITLE = 'Cover';
const COVER_PADDING_PT = 18;
const MAX_NAME_HEIGHT_PT = 48;
/** Holds 120 of the widest characters at the smallest font size. */
const MAX_DETAIL_HEIGHT_PT = 90;
const DETAIL_STYLE = { ...TEXT_STYLES.heading, isBold: false };

function createProjectBlock({ projectName, details }: PlanSetInput, width: number): Block {
  const entries = Object.entries({
    Address: details.address,
    Client: details.client,
    'Drawn by': details.author,
  }).filter(([, value]) => value !== '');
  const columnPitch = width / entries.length;
  const columnWidth = columnPitch - PADDING_PT;
  const columns = entries.map(([label, value]) =>
    stackBlocks([
      createParagraph(label, TEXT_STYLES.caption, columnWidth),
      createLinesBlock(
        fitText(value, DETAIL_STYLE, columnWidth, MAX_DETAIL_HEIGHT_PT),
        columnWidth,
      ),
    ]),
  );
  const detailRow: Block = {
    height: Math.max(0, ...columns.map(({ height }) => height)),
    draw: ({ x, y }) =>
      columns.flatMap((column, index) => column.draw({ x: x + index * columnPitch, y })),
  };
  return stackBlocks(
    [
      createParagraph(
        'DECK CONSTRUCTION PLANS',
        { ...TEXT_STYLES.strong, color: COLORS.muted },
        width,
      ),
      createLinesBlock(fitText(projectName, TEXT_STYLES.display, width, MAX_NAME_HEIGHT_PT), width),
      detailRow,
    ],
    PADDING_PT / 3,
  );
}

function createSummaryTables({ model, units }: PlanSetInput): Table[] {
  const { vertices, attachment, properties } = model.design;
  const bounds = getBounds(vertices);
  const formatSize = (lengthMm: number): string => formatExactLength(lengthMm, units);
  const spacing = formatShortLength(LAYOUT_SPACINGS_MM[properties.joistSpacingMm], units);
  return [
    createValueTable('Key figures', [
      ['Overall size', `${formatSize(getWidth(bounds))} × ${formatSize(getHeight(bounds))}`],
      ['Area', formatArea(getArea(vertices), units)],
      ['Height above grade', formatSize(properties.heightMm)],
      ['Support', ATTACHMENT_LABELS[attachment]],
      ['Lumber', `${SPECIES_LABELS[properties.species]}, No. 2`],
      ['Decking', DECKING_LABELS[properties.deckingType]],
      ['Joists', `${formatLumberSize(properties.joistSize)} at ${spacing}`],
      ['Beams', formatBeamSize(properties)],
      [
        'Posts',
        model.footings.some(({ postIds }) => postIds.length > 0)
          ? formatLumberSize(properties.postSize)
          : 'None',
      ],
      ['Footings', `${model.footings.length}, each ${formatSize(properties.footingDepthMm)} deep`],
    ]),
    createValueTable('Design loads', [
      ['Live load', formatPressure(properties.liveLoadPsf, units)],
      ['Dead load', formatPressure(properties.deadLoadPsf, units)],
      ['Soil bearing', formatPressure(properties.soilBearingPsf, units)],
      ['Code tables', '2021 IRC, Section R507'],
    ]),
  ];
}

function createSheetIndex(sheetTitles: readonly string[]): Table {
  const sheets = sheetTitles.map((title, index) => ({ title, number: index + 1 }));
  return createValueTable(
    'Sheet index',
    groupItems(sheets, ({ title }) => title).map(([{ title, number }, ...others]) => [
      title,
      others.length > 0 ? `${number}–${number + others.length}` : `${number}`,
    ]),
  );
}

function drawCoverImage(image: string | SheetFigure, frame: Bounds): SheetElement[] {
  if (typeof image === 'string') return [{ dataUri: image, bounds: frame }];
  const items = createFitItems(getBoxCorners(image.bounds), COVER_PADDING_PT);
  return [
    ...drawFigureShapes(image, centerViewport(items, frame, getFitScale(items, frame))),
    drawBoxes([frame], PAINTS.rule),
  ];
}

/** `sheetTitles` includes the cover. `image` is the data URI of the 3D view, or a figure. */
export function createCoverSheet(
  input: PlanSetInput,
  sheetTitles: readonly string[],
  image: string | SheetFigure,
): SheetDraft {
  const frame = expandBox(getContentFrame(input.units), -COVER_PADDING_PT);
  const [main, side] = divideIntoColumns(frame, [5, 2], COVER_PADDING_PT);
  const project = createProjectBlock(input, getWidth(main));
  const banner = createStatusBanner(input.report, getWidth(main));
  const bannerFrame = { ...main, minY: main.maxY - banner.height };
  const imageFrame = {
    ...main,
    minY: main.minY + project.height + PADDING_PT,
    maxY: bannerFrame.minY - PADDING_PT,
  };
  return {
    kind: 'cover',
    title: COVER_TITLE,
    elements: [
      ...drawBlock(project, main),
      ...drawCoverImage(image, imageFrame),
      ...drawBlock(banner, bannerFrame),
      ...drawBlock(
        stackTables([...createSummaryTables(input), createSheetIndex(sheetTitles)], getWidth(side)),
        side,
      ),
    ],
  };
}

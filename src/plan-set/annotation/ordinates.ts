/** Running dimensions: every value is measured from one origin, so that errors do not add up. */
import type { Annotator } from './annotator';
import { spreadPositions } from './spread-positions';
import { getLabelBounds } from '../../drawing/labels';
import { convertToView, type FitItem } from '../../drawing/viewport';
import { getBounds } from '../../engine/geometry/bounds';
import { getExtent } from '../../engine/geometry/convex';
import { getDotProduct, movePoint, subtractPoints, type Point } from '../../engine/geometry/point';
import { groupItems } from '../../engine/materials/collections';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { drawPolyline, drawText, type SheetElement } from '../page/sheet-element';
import { COLORS, PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import { getLineHeight, measureText } from '../page/text-layout';

export type OrdinateAxis = {
  origin: Point;
  /** The unit vector along which the values are measured. */
  along: Point;
  /** The unit vector from the drawing to the labels. */
  outward: Point;
  /** The positions to dimension; at least one. */
  targets: Point[];
  /** The labels are placed beyond all of these positions. */
  obstacles: Point[];
  units: Units;
};

/** `target` is the position with this value that is furthest from the labels. */
type Ordinate = { text: string; valueMm: number; target: Point };

const ZERO = { x: 0, y: 0 };
const JOG_START_PT = 4;
const JOG_END_PT = 14;
const LABEL_START_PT = 17;
/** Labels can move this many points beyond the first and the last value. */
const RANGE_MARGIN_PT = 20;
/** The largest fraction of an axis that labels can cover and still be traced to their lines. */
const MAX_LABEL_DENSITY = 0.7;
const CENTERLINE_PAINT = { stroke: COLORS.muted, strokeWidth: 0.3, strokeDasharray: '8 2 1.5 2' };
const LABEL_HEIGHT_PT = getLineHeight(TEXT_STYLES.note);

function listOrdinates({ origin, along, outward, targets, units }: OrdinateAxis): Ordinate[] {
  const ordinates = [...targets]
    .sort((a, b) => getDotProduct(a, outward) - getDotProduct(b, outward))
    .map((target) => {
      const valueMm = getDotProduct(subtractPoints(target, origin), along);
      return { text: formatExactLength(valueMm, units), valueMm, target };
    });
  return groupItems(ordinates, ({ text }) => text)
    .map(([furthest]) => furthest)
    .sort((a, b) => a.valueMm - b.valueMm);
}

/** Returns the position of `valueMm` on the baseline of the labels. */
function getBasePoint({ origin, along, outward, obstacles }: OrdinateAxis, valueMm: number): Point {
  const distanceMm = getExtent(obstacles, outward).max - getDotProduct(origin, outward);
  return movePoint(movePoint(origin, along, valueMm), outward, distanceMm);
}

export function getOrdinateFitItems(axis: OrdinateAxis): FitItem[] {
  const ordinates = listOrdinates(axis);
  const labelLength = Math.max(...ordinates.map(({ text }) => measureText(text, TEXT_STYLES.note)));
  const labelEnd = movePoint(
    movePoint(ZERO, axis.outward, LABEL_START_PT),
    getTextDirection(axis),
    labelLength,
  );
  const extent = getBounds(
    [-1, 1].map((sign) => movePoint(labelEnd, axis.along, sign * RANGE_MARGIN_PT)),
  );
  return [ordinates[0], ordinates[ordinates.length - 1]].map(({ valueMm }) => ({
    anchor: getBasePoint(axis, valueMm),
    extent,
  }));
}

/** Text is horizontal or vertical. Returns the one of those directions that is nearest to `outward`. */
function getTextDirection({ outward: { x, y } }: OrdinateAxis): Point {
  return Math.abs(y) > Math.abs(x) ? { x: 0, y: Math.sign(y) } : { x: Math.sign(x), y: 0 };
}

/** Draws nothing where the labels would be too dense; a schedule must then give the values. */
export function drawOrdinates(axis: OrdinateAxis, { viewport, layout }: Annotator): SheetElement[] {
  const { along, outward } = axis;
  const textDirection = getTextDirection(axis);
  const isVertical = textDirection.x === 0;
  const pitch = LABEL_HEIGHT_PT / getDotProduct(textDirection, outward);
  const ordinates = listOrdinates(axis);
  const range = {
    min: ordinates[0].valueMm * viewport.scale - RANGE_MARGIN_PT,
    max: ordinates[ordinates.length - 1].valueMm * viewport.scale + RANGE_MARGIN_PT,
  };
  if (ordinates.length * pitch > MAX_LABEL_DENSITY * (range.max - range.min)) return [];
  const starts = spreadPositions(
    ordinates.map(({ valueMm }) => ({
      preferredStart: valueMm * viewport.scale - pitch / 2,
      size: pitch,
    })),
    range,
  );

  return ordinates.flatMap(({ text, valueMm, target }, index) => {
    const base = convertToView(getBasePoint(axis, valueMm), viewport);
    const shiftedBase = movePoint(
      base,
      along,
      starts[index] + pitch / 2 - valueMm * viewport.scale,
    );
    const jogStart = movePoint(base, outward, JOG_START_PT);
    const labelStart = movePoint(shiftedBase, outward, LABEL_START_PT);
    const length = measureText(text, TEXT_STYLES.note);
    layout.reserveBounds(
      getLabelBounds({
        center: movePoint(labelStart, textDirection, length / 2),
        width: isVertical ? LABEL_HEIGHT_PT : length,
        height: isVertical ? length : LABEL_HEIGHT_PT,
      }),
    );
    const anchor = textDirection.x > 0 || textDirection.y < 0 ? 'start' : 'end';
    return [
      drawPolyline([jogStart, convertToView(target, viewport)], CENTERLINE_PAINT),
      drawPolyline([jogStart, movePoint(shiftedBase, outward, JOG_END_PT)], PAINTS.thin),
      { ...drawText(text, labelStart, TEXT_STYLES.note, anchor), isVertical },
    ];
  });
}

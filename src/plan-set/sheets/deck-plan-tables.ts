import { createLegend } from './legend';
import { ORIGIN_PAINT } from './plan-layers';
import {
  describeDecking,
  describeGuard,
  describeLanding,
  describeSteps,
  hasGuard,
} from '../../drawing/part-descriptions';
import { getBounds } from '../../engine/geometry/bounds';
import { getDistance, type Point } from '../../engine/geometry/point';
import { getArea, getEdges } from '../../engine/geometry/polygon';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import { formatArea, formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { PAINTS } from '../page/sheet-theme';
import { createNotesTable, type Table } from '../page/tables';
import type { PlanSetInput } from '../sheet-draft';

export const DECK_PAINT = { ...PAINTS.thin, fill: '#fcf7ec' };
export const GUARD_PAINT = PAINTS.beam;

function describeStairPosition(
  { edgeIndex, widthMm, opening }: StairFlight,
  vertices: Point[],
  units: Units,
): string {
  const { start, end } = getEdges(vertices)[edgeIndex];
  const offsetMm = Math.min(getDistance(start, opening.start), getDistance(end, opening.end));
  return `Stairs: ${formatExactLength(widthMm, units)} wide, ${formatExactLength(offsetMm, units)} from the nearer corner.`;
}

/** Returns the legend and the notes. `datumNote` is given when the drawing marks its origin. */
export function createDeckTables({ model, units }: PlanSetInput, datumNote?: string): Table[] {
  const { vertices, properties } = model.design;
  const [flight] = model.stairFlights;
  const { minX, minY, maxX, maxY } = getBounds(vertices);
  const angle = properties.deckingAngleDeg === 0 ? 'square' : 'at 45°';
  const size = [maxX - minX, maxY - minY]
    .map((lengthMm) => formatExactLength(lengthMm, units))
    .join(' × ');
  return [
    createLegend([
      {
        symbol: 'bar',
        paint: DECK_PAINT,
        text: `${describeDecking(properties)}, ${angle} to the joists. Boards run with the arrow`,
      },
      hasGuard(model) && { symbol: 'bar', paint: GUARD_PAINT, text: describeGuard(units) },
      model.members.some(({ type }) => type === 'railpost' || type === 'roof_post') && {
        symbol: 'square',
        paint: PAINTS.solid,
        text: 'Post above the decking',
      },
      flight !== undefined && {
        symbol: 'bar',
        paint: PAINTS.lumber,
        text: `Stairs: ${describeSteps(flight, units)}`,
      },
      flight !== undefined && {
        symbol: 'bar',
        paint: PAINTS.concrete,
        text: describeLanding(units),
      },
      model.roofPlanes.length > 0 && { symbol: 'line', paint: PAINTS.hidden, text: 'Roof above' },
      datumNote !== undefined && {
        symbol: 'circle',
        paint: ORIGIN_PAINT,
        text: 'Origin of X and Y',
      },
    ]),
    createNotesTable('Notes', [
      `Overall size ${size}, ${formatArea(getArea(vertices), units)}.`,
      `The top of the decking is ${formatExactLength(properties.heightMm, units)} above grade.`,
      'Dimensions are to the outer face of the frame.',
      ...(hasGuard(model) ? [] : ['This deck is drawn without a guard.']),
      ...new Set(
        model.stairFlights.map((stairFlight) =>
          describeStairPosition(stairFlight, vertices, units),
        ),
      ),
      ...(datumNote ? [datumNote] : []),
    ]),
  ];
}

/** Defines an outline that the dimensions of the drawing alone do not. */
import type { PlanView } from './plan-view';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { getPreviousEdge } from '../../engine/geometry/adjacent-edges';
import { getCrossProduct, getDirection, getDotProduct } from '../../engine/geometry/point';
import type { Edge } from '../../engine/geometry/polygon';
import { reverseVector } from '../../engine/geometry/vector';
import { formatExactLength } from '../../engine/units/format';
import { TOLERANCE_MM, type Units } from '../../engine/units/units';
import { LABEL_STYLES } from '../annotation/annotator';
import { formatCoordinates, getDatum } from '../datum';
import { TEXT_STYLES } from '../page/sheet-theme';
import type { Column, Table } from '../page/tables';

/** I and O are omitted, because they read as digits. */
const CORNER_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const MARK_CLEARANCE_PT = 3;

function getCornerName(vertexIndex: number): string {
  const prefix = vertexIndex < CORNER_LETTERS.length ? '' : 'A';
  return prefix + CORNER_LETTERS[vertexIndex % CORNER_LETTERS.length];
}

function formatEdgeCells({ index, lengthMm }: Edge, edgeCount: number, units: Units): string[] {
  return [
    `${getCornerName(index)}–${getCornerName((index + 1) % edgeCount)}`,
    formatExactLength(lengthMm, units),
  ];
}

/** True when every edge is parallel or perpendicular to the first. */
export function isOutlineRectilinear({ edges }: PlanModel): boolean {
  return edges.every(({ direction, lengthMm }) => {
    // The product of the cosine and the sine is 0 at every multiple of 90 degrees.
    const skew =
      getDotProduct(direction, edges[0].direction) * getCrossProduct(direction, edges[0].direction);
    return Math.abs(skew) * lengthMm <= TOLERANCE_MM;
  });
}

export function addCornerMarks({ edges }: PlanModel, { annotator }: PlanView): void {
  for (const edge of edges) {
    const { index, start, outwardNormal } = edge;
    const previousEdge = getPreviousEdge(edges, edge);
    // The bisector of the two outward normals.
    const direction = getDirection(reverseVector(previousEdge.outwardNormal), outwardNormal);
    annotator.addTag(getCornerName(index), start, {
      style: LABEL_STYLES.mark,
      direction,
      clearance: MARK_CLEARANCE_PT,
    });
  }
}

export function createOutlineTable(plan: PlanModel, units: Units): Table {
  const datum = getDatum(plan);
  return {
    title: 'Corners and edges',
    columns: [
      { weight: 14, style: TEXT_STYLES.strong },
      { title: 'X', weight: 50, anchor: 'end' },
      { title: 'Y', weight: 50, anchor: 'end' },
      { title: 'Edge', weight: 29, anchor: 'end' },
      { title: 'Length', weight: 50, anchor: 'end' },
    ],
    rows: plan.edges.map((edge) => [
      getCornerName(edge.index),
      ...formatCoordinates(edge.start, datum, units),
      ...formatEdgeCells(edge, plan.edges.length, units),
    ]),
  };
}

/** Lists two edges in each row, so that the longest outline fits beside the drawing. */
export function createEdgeTable({ edges }: PlanModel, units: Units): Table {
  const columns: Column[] = [
    { title: 'Edge', weight: 2, style: TEXT_STYLES.strong },
    { title: 'Length', weight: 3 },
  ];
  const cells = edges.map((edge) => formatEdgeCells(edge, edges.length, units));
  const rowCount = Math.ceil(edges.length / 2);
  return {
    title: 'Edges',
    columns: [...columns, ...columns],
    rows: cells
      .slice(0, rowCount)
      .map((row, index) => [...row, ...(cells[index + rowCount] ?? [])]),
  };
}

import {
  addBeamAnnotations,
  addJoistDimensions,
  createBeamSchedule,
  groupBeams,
} from './framing-annotations';
import { listInteriorPoints } from './interior-points';
import { createLegend } from './legend';
import { isOutlineRectilinear } from './outline-table';
import {
  addEdgeDimensions,
  addHouseLabel,
  createEdgeDimensionOptions,
  drawHouseStrip,
  getDeckFitItems,
  getEdgeDimensionFitItems,
} from './plan-layers';
import { createPlanView, drawPlanSheet, placeSchedule, type PlanSheet } from './plan-view';
import type { DrawingPath, Paint } from '../../drawing/drawing';
import { describeJoists, formatMemberSizes } from '../../drawing/part-descriptions';
import { drawMarkedParts, getMarkedSegments } from '../../drawing/plan/issue-layers';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { drawFootings, drawMembers, filterMembers } from '../../drawing/plan/structure-layers';
import { convertToView, createFitItems, type Viewport } from '../../drawing/viewport';
import { getWeakMemberIds } from '../../engine/checks/weak-members';
import { formatBeamSize, formatLumberSize } from '../../engine/design/labels';
import type { Framing } from '../../engine/framing/framing';
import { interpolatePoints } from '../../engine/geometry/point';
import { MATERIAL_NAMES } from '../../engine/materials/material-labels';
import type { MemberType } from '../../engine/members/member';
import { getMemberFootprint } from '../../engine/members/member-prism';
import { formatLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { LABEL_STYLES } from '../annotation/annotator';
import { drawCrosses } from '../annotation/symbols';
import { COLORS, PAINTS, scalePaint } from '../page/sheet-theme';
import { createNotesTable, type Table } from '../page/tables';
import type { PlanSetInput } from '../sheet-draft';

const WEAK_PAINT = { fill: COLORS.fail, stroke: COLORS.fail, strokeWidth: 1 };
/** Lighter than a dimension line, which runs between the joists. */
const JOIST_PAINT = { ...PAINTS.lumber, stroke: '#75654a' };
const BLOCKING_PAINT = { ...JOIST_PAINT, fill: COLORS.paper };
const LEDGER_PAINT = PAINTS.steel;
const BRACE_PAINT = { ...PAINTS.hidden, strokeDasharray: '1.5 1' };
/** A cross is off center, which keeps it clear of the blocking. */
const CROSS_FRACTION = 0.58;
const BEAM_MARK_MARGIN_PT = 26;
const JOIST_NOTE_FRACTIONS = [0.14, 0.22, 0.3, 0.42, 0.58, 0.66];

/** The crosses identify weak members on a print without color. */
function drawWeakMembers(
  framing: Framing,
  weakIds: ReadonlySet<string>,
  viewport: Viewport,
): DrawingPath[] {
  const centers = getMarkedSegments(framing, weakIds).map(({ start, end }) =>
    convertToView(interpolatePoints(start, end, CROSS_FRACTION), viewport),
  );
  return [
    ...drawMarkedParts(framing, weakIds, viewport, scalePaint(WEAK_PAINT, viewport)),
    drawCrosses(centers, WEAK_PAINT),
  ];
}

function describeJoistSpans({ loadPath: { joists } }: Framing, units: Units): string {
  const spanMm = Math.max(0, ...joists.map((joist) => joist.spanMm));
  const cantileverMm = Math.max(0, ...joists.map((joist) => joist.cantileverMm));
  const cantilever =
    cantileverMm > 0 ? `, and cantilever up to ${formatLength(cantileverMm, units)}` : '';
  return `Joists span up to ${formatLength(spanMm, units)}${cantilever}.`;
}

function createFramingTables({ model, units }: PlanSetInput, hasWeakMembers: boolean): Table[] {
  const { properties } = model.design;
  const memberTypes = new Set(model.framing.members.map(({ type }) => type));
  const formatSize = (type: MemberType): string => formatMemberSizes(model, type);
  const isFlush = model.framing.beamStyle === 'flush';
  return [
    createLegend([
      hasWeakMembers && {
        symbol: 'cross',
        paint: WEAK_PAINT,
        text: 'Fails the structural check. Do not build as drawn',
      },
      { symbol: 'bar', paint: JOIST_PAINT, text: describeJoists(properties, units) },
      {
        symbol: 'bar',
        paint: PAINTS.beam,
        text: `${formatBeamSize(properties)} beam, ${isFlush ? 'flush with' : 'under'} the joists`,
      },
      memberTypes.has('ledger') && {
        symbol: 'bar',
        paint: LEDGER_PAINT,
        text: `${formatSize('ledger')} ledger, lag screwed to the house`,
      },
      memberTypes.has('blocking') && {
        symbol: 'bar',
        paint: BLOCKING_PAINT,
        text: `${formatSize('blocking')} blocking`,
      },
      memberTypes.has('brace') && {
        symbol: 'bar',
        paint: BRACE_PAINT,
        text: `${formatSize('brace')} knee brace below`,
      },
      (memberTypes.has('post') || memberTypes.has('stair_post')) && {
        symbol: 'square',
        paint: PAINTS.solid,
        text: `${formatLumberSize(properties.postSize)} post below`,
      },
      { symbol: 'circle', paint: PAINTS.hidden, text: 'Footing below; see the footing plan' },
    ]),
    createNotesTable('Notes', [
      `Framing is ${MATERIAL_NAMES[properties.species]}, No. 2 or better, treated or naturally durable.`,
      describeJoistSpans(model.framing, units),
      'Spans run between the face of a ledger and the centers of beams and posts.',
      ...(memberTypes.has('rim') ? [`Rims are ${formatSize('rim')}.`] : []),

      ...(memberTypes.has('stringer')
        ? [`Stair stringers are ${formatSize('stringer')}; see the stair section.`]
        : []),
    ]),
  ];
}

export function createFramingPlan(input: PlanSetInput, plan: PlanModel): PlanSheet {
  const { model, units, report } = input;
  const { design, framing } = model;
  const dimensionOptions = createEdgeDimensionOptions(units, false);

  const posts = filterMembers(framing.members, 'post', 'stair_post');
  const weakIds = report ? getWeakMemberIds(report) : new Set<string>();
  const beamTypes = groupBeams(model);
  const { tables, overflow } = placeSchedule(
    createBeamSchedule(model, beamTypes, units),
    createFramingTables(input, weakIds.size > 0),
    units,
  );
  // The dimension of an angled edge would be confused with the span of the beam under it.
  const hasEdgeDimensions = isOutlineRectilinear(plan);
  const labelItems = hasEdgeDimensions
    ? getEdgeDimensionFitItems(plan, dimensionOptions)
    : createFitItems(design.vertices, BEAM_MARK_MARGIN_PT);
  const view = createPlanView([...getDeckFitItems(plan), ...labelItems], tables, units);
  const { viewport, annotator } = view;

  for (const post of posts) annotator.reserveArea(getMemberFootprint(post));
  addJoistDimensions(model, view, units);
  addBeamAnnotations(model, beamTypes, view, units);
  if (hasEdgeDimensions) addEdgeDimensions(plan, view, dimensionOptions);
  addHouseLabel(plan, view);
  annotator.addNote(
    describeJoists(design.properties, units),
    listInteriorPoints(design.vertices, JOIST_NOTE_FRACTIONS),
    LABEL_STYLES.masked,
  );

  const drawLumber = (paint: Paint, ...types: MemberType[]): DrawingPath =>
    drawMembers(filterMembers(framing.members, ...types), viewport, scalePaint(paint, viewport));
  const sheet = drawPlanSheet('Framing plan', view, [
    ...drawHouseStrip(plan, viewport),
    drawFootings(framing.footings, viewport, scalePaint(PAINTS.hidden, viewport)),
    drawLumber(BLOCKING_PAINT, 'blocking'),
    drawLumber(PAINTS.beam, 'beam', 'stair_header'),
    drawLumber(BRACE_PAINT, 'brace'),
    drawLumber(JOIST_PAINT, 'joist', 'rim', 'stringer'),
    drawLumber(LEDGER_PAINT, 'ledger'),
    drawMembers(posts, viewport, PAINTS.solid),
    ...drawWeakMembers(framing, weakIds, viewport),
  ]);
  return { sheet, overflow };
}

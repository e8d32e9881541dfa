import { orientFigure, type SheetFigure } from './annotation/draw-figure';
import { getDatum } from './datum';
import { findLotError } from './lot';
import { getSheetSize } from './page/page-layout';
import { renderSvg } from './page/render-svg';
import { drawTitleBlock } from './page/title-block';
import type { PlanSetInput, SheetDraft, SheetKind } from './sheet-draft';
import { createCheckSheets } from './sheets/check-summary';
import { COVER_TITLE, createCoverSheet } from './sheets/cover';
import { createDeckPlan, createStandaloneDeckPlan } from './sheets/deck-plan';
import { createDetailSheets, createElevationSheets } from './sheets/figure-sheets';
import { createFootingPlan } from './sheets/footing-plan';
import { createFramingPlan } from './sheets/framing-plan';
import { createCutSheets, createMaterialSheets } from './sheets/list-sheets';
import { SCHEDULES_TITLE } from './sheets/plan-view';
import { createSitePlan } from './sheets/site-plan';
import { createListHeading, createTableSheets } from './sheets/table-sheets';
import { createFrontElevation, createSideElevation } from '../drawing/elevation/elevations';
import { createPlanModel, type PlanModel } from '../drawing/plan/plan-model';
import { buildDeckLists } from '../engine/materials/deck-lists';

export type Sheet = { kind: SheetKind; title: string; number: number; svg: string };

export type PlanSet = { input: PlanSetInput; sheets: Sheet[] };

function renderSheet(
  input: PlanSetInput,
  { kind, title, elements }: SheetDraft,
  number: number,
  sheetCount: number,
): Sheet {
  const titleBlock = drawTitleBlock(input, title, `${number} of ${sheetCount}`);
  return {
    kind,
    title,
    number,
    svg: renderSvg([...elements, ...titleBlock], getSheetSize(input.units)),
  };
}

/** Returns the three plans, followed by the schedules that do not fit beside them. */
function createPlanSheets(input: PlanSetInput, plan: PlanModel): SheetDraft[] {
  const plans = [
    createDeckPlan(input, plan),
    createFramingPlan(input, plan),
    createFootingPlan(input, plan),
  ];
  const scheduleSheets = createTableSheets(
    {
      kind: 'schedule',
      title: SCHEDULES_TITLE,
      createHeading: (width) => createListHeading(SCHEDULES_TITLE, [], width),
      columnCount: 3,
      tables: plans.flatMap(({ overflow }) => overflow),
    },
    input.units,
  );
  return [...plans.map(({ sheet }) => sheet), ...scheduleSheets];
}

/** A later edit can move the deck outside a lot that was valid, and the set then has no site plan. */
function createSiteSheets(input: PlanSetInput, plan: PlanModel): SheetDraft[] {
  const { lot } = input.details;
  if (!lot || findLotError(plan.design, lot, input.units)) return [];
  return [createSitePlan(input, plan, lot)];
}

function createElevations({ model, units }: PlanSetInput, plan: PlanModel): SheetFigure[] {
  const datum = getDatum(plan);
  return [createFrontElevation(model, datum, units), createSideElevation(model, datum, units)].map(
    orientFigure,
  );
}

/** The cover shows the front elevation until `addCoverImage` replaces it. */
export function buildPlanSet(input: PlanSetInput): PlanSet {
  const { model, units } = input;
  const plan = createPlanModel(model.design, model.framing);
  const lists = buildDeckLists(model, units);
  const elevations = createElevations(input, plan);
  const drafts = [
    ...createPlanSheets(input, plan),
    ...createElevationSheets(elevations, units),
    ...createDetailSheets({ ...input, lists }),
    ...createSiteSheets(input, plan),
    ...createCheckSheets(input),
    ...createMaterialSheets(lists),
    ...createCutSheets(lists),
  ];
  const titles = [COVER_TITLE, ...drafts.map(({ title }) => title)];
  const cover = createCoverSheet(input, titles, elevations[0]);
  return {
    input,
    sheets: [cover, ...drafts].map((draft, index) =>
      renderSheet(input, draft, index + 1, titles.length),
    ),
  };
}

export function addCoverImage({ input, sheets }: PlanSet, imageDataUri: string): PlanSet {
  const cover = createCoverSheet(
    input,
    sheets.map(({ title }) => title),
    imageDataUri,
  );
  return { input, sheets: [renderSheet(input, cover, 1, sheets.length), ...sheets.slice(1)] };
}

/** Returns the SVG of a deck plan that refers to no other sheet. */
export function buildPlanImage(input: PlanSetInput): string {
  const plan = createPlanModel(input.model.design, input.model.framing);
  return renderSheet(input, createStandaloneDeckPlan(input, plan), 1, 1).svg;
}

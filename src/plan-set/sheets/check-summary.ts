import { createListHeading, createTableSheets } from './table-sheets';
import {
  describeIssueGroup,
  describePassedRule,
  type MeasureDescription,
} from '../../engine/checks/describe-report';
import type { CheckReport } from '../../engine/checks/issue';
import { createStatusBanner } from '../check-status';
import { createParagraph, stackBlocks, type Block } from '../page/blocks';
import { createFrame, drawBoxes } from '../page/sheet-element';
import { COLORS, PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import {
  createNotesTable,
  createStackedCell,
  type Cell,
  type Column,
  type Table,
} from '../page/tables';
import { getLineHeight } from '../page/text-layout';
import type { PlanSetInput, SheetDraft } from '../sheet-draft';

const SEVERITY_LABELS = { fail: 'FAILS', warn: 'Warning' };
const METER_HEIGHT_PT = 4;
const BANNER_GAP_PT = 4;
const TITLE = 'Check summary';

const COLUMNS: Column[] = [
  { title: 'Result', weight: 40, style: TEXT_STYLES.strong },
  { title: 'Share of limit', weight: 56 },
  { title: 'Check', weight: 250 },
  { title: 'This deck', weight: 55 },
  { title: 'Limit', weight: 78 },
  { title: 'Basis', weight: 225, style: TEXT_STYLES.caption },
];

const EXCLUSIONS_TITLE = 'Not covered by the check';
const EXCLUSIONS = [
  'Wind, earthquake and uplift. The code tables cover gravity loads only.',
  'Hot tubs, roofs and other heavy or concentrated loads.',
  'Snow that weighs more than the live load on the cover sheet.',
  'The condition of the house, its band joist and the soil. Verify them on site.',
  'Local amendments to the 2021 International Residential Code, such as frost depth and guard height.',
];

function createMeter(utilization: number | null | undefined, color: string): Cell {
  if (typeof utilization !== 'number') return '';
  const height = getLineHeight(TEXT_STYLES.note);
  return (cellWidth) => ({
    height,
    draw({ x, y }) {
      const width = cellWidth - 2 * METER_HEIGHT_PT;
      const origin = { x, y: y + (height - METER_HEIGHT_PT) / 2 };
      return [
        drawBoxes([createFrame(origin, width * Math.min(1, utilization), METER_HEIGHT_PT)], {
          fill: color,
        }),
        drawBoxes([createFrame(origin, width, METER_HEIGHT_PT)], PAINTS.thin),
      ];
    },
  });
}

function formatMeasureCells(measure: MeasureDescription | null): string[] {
  return measure
    ? [measure.actual, `${measure.allowed} ${measure.allowedLabel.toLowerCase()}`]
    : ['', ''];
}

function createResultTables(report: CheckReport, { model, units }: PlanSetInput): Table[] {
  const { properties } = model.design;
  const issueRows = report.issueGroups.map((group) => {
    const { title, suggestion, measure, basis } = describeIssueGroup(group, properties, units);
    const color = COLORS[group.severity];
    return [
      createStackedCell([SEVERITY_LABELS[group.severity], { ...TEXT_STYLES.strong, color }]),
      createMeter(measure?.utilization, color),
      createStackedCell([title, TEXT_STYLES.strong], [suggestion, TEXT_STYLES.note]),
      ...formatMeasureCells(measure),
      basis,
    ];
  });
  const passedRows = report.passedRules.map((passedRule) => {
    const { result, utilization, label, measure, basis } = describePassedRule(
      passedRule,
      properties,
      units,
    );
    return [
      result,
      createMeter(utilization, COLORS.pass),
      label,
      ...formatMeasureCells(measure),
      basis,
    ];
  });
  return [
    { title: 'Needs attention', columns: COLUMNS, rows: issueRows },
    { title: 'Passed', columns: COLUMNS, rows: passedRows },
  ].filter(({ rows }) => rows.length > 0);
}

export function createCheckSheets(input: PlanSetInput): SheetDraft[] {
  const { report, units } = input;
  const tables = report
    ? createResultTables(report, input)
    : [createNotesTable(EXCLUSIONS_TITLE, EXCLUSIONS)];
  // Beside results, the exclusions are one paragraph, so that the summary fits one sheet.
  const exclusions = report ? `${EXCLUSIONS_TITLE}: ${EXCLUSIONS.join(' ')}` : '';
  const createHeading = (width: number): Block =>
    stackBlocks(
      [
        createListHeading(TITLE, [], width),
        createStatusBanner(report, width),
        createParagraph(exclusions, TEXT_STYLES.note, width),
      ],
      BANNER_GAP_PT,
    );
  return createTableSheets(
    { kind: 'check', title: TITLE, createHeading, columnCount: 1, tables },
    units,
  );
}

import { createParagraph, stackBlocks, type Block } from './page/blocks';
import { createFrame, drawBoxes } from './page/sheet-element';
import { COLORS, TEXT_STYLES } from './page/sheet-theme';
import { CHECK_STATUS_TITLES, formatIssueCounts } from '../engine/checks/describe-report';
import type { CheckReport, CheckStatus } from '../engine/checks/issue';

type StatusDescription = { title: string; message: string; color: string };

export const CHECK_NOT_CURRENT_TITLE = 'Check not current';

const STATUS_ADVICE: Record<CheckStatus, string> = {
  pass: 'Every checked part is within the tables of the 2021 International Residential Code.',
  warn: 'Read the check summary before you build.',
  fail: 'This deck failed its structural check. Do not build it as drawn.',
};
const BANNER_PADDING_PT = 8;
const BANNER_BAR_WIDTH_PT = 4;

export function describeCheckStatus(report: CheckReport | null): StatusDescription {
  if (!report) {
    return {
      title: CHECK_NOT_CURRENT_TITLE,
      message:
        'This version of the deck has not been checked. Run the check and export again before you build.',
      color: COLORS.warn,
    };
  }
  return {
    title: CHECK_STATUS_TITLES[report.status],
    message: `${formatIssueCounts(report)}. ${STATUS_ADVICE[report.status]}`,
    color: COLORS[report.status],
  };
}

export function createStatusBanner(report: CheckReport | null, width: number): Block {
  const { title, message, color } = describeCheckStatus(report);
  const textOffset = BANNER_BAR_WIDTH_PT + BANNER_PADDING_PT;
  const textWidth = width - textOffset - BANNER_PADDING_PT;
  const text = stackBlocks([
    createParagraph(title, { ...TEXT_STYLES.heading, color }, textWidth),
    createParagraph(message, TEXT_STYLES.body, textWidth),
  ]);
  const height = text.height + 2 * BANNER_PADDING_PT;
  return {
    height,
    draw: (origin) => [
      drawBoxes([createFrame(origin, width, height)], { fill: COLORS.shade }),
      drawBoxes([createFrame(origin, BANNER_BAR_WIDTH_PT, height)], { fill: color }),
      ...text.draw({ x: origin.x + textOffset, y: origin.y + BANNER_PADDING_PT }),
    ],
  };
}

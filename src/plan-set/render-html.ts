import { PAGE_SIZES } from './page/page-layout';
import type { PlanSet } from './plan-set';

function escapeHtmlText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/**
 * Returns a self-contained document with one sheet on each page. iOS does not print CSS lengths
 * at true size, so each sheet takes the width of the page and is scaled by its viewBox alone.
 * A break after the last sheet would add a blank page, so breaks come before sheets.
 */
export function renderPlanSetHtml({ input, sheets }: PlanSet): string {
  const { width, height } = PAGE_SIZES[input.units];
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtmlText(input.projectName)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0 }
body { margin: 0; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
section { break-inside: avoid }
section + section { page-break-before: always }
svg { display: block; width: 100%; text-rendering: geometricPrecision; font-variant-ligatures: none }
</style>
</head>
<body>${sheets.map(({ svg }) => `<section>${svg}</section>`).join('')}</body>
</html>`;
}

/** Uses only the elements and attributes that both a web view and react-native-svg support. */
import type { SheetElement, SheetImage, SheetText } from './sheet-element';
import { COLORS } from './sheet-theme';
import { getHeight, getWidth } from '../../drawing/boxes';
import type { DrawingPath } from '../../drawing/drawing';
import type { ViewSize } from '../../drawing/viewport';

/** System fonts, because a web view prints before a linked font has loaded. */
const FONT_FAMILY = 'Arial, Helvetica, sans-serif';
/** Distance from the middle of a line of text down to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatAttribute(name: string, value: string | number | undefined): string {
  return value === undefined ? '' : ` ${name}="${value}"`;
}

/** SvgXml does not decode entities. It does read CDATA, and so does an HTML parser inside SVG. */
function escapeText(text: string): string {
  return /[<>&]/.test(text) ? `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>` : text;
}

function renderText({ text, position, anchor, style, isVertical }: SheetText): string {
  const x = roundCoordinate(position.x);
  const y = roundCoordinate(position.y + style.fontSize * BASELINE_OFFSET_EM);
  const attributes =
    formatAttribute('font-weight', style.isBold ? 'bold' : undefined) +
    formatAttribute('text-anchor', anchor === 'start' ? undefined : anchor) +
    formatAttribute(
      'transform',
      isVertical ? `rotate(-90 ${x} ${roundCoordinate(position.y)})` : undefined,
    );
  return `<text x="${x}" y="${y}" font-size="${style.fontSize}" fill="${style.color}"${attributes}>${escapeText(text)}</text>`;
}

function renderImage({ dataUri, bounds }: SheetImage): string {
  return `<image x="${bounds.minX}" y="${bounds.minY}" width="${getWidth(bounds)}" height="${getHeight(bounds)}" preserveAspectRatio="xMidYMid slice" href="${dataUri}"/>`;
}

function formatPaint(path: DrawingPath): string {
  return (
    formatAttribute('fill', path.fill ?? 'none') +
    formatAttribute('fill-opacity', path.fillOpacity) +
    formatAttribute('stroke', path.stroke) +
    formatAttribute('stroke-opacity', path.strokeOpacity) +
    formatAttribute('stroke-width', path.strokeWidth) +
    formatAttribute('stroke-dasharray', path.strokeDasharray)
  );
}

/** Consecutive lines of one paint share an element, since each is a native view in a preview. */
function renderPaths(paths: readonly DrawingPath[]): string {
  const groups: { paint: string; data: string }[] = [];
  for (const path of paths) {
    if (path.data === '') continue;
    const paint = formatPaint(path);
    const group = groups.at(-1);
    if (group?.paint === paint && !path.fill) group.data += path.data;
    else groups.push({ paint, data: path.data });
  }
  return groups.map(({ paint, data }) => `<path${paint} d="${data}"/>`).join('');
}

/** One unit of the result is one point. */
export function renderSvg(elements: readonly SheetElement[], { width, height }: ViewSize): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="${COLORS.paper}"/>`,
    ...elements.filter((element) => 'dataUri' in element).map(renderImage),
    `<g stroke-linejoin="round" font-family="${FONT_FAMILY}">`,
    renderPaths(elements.filter((element) => 'data' in element)),
    ...elements.filter((element) => 'text' in element).map(renderText),
    '</g></svg>',
  ].join('');
}

import { drawText, type SheetElement, type TextAnchor, type TextStyle } from './sheet-element';
import { getLineHeight, wrapText, type FittedText } from './text-layout';
import type { ViewPoint } from '../../drawing/drawing';
import type { Bounds } from '../../engine/geometry/bounds';
import { sumItems } from '../../engine/materials/collections';

/** Content whose height is known before its position. `origin` is its top left corner. */
export type Block = { height: number; draw: (origin: ViewPoint) => SheetElement[] };

const ANCHOR_FRACTIONS: Record<TextAnchor, number> = { start: 0, middle: 0.5, end: 1 };

export function createSpacer(height: number): Block {
  return { height, draw: () => [] };
}

export function createLinesBlock(
  { lines, style }: FittedText,
  width: number,
  anchor: TextAnchor = 'start',
): Block {
  const lineHeight = getLineHeight(style);
  return {
    height: lines.length * lineHeight,
    draw: ({ x, y }) =>
      lines.map((line, index) =>
        drawText(
          line,
          { x: x + width * ANCHOR_FRACTIONS[anchor], y: y + (index + 0.5) * lineHeight },
          style,
          anchor,
        ),
      ),
  };
}

export function createParagraph(
  text: string,
  style: TextStyle,
  width: number,
  anchor?: TextAnchor,
): Block {
  return createLinesBlock({ lines: wrapText(text, style, width), style }, width, anchor);
}

export function stackBlocks(blocks: readonly Block[], gap = 0): Block {
  return {
    height: sumItems(blocks, ({ height }) => height) + gap * Math.max(0, blocks.length - 1),
    draw({ x, y }) {
      let nextY = y;
      return blocks.flatMap((block) => {
        const elements = block.draw({ x, y: nextY });
        nextY += block.height + gap;
        return elements;
      });
    },
  };
}

/** Draws `block` in the top left corner of `frame`. */
export function drawBlock(block: Block, frame: Bounds): SheetElement[] {
  return block.draw({ x: frame.minX, y: frame.minY });
}

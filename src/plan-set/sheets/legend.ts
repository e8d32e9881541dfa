import type { Paint } from '../../drawing/drawing';
import { drawCrosses } from '../annotation/symbols';
import { createFrame, drawBoxes, drawDots, drawRule } from '../page/sheet-element';
import type { Cell, Table } from '../page/tables';

type LegendEntry = {
  symbol: 'bar' | 'square' | 'circle' | 'line' | 'cross';
  paint: Paint;
  text: string;
};

const SYMBOL_HEIGHT = 9;

function createSymbolCell({ symbol, paint }: LegendEntry): Cell {
  return (width) => ({
    height: SYMBOL_HEIGHT,
    draw({ x, y }) {
      const center = { x: x + width / 2, y: y + SYMBOL_HEIGHT / 2 };
      if (symbol === 'line') return [drawRule({ x, y: center.y }, width, paint)];
      if (symbol === 'cross') return [drawCrosses([center], paint)];
      if (symbol === 'circle') return [drawDots([center], SYMBOL_HEIGHT / 2, paint)];
      const boxHeight = (2 * SYMBOL_HEIGHT) / 3;
      const boxWidth = symbol === 'bar' ? width : boxHeight;
      return [
        drawBoxes(
          [
            createFrame(
              { x: center.x - boxWidth / 2, y: center.y - boxHeight / 2 },
              boxWidth,
              boxHeight,
            ),
          ],
          paint,
        ),
      ];
    },
  });
}

/** An entry that is `false` does not apply to the deck. */
export function createLegend(entries: (LegendEntry | false)[]): Table {
  return {
    title: 'Legend',
    columns: [{ weight: 1 }, { weight: 9 }],
    rows: entries
      .filter((entry) => entry !== false)
      .map((entry) => [createSymbolCell(entry), entry.text]),
  };
}

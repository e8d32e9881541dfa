import type { Paint } from '../../drawing/drawing';
import { getLabelBounds } from '../../drawing/labels';
import { drawCrosses } from '../annotation/symbols';
import { drawBoxes, drawDots, drawRule } from '../page/sheet-element';
import type { Cell, Table } from '../page/tables';

type LegendEntry = {
  symbol: 'bar' | 'square' | 'circle' | 'line' | 'cross';
  paint: Paint;
  text: string;
};

const SYMBOL_HEIGHT_PT = 9;
const BOX_HEIGHT_PT = 6;

function createSymbolCell({ symbol, paint }: LegendEntry): Cell {
  return (width) => ({
    height: SYMBOL_HEIGHT_PT,
    draw({ x, y }) {
      const center = { x: x + width / 2, y: y + SYMBOL_HEIGHT_PT / 2 };
      if (symbol === 'line') return [drawRule({ x, y: center.y }, width, paint)];
      if (symbol === 'cross') return [drawCrosses([center], paint)];
      if (symbol === 'circle') return [drawDots([center], SYMBOL_HEIGHT_PT / 2, paint)];
      const boxWidth = symbol === 'bar' ? width : BOX_HEIGHT_PT;
      const box = getLabelBounds({ center, width: boxWidth, height: BOX_HEIGHT_PT });
      return [drawBoxes([box], paint)];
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

import { useMemo, type ReactElement } from 'react';

import { CardList } from './card-list';
import { CutColumnHeadings, CutStackedRow, CutTableRow } from './cut-list-row';
import { useListLayout } from './use-list-layout';
import { getCutSections, type CutRow } from '../../engine/materials/cut-sections';
import type { DeckLists } from '../../engine/materials/deck-lists';

type CutListProps = { lists: DeckLists; header?: ReactElement };

function getLongestStockMm(rows: CutRow[]): number {
  return Math.max(...rows.map((row) => row.stockLengthMm));
}

export function CutList({ lists, header }: CutListProps): ReactElement {
  const { isTable, rowWidth } = useListLayout();
  const sections = useMemo(() => getCutSections(lists), [lists]);
  const Row = isTable ? CutTableRow : CutStackedRow;
  return (
    <CardList
      header={header}
      sections={sections}
      columnHeadings={isTable && <CutColumnHeadings rowWidth={rowWidth} />}
      renderRow={(row, sectionRows) => (
        <Row row={row} rowWidth={rowWidth} fullScaleMm={getLongestStockMm(sectionRows)} />
      )}
    />
  );
}

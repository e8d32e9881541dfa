import { useMemo, type ReactElement } from 'react';

import { CardList } from './card-list';
import { CutColumnHeadings, CutStackedRow, CutTableRow } from './cut-list-row';
import { useListLayout } from './use-list-layout';
import { getCutSections } from '../../engine/materials/cut-sections';
import type { DeckLists } from '../../engine/materials/deck-lists';

type CutListProps = { lists: DeckLists; header?: ReactElement };

export function CutList({ lists, header }: CutListProps): ReactElement {
  const { isTable, rowWidth } = useListLayout();
  const sections = useMemo(() => getCutSections(lists), [lists]);
  const fullScaleMm = Math.max(...lists.stockBoards.map((board) => board.stockLengthMm));
  const Row = isTable ? CutTableRow : CutStackedRow;
  return (
    <CardList
      header={header}
      sections={sections}
      columnHeadings={isTable && <CutColumnHeadings rowWidth={rowWidth} />}
      renderRow={(row) => <Row row={row} rowWidth={rowWidth} fullScaleMm={fullScaleMm} />}
    />
  );
}

import { useMemo, type ReactElement } from 'react';

import { CardList } from './card-list';
import { MaterialColumnHeadings, MaterialStackedRow, MaterialTableRow } from './material-list-row';
import { useListLayout } from './use-list-layout';
import type { DeckLists } from '../../engine/materials/deck-lists';
import { getMaterialSections } from '../../engine/materials/material-sections';

type MaterialListProps = { lists: DeckLists; header?: ReactElement };

export function MaterialList({ lists, header }: MaterialListProps): ReactElement {
  const { isTable } = useListLayout();
  const sections = useMemo(() => getMaterialSections(lists), [lists]);
  const Row = isTable ? MaterialTableRow : MaterialStackedRow;
  return (
    <CardList
      header={header}
      sections={sections}
      columnHeadings={isTable && <MaterialColumnHeadings />}
      renderRow={(row) => <Row row={row} />}
    />
  );
}

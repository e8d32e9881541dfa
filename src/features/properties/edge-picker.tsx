import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DeckDesign } from '../../engine/design/deck-design';
import { getEdges } from '../../engine/geometry/polygon';
import { formatLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { OutlineIcon } from '../../project/outline-icon';
import { OptionGrid } from '../../ui/option-grid';
import { SPACING } from '../../ui/theme';

const MAX_SINGLE_ROW_COUNT = 5;
const GRID_COLUMN_COUNT = 4;

type EdgePickerProps = {
  label: string;
  design: DeckDesign;
  units: Units;
  /** Shorter edges are not offered. */
  minLengthMm: number;
  edgeIndex: number;
  onChange: (edgeIndex: number) => void;
};

/** Selects an open edge. Each option draws the outline with that edge marked. */
export function EdgePicker({
  label,
  design,
  units,
  minLengthMm,
  edgeIndex,
  onChange,
}: EdgePickerProps): ReactElement {
  const edges = getEdges(design.vertices);
  const offeredEdges = edges.filter(
    ({ index, lengthMm }) =>
      index === edgeIndex || (lengthMm >= minLengthMm && !design.houseEdgeIndexes.includes(index)),
  );
  return (
    <OptionGrid
      label={label}
      values={offeredEdges.map((edge) => edge.index)}
      labels={edges.map((edge) => `Edge ${edge.index + 1}, ${formatLength(edge.lengthMm, units)}`)}
      value={edgeIndex}
      onChange={onChange}
      columnCount={
        offeredEdges.length <= MAX_SINGLE_ROW_COUNT ? offeredEdges.length : GRID_COLUMN_COUNT
      }
      optionStyle={styles.option}
      renderOption={(index) => (
        <OutlineIcon
          vertices={design.vertices}
          houseEdgeIndexes={design.houseEdgeIndexes}
          selectedEdgeIndex={index}
          width={46}
          height={40}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'center', paddingVertical: SPACING.xs } });

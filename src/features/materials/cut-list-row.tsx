import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CutBar, doesLabelFit } from './cut-bar';
import { RowWarning } from './row-warning';
import type { CutRow } from '../../engine/materials/cut-sections';
import { formatCount } from '../../engine/units/format';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type CutRowProps = {
  row: CutRow;
  rowWidth: number;
  /** The stock length that fills the width of the bar's column. */
  fullScaleMm: number;
};

const MEMBER_COLUMN_WIDTH = 248;
const NUMBER_COLUMN_WIDTH = 76;

function getBarColumnWidth(rowWidth: number): number {
  return rowWidth - MEMBER_COLUMN_WIDTH - 3 * NUMBER_COLUMN_WIDTH;
}

function describeRow({ count, stock, cuts, waste, warning }: CutRow): string {
  const description = `${formatCount(count, 'board')} of ${stock}: ${cuts}. ${waste} waste`;
  return warning === null ? description : `${description}. ${warning}`;
}

export function CutColumnHeadings({ rowWidth }: { rowWidth: number }): ReactElement {
  return (
    <View aria-hidden style={styles.line}>
      <Text variant="caption" color="textMuted" style={styles.number}>
        Stock
      </Text>
      <Text variant="caption" color="textMuted" style={{ width: getBarColumnWidth(rowWidth) }}>
        Cuts
      </Text>
      <Text variant="caption" color="textMuted" align="right" style={styles.number}>
        Count
      </Text>
      <Text variant="caption" color="textMuted" align="right" style={styles.number}>
        Waste
      </Text>
    </View>
  );
}

export function CutTableRow({ row, rowWidth, fullScaleMm }: CutRowProps): ReactElement {
  const pointsPerMm = getBarColumnWidth(rowWidth) / fullScaleMm;
  const isBarSufficient =
    row.segments.every((segment) => doesLabelFit(segment, pointsPerMm)) &&
    row.cutLines.every((line) => line.memberType === row.cutLines[0].memberType);
  return (
    <View accessible aria-label={describeRow(row)} style={styles.line}>
      <Text variant="label" style={styles.member}>
        {row.members}
      </Text>
      <Text color="textMuted" style={styles.number}>
        {row.stock}
      </Text>
      <View style={[styles.flexible, styles.stack]}>
        <CutBar row={row} pointsPerMm={pointsPerMm} />
        {!isBarSufficient && (
          <Text variant="caption" color="textMuted">
            {row.cuts}
          </Text>
        )}
        {row.warning !== null && <RowWarning message={row.warning} />}
      </View>
      <Text variant="label" align="right" style={styles.number}>
        {row.count}
      </Text>
      <Text color="textMuted" align="right" style={styles.number}>
        {row.waste}
      </Text>
    </View>
  );
}

export function CutStackedRow({ row, rowWidth, fullScaleMm }: CutRowProps): ReactElement {
  return (
    <View accessible aria-label={describeRow(row)} style={styles.stack}>
      <View style={styles.line}>
        <Text
          variant="label"
          style={styles.flexible}
        >{`${formatCount(row.count, 'board')} of ${row.stock}`}</Text>
        <Text variant="caption" color="textMuted">{`${row.waste} waste`}</Text>
      </View>
      <CutBar row={row} pointsPerMm={rowWidth / fullScaleMm} />
      <Text>{row.cuts}</Text>
      {row.warning !== null && <RowWarning message={row.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  stack: { gap: SPACING.xs },
  flexible: { flex: 1 },
  member: { width: MEMBER_COLUMN_WIDTH, paddingRight: SPACING.md },
  number: { width: NUMBER_COLUMN_WIDTH },
});

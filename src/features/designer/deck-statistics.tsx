import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayedDesign } from './designer-context';
import { roundToStep } from '../../editor/snapping';
import { getArea, getPerimeter } from '../../engine/geometry/polygon';
import { formatArea, formatAreaQuantity, formatLength } from '../../engine/units/format';
import { MM_PER_INCH } from '../../engine/units/units';
import { useProjectState } from '../../project/project-context';
import { useHasLargeText } from '../../ui/layout';
import { Statistic } from '../../ui/statistic';
import { SPACING } from '../../ui/theme';

/** Area and perimeter. They follow an edit in progress. */
export function DeckStatistics({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { vertices } = useDisplayedDesign();
  const units = useProjectState((state) => state.project.units);
  const areaMm2 = getArea(vertices);
  const perimeterMm = roundToStep(getPerimeter(vertices), units === 'imperial' ? MM_PER_INCH : 1);
  const area = isCompact
    ? { value: formatArea(areaMm2, units) }
    : formatAreaQuantity(areaMm2, units);
  const variant = isCompact ? 'subheading' : 'title';
  const style = [styles.statistic, !useHasLargeText() && styles.column];
  return (
    <View style={styles.row}>
      <Statistic label="Area" {...area} variant={variant} style={style} />
      <Statistic
        label="Perimeter"
        value={formatLength(perimeterMm, units)}
        variant={variant}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  statistic: { flexGrow: 1 },
  // Equal columns do not move while their values change.
  column: { flexBasis: '45%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCheckState } from '../../project/check-state';
import { useProject } from '../../project/project-context';
import { Text } from '../../ui/text';
import { RADII, SPACING, useColors, type ColorName } from '../../ui/theme';

type LegendEntry = { label: string; color: ColorName; isShown: boolean; isDotted?: boolean };

export function Legend({ hasFraming }: { hasFraming: boolean }): ReactElement | null {
  const colors = useColors();
  const project = useProject();
  const { attachment, properties } = project.design;
  const entries: LegendEntry[] = [
    { label: 'Ledger', color: 'ledger', isShown: hasFraming && attachment === 'house' },
    { label: 'Joist', color: 'joist', isShown: hasFraming },
    { label: 'Beam', color: 'beam', isShown: hasFraming },
    { label: 'Post', color: 'text', isShown: hasFraming },
    { label: 'Railing', color: 'textMuted', isShown: properties.railing, isDotted: true },
    { label: 'Weak', color: 'fail', isShown: getCheckState(project) === 'fail' },
  ];
  const shownEntries = entries.filter((entry) => entry.isShown);
  if (shownEntries.length === 0) return null;
  return (
    <View aria-hidden style={[styles.legend, { backgroundColor: colors.background }]}>
      {shownEntries.map(({ label, color, isDotted }) => (
        <View key={label} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              isDotted
                ? [styles.dotted, { borderColor: colors[color] }]
                : { backgroundColor: colors[color] },
            ]}
          />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    marginRight: 'auto',
    columnGap: SPACING.md,
    rowGap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    pointerEvents: 'none',
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: 3 },
  dotted: { borderWidth: 1.5, borderStyle: 'dotted' },
});

import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IssueGroup } from '../../engine/checks/issue';
import type { DeckDesign } from '../../engine/design/deck-design';
import { updateProperties } from '../../engine/design/update-properties';
import { findFixes } from '../../engine/sizing/find-fixes';
import { getCheckReport, getFraming } from '../../project/engine-cache';
import { useProject } from '../../project/project-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

type FixListProps = { group: IssueGroup; onApply: (fixedDesign: DeckDesign) => void };

export function FixList({ group, onApply }: FixListProps): ReactElement {
  const styles = useStyles();
  const { design, units } = useProject();
  // findFixes reframes the deck for each candidate, so it runs after the result is on screen.
  const isResultVisible = useDeferredValue<IssueGroup | null>(group, null) === group;
  const fixes = useMemo(() => {
    if (!isResultVisible) return [];
    return findFixes(
      { design, framing: getFraming(design), report: getCheckReport(design) },
      group,
      units,
    );
  }, [isResultVisible, design, group, units]);

  return (
    <>
      {fixes.map(({ title, effect, changes }) => (
        <View key={title} style={styles.row}>
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textMuted">
              {effect}
            </Text>
          </View>
          <Button
            variant="tonal"
            label="Apply"
            accessibilityLabel={`Apply: ${title}`}
            onPress={() => onApply(updateProperties(design, changes))}
          />
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));

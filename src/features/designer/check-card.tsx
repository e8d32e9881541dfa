import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckBadge } from '../../project/check-badge';
import { getCheckState, type CheckState } from '../../project/check-state';
import { useProject } from '../../project/project-context';
import { switchProjectTab } from '../../project/project-tabs';
import { useRunCheck } from '../../project/use-run-check';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const MESSAGES: Record<CheckState, string> = {
  unchecked: 'See whether the joists, beams, posts and footings are strong enough.',
  stale: 'You changed the deck after the last check.',
  pass: 'Every checked part is within its limits.',
  warn: 'Nothing fails, but something needs your attention.',
  fail: 'The parts in red need reinforcement.',
};

export function CheckCard(): ReactElement {
  const project = useProject();
  const runCheck = useRunCheck();
  const checkState = getCheckState(project);
  return (
    <Card variant="inset" style={styles.card}>
      <View aria-live="polite" style={styles.header}>
        <Text variant="label" role="heading">
          Structural check
        </Text>
        <CheckBadge project={project} />
      </View>
      <Text variant="caption" color="textMuted">
        {MESSAGES[checkState]}
      </Text>
      {checkState === 'unchecked' || checkState === 'stale' ? (
        <Button label="Run check" onPress={runCheck} />
      ) : (
        <Button
          variant={checkState === 'fail' ? 'primary' : 'tonal'}
          label="See results"
          onPress={() => switchProjectTab(project.id, 'check')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

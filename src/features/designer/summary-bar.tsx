import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeckStatistics } from './deck-statistics';
import { CheckBadge, getCheckBadgeProps } from '../../project/check-badge';
import { useProject } from '../../project/project-context';
import { switchProjectTab } from '../../project/project-tabs';
import { Card } from '../../ui/card';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function SummaryBar(): ReactElement {
  const project = useProject();
  return (
    <Card variant="floating" style={styles.bar}>
      <DeckStatistics isCompact />
      <Touchable
        label={`Structural check: ${getCheckBadgeProps(project).label}`}
        onPress={() => switchProjectTab(project.id, 'check')}
        style={styles.status}
      >
        <CheckBadge project={project} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  status: { justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArea } from '../../engine/geometry/polygon';
import { formatArea } from '../../engine/units/format';
import { CheckBadge, getCheckBadgeProps } from '../../project/check-badge';
import { getCheckState } from '../../project/check-state';
import { switchProjectTab } from '../../project/project-tabs';
import type { Project } from '../../protocol/project-schema';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type StatusCardProps = { project: Project; isCompact: boolean };

/** The area and the check status. A press opens the Check tab. */
export function StatusCard({ project, isCompact }: StatusCardProps): ReactElement {
  const area = formatArea(getArea(project.design.vertices), project.units);
  return (
    <Card variant="floating" style={styles.card}>
      <Touchable
        label={`${area}, ${getCheckBadgeProps(project).label}. Open the check`}
        onPress={() => switchProjectTab(project.id, 'check')}
        style={styles.content}
      >
        <View style={styles.row}>
          {!isCompact && <Text variant="label">{area}</Text>}
          <CheckBadge project={project} />
        </View>
        {getCheckState(project) === 'fail' && (
          <Text variant="caption" color="textMuted">
            Shown in red
          </Text>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginLeft: 'auto', padding: SPACING.xs },
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

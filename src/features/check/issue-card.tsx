import CircleX from 'lucide-react-native/icons/circle-x';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FixList } from './fix-list';
import { Meter } from './meter';
import { describeIssueGroup } from '../../engine/checks/describe-report';
import type { IssueGroup } from '../../engine/checks/issue';
import type { DeckDesign } from '../../engine/design/deck-design';
import { useProject } from '../../project/project-context';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SEVERITY_BADGES = {
  fail: { icon: CircleX, label: 'Fail' },
  warn: { icon: TriangleAlert, label: 'Warning' },
};

type IssueCardProps = {
  group: IssueGroup;
  isHighlighted: boolean;
  onHighlight: () => void;
  onApplyFix: (fixedDesign: DeckDesign) => void;
};

export function IssueCard({
  group,
  isHighlighted,
  onHighlight,
  onApplyFix,
}: IssueCardProps): ReactElement {
  const styles = useStyles();
  const { design, units } = useProject();
  const { title, measure, basis, suggestion } = describeIssueGroup(group, design.properties, units);
  const badge = SEVERITY_BADGES[group.severity];
  return (
    <Card style={isHighlighted && styles.highlighted}>
      <Touchable
        label={[title, badge.label, measure?.summary, basis, suggestion].filter(Boolean).join('. ')}
        accessibilityHint="Shows these parts on the plan"
        onPress={onHighlight}
        style={styles.summary}
      >
        <View style={styles.row}>
          <Text variant="subheading" style={styles.column}>
            {title}
          </Text>
          <Badge tone={group.severity} {...badge} />
        </View>
        {measure && (
          <View style={styles.measures}>
            <Statistic
              label={measure.label}
              value={measure.actual}
              color={group.severity}
              style={styles.measure}
            />
            <Statistic
              label={measure.allowedLabel}
              value={measure.allowed}
              style={styles.measure}
            />
          </View>
        )}
        {typeof measure?.utilization === 'number' && (
          <Meter utilization={measure.utilization} status={group.severity} />
        )}
        <Text variant="caption" color="textMuted">
          {basis}
        </Text>
        <Text>{suggestion}</Text>
        <View style={styles.link}>
          <Icon icon={LocateFixed} color="accent" size={16} />
          <Text variant="caption" weight="semibold" color="accent">
            Show on plan
          </Text>
        </View>
      </Touchable>
      <FixList group={group} onApply={onApplyFix} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlighted: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  summary: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  column: { flex: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  measure: { flexGrow: 1, minWidth: '45%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));

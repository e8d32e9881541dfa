import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Meter } from './meter';
import { describePassedRule } from '../../engine/checks/describe-report';
import type { CheckReport } from '../../engine/checks/issue';
import { useProject } from '../../project/project-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';

export function PassedRules({ report }: { report: CheckReport }): ReactElement {
  const styles = useStyles();
  const { design, units } = useProject();
  const rules = report.passedRules
    .map((passedRule) => describePassedRule(passedRule, design.properties, units))
    .sort((a, b) => Number(a.utilization === null) - Number(b.utilization === null));
  return (
    <View>
      <Text variant="label" role="heading" style={styles.heading}>
        Within limits
      </Text>
      {rules.map(({ rule, label, utilization, result }) => (
        <View key={rule} accessible style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          {utilization === null ? (
            <Icon icon={Check} color="pass" size={18} />
          ) : (
            <Meter utilization={utilization} status="pass" style={styles.meter} />
          )}
          <Text
            variant="caption"
            color="textMuted"
            align="right"
            style={utilization !== null && styles.percentage}
          >
            {result}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
  meter: { flex: 1 },
  percentage: { minWidth: 36 },
}));

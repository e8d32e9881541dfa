import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLength } from '../../engine/units/format';
import { useProject } from '../../project/project-context';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { useIsWideLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Lists the details in a side panel, and summarizes them where space is short. */
export function PlanDetailsCard({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const isExpanded = useIsWideLayout();
  const { planDetails, units } = useProject();
  const { client, address, author, lot } = planDetails;
  const entries = [
    { label: 'Client', value: client },
    { label: 'Address', value: address },
    { label: 'Drawn by', value: author },
    {
      label: 'Site plan',
      value: lot
        ? `${formatLength(lot.widthMm, units)} × ${formatLength(lot.depthMm, units)} lot`
        : '',
    },
  ];
  const summary = entries
    .map(({ value }) => value)
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable label="Plan details" onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Icon icon={ClipboardPen} color="accent" />
          <View style={styles.fill}>
            <Text variant="label">Plan details</Text>
            {!isExpanded && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {summary || 'Add a client, address or site plan'}
              </Text>
            )}
          </View>
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
        {isExpanded &&
          entries.map(({ label, value }) => (
            <View key={label} style={[styles.row, styles.divided]}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text
                variant="caption"
                weight="medium"
                color={value ? 'text' : 'accent'}
                align="right"
                numberOfLines={2}
                style={styles.fill}
              >
                {value || 'Add'}
              </Text>
            </View>
          ))}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
}));

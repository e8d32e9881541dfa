import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function RowWarning({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.warning}>
      <Icon icon={TriangleAlert} color="warn" size={14} />
      <Text variant="caption" weight="semibold" color="warn" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flexShrink: 1 },
});

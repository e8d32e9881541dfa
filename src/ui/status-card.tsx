import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { SPACING, type Tone } from './theme';

type StatusCardProps = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The controls below the text. */
  children: ReactNode;
};

export function StatusCard({
  tone,
  icon,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.text}>
          <Text variant="subheading">{title}</Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

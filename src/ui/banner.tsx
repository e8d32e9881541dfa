import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { useHasLargeText } from './layout';
import { Text } from './text';
import { RADII, SPACING, TONE_COLORS, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

type BannerProps = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  style?: StyleProp<ViewStyle>;
};

/** An inline notice with an optional action. */
export function Banner({ tone, icon, title, message, action, style }: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        )}
        {action && hasLargeText && (
          <Button variant="plain" {...action} style={styles.stackedAction} />
        )}
      </View>
      {action && !hasLargeText && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  stackedAction: { alignSelf: 'flex-start' },
  action: { maxWidth: '40%' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';
import { useBackHandler } from './use-back-handler';

const MENU_WIDTH = 220;

/** A position in window coordinates. */
export type MenuAnchor = { pageX: number; pageY: number };

type MenuItem = { label: string; icon: LucideIcon; isDestructive?: boolean; onPress: () => void };
type MenuProps = { title: string; anchor: MenuAnchor; items: MenuItem[]; onClose: () => void };

/** A popover of actions. Render it as the last child of a view that fills the window. */
export function Menu({ title, anchor, items, onClose }: MenuProps): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);

  const left = Math.max(insets.left + SPACING.lg, anchor.pageX - MENU_WIDTH);
  const verticalPosition =
    anchor.pageY < height / 2
      ? { top: Math.max(insets.top, anchor.pageY) + SPACING.lg }
      : { bottom: height - anchor.pageY + SPACING.lg };

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Card
        variant="floating"
        role="menu"
        aria-label={title}
        style={[styles.menu, { left }, verticalPosition]}
      >
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {items.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            role="menuitem"
            label={label}
            onPress={onPress}
            style={styles.item}
          >
            <Icon icon={icon} size={18} color={isDestructive ? 'fail' : 'text'} />
            <Text weight="medium" color={isDestructive ? 'fail' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: MENU_WIDTH, paddingVertical: SPACING.sm },
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});

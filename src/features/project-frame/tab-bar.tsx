import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useProjectTabs } from './use-project-tabs';
import { Icon } from '../../ui/icon';
import { useIsShortLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** At this scale the five labels fit a phone's width in one size. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function TabBar(): ReactElement {
  const styles = useStyles();
  const isShortLayout = useIsShortLayout();
  const { options, value: selectedTab, onChange } = useProjectTabs();
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} role="tablist" style={styles.bar}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedTab;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => {
              if (!isSelected) onChange(value);
            }}
            style={[styles.tab, isShortLayout && styles.inlineTab]}
          >
            <Icon icon={icon} color={color} size={22} />
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  inlineTab: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
}));
